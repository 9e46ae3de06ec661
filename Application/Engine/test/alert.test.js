import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {judgeFrame, suspension, UNWATCHED} from '../live/alert.js';

const SEEDED = {seed: 6, numRuns: 200};

/** Frames at 3 to 15 a second, each gap up to 30% off, with a jitter of −1 to 1. */
const frames = fc
  .tuple(
    fc.integer({min: 3, max: 15}),
    fc.infiniteStream(fc.noBias(fc.integer({min: -100, max: 100}))),
  )
  .map(([fps, numbers]) => {
    const noise = () => numbers.next().value / 100;
    const all = [];
    for (let sec = 0; sec < 14; sec += (1 + 0.3 * noise()) / fps) all.push({sec, jitter: noise()});
    return all;
  });
const forAnyFrames = check => fc.assert(fc.property(frames, check), SEEDED);
const evenFrames = (gapSec, fromSec = 0) =>
  Array.from({length: 14 / gapSec}, (_, index) => ({sec: fromSec + index * gapSec}));

const growing =
  (share, fromSec = 0, toSec = Infinity) =>
  ({sec}) => ({
    height: 40 * Math.exp(share * Math.max(0, Math.min(sec, toSec) - fromSec)),
  });

function alertsOf(all, leadAt, {fixAt = sec => ({sec, kmh: 40}), early} = {}) {
  let state = UNWATCHED;
  return all.flatMap(frame => {
    const lead = {id: 1, isOnCourse: true, ...leadAt(frame)};
    state = judgeFrame(state, {sec: frame.sec, lead, fix: fixAt(frame.sec), early});
    return state.alert ? frame.sec : [];
  });
}

test('steady growth alerts after 1.5 s, and again only after 5 s, at any pace of frames', () => {
  forAnyFrames(all => {
    const [first, second] = alertsOf(all, growing(0.16));
    assert.equal(first, all.find(({sec}) => sec >= 1.499).sec);
    assert.equal(second, all.find(({sec}) => sec - first >= 5).sec);
  });
});

test('growth that begins between two 300 ms pictures alerts within 2 s', () => {
  for (let fromSec = 3; fromSec < 3.3; fromSec += 0.02) {
    for (const share of [0.2, 0.3, 0.5]) {
      const afterSec = alertsOf(evenFrames(0.3), growing(share, fromSec))[0] - fromSec;
      assert.ok(afterSec > 1.35 && afterSec <= 2, `${afterSec} s at ${share}`);
    }
  }
});

test('growth that is too slow, too brief or off our course raises nothing', () => {
  forAnyFrames(all => {
    assert.deepEqual(alertsOf(all, growing(0.14)), []);
    assert.deepEqual(alertsOf(all, growing(0.22, 3, 4.2)), []);
    assert.deepEqual(
      alertsOf(all, frame => ({...growing(0.5)(frame), isOnCourse: false})),
      [],
    );
  });
});

test('jitter raises nothing, and hides no approach', () => {
  const shaken = (amount, leadAt) => frame => ({
    height: leadAt(frame).height * (1 + amount * frame.jitter),
  });
  forAnyFrames(all => {
    assert.deepEqual(alertsOf(all, shaken(0.1, growing(0))), []);
    assert.deepEqual(alertsOf(all, shaken(0.04, growing(0)), {early: true}), []);
    assert.ok(alertsOf(all, shaken(0.02, growing(0.35)))[0] < 2);
  });
});

test('a change of lead, or a long gap, restarts the timer; a wiper’s pass does not', () => {
  const firstAlert = change =>
    alertsOf(evenFrames(0.25), frame => ({...growing(0.3)(frame), ...change(frame.sec)}))[0];
  assert.equal(
    firstAlert(sec => ({id: sec < 1 ? 1 : 2})),
    2.5,
  );
  assert.equal(
    firstAlert(sec => sec > 0.5 && sec < 2 && {height: null}),
    3.5,
  );
  assert.equal(
    firstAlert(sec => sec === 1 && {height: null}),
    1.5,
  );
});

test('alerts are suspended below 20 km/h and without a fresh speed', () => {
  const fixes = {
    slow: sec => ({sec, kmh: 19.9}),
    noSpeed: sec => ({sec, kmh: null}),
    noFix: sec => ({sec: sec - 3.01, kmh: 60}),
  };
  for (const [reason, fixAt] of Object.entries(fixes)) {
    assert.equal(suspension(fixAt(9), 9), reason);
    assert.deepEqual(alertsOf(evenFrames(0.25), growing(0.3), {fixAt, early: true}), []);
  }
  assert.equal(suspension(null, 9), 'noFix');
  assert.equal(suspension({sec: 6, kmh: 20}, 9), null);
});

test('30 m behind a car that brakes at 0.3 g from 72 km/h, the earlier alert leaves 2.4 s', () => {
  const [brakeSec, decel] = [3, 0.3 * 9.81];
  const impactSec = brakeSec + Math.sqrt((2 * 30) / decel);
  const braking = ({sec}) => ({
    height: 750 / (30 - (decel * Math.max(0, sec - brakeSec) ** 2) / 2),
  });
  const secondsLeft = (all, early) =>
    impactSec -
    alertsOf(
      all.filter(({sec}) => sec < impactSec),
      braking,
      {fixAt: sec => ({sec, kmh: 72}), early},
    )[0];

  assert.ok(Math.abs(secondsLeft(evenFrames(0.2, 0.1), false) - 1.6) < 0.1);
  forAnyFrames(all => assert.ok(secondsLeft(all, true) >= 2.4));
});

test('the earlier alert adds nothing when closing at a constant speed', () => {
  const closing = ({sec}) => ({height: 750 / (60 - 4 * sec)});
  const [usual, earlier] = [false, true].map(early => alertsOf(evenFrames(0.2), closing, {early}));
  assert.equal(usual.length, 1);
  assert.deepEqual(earlier, usual);
});

test('a clock that is set back does not silence the warning', () => {
  const all = [...evenFrames(0.25, 100).slice(0, 8), ...evenFrames(0.25).slice(0, 8)];
  assert.deepEqual(
    alertsOf(all, ({sec}) => growing(0.3)({sec: sec % 100})),
    [101.5, 1.5],
  );
});
