import {wholePicture} from '../geometry.js';
import {trackSpan} from '../tracking/trackBoxes.js';
import {carryMasks, isMasked, maskBoxes, masksAt, maskSurface} from './mask.js';
import {openVideo} from './openVideo.js';
import {reencodeVideo} from './reencodeVideo.js';

// An hour's drive has thousands of tracks, so frames look only at those of the current stretch.
const STRETCH_SEC = 5;

function createMaskFinder(tracks, size) {
  const masked = tracks.filter(isMasked);
  let stretch;
  let nearby;
  return (sec, untilSec) => {
    if (stretch !== Math.floor(sec / STRETCH_SEC)) {
      stretch = Math.floor(sec / STRETCH_SEC);
      nearby = masked.filter(track => {
        const {fromSec, toSec} = trackSpan(track);
        return fromSec < sec + 2 * STRETCH_SEC && toSec > sec - 2 * STRETCH_SEC;
      });
    }
    return masksAt(nearby, sec, size, untilSec);
  };
}

export async function exportVideo({uri, tracks, look, outputUri, fromSec, toSec, mute}, job) {
  const video = await openVideo(uri, job);
  // The encoder's frames take the models' place in memory.
  job.releaseModels();
  const findMasks = createMaskFinder(tracks, video);
  const painting = {
    needsPaint: (...times) => findMasks(...times).length > 0,
    paintPlanes: (surface, ...times) => maskSurface(surface, findMasks(...times), look),
    paint(context, ...times) {
      const masks = carryMasks(
        findMasks(...times),
        wholePicture(video),
        wholePicture(context.canvas),
      );
      maskBoxes(context, masks, look);
    },
  };
  try {
    return await reencodeVideo(video, {outputUri, fromSec, toSec, mute, ...painting}, job);
  } finally {
    video.close();
  }
}
