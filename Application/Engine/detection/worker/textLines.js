// Turns the text finder's map, which marks the core of each line of text, into turned rectangles.
import {runModel} from '../../models/runtime.js';
import {offsetFrom, pointOn} from '../textLine.js';
import {logit, sigmoid} from './logits.js';

const CORE_FLOOR = logit(0.2);
const MIN_CELLS = 4;
// The model shrinks each line by area / perimeter times about this much.
const UNSHRINK = 1.6;

/** The cells of each connected patch above the floor. */
function patchesOf(map, columns) {
  const seen = new Uint8Array(map.length);
  const patches = [];
  for (let start = 0; start < map.length; start++) {
    if (seen[start] || map[start] < CORE_FLOOR) continue;
    const cells = [start];
    seen[start] = 1;
    for (const cell of cells) {
      const column = cell % columns;
      const left = column > 0 ? cell - 1 : cell;
      const right = column < columns - 1 ? cell + 1 : cell;
      for (const next of [left, right, cell - columns, cell + columns]) {
        if (seen[next] === 0 && map[next] >= CORE_FLOOR) {
          seen[next] = 1;
          cells.push(next);
        }
      }
    }
    if (cells.length >= MIN_CELLS) patches.push(cells);
  }
  return patches;
}

const mean = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0) / items.length;

/** The rectangle along the points' main axis that holds them, grown back to the text's size. */
function lineThrough(points, cellWidth, cellHeight) {
  const x = mean(points, point => point.x);
  const y = mean(points, point => point.y);
  const spread = mean(points, point => (point.x - x) ** 2 - (point.y - y) ** 2);
  const skew = mean(points, point => 2 * (point.x - x) * (point.y - y));
  const axis = {x, y, angle: Math.atan2(skew, spread) / 2};
  const alongs = points.map(point => offsetFrom(axis, point).along);
  const start = alongs.reduce((a, b) => Math.min(a, b));
  const end = alongs.reduce((a, b) => Math.max(a, b));
  const length = end - start + cellWidth;
  const height = (points.length * cellWidth * cellHeight) / length;
  const margin = (UNSHRINK * length * height) / (length + height);
  return {
    ...pointOn(axis, (start + end) / 2, 0),
    length: length + margin,
    height: height + margin,
    angle: axis.angle,
  };
}

/** Lines of text as {line, score}, in the pixels of the picture that `region` was cut from. */
export async function findTextLines(image, {region}) {
  const {data: map, dims} = (await runModel('textFinder', image)).text;
  const [, , rows, columns] = dims;
  const cellWidth = region.w / columns;
  const cellHeight = region.h / rows;
  return patchesOf(map, columns).map(cells => {
    const points = cells.map(cell => ({
      x: region.x + cellWidth * ((cell % columns) + 0.5),
      y: region.y + cellHeight * (Math.floor(cell / columns) + 0.5),
    }));
    return {
      line: lineThrough(points, cellWidth, cellHeight),
      score: mean(cells, cell => sigmoid(map[cell])),
    };
  });
}
