// Where a track is at a given time. The editor and the export both ask here, so they agree.
import {blend, centre, clamp, clipTo, grow, pad} from '../geometry.js';

// Sample times are rounded to milliseconds, so a frame's own time can lie just outside its track.
const TIME_SLACK_SEC = 0.002;

// A plate's box hugs its characters and a face's box leaves out hair, ears and chin.
const MASK_GROWTH = {plate: [1.3, 1.6], face: [1.4, 1.4]};
const HAND_DRAWN_GROWTH = [1.1, 1.1];

// A fast object is smeared along its path, and placed less exactly along it.
const SMEAR_SEC = 1 / 30;
const MAX_SMEAR_SHARE = 0.5;

export function trackSpan({samples, fromSec, toSec}) {
  return {fromSec: fromSec ?? samples[0].sec, toSec: toSec ?? samples[samples.length - 1].sec};
}

/** The samples on either side of `sec`; the same one twice before the first and after the last. */
function samplesAround(samples, sec) {
  let low = 0;
  let high = samples.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (samples[middle].sec <= sec) low = middle + 1;
    else high = middle;
  }
  return [samples[Math.max(0, low - 1)], samples[Math.min(samples.length - 1, low)]];
}

/** The unpadded box, or null outside the track's span. The end boxes hold over a wider range. */
export function boxAt(track, sec = 0) {
  const {fromSec, toSec} = trackSpan(track);
  if (sec < fromSec - TIME_SLACK_SEC || sec > toSec + TIME_SLACK_SEC) return null;
  const [before, after] = samplesAround(track.samples, sec);
  if (before === after) return before.box;
  return blend(before.box, after.box, (sec - before.sec) / (after.sec - before.sec));
}

function smearAt(samples, sec, box) {
  const [before, after] = samplesAround(samples, sec);
  if (before === after) return [0, 0];
  const share = SMEAR_SEC / (after.sec - before.sec);
  const from = centre(before.box);
  const to = centre(after.box);
  return [
    clamp(Math.abs(to.x - from.x) * share, 0, box.w * MAX_SMEAR_SHARE),
    clamp(Math.abs(to.y - from.y) * share, 0, box.h * MAX_SMEAR_SHARE),
  ];
}

/** What export masks: the box padded for its kind and its speed, cut to the picture. */
export function maskBoxAt(track, sec, size) {
  const box = boxAt(track, sec);
  if (!box) return null;
  const growth = (!track.manual && MASK_GROWTH[track.kind]) || HAND_DRAWN_GROWTH;
  const mask = clipTo(pad(grow(box, ...growth), ...smearAt(track.samples, sec, box)), size);
  return mask.w > 0 && mask.h > 0 ? mask : null;
}
