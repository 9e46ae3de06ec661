export const CELL = 32;
const STRIDE = 4;

/** The mean brightness of each cell of a coarse grid, as a list of rows. */
export function mosaicOf({data, width, height}) {
  const meanOf = (left, top) => {
    let total = 0;
    for (let y = top; y < top + CELL; y += STRIDE) {
      for (let x = left; x < left + CELL; x += STRIDE) total += data[4 * (y * width + x) + 1];
    }
    return Math.round(total * (STRIDE / CELL) ** 2);
  };
  return Array.from({length: Math.floor(height / CELL)}, (_, row) =>
    Array.from({length: Math.floor(width / CELL)}, (__, column) =>
      meanOf(column * CELL, row * CELL),
    ),
  );
}
