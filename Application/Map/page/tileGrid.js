import {MercatorCoordinate} from 'maplibre-gl';

const TILE_PIXELS = 512;

export function touches(box, z, x, y) {
  const corner = step =>
    new MercatorCoordinate((x + step) / 2 ** z, (y + step) / 2 ** z).toLngLat();
  const [from, to] = [corner(0), corner(1)];
  return from.lng <= box.east && to.lng >= box.west && from.lat >= box.south && to.lat <= box.north;
}

/** The tiles, as "z/x/y", of a map that fills the window. */
export function tilesInView({centre, zoom}, maxZoom) {
  const z = Math.max(0, Math.min(Math.floor(zoom), maxZoom));
  const middle = MercatorCoordinate.fromLngLat(centre);
  function across(at, pixels) {
    const half = pixels / 2 / (TILE_PIXELS * 2 ** zoom);
    const first = Math.max(0, Math.floor((at - half) * 2 ** z));
    const last = Math.min(2 ** z - 1, Math.floor((at + half) * 2 ** z));
    return Array.from({length: last - first + 1}, (_, step) => first + step);
  }
  return across(middle.x, window.innerWidth).flatMap(x =>
    across(middle.y, window.innerHeight).map(y => `${z}/${x}/${y}`),
  );
}
