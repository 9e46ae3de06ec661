import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import {DUPLICATE_BITS, hashDistance, hashPhoto} from '../index.js';

const noise = fc.sample(fc.noBias(fc.integer({min: -2, max: 2})), {seed: 1, numRuns: 997});

function picture(width, height, greyAt) {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let i = 0; i < width * height; i++) {
    data.fill(greyAt((i % width) / width, Math.floor(i / width) / height, i), i * 4, i * 4 + 3);
  }
  return {data, width, height};
}

function scene(seed) {
  const blocks = fc.sample(fc.noBias(fc.integer({min: 30, max: 210})), {seed, numRuns: 63});
  return (x, y) => blocks[Math.floor(y * 7) * 9 + Math.floor(x * 9)];
}

test('size, exposure and rounding noise barely move the hash', () => {
  for (let seed = 1; seed <= 10; seed++) {
    const grey = scene(seed);
    const retaken = picture(333, 250, (x, y, i) => grey(x, y) * 0.9 + 25 + noise[i % 997]);
    assert.ok(hashDistance(hashPhoto(picture(640, 480, grey)), hashPhoto(retaken)) <= 4);
  }
});

test('different scenes are far apart', () => {
  const hashes = [1, 2, 3, 4, 5, 6].map(seed => hashPhoto(picture(96, 72, scene(seed))));
  hashes.forEach((hash, i) => {
    assert.match(hash, /^[0-9a-f]{16}$/);
    hashes.slice(0, i).forEach(other => assert.ok(hashDistance(hash, other) > 2 * DUPLICATE_BITS));
  });
});

test('two photos of a blank wall are duplicates', () => {
  const wall = shift => hashPhoto(picture(320, 240, (x, y, i) => 128 + noise[(i + shift) % 997]));
  assert.ok(hashDistance(wall(0), wall(400)) <= 1);
});

test('a single pixel is hashed, and pixels that are not RGBA are refused', () => {
  assert.equal(hashPhoto(picture(1, 1, () => 200)), '8000000000000000');
  assert.throws(() => hashPhoto({data: new Uint8Array(12), width: 2, height: 2}), RangeError);
});
