import {best, between, shareOf} from '../numbers.js';
import {pathOf} from '../scene/buildScene.js';
import {lineAt} from '../scene/laneLines.js';
import {isMeasurable, readAgainstLine} from '../scene/laneReadings.js';
import {readAgainstStopLine} from '../scene/stopReadings.js';
import {MIN_JUDGED_LOOKS, scaleBox} from '../view.js';
import {judgeLane} from './lane.js';
import {judgeRedLight} from './redLight.js';

const LINE_POINTS = 8;
const MIN_CLEAR_SCORE = 0.3;
// How long after a lawful entry a vehicle may still be leaving the junction.
const LEAVING_SEC = 5;

const round = value => Math.round(100 * value) / 100;

function pointsOf({line, foot}) {
  if (!line) return [];
  if (!line.strokes) {
    return [line.plainest.left, line.plainest.right].map(x => ({x, y: line.plainest.bottom}));
  }
  const bottom = Math.max(foot.row, ...line.strokes.map(({to}) => to));
  return Array.from({length: LINE_POINTS + 1}, (_, step) => {
    const y = foot.row + ((bottom - foot.row) * step) / LINE_POINTS;
    return {x: lineAt(line, y), y};
  });
}

/** A few moments from each phase of a finding, in order of time. */
const witnessesOf = (phases, scale) =>
  phases
    .flatMap((readings, phase) =>
      [0.15, 0.5, 0.85].map(share => {
        const {sec, foot} = readings[Math.floor(share * readings.length)];
        return {phase, sec, box: scaleBox(foot.box, 1 / scale)};
      }),
    )
    .sort((a, b) => a.sec - b.sec);

/** A finding as plain data. `marks` go on its still; `witnesses` are the boxes that it rests on. */
function describe({kind, reason, score, fromSec, toSec, reading, lamp, phases = []}, {scale}) {
  return {
    kind,
    reason,
    score: round(score),
    sec: reading.sec,
    fromSec: round(fromSec),
    toSec: round(toSec),
    witnesses: witnessesOf(phases, scale),
    marks: {
      vehicle: scaleBox(reading.foot.box, 1 / scale),
      line: pointsOf(reading).map(({x, y}) => ({x: x / scale, y: y / scale})),
      lamp: lamp && scaleBox(lamp.box, 1 / scale),
    },
  };
}

function judgePath({view, laneLines, stopLines, signals}, path) {
  const measurable = path.filter(isMeasurable);
  const atLines = stopLines
    .flatMap(line => judgeRedLight(readAgainstStopLine(path, line), signals, path[0].sec))
    .sort((a, b) => a.fromSec - b.fromSec);
  // Who entered a junction lawfully may leave it over the far crossing on any light.
  const isWayOut = ({kind, fromSec}) =>
    kind === 'redLight' &&
    atLines.some(
      entry =>
        entry.reason === 'notRed' &&
        entry.fromSec < fromSec - 1 &&
        fromSec < entry.toSec + LEAVING_SEC,
    );
  return [
    ...laneLines.flatMap(line => judgeLane(readAgainstLine(measurable, line, view))),
    ...atLines.filter(finding => !isWayOut(finding)),
  ];
}

/** Its score is the share of the vehicle's time in view in which there was anything to judge by. */
function acquittal(path) {
  const couldBeJudged = foot => isMeasurable(foot) && foot.frame.lines.length > 0;
  const score = 0.9 * shareOf(path, couldBeJudged);
  const isBrief = path.filter(isMeasurable).length < MIN_JUDGED_LOOKS;
  const reason = score >= MIN_CLEAR_SCORE ? 'nothingSeen' : 'unclear';
  const foot = best(path, each => each.width * (couldBeJudged(each) ? 1 : 0.01));
  return {
    kind: 'none',
    reason: isBrief ? 'tooBrief' : reason,
    score,
    fromSec: foot.sec,
    toSec: foot.sec,
    reading: {sec: foot.sec, foot},
  };
}

/**
 * All that can be said for and against the vehicle with these `tracks` ({id, fromSec, toSec}), as
 * `{kind, reason, score, sec, fromSec, toSec, marks, witnesses}`.
 */
export function judgeVehicle(scene, tracks) {
  const paths = tracks
    .map(({id, fromSec, toSec}) => between(pathOf(scene, id), fromSec, toSec))
    .filter(({length}) => length > 0);
  if (paths.length === 0) return [];
  const innocent = acquittal(paths.flat());
  const findings = paths
    .flatMap(path => judgePath(scene, path))
    .filter(({kind}) => kind !== 'none' || innocent.reason === 'nothingSeen');
  return [innocent, ...findings].map(finding =>
    describe({score: innocent.score, ...finding}, scene.view),
  );
}
