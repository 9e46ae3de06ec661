// The text finder's rectangles are loose, and a plate seen from the side also leans. The strokes
// themselves give the true slope, slant and height.
import {extend} from '../textLine.js';
import {greyOf} from './contrast.js';
import {straighten} from './straighten.js';

const ROWS = 48;
const steps = (limit, step) =>
  Array.from({length: 2 * Math.round(limit / step) + 1}, (_, i) => i * step - limit);
const SLOPES = steps(0.14, 0.01);
const SLANTS = steps(0.8, 0.05);

/** Brightness differences along and across a line, in square cells. */
function edgesOf(image, line) {
  const columns = Math.max(8, Math.round((ROWS * line.length) / line.height));
  const grey = greyOf(straighten(image, line, columns, ROWS));
  const along = new Float32Array(grey.length);
  const across = new Float32Array(grey.length);
  for (let row = 1; row < ROWS - 1; row++) {
    for (let at = row * columns + 1; at < (row + 1) * columns - 1; at++) {
      along[at] = grey[at + 1] - grey[at - 1];
      across[at] = grey[at + columns] - grey[at - columns];
    }
  }
  return {along, across, columns};
}

/** How well edges line up when summed onto the axis `perColumn` × column + `perRow` × row. */
function sharpness(edges, columns, perColumn, perRow) {
  const sums = new Float32Array(2 * (columns + ROWS));
  for (let row = 0; row < ROWS; row++) {
    for (let column = 0; column < columns; column++) {
      sums[
        Math.round(
          columns + ROWS + perColumn * (column - (columns >> 1)) + perRow * (row - ROWS / 2),
        )
      ] += edges[row * columns + column];
    }
  }
  return sums.reduce((total, sum) => total + sum * sum, 0);
}

function best(options, valueOf) {
  const values = options.map(valueOf);
  return options[values.indexOf(Math.max(...values))];
}

/** The run of rows in which upright strokes are densest: the largest sum above a middling level. */
function strokeBand({along, columns}) {
  const density = Array.from({length: ROWS}, (_, row) =>
    along
      .subarray(row * columns, (row + 1) * columns)
      .reduce((sum, edge) => sum + Math.abs(edge), 0),
  );
  const middle = density.slice(ROWS / 3, (2 * ROWS) / 3).sort((a, b) => b - a);
  const level = 0.6 * middle[middle.length >> 2];
  let band = {sum: 0, from: 0, to: ROWS};
  for (let row = 0, from = 0, sum = 0; row < ROWS; row++) {
    if (sum <= 0) [from, sum] = [row, 0];
    sum += density[row] - level;
    if (sum > band.sum) band = {sum, from, to: row + 1};
  }
  return band;
}

/** The line turned and slanted as its characters are, and exactly as high. */
export function fitLine(image, line) {
  const inner = {...line, length: 0.85 * line.length, height: 1.3 * line.height};
  const {across, columns} = edgesOf(image, inner);
  const angle = line.angle + best(SLOPES, slope => sharpness(across, columns, -slope, 1));
  const {from, to} = strokeBand(edgesOf(image, {...inner, angle}));
  const cell = inner.height / ROWS;
  const band =
    to - from > ROWS / 4
      ? extend({...inner, angle}, {top: -from * cell, bottom: (to - ROWS) * cell})
      : {...inner, angle, height: 0.65 * line.height};
  const strokes = edgesOf(image, band);
  const slant = best(SLANTS, lean => sharpness(strokes.along, strokes.columns, 1, -lean));
  return {...band, length: line.length, slant};
}
