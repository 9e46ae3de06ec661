// Prepares RGBA pixels for the models, which ignore opacity.
import {clamp} from '../../geometry.js';

const CLIPPED_SHARE = 0.01;
// A higher gain would turn a flat area's noise into strokes.
const MIN_RANGE = 24;
const LIFTED_MEDIAN = 0.35;
const MIN_GAMMA = 0.55;

// Each pixel as one number, with red in its lowest byte.
const pixelsOf = ({data}) => new Int32Array(data.buffer);

const brightness = pixel =>
  (5 * (pixel & 255) + 9 * ((pixel >> 8) & 255) + 2 * ((pixel >> 16) & 255)) >> 4;

/** The brightness of each pixel, 0–255. */
export function greyOf(image) {
  const pixels = pixelsOf(image);
  const grey = new Uint8Array(pixels.length);
  for (let at = 0; at < pixels.length; at++) grey[at] = brightness(pixels[at]);
  return grey;
}

/** A function from a share of the pixels to the brightness that they lie below. */
function quantilesOf(image) {
  const pixels = pixelsOf(image);
  const counts = new Int32Array(256);
  for (let at = 0; at < pixels.length; at++) counts[brightness(pixels[at])]++;
  return share => {
    let seen = 0;
    return counts.findIndex(count => (seen += count) >= share * pixels.length);
  };
}

function applyCurve(image, curve) {
  const levels = new Uint8ClampedArray(256).map((_, level) => 255 * curve(level));
  const pixels = pixelsOf(image);
  for (let at = 0; at < pixels.length; at++) {
    const pixel = pixels[at];
    pixels[at] =
      levels[pixel & 255] | (levels[(pixel >> 8) & 255] << 8) | (levels[(pixel >> 16) & 255] << 16);
  }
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
    const around = soft[at - 4] + soft[at + 4] + soft[at - row] + soft[at + row];
    data[at] = (12 * soft[at] - around + 4) >> 3;
  }
  return image;
}

/** Turns a picture into its grey negative, in place. */
export function negate(image) {
  const pixels = pixelsOf(image);
  for (let at = 0; at < pixels.length; at++) pixels[at] = 0x010101 * (255 - brightness(pixels[at]));
  return image;
}
