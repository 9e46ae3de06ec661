import {removeExports} from '../exportFolder';
import {clips, deleteRecordings, isHeld, recordings} from '../libraryStore';
import {inTurn} from './filing';
import {endOf, oldestFirst} from './trips';

const RESERVE_BYTES = 1e9;

export const totalBytes = videos => videos.reduce((sum, {sizeBytes}) => sum + sizeBytes, 0);

function removable() {
  const flagged = new Set(
    clips
      .all()
      .filter(clip => clip.isViolation)
      .map(clip => clip.recordingId),
  );
  return recordings
    .all()
    .filter(
      ({id, imported, protected: kept}) => !(kept || imported || flagged.has(id) || isHeld(id)),
    )
    .sort(oldestFirst);
}

/**
 * `spareBytes` is what can be recorded before the reserve or the cap is reached, and `loopBytes`
 * what clean-up could then remove. `openBytes` is the size of the segment being written.
 */
export async function surveyRoom({files}, {capBytes, openBytes = 0}) {
  const freeBytes = await files.freeBytes();
  const usedBytes = openBytes + totalBytes(recordings.all().filter(({imported}) => !imported));
  return {
    spareBytes: Math.min(freeBytes - RESERVE_BYTES, capBytes - usedBytes),
    loopBytes: totalBytes(removable()),
  };
}

/**
 * Removes exported copies and then the oldest segments until there is room, and resolves to what is
 * left of it. Footage since `keepSince` stays for now, because a saved moment may still claim it.
 */
export const makeRoom = (services, {keepSince, ...limits}) =>
  inTurn(async () => {
    if ((await services.files.freeBytes()) <= RESERVE_BYTES) await removeExports(services.files);
    let {spareBytes, loopBytes} = await surveyRoom(services, limits);
    while (spareBytes <= 0) {
      // Asked afresh each time, as the user or a job may have claimed a segment meanwhile.
      const [oldest] = removable();
      if (!oldest || endOf(oldest) >= keepSince) break;
      await deleteRecordings(services, [oldest.id]);
      spareBytes += oldest.sizeBytes;
      loopBytes -= oldest.sizeBytes;
    }
    return {spareBytes, loopBytes};
  });

export const hasRoom = ({spareBytes, loopBytes}) => spareBytes + loopBytes > 0;
