import {centre} from '@kerbsight/engine/geometry.js';
import {boxAt, trackSpan} from '@kerbsight/engine/tracking/trackBoxes.js';
import {best} from '@kerbsight/engine/violations/numbers.js';

const EDGE_PIXELS = 2;

/** When a track is best seen within `range`: where it was read, or else where it is large and whole. */
function bestViewOf(track, size, range) {
  const own = trackSpan(track);
  const fromSec = Math.max(own.fromSec, range.fromSec);
  const toSec = Math.min(own.toSec, range.toSec);
  const worth = sec => {
    const {x, y, w, h} = boxAt(track, sec);
    const isWhole = Math.min(x, y, size.width - x - w, size.height - y - h) > EDGE_PIXELS;
    return sec === track.bestSec ? Infinity : w * (isWhole ? 1 : 0.1);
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
  const unread = scan.tracks.filter(
    ({kind, text, vehicleId}) =>
      kind === 'plate' && !text && vehicle.tracks.some(({id}) => id === vehicleId),
  );
  const read = [vehicle.plate, ...vehicle.plates].filter(track => track?.kind === 'plate');
  return [...read, ...unread, ...vehicle.tracks].flatMap(track =>
    bestViewOf(track, scan, range),
  )[0];
}

/** A crop of the given shape round a box, `margin` times as large. */
export function cropAround(box, {aspect, margin}) {
  const w = margin * Math.max(box.w, aspect * box.h);
  const {x, y} = centre(box);
  return {x: x - w / 2, y: y - w / aspect / 2, w, h: w / aspect};
}
