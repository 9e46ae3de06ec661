import assert from 'node:assert/strict';
import {readdir, readFile} from 'node:fs/promises';
import test from 'node:test';
import {fileURLToPath} from 'node:url';
import mysql from 'mysql2/promise';
import sharp from 'sharp';
import {migrate} from '../db/migrate.js';
import {createPool} from '../db/pool.js';
import {checkedClient, createScratchDatabase, startDevServer} from './support/server.js';
import {readAnswers, signInDrivers} from './support/storedAnswers.js';

const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));

/** Drops the fields that were added after `expected` was recorded. */
function shapedLike(expected, actual) {
  if (!expected || !actual || typeof expected !== 'object') return actual;
  if (Array.isArray(actual)) return actual.map((item, i) => shapedLike(expected[i], item));
  return Object.fromEntries(
    Object.keys(expected).map(key => [key, shapedLike(expected[key], actual[key])]),
  );
}

for (const release of (await readdir(FIXTURES)).filter(name => /^\d/.test(name))) {
  test(`the database and photos of release ${release} open whole`, async t => {
    const read = name => readFile(`${FIXTURES}/${release}/${name}`, 'utf8');
    const database = await createScratchDatabase();
    t.after(database.drop);
    const loader = await mysql.createConnection({uri: database.url, multipleStatements: true});
    await loader.query(await read('database.sql')).finally(() => loader.end());
    const photoDir = `${FIXTURES}/${release}/photos`;
    const server = await startDevServer({database: database.name, photoDir, seed: false});
    t.after(server.close);
    const api = checkedClient(server.url);

    const expected = JSON.parse(await read('answers.json'));
    assert.deepEqual(shapedLike(expected, await readAnswers(api)), expected);
    for (const [name, driver] of Object.entries(await signInDrivers(api))) {
      for (const {id, width} of expected[name].spots.flatMap(spot => spot.photos)) {
        for (const path of [`/photos/${id}`, `/photos/${id}/thumb`]) {
          assert.equal((await sharp(await api.ask('GET', path, driver)).metadata()).width, width);
        }
      }
    }
    assert.equal((await api.signIn('Banned')).user.banned, true);
  });
}

test('processes that start together migrate once, and every step can be repeated', async t => {
  const database = await createScratchDatabase();
  const pools = [1, 2, 3].map(() => createPool(database.url));
  t.after(() => Promise.all([...pools.map(pool => pool.end()), database.drop()]));
  const steps = (await readdir(new URL('../db/migrations', import.meta.url))).length;

  const runs = await Promise.all(pools.map(migrate));
  assert.deepEqual(runs.map(run => run.length).sort(), [0, 0, steps]);
  await pools[0].query('DELETE FROM migrations');
  assert.equal((await migrate(pools[0])).length, steps);
});
