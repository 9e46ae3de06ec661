// Turns the text finder's map, which marks the core of each line of text, into turned rectangles.
import {runModel} from '../../models/runtime.js';
import {joinLines, offsetFrom, pointOn} from '../textLine.js';
import {liftShadows, negate, sharpen} from './contrast.js';
import {sigmoid} from '../logits.js';

// The model is overconfident: background lies near a logit of −30, and a small or blurred plate
// often peaks below 0. So patches are cut far below the usual threshold, relative to their peak.
const FAINT = -17;
const CLEAR = -10;
const BELOW_PEAK = 14;
const SCORE_TEMPERATURE = 6;
const MIN_CELLS = 6;
const MAX_SLOPE = Math.PI / 3;
// The model shrinks each line by area / perimeter times about this much.
const UNSHRINK = 1.5;

/** The connected patches that cells of a map form. */
function patchesOf(cells, columns) {
  const left = new Set(cells);
  const patches = [];
  for (const start of left) {
    const patch = [start];
    left.delete(start);
    for (const cell of patch) {
      const before = cell % columns ? cell - 1 : cell;
      const after = (cell + 1) % columns ? cell + 1 : cell;
      for (const next of [before, after, cell - columns, cell + columns]) {
        if (left.delete(next)) patch.push(next);
      }
    }
    if (patch.length >= MIN_CELLS) patches.push(patch);
  }
  return patches;
}

const mean = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0) / items.length;

/** The rectangle along the points' main axis that holds them, grown back to the text's size. */
function lineThrough(points, cellWidth, cellHeight) {
  const x = mean(points, point => point.x);
  const y = mean(points, point => point.y);
  const wide = mean(points, point => (point.x - x) ** 2);
  const tall = mean(points, point => (point.y - y) ** 2);
  const skew = mean(points, point => 2 * (point.x - x) * (point.y - y));
  const slope = Math.atan2(skew, wide - tall) / 2;
  // One or two characters make a round or upright patch, whose axis says nothing of the writing.
  const isLong = Math.hypot(wide - tall, skew) > 0.6 * (wide + tall);
  const axis = {x, y, angle: isLong && Math.abs(slope) < MAX_SLOPE ? slope : 0};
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
export async function findTextLines(image, {region, negative}) {
  sharpen(liftShadows(image));
  const {data: map, dims} = (await runModel('textFinder', negative ? negate(image) : image)).text;
  const [, , rows, columns] = dims;
  const cellWidth = region.w / columns;
  const cellHeight = region.h / rows;
  const peakOf = cells => cells.reduce((peak, cell) => Math.max(peak, map[cell]), -Infinity);
  const raised = [];
  for (let cell = 0; cell < map.length; cell++) if (map[cell] > FAINT) raised.push(cell);
  const cores = patchesOf(raised, columns).flatMap(cells => {
    const floor = Math.min(CLEAR, peakOf(cells) - BELOW_PEAK);
    return patchesOf(
      cells.filter(cell => map[cell] > floor),
      columns,
    );
  });
  const texts = cores.map(cells => {
    const points = cells.map(cell => ({
      x: region.x + cellWidth * ((cell % columns) + 0.5),
      y: region.y + cellHeight * (Math.floor(cell / columns) + 0.5),
    }));
    return {
      line: lineThrough(points, cellWidth, cellHeight),
      score: sigmoid(peakOf(cells) / SCORE_TEMPERATURE),
    };
  });
  return joinLines(texts);
}
