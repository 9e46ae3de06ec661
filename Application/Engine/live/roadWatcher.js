// Keeps the lead vehicle in view over a run of live frames.
import {clipTo, grow, pad, shareInside} from '../geometry.js';
import {MAX_GAP_SEC} from './alert.js';
import {createHeading, longSide} from './heading.js';
import {chooseLead, originOf} from './ownPath.js';
import {createVehicleTracks, isCorroborated} from './vehicleTracks.js';

// The detector takes turns at two windows round the road ahead, each a third of a whole frame's
// cost. Their sides, and their `drop` below the horizon, are shares of the picture's longer side.
const NEAR = {w: 0.6, h: 0.5, drop: 0.03, size: 192};
const FAR = {w: 0.32, h: 0.18, drop: 0.015, size: 224};
// Shorter finds a new vehicle sooner, and warms the phone more.
const LOOK_EVERY_SEC = 0.28;
// A lead that has grown by this much of late gets every look.
const CLOSING_GROWTH = 1.1;
const FAR_MARGIN = 1.4;
const PAINT_EVERY_SEC = 0.55;
const WINDOW_GRID = 16;
const EDGE_PIXELS = 3;

function regionOf({w, h, drop}, ahead, size) {
  const side = longSide(size);
  const snap = value => WINDOW_GRID * Math.round(value / WINDOW_GRID);
  const middle = {x: snap(ahead.x), y: snap(ahead.y + drop * side), w: 0, h: 0};
  return clipTo(pad(middle, Math.round((w * side) / 2), Math.round((h * side) / 2)), size);
}

/**
 * `step(frame, findObjects)` takes a grey frame of `size` and the detector for that picture. It
 * resolves to the lead, {id, box, height, isOnCourse}, or null. `height` is for telling growth, and
 * is null while the vehicle is hidden.
 */
export function createRoadWatcher(size) {
  const tracks = createVehicleTracks();
  const heading = createHeading(size);
  let lastLook = {sec: -Infinity, window: FAR};
  let paintSec = -Infinity;
  let lead;

  const windowOf = ({guess}) =>
    shareInside(grow(guess, FAR_MARGIN), regionOf(FAR, heading.ahead(), size)) > 0.99 ? FAR : NEAR;

  function windowsDue(sec) {
    const sinceSec = Math.abs(sec - lastLook.sec);
    if (sinceSec > MAX_GAP_SEC + LOOK_EVERY_SEC) return [NEAR, FAR];
    if (lead && lead.track.seenSec < sec) return [windowOf(lead.track)];
    if (sinceSec < LOOK_EVERY_SEC) return [];
    if (lead?.growth > CLOSING_GROWTH) return [windowOf(lead.track)];
    return [lastLook.window === FAR ? NEAR : FAR];
  }

  async function look(frame, window, findObjects) {
    const region = regionOf(window, heading.ahead(), size);
    const isCut = box => shareInside(clipTo(pad(box, EDGE_PIXELS), size), region) < 0.999;
    const vehicles = (await findObjects({region, size: window.size}))
      .filter(({kind}) => kind === 'vehicle')
      .map(vehicle => ({...vehicle, isCut: isCut(vehicle.box)}));
    tracks.absorb(frame, vehicles);
    tracks
      .all()
      .filter(track => track.confirmedSec === frame.sec)
      .forEach(track => heading.learnFromVehicle(track.box, originOf(track)));
    lastLook = {sec: frame.sec, window};
  }

  async function step(frame, findObjects) {
    tracks.follow(frame);
    for (const window of windowsDue(frame.sec)) await look(frame, window, findObjects);
    if (Math.abs(frame.sec - paintSec) >= PAINT_EVERY_SEC) {
      paintSec = frame.sec;
      heading.learnFromPaint(
        frame,
        tracks.all().map(track => track.box),
      );
    }
    lead = chooseLead(tracks.all(), {
      sec: frame.sec,
      ahead: heading.ahead(),
      size,
      leadId: lead?.track.id,
    });
    if (!lead) return null;
    const {id, box, history, seenSec} = lead.track;
    return {
      id,
      box,
      height: seenSec === frame.sec ? history.at(-1).height : null,
      isOnCourse: lead.isOnCourse && isCorroborated(lead.track, frame.sec),
    };
  }

  return {step};
}
