// What a report's files will show. The checklist and the files both come from here, so they agree.
import {clamp} from '@kerbsight/engine/geometry.js';
import {sum} from '@kerbsight/engine/violations/numbers.js';
import {bestView, cropAround, wholeViews} from './closeUp';
import {locate, partsOf} from './reel';

const STILL_LEAD_SEC = 0.5;
const STILL_GAP_SEC = {wanted: 1.5, least: 0.2};
const CLOSE_UP = {plate: {aspect: 16 / 9, margin: 2.2}, vehicle: {aspect: 16 / 9, margin: 1.2}};

const holds = (range, {sec}) => sec > range.fromSec && sec < range.toSec;

/** Before, at and after the event; spread over the range if the event was trimmed away. */
export function stillTimes(event, range) {
  if (!holds(range, event)) {
    return [0.2, 0.5, 0.8].map(share => range.fromSec + share * (range.toSec - range.fromSec));
  }
  const [first, last] = [
    Math.min(event.fromSec - STILL_LEAD_SEC, event.sec - STILL_GAP_SEC.wanted),
    Math.max(event.toSec + STILL_LEAD_SEC, event.sec + STILL_GAP_SEC.wanted),
  ].map(each => clamp(each, range.fromSec, range.toSec));
  const isAtAnEnd = Math.min(event.sec - first, last - event.sec) < STILL_GAP_SEC.least;
  return [first, isAtAnEnd ? (first + last) / 2 : event.sec, last];
}

/** The part of `range` round `sec` that shows the vehicle, if that is long enough for three stills. */
const viewAround = (scan, vehicle, range, {sec}) =>
  wholeViews(scan, vehicle, range).find(
    ({fromSec, toSec}) =>
      fromSec <= sec && sec <= toSec && toSec - fromSec > 2 * STILL_GAP_SEC.least,
  );

/** The scan covers only the recording that was opened, whose part starts the reel's clock. */
function closeUpOf(scan, vehicle, parts) {
  const part = parts.find(({startSec}) => startSec === 0);
  const view = vehicle && part && bestView(scan, vehicle, part);
  if (!view) return undefined;
  const role = view.isPlate ? 'plate' : 'vehicle';
  return {role, part, sec: view.sec, crop: cropAround(view.box, CLOSE_UP[role])};
}

/**
 * The outline of a `range` of `reel`. `subject` is the event, `{sec, fromSec, toSec, kind?,
 * plateText?}`, and `vehicle` the one of `scan` that it is about, if any. Each of `stills`, the
 * `moment` and the `closeUp` is a `{part, sec}`. `kind` is only given if the range shows the event.
 */
export function outlineOf({reel, range, subject, scan, vehicle}) {
  const parts = partsOf(reel, range);
  const view = vehicle && viewAround(scan, vehicle, range, subject);
  const times = stillTimes(subject, view ?? range);
  const isShown = holds(range, subject);
  return {
    parts,
    lengthSec: sum(parts.map(({fromSec, toSec}) => toSec - fromSec)),
    stills: times.map(sec => locate(parts, sec)),
    moment: locate(parts, isShown ? subject.sec : times[1]),
    closeUp: closeUpOf(scan, vehicle, parts),
    plateText: subject.plateText,
    kind: isShown ? subject.kind : undefined,
  };
}
