import {openAsBlob} from 'node:fs';
import {basename} from 'node:path';
import {FileSource, PMTiles, TileType} from 'pmtiles';

async function describe(path) {
  const file = new File([await openAsBlob(path)], path);
  const archive = new PMTiles(new FileSource(file));
  const header = await archive.getHeader();
  if (header.tileDataOffset + header.tileDataLength > file.size) throw new Error('it is cut off');
  const layers = (await archive.getMetadata()).vector_layers ?? [];
  if (header.tileType !== TileType.Mvt || !layers.some(layer => layer.id === 'roads')) {
    throw new Error('its tiles are not in the Protomaps Basemap schema');
  }
  const {minLon: west, minLat: south, maxLon: east, maxLat: north, maxZoom} = header;
  const centre = {lat: (south + north) / 2, lng: (west + east) / 2};
  return {path, box: {west, south, east, north}, centre, maxZoom};
}

/** What the page needs to know of an operator's PMTiles file. A file it could not draw is refused. */
export const readCity = path =>
  describe(path).catch(cause => {
    throw new Error(`${basename(path)} cannot be bundled: ${cause.message}.`, {cause});
  });
