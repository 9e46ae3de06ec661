// Decides whether a finished track of plate-shaped text is a plate.
import {isOnVehicle, isOverlay} from './overlay.js';
import {widenWhereUnsure} from './path.js';
import {readViews} from './readViews.js';
import {samplesOf} from './samples.js';
import {beganEarlier, secSeen} from './tracker.js';

// What may be no plate at all is masked only this far beyond its sightings.
const DOUBTFUL_REACH_SEC = 1;

function samplesNear(track, secs) {
  const [fromSec, toSec] = [
    Math.min(...secs) - DOUBTFUL_REACH_SEC,
    Math.max(...secs) + DOUBTFUL_REACH_SEC,
  ];
  const path = widenWhereUnsure(track);
  const first = Math.max(
    0,
    path.findLastIndex(({sec}) => sec <= fromSec),
  );
  const last = path.findIndex(({sec}) => sec >= toSec);
  return samplesOf(path.slice(first, last < 0 ? undefined : last + 1));
}

/** A plate that crosses a stamp or sign can land in that text's track, and must not go with it. */
async function intruderIn(track) {
  const {rejoinViews = [], carriers = new Map()} = track;
  const {readings, isLikely} = await readViews(rejoinViews, {onVehicle: true});
  if (!isLikely) return null;
  return {
    samples: samplesNear(
      track,
      rejoinViews.map(({sec}) => sec),
    ),
    carriers,
    readings,
    isLikely,
  };
}

/** The track as a fragment for `settlePlates`, or null if it is no plate. */
export async function judgeTrack(track, size) {
  const {views, carriers = new Map(), sightings, denials, motion} = track;
  const isStamp = isOverlay(motion, size);
  const onVehicle = isOnVehicle(motion, size);
  const worthReading = isStamp && !onVehicle ? views.slice(0, 1) : views;
  const {readings, isLikely, isDoubtful} = await readViews(worthReading, {onVehicle});
  // A lamp or grille passes for text on one frame, and seldom again.
  const isFluke = sightings < 3 && denials >= 2 * sightings;
  if (!isLikely && (!isDoubtful || isFluke)) return intruderIn(track);
  const samples = samplesNear(
    track,
    isLikely ? [-Infinity, Infinity] : [track.firstSeenSec, secSeen(track)],
  );
  // Some dashcams stamp the owner's plate number on the picture: it is masked, but not listed.
  if (isStamp) return {samples, carriers: new Map(), readings: []};
  return {samples, carriers, readings, isLikely, isLate: isLikely && beganEarlier(track)};
}
