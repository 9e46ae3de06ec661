// A recording with the segments that run into and on from it, on that recording's timeline:
// the previous segment lies before 0.
import {clamp} from '@kerbsight/engine/geometry.js';
import {loadSpeedTrack} from '../library/speedTrack';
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

/** The reel with each segment's `speedTrack`. */
export const loadTracksOf = (services, reel) =>
  Promise.all(
    reel.map(async segment => ({
      ...segment,
      speedTrack: await loadSpeedTrack(services, segment.recording.id),
    })),
  );

export const boundsOf = reel => ({fromSec: reel[0].startSec, toSec: reel.at(-1).endSec});

/** Each segment in a range, with its `fromSec` and `toSec` in its own seconds. */
export const partsOf = (reel, range) =>
  reel
    .map(({startSec, endSec, ...segment}) => ({
      ...segment,
      startSec,
      fromSec: Math.max(range.fromSec, startSec) - startSec,
      toSec: Math.min(range.toSec, endSec) - startSec,
    }))
    .filter(({fromSec, toSec}) => reel.length === 1 || toSec - fromSec >= MIN_PART_SEC);

/** The `{part, sec}` that a second of the reel falls on. */
export function locate(parts, reelSec) {
  const part = parts.findLast(({startSec}) => startSec <= reelSec) ?? parts[0];
  return {part, sec: clamp(reelSec - part.startSec, part.fromSec, part.toSec)};
}
