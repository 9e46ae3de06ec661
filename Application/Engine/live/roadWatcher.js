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
const LANE = {w: 0.16, h: 0.12, drop: 0.015, size: 128};
// Shorter finds a new vehicle sooner, and warms the phone more.
const LOOK_EVERY_SEC = 0.28;
// A lead that has grown by this much of late gets every look.
const CLOSING_GROWTH = 1.1;
const FIT_MARGIN = 1.4;
// Paint is read often at first, and then each time a little later.
const PAINT_GAP_SEC = {first: 0.4, growth: 1.3, most: 2};
const WINDOW_GRID = 16;
const EDGE_PIXELS = 3;
const BONNET = {w: 0.4, aspect: 2};

const isOwnBonnet = ({w, h}, size) => w > BONNET.w * longSide(size) && w > BONNET.aspect * h;

function regionOf({w, h, drop}, ahead, size) {
  const side = longSide(size);
  const snap = value => WINDOW_GRID * Math.round(value / WINDOW_GRID);
  const middle = {x: snap(ahead.x), y: snap(ahead.y + drop * side), w: 0, h: 0};
  return clipTo(pad(middle, Math.round((w * side) / 2), Math.round((h * side) / 2)), size);
}

/**
 * `step(frame, findObjects)` takes a grey frame of `size` and the detector for that picture. It
 * resolves to the lead, {id, box, height, isLikely, isOnCourse}, or null. `height` is for telling
 * growth, and is null while the vehicle is hidden.
 */
export function createRoadWatcher(size) {
  const tracks = createVehicleTracks();
  const heading = createHeading(size);
  let turn = {sec: -Infinity, wasNear: false};
  let paint = {sec: -Infinity, gapSec: PAINT_GAP_SEC.first};
  let lead;

  const fits = ({guess}, window) =>
    shareInside(grow(guess, FIT_MARGIN), regionOf(window, heading.ahead(), size)) > 0.99;
  const windowOf = track => (fits(track, FAR) ? FAR : NEAR);

  /** What lies beyond a sure lead does not matter, so the far turn only keeps that in sight. */
  function farTurn() {
    if (!lead?.isSure) return [FAR];
    return [LANE, FAR].filter(window => fits(lead.track, window)).slice(0, 1);
  }

  function takeTurn(sec) {
    const sinceSec = Math.abs(sec - turn.sec);
    const isHidden = lead && lead.track.seenSec < sec;
    if (sinceSec < LOOK_EVERY_SEC && !isHidden) return [];
    let windows = turn.wasNear ? farTurn() : [NEAR];
    if (isHidden || lead?.growth > CLOSING_GROWTH) windows = [windowOf(lead.track)];
    if (sinceSec > MAX_GAP_SEC + LOOK_EVERY_SEC) windows = [NEAR, FAR];
    turn = {sec, wasNear: windows.at(-1) === NEAR};
    return windows;
  }

  async function look(frame, window, findObjects) {
    const region = regionOf(window, heading.ahead(), size);
    const isCut = box => shareInside(clipTo(pad(box, EDGE_PIXELS), size), region) < 0.999;
    const vehicles = (await findObjects({region, size: window.size}))
      .filter(({kind, box}) => kind === 'vehicle' && !isOwnBonnet(box, size))
      .map(vehicle => ({...vehicle, isCut: isCut(vehicle.box)}));
    tracks.absorb(frame, vehicles);
    tracks
      .all()
      .filter(track => track.confirmedSec === frame.sec)
      .forEach(track => heading.learnFromVehicle(track.box, originOf(track)));
  }

  async function step(frame, findObjects) {
    tracks.follow(frame);
    for (const window of takeTurn(frame.sec)) await look(frame, window, findObjects);
    if (Math.abs(frame.sec - paint.sec) >= paint.gapSec) {
      const gapSec = Math.min(PAINT_GAP_SEC.most, paint.gapSec * PAINT_GAP_SEC.growth);
      paint = {sec: frame.sec, gapSec};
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
      isLikely: lead.isLikely,
      isOnCourse: lead.isOnCourse && isCorroborated(lead.track, frame.sec),
    };
  }

  return {step};
}
