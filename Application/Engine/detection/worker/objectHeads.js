import {DISTANCE_BINS, OBJECT_CLASSES} from '../../models/classes.js';
import {runModel} from '../../models/runtime.js';
import {mergeOverlapping} from '../merge.js';
import {logit, sigmoid} from '../logits.js';

const STRIDES = [8, 16, 32];
const SAME_OBJECT_OVERLAP = 0.5;

/** The expected distance, in cells, from a cell to one side (left, top, right, bottom) of its box. */
function distanceTo(side, data, cell, cells) {
  const first = OBJECT_CLASSES.length + side * DISTANCE_BINS;
  let total = 0;
  let weighted = 0;
  for (let bin = 0; bin < DISTANCE_BINS; bin++) {
    const weight = Math.exp(data[(first + bin) * cells + cell]);
    total += weight;
    weighted += weight * bin;
  }
  return weighted / total;
}

export async function findObjectBoxes(image, {minScore}) {
  const heads = await runModel('objects', image);
  const floor = logit(minScore);
  const found = [];
  for (const stride of STRIDES) {
    const {data, dims} = heads[`stride${stride}`];
    const [, , rows, columns] = dims;
    const cells = rows * columns;
    for (let index = 0; index < OBJECT_CLASSES.length * cells; index++) {
      if (data[index] < floor) continue;
      const cell = index % cells;
      const {coco, ...identity} = OBJECT_CLASSES[Math.floor(index / cells)];
      const [left, top, right, bottom] = [0, 1, 2, 3].map(
        side => stride * distanceTo(side, data, cell, cells),
      );
      const x = stride * ((cell % columns) + 0.5) - left;
      const y = stride * (Math.floor(cell / columns) + 0.5) - top;
      found.push({
        ...identity,
        score: sigmoid(data[index]),
        box: {x, y, w: left + right, h: top + bottom},
      });
    }
  }
  return mergeOverlapping(found, SAME_OBJECT_OVERLAP);
}
