// Searches a whole frame for faces. The search only nominates: a close look settles each doubt.
import {scaleFor} from '../detection/crop.js';
import {confirmFace, findFaces, headOf} from '../detection/findFaces.js';
import {mergeOverlapping} from '../detection/merge.js';
import {centre, contains, grow, wholePicture} from '../geometry.js';

// Tracks outlast several surveys, so the surveys can take turns at what a photo gets all at once.
const FIRST_PASSES = {faceBoxes: 1920, blazeFace: 640};
const LATER_PASSES = [
  {faceBoxes: 1600},
  {faceBoxes: 1280, blazeFace: 192},
  {faceBoxes: 640, blazeFace: 512},
];
const MAX_ZOOM = {faceBoxes: 1.5, blazeFace: 0.75};
const NOMINEE_SCORE = 0.2;
const SURE_SCORE = 0.7;
const MAX_CLOSE_LOOKS = 40;
export const SAME_FACE = 0.3;

const SURE_PERSON_SCORE = 0.45;
const MIN_HEAD_HEIGHT = 14;
// Where a person's head must be, the faintest face will do, and failing that the head is masked.
const FAINT_SCORE = 0.1;
const HEAD_SCORE = 0.25;

async function faceOf(picture, head) {
  const face = await confirmFace(picture, head.box, {minScore: FAINT_SCORE});
  if (face?.score > HEAD_SCORE) return {...face, onPerson: true};
  return (
    head.score >= SURE_PERSON_SCORE && {
      ...(face ?? head),
      score: HEAD_SCORE,
      onPerson: true,
      isGuess: !face,
    }
  );
}

/** `finding` resolves to the survey's objects. `turn` counts the surveys since the shot began. */
export async function surveyFaces(picture, turn, finding) {
  const sizes = turn ? LATER_PASSES[(turn - 1) % LATER_PASSES.length] : FIRST_PASSES;
  const passes = Object.entries(sizes).map(([model, size]) => {
    const scale = Math.min(scaleFor(wholePicture(picture), size), MAX_ZOOM[model]);
    return findFaces(picture, {model, scale, minScore: NOMINEE_SCORE});
  });
  const [objects, ...found] = await Promise.all([finding, ...passes]);
  const nominees = mergeOverlapping(found.flat(), SAME_FACE);
  const sure = nominees.filter(({score}) => score >= SURE_SCORE);
  const heads = objects
    .filter(({kind}) => kind === 'person')
    .map(person => ({...headOf(person), score: person.score}))
    .filter(({box}) => box.h >= MIN_HEAD_HEIGHT)
    .filter(({box}) => !sure.some(face => contains(grow(box, 2), centre(face.box))));
  const looked = await Promise.all([
    ...heads.slice(0, MAX_CLOSE_LOOKS).map(head => faceOf(picture, head)),
    ...nominees
      .slice(sure.length, sure.length + MAX_CLOSE_LOOKS)
      .map(({box}) => confirmFace(picture, box)),
  ]);
  return [...sure, ...looked.filter(Boolean)];
}
