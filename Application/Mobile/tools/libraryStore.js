import {randomUUID} from 'expo-crypto';
import {createRecordTable} from './recordTable';

const isText = value => typeof value === 'string';
const isListOf = (isItem, list = []) => Array.isArray(list) && list.every(isItem);
const isDate = value => isText(value) && !Number.isNaN(Date.parse(value));

/**
 * {id, fileUri, startedAt, durationSec, sizeBytes, protected, imported, plateCount}, and where they
 * apply `plates`, `tripId`, `markers`, `recovered` and an import's `name`.
 */
export const recordings = createRecordTable(
  'recording',
  record =>
    isText(record.fileUri) &&
    isDate(record.startedAt) &&
    Number.isFinite(record.durationSec) &&
    Number.isFinite(record.sizeBytes) &&
    isText(record.name ?? '') &&
    isListOf(isText, record.plates) &&
    isListOf(marker => Number.isFinite(marker?.sec), record.markers),
);

/** {id, recordingId, startSec, endSec, isViolation, createdAt}. A recording's whole clip shares its id. */
export const clips = createRecordTable(
  'clip',
  record =>
    isText(record.recordingId) && record.endSec >= record.startSec && isDate(record.createdAt),
);

/** {id, clipId, plateText, kind, score, createdAt} */
export const results = createRecordTable(
  'result',
  record => isText(record.clipId) && isText(record.kind),
);

export const DETAILS_FOLDER = 'details';

/** Where a recording's derived files go: thumbnail, speed track, scan and stills. */
export const detailsFolder = recordingId => `${DETAILS_FOLDER}/${recordingId}`;

export const thumbnailUri = clip => `${detailsFolder(clip.recordingId)}/thumbnail-${clip.id}.jpg`;

export const addWholeClip = ({id, durationSec, startedAt}) =>
  clips.put({
    id,
    recordingId: id,
    startSec: 0,
    endSec: durationSec,
    isViolation: false,
    createdAt: startedAt,
  });

/** Files a recording with the one clip that spans it. */
export async function addRecording(fields) {
  const recording = {
    id: randomUUID(),
    protected: false,
    imported: false,
    plateCount: null,
    ...fields,
  };
  await addWholeClip(recording);
  return recordings.put({...recording, durationSec: Math.round(fields.durationSec)});
}

/** Deletes clips and their results. */
export async function deleteClips(ids) {
  await results.remove(
    results
      .all()
      .filter(({clipId}) => ids.includes(clipId))
      .map(({id}) => id),
  );
  await clips.remove(ids);
}

/** Deletes recordings with their files, clips and results. */
export async function deleteRecordings({files}, ids) {
  const gone = new Set();
  try {
    for (const id of ids) {
      if (recordings.get(id)) await files.remove(recordings.get(id).fileUri);
      gone.add(id);
      await files.remove(detailsFolder(id));
    }
  } finally {
    const orphans = clips.all().filter(clip => gone.has(clip.recordingId));
    await deleteClips(orphans.map(({id}) => id));
    await recordings.remove([...gone]);
  }
}

const holds = new Set();

/** Keeps clean-up away from a recording that a job uses. Returns the way to let go. */
export function holdRecording(id) {
  const hold = {id};
  holds.add(hold);
  return () => {
    holds.delete(hold);
  };
}

export const isHeld = id => [...holds].some(hold => hold.id === id);
