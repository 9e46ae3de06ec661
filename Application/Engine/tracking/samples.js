// Turns a path, which has a box for every frame, into the few samples that a scan stores.
import {blend} from '../geometry.js';

// How far an edge may stray from the path, as a share of the box's side. Padding is 15% or more.
const DEFAULT_TOLERANCE = 0.04;
const MIN_TOLERANCE_PIXELS = 1;
// Bounds the work for an object that stands still for an hour.
const MAX_POINTS_SKIPPED = 150;

function isNear(box, {x, y, w, h}, tolerance) {
  const strays = (start, size, side) =>
    Math.max(Math.abs(start), Math.abs(start + size)) >
    Math.max(MIN_TOLERANCE_PIXELS, side * tolerance);
  return !strays(box.x - x, box.w - w, w) && !strays(box.y - y, box.h - h, h);
}

function isStraight(path, from, to, tolerance) {
  const [a, b] = [path[from], path[to]];
  for (let index = from + 1; index < to; index++) {
    const {sec, box} = path[index];
    if (!isNear(blend(a.box, b.box, (sec - a.sec) / (b.sec - a.sec)), box, tolerance)) return false;
  }
  return true;
}

export const roundSec = sec => Math.round(sec * 1000) / 1000;

function rounded({sec, box}) {
  const [x, y] = [Math.round(box.x), Math.round(box.y)];
  const side = length => Math.max(1, Math.round(length));
  return {sec: roundSec(sec), box: {x, y, w: side(box.x + box.w - x), h: side(box.y + box.h - y)}};
}

/** The points that a path needs: its ends, its bends, and where guessing starts or stops. */
export function thin(path, tolerance) {
  const kept = [0];
  for (let index = 1; index < path.length; index++) {
    const isDue = index === path.length - 1 || index - kept.at(-1) > MAX_POINTS_SKIPPED;
    const isNeeded =
      isDue ||
      [-1, 1].some(side => path[index + side].held !== path[index].held) ||
      !isStraight(path, kept.at(-1), index + 1, tolerance);
    if (isNeeded) kept.push(index);
  }
  return kept.map(index => path[index]);
}

export const samplesOf = (path, tolerance = DEFAULT_TOLERANCE) =>
  thin(path, tolerance).map(rounded);
