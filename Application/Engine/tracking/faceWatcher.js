// Tracks faces. Surveys only nominate: a close look has to agree before a doubtful face counts.
import {scaleFor} from '../detection/crop.js';
import {confirmFace, findFaces, headOf} from '../detection/findFaces.js';
import {byScore, mergeOverlapping} from '../detection/merge.js';
import {overlap, wholePicture} from '../geometry.js';
import {widenWhereUnsure} from './path.js';
import {samplesOf} from './samples.js';
import {boxOf, createTracker, secSeen} from './tracker.js';

const RULES = {
  context: [1.3, 1.3],
  minWidth: 7,
  lostSec: 0.6,
  // A head that turns away or bows is still masked, as long as its pixels hold.
  patience: track => Math.min(12, 3 * track.sightings),
  coverBoth: true,
};
const SURVEYS = [
  [
    {model: 'faceBoxes', size: 1536},
    {model: 'blazeFace', size: 640},
  ],
  [
    {model: 'faceBoxes', size: 1280},
    {model: 'blazeFace', size: 192},
  ],
  [{model: 'blazeFace', size: 640}],
];
const MAX_ZOOM = {faceBoxes: 1.5, blazeFace: 1};
const NOMINEE_SCORE = 0.2;
const SURE_SCORE = 0.6;
const MAX_NOMINEES = 40;
const MIN_HEAD_HEIGHT = 10;
const LOOK_GAP_SEC = 0.3;
const MIN_EVIDENCE = 0.5;
const SAME_FACE = 0.3;

async function survey(picture, turn, objects) {
  const passes = SURVEYS[turn && 1 + ((turn - 1) % (SURVEYS.length - 1))].map(({model, size}) => {
    const scale = Math.min(scaleFor(wholePicture(picture), size), MAX_ZOOM[model]);
    return findFaces(picture, {model, scale, minScore: NOMINEE_SCORE});
  });
  const [found, ...faces] = await Promise.all([objects, ...passes]);
  const heads = found
    .filter(({kind}) => kind === 'person')
    .map(person => ({...headOf(person), score: NOMINEE_SCORE}))
    .filter(({box}) => box.h >= MIN_HEAD_HEIGHT);
  const nominees = mergeOverlapping([...faces.flat(), ...heads], SAME_FACE).sort(byScore);
  const doubtful = nominees.filter(({score}) => score < SURE_SCORE).slice(0, MAX_NOMINEES);
  const confirmed = await Promise.all(doubtful.map(({box}) => confirmFace(picture, box)));
  return [...nominees.filter(({score}) => score >= SURE_SCORE), ...confirmed.filter(Boolean)];
}

export function createFaceWatcher() {
  const finished = [];

  const tracker = createTracker(RULES, track => {
    const {evidence, sightings, looks, best} = track;
    const path = widenWhereUnsure(track);
    if (evidence < MIN_EVIDENCE) return;
    finished.push({
      id: `face-${finished.length + 1}`,
      kind: 'face',
      samples: samplesOf(path),
      debug: {evidence, sightings, looks, best},
    });
  });

  async function inspect(picture, frame, surveyed = []) {
    const due = tracker
      .tracks()
      .filter(
        track =>
          !track.path.at(-1).held ||
          frame.sec - Math.max(secSeen(track), track.lookSec ?? 0) >= LOOK_GAP_SEC,
      )
      .filter(track => !surveyed.some(({box}) => overlap(box, boxOf(track)) > SAME_FACE));
    due.forEach(track => (track.lookSec = frame.sec));
    const seen = await Promise.all(due.map(track => confirmFace(picture(), boxOf(track))));
    const found = mergeOverlapping([...surveyed, ...seen.filter(Boolean)], SAME_FACE);
    tracker
      .observe(found, track => due.includes(track))
      .forEach((track, index) => {
        track.evidence = (track.evidence ?? 0) + found[index].score;
        track.best = Math.max(track.best ?? 0, found[index].score);
      });
  }

  return {tracker, survey, inspect, finish: () => finished};
}
