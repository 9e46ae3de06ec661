import {recordings} from '../libraryStore';

export const startOf = recording => Date.parse(recording.startedAt);
export const endOf = recording => startOf(recording) + recording.durationSec * 1000;

/** Orders records by `startedAt`, whose ISO text sorts as its time does. */
export const oldestFirst = (a, b) => (a.startedAt > b.startedAt) - (a.startedAt < b.startedAt);
export const newestFirst = (a, b) => oldestFirst(b, a);

/** When a moment of a recording happened. Null for an import, whose `startedAt` is when it came in. */
export const recordedAt = (recording, sec = 0) =>
  recording.imported ? null : new Date(startOf(recording) + sec * 1000);

// The camera needs a moment between files. A longer gap is an interruption or a removed segment.
const MAX_GAP_MS = 3000;

/** The segments of the same trip that run straight into and on from this one, or null. */
export function neighboursOf(recording) {
  const trip = recordings
    .all()
    .filter(({tripId}) => tripId && tripId === recording.tripId)
    .sort(oldestFirst);
  const place = trip.findIndex(({id}) => id === recording.id);
  const joins = (first, second) => first && second && startOf(second) - endOf(first) <= MAX_GAP_MS;
  return {
    previous: joins(trip[place - 1], trip[place]) ? trip[place - 1] : null,
    next: joins(trip[place], trip[place + 1]) ? trip[place + 1] : null,
  };
}
