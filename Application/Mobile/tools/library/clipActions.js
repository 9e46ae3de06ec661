import {t} from 'i18next';
import {describeJobError} from '../describeJobError';
import {confirm} from '../dialogStore';
import {newExportFolder} from '../exportFolder';
import {
  clips,
  deleteClips,
  deleteRecordings,
  holdRecording,
  recordings,
  thumbnailUri,
} from '../libraryStore';
import {notify} from '../notify';
import {inTurn} from './filing';

const idsOf = records => records.map(({id}) => id);
const isWhole = clip => clip.id === clip.recordingId;

export const isProtected = (clip, recording) => clip.isViolation || recording.protected;

/** Resolves to whether `action` succeeded, having told the user if it did not. */
export async function attempt(action) {
  try {
    await action();
    return true;
  } catch (error) {
    notify(
      error.code === 'diskFull' ? describeJobError(error) : t('videos.actionFailed'),
      'danger',
    );
    return false;
  }
}

/** Protects the recordings behind some clips from clean-up, or lets them go. */
export const setProtected = (chosen, isKept) =>
  attempt(async () => {
    for (const {recordingId} of chosen) await recordings.update(recordingId, {protected: isKept});
    notify(t(isKept ? 'videos.nowProtected' : 'videos.nowUnprotected'));
  });

async function fileOfClip({files, remuxer}, clip) {
  const {fileUri} = recordings.get(clip.recordingId);
  if (isWhole(clip)) return fileUri;
  const outputUri = `${newExportFolder(files)}/kerbsight-clip.mp4`;
  await remuxer.copyToMp4(fileUri, {outputUri, fromSec: clip.startSec, toSec: clip.endSec});
  return outputUri;
}

/** Opens one share sheet with all the clips. */
export async function shareClips(services, chosen) {
  const holds = chosen.map(clip => holdRecording(clip.recordingId));
  const isShared = await attempt(async () => {
    const uris = [];
    for (const clip of chosen) uris.push(await fileOfClip(services, clip));
    await services.sharing.share(...uris);
  });
  holds.forEach(letGo => letGo());
  return isShared;
}

/** Shares clips once the user knows that they are not blurred. Resolves to whether it did. */
export async function confirmShare(services, chosen) {
  const agreed = await confirm({
    title: t('videos.share.title', {count: chosen.length}),
    text: t('videos.share.text'),
    confirmTitle: t('videos.shareOriginal'),
  });
  return agreed && shareClips(services, chosen);
}

function deletionWarning(chosen) {
  const ids = new Set(idsOf(chosen));
  const alsoLost = clips.all().filter(clip => ids.has(clip.recordingId) && !ids.has(clip.id));
  const kept = chosen.filter(clip => isProtected(clip, recordings.get(clip.recordingId)));
  return [
    kept.length > 0 && t('videos.delete.protected', {count: kept.length}),
    alsoLost.length > 0 && t('videos.delete.clips', {count: alsoLost.length}),
    t(chosen.some(isWhole) ? 'videos.delete.text' : 'videos.delete.recordingStays'),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Asks, then deletes clips; a whole clip takes its recording along. Resolves to whether it did. */
export async function confirmDelete(services, chosen) {
  const agreed = await confirm({
    title: t('videos.delete.title', {count: chosen.length}),
    text: deletionWarning(chosen),
    confirmTitle: t('common.delete'),
    danger: true,
  });
  const deleteAll = async () => {
    const parts = chosen.filter(clip => !isWhole(clip));
    for (const clip of parts) await services.files.remove(thumbnailUri(clip));
    await deleteClips(idsOf(parts));
    await deleteRecordings(services, idsOf(chosen.filter(isWhole)));
  };
  return agreed && attempt(() => inTurn(deleteAll));
}
