// Decides whether a finished track of plate-shaped text is a plate.
import {isOverlay} from './overlay.js';
import {widenWhereUnsure} from './path.js';
import {readViews} from './readViews.js';
import {samplesOf} from './samples.js';
import {beganEarlier} from './tracker.js';

const INTRUDER_SEC = 1;

/** A plate that crosses a stamp or sign can land in that text's track, and must not go with it. */
async function intruderIn(track) {
  const {rejoinViews = [], carriers = new Map()} = track;
  const {readings, isLikely} = await readViews(rejoinViews, {onVehicle: true});
  if (!isLikely) return null;
  const secs = rejoinViews.map(({sec}) => sec);
  const isNear = ({sec}) =>
    sec >= Math.min(...secs) - INTRUDER_SEC && sec <= Math.max(...secs) + INTRUDER_SEC;
  return {samples: samplesOf(widenWhereUnsure(track).filter(isNear)), carriers, readings, isLikely};
}

/** The track as a fragment for `settlePlates`, or null if it is no plate. */
export async function judgeTrack(track, size) {
  const {views, carriers = new Map(), sightings, denials, underRider, motion} = track;
  const isStamp = isOverlay(motion, size);
  const onVehicle = !isStamp && (carriers.size > 0 || underRider);
  const {readings, isLikely, isDoubtful} = await readViews(isStamp ? views.slice(0, 1) : views, {
    onVehicle,
  });
  // A lamp or grille passes for text on one frame, and seldom again.
  const isFluke = sightings < 3 && denials >= 2 * sightings;
  if (!isLikely && (!isDoubtful || isFluke)) return intruderIn(track);
  const samples = samplesOf(widenWhereUnsure(track));
  // Some dashcams stamp the owner's plate number on the picture: it is masked, but not listed.
  if (isStamp) return {samples, carriers: new Map(), readings: []};
  return {samples, carriers, readings, isLikely, isLate: isLikely && beganEarlier(track)};
}
