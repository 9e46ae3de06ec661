import assert from 'node:assert/strict';
import {mkdir, mkdtemp, readdir, readFile, rm, stat, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {buildMap} from '../build/buildMap.js';
import {buildDefaultCity} from '../build/defaultCity/buildDefaultCity.js';
import {landAndSea} from '../build/defaultCity/shore.js';
import {buildLand} from '../build/land.js';
import {readCity} from '../build/readCity.js';

const scratch = await mkdtemp(join(tmpdir(), 'kerbsight-map-'));
after(() => rm(scratch, {recursive: true}));

const readAsset = async path => Buffer.from((await readFile(path, 'utf8')).split('"')[1], 'base64');

/** The default city's archive, with bounds in its header as `pmtiles extract` writes them. */
async function operatorsFile() {
  const bytes = await readFile((await buildDefaultCity()).path);
  [-56.3, -34.95, -56.1, -34.85].forEach((degrees, i) =>
    bytes.writeInt32LE(Math.round(degrees * 1e7), 102 + 4 * i),
  );
  return bytes;
}

test("an operator's file replaces the default city, and its pieces add up to it", async () => {
  const options = {citiesFolder: join(scratch, 'cities'), folder: join(scratch, 'map')};
  const archives = async () => JSON.parse(await readAsset(join(options.folder, 'archives.js')));
  await mkdir(options.citiesFolder);
  const page = await buildMap(options);
  const {mtimeMs} = await stat(page);
  assert.equal((await archives()).cities[0].centre.lat, -34.9055);
  assert.equal((await stat(await buildMap(options))).mtimeMs, mtimeMs);

  const bytes = await operatorsFile();
  await writeFile(join(options.citiesFolder, '我的 city.PMTiles'), bytes);
  await buildMap(options);
  const {land, cities} = await archives();
  assert.deepEqual(
    cities.map(city => city.box),
    [{west: -56.3, south: -34.95, east: -56.1, north: -34.85}],
  );
  const tiles = join(options.folder, 'tiles');
  assert.deepEqual((await readdir(tiles)).sort(), [land.id, cities[0].id].sort());
  const pieces = (await readdir(join(tiles, cities[0].id))).map((_, i) =>
    readAsset(join(tiles, cities[0].id, `${i}.js`)),
  );
  assert.ok(pieces.length > 1);
  assert.ok(Buffer.concat(await Promise.all(pieces)).equals(bytes));
});

test('a file that the map could not draw is refused by name', async () => {
  const path = join(scratch, 'bad.pmtiles');
  for (const [bytes, reason] of [
    ['<html>Not found</html>', /bad\.pmtiles cannot be bundled/],
    [(await operatorsFile()).subarray(0, 500_000), /cut off/],
    [await readFile((await buildLand()).path), /Protomaps Basemap schema/],
  ]) {
    await writeFile(path, bytes);
    await assert.rejects(readCity(path), reason);
  }
});

test('the shore is followed over a gap, past other unnamed lines', () => {
  const line = (...numbers) => [numbers.slice(0, 2), numbers.slice(2)];
  const lines = [line(5.1, 3, 10, 4), line(0, 9, 7, 9), line(0, 2, 5, 3)];
  const {sea} = landAndSea(lines, {west: 0, south: 0, east: 10, north: 10});
  assert.equal(sea.geometry.coordinates[0].join(' '), '0,2 0,2 5,3 5.1,3 10,4 10,0 0,0 0,2');
});
