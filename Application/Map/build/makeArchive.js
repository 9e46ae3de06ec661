import {GeoJSONVT} from '@maplibre/geojson-vt';
import {fromGeojsonVt} from '@maplibre/vt-pbf';
import {BufferWriter, S2PMTilesWriter, TileType} from 's2-pmtiles';

const EXTENT = 8192;
const QUARTERS = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
];

/** The PMTiles bytes of `layers`, which maps each name to GeoJSON features with a `min_zoom`. */
export async function makeArchive(layers, {minZoom, maxZoom}) {
  const options = {maxZoom, extent: EXTENT, buffer: 128, tolerance: 6};
  const indexes = Object.entries(layers).map(([name, features]) => [
    name,
    new GeoJSONVT({type: 'FeatureCollection', features}, options),
  ]);
  const bytes = new BufferWriter();
  const writer = new S2PMTilesWriter(bytes, TileType.Pbf);

  async function writeFrom(z, x, y) {
    const found = indexes.map(([name, index]) => [name, index.getTile(z, x, y)?.features ?? []]);
    if (found.every(([, features]) => features.length === 0)) return;
    if (z >= minZoom) {
      const shown = found.map(([name, features]) => [
        name,
        {features: features.filter(({tags}) => tags.min_zoom <= z)},
      ]);
      const tile = fromGeojsonVt(Object.fromEntries(shown), {version: 2, extent: EXTENT});
      await writer.writeTileXYZ(z, x, y, tile);
    }
    if (z === maxZoom) return;
    for (const [dx, dy] of QUARTERS) await writeFrom(z + 1, 2 * x + dx, 2 * y + dy);
  }

  await writeFrom(0, 0, 0);
  await writer.commit({vector_layers: Object.keys(layers).map(id => ({id, fields: {}}))});
  return Buffer.from(bytes.commit());
}
