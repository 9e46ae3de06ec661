// Red's and blue's shares of brightness, by a frame's colour matrix.
const BT601 = [0.299, 0.114];
const BT709 = [0.2126, 0.0722];
const WEIGHTS = {bt470bg: BT601, smpte170m: BT601, 'bt2020-ncl': [0.2627, 0.0593]};

const BIAS = 384;
const CLAMPED = Uint8ClampedArray.from({length: 1024}, (_, i) => i - BIAS);

const packed = (level, red, green, blue) =>
  CLAMPED[level + red] |
  (CLAMPED[level + green] << 8) |
  (CLAMPED[level + blue] << 16) |
  (255 << 24);

/** Converts a YUV surface with even sides into `pixels`, RGBA bytes of the same size. */
export function yuvToRgba({planes: [luma, cb, cr], area: {w, h}}, {matrix, fullRange}, pixels) {
  const [kr, kb] = WEIGHTS[matrix] ?? BT709;
  const kg = 1 - kr - kb;
  const [redByV, blueByU, greenByV, greenByU] = Int32Array.from(
    [1 - kr, 1 - kb, (kr * (1 - kr)) / kg, (kb * (1 - kb)) / kg],
    gain => 2 * gain * (fullRange ? 1 : 255 / 224) * 4096,
  );
  const levels = Int16Array.from(
    {length: 256},
    (_, y) => BIAS + Math.round(fullRange ? y : ((y - 16) * 255) / 219),
  );
  const out = new Int32Array(pixels.buffer, pixels.byteOffset, w * h);
  const {data, stride} = luma;
  const {step} = cb;

  // Four pixels share each colour sample.
  for (let row = 0; row < h; row += 2) {
    let y = (luma.offset + row * stride) | 0;
    let u = (cb.offset + (row >> 1) * cb.stride) | 0;
    let v = (cr.offset + (row >> 1) * cr.stride) | 0;
    for (
      let at = (row * w) | 0, end = (at + w) | 0;
      at < end;
      at += 2, y += 2, u += step, v += step
    ) {
      const blueness = data[u] - 128;
      const redness = data[v] - 128;
      const red = (redByV * redness + 2048) >> 12;
      const green = (2048 - greenByU * blueness - greenByV * redness) >> 12;
      const blue = (blueByU * blueness + 2048) >> 12;
      out[at] = packed(levels[data[y]], red, green, blue);
      out[at + 1] = packed(levels[data[y + 1]], red, green, blue);
      out[at + w] = packed(levels[data[y + stride]], red, green, blue);
      out[at + w + 1] = packed(levels[data[y + stride + 1]], red, green, blue);
    }
  }
}
