// Finds a remembered region again in another frame: a coarse search for its place, then
// Gauss-Newton steps for its exact place and size (inverse compositional Lucas-Kanade).
import {clamp, grow} from '../geometry.js';
import {centreWeights, likeness, samplePatch} from './patch.js';

const COARSE_SIDE = 10;
const FINE_SIDE = 22;
const COARSE_WEIGHTS = centreWeights(COARSE_SIDE);
const FINE_WEIGHTS = centreWeights(FINE_SIDE);

// Likeness given up for lying one region's width from the guess: of two look-alikes, the nearer wins.
const DISTANCE_COST = 0.15;
const MAX_STEPS = 8;
const SETTLED_CELLS = 0.03;
// Holds the region still in a direction that its texture says nothing about, such as along a bumper.
const DAMPING = 0.02;

const seen = new Float32Array(FINE_SIDE * FINE_SIDE);

export const takeTemplate = (frame, region) => ({
  coarse: samplePatch(frame, region, COARSE_SIDE),
  fine: samplePatch(frame, region, FINE_SIDE),
});

const shift = (region, cellsX, cellsY, side) => ({
  x: region.x + (cellsX * region.w) / side,
  y: region.y + (cellsY * region.h) / side,
  w: region.w,
  h: region.h,
});

function search(coarse, frame, guess, reach) {
  const cells = Math.round(reach * COARSE_SIDE);
  const side = COARSE_SIDE + 2 * cells;
  const field = samplePatch(frame, grow(guess, side / COARSE_SIDE), side);
  let best = {merit: 0, x: 0, y: 0};
  for (let y = -cells; y <= cells; y++) {
    for (let x = -cells; x <= cells; x++) {
      const merit =
        likeness(coarse, COARSE_WEIGHTS, field, (y + cells) * side + x + cells) -
        (DISTANCE_COST * Math.sqrt(x * x + y * y)) / COARSE_SIDE;
      if (merit > best.merit) best = {merit, x, y};
    }
  }
  return shift(guess, best.x, best.y, COARSE_SIDE);
}

/** The gain and offset that give `seen` the template's brightness, and the template's variance. */
function matchLighting(fine) {
  let count = 0;
  let sumA = 0;
  let sumB = 0;
  let sumAA = 0;
  let sumBB = 0;
  for (let cell = 0; cell < fine.length; cell++) {
    if (fine[cell] + seen[cell] >= 0) {
      count++;
      sumA += fine[cell];
      sumB += seen[cell];
      sumAA += fine[cell] * fine[cell];
      sumBB += seen[cell] * seen[cell];
    }
  }
  const variance = sumAA / count - (sumA / count) ** 2 + 1;
  const gain = clamp(Math.sqrt(variance / (sumBB / count - (sumB / count) ** 2 + 1)), 0.7, 1.4);
  return {gain, offset: (sumA - gain * sumB) / count, variance};
}

/** How far `seen` is displaced (in cells) and enlarged from the template; null if it cannot tell. */
function misfit(fine) {
  const {gain, offset, variance} = matchLighting(fine);
  const half = (FINE_SIDE - 1) / 2;
  let [xx, xy, xs, yy, ys, ss, ex, ey, es] = [0, 0, 0, 0, 0, 0, 0, 0, 0];
  for (let row = 1; row < FINE_SIDE - 1; row++) {
    for (let column = 1; column < FINE_SIDE - 1; column++) {
      const cell = row * FINE_SIDE + column;
      const gx = (fine[cell + 1] - fine[cell - 1]) / 2;
      const gy = (fine[cell + FINE_SIDE] - fine[cell - FINE_SIDE]) / 2;
      const gs = (gx * (column - half) + gy * (row - half)) / half;
      const error = seen[cell] * gain + offset - fine[cell];
      if (Number.isNaN(gs + error)) continue;
      // Cells that disagree strongly are background or something passing in front.
      const weight = FINE_WEIGHTS[cell] / (1 + (6 * error * error) / variance);
      xx += weight * gx * gx;
      xy += weight * gx * gy;
      xs += weight * gx * gs;
      yy += weight * gy * gy;
      ys += weight * gy * gs;
      ss += weight * gs * gs;
      ex += weight * gx * error;
      ey += weight * gy * error;
      es += weight * gs * error;
    }
  }
  const damping = DAMPING * (xx + yy);
  xx += damping;
  yy += damping;
  ss += damping;
  const [a, b, c] = [yy * ss - ys * ys, xs * ys - xy * ss, xy * ys - xs * yy];
  const [d, e, f] = [xx * ss - xs * xs, xy * xs - xx * ys, xx * yy - xy * xy];
  const determinant = xx * a + xy * b + xs * c;
  if (!(determinant > 0)) return null;
  return {
    x: clamp((a * ex + b * ey + c * es) / determinant, -2, 2),
    y: clamp((b * ex + d * ey + e * es) / determinant, -2, 2),
    size: clamp((c * ex + e * ey + f * es) / determinant, -1, 1) / half,
  };
}

function refine(fine, frame, start) {
  let region = start;
  for (let step = 0; step < MAX_STEPS; step++) {
    samplePatch(frame, region, FINE_SIDE, seen);
    const off = misfit(fine);
    if (!off) break;
    region = grow(shift(region, -off.x, -off.y, FINE_SIDE), 1 / (1 + off.size));
    if (Math.hypot(off.x, off.y, (off.size * FINE_SIDE) / 2) < SETTLED_CELLS) break;
  }
  return {region, likeness: likeness(fine, FINE_WEIGHTS, seen)};
}

/** The best `{region, likeness}` within `reach` region widths of `guess`. */
export const findTemplate = ({coarse, fine}, frame, guess, reach) =>
  refine(fine, frame, reach ? search(coarse, frame, guess, reach) : guess);
