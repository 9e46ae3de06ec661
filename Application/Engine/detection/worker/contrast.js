import {clamp} from '../../geometry.js';

const CLIPPED_SHARE = 0.01;
// A higher gain would turn a flat area's noise into strokes.
const MIN_RANGE = 24;
const LIFTED_MEDIAN = 0.35;
const MIN_GAMMA = 0.55;

/** The brightness of each pixel, 0–255. */
export function greyOf({data, width, height}) {
  const grey = new Uint8Array(width * height);
  for (let pixel = 0; pixel < grey.length; pixel++) {
    grey[pixel] = (5 * data[4 * pixel] + 9 * data[4 * pixel + 1] + 2 * data[4 * pixel + 2]) >> 4;
  }
  return grey;
}

/** A function from a share of the pixels to the brightness that they lie below. */
function quantilesOf(image) {
  const grey = greyOf(image);
  const counts = new Uint32Array(256);
  for (let pixel = 0; pixel < grey.length; pixel++) counts[grey[pixel]]++;
  return share => {
    let seen = 0;
    return counts.findIndex(count => (seen += count) >= share * grey.length);
  };
}

function applyCurve(image, curve) {
  const levels = new Uint8ClampedArray(256).map((_, level) => 255 * curve(level));
  const {data} = image;
  for (let index = 0; index < data.length; index++) data[index] = levels[data[index]];
  return image;
}

const ramp = (low, high) => level => Math.max(0, level - low) / Math.max(MIN_RANGE, high - low);

/** Spreads a close view of a plate over the whole range, in place. */
export function stretchContrast(image) {
  const levelAt = quantilesOf(image);
  return applyCurve(image, ramp(levelAt(CLIPPED_SHARE), levelAt(1 - CLIPPED_SHARE)));
}

/** Brightens a dim scene, in place. No highlight is clipped, since at night a plate is one. */
export function liftShadows(image) {
  const levelAt = quantilesOf(image);
  const spread = ramp(levelAt(CLIPPED_SHARE), levelAt(1));
  const gamma = clamp(
    Math.log(LIFTED_MEDIAN) / Math.log(Math.min(spread(levelAt(0.5)), LIFTED_MEDIAN)),
    MIN_GAMMA,
    1,
  );
  return applyCurve(image, level => spread(level) ** gamma);
}

/** Restores, in place, the edges that scaling a picture down has softened. */
export function sharpen(image) {
  const {data} = image;
  const soft = data.slice();
  const row = 4 * image.width;
  for (let at = row; at < data.length - row; at++) {
    data[at] = 1.5 * soft[at] - (soft[at - 4] + soft[at + 4] + soft[at - row] + soft[at + row]) / 8;
  }
  return image;
}

/** Turns a picture into its grey negative, in place. */
export function negate(image) {
  greyOf(image).forEach((level, pixel) => image.data.fill(255 - level, 4 * pixel, 4 * pixel + 3));
  return image;
}
