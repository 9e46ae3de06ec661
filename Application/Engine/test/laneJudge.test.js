import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {clamp} from '../geometry.js';
import {judgeLane} from '../violations/judge/lane.js';
import {lookTimes} from '../violations/view.js';

/** From one offset to another between the seconds 2 and 5. */
const moving = (from, to) => sec => from + (to - from) * clamp((sec - 2) / 3, 0, 1);
const dashes = sec => (sec % 0.8 < 0.35 ? 1 : 0);

const readings = ({offsetAt, paintAt = () => 1, ...rest}) =>
  lookTimes(0, 8).map(sec => ({
    sec,
    offset: offsetAt(sec),
    rows: 80,
    isDriving: true,
    behind: {seenM: 4, paintedM: 4 * paintAt(sec)},
    close: {seenM: 2, paintedM: 2 * paintAt(sec)},
    unbrokenM: 4,
    twinSide: 0,
    ...rest,
  }));
const reasons = drive => judgeLane(readings(drive)).map(({reason}) => reason);

test('crossing a solid line is found from either side, at the moment it happens', () => {
  for (const side of [-1, 1]) {
    const [finding, ...others] = judgeLane(readings({offsetAt: moving(side, -side)}));
    assert.deepEqual([finding.kind, finding.reading.sec, others], ['lane', 3.5, []]);
  }
});

test('a dashed line may be crossed, and so may a double line from its dashed side', () => {
  const offsetAt = moving(-1, 1);
  assert.deepEqual(reasons({offsetAt, paintAt: dashes}), ['lawfulChange']);
  assert.deepEqual(reasons({offsetAt, twinSide: -1}), ['lawfulChange']);
  assert.deepEqual(reasons({offsetAt, twinSide: 1}), ['solidCrossing']);
});

test('a change made where the solid line has ended is lawful', () => {
  const paintAt = sec => (sec < 2.8 ? 1 : dashes(sec));
  assert.deepEqual(reasons({offsetAt: moving(-1, 1), paintAt}), ['lawfulChange']);
});

test('in a queue, paint no longer than a dash proves nothing', () => {
  const queue = {offsetAt: moving(-1, 1), isDriving: false};
  assert.deepEqual(reasons({...queue, unbrokenM: 6}), ['lawfulChange']);
  assert.deepEqual(reasons({...queue, unbrokenM: 14}), ['solidCrossing']);
});

test('a tyre on the line, a distant vehicle and a box that jumps accuse nobody', () => {
  assert.deepEqual(reasons({offsetAt: moving(-1, -0.35)}), []);
  assert.deepEqual(reasons({offsetAt: moving(-1, 1), rows: 22}), []);
  assert.deepEqual(reasons({offsetAt: sec => (sec < 6 ? -1 : 0.1)}), []);
});

test('a vehicle first seen on the line counts only if most of it then goes over', () => {
  assert.deepEqual(reasons({offsetAt: moving(-0.4, 1)}), ['solidCrossing']);
  assert.deepEqual(reasons({offsetAt: moving(0.2, 1)}), []);
});

test('driving astride a solid line is reported, but standing on one is not', () => {
  assert.deepEqual(reasons({offsetAt: () => 0.1}), ['straddling']);
  assert.deepEqual(reasons({offsetAt: () => 0.1, isDriving: false, unbrokenM: 20}), []);
});

test('no lane change over any pattern of dashes is a violation', () => {
  const between = (min, max) => fc.double({min, max, noNaN: true});
  fc.assert(
    fc.property(between(0.25, 1.5), between(0.2, 0.5), between(0, 1), (period, painted, phase) => {
      const paintAt = sec => ((sec / period + phase) % 1 < painted ? 1 : 0);
      return judgeLane(readings({offsetAt: moving(1, -1), paintAt})).every(
        ({kind}) => kind === 'none',
      );
    }),
    {seed: 5},
  );
});
