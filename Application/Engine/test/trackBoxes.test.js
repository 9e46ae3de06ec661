import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {clipTo, shareInside} from '../geometry.js';
import {boxAt, maskBoxAt, trackSpan} from '../tracking/trackBoxes.js';

const size = {width: 1280, height: 720};
const at = (sec, x) => ({sec, box: {x, y: 300, w: 100, h: 30}});
const plate = {id: 'p', kind: 'plate', samples: [at(1, 200), at(2, 400), at(4, 400)]};

test('a box moves evenly between samples and is absent outside them', () => {
  assert.equal(boxAt(plate, 1.25).x, 250);
  assert.equal(boxAt(plate, 3).x, 400);
  assert.equal(boxAt(plate, 0.9), null);
  assert.equal(boxAt(plate, 4.1), null);
  assert.deepEqual(trackSpan(plate), {fromSec: 1, toSec: 4});
});

test('rounding of sample times loses neither the first frame nor the last', () => {
  const track = {kind: 'plate', samples: [at(0.067, 10), at(0.133, 20)]};
  assert.ok(boxAt(track, 2 / 30));
  assert.ok(boxAt(track, 4 / 30));
});

test("a photo's single sample is found at second 0", () => {
  const face = {kind: 'face', samples: [{sec: 0, box: {x: 100, y: 100, w: 50, h: 50}}]};
  assert.deepEqual(maskBoxAt(face, 0, size), {x: 90, y: 90, w: 70, h: 70});
});

test('a range set by the user cuts a track short or holds its end boxes', () => {
  assert.equal(boxAt({...plate, fromSec: 1.5}, 1.25), null);
  const longer = {...plate, manual: true, fromSec: 0, toSec: 9};
  assert.equal(boxAt(longer, 0).x, 200);
  assert.equal(boxAt(longer, 9).x, 400);
});

test('a mask is longer along the path of a moving box', () => {
  const moving = maskBoxAt(plate, 1.5, size);
  const still = maskBoxAt(plate, 3, size);
  assert.ok(moving.w > still.w);
  assert.equal(moving.h, still.h);
});

test('a mask stays in the picture and covers all of its box that is in view', () => {
  const x = fc.integer({min: -300, max: 1500});
  fc.assert(
    fc.property(x, x, fc.integer({min: 0, max: 1000}), (from, to, ms) => {
      const track = {kind: 'plate', samples: [at(0, from), at(1, to)]};
      const visible = clipTo(boxAt(track, ms / 1000), size);
      const mask = maskBoxAt(track, ms / 1000, size);
      if (visible.w > 0.01) assert.ok(shareInside(visible, mask) > 0.999);
      if (mask) assert.ok(mask.x >= 0 && mask.x + mask.w <= size.width + 1e-9);
    }),
    {seed: 7},
  );
});
