import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {chanceNeeded, faceChance} from '../detection/faceEvidence.js';
import {mergeOverlapping} from '../detection/merge.js';
import {plateCandidates} from '../detection/plateCandidates.js';
import {joinLines, offsetFrom} from '../detection/textLine.js';
import {isCutOff, pyramid, tilesOf} from '../detection/tiles.js';
import {fitLine} from '../detection/worker/fitLine.js';
import {shareInside} from '../geometry.js';

test('some tile sees each small box whole', () => {
  const side = fc.integer({min: 200, max: 9000});
  const share = fc.double({min: 0, max: 1, noNaN: true});
  const scales = fc.constantFrom(0.5, 0.8, 2);
  const property = fc.property(
    side,
    side,
    scales,
    share,
    share,
    (width, height, scale, across, down) => {
      const size = 88 / scale;
      const box = {x: across * (width - size), y: down * (height - size), w: size, h: size};
      const tiles = tilesOf({width, height}, scale, {side: 800, overlap: 96});
      assert.ok(tiles.every(({region}) => Math.max(region.w, region.h) * scale < 801));
      assert.ok(
        tiles.some(
          tile => shareInside(box, tile.region) > 0.999 && !isCutOff(box, tile, {width, height}),
        ),
      );
    },
  );
  fc.assert(property, {seed: 7});
});

test('a pyramid spans its scales in even steps', () => {
  assert.deepEqual(pyramid(0.5, 2, 2), [0.5, 1, 2]);
  assert.deepEqual(pyramid(3, 2, 2), [3]);
});

const text = (x, y, length, height = 20) => ({score: 0.9, line: {x, y, length, height, angle: 0}});

test('the groups of one line are joined, and distant words are not', () => {
  const lines = joinLines([text(30, 50, 60), text(88, 50, 40), text(200, 50, 40)]);
  assert.deepEqual(lines, [text(54, 50, 108), text(200, 50, 40)]);
});

test('two rows make one candidate, and a sentence none', () => {
  const [plate, ...others] = plateCandidates([
    text(50, 30, 40, 16),
    text(50, 50, 70),
    text(200, 200, 300),
  ]);
  assert.deepEqual(others, []);
  assert.equal(shareInside({x: 15, y: 22, w: 70, h: 38}, plate.box), 1);
});

test('strokes give a line its slope, slant and height', () => {
  const truth = {x: 120, y: 80, length: 150, height: 30, angle: 0.3, slant: 0.25};
  const data = new Uint8ClampedArray(4 * 240 * 160).map((_, index) => {
    const pixel = index >> 2;
    const {along, across} = offsetFrom(truth, {
      x: (pixel % 240) + 0.5,
      y: Math.floor(pixel / 240) + 0.5,
    });
    const upright = along - truth.slant * across;
    return Math.abs(across) < 15 && Math.abs(upright) < 75 && Math.sin(upright / 2) > 0.3
      ? 20
      : 230;
  });
  const fitted = fitLine(
    {data, width: 240, height: 160},
    {x: 121, y: 77, length: 150, height: 48, angle: 0.22},
  );
  for (const [name, tolerance] of Object.entries({angle: 0.02, slant: 0.06, height: 2.5, y: 1.5})) {
    assert.ok(Math.abs(fitted[name] - truth[name]) < tolerance, `${name} is ${fitted[name]}`);
  }
});

test('overlapping boxes merge within a kind', () => {
  const at = (kind, x) => ({kind, score: 0.5, box: {x, y: 0, w: 40, h: 40}});
  const merged = mergeOverlapping(
    [at('face', 0), at('face', 4), at('person', 0), at('face', 90)],
    0.3,
  );
  assert.deepEqual(merged, [at('face', 2), at('person', 0), at('face', 90)]);
});

test('a faint face counts on a person in a crowd, and not on an empty road', () => {
  const picture = {width: 1024, height: 768};
  const faint = {box: {x: 115, y: 102, w: 24, h: 30}, survey: 0.21};
  const person = {score: 0.6, box: {x: 90, y: 100, w: 70, h: 200}};
  assert.ok(faceChance(faint, [person]) > chanceNeeded(faint.box, picture, 10));
  assert.ok(faceChance(faint, []) < chanceNeeded(faint.box, picture, 10));
  assert.ok(faceChance({...faint, survey: 0.4}, []) < chanceNeeded(faint.box, picture, 0));
});
