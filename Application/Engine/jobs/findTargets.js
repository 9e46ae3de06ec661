import {findFaces} from '../detection/findFaces.js';
import {findObjects} from '../detection/findObjects.js';
import {mergeOverlapping} from '../detection/merge.js';
import {openLivePicture} from '../live/livePicture.js';

// Stricter than for blurring: a doubtful find would swing the camera at nothing.
const MIN_FACE_SCORE = 0.4;
const SAME_FACE_OVERLAP = 0.3;

async function findLiveFaces(picture) {
  const found = await Promise.all([
    findFaces(picture, {minScore: MIN_FACE_SCORE}),
    findFaces(picture, {model: 'blazeFace', scale: 0.5, minScore: MIN_FACE_SCORE}),
  ]);
  return mergeOverlapping(found.flat(), SAME_FACE_OVERLAP);
}

/** Every face, vehicle or person (`kind`) of a live picture, as {width, height, boxes}. */
export default async function findTargets({uri, kind}, job) {
  const {canvas} = await job.stage('decode', () => openLivePicture(uri, job));
  const found = await job.stage('detect', () =>
    kind === 'face' ? findLiveFaces(canvas) : findObjects(canvas),
  );
  const boxes = found.filter(target => target.kind === kind).map(({box}) => box);
  return {width: canvas.width, height: canvas.height, boxes};
}
