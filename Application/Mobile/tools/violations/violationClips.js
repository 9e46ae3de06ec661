import {clamp} from '@kerbsight/engine/geometry.js';
import {randomUUID} from 'expo-crypto';
import {neighboursOf} from '../library/trips';
import {clips, recordings} from '../libraryStore';

/** What reporting portals commonly ask for. */
export const PORTAL = {
  shortestSec: 5,
  longestSec: 30,
  megabytes: 30,
  strictestDays: 1,
  longestDays: 7,
};

const CONTEXT_SEC = 5;
// The trim handles span this much either side, so that a second is wide enough for a thumb.
const REACH_SEC = 25;

/** The `limits` of the trim handles round an event, and their `preset`, all within `bounds`. */
export function trimAround(event, bounds) {
  const room = bounds.toSec - bounds.fromSec;
  const length = Math.min(room, PORTAL.longestSec, event.toSec - event.fromSec + 2 * CONTEXT_SEC);
  const fromSec = clamp(
    (event.fromSec + event.toSec - length) / 2,
    bounds.fromSec,
    bounds.toSec - length,
  );
  return {
    preset: {fromSec, toSec: fromSec + length},
    limits: {
      fromSec: Math.max(bounds.fromSec, event.fromSec - REACH_SEC),
      toSec: Math.min(bounds.toSec, event.toSec + REACH_SEC),
    },
  };
}

/** Flags a part of a recording, and protects it and any segment that its evidence may run into. */
export async function saveViolationClip(recordingId, {fromSec, toSec}, {plateText, trackId} = {}) {
  const {previous, next} = neighboursOf(recordings.get(recordingId));
  const needed = [
    recordingId,
    fromSec < CONTEXT_SEC && previous?.id,
    toSec > clips.get(recordingId).endSec - CONTEXT_SEC && next?.id,
  ];
  for (const id of needed.filter(Boolean)) await recordings.update(id, {protected: true});
  return clips.put({
    id: randomUUID(),
    recordingId,
    startSec: fromSec,
    endSec: toSec,
    isViolation: true,
    createdAt: new Date().toISOString(),
    plateText,
    trackId,
  });
}
