const GRID = 32;
const FREQUENCIES = 8;

// A coefficient must pass the median by this much (in grey levels) to set its bit. Without it,
// the hash of a blank wall would be made of the decoder's rounding noise.
const DEAD_BAND = 0.5;

const BASIS = Array.from({length: FREQUENCIES}, (_row, frequency) =>
  Float64Array.from(
    {length: GRID},
    (_cell, position) =>
      Math.sqrt((frequency === 0 ? 1 : 2) / GRID) *
      Math.cos(((2 * position + 1) * frequency * Math.PI) / (2 * GRID)),
  ),
);

/** The pixels of one grid cell along a side: at least one, even in a tiny picture. */
function cellSpan(cell, side) {
  const start = Math.floor((cell * side) / GRID);
  return [start, Math.max(start + 1, Math.floor(((cell + 1) * side) / GRID))];
}

// Averaging every pixel of a cell, with JPEG's own luma weights, cancels what decoders differ in:
// rounding and chroma upsampling.
function averageLuma({data, width, height, channels}) {
  const grid = new Float64Array(GRID * GRID);
  for (let cell = 0; cell < grid.length; cell++) {
    const [top, bottom] = cellSpan(Math.floor(cell / GRID), height);
    const [left, right] = cellSpan(cell % GRID, width);
    let sum = 0;
    for (let y = top; y < bottom; y++) {
      const end = (y * width + right) * channels;
      for (let i = (y * width + left) * channels; i < end; i += channels) {
        sum += 299 * data[i] + 587 * data[i + 1] + 114 * data[i + 2];
      }
    }
    grid[cell] = sum / (1000 * (bottom - top) * (right - left));
  }
  return grid;
}

function coefficient(grid, down, across) {
  let sum = 0;
  for (let cell = 0; cell < grid.length; cell++) {
    sum += grid[cell] * down[Math.floor(cell / GRID)] * across[cell % GRID];
  }
  return sum;
}

/** The 64-bit DCT hash, as 16 hex digits, of RGBA pixels (an ImageData) or with `channels: 3` RGB. */
export function hashPhoto({data, width, height, channels = 4}) {
  if (!(width > 0 && height > 0) || data.length !== width * height * channels) {
    throw new RangeError('hashPhoto needs width × height × channels bytes');
  }
  const grid = averageLuma({data, width, height, channels});
  const lowest = BASIS.flatMap(down => BASIS.map(across => coefficient(grid, down, across)));
  const sorted = [...lowest].sort((a, b) => a - b);
  const threshold = (sorted[31] + sorted[32]) / 2 + DEAD_BAND;
  return lowest
    .map(value => (value > threshold ? '1' : '0'))
    .join('')
    .replace(/.{4}/g, bits => parseInt(bits, 2).toString(16));
}

/** The number of bits in which two hashes differ. */
export function hashDistance(a, b) {
  let bits = 0;
  for (let i = 0; i < a.length; i++) {
    for (let rest = parseInt(a[i], 16) ^ parseInt(b[i], 16); rest; rest &= rest - 1) bits++;
  }
  return bits;
}
