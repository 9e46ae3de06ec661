import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {cachedFile} from '@kerbsight/engine/build/cachedFile.js';
import {feature} from 'topojson-client';
import {makeArchive} from './makeArchive.js';

const {resolve} = createRequire(import.meta.url);
const SOURCE = resolve('world-atlas/land-10m.json');
const MAX_ZOOM = 5;

// The atlas's rings lie on a sphere. On a flat map they must run on past 180° instead of jumping
// back, and the one around Antarctica must be closed through the pole.
function flatten(ring) {
  let last = ring[0][0];
  const flat = ring.map(([lng, lat]) => {
    last = lng + 360 * Math.round((last - lng) / 360);
    return [last, lat];
  });
  const [first] = flat;
  return Math.abs(last - first[0]) < 180 ? flat : [...flat, [last, -90], [first[0], -90], first];
}

async function readLand() {
  const atlas = JSON.parse(await readFile(SOURCE, 'utf8'));
  return feature(atlas, atlas.objects.land)
    .features.flatMap(({geometry}) => geometry.coordinates)
    .map(rings => ({
      type: 'Feature',
      properties: {min_zoom: 0},
      geometry: {type: 'Polygon', coordinates: rings.map(flatten)},
    }));
}

/** The world's land from Natural Earth, without borders or names. */
export async function buildLand() {
  const path = join(import.meta.dirname, '../.cache/land.pmtiles');
  await cachedFile(path, path, async () => ({
    content: await makeArchive({land: await readLand()}, {minZoom: 0, maxZoom: MAX_ZOOM}),
    inputs: [SOURCE, import.meta.filename, resolve('./makeArchive.js')],
  }));
  return {path, maxZoom: MAX_ZOOM};
}
