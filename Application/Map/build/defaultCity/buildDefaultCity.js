import {readdir, readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import {cachedFile} from '@kerbsight/engine/build/cachedFile.js';
import {VectorTile} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';
import {makeArchive} from '../makeArchive.js';
import {classify} from './classify.js';
import {landAndSea, mayBeShore} from './shore.js';

const {resolve} = createRequire(import.meta.url);
const SOURCE = join(
  dirname(resolve('@mapbox/mvt-fixtures/package.json')),
  'real-world/osm-qa-montevideo',
);
const BOX = {west: -56.337891, south: -34.957995, east: -55.986328, north: -34.813803};
const CENTRE = {lat: -34.9055, lng: -56.1851};
const ZOOMS = {minZoom: 9, maxZoom: 15};
const SHAPES = [null, 'point', 'line', 'area'];

async function readLayers() {
  const layers = {};
  const shoreLines = [];
  for (const name of (await readdir(SOURCE)).sort()) {
    const [z, x, y] = name.split(/[-.]/).map(Number);
    const {osm} = new VectorTile(new PbfReader(await readFile(join(SOURCE, name)))).layers;
    for (let i = 0; i < osm.length; i++) {
      const item = osm.feature(i);
      const shape = SHAPES[item.type];
      const {layer, ...properties} = classify(shape, item.properties) ?? {};
      if (layer) {
        const {geometry} = item.toGeoJSON(x, y, z);
        (layers[layer] ??= []).push({type: 'Feature', geometry, properties});
      } else if (shape === 'line' && mayBeShore(item.properties)) {
        const {type, coordinates} = item.toGeoJSON(x, y, z).geometry;
        shoreLines.push(...(type === 'LineString' ? [coordinates] : coordinates));
      }
    }
  }
  const {land, sea} = landAndSea(shoreLines, BOX);
  return {...layers, earth: [land], water: [sea, ...layers.water]};
}

/** Montevideo's streets, from the raw OpenStreetMap tiles that an npm package carries. */
export async function buildDefaultCity() {
  const path = join(import.meta.dirname, '../../.cache/default-city.pmtiles');
  const code = ['./classify.js', './shore.js', '../makeArchive.js'].map(file => resolve(file));
  await cachedFile(path, path, async () => ({
    content: await makeArchive(await readLayers(), ZOOMS),
    inputs: [SOURCE, import.meta.filename, ...code],
  }));
  return {path, box: BOX, centre: CENTRE, maxZoom: ZOOMS.maxZoom};
}
