// A patch is a region of a grey frame resampled to a square grid, with NaN outside the picture.
// A fixed grid makes a lorry cost the same to follow as a distant face.
import {clamp} from '../geometry.js';

// Keeps sensor noise on a blank surface from passing for likeness. In grey levels, squared.
const NOISE_VARIANCE = 1;
const MIN_VISIBLE_SHARE = 0.3;

export function samplePatch(frame, region, side, out = new Float32Array(side * side)) {
  const cellPixels = (Math.sqrt(region.w * region.h) * frame.scale) / side;
  const depth = clamp(Math.round(Math.log2(cellPixels)), 0, frame.levels.length - 1);
  const {data, width, height} = frame.levels[depth];
  const scale = frame.scale / 2 ** depth;
  const stepX = (region.w * scale) / side;
  const stepY = (region.h * scale) / side;
  const left = region.x * scale + (stepX - 1) / 2;
  const top = region.y * scale + (stepY - 1) / 2;
  for (let row = 0; row < side; row++) {
    const y = top + row * stepY;
    if (!(y >= 0 && y < height - 1)) {
      out.fill(NaN, row * side, (row + 1) * side);
      continue;
    }
    const line = (y | 0) * width;
    const down = y - (y | 0);
    for (let column = 0; column < side; column++) {
      const x = left + column * stepX;
      if (x >= 0 && x < width - 1) {
        const at = line + (x | 0);
        const across = x - (x | 0);
        const upper = data[at] + (data[at + 1] - data[at]) * across;
        const lower = data[at + width] + (data[at + width + 1] - data[at + width]) * across;
        out[row * side + column] = upper + (lower - upper) * down;
      } else {
        out[row * side + column] = NaN;
      }
    }
  }
  return out;
}

/** Weights that fall from the middle of a patch, where the object is, to its rim. */
export function centreWeights(side) {
  const along = index => Math.exp(-4 * ((index + 0.5) / side - 0.5) ** 2);
  return Float32Array.from(
    {length: side * side},
    (_, cell) => along(cell % side) * along(Math.floor(cell / side)),
  );
}

/**
 * Weighted correlation, −1 to 1, between a patch and the part of a larger one that begins at
 * `offset`. It ignores brightness and contrast, and is 0 when too little is inside the picture.
 */
export function likeness(patch, weights, field, offset = 0) {
  const side = Math.sqrt(patch.length) | 0;
  const skip = (Math.sqrt(field.length) | 0) - side;
  let seen = 0;
  let total = 0;
  let sumA = 0;
  let sumB = 0;
  let sumAA = 0;
  let sumBB = 0;
  let sumAB = 0;
  for (let cell = 0, at = offset; cell < patch.length; at += skip) {
    for (const end = cell + side; cell < end; cell++, at++) {
      const a = patch[cell];
      const b = field[at];
      if (a + b >= 0) {
        const weight = weights[cell];
        seen++;
        total += weight;
        sumA += weight * a;
        sumB += weight * b;
        sumAA += weight * a * a;
        sumBB += weight * b * b;
        sumAB += weight * a * b;
      }
    }
  }
  if (seen < patch.length * MIN_VISIBLE_SHARE) return 0;
  const spreadA = sumAA - (sumA * sumA) / total + NOISE_VARIANCE * total;
  const spreadB = sumBB - (sumB * sumB) / total + NOISE_VARIANCE * total;
  return (sumAB - (sumA * sumB) / total) / Math.sqrt(spreadA * spreadB);
}
