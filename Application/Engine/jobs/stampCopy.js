import {planCopy} from '../evidence/budget.js';
import {captionAt, drawCaption} from '../evidence/caption.js';
import {openVideo} from '../media/openVideo.js';
import {reencodeVideo} from '../media/reencodeVideo.js';

/** Writes a copy with `captions` burned in, aiming at under `maxBytes`. Resolves to its size. */
export default async function stampCopy({uri, outputUri, captions, maxBytes}, job) {
  const video = await openVideo(uri, job);
  try {
    const sound = await (await video.input.getPrimaryAudioTrack())?.computePacketStats();
    const plan = planCopy(video, {maxBytes, soundBitrate: sound?.averageBitrate ?? 0});
    const paint = (context, sec) => drawCaption(context, captionAt(captions, sec));
    await reencodeVideo(video, {...plan, outputUri, paint}, job);
    return {bytes: await job.files.size(outputUri)};
  } finally {
    video.close();
  }
}
