// Decodes a video into stops: {frames, picture(), survey}. `frames` are the grey frames
// since the stop before. The last is the stop's own, and `picture()` gives that one at full size.
import {clamp} from '../geometry.js';
import {createContext, freeCanvas} from '../media/canvas.js';
import {createSampler, isCut} from './sampling.js';
import {snapshotsOf} from './snapshots.js';

// Decoding runs this far ahead of tracking, so that the workers always have surveys to get on with.
const AHEAD_PIXELS = 20 * 1920 * 1080;
const AHEAD_STOPS = [2, 12];

/** Each snapshot with whether a shot starts or ends on it, which takes one frame of foresight. */
async function* inShots(snapshots) {
  let held;
  let next;
  try {
    for await (next of snapshots) {
      const startsShot = !held || isCut(held.grey, next.grey);
      if (held) yield {...held, endsShot: startsShot};
      held?.close();
      held = {...next, startsShot};
    }
    if (held) yield {...held, endsShot: true};
  } finally {
    [held, next].forEach(snapshot => snapshot?.close());
  }
}

/** Full-size pictures, drawn only when first asked for, on canvases that are used again. */
function createPictures(size) {
  const spare = [];
  const open = new Set();
  return {
    add(kept) {
      let canvas;
      const release = () => {
        open.delete(release);
        kept.close();
        if (canvas) spare.push(canvas);
      };
      open.add(release);
      const picture = () => {
        if (!canvas) kept.draw((canvas = spare.pop() ?? createContext(size).canvas));
        kept.close();
        return canvas;
      };
      return {picture, release};
    },
    close() {
      open.forEach(release => release());
      spare.forEach(freeCanvas);
    },
  };
}

async function* decodeStops(snapshots, pictures, survey) {
  const roleOf = createSampler();
  let frames = [];
  for await (const {grey, keep, startsShot, endsShot} of inShots(snapshots)) {
    frames.push({...grey, startsShot});
    const role = roleOf(grey, {isEndOfShot: startsShot || endsShot});
    if (role === 'follow') continue;
    const {picture, release} = pictures.add(await keep());
    const found = role === 'survey' ? survey(picture(), {sec: grey.sec, startsShot}) : null;
    // A failure is thrown where the survey is awaited, which may be several stops from now.
    found?.catch(() => {});
    yield {frames, picture, survey: found, release};
    frames = [];
  }
}

/** `survey(picture, {sec, startsShot})` starts as soon as a stop is decoded. */
export async function* stopsOf(video, range, survey) {
  const pictures = createPictures(video);
  const stops = decodeStops(snapshotsOf(video, range), pictures, survey);
  const ask = () => stops.next().catch(error => ({error}));
  const depth = clamp(Math.floor(AHEAD_PIXELS / (video.width * video.height)), ...AHEAD_STOPS);
  const ahead = Array.from({length: depth}, ask);
  try {
    for (;;) {
      const {value, done, error} = await ahead.shift();
      if (error) throw error;
      if (done) return;
      yield value;
      value.release();
      ahead.push(ask());
    }
  } finally {
    await stops.return();
    pictures.close();
  }
}
