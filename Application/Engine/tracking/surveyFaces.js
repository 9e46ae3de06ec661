// Searches a whole frame for faces. Tracks outlast several surveys, so the surveys take turns at
// the passes that a photo gets all at once.
import {scaleFor} from '../detection/crop.js';
import {headOf} from '../detection/findFaces.js';
import {facesBySurveys} from '../detection/photoFaces.js';
import {tilesOf} from '../detection/tiles.js';
import {area, centre, clamp, contains, grow, wholePicture} from '../geometry.js';

// `faceBoxes` lists shares of the finest scale, and `blazeFace` sizes of the picture's longer side.
const FIRST_TURN = {faceBoxes: [1, 0.5], blazeFace: [128, 256, 512]};
const LATER_TURNS = [
  {faceBoxes: [0.75], blazeFace: [160]},
  {faceBoxes: [0.4], blazeFace: [416]},
  {faceBoxes: [1], blazeFace: [128]},
];
const FINEST_PIXELS = 1920 * 1080;
const TILES = {side: 1152, overlap: 96};
const MAX_CLOSE_UPS = {first: 40, later: 12};

// A passer-by's face is often too small and smeared for the face models, yet known to a neighbour.
const GUESSED_HEADS = {minScore: 0.5, minHeight: 16, maxHeight: 64};

const each = async (items, step) => (await Promise.all(items.map(step))).flat();

function passesOf(picture, {faceBoxes, blazeFace}) {
  const region = wholePicture(picture);
  const finest = clamp(Math.sqrt(FINEST_PIXELS / area(region)), 0.8, 2);
  const tiles = faceBoxes.flatMap(share => tilesOf(picture, share * finest, TILES));
  return [
    ...tiles.map(tile => ({...tile, model: 'faceBoxes'})),
    ...blazeFace.map(size => ({region, scale: scaleFor(region, size), model: 'blazeFace'})),
  ];
}

/** `finding` resolves to the survey's objects. `turn` counts the surveys since the shot began. */
export async function surveyFaces(picture, turn, finding) {
  const persons = (await finding).filter(({kind}) => kind === 'person');
  const passes = passesOf(
    picture,
    turn ? LATER_TURNS[(turn - 1) % LATER_TURNS.length] : FIRST_TURN,
  );
  const closeUps = MAX_CLOSE_UPS[turn ? 'later' : 'first'];
  const found = await facesBySurveys(picture, passes, persons, each, closeUps);
  const faces = found.filter(({score}) => score > 0);
  const {minScore, minHeight, maxHeight} = GUESSED_HEADS;
  const heads = persons
    .filter(({score}) => score >= minScore)
    .map(person => ({...headOf(person), score: 0}))
    .filter(({box}) => box.h >= minHeight && box.h <= maxHeight)
    .filter(({box}) => !faces.some(face => contains(grow(box, 1.5), centre(face.box))));
  return [...faces, ...heads];
}
