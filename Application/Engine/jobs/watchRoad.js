import {findObjects} from '../detection/findObjects.js';
import {openLivePicture} from '../live/livePicture.js';
import {createRoadWatcher} from '../live/roadWatcher.js';
import {pixelsOf} from '../media/canvas.js';
import {greyFrame, greyOfRgba} from '../tracking/greyFrame.js';

let current = null;

/**
 * One live picture of the road, captured at `sec`. Pictures of one `session` share their tracks, and
 * come one at a time. Resolves to {width, height, lead}.
 */
export default async function watchRoad({uri, sec, session}, job) {
  const context = await job.stage('decode', () => openLivePicture(uri, job));
  const {canvas} = context;
  const size = {width: canvas.width, height: canvas.height};
  const key = JSON.stringify([session, size]);
  if (current?.key !== key) current = {key, watcher: createRoadWatcher(size)};
  const frame = greyFrame(sec, greyOfRgba(pixelsOf(context)), size);
  const detect = look => job.stage('detect', () => findObjects(canvas, look));
  return {...size, lead: await current.watcher.step(frame, detect)};
}
