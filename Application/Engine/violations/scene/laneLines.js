// Gathers strokes into the lines that run along the road, and follows each line through time.
import {clamp} from '../../geometry.js';
import {best, linkChains, sum} from '../numbers.js';
import {strokeAt, strokeLength} from '../observe/strokes.js';
import {aimError} from './vanishingPoint.js';

const MIN_ROWS_BELOW_HORIZON = 6;
// Paint is 0.1 to 0.45 m wide and cameras are 1 to 3 m high. Blur adds a few pixels.
const WIDTH_PER_ROW = {least: 0.02, most: 0.5};
const BLUR_PIXELS = 4;
const MIN_LINE_LENGTH = 16;
const TRUSTED_LENGTH = 100;
// Long enough to bridge the gap between two dashes at town speeds.
const LOST_SEC = 0.75;

const middleRow = ({from, to}) => (from + to) / 2;
const rowsApart = ({from, to}, row) => Math.max(0, from - row, row - to);

function isPaint(stroke, horizon) {
  const depth = middleRow(stroke) - horizon.y;
  // A bend turns the far end of a line most.
  const tolerance = 0.1 + 4 / depth;
  return (
    stroke.from - horizon.y > 0 &&
    depth >= MIN_ROWS_BELOW_HORIZON &&
    stroke.width >= WIDTH_PER_ROW.least * depth &&
    stroke.width <= WIDTH_PER_ROW.most * depth + BLUR_PIXELS &&
    aimError(stroke, horizon) < tolerance
  );
}

/**
 * Columns a row. A short stroke is taken to head for the vanishing point. A long one is believed,
 * since the lines of a slip road or a bend do not all meet there.
 */
function slopeOf(stroke, horizon) {
  const row = middleRow(stroke);
  const towardsHorizon = (strokeAt(stroke, row) - horizon.x) / (row - horizon.y);
  const trust = clamp(strokeLength(stroke) / TRUSTED_LENGTH, 0, 1) ** 2;
  return towardsHorizon + trust * (stroke.slope - towardsHorizon);
}

/** The column at which a line, carried on past its paint if need be, meets `row`. */
export function lineAt({strokes, horizon}, row) {
  const stroke = best(strokes, each => -rowsApart(each, row));
  const end = clamp(row, stroke.from, stroke.to);
  return strokeAt(stroke, end) + slopeOf(stroke, horizon) * (row - end);
}

/** Under 1 if `stroke` carries on where `line` leaves off. */
function misfit(line, stroke) {
  const gapTo = row => Math.min(...line.strokes.map(other => rowsApart(other, row)));
  const row = gapTo(stroke.from) < gapTo(stroke.to) ? stroke.from : stroke.to;
  const slant = Math.hypot(1, stroke.slope);
  const tolerance = slant * (1.5 + 0.07 * gapTo(row)) + 0.04 * (row - line.horizon.y);
  return Math.abs(lineAt(line, row) - strokeAt(stroke, row)) / tolerance;
}

/**
 * One frame's lines, as `{sec, strokes, horizon, side}`. `side` is how far right of the camera the
 * line runs, in camera heights.
 */
export function findLaneLines({sec, strokes, horizon}) {
  const lines = [];
  const paint = strokes.filter(stroke => isPaint(stroke, horizon));
  for (const stroke of paint.sort((a, b) => strokeLength(b) - strokeLength(a))) {
    const line = best(lines, each => -misfit(each, stroke));
    if (line && misfit(line, stroke) < 1) {
      line.strokes.push(stroke);
    } else {
      lines.push({sec, strokes: [stroke], horizon, side: slopeOf(stroke, horizon)});
    }
  }
  return lines.filter(line => paintLength(line) >= MIN_LINE_LENGTH);
}

export const paintLength = line => sum(line.strokes.map(strokeLength));

function drift(chain, line) {
  const last = chain.at(-1);
  const moved = Math.abs(line.side - last.side) / (0.3 + 0.1 * Math.abs(last.side));
  if (moved >= 1) return 1;
  // Among near matches, a line prefers one like itself to a scrap of paint beside it.
  const [a, b] = [paintLength(last), paintLength(line)];
  return (moved + Math.abs(a - b) / (a + b) + (line.sec - last.sec) / LOST_SEC) / 3;
}

/** Each line of the road as the list of its sightings. */
export const followLaneLines = frames =>
  linkChains(
    frames.map(frame => frame.lines),
    {
      distance: drift,
      isOpen: (chain, step) => frames[step].sec - chain.at(-1).sec < LOST_SEC,
    },
  ).filter(chain => chain.length >= 4);
