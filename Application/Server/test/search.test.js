import assert from 'node:assert/strict';
import test from 'node:test';
import {boxContains, MAX_SPOTS_PER_BOX} from '@kerbsight/rules';
import fc from 'fast-check';
import {insertSpots} from '../../../dev/server/bulkData.js';
import {outcome, startTestServer} from './support/server.js';

const {api, pool} = await startTestServer();
const {user} = await api.signIn();

const search = ({west, south, east, north}) =>
  api.ask('GET', `/spots?bbox=${[west, south, east, north]}`);
const idsOf = spots => spots.map(({id}) => id).sort();

async function publishOnly(positions) {
  await pool.query('DELETE FROM spots');
  return insertSpots(
    pool,
    positions.map(position => ({...position, authorId: user.id})),
  );
}

test('a box returns exactly its spots, on its edges, at the poles and across the antimeridian', async () => {
  // Steps of 0.7 land on the edges of the index's bands, with their rounding errors.
  const degrees = limit =>
    fc.integer({min: -270, max: 270}).map(n => Math.max(-limit, Math.min(limit, n * 0.7)));
  const position = fc.record({lat: degrees(90), lng: degrees(180)});
  const spots = await publishOnly(fc.sample(position, {seed: 1, numRuns: 400}));
  const corner = fc.constantFrom(...spots);

  await fc.assert(
    fc.asyncProperty(corner, corner, async (a, b) => {
      const [south, north] = [Math.min(a.lat, b.lat), Math.max(a.lat, b.lat)];
      const box = {west: a.lng, south, east: b.lng, north};
      const answer = await search(box);
      assert.deepEqual(idsOf(answer.spots), idsOf(spots.filter(spot => boxContains(box, spot))));
      assert.equal(answer.truncated, false);
    }),
    {seed: 1, numRuns: 60},
  );
});

test('a crowded box is cut, says so, and keeps all of its middle', async () => {
  const grid = Array.from({length: 2500}, (_, i) => ({
    lat: 30 + Math.floor(i / 50) / 100,
    lng: 120 + (i % 50) / 100,
  }));
  const spots = await publishOnly(grid);
  const inMiddle = spot =>
    boxContains({west: 120.15, south: 30.15, east: 120.35, north: 30.35}, spot);

  const city = await search({west: 120, south: 30, east: 120.5, north: 30.5});
  const world = await search({west: -180, south: -90, east: 180, north: 90});
  for (const answer of [city, world]) {
    assert.deepEqual([answer.spots.length, answer.truncated], [MAX_SPOTS_PER_BOX, true]);
  }
  assert.deepEqual(idsOf(city.spots.filter(inMiddle)), idsOf(spots.filter(inMiddle)));
});

test('an impossible box is refused', async () => {
  for (const bbox of ['', '1,2,3', '1,2,3,4,5', '0,5,1,4', '0,0,181,1', 'a,b,c,d', ',,,']) {
    assert.equal(await outcome(api.call('GET', `/spots?bbox=${bbox}`)), '400 invalidInput', bbox);
  }
});
