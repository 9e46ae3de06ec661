import assert from 'node:assert/strict';
import {test} from 'node:test';
import {yuvSurface} from '../media/surfaces.js';
import {yuvToRgba} from '../media/yuvToRgba.js';

// The standard 75% colour bars: red, green and blue.
const BARS = [
  [{matrix: 'bt709'}, [51, 109, 212], [133, 63, 52], [28, 212, 120]],
  [{matrix: 'smpte170m'}, [65, 100, 212], [112, 72, 58], [35, 212, 114]],
  [{matrix: 'bt470bg', fullRange: true}, [57, 96, 224], [112, 65, 48], [22, 224, 112]],
];
const NV12 = [
  {offset: 0, stride: 2},
  {offset: 4, stride: 2},
];

test('colour bars come out true under each matrix and range', () => {
  for (const [colorSpace, ...bars] of BARS) {
    bars.forEach(([y, u, v], primary) => {
      const pixels = new Uint8Array(16);
      yuvToRgba(
        yuvSurface(Uint8Array.of(y, y, y, y, u, v), NV12, {w: 2, h: 2}),
        colorSpace,
        pixels,
      );
      const expected = Object.assign([0, 0, 0, 255], {[primary]: 191});
      assert.ok(
        pixels.every((level, i) => Math.abs(level - expected[i % 4]) <= 2),
        `${colorSpace.matrix}: ${pixels}`,
      );
    });
  }
});
