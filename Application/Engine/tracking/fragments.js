// Joins and lengthens finished tracks.
import {carry, overlap, pad, shareInside, union, wholePicture} from '../geometry.js';
import {samplesOf} from './samples.js';
import {boxAt, trackSpan} from './trackBoxes.js';

const LEGIBLE_WIDTH = 24;
// A vehicle's box wavers by about this share of its width.
const VEHICLE_WAVER = 0.03;

/** Seconds from the end of one track to the start of the other; negative while both run. */
export function gapBetween(a, b) {
  const [one, other] = [trackSpan(a), trackSpan(b)];
  return Math.max(one.fromSec, other.fromSec) - Math.min(one.toSec, other.toSec);
}

/** How well two tracks' boxes agree, 0–1, where the tracks come nearest in time. */
export function agreement(a, b) {
  const [one, other] = [trackSpan(a), trackSpan(b)];
  const sec = (Math.max(one.fromSec, other.fromSec) + Math.min(one.toSec, other.toSec)) / 2;
  const [boxA, boxB] = [a, b].map(({samples}) => boxAt({samples, fromSec: sec, toSec: sec}, sec));
  return overlap(boxA, boxB);
}

/** Samples that cover both tracks, and move straight across any gap between them. */
export function joinSamples(a, b) {
  const secs = [...new Set([...a.samples, ...b.samples].map(({sec}) => sec))];
  const boxesAt = sec => [boxAt(a, sec), boxAt(b, sec)].filter(Boolean);
  const path = secs.sort((x, y) => x - y).map(sec => ({sec, box: boxesAt(sec).reduce(union)}));
  return samplesOf(path, 0);
}

/**
 * A plate's samples, begun earlier along its vehicle's track for as long as it could be read. This
 * covers a plate that was first found later than its pixels could be followed back.
 */
export function leadInWith(vehicle, samples, size) {
  const [first] = samples;
  const anchor = boxAt(vehicle, first.sec);
  // A box that the picture's edge cuts no longer moves as the vehicle does.
  const isWhole = box => shareInside(pad(box, 2), wholePicture(size)) === 1;
  const follows = box => (isWhole(anchor) && isWhole(box)) || overlap(box, anchor) > 0.85;
  const path = [];
  for (const {sec, box} of anchor ? vehicle.samples.toReversed() : []) {
    if (sec >= first.sec) continue;
    if (!follows(box)) break;
    const carried = carry(first.box, anchor, box);
    path.unshift({sec, box: pad(carried, VEHICLE_WAVER * box.w)});
    if (carried.w < LEGIBLE_WIDTH) break;
  }
  return path.length && first.box.w >= LEGIBLE_WIDTH ? [...samplesOf(path), ...samples] : samples;
}
