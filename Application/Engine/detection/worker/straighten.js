import {clamp} from '../../geometry.js';

/**
 * Samples a line of text into an upright picture of width × height. `line.slant` is how far the
 * strokes lean: the shift along the line for each pixel down it.
 */
export function straighten(image, line, width, height) {
  const data = new Uint8ClampedArray(4 * width * height);
  const [cos, sin] = [Math.cos(line.angle), Math.sin(line.angle)];
  const rowBytes = 4 * image.width;
  const pixels = image.data;
  for (let row = 0, to = 0; row < height; row++) {
    const across = ((row + 0.5) / height - 0.5) * line.height;
    for (let column = 0; column < width; column++, to += 4) {
      const along = ((column + 0.5) / width - 0.5) * line.length + across * (line.slant ?? 0);
      const x = clamp(line.x + along * cos - across * sin - 0.5, 0, image.width - 1.001);
      const y = clamp(line.y + along * sin + across * cos - 0.5, 0, image.height - 1.001);
      const from = Math.floor(y) * rowBytes + 4 * Math.floor(x);
      const right = x - Math.floor(x);
      const down = y - Math.floor(y);
      for (let at = from; at < from + 3; at++) {
        const upper = pixels[at] * (1 - right) + pixels[at + 4] * right;
        const lower = pixels[at + rowBytes] * (1 - right) + pixels[at + rowBytes + 4] * right;
        data[to + at - from] = upper * (1 - down) + lower * down;
      }
    }
  }
  return {data, width, height};
}
