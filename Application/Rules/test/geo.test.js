import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import {boxAround, boxContains, distanceMetres, scaleBox} from '../index.js';

test('a degree of the equator is 111.2 km, also across the antimeridian', () => {
  assert.equal(Math.round(distanceMetres({lat: 0, lng: 179.5}, {lat: 0, lng: -179.5})), 111195);
});

test('the box around a position holds everything within its distance', () => {
  const degrees = limit => fc.integer({min: -limit * 1e4, max: limit * 1e4}).map(n => n / 1e4);
  const position = fc.record({lat: degrees(90), lng: degrees(180)});
  fc.assert(
    fc.property(position, position, (a, b) =>
      boxContains(boxAround(a, distanceMetres(a, b) + 1), b),
    ),
    {seed: 1, numRuns: 2000},
  );
});

test('a box across the antimeridian shrinks toward its own centre', () => {
  assert.deepEqual(scaleBox({west: 170, south: 0, east: -150, north: 20}, 0.25), {
    west: -175,
    south: 7.5,
    east: -165,
    north: 12.5,
  });
});
