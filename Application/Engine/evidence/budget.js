import {bitrateFor} from '../media/bitrate.js';
import {fitWithin} from '../media/canvas.js';

// The picture is made smaller only when its bits would no longer keep a plate sharp.
const SIDES = [1920, 1280, 960, 640];
const MIN_BITS_PER_PIXEL = 0.05;
// Encoders overshoot, and the container takes a little.
const USABLE_SHARE = 0.88;
const MAX_SOUND_SHARE = 0.3;

/** The `{maxSide, bitrate, mute}` at which a copy of `video` should come out under `maxBytes`. */
export function planCopy(video, {maxBytes, soundBitrate}) {
  const total = (8 * USABLE_SHARE * maxBytes) / video.durationSec;
  const mute = soundBitrate > MAX_SOUND_SHARE * total;
  const allowed = total - (mute ? 0 : soundBitrate);
  const isSharpAt = side => {
    const {width, height} = fitWithin(video, side);
    return allowed / (width * height * video.fps) >= MIN_BITS_PER_PIXEL;
  };
  const maxSide = SIDES.find(isSharpAt) ?? SIDES.at(-1);
  const bitrate = Math.round(Math.min(allowed, bitrateFor(video, fitWithin(video, maxSide))));
  return {maxSide, bitrate, mute};
}
