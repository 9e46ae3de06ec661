// The small grey copy of a frame on which all following is done.

// Larger follows small plates more exactly, but every frame pays for it in time and memory.
const GREY_PIXELS = 640 * 360;
const SMALLEST_LEVEL_SIDE = 20;

export function greySize({width, height}) {
  const scale = Math.min(1, Math.sqrt(GREY_PIXELS / (width * height)));
  const side = length => Math.max(2, Math.round(length * scale));
  return {width: side(width), height: side(height)};
}

/** A luma plane of `size` at grey size. Each pixel is the mean of four, spread over its area. */
export function shrinkPlane({data, offset, stride}, size) {
  const {width, height} = greySize(size);
  const taps = (count, length, at) =>
    Int32Array.from({length: count}, (_, index) => ((index + at) * length) / count);
  const [lefts, rights] = [0.25, 0.75].map(at => taps(width, size.width, at));
  const [uppers, lowers] = [0.25, 0.75].map(at => taps(height, size.height, at));
  const out = new Uint8Array(width * height);
  for (let y = 0, to = 0; y < height; y++) {
    const upper = (offset + uppers[y] * stride) | 0;
    const lower = (offset + lowers[y] * stride) | 0;
    for (let x = 0; x < width; x++) {
      const left = lefts[x];
      const right = rights[x];
      out[to++] =
        (data[upper + left] + data[upper + right] + data[lower + left] + data[lower + right]) >> 2;
    }
  }
  return {data: out, width, height};
}

export function greyOfRgba({data, width, height}) {
  const out = new Uint8Array(width * height);
  for (let to = 0, from = 0; to < out.length; to++, from += 4) {
    out[to] = (2 * data[from] + 5 * data[from + 1] + data[from + 2]) >> 3;
  }
  return {data: out, width, height};
}

function halve({data, width, height}) {
  const half = {width: width >> 1, height: height >> 1};
  const out = new Uint8Array(half.width * half.height);
  for (let y = 0, to = 0; y < half.height; y++) {
    for (let x = 0, from = 2 * y * width; x < half.width; x++, from += 2) {
      out[to++] =
        (data[from] + data[from + 1] + data[from + width] + data[from + width + 1] + 2) >> 2;
    }
  }
  return {data: out, width: half.width, height: half.height};
}

/**
 * A grey frame: `levels` halve in size from `image`, whose pixels are `scale` times the picture's.
 * `width` and `height` are the picture's own.
 */
export function greyFrame(sec, image, {width, height}) {
  const levels = [image];
  while (Math.min(levels.at(-1).width, levels.at(-1).height) >= 2 * SMALLEST_LEVEL_SIDE) {
    levels.push(halve(levels.at(-1)));
  }
  return {sec, width, height, scale: image.width / width, levels};
}
