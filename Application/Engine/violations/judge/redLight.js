// What a vehicle did at one stop line, from the readings of scene/stopReadings.js and the signals.
import {best, between, median, splitWhere} from '../numbers.js';
import {LOOKS_PER_SEC} from '../view.js';

// We see a vehicle's rear, but the law looks at its nose.
const VEHICLE_LENGTH_M = 4.5;
const MAX_CREEP_SEC = 3;
// How long the light must have been red before the nose reached the line. Longer when we did not
// see that moment, and longest for a line so far off that it may be the junction's way out.
const RED_BEFORE_SEC = {seen: 0.4, unseen: 1, farLine: 4};
const NEAR_LINE_M = 11;
const MAX_LINE_M = 20;
const JUST_APPEARED_SEC = 0.6;
// Beyond any overshoot, bicycle box or creep.
const CARRIED_ON_M = {pastLine: 11, clearOfPaint: 4};
const MAX_LEAVING_SEC = 6;
const WAITING = {sec: 1.5, metres: 0.7, size: 0.93};
// A signal's distance follows from its elevation. One much beyond the line is another junction's.
const SIGNAL_ABOVE_CAMERA_M = 4.2;
const MAX_SIGNAL_BEYOND_LINE_M = 50;
// Words and sunlit strips on the road can pass for a stop line. A driver who stops at the real one
// stays short of the signal, so the vehicle must be seen to get about that far.
const REACHED_SHARE = 0.8;
const MIN_RED_SHARE = 0.7;
const RED_END_SLACK_SEC = 0.25;
const MAX_GAP_SEC = 0.75;
const MAX_SPEED_MPS = 35;
// It must draw away from us: if we drive through as well, the light was most likely not ours.
const MAX_SIZE_LEFT = 0.8;

/** The sightings of one lamp that is red throughout, or undefined; any fair green overrules it. */
export function redThroughout(signals, fromSec, toSec) {
  const lit = signals.map(lamp => between(lamp, fromSec, toSec)).filter(({length}) => length >= 3);
  const heightOf = lamp => median(lamp.map(({elevation}) => elevation));
  const red = best(
    lit.filter(
      lamp =>
        lamp[0].colour === 'red' &&
        lamp[0].sec - fromSec <= RED_END_SLACK_SEC &&
        toSec - lamp.at(-1).sec <= RED_END_SLACK_SEC &&
        lamp.length >= MIN_RED_SHARE * (toSec - fromSec) * LOOKS_PER_SEC,
    ),
    heightOf,
  );
  const overrules = lamp => lamp[0].colour === 'green' && heightOf(lamp) > heightOf(red) / 2;
  return red && !lit.some(overrules) ? red : undefined;
}

/** The first reading from which the vehicle stays where it is. */
const findWait = readings =>
  readings.find(({sec, pastM, size}) => {
    const later = readings.find(other => other.sec >= sec + WAITING.sec);
    return (
      later && Math.abs(later.pastM - pastM) < WAITING.metres && later.size > WAITING.size * size
    );
  });

/** The vehicle's way over the line: when its `nose` and `rear` reached it, and when it was `gone`. */
function findPassage(readings) {
  const runs = splitWhere(
    readings,
    (a, b) =>
      b.sec - a.sec > MAX_GAP_SEC ||
      Math.abs(b.pastM - a.pastM) > 2 + MAX_SPEED_MPS * (b.sec - a.sec),
  );
  for (const run of runs) {
    const before = run.filter(each => each.clearM < -1 && each.isLineSeen && each.isOnOurWay);
    if (before.length < 3) continue;
    const gone = run.find(
      ({sec, pastM, clearM}) =>
        sec > before.at(-1).sec &&
        pastM >= CARRIED_ON_M.pastLine &&
        clearM >= CARRIED_ON_M.clearOfPaint,
    );
    if (!gone || gone.sec - before.at(-1).sec > MAX_LEAVING_SEC) continue;
    const reaches = metres => run.find(({sec, pastM}) => sec >= before[0].sec && pastM >= metres);
    return {run, nose: reaches(-VEHICLE_LENGTH_M), rear: reaches(0), gone};
  }
  return undefined;
}

/** From when the light must have been red, or null if the vehicle's entry cannot be dated. */
function redNeededFrom({run, nose, rear}, appearedSec) {
  const isEntrySeen = nose.pastM < -VEHICLE_LENGTH_M / 2;
  const nearestM = Math.min(...run.map(({lineM}) => lineM));
  if (nearestM > MAX_LINE_M) return null;
  if (nose.pastM >= 0 && nose.sec - appearedSec > JUST_APPEARED_SEC) return null;
  const usualSec = isEntrySeen ? RED_BEFORE_SEC.seen : RED_BEFORE_SEC.unseen;
  const leadSec = nearestM > NEAR_LINE_M ? RED_BEFORE_SEC.farLine : usualSec;
  return Math.max(nose.sec, rear.sec - MAX_CREEP_SEC) - leadSec;
}

function judgePassage(passage, signals, appearedSec) {
  const {run, nose, rear, gone} = passage;
  const fromSec = redNeededFrom(passage, appearedSec);
  const red = fromSec !== null && redThroughout(signals, fromSec, gone.sec);
  const span = {fromSec: nose.sec, toSec: gone.sec};
  const reading = run.find(({sec, pastM, clearM}) => sec >= rear.sec && pastM + clearM >= 0);
  if (!red) return signals.length > 0 ? [{...span, kind: 'none', reason: 'notRed', reading}] : [];

  const lamp = best(red, ({sec}) => -Math.abs(sec - reading.sec));
  const signalPastM = SIGNAL_ABOVE_CAMERA_M / lamp.elevation - reading.lineM;
  const onwards = run.filter(({sec}) => sec >= rear.sec);
  const reachedM = Math.max(...onwards.map(({pastM}) => pastM));
  const wait = findWait(onwards.filter(({sec}) => sec >= gone.sec));
  const carriedOn =
    reachedM >= REACHED_SHARE * signalPastM &&
    !(wait?.pastM * REACHED_SHARE < signalPastM) &&
    gone.size <= MAX_SIZE_LEFT * nose.size;
  if (signalPastM > MAX_SIGNAL_BEYOND_LINE_M || !carriedOn) return [];

  const passing = between(run, nose.sec, gone.sec);
  const phases = splitWhere(passing, ({sec}) => sec === reading.sec);
  const redShare = Math.min(1, red.length / ((gone.sec - fromSec) * LOOKS_PER_SEC));
  const score =
    redShare *
    (0.65 + 0.15 * run.some(({hasCrossing}) => hasCrossing) + 0.1 * (reachedM >= signalPastM));
  return [
    {
      ...span,
      kind: 'redLight',
      reason: 'ranRed',
      score,
      reading,
      lamp,
      phases,
    },
  ];
}

function judgeWaiting(readings, signals) {
  const reading = findWait(
    readings.filter(each => each.isOnOurWay && each.isLineSeen && each.clearM < 1),
  );
  const span = reading && {fromSec: reading.sec, toSec: reading.sec + WAITING.sec};
  const red = span && redThroughout(signals, span.fromSec, span.toSec);
  return red ? [{...span, kind: 'none', reason: 'waitedAtRed', reading, lamp: red[0]}] : [];
}

/** Findings as in judgeLane, with the `lamp`. `appearedSec` is when the vehicle came into view. */
export function judgeRedLight(readings, signals, appearedSec) {
  const passage = findPassage(readings);
  return passage ? judgePassage(passage, signals, appearedSec) : judgeWaiting(readings, signals);
}
