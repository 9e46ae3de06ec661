// Tracks vehicles or persons from the surveys' detections.
import {area, clipTo} from '../geometry.js';
import {samplesOf} from './samples.js';
import {createTracker} from './tracker.js';
import {winner} from './vote.js';

const RULES = {
  // The rim of the box is mostly road and neighbours.
  context: [0.85, 0.85],
  minWidth: 12,
  lostSec: 0.9,
  patience: track => Math.min(5, 1 + track.sightings),
  // Weaker detections only keep a known track going.
  minBirthScore: 0.35,
};
// The sum of a track's scores: one sure sighting or two doubtful ones.
const MIN_EVIDENCE = 0.55;
const TOLERANCE = 0.02;

export function createObjectWatcher(kind, size) {
  const finished = [];
  let count = 0;

  const tracker = createTracker(RULES, ({id, path, labels, evidence, hasPlate}) => {
    const visible = path
      .slice(
        path.findIndex(point => point.held),
        path.findLastIndex(point => point.held) + 1,
      )
      .map(({sec, box}) => ({sec, box: clipTo(box, size)}))
      .filter(({box}) => area(box) > 0);
    if (!visible.length || (evidence < MIN_EVIDENCE && !hasPlate)) return;
    finished.push({id, kind, label: winner(labels), samples: samplesOf(visible, TOLERANCE)});
  });

  function observe(objects) {
    const found = objects.filter(object => object.kind === kind && area(object.box) > 0);
    tracker.observe(found).forEach((track, index) => {
      if (!track) return;
      const {label, score} = found[index];
      track.id ??= `${kind}-${++count}`;
      track.labels ??= new Map();
      track.labels.set(label, (track.labels.get(label) ?? 0) + score);
      track.evidence = (track.evidence ?? 0) + score;
    });
  }

  return {tracker, observe, finish: () => finished};
}
