import {isHeld, recordings} from '../libraryStore';
import {inTurn, videoUri} from './filing';

// A recording's length is kept in whole seconds, and a kill can cut its last fragment short.
const LENGTH_SLACK_SEC = 1;

/** Swaps an iPhone's MOV for an MP4 of the same packets. The MOV stays until the copy is proved. */
export async function remuxRecording({files, remuxer}, recording) {
  const {id, fileUri: movUri, durationSec} = recording;
  const draftUri = files.tempUri(`remux-${id}.mp4`);
  try {
    await remuxer.copyToMp4(movUri, {outputUri: draftUri});
    const copiedSec = await remuxer.measure(draftUri);
    if (!(copiedSec > Math.max(0, durationSec - LENGTH_SLACK_SEC))) {
      throw new Error('The copy is shorter than the recording.');
    }
    await inTurn(async () => {
      if (!recordings.get(id)) return;
      const fileUri = videoUri(recording, 'mp4');
      const sizeBytes = await files.size(draftUri);
      await files.move(draftUri, fileUri);
      if (!(await recordings.update(id, {fileUri, sizeBytes}))) await files.remove(fileUri);
      // A job that is reading the MOV keeps it, and the next launch removes it.
      if (!isHeld(id)) await files.remove(movUri);
    });
  } finally {
    await files.remove(draftUri);
  }
}
