import {randomUUID} from 'node:crypto';
import {judgeFrame, UNWATCHED} from '@kerbsight/engine/live/alert.js';
import {livePictures} from './livePictures.js';

/** When the warning alerts during a video, at a steady `kmh`. The rest is livePictures' options. */
export async function warnVideo(engine, path, {kmh, early, ...polling}) {
  const session = randomUUID();
  const alerts = [];
  let state = UNWATCHED;
  for await (const {uri, sec} of livePictures(engine, path, polling)) {
    const {lead} = await engine.detector.watchRoad(uri, {sec, session});
    state = judgeFrame(state, {sec, lead, fix: {sec, kmh}, early});
    if (state.alert) alerts.push(Math.round(100 * sec) / 100);
  }
  return alerts;
}
