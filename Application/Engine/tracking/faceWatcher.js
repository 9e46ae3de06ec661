// Tracks faces, and drops the tracks that later looks do not bear out.
import {confirmFace} from '../detection/findFaces.js';
import {cluster} from '../detection/merge.js';
import {overlap, shareInside} from '../geometry.js';
import {widenWhereUnsure} from './path.js';
import {samplesOf} from './samples.js';
import {SAME_FACE, surveyFaces} from './surveyFaces.js';
import {boxOf, createTracker, isHeld} from './tracker.js';

const RULES = {
  context: [1.2, 1.2],
  minWidth: 7,
  lostSec: 0.5,
  // A head that turns away or bows is still masked, as long as its pixels hold.
  patience: track => Math.min(12, 3 * track.sightings),
  coverBoth: true,
  matchParts: true,
};
// Wheels and lamps score about this much, now and then. Only what exceeds it counts as evidence.
const CHANCE_SCORE = 0.3;
const MIN_EVIDENCE = 0.15;
const EVIDENCE_PER_MISS = 0.1;
const MAX_MISSES_COUNTED = 4;

const isSame = (a, b) =>
  overlap(a.box, b.box) > SAME_FACE ||
  (a.isGuess && shareInside(b.box, a.box) > 0.5) ||
  (b.isGuess && shareInside(a.box, b.box) > 0.5);

const isBorneOut = ({evidence, looks, sightings}) =>
  evidence >= MIN_EVIDENCE + EVIDENCE_PER_MISS * Math.min(MAX_MISSES_COUNTED, looks - sightings);

export function createFaceWatcher() {
  const finished = [];

  const tracker = createTracker(RULES, track => {
    if (!isBorneOut(track)) return;
    const {evidence, sightings, looks} = track;
    const samples = samplesOf(widenWhereUnsure(track));
    finished.push({
      id: `face-${finished.length + 1}`,
      kind: 'face',
      samples,
      debug: {evidence, sightings, looks},
    });
  });

  async function inspect(picture, surveyed) {
    const due = tracker
      .tracks()
      .filter(track => surveyed || (!isHeld(track) && isBorneOut(track)))
      .map(track => ({track, box: boxOf(track)}));
    const unseen = due.filter(
      place => !surveyed?.some(face => !face.isGuess && isSame(face, place)),
    );
    const seen = await Promise.all(unseen.map(({box}) => confirmFace(picture(), box)));
    const groups = cluster([...(surveyed ?? []), ...seen.filter(Boolean)], isSame);
    const found = groups.map(([best]) => best);
    const wasLookedFor = track => due.some(place => place.track === track);
    tracker.observe(found, wasLookedFor).forEach((track, index) => {
      const chance = groups[index].some(face => face.onPerson) ? 0 : CHANCE_SCORE;
      track.evidence = (track.evidence ?? 0) + Math.max(0, found[index].score - chance);
    });
  }

  return {tracker, survey: surveyFaces, inspect, finish: () => finished};
}
