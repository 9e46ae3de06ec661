import {plateKey} from '@kerbsight/engine/detection/plateGrammar.js';
import {perObject} from '../perObject';
import {isProtected} from './clipActions';
import {newestFirst, startOf} from './trips';

export const FILTERS = {all: () => true, flagged: clip => clip.isViolation, protected: isProtected};

const platesOf = (clip, recording) =>
  clip.plateText ? [clip.plateText] : (recording.plates ?? []);

// Each keystroke searches every plate of the library, so their keys are worked out once, and a
// recording at a time.
const keysOf = perObject(plates => plateKey(plates.join()).split(','));

const findPlate = (plates, wanted) => plates[keysOf(plates).findIndex(key => key.includes(wanted))];

/** The clips that pass a filter and a plate search, newest first, as {clip, recording, match}. */
export function findClips({clipsById, recordingsById, filter = 'all', query = ''}) {
  const wanted = plateKey(query);
  const found = [];
  for (const clip of Object.values(clipsById)) {
    const recording = recordingsById[clip.recordingId];
    if (!recording || !FILTERS[filter](clip, recording)) continue;
    const match = wanted ? findPlate(platesOf(clip, recording), wanted) : undefined;
    if (match || !wanted) found.push({type: 'clip', key: clip.id, clip, recording, match});
  }
  return found.sort(
    (a, b) => newestFirst(a.recording, b.recording) || b.clip.startSec - a.clip.startSec,
  );
}

/** Puts a heading before each local day, and before each trip or run of imports within it. */
export function groupByDayAndTrip(found) {
  const rows = [];
  let day = null;
  let trip = null;
  for (const entry of found) {
    const {imported, tripId, id} = entry.recording;
    const at = startOf(entry.recording);
    const group = imported ? 'imports' : (tripId ?? id);
    if (!day || at < day.midnight) {
      const midnight = new Date(at).setHours(0, 0, 0, 0);
      day = {type: 'day', key: `day ${midnight}`, midnight};
      trip = null;
      rows.push(day);
    }
    if (trip?.group !== group) {
      trip = {type: 'trip', key: `trip ${entry.key}`, group, imported, entries: []};
      rows.push(trip);
    }
    trip.entries.push(entry);
    rows.push(entry);
  }
  return rows;
}
