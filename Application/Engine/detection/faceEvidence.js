// Weighs the evidence that a box holds a face. The weights are a logistic regression's.
import {centre, contains, shareInside} from '../geometry.js';
import {sigmoid} from './logits.js';

const WEIGHTS = {base: -5.7, survey: 1, closeUp: 0.77, atHead: 1.65, onBody: 0.85};
// What FaceBoxes and BlazeFace score on plain background.
const SURVEY_BACKGROUND = 0.18;
export const CLOSE_UP_BACKGROUND = 0.05;

const bestScore = persons => Math.max(0, ...persons.map(({score}) => score));

const isHeadOf = (box, person) =>
  contains({...person, h: 1.6 * box.h}, centre(box)) &&
  box.w > 0.12 * person.w &&
  box.w < 0.9 * person.w &&
  box.h > 0.06 * person.h;

const isOnUpperBody = (box, person) => shareInside(box, person) > 0.7 && box.y < centre(person).y;

/** The chance of a face, from FaceBoxes' `survey` score, `confirmFace`'s `closeUp` score and the persons. */
export const faceChance = ({box, survey, closeUp = 0}, persons) =>
  sigmoid(
    WEIGHTS.base +
      WEIGHTS.survey * Math.log(Math.max(1, 100 * (survey - SURVEY_BACKGROUND))) +
      WEIGHTS.closeUp * Math.log(Math.max(1, closeUp / CLOSE_UP_BACKGROUND)) +
      WEIGHTS.atHead * bestScore(persons.filter(person => isHeadOf(box, person.box))) +
      WEIGHTS.onBody * bestScore(persons.filter(person => isOnUpperBody(box, person.box))),
  );

// A missed face costs far more than a small needless mask, so in a crowd a slight chance is enough.
const CROWD_CHANCE = 0.028;
const SMALL_FACE_SHARE = 0.045;

/** The chance from which a box is masked. It rises for large boxes and where no clear face is seen. */
export function chanceNeeded(box, {width, height}, clearFaces) {
  const size = Math.max(1, box.h / (SMALL_FACE_SHARE * Math.sqrt(width * height)));
  const emptiness = 1 + 8 / (1 + clearFaces ** 2);
  return Math.min(0.5, CROWD_CHANCE * emptiness * size ** 0.8);
}
