// What the review editor does to tracks. Each function returns a new track.
import {clamp} from '@kerbsight/engine/geometry.js';
import {boxAt} from '@kerbsight/engine/tracking/trackBoxes.js';

// A new box covers this long on either side of the frame it was drawn on.
const HAND_DRAWN_REACH_SEC = 10;
const MIN_SIDE_PX = 6;

/** `box` after a drag of its body, or of the corner that `corner` ({x, y}, each 0 or 1) names. */
export function draggedBox(box, corner, dx, dy, size) {
  if (!corner) {
    return {
      ...box,
      x: clamp(box.x + dx, -box.w / 2, size.width - box.w / 2),
      y: clamp(box.y + dy, -box.h / 2, size.height - box.h / 2),
    };
  }
  const w = Math.max(MIN_SIDE_PX, box.w + (corner.x ? dx : -dx));
  const h = Math.max(MIN_SIDE_PX, box.h + (corner.y ? dy : -dy));
  return {x: corner.x ? box.x : box.x + box.w - w, y: corner.y ? box.y : box.y + box.h - h, w, h};
}

/** A track for a box drawn at `sec`. It waits to be followed from there unless `range` is one moment. */
export function handDrawnTrack({id, kind, box, sec, range}) {
  return {
    id,
    kind,
    manual: true,
    samples: [{sec, box}],
    bestSec: sec,
    fromSec: Math.max(range.fromSec, sec - HAND_DRAWN_REACH_SEC),
    toSec: Math.min(range.toSec, sec + HAND_DRAWN_REACH_SEC),
    unfollowed: range.toSec > range.fromSec,
  };
}

/**
 * Applies the change of a mask from `from` to `to`, made at `sec`, to the whole track. A shift
 * scales with the box, so that it holds as the object nears. A hand-drawn box now lies on other
 * pixels, and is followed afresh.
 */
export function reshapedTrack(track, sec, from, to) {
  const here = boxAt(track, sec);
  const [scaleX, scaleY] = [to.w / from.w, to.h / from.h];
  const shiftX = (to.x + (here.x - from.x) * scaleX - here.x) / here.w;
  const shiftY = (to.y + (here.y - from.y) * scaleY - here.y) / here.h;
  const reshape = ({x, y, w, h}) => ({
    x: x + shiftX * w,
    y: y + shiftY * h,
    w: w * scaleX,
    h: h * scaleY,
  });
  return {
    ...track,
    samples: track.samples.map(sample => ({...sample, box: reshape(sample.box)})),
    ...(track.manual && {bestSec: sec, unfollowed: track.toSec > track.fromSec}),
  };
}

/** A hand-drawn track over another time range. Time that it has not covered yet is followed. */
export const retimedTrack = (track, {fromSec, toSec}) => ({
  ...track,
  fromSec,
  toSec,
  unfollowed: track.unfollowed || fromSec < track.fromSec || toSec > track.toSec,
});
