// A quarter turn reads down columns, which stays in the processor's cache only a band at a time.
const BAND = 64;

/** Where the upright plane's first sample is stored, and the distance to the next across and down. */
function walkOf({offset, stride, step}, width, height, {rotation, flip}) {
  const [across, down] = {
    0: [step, stride],
    90: [-stride, step],
    180: [-step, -stride],
    270: [stride, -step],
  }[rotation];
  const right = flip ? -across : across;
  return {
    first: offset - Math.min(0, right) * (width - 1) - Math.min(0, down) * (height - 1),
    right,
    down,
  };
}

function copyTurned(source, target, {first, right, down}, width, height) {
  for (let left = 0; left < width; left += BAND) {
    const count = Math.min(BAND, width - left);
    for (let y = 0; y < height; y++) {
      let from = (first + y * down + left * right) | 0;
      for (let to = y * width + left, end = to + count; to < end; to++, from += right) {
        target[to] = source[from];
      }
    }
  }
}

/**
 * Copies a stored frame's surface into `buffer` as packed I420 of the upright `size`: turned
 * clockwise by `rotation`, then mirrored if `flip`.
 */
export function turnPlanes({planes}, turn, {width, height}, buffer) {
  let offset = 0;
  const turned = planes.map(plane => {
    const [w, h] = [width >> plane.shift, height >> plane.shift];
    copyTurned(plane.data, buffer.subarray(offset), walkOf(plane, w, h, turn), w, h);
    offset += w * h;
    return {...plane, data: buffer, offset: offset - w * h, stride: w, step: 1};
  });
  return {planes: turned, area: {x: 0, y: 0, w: width, h: height}};
}
