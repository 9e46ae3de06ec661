// Runs in Chromium, for livePictures.js: a video as the small JPEGs that a polled camera gives.
import {LIVE_SIDE} from '@kerbsight/engine/live/livePicture.js';
import {createContext, fitWithin} from '@kerbsight/engine/media/canvas.js';
import {openVideo} from '@kerbsight/engine/media/openVideo.js';
import {toBase64} from '@kerbsight/engine/page/base64.js';

const CAMERA_QUALITY = 0.6;

window.picturesOf = async function* (file, secs) {
  const bytesOf = async blob => new Uint8Array(await blob.arrayBuffer());
  const files = {
    size: async () => file.size,
    readBytes: (_uri, start, end) => bytesOf(file.slice(start, end)),
  };
  const video = await openVideo(file.name, {files, signal: new AbortController().signal});
  const context = createContext(fitWithin(video, LIVE_SIDE), {alpha: false});
  try {
    for await (const frame of video.framesAt(secs)) {
      frame.draw(context.canvas);
      const jpeg = await context.canvas.convertToBlob({
        type: 'image/jpeg',
        quality: CAMERA_QUALITY,
      });
      yield {sec: frame.sec, base64: toBase64(await bytesOf(jpeg))};
    }
  } finally {
    video.close();
  }
};
