import assert from 'node:assert/strict';
import {test} from 'node:test';
import {quotaMonth, usesLeft} from '../index.js';

test('the month turns at local midnight', () => {
  assert.equal(quotaMonth(new Date(2027, 0, 31, 23, 59, 59)), '2027-01');
  assert.equal(quotaMonth(new Date(2027, 1, 1, 0, 0, 0)), '2027-02');
});

test('three uses are free, and the count never goes below zero', () => {
  assert.deepEqual([0, 1, 3, 5].map(usesLeft), [3, 2, 0, 0]);
});
