// A path is where an object is on each followed frame: [{sec, box, held}], in order of time.
import {area, blend, clipTo, grow, union} from '../geometry.js';
import {createFollower} from './follower.js';

const RUNAWAY = {sec: 0.8, growth: 2.2};
const DRIFT_PER_SEC = 0.2;
const MAX_DRIFT = 0.4;
const GUESS_GROWTH = 0.2;

/** Whether an object is gone: out of the picture, or too small to matter. */
export const isGone = (box, frame, {minWidth}) =>
  area(clipTo(box, frame)) === 0 || box.w < minWidth;

/** A box that swells with no sighting to bear it out has slid onto a blank wall or the road. */
export const hasRunAway = (point, seen) =>
  Math.abs(point.sec - seen.sec) > RUNAWAY.sec && point.box.w > RUNAWAY.growth * seen.box.w;

/** Follows a box from the first of `frames` through the rest, until it is gone or lost. */
export function followThrough(frames, box, rules) {
  const follower = createFollower(frames[0], box, rules);
  const path = [];
  let heldSec = frames[0].sec;
  let velocity;
  for (const frame of frames.slice(1)) {
    const point = follower.step(frame);
    if (point.held) heldSec = point.sec;
    if (Math.abs(point.sec - heldSec) > rules.lostSec) break;
    if (hasRunAway(point, {sec: frames[0].sec, box})) break;
    velocity ??= follower.velocity();
    path.push(point);
    if (isGone(point.box, frame, rules)) break;
  }
  return {path, velocity};
}

/** Bends a path, more and more along its length, so that it ends at `box`. */
export function bendTo(path, box) {
  const [first, last] = [path[0], path.at(-1)];
  const error = Object.keys(box).map(key => [key, box[key] - last.box[key]]);
  return path.map(point => {
    const share = point === last ? 1 : (point.sec - first.sec) / (last.sec - first.sec);
    const weight = share * Math.min(1, point.box.w / last.box.w);
    const bent = error.map(([key, amount]) => [key, point.box[key] + amount * weight]);
    return {...point, box: Object.fromEntries(bent)};
  });
}

/**
 * One path from two over the same frames, followed from the sightings at opposite ends. Where
 * neither held the object it moves in a straight line. With `coverBoth`, doubt widens the box.
 */
export function reconcile(forwards, backwards, {coverBoth}) {
  const last = forwards.length - 1;
  const boxes = forwards.map((ahead, index) => {
    const behind = backwards[index];
    if (index === 0) return ahead.box;
    if (index === last) return behind.box;
    if (ahead.held && behind.held) {
      return coverBoth ? union(ahead.box, behind.box) : blend(ahead.box, behind.box, index / last);
    }
    return [ahead, behind].find(point => point.held)?.box;
  });
  return forwards.map(({sec}, index) => {
    if (boxes[index]) return {sec, box: boxes[index], held: true};
    const from = boxes.findLastIndex((box, other) => box && other < index);
    const to = boxes.findIndex((box, other) => box && other > index);
    return {sec, box: blend(boxes[from], boxes[to], (index - from) / (to - from)), held: false};
  });
}

/** Widens the boxes that are guesses, and those that no sighting on their far side has corrected. */
export function widenWhereUnsure({path, firstSeenSec, seenAt}) {
  return path.map(({sec, box, held}) => {
    const unseenSec = Math.max(0, firstSeenSec - sec, sec - path[seenAt].sec);
    const doubt = Math.min(MAX_DRIFT, DRIFT_PER_SEC * unseenSec) + (held ? 0 : GUESS_GROWTH);
    return {sec, box: grow(box, 1 + doubt)};
  });
}
