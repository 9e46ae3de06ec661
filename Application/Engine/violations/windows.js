// The stretches of a video that are judged in one piece.
import {lookTimes} from './view.js';

// Memory grows with a window. The overlap is longer than any manoeuvre, so none is cut in two.
const WINDOW_SEC = 60;
const OVERLAP_SEC = 12;
const LEAD_IN_SEC = 1.5;

export function windowsOf({fromSec, toSec}) {
  const step = WINDOW_SEC - OVERLAP_SEC;
  const length = Math.max(1, Math.ceil((toSec - fromSec - OVERLAP_SEC) / step));
  return Array.from({length}, (_, index) => fromSec + index * step)
    .map(start => lookTimes(start, Math.min(toSec, start + WINDOW_SEC)))
    .filter(secs => secs.length > 0);
}

/** The earlier times to look at too: if a light is red as the vehicle appears, since when? */
export function leadInOf(observations) {
  const startsRed = observations
    .slice(0, 3)
    .some(({lamps}) => lamps.some(({colour}) => colour === 'red'));
  const {sec} = observations[0];
  return startsRed ? lookTimes(Math.max(0, sec - LEAD_IN_SEC), sec).filter(each => each < sec) : [];
}
