import {runModel} from '../../models/runtime.js';
import {mergeOverlapping} from '../merge.js';
import {liftShadows} from './contrast.js';
import {logit, sigmoid} from '../logits.js';

const SAME_FACE_OVERLAP = 0.3;

/** `count` × `count` square anchors, spread evenly about a cell's centre. */
const anchorGrid = (size, count) =>
  Array.from({length: count * count}, (_, index) => ({
    size,
    dy: size * (((index % count) + 0.5) / count - 0.5),
    dx: size * ((Math.floor(index / count) + 0.5) / count - 0.5),
  }));

const FACE_BOXES_LEVELS = [
  {stride: 32, anchors: [...anchorGrid(32, 4), ...anchorGrid(64, 2), ...anchorGrid(128, 1)]},
  {stride: 64, anchors: anchorGrid(256, 1)},
  {stride: 128, anchors: anchorGrid(512, 1)},
];

const face = (value, x, y, w, h) => ({
  kind: 'face',
  score: sigmoid(value),
  box: {x: x - w / 2, y: y - h / 2, w, h},
});

export async function findFaceBoxes(image, {minScore}) {
  const heads = await runModel('faceBoxes', liftShadows(image));
  const floor = logit(minScore);
  const found = [];
  FACE_BOXES_LEVELS.forEach(({stride, anchors}, level) => {
    const {data: scores, dims} = heads[`scores${level}`];
    const {data: boxes} = heads[`boxes${level}`];
    const [, , rows, columns] = dims;
    const cells = rows * columns;
    anchors.forEach(({size, dx, dy}, anchor) => {
      for (let cell = 0; cell < cells; cell++) {
        const value = scores[(2 * anchor + 1) * cells + cell] - scores[2 * anchor * cells + cell];
        if (value < floor) continue;
        const [y, x, h, w] = [0, 1, 2, 3].map(part => boxes[(4 * anchor + part) * cells + cell]);
        found.push(
          face(
            value,
            stride * ((cell % columns) + 0.5) + dx + (size * x) / 10,
            stride * (Math.floor(cell / columns) + 0.5) + dy + (size * y) / 10,
            size * Math.exp(w / 5),
            size * Math.exp(h / 5),
          ),
        );
      }
    });
  });
  return mergeOverlapping(found, SAME_FACE_OVERLAP);
}

export async function findBlazeFaces(image, {minScore}) {
  const {scores, boxes} = await runModel('blazeFace', liftShadows(image));
  const [, , rows, columns] = scores.dims;
  const stride = image.width / columns;
  const floor = logit(minScore);
  const found = [];
  scores.data.forEach((value, cell) => {
    if (value < floor) return;
    const [x, y, w, h] = [0, 1, 2, 3].map(part => boxes.data[part * rows * columns + cell]);
    const centreX = stride * ((cell % columns) + 0.5) + x;
    const centreY = stride * (Math.floor(cell / columns) + 0.5) + y;
    // BlazeFace draws a square from brow to chin. This is the whole face, as FaceBoxes draws it.
    if (w > 0 && h > 0) found.push(face(value, centreX, centreY - 0.08 * h, 0.92 * w, 1.18 * h));
  });
  return mergeOverlapping(found, SAME_FACE_OVERLAP);
}
