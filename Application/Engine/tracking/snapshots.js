// Decodes a video into snapshots, {grey, keep, close}, which outlast the decoder's own frames.
// `keep()` resolves to a full-size copy, {draw, close}, that holds none of a decoder's few buffers.
import {createContext, freeCanvas, pixelsOf} from '../media/canvas.js';
import {drawUpright} from '../media/drawUpright.js';
import {createFrameStore} from '../media/frameStore.js';
import {createPlanePainter, repaintOnCanvas} from '../media/repaint.js';
import {greyFrame, greyOfRgba, greySize, shrinkPlane} from './greyFrame.js';

// Faster video is followed on every second frame or fewer, and masks move evenly in between.
const MIN_GAP_SEC = 1 / 40;
// A black opening frame cannot show that the planes come through well, so later ones are tried.
const TRIAL_GAP_SEC = 1;

/** The caller closes each snapshot. The last frame of the range always gives one. */
export async function* snapshotsOf(video, {fromSec, toSec}) {
  const planes = createPlanePainter(video);
  const store = createFrameStore(video);
  const small = createContext(greySize(video), {alpha: false});

  // Reading the luma plane takes a tenth of the time that a canvas needs to convert and scale.
  async function fromPlanes({sec, sample}) {
    const surface = await planes.read(sample);
    const {clone, close} = store(surface, sample.colorSpace);
    return {grey: greyFrame(sec, shrinkPlane(surface.planes[0], video), video), keep: clone, close};
  }

  function fromCanvas({sec, sample}) {
    drawUpright(sample, small.canvas);
    const copy = sample.clone();
    async function keep() {
      const large = createContext(video, {alpha: false});
      const kept = await repaintOnCanvas(copy, large, () => {});
      freeCanvas(large.canvas);
      return {draw: canvas => drawUpright(kept, canvas), close: () => kept.close()};
    }
    const grey = greyFrame(sec, greyOfRgba(pixelsOf(small)), video);
    return {grey, keep, close: () => copy.close()};
  }

  const lastSec = Math.min(toSec ?? Infinity, video.durationSec) - MIN_GAP_SEC;
  let inPlanes = false;
  let triedSec = -Infinity;
  let takenSec = -Infinity;
  try {
    for await (const frame of video.frames({fromSec, toSec})) {
      const isCrowded = frame.sec - takenSec < MIN_GAP_SEC && frame.sec < lastSec;
      if (isCrowded || frame.sec <= takenSec) continue;
      takenSec = frame.sec;
      if (!inPlanes && frame.sec - triedSec >= TRIAL_GAP_SEC) {
        triedSec = frame.sec;
        inPlanes = await planes.isFaithful(frame.sample);
      }
      yield inPlanes && planes.takes(frame.sample) ? await fromPlanes(frame) : fromCanvas(frame);
    }
  } finally {
    freeCanvas(small.canvas);
  }
}
