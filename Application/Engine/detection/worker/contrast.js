const CLIPPED_SHARE = 0.01;
// A higher gain would turn a flat area's noise into strokes.
const MIN_RANGE = 24;

/** The brightness of each pixel, 0–255. */
export function greyOf({data, width, height}) {
  const grey = new Uint8Array(width * height);
  for (let pixel = 0; pixel < grey.length; pixel++) {
    grey[pixel] = (5 * data[4 * pixel] + 9 * data[4 * pixel + 1] + 2 * data[4 * pixel + 2]) >> 4;
  }
  return grey;
}

/** Spreads a dim or hazy picture over the whole range, in place. */
export function stretchContrast(image) {
  const grey = greyOf(image);
  const counts = new Uint32Array(256);
  for (let pixel = 0; pixel < grey.length; pixel++) counts[grey[pixel]]++;
  const levelAt = share => {
    let seen = 0;
    return counts.findIndex(count => (seen += count) >= share * grey.length);
  };
  const low = levelAt(CLIPPED_SHARE);
  const gain = 255 / Math.max(MIN_RANGE, levelAt(1 - CLIPPED_SHARE) - low);
  const levels = new Uint8ClampedArray(256).map((_, level) => (level - low) * gain);
  const {data} = image;
  for (let index = 0; index < data.length; index++) data[index] = levels[data[index]];
  return image;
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
