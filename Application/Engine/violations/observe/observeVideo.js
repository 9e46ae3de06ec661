import {createContext, freeCanvas, pixelsOf} from '../../media/canvas.js';
import {boxAt} from '../../tracking/trackBoxes.js';
import {scaleBox, viewOf} from '../view.js';
import {observeFrame} from './observeFrame.js';

// A seek decodes from the last key frame again, so one pass serves all the times that come soon.
const READ_AHEAD_SEC = 60;
const KEPT_SEC = 5;

/**
 * Observes a video at the times asked for, each once. `planned` lists, in order, the times that
 * will be; `onSeen` is told of each frame.
 */
export function createObserver(video, {tracks, planned, onSeen}, job) {
  const view = viewOf(video);
  const context = createContext(view, {alpha: false});
  const seen = new Map();

  const vehiclesAt = sec =>
    tracks.flatMap(track => {
      const box = boxAt(track, sec);
      return box ? {id: track.id, label: track.label, box: scaleBox(box, view.scale)} : [];
    });

  async function read(secs) {
    let index = 0;
    for await (const frame of video.framesAt(secs)) {
      const sec = secs[index++];
      const image = await job.stage('draw', () => {
        frame.draw(context.canvas);
        return pixelsOf(context);
      });
      seen.set(sec, {
        sec,
        ...(await job.stage('observe', () => observeFrame(image, vehiclesAt(sec)))),
      });
      onSeen();
    }
  }

  async function observe(secs) {
    [...seen.keys()].filter(sec => sec < secs[0] - KEPT_SEC).forEach(sec => seen.delete(sec));
    const missing = secs.filter(sec => !seen.has(sec));
    if (missing.length > 0) {
      const isSoon = sec =>
        sec > missing.at(-1) && sec < missing[0] + READ_AHEAD_SEC && !seen.has(sec);
      await read([...missing, ...planned.filter(isSoon)]);
    }
    return secs.map(sec => seen.get(sec));
  }

  return {view, observe, close: () => freeCanvas(context.canvas)};
}
