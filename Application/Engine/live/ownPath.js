// Which vehicle is in our own path, with no lane lines and no calibration.
//
// A vehicle that is X of its own widths to our side appears at x = ahead + X × width. So X can be
// read twice: from where the vehicle is, and from how far it slides as it grows. A bend adds as much
// to the first reading as it takes from the second, and a crooked mount spoils only the first.
import {centre} from '../geometry.js';
import {median} from '../violations/numbers.js';

// Doubts are standard deviations. These three are shares of the picture's longer side.
const MOUNT_DOUBT = 0.06;
const LEARNT_MOUNT_DOUBT = 0.025;
const STEERING_DOUBT = 0.012;
// The rest are in vehicle widths. The middle of the next lane is about 1.9 away.
const BEND_DOUBT = 0.3;
const PATH_REACH = 0.7;
const COURSE_REACH = 0.6;
const MAX_COURSE_DOUBT = 0.7;
const MAX_COURSE_SLIDE = 1;
// Another vehicle takes over only when it is better placed by this much, as that restarts the timer.
const LEAD_LOYALTY = 0.3;

const VOTING_CHANGE = 1.3;
const KEPT_VOTES = 400;
// The middle of the picture counts as this many votes.
const MIDDLE_VOTES = 20;
// The horizon crosses a car about this far down, seen from a windscreen.
const HORIZON_DEPTH = 0.25;
const CAR_ASPECT = 1.3;

export const longSide = ({width, height}) => Math.max(width, height);

/** A car's width at the track's distance. A box may also hold a flank, or only a narrow bike. */
const widthOf = ({box, label}) =>
  ['motorcycle', 'bicycle'].includes(label) ? box.h : Math.min(box.w, CAR_ASPECT * box.h);

/** How far the track has slid sideways of late, and how much wider it has become, in pixels. */
function changeOf(track) {
  const [first, last] = [track.history[0], track.history.at(-1)];
  const growth = last.height / first.height;
  return {slid: last.x - first.x, widened: widthOf(track) * (1 - 1 / growth), growth};
}

/** Learns the point that we drive towards, from which the vehicles that we pass spread out. */
export function createHeading(size) {
  const votes = {x: [], y: []};
  const vote = (axis, value) => {
    votes[axis] = [...votes[axis].slice(1 - KEPT_VOTES), value];
  };
  return {
    learn(track) {
      const {slid, widened, growth} = changeOf(track);
      vote('y', track.box.y + HORIZON_DEPTH * track.box.h);
      if (Math.max(growth, 1 / growth) > VOTING_CHANGE) {
        vote('x', centre(track.box).x - (slid / widened) * widthOf(track));
      }
    },

    /** {x, y, doubt}, in pixels. */
    ahead() {
      const trust = votes.x.length / (votes.x.length + MIDDLE_VOTES);
      return {
        x: trust ? trust * median(votes.x) + ((1 - trust) * size.width) / 2 : size.width / 2,
        y: median([...votes.y, size.height / 2]),
        doubt: longSide(size) * (trust * LEARNT_MOUNT_DOUBT + (1 - trust) * MOUNT_DOUBT),
      };
    },
  };
}

/** The two readings of a track's sideways offset, each weighed by how well it can be told. */
function locate(track, ahead, size) {
  const width = widthOf(track);
  const {slid, widened} = changeOf(track);
  const weightOf = doubt => 1 / (doubt ** 2 + BEND_DOUBT ** 2);
  const byPlace = (centre(track.box).x - ahead.x) / width;
  const bySlide = widened ? slid / widened : 0;
  const placeWeight = weightOf(ahead.doubt / width);
  const slideWeight = weightOf((STEERING_DOUBT * longSide(size)) / widened);
  const weight = placeWeight + slideWeight;
  const offset = Math.abs(byPlace * placeWeight + bySlide * slideWeight) / weight;
  const doubt = weight ** -0.5;
  const isOnCourse =
    offset < COURSE_REACH && doubt < MAX_COURSE_DOUBT && Math.abs(bySlide) < MAX_COURSE_SLIDE;
  return {track, offset, doubt, isOnCourse};
}

/**
 * The track most surely in our path, as {track, isOnCourse}, or undefined. It may be the lead while
 * it is too far to be certain; `isOnCourse` says that it has become so.
 */
export function chooseLead(tracks, {ahead, size, leadId}) {
  const worstCase = ({track, offset, doubt}) =>
    offset + doubt - (track.id === leadId ? LEAD_LOYALTY : 0);
  return tracks
    .map(track => locate(track, ahead, size))
    .filter(({offset, doubt}) => offset < PATH_REACH + doubt)
    .sort((a, b) => worstCase(a) - worstCase(b))[0];
}
