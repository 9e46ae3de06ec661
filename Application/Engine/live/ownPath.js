// Which vehicle is in our own path. It needs no calibration, and no painted lanes.
//
// A vehicle that is X of its own widths to our side appears at x = ahead + X × width. So X can be
// read twice: from where the vehicle is, and from how far it slides as it grows. A bend adds as much
// to the first reading as it takes from the second, and a crooked mount spoils only the first.
import {centre, clamp} from '../geometry.js';
import {ALERT_GROWTH} from './alert.js';
import {longSide} from './heading.js';

// Doubts are standard deviations. These three are shares of the picture's longer side.
const STEERING_DOUBT = 0.012;
// A car at 45 m. Any smaller, and its growth is lost in the picture's grain.
const LEAST_HEIGHT = 0.027;
// A vehicle this far from straight ahead is alongside, where its box is mostly flank.
const ALONGSIDE = 0.25;
// The rest are in vehicle widths. The middle of the next lane is about 1.9 away.
const BEND_DOUBT = 0.3;
const PATH_REACH = 0.6;
const COURSE_REACH = 0.85;
const MAX_COURSE_SLIDE = 0.85;
// Another vehicle takes over only when it is better placed by this much, as that restarts the timer.
const LEAD_LOYALTY = 0.3;
// Counts against a track for each second after the first in which the detector has not found it.
const STALENESS = 1;
// Of two that may be in our path, the one that we are closing on matters. It gains up to this much.
const URGENCY = 0.7;

const TELLING_CHANGE = 1.3;
const CAR_ASPECT = 1.3;
// A vehicle's wheels lie about its own height below the horizon. Road paint, which the detector can
// take for one at night, lies far lower for its size.
const MAX_HEIGHTS_BELOW = {likely: 2, onCourse: 1.6};

/** A car's width at the track's distance. A box may also hold a flank, or only a narrow bike. */
const widthOf = ({box, label}) =>
  ['motorcycle', 'bicycle'].includes(label) ? box.h : Math.min(box.w, CAR_ASPECT * box.h);

/** How far the track has slid sideways of late, and how much wider it has become, in pixels. */
function changeOf(track) {
  const [first, last] = [track.history[0], track.history.at(-1)];
  const growth = last.height / first.height;
  return {slid: last.x - first.x, widened: widthOf(track) * (1 - 1 / growth), growth};
}

/** Where the track would be in the picture if it were far away; null until its size has changed. */
export function originOf(track) {
  const {slid, widened, growth} = changeOf(track);
  if (Math.max(growth, 1 / growth) < TELLING_CHANGE) return null;
  return centre(track.box).x - (slid / widened) * widthOf(track);
}

/** The two readings of a track's sideways offset, each weighed by how well it can be told. */
function locate(track, ahead, size) {
  const width = widthOf(track);
  const {slid, widened, growth} = changeOf(track);
  const weightOf = doubt => 1 / (doubt ** 2 + BEND_DOUBT ** 2);
  const byPlace = (centre(track.box).x - ahead.x) / width;
  const bySlide = widened ? slid / widened : 0;
  const placeWeight = weightOf(ahead.doubt / width);
  const slideWeight = weightOf((STEERING_DOUBT * longSide(size)) / widened);
  const weight = placeWeight + slideWeight;
  const offset = Math.abs(byPlace * placeWeight + bySlide * slideWeight) / weight;
  const doubt = weight ** -0.5;
  const isSure = offset + doubt < COURSE_REACH;
  const heightsBelow = (track.box.y + track.box.h - ahead.y) / track.box.h;
  const isLikely = offset < PATH_REACH && heightsBelow < MAX_HEIGHTS_BELOW.likely;
  const isOnCourse =
    heightsBelow < MAX_HEIGHTS_BELOW.onCourse &&
    track.box.h > LEAST_HEIGHT * longSide(size) &&
    isSure &&
    Math.abs(bySlide) < MAX_COURSE_SLIDE;
  return {track, growth, offset, doubt, isLikely, isSure, isOnCourse};
}

/**
 * The track most surely in our path, as {track, growth, isLikely, isSure, isOnCourse}, or undefined.
 * One that is too far to tell is already the lead, so that its timer runs. The three flags are
 * rising degrees of certainty, and an alert needs the last.
 */
export function chooseLead(tracks, {sec, ahead, size, leadId}) {
  const worstCase = ({track, growth, offset, doubt}) =>
    offset +
    doubt -
    URGENCY * clamp((growth - 1) / ALERT_GROWTH, 0, 1) +
    STALENESS * Math.max(0, sec - track.confirmedSec - 1) -
    (track.id === leadId ? LEAD_LOYALTY : 0);
  return tracks
    .filter(({box}) => Math.abs(centre(box).x - ahead.x) < ALONGSIDE * longSide(size))
    .map(track => locate(track, ahead, size))
    .filter(({offset, doubt}) => offset < PATH_REACH + doubt)
    .sort((a, b) => worstCase(a) - worstCase(b))[0];
}
