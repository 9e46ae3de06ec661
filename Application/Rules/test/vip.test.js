import assert from 'node:assert/strict';
import test from 'node:test';
import {addCalendarMonth, isVip, nextRewardPeriod, vipStatus} from '../index.js';

process.env.TZ = 'Asia/Shanghai';
const now = new Date('2027-03-10T12:00:00Z');

test('a calendar month is added in UTC and clamped', () => {
  for (const [from, to] of [
    ['2027-01-31T20:00:00.000Z', '2027-02-28T20:00:00.000Z'],
    ['2028-01-31T00:00:00.000Z', '2028-02-29T00:00:00.000Z'],
    ['2027-02-28T23:59:59.999Z', '2027-03-28T23:59:59.999Z'],
    ['2027-12-15T08:30:00.000Z', '2028-01-15T08:30:00.000Z'],
  ]) {
    const date = new Date(from);
    assert.equal(addCalendarMonth(date).toISOString(), to);
    assert.equal(date.toISOString(), from);
  }
});

test('VIP needs a future or null end', () => {
  assert.equal(isVip([], now), false);
  assert.equal(isVip([{endsAt: now.toISOString()}], now), false);
  assert.equal(isVip([{endsAt: '2027-03-10T12:00:01Z'}], now), true);
  assert.equal(isVip([{endsAt: null}], now), true);
  assert.equal(isVip([{}, {endsAt: 'soon'}], now), false);
});

test('the status follows the entitlement that lasts longest', () => {
  const subscription = {source: 'subscription', endsAt: '2027-04-01T00:00:00Z', autoRenew: true};
  const reward = {source: 'reward', endsAt: '2027-05-01T00:00:00Z', autoRenew: false};
  assert.deepEqual(vipStatus([subscription, reward], now), {
    active: true,
    lifetime: false,
    ...reward,
  });
  assert.equal(vipStatus([reward, {source: 'legacy', endsAt: null}], now).lifetime, true);
  assert.equal(vipStatus([reward], new Date('2028-01-01')).active, false);
});

test('a reward starts at the later of now and the latest reward’s end', () => {
  assert.deepEqual(nextRewardPeriod(null, now).startsAt, now);
  assert.deepEqual(nextRewardPeriod('2027-01-01T00:00:00Z', now).startsAt, now);
  assert.deepEqual(nextRewardPeriod('2027-03-31T00:00:00Z', now), {
    startsAt: new Date('2027-03-31T00:00:00Z'),
    endsAt: new Date('2027-04-30T00:00:00Z'),
  });
});
