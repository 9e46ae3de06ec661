// Decodes a video into stops: {frames, picture, survey, endsShot, release}. `frames` are the grey
// frames since the stop before; the last of them is the stop's own, and `picture` is it at full size.
import {clamp} from '../geometry.js';
import {createGreyReader, MIN_FOLLOW_GAP_SEC} from './greyFrame.js';
import {createSampler, isCut} from './sampling.js';

// Decoding runs this far ahead of tracking, so that the workers always have surveys to get on with.
const AHEAD_PIXELS = 6 * 1920 * 1080;
const AHEAD_STOPS = [2, 8];

/** Each frame with whether a shot starts or ends on it, which takes one frame of foresight. */
async function* framesInShots(video, range) {
  const readGrey = createGreyReader(video);
  let held;
  try {
    for await (const frame of video.frames(range)) {
      if (frame.sec - held?.grey.sec < MIN_FOLLOW_GAP_SEC) continue;
      const grey = readGrey(frame);
      const startsShot = !held || isCut(held.grey, grey);
      if (held) yield {...held, endsShot: startsShot};
      held?.frame.close();
      held = {frame: frame.hold(), grey, startsShot};
    }
    if (held) yield {...held, endsShot: true};
  } finally {
    held?.frame.close();
  }
}

async function* decodeStops(video, range, survey) {
  const sample = createSampler();
  const spare = [];
  let frames = [];
  for await (const {frame, grey, startsShot, endsShot} of framesInShots(video, range)) {
    frames.push(grey);
    const role = sample(grey, {isEndOfShot: startsShot || endsShot});
    if (role === 'follow') continue;
    const picture = spare.pop() ?? new OffscreenCanvas(video.width, video.height);
    picture.getContext('2d', {alpha: false});
    frame.draw(picture);
    const found = role === 'survey' ? survey(picture, {sec: grey.sec, startsShot}) : null;
    // A failure is thrown where the survey is awaited, which may be several stops from now.
    found?.catch(() => {});
    yield {frames, picture, survey: found, endsShot, release: () => spare.push(picture)};
    frames = [];
  }
}

/** `survey(picture, {sec, startsShot})` starts as soon as a stop is decoded. */
export async function* stopsOf(video, range, survey) {
  const stops = decodeStops(video, range, survey);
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
  }
}
