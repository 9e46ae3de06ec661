import {centre, overlap, wholePicture} from '../geometry.js';
import {runTask} from '../models/pool.js';
import {crop, inputSize} from './crop.js';

const MIN_SCORES = {faceBoxes: 0.23, blazeFace: 0.3};
const CLOSE_UP = {width: 96, height: 96};
const CLOSE_UP_CONTEXT = 3;

/**
 * Faces, by one pass of one model.
 * @param scale model pixels for each source pixel
 * @param model 'faceBoxes' sees faces from about 30 model pixels up. 'blazeFace' sees them from
 *   about 10 to 130, also turned or half hidden, and costs more for each pixel.
 * @param canWait lets the workers' other tasks go first
 */
export async function findFaces(
  source,
  {
    region = wholePicture(source),
    scale = 1,
    model = 'faceBoxes',
    minScore = MIN_SCORES[model],
    canWait = false,
  } = {},
) {
  const {image, toSource} = crop(source, region, inputSize(region, scale));
  const found = await runTask(model, image, {minScore, canWait});
  return found.map(face => ({...face, box: toSource(face.box)}));
}

/** Looks closely at where a face may be. Resolves to the face there, or null. */
export async function confirmFace(source, box, {minScore = MIN_SCORES.blazeFace} = {}) {
  const side = CLOSE_UP_CONTEXT * Math.max(box.w, box.h);
  const {x, y} = centre(box);
  const region = {x: x - side / 2, y: y - side / 2, w: side, h: side};
  const found = await findFaces(source, {
    region,
    scale: CLOSE_UP.width / side,
    model: 'blazeFace',
    minScore,
  });
  return found.find(face => overlap(face.box, box) > 0.2) ?? null;
}

/** Where a standing or seated person's face is, from the person's box alone. */
export function headOf({box, score}) {
  const side = Math.min(0.5 * box.w, Math.max(0.16 * box.h, 0.35 * box.w));
  return {
    kind: 'face',
    score,
    box: {x: box.x + (box.w - side) / 2, y: box.y, w: side, h: 1.15 * side},
  };
}
