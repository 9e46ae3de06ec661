import {centre} from '@kerbsight/engine/geometry.js';
import {boxAt, trackSpan} from '@kerbsight/engine/tracking/trackBoxes.js';
import {best, splitWhere} from '@kerbsight/engine/violations/numbers.js';
import {vehicleBoxAt} from '@kerbsight/engine/violations/vehicles.js';
import {lookTimes} from '@kerbsight/engine/violations/view.js';

const EDGE_PIXELS = 2;

const isWhole = ({x, y, w, h}, {width, height}) =>
  Math.min(x, y, width - x - w, height - y - h) > EDGE_PIXELS;

/** When a track is best seen within `range`: where it was read, or else where it is large and whole. */
function bestViewOf(track, size, range) {
  const own = trackSpan(track);
  const fromSec = Math.max(own.fromSec, range.fromSec);
  const toSec = Math.min(own.toSec, range.toSec);
  const worth = sec => {
    const box = boxAt(track, sec);
    return sec === track.bestSec ? Infinity : box.w * (isWhole(box, size) ? 1 : 0.1);
  };
  const secs = [track.bestSec, fromSec, toSec, ...track.samples.map(({sec}) => sec)];
  const sec = best(
    secs.filter(each => each >= fromSec && each <= toSec),
    worth,
  );
  return sec === undefined ? [] : {sec, box: boxAt(track, sec), isPlate: track.kind === 'plate'};
}

/**
 * The `{sec, box, isPlate}` that shows a vehicle's plate best, read or not, or failing that the
 * vehicle. Undefined if it is not in view during `range`.
 */
export function bestView(scan, vehicle, range) {
  // A corrected plate without a number is one that the user has said is no plate.
  const unread = vehicle.unread.filter(({corrected}) => !corrected);
  const read = [vehicle.plate, ...vehicle.plates].filter(track => track?.kind === 'plate');
  return [...read, ...unread, ...vehicle.tracks].flatMap(track =>
    bestViewOf(track, scan, range),
  )[0];
}

/** The spans of `range` in which all of a vehicle is in the picture. */
export function wholeViews(scan, vehicle, {fromSec, toSec}) {
  const looks = lookTimes(fromSec, toSec).map(sec => {
    const box = vehicleBoxAt(vehicle, sec);
    return {sec, isSeen: box !== null && isWhole(box, scan)};
  });
  return splitWhere(looks, (a, b) => a.isSeen !== b.isSeen)
    .filter(([first]) => first.isSeen)
    .map(run => ({fromSec: run[0].sec, toSec: run.at(-1).sec}));
}

/** A crop of the given shape round a box, `margin` times as large. */
export function cropAround(box, {aspect, margin}) {
  const w = margin * Math.max(box.w, aspect * box.h);
  const {x, y} = centre(box);
  return {x: x - w / 2, y: y - w / aspect / 2, w, h: w / aspect};
}
