import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createGimbalController,
  DEFAULT_STEERING,
  LOST_SEC,
  SENSITIVITY,
  STOPPED,
  topSpeedOf,
} from '../live/gimbalController.js';
import {runRig} from './support/gimbalRig.js';

// 4% of the picture's width.
const CENTRED = 0.05;
const LEVELS = Array.from({length: SENSITIVITY.max}, (_, index) => index + 1);

const inCorner = () => [{pan: 0.45, tilt: -0.3}];
const offCentre = ({error}) => Math.max(Math.abs(error.pan), Math.abs(error.tilt));
const centredBy = trace => trace.findLast(point => offCentre(point) > CENTRED).sec;
const overshoot = (trace, fromSec = 0) =>
  Math.max(...trace.filter(({sec}) => sec >= fromSec).map(({error}) => -error.pan));
const isStill = ({command}) => command.pan === 0 && command.tilt === 0;

const pictureOf = (sec, ...boxes) => ({sec, width: 640, height: 480, boxes});
const boxAt = (x, side = 60) => ({x: x - side / 2, y: 240 - side / 2, w: side, h: side});

test('at 3 frames a second and 400 ms of delay, a target is centred within 2 s', () => {
  assert.ok(centredBy(runRig(inCorner)) < 2);
  assert.ok(centredBy(runRig(inCorner, {jitterPixels: 6})) < 2);
});

test('no sensitivity oscillates or passes its top speed, and a higher one is never slower', () => {
  const times = LEVELS.map(sensitivity => {
    const trace = runRig(inCorner, {steering: {sensitivity}});
    assert.ok(overshoot(trace) < 0.01);
    assert.ok(trace.every(({command}) => command.pan >= 0 && command.tilt <= 0));
    assert.ok(trace.every(({command}) => command.pan <= topSpeedOf(sensitivity)));
    assert.ok(isStill(trace.at(-1)));
    return centredBy(trace);
  });
  assert.deepEqual(
    times,
    times.toSorted((a, b) => b - a),
  );
  assert.ok(times[0] > 1.5 * times.at(-1));
});

test('it settles with another lens, sluggish motors, a late shutter or fast frames', () => {
  const rigs = [
    {focal: 384},
    {focal: 640},
    {lagSec: 0.2},
    {shutterSec: 0.2},
    {fps: 15, delaySec: 0.1},
  ];
  for (const rig of rigs) {
    for (const sensitivity of LEVELS) {
      const trace = runRig(inCorner, {...rig, steering: {sensitivity}});
      assert.ok(
        centredBy(trace) < 3.6 && overshoot(trace, 2.5) < CENTRED && isStill(trace.at(-1)),
        JSON.stringify([rig, sensitivity]),
      );
    }
  }
});

test('it keeps up with a moving target, turning evenly between frames', () => {
  const late = runRig(sec => [{pan: 0.25 * sec, tilt: 0}]).filter(({sec}) => sec > 5.5);
  assert.ok(late.every(point => offCentre(point) < CENTRED));
  assert.ok(late.every(({command}) => Math.abs(command.pan - 0.25) < 0.03));
});

test('jitter inside the dead zone moves nothing', () => {
  assert.ok(runRig(() => [{pan: 0.005, tilt: 0}], {jitterPixels: 4}).every(isStill));
});

test('a lost target stops the motors, and is followed again when it returns', () => {
  const trace = runRig(sec => [{pan: 0.15 * sec, tilt: 0, hidden: sec > 3 && sec < 5}]);
  const during = (fromSec, toSec) => trace.filter(({sec}) => sec > fromSec && sec < toSec);
  assert.ok(!during(2, 3).some(isStill));
  assert.ok(during(3.5 + LOST_SEC, 5).every(isStill));
  assert.ok(!during(6, 8).some(isStill));
});

test('only the chosen axes turn, and inverting suits a mount that turns the other way', () => {
  const panned = runRig(inCorner, {steering: {axes: 'pan'}}).at(-1).error;
  const tilted = runRig(inCorner, {steering: {axes: 'tilt'}}).at(-1).error;
  assert.ok(Math.abs(panned.pan) < CENTRED && Math.abs(tilted.tilt) < CENTRED);
  assert.deepEqual([panned.tilt, tilted.pan], [-0.3, 0.45]);
  assert.ok(
    centredBy(runRig(inCorner, {wiring: -1, steering: {invertPan: true, invertTilt: true}})) < 2,
  );
  assert.ok(isStill(runRig(inCorner, {wiring: -1}).at(-1)));
});

test('it stays with its target when another crosses the picture', () => {
  const trace = runRig(sec => [
    {pan: 0.1, tilt: 0},
    {pan: 0.2 * sec - 0.5, tilt: 0.03},
  ]);
  assert.ok(centredBy(trace) < 2);
});

test('a chosen target is never swapped for another, though a default one is', () => {
  const [large, small] = [boxAt(500, 120), boxAt(100)];
  const [chosen, unchosen] = [createGimbalController(), createGimbalController()];
  for (const controller of [chosen, unchosen]) controller.see(pictureOf(1, small, large), 1);
  chosen.choose(small);
  assert.deepEqual([chosen.targetBox(), unchosen.targetBox()], [small, large]);

  chosen.see(pictureOf(9, large), 9);
  unchosen.see(pictureOf(9, small), 9);
  assert.deepEqual(chosen.steer(9, DEFAULT_STEERING), STOPPED);
  assert.ok(unchosen.steer(9, DEFAULT_STEERING).pan < 0);
});

test('someone too tall for the picture is framed from the head down', () => {
  const controller = createGimbalController();
  controller.see(pictureOf(1, {x: 220, y: 0, w: 200, h: 480}), 1);
  assert.ok(controller.steer(1, DEFAULT_STEERING).tilt < 0);
});
