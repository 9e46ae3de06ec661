// What a vehicle did about one line of the road, from the readings of scene/laneReadings.js.
// Offsets are in vehicle widths between its middle and the line, so the camera's own moves cancel.
import {clamp} from '../../geometry.js';
import {best, between, lengthSec, median, shareOf, splitWhere, sum} from '../numbers.js';
import {LOOKS_PER_SEC} from '../view.js';

const CLEAR = 0.55;
// A third of the vehicle must go over. Less would catch a tyre on the line, and a loose box too.
const OVER = 0.15;
const ASTRIDE = 0.3;
const MIN_READINGS = 3;
const MAX_GAP_SEC = 0.55;
const MAX_WIDTHS_PER_SEC = 3;
const CONTEXT_SEC = 1;
// Dashes cover a quarter to two thirds of their line; worn solid paint covers less than all of it.
const SOLID_SHARE = 0.78;
// In a queue, one dash can fill all the road in sight for seconds. So a line is solid only once it
// has been seen longer than any dash, or we have driven along it for longer than one lasts.
const SOLID_LENGTH_M = 9;
const SOLID_DRIVEN_SEC = 2;
const TWIN_SHARE = 0.45;
const MIN_STRADDLE_SEC = 4;
// Rows below the horizon: about 25 m and 17 m from a car. Farther off, a few pixels are a lane.
const MIN_ROWS = {crossing: 30, straddle: 45};
// With less paint than this it was an arrow, a word or a reflection, and no line at all.
const LINE_SHARE = 0.15;

function paintedShare(readings, part) {
  const seenM = sum(readings.map(reading => reading[part].seenM));
  return seenM && sum(readings.map(reading => reading[part].paintedM)) / seenM;
}

/** 0 unless the line is unbroken both around the manoeuvre and right where the vehicle is on it. */
function solidness(readings, {fromSec, toSec}) {
  const around = between(readings, fromSec - CONTEXT_SEC, toSec + CONTEXT_SEC);
  const share = Math.min(
    paintedShare(around, 'behind'),
    paintedShare(between(readings, fromSec, toSec), 'close'),
  );
  const isLong = around.filter(({unbrokenM}) => unbrokenM >= SOLID_LENGTH_M).length >= MIN_READINGS;
  const drivenSec =
    around.filter(({isDriving, offset}) => isDriving && offset !== null).length / LOOKS_PER_SEC;
  return (isLong || drivenSec >= SOLID_DRIVEN_SEC) && share >= SOLID_SHARE ? share : 0;
}

/** Stretches in which the offset is known and moves as a vehicle can. */
const steadyRuns = readings =>
  splitWhere(
    readings.filter(({offset}) => offset !== null),
    (a, b) =>
      b.sec - a.sec > MAX_GAP_SEC ||
      Math.abs(b.offset - a.offset) > Math.min(CLEAR, MAX_WIDTHS_PER_SEC * (b.sec - a.sec)),
  );

/**
 * The side from which a vehicle came onto the line, or 0 if that was not seen. One that cuts in
 * from beside us is first seen whole when it is on the line; then it must go further over.
 */
function startingSide(before, onLine, after) {
  if (before.length >= MIN_READINGS) return Math.sign(before.at(-1).offset);
  const move = [...before, ...onLine, ...after];
  const side = Math.sign(move[0].offset);
  const offsets = move.map(({offset}) => side * offset);
  const start = median(offsets.slice(0, MIN_READINGS));
  const end = median(offsets.slice(-MIN_READINGS));
  return Math.min(offsets[0], start) > OVER && end < -OVER && start - end >= CLEAR + OVER
    ? side
    : 0;
}

/** Each time the vehicle went over the line from one `side`. */
export function findCrossings(readings) {
  const isClear = ({offset}) => Math.abs(offset) >= CLEAR;
  return steadyRuns(readings).flatMap(run =>
    splitWhere(run, (a, b) => isClear(a) !== isClear(b)).flatMap((onLine, index, all) => {
      const [before = [], after = []] = [all[index - 1], all[index + 1]];
      const side = isClear(onLine[0]) ? 0 : startingSide(before, onLine, after);
      const move = [
        ...before.slice(-LOOKS_PER_SEC / 2),
        ...onLine,
        ...after.slice(0, MIN_READINGS),
      ];
      const over = move.filter(({offset}) => side * offset <= OVER);
      const reading = best(onLine, ({offset}) => -Math.abs(offset));
      if (!side || over.length < MIN_READINGS || reading.rows < MIN_ROWS.crossing) return [];
      return {
        side,
        fromSec: onLine[0].sec,
        toSec: onLine.at(-1).sec,
        depth: 0.5 - Math.min(...over.map(({offset}) => side * offset)),
        reading,
        phases: [move.filter(({sec}) => sec < over[0].sec), over],
      };
    }),
  );
}

function judgeCrossing(readings, {side, depth, ...crossing}) {
  const solid = solidness(readings, crossing);
  const approach = between(readings, crossing.fromSec - CONTEXT_SEC, crossing.toSec);
  const isFromDashedSide = shareOf(approach, ({twinSide}) => twinSide === side) >= TWIN_SHARE;
  if (paintedShare(approach, 'behind') < LINE_SHARE) return [];
  return solid && !isFromDashedSide
    ? {
        ...crossing,
        kind: 'lane',
        reason: 'solidCrossing',
        score: solid * (0.6 + 0.35 * clamp(depth, 0, 1)),
      }
    : {...crossing, kind: 'none', reason: 'lawfulChange'};
}

function findStraddles(readings) {
  const isAstride = ({offset, rows}) => Math.abs(offset) <= ASTRIDE && rows >= MIN_ROWS.straddle;
  return (
    steadyRuns(readings)
      .flatMap(run => splitWhere(run, (a, b) => isAstride(a) !== isAstride(b)))
      .filter(run => isAstride(run[0]) && lengthSec(run) >= MIN_STRADDLE_SEC)
      // Only while we drive behind it: otherwise it may be parked, or stuck in a queue.
      .filter(run => shareOf(run, ({isDriving}) => isDriving) > 0.7)
      .map(run => {
        const span = {fromSec: run[0].sec, toSec: run.at(-1).sec};
        const score = 0.7 * solidness(readings, span);
        const reading = run[run.length >> 1];
        const phases = splitWhere(run, each => each === reading);
        return {...span, kind: 'other', reason: 'straddling', score, reading, phases};
      })
      .filter(({score}) => score > 0)
  );
}

/**
 * Findings, as `{kind, reason, score, fromSec, toSec, reading, phases}`. `reading` is the telling
 * moment and `phases` hold the readings before and after. Lawful moves have kind none.
 */
export function judgeLane(readings) {
  const crossings = findCrossings(readings).flatMap(crossing => judgeCrossing(readings, crossing));
  return crossings.length > 0 ? crossings : findStraddles(readings);
}
