// Tracks vehicles or persons from the surveys' detections.
import {area, clipTo, grow} from '../geometry.js';
import {samplesOf} from './samples.js';
import {createTracker, secSeen} from './tracker.js';
import {addVote, winner} from './vote.js';

const RULES = {
  // The rim of the box is mostly road and neighbours.
  regionOf: box => grow(box, 0.85),
  minWidth: 12,
  lostSec: 0.9,
  patience: track => Math.min(4, 1 + track.sightings),
  minBirthScore: 0.35,
};
// The sum of a track's scores: one sure sighting or two doubtful ones.
const MIN_EVIDENCE = 0.55;
// Beyond its sightings a box may be sliding onto whatever hides the object, so little is kept.
const LEAD_SEC = 0.8;
const TRAIL_SEC = 0.4;
const TOLERANCE = 0.03;
// Specks on the horizon would be most of a scan's size, and nothing uses them.
const MIN_HEIGHT_SHARE = 0.05;

/** The camera car's own bonnet or dashboard, which the detector takes for a car. */
const isBonnet = ({y, w, h}, {width, height}) =>
  w > 0.7 * width && y > 0.5 * height && y + h > 0.93 * height && w > 3 * h;

function visiblePath(track, size) {
  const isTrusted = ({sec, held}) =>
    held && sec >= track.firstSeenSec - LEAD_SEC && sec <= secSeen(track) + TRAIL_SEC;
  return track.path
    .slice(track.path.findIndex(isTrusted), track.path.findLastIndex(isTrusted) + 1)
    .map(({sec, box}) => ({sec, box: clipTo(box, size)}))
    .filter(({box}) => area(box) > 0);
}

export function createObjectWatcher(kind, size) {
  const finished = [];
  let count = 0;

  const tracker = createTracker(RULES, track => {
    const path = visiblePath(track, size);
    const isNear = path.some(
      ({box}) => box.h >= MIN_HEIGHT_SHARE * Math.min(size.width, size.height),
    );
    if (!track.hasPlate && (track.evidence < MIN_EVIDENCE || !isNear)) return;
    const samples = samplesOf(path, TOLERANCE);
    finished.push({id: track.id, kind, label: winner(track.labels), samples});
  });

  function observe(objects) {
    const found = objects.filter(
      ({box, ...object}) => object.kind === kind && area(box) > 0 && !isBonnet(box, size),
    );
    tracker.observe(found).forEach((track, index) => {
      if (!track) return;
      const {label, score} = found[index];
      track.id ??= `${kind}-${++count}`;
      track.labels = addVote(track.labels, label, score);
      track.evidence = (track.evidence ?? 0) + score;
    });
  }

  return {tracker, observe, finish: () => finished};
}
