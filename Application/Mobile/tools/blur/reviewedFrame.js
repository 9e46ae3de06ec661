// A playhead lies between frames, but a track begins and ends on one.
import {trackSpan} from '@kerbsight/engine/tracking/trackBoxes.js';

// Even at a variable rate, no frame lasts longer.
const LONGEST_FRAME_SEC = 1;

/** The playhead, held back to the start of the last frame. */
export const reviewedSec = (sec, {range, fps}) =>
  fps ? Math.max(range.fromSec, Math.min(sec, range.toSec - 1 / fps)) : sec;

/** The tracks that may be on the frame at `sec`. The engine knows that frame's own time. */
export const tracksAround = (tracks, sec) =>
  tracks.filter(track => {
    const {fromSec, toSec} = trackSpan(track);
    return sec > fromSec - LONGEST_FRAME_SEC && sec < toSec + LONGEST_FRAME_SEC;
  });
