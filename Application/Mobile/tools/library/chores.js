import {clips, recordings, thumbnailUri} from '../libraryStore';
import {ensurePlateScan} from '../plateScans';
import {createChore} from './createChore';
import {remuxRecording} from './remuxRecording';
import {newestFirst} from './trips';

const THUMBNAIL_SIDE = 480;

const isCameraMov = ({imported, fileUri}) => !imported && fileUri.endsWith('.mov');

export const remuxing = createChore({
  tables: [recordings],
  due: () => recordings.all().filter(isCameraMov).sort(newestFirst),
  work: remuxRecording,
});

/** Whether a recording's file is the one that it will keep. */
const isSettled = recording =>
  recording && (!isCameraMov(recording) || remuxing.use.getState().failed[recording.id]);

function tellingSec(clip, {markers}) {
  if (clip.isViolation) return (clip.startSec + clip.endSec) / 2;
  return Math.min(markers?.[0]?.sec ?? 1, 0.9 * clip.endSec);
}

export const thumbnailing = createChore({
  tables: [recordings, clips, remuxing],
  due: () =>
    clips
      .all()
      .filter(clip => !clip.hasThumbnail && isSettled(recordings.get(clip.recordingId)))
      .sort((a, b) => newestFirst(recordings.get(a.recordingId), recordings.get(b.recordingId))),

  async work({media}, clip, options) {
    const recording = recordings.get(clip.recordingId);
    const view = {sec: tellingSec(clip, recording), maxSide: THUMBNAIL_SIDE};
    await media.still(recording.fileUri, {...view, outputUri: thumbnailUri(clip)}, options);
    await clips.update(clip.id, {hasThumbnail: true});
  },
});

export const scanning = createChore({
  tables: [recordings, remuxing, thumbnailing],
  after: thumbnailing,
  due: () =>
    recordings
      .all()
      .filter(recording => recording.plateCount === null && isSettled(recording))
      .sort(newestFirst),
  work: ensurePlateScan,
});

/** Keeps background work off the engine. Returns the way to go on. */
export function pauseEngineChores() {
  const resumes = [thumbnailing.pause(), scanning.pause()];
  return () => resumes.forEach(resume => resume());
}
