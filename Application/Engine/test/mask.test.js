import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {contains} from '../geometry.js';
import {lookOf, masksAt, maskSurface} from '../media/mask.js';
import {maskCells} from '../media/maskCells.js';
import {MASK_STYLES} from '../media/maskDefaults.js';
import {paintMask, reachOf} from '../media/maskPaint.js';
import {rgbaSurface, yuvSurface} from '../media/surfaces.js';
import {turnPlanes} from '../media/turnPlanes.js';

const AREA = {x: 0, y: 0, w: 48, h: 32};
const LUMA = AREA.w * AREA.h;
const at = (offset, stride) => ({offset, stride});
const bytes = (length, levelAt) => Uint8Array.from({length}, (_, i) => levelAt(i));
const SURFACES = [
  levelAt => rgbaSurface(bytes(4 * LUMA, levelAt), AREA),
  levelAt => yuvSurface(bytes(1.5 * LUMA, levelAt), [at(0, 48), at(LUMA, 48)], AREA),
  levelAt =>
    yuvSurface(bytes(1.5 * LUMA, levelAt), [at(0, 48), at(LUMA, 24), at(1.25 * LUMA, 24)], AREA),
];
const texture = i => (i * i * 31) % 251;

const pixel = ({planes}, x, y) =>
  planes
    .map(
      ({data, offset, stride, step, shift}) =>
        data[offset + (y >> shift) * stride + (x >> shift) * step],
    )
    .join();

const tenths = (min, max) => fc.integer({min: 10 * min, max: 10 * max}).map(value => value / 10);
const anyMask = fc.record({
  x: tenths(-5, 45),
  y: tenths(-5, 30),
  w: tenths(0.5, 50),
  h: tenths(0.5, 40),
  kind: fc.constantFrom('plate', 'face'),
});
const anyLook = fc.record({
  style: fc.constantFrom(...MASK_STYLES),
  strength: fc.integer({min: 1, max: 10}),
});

test('only its cells decide what a mask shows, and pixels beyond its reach stay as they were', () => {
  const property = fc.property(
    fc.constantFrom(...SURFACES),
    anyMask,
    anyLook,
    (make, mask, look) => {
      const [plain, one, other] = [make(texture), make(texture), make(i => 255 - texture(i))];
      const cells = maskCells(plain, mask, look.strength);
      [one, other].forEach(surface => paintMask(surface, mask, cells, look));
      for (let i = 0; i < LUMA; i++) {
        const [x, y] = [i % AREA.w, Math.floor(i / AREA.w)];
        const isTouched =
          x + 1 > mask.x && x < mask.x + mask.w && y + 1 > mask.y && y < mask.y + mask.h;
        if (isTouched) assert.equal(pixel(one, x, y), pixel(other, x, y));
        // Colour is shared between neighbours in YUV, so only brightness is exact to the pixel.
        const [now, before] = [one, plain].map(surface => parseInt(pixel(surface, x, y), 10));
        if (!contains(reachOf(mask, look), {x: x + 0.5, y: y + 0.5})) assert.equal(now, before);
      }
    },
  );
  fc.assert(property, {seed: 7, numRuns: 150});
});

test('a large box keeps no more cells than a small one, and strength never adds any', () => {
  const count = (kind, w, strength) =>
    maskCells(SURFACES[0](texture), {x: 0, y: 0, w, h: w / 3, kind}, strength).colours.length;
  for (const kind of ['plate', 'face']) {
    for (let strength = 1; strength < 10; strength++) {
      assert.equal(count(kind, 800, strength), count(kind, 40, strength));
      assert.ok(count(kind, 40, strength + 1) <= count(kind, 40, strength));
    }
  }
  assert.equal(count('plate', 800, lookOf({}).strength), 3);
});

test('noise is steady for a track, so frames cannot be averaged, and differs between tracks', () => {
  const masked = id => {
    const surface = SURFACES[0](texture);
    maskSurface(surface, [{...AREA, id}], lookOf({strength: 1}));
    return surface.planes[0].data;
  };
  assert.deepEqual(masked('a'), masked('a'));
  assert.notDeepEqual(masked('a'), masked('b'));
});

test('plates, faces and drawn boxes are masked, unless the user keeps them', () => {
  const samples = [{sec: 0, box: {x: 10, y: 10, w: 10, h: 10}}];
  const tracks = [
    {kind: 'plate'},
    {kind: 'face'},
    {manual: true},
    {kind: 'vehicle'},
    {kind: 'face', keep: true},
  ];
  const masks = masksAt(
    tracks.map((track, id) => ({...track, id, samples})),
    0,
    {width: 48, height: 32},
  );
  assert.deepEqual(
    masks.map(({id}) => id),
    [0, 1, 2],
  );
});

test('an unknown look is refused rather than left unmasked', () => {
  for (const look of [{style: 'none'}, {strength: 0}, {strength: 11}, {strength: NaN}]) {
    assert.throws(() => lookOf(look), {code: 'failed'});
  }
});

test('turning planes moves each pixel to where a player shows it', () => {
  const STORED_AT = {
    0: (x, y) => [x, y],
    90: (x, y) => [y, 31 - x],
    180: (x, y) => [47 - x, 31 - y],
    270: (x, y) => [47 - y, x],
  };
  for (const stored of SURFACES.slice(1).map(make => make(texture))) {
    for (const rotation of [0, 90, 180, 270]) {
      for (const flip of [false, true]) {
        const [width, height] = rotation % 180 ? [32, 48] : [48, 32];
        const turned = turnPlanes(
          stored,
          {rotation, flip},
          {width, height},
          new Uint8Array(1.5 * LUMA),
        );
        for (let i = 0; i < LUMA; i++) {
          const [x, y] = [i % width, Math.floor(i / width)];
          assert.equal(
            pixel(turned, x, y),
            pixel(stored, ...STORED_AT[rotation](flip ? width - 1 - x : x, y)),
          );
        }
      }
    }
  }
});
