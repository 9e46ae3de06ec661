import assert from 'node:assert/strict';
import test from 'node:test';
import {ALWAYS_FREE, freeStatus, hoursSchema, isFreeNow} from '../index.js';

process.env.TZ = 'Europe/Berlin';

// 4 January 2027 is a Monday.
const on = (weekday, hour, minute = 0) => new Date(2027, 0, 3 + weekday, hour, minute);
const nightsAndWeekends = [
  {days: [1, 2, 3, 4, 5, 7], from: '20:00', to: '08:00'},
  {days: [6, 7], from: '00:00', to: '24:00'},
];

test('a spot without hours is neither free nor closed', () => {
  assert.equal(isFreeNow(null), null);
  assert.deepEqual(freeStatus(null), {free: null, changesAt: null});
});

test('always free never changes', () => {
  assert.deepEqual(freeStatus(ALWAYS_FREE, on(7, 23, 59)), {free: true, changesAt: null});
});

test('a period includes its start and excludes its end, across midnight and the week', () => {
  const times = [on(1, 7, 59), on(1, 8), on(1, 19, 59), on(1, 20)];
  assert.deepEqual(
    times.map(time => isFreeNow(nightsAndWeekends, time)),
    [true, false, false, true],
  );
});

test('touching periods count as one', () => {
  assert.deepEqual(freeStatus(nightsAndWeekends, on(5, 21)), {free: true, changesAt: on(8, 8)});
  assert.deepEqual(freeStatus(nightsAndWeekends, on(3, 12)), {free: false, changesAt: on(3, 20)});
});

test('the next change keeps its wall-clock time when the clocks go forward', () => {
  const {changesAt} = freeStatus(nightsAndWeekends, new Date(2027, 2, 27, 12));
  assert.deepEqual(changesAt, new Date(2027, 2, 29, 8));
});

test('empty and impossible periods are refused', () => {
  const valid = change => hoursSchema.safeParse([{...ALWAYS_FREE[0], ...change}]).success;
  assert.equal(valid({}), true);
  for (const change of [{days: []}, {days: [0]}, {from: '24:00'}, {to: '00:00'}, {to: '9:00'}]) {
    assert.equal(valid(change), false, JSON.stringify(change));
  }
});
