import {clamp, grow, overlap, shareInside, wholePicture} from '../geometry.js';
import {scaleFor} from './crop.js';
import {chanceNeeded, CLOSE_UP_BACKGROUND, faceChance} from './faceEvidence.js';
import {confirmFace, findFaces, headOf} from './findFaces.js';
import {blend, cluster} from './merge.js';
import {isCutOff, pyramid, tilesOf} from './tiles.js';

const NOMINEE_SCORES = {faceBoxes: 0.205, blazeFace: 0.12, head: 0.05};
const BLAZE_FACE_SIZES = [128, 256, 512];
// FaceBoxes' finest pass has about this many pixels, within these scales of the photo.
const FINEST_PIXELS = 12e6;
const FINEST_SCALES = [0.8, 2.6];
const SCALE_STEP = 1.75;
const CLEAR_SCORE = 0.6;
const CERTAIN_SCORE = 0.9;
const MAX_CLOSE_UPS = 120;
// A doubtful face is also placed less exactly, so its box grows by up to this share.
const DOUBT_GROWTH = 0.4;
// Below this height, the face models' silence does not show that a person is turned away.
const TINY_HEAD = 32;
const CLEAR_PERSON_SCORE = 0.45;

const isRepeat = (kept, {box}) => shareInside(box, kept.box) > 0.85;

function surveysOf(source) {
  const scaleAt = size => scaleFor(wholePicture(source), size);
  const finest = clamp(Math.sqrt(FINEST_PIXELS / (source.width * source.height)), ...FINEST_SCALES);
  const tiles = pyramid(scaleAt(512), finest, SCALE_STEP).flatMap(scale =>
    tilesOf(source, scale, {side: 1152, overlap: 96}),
  );
  return [
    ...BLAZE_FACE_SIZES.map(size => ({
      region: wholePicture(source),
      scale: scaleAt(size),
      model: 'blazeFace',
    })),
    // The plate search is a chain of steps, and these many tiles fill the gaps between them.
    ...tiles.map(tile => ({...tile, model: 'faceBoxes', canWait: true})),
  ];
}

const takeSurveys = (source, surveys, each) =>
  each(surveys, async survey => {
    const faces = await findFaces(source, {...survey, minScore: NOMINEE_SCORES[survey.model]});
    return faces
      .filter(({box}) => !isCutOff(box, survey, source))
      .map(face => ({...face, model: survey.model}));
  });

function nominate(found, persons) {
  const heads = persons.map(person => ({...headOf(person), score: NOMINEE_SCORES.head}));
  return cluster([...found, ...heads], (a, b) => overlap(a.box, b.box) > 0.3).map(group => ({
    ...blend(group),
    // FaceBoxes alone also takes raindrops and street lights for faces.
    isSeconded: group.some(({model, score}) => model !== 'faceBoxes' || score > CERTAIN_SCORE),
    survey: group.find(({model}) => model === 'faceBoxes')?.score ?? 0,
  }));
}

/**
 * The faces that the surveys, [{region, scale, model}], and close-ups of their doubtful finds show.
 * Each `score` is the chance of a face. `each(items, step)` maps a list and flattens the results.
 */
export async function facesBySurveys(
  source,
  surveys,
  findingPersons,
  each,
  maxCloseUps = MAX_CLOSE_UPS,
) {
  const [found, persons] = await Promise.all([takeSurveys(source, surveys, each), findingPersons]);
  const nominees = nominate(found, persons);
  const clearCount = nominees.filter(
    ({score, isSeconded}) => score >= CLEAR_SCORE && isSeconded,
  ).length;
  const chanceOf = nominee =>
    Math.max(
      faceChance(nominee, persons),
      ...[nominee.score, nominee.closeUp].filter(score => score >= CLEAR_SCORE),
    );
  const passes = nominee => chanceOf(nominee) >= chanceNeeded(nominee.box, source, clearCount);

  const doubtful = nominees
    .filter(
      nominee =>
        !passes(nominee) &&
        (nominee.model === 'blazeFace' || passes({...nominee, closeUp: CLEAR_SCORE - 0.01})),
    )
    .sort((a, b) => chanceOf(b) - chanceOf(a))
    .slice(0, maxCloseUps);
  const accepted = nominees.filter(passes);
  const isKnown = face => accepted.some(({box}) => overlap(box, face.box) > 0.4);
  const examined = await each(doubtful, async nominee => {
    const face = await confirmFace(source, nominee.box, {minScore: CLOSE_UP_BACKGROUND});
    return face && !isKnown(face) ? {...blend([nominee, face]), closeUp: face.score} : [];
  });

  const faces = [...accepted, ...examined.filter(passes)].map(nominee => {
    const score = chanceOf(nominee);
    return {kind: 'face', score, box: grow(nominee.box, 1 + DOUBT_GROWTH * (1 - score))};
  });
  const tinyHeads = persons
    .filter(({score}) => score >= CLEAR_PERSON_SCORE)
    .map(person => ({...headOf(person), score: 0}))
    .filter(({box}) => box.h < TINY_HEAD);
  return cluster([...faces, ...tinyHeads], isRepeat).map(([best]) => best);
}

export const photoFaces = (source, findingPersons, each) =>
  facesBySurveys(source, surveysOf(source), findingPersons, each);
