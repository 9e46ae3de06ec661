// The small grey copy of a frame on which all following is done.

// Larger follows small plates more exactly, but every frame pays for it in time and memory.
const GREY_PIXELS = 640 * 360;
const SMALLEST_LEVEL_SIDE = 20;

/** Faster video is followed on every second frame or fewer, and masks move evenly in between. */
export const MIN_FOLLOW_GAP_SEC = 1 / 40;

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

/** Returns a function from a decoded frame, `{sec, draw(canvas)}`, to its grey frame. */
export function createGreyReader(size) {
  const scale = Math.min(1, Math.sqrt(GREY_PIXELS / (size.width * size.height)));
  const width = Math.max(2, Math.round(size.width * scale));
  const height = Math.max(2, Math.round(size.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', {alpha: false, willReadFrequently: true});
  return frame => {
    frame.draw(canvas);
    const rgba = context.getImageData(0, 0, width, height).data;
    const data = new Uint8Array(width * height);
    for (let to = 0, from = 0; to < data.length; to++, from += 4) {
      data[to] = (rgba[from] + 2 * rgba[from + 1] + rgba[from + 2]) >> 2;
    }
    return greyFrame(frame.sec, {data, width, height}, size);
  };
}
