import {clipTo} from '../../geometry.js';

/**
 * Grows a patch from the pixel `seed` over all that `take(index)` accepts within `reach` pixels.
 * `take` must accept each pixel only once. Gives its `box` and the `indexes` of its pixels.
 */
export function growPatch(seed, take, {width, reach, maxPixels = Infinity}) {
  const indexes = take(seed) ? [seed] : [];
  let [left, right, top, bottom] = [Infinity, 0, Infinity, 0];
  for (const index of indexes) {
    if (indexes.length > maxPixels) return null;
    const x = index % width;
    const y = (index - x) / width;
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
    for (let middle = index - reach * width; middle <= index + reach * width; middle += width) {
      for (let next = middle - reach; next <= middle + reach; next++) {
        if (take(next)) indexes.push(next);
      }
    }
  }
  return {indexes, box: {x: left, y: top, w: right - left + 1, h: bottom - top + 1}};
}

/** `valueOf(red, green, blue)` for each pixel of a box. */
export function valuesIn(image, box, valueOf) {
  const {x, y, w, h} = clipTo(box, image);
  const values = [];
  for (let row = Math.round(y); row < Math.round(y + h); row++) {
    for (let column = Math.round(x); column < Math.round(x + w); column++) {
      const at = 4 * (row * image.width + column);
      values.push(valueOf(image.data[at], image.data[at + 1], image.data[at + 2]));
    }
  }
  return values;
}
