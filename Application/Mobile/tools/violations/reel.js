// A recording with the segments that run into and on from it, on that recording's timeline:
// the previous segment lies before 0.
import {neighboursOf} from '../library/trips';
import {clips} from '../libraryStore';

// A sliver of a neighbouring segment is a slip of the thumb, and may hold no frame.
const MIN_PART_SEC = 0.2;

const lengthOf = recording => clips.get(recording.id).endSec;

/** `{recording, startSec, endSec}` for each segment, in order. */
export function reelOf(recording) {
  const {previous, next} = neighboursOf(recording);
  const endSec = lengthOf(recording);
  return [
    previous && {recording: previous, startSec: -lengthOf(previous), endSec: 0},
    {recording, startSec: 0, endSec},
    next && {recording: next, startSec: endSec, endSec: endSec + lengthOf(next)},
  ].filter(Boolean);
}

export const boundsOf = reel => ({fromSec: reel[0].startSec, toSec: reel.at(-1).endSec});

/** The `{recording, startSec, fromSec, toSec}` of each segment in a range, in its own seconds. */
export const partsOf = (reel, range) =>
  reel
    .map(({recording, startSec, endSec}) => ({
      recording,
      startSec,
      fromSec: Math.max(range.fromSec, startSec) - startSec,
      toSec: Math.min(range.toSec, endSec) - startSec,
    }))
    .filter(({fromSec, toSec}) => toSec - fromSec >= MIN_PART_SEC);
