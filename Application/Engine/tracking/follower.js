// Follows one box from frame to frame by its pixels, forwards or backwards in time.
import {carry, centre, clamp, grow, pad, shareInside, wholePicture} from '../geometry.js';
import {findTemplate, takeTemplate} from './template.js';

// Above SURE no wider search is made and the template is kept, which stops drift from adding up.
// Below FAR the widest search is made, and below LOST the object is hidden or gone.
const LIKENESS = {SURE: 0.93, GOOD: 0.8, FAR: 0.7, LOST: 0.55};
const NEAR_REACH = 0.4;
const FAR_REACH = 1.2;
const MIN_SHARE_TO_SEARCH = 0.5;
const SURROUNDINGS_GROWTH = 3;
const MIN_REGION_GREY_PIXELS = 16;
// An unseen object keeps its speed for about this long, enough to leave the picture.
const GLIDE_SEC = 0.5;
const MAX_ZOOM_PER_STEP = 0.4;
const ZOOM_SMOOTHING_SEC = 0.12;

const STILL = {x: 0, y: 0, zoom: 0};

function atLeastFollowable(region, frame) {
  const least = MIN_REGION_GREY_PIXELS / frame.scale;
  return pad(region, Math.max(0, least - region.w) / 2, Math.max(0, least - region.h) / 2);
}

export function velocityBetween(from, to, seconds) {
  const [a, b] = [centre(from), centre(to)];
  return {
    x: (b.x - a.x) / seconds,
    y: (b.y - a.y) / seconds,
    zoom: Math.log(to.w / from.w) / seconds,
  };
}

function advance(region, {x, y, zoom}, seconds) {
  // What grows in the picture is coming nearer, so it grows ever faster and speeds up by as much.
  const growth = 1 / (2 - Math.exp(clamp(zoom * seconds, -MAX_ZOOM_PER_STEP, MAX_ZOOM_PER_STEP)));
  const travel = seconds * growth;
  return grow({...region, x: region.x + x * travel, y: region.y + y * travel}, growth);
}

/**
 * `regionOf(box, frame)` is the part of the picture that moves with the box.
 * `step(frame)` gives `{sec, box, held, isSure}`; `held` is false where the box is a guess.
 * Its `ride` is how whatever carries the object has just moved, as its two boxes [before, now].
 */
export function createFollower(
  startFrame,
  startBox,
  {regionOf = box => box, velocity = STILL} = {},
) {
  const startRegion = atLeastFollowable(regionOf(startBox, startFrame), startFrame);
  let previous = startFrame;
  let region = startRegion;
  let held = true;
  const firstTemplate = takeTemplate(startFrame, startRegion);
  let template = firstTemplate;

  // A jolt of the camera throws a small object far, but its surroundings are still easy to find.
  function carriedBySurroundings(frame) {
    const around = grow(region, SURROUNDINGS_GROWTH);
    const moved = findTemplate(takeTemplate(previous, around), frame, around, 2 * NEAR_REACH);
    return moved.likeness > LIKENESS.LOST ? carry(region, around, moved.region) : region;
  }

  function find(frame, guess) {
    let best = findTemplate(template, frame, guess, 0);
    const attempt = (start, reach, least) => {
      const found = findTemplate(template, frame, start, reach);
      if (found.likeness > Math.max(least, best.likeness)) best = found;
    };
    // Of an object that is leaving, a search would only find a look-alike that stays.
    if (shareInside(guess, wholePicture(frame)) < MIN_SHARE_TO_SEARCH) return best;
    if (best.likeness < LIKENESS.SURE) attempt(guess, NEAR_REACH, 0);
    if (best.likeness < LIKENESS.GOOD) attempt(carriedBySurroundings(frame), 0, 0);
    if (best.likeness < LIKENESS.FAR) attempt(guess, FAR_REACH, LIKENESS.GOOD);
    return best;
  }

  // Each renewal would add its error to the last, but for this check against the first look.
  function renewTemplate(frame) {
    const checked = template !== firstTemplate && findTemplate(firstTemplate, frame, region, 0);
    if (checked.likeness >= LIKENESS.GOOD) region = checked.region;
    template = takeTemplate(frame, region);
  }

  function step(frame, {ride, mustBeSure} = {}) {
    const seconds = frame.sec - previous.sec;
    const guess = ride && !held ? carry(region, ...ride) : advance(region, velocity, seconds);
    const found = find(frame, guess);
    held = found.likeness >= (mustBeSure ? LIKENESS.GOOD : LIKENESS.LOST);
    if (held) {
      const {x, y, zoom} = velocityBetween(region, found.region, seconds);
      const trust = Math.min(1, Math.abs(seconds) / ZOOM_SMOOTHING_SEC);
      velocity = {x, y, zoom: velocity.zoom + (zoom - velocity.zoom) * trust};
      region = found.region;
      if (found.likeness < LIKENESS.SURE) renewTemplate(frame);
    } else {
      const kept = Math.exp(-Math.abs(seconds) / GLIDE_SEC);
      velocity = {x: velocity.x * kept, y: velocity.y * kept, zoom: velocity.zoom * kept ** 4};
      region = guess;
    }
    previous = frame;
    return {
      sec: frame.sec,
      box: carry(startBox, startRegion, region),
      held,
      isSure: found.likeness >= LIKENESS.GOOD,
    };
  }

  return {step, velocity: () => velocity};
}
