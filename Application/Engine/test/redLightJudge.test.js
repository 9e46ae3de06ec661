import assert from 'node:assert/strict';
import {test} from 'node:test';
import {conclude} from '../violations/judge/conclude.js';
import {judgeRedLight} from '../violations/judge/redLight.js';
import {findSignals} from '../violations/scene/signals.js';
import {lookTimes} from '../violations/view.js';

/** At 8 m/s; the nose reaches the line at 3 s. */
const driving = sec => 8 * (sec - 3) - 4.5;
const stoppingAt = metres => sec => Math.min(metres, driving(sec));

const lamp = (colour, {fromSec = 0, toSec = 10, elevation = 0.17} = {}) =>
  lookTimes(fromSec, toSec).map(sec => ({sec, colour, elevation}));

function reasons(signals, {pastAt = driving, ...rest} = {}) {
  const readings = lookTimes(2.5, 10).map(sec => ({
    sec,
    pastM: pastAt(sec),
    clearM: pastAt(sec) - 5,
    lineM: 10,
    size: 800 / (12 + pastAt(sec)),
    isLineSeen: true,
    isOnOurWay: true,
    hasCrossing: true,
    ...rest,
  }));
  return judgeRedLight(readings, signals, 2.5).map(({reason}) => reason);
}

test('passing the line and carrying on under a steady red is found, even if the lamp flickers', () => {
  assert.deepEqual(reasons([lamp('red')]), ['ranRed']);
  assert.deepEqual(reasons([lamp('red').filter((_, index) => index % 5 > 0)]), ['ranRed']);
});

test('the light must be red from before the nose reaches the line until the vehicle has gone', () => {
  assert.deepEqual(reasons([lamp('green')]), ['notRed']);
  assert.deepEqual(reasons([lamp('red', {fromSec: 3.2})]), ['notRed']);
  assert.deepEqual(reasons([lamp('red', {toSec: 3})]), ['notRed']);
  assert.deepEqual(reasons([lamp('red').filter(({sec}) => sec % 1 < 0.5)]), ['notRed']);
});

test('a green beside the red acquits, but that of the next junction does not', () => {
  assert.deepEqual(reasons([lamp('red'), lamp('green')]), ['notRed']);
  assert.deepEqual(reasons([lamp('red'), lamp('green', {elevation: 0.05})]), ['ranRed']);
});

test('the red of the next junction does not govern this line', () => {
  assert.deepEqual(reasons([lamp('red', {elevation: 0.05})]), []);
});

test('a vehicle that waits, even past the line or in the junction, has not run the light', () => {
  assert.deepEqual(reasons([lamp('red')], {pastAt: stoppingAt(-5)}), ['waitedAtRed']);
  assert.deepEqual(reasons([lamp('red')], {pastAt: stoppingAt(3)}), ['waitedAtRed']);
  assert.deepEqual(reasons([lamp('red')], {pastAt: stoppingAt(13)}), []);
});

test('cross traffic, oncoming traffic and a vehicle that we follow through are not accused', () => {
  assert.deepEqual(reasons([lamp('red')], {isOnOurWay: false}), []);
  assert.deepEqual(reasons([lamp('red')], {pastAt: sec => 50 - 6 * sec}), []);
  assert.deepEqual(reasons([lamp('red')], {size: 100}), []);
});

test('tail lights and pedestrian signals do not hang where our signals do', () => {
  const at = (x, y) => ({colour: 'red', box: {x, y, w: 8, h: 8}});
  const [overhead, tailLight, pedestrian] = [at(500, 150), at(500, 262), at(640, 220)];
  const frame = {sec: 0, horizon: {x: 480, y: 270}, lamps: [overhead, tailLight, pedestrian]};
  assert.deepEqual(
    findSignals(frame, {width: 960, height: 540}).map(({box}) => box),
    [overhead.box],
  );
});

test('one move gives one finding, and a doubted one gives none', () => {
  const crossing = {
    kind: 'lane',
    reason: 'solidCrossing',
    sec: 3,
    fromSec: 2,
    toSec: 4,
    score: 0.7,
  };
  const innocent = {kind: 'none', reason: 'nothingSeen', score: 0.9};
  const surer = {...crossing, fromSec: 2.3, score: 0.8};
  const later = {...crossing, sec: 13, fromSec: 12, toSec: 14};
  assert.deepEqual(conclude([innocent, later, crossing, surer]), [surer, later]);
  const [verdict, ...others] = conclude([innocent, {...crossing, isDoubted: true}]);
  assert.deepEqual([verdict.kind, verdict.reason, others], ['none', 'doubted', []]);
});
