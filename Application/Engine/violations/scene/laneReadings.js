// Measures one vehicle against one line of the road, frame by frame.
import {contains} from '../../geometry.js';
import {between} from '../numbers.js';
import {shapeOf} from './footprint.js';
import {lineAt, paintLength} from './laneLines.js';

const MIN_WIDTH_PIXELS = 22;
const MIN_ROWS = 20;
// Farther to the side, a small error in the box's bottom edge moves it by half a lane.
const MAX_SIDE_IN_HEIGHTS = 4.2;
// Wider than this, we are looking at its flank: it is crossing our road, or spinning.
const MAX_WIDTH_IN_HEIGHTS = 1.75;
const MAX_SIZE_ERROR = 1.9;
// Paint is checked from the vehicle back to this share of its distance.
const NEAREST_SHARE = 1 / 3;
const CLOSE_SHARE = 0.72;
const MAX_FLAW_ROWS = 2;
// Farther off, the gaps between dashes are too few rows high to see.
const DASHES_MERGE_M = 32;
const TWIN_GAP_M = {least: 0.12, most: 0.6};

/** Whether the footprint is whole, and of the size that such a vehicle would have on that row. */
export function isMeasurable(foot) {
  const {horizon, ground} = foot.frame;
  const size = ground.across(foot.width, foot.row) / shapeOf(foot.label).widthM;
  return (
    !(foot.isCutAtSide || foot.isCutBelow || foot.isHidden) &&
    foot.width >= MIN_WIDTH_PIXELS &&
    foot.row - horizon.y >= MIN_ROWS &&
    foot.width <= MAX_WIDTH_IN_HEIGHTS * foot.box.h &&
    Math.abs(foot.x - horizon.x) <= MAX_SIDE_IN_HEIGHTS * (foot.row - horizon.y) &&
    Math.max(size, 1 / size) < MAX_SIZE_ERROR
  );
}

/** How many metres of the line's course are in view between two rows, and how many are painted. */
function paintBetween(line, {frame}, [top, bottom], view) {
  const stretch = {seenM: 0, paintedM: 0};
  for (let row = Math.ceil(top); row < bottom; row++) {
    const point = {x: lineAt(line, row), y: row};
    if (Math.abs(point.x / view.width - 0.5) > 0.47) break;
    if (frame.vehicles.some(({box}) => contains(box, point))) continue;
    const metres = frame.ground.ahead(row) - frame.ground.ahead(row + 1);
    const isStripe = frame.crossings.some(
      band =>
        row >= band.top &&
        row <= band.bottom &&
        point.x > band.left - band.pitch / 2 &&
        point.x < band.right + band.pitch / 2,
    );
    const isPainted =
      line.sec === frame.sec && line.strokes.some(({from, to}) => row >= from - 1 && row <= to + 1);
    stretch.seenM += metres;
    if (isPainted && !isStripe) stretch.paintedM += metres;
  }
  return stretch;
}

/** The length of the longest paint without a gap that reaches to about the vehicle's distance. */
function unbrokenLength({strokes}, {frame: {ground}, row}) {
  const pieces = [];
  for (const {from, to} of [...strokes].sort((a, b) => a.from - b.from)) {
    const last = pieces.at(-1);
    if (last && from <= last.to + MAX_FLAW_ROWS) last.to = Math.max(last.to, to);
    else pieces.push({from, to});
  }
  const vehicleM = ground.ahead(row);
  const lengths = pieces
    .map(({from, to}) => [ground.ahead(to), Math.min(DASHES_MERGE_M, ground.ahead(from))])
    .filter(
      ([nearM, farM]) => nearM < 1.3 * vehicleM && farM > 0.7 * Math.min(DASHES_MERGE_M, vehicleM),
    )
    .map(([nearM, farM]) => farM - nearM);
  return Math.max(0, ...lengths);
}

/** The side (-1 or 1) on which a second, more broken line runs beside this one, or 0. */
function brokenTwinSide(line, {frame, row}) {
  const at = row + 0.5 * (row - frame.horizon.y);
  const gapTo = other => frame.ground.across(lineAt(other, at) - lineAt(line, at), at);
  const twin = frame.lines.find(other => {
    const gapM = Math.abs(gapTo(other));
    return (
      gapM > TWIN_GAP_M.least &&
      gapM < TWIN_GAP_M.most &&
      paintLength(other) < 0.7 * paintLength(line)
    );
  });
  return twin ? Math.sign(gapTo(twin)) : 0;
}

/**
 * A reading for each footprint while the line is followed:
 * - `offset`: the vehicle's middle right of the line, in its own widths; null if the line is unseen
 * - `rows`: how far below the horizon it stands; `isDriving`: whether we are
 * - `behind`, `close`: the paint between it and us, and just behind its wheels
 * - `unbrokenM`, `twinSide`: see unbrokenLength and brokenTwinSide
 */
export function readAgainstLine(path, sightings, view) {
  // The bonnet hides whatever is below the lowest paint seen, bar the odd reflection in it.
  const ends = sightings.map(({strokes}) => Math.max(...strokes.map(({to}) => to)));
  const lowestRow = ends.sort((a, b) => b - a)[Math.floor(ends.length / 10)];
  return between(path, sightings[0].sec, sightings.at(-1).sec).map(foot => {
    const line = sightings.findLast(({sec}) => sec <= foot.sec);
    const isSeen = line.sec === foot.sec;
    const {y} = foot.frame.horizon;
    const paintBackTo = share =>
      paintBetween(
        line,
        foot,
        [foot.row + 1, Math.min(lowestRow, y + (foot.row - y) / share)],
        view,
      );
    // A two-wheeler leans and its box is loose, so it must go as far over as a small car.
    const width = foot.width * Math.max(1, 1.4 / shapeOf(foot.label).widthM);
    return {
      sec: foot.sec,
      offset: isSeen ? (foot.x - lineAt(line, foot.row)) / width : null,
      rows: foot.row - y,
      isDriving: foot.frame.isDriving,
      behind: paintBackTo(NEAREST_SHARE),
      close: paintBackTo(CLOSE_SHARE),
      unbrokenM: isSeen ? unbrokenLength(line, foot) : 0,
      twinSide: isSeen ? brokenTwinSide(line, foot) : 0,
      line,
      foot,
    };
  });
}
