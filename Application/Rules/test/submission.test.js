import assert from 'node:assert/strict';
import test from 'node:test';
import {checkSubmission, nextStatus, SPOT_STATUSES, spotFormSchema} from '../index.js';

const [A, B, C] = ['0000000000000000', 'ffff000000000000', '0000ffff00000000'];
const fields = {lat: 30, lng: 120, description: 'a'.repeat(30), freeConditions: 'Always'};
const photos = (...hashes) => hashes.map((pHash, id) => ({id, pHash, capturedInApp: true}));
const check = changes => checkSubmission({...fields, photos: photos(A, B, C), ...changes});

test('thirty characters and three distinct photos earn the reward', () => {
  assert.equal(check().rewardEligible, true);
  assert.equal(check({description: `${'a'.repeat(29)}!`}).rewardEligible, false);
  assert.equal(check({photos: photos(A, B)}).rewardEligible, false);
});

test('eight bits apart is a duplicate and nine is not', () => {
  assert.deepEqual(check({photos: photos(A, B, '00000000000000ff')}).duplicatePhotoIds, [2]);
  assert.equal(check({photos: photos(A, B, '00000000000000ff')}).rewardEligible, false);
  assert.equal(check({photos: photos(A, B, '00000000000001ff')}).rewardEligible, true);
});

test('a fourth, duplicate photo is flagged and does not disqualify', () => {
  const result = check({photos: photos(A, A, B, C)});
  assert.deepEqual([result.rewardEligible, result.duplicatePhotoIds], [true, [1]]);
});

test('a photo that resembles two distinct ones does not hide them', () => {
  const result = check({photos: photos(A, '000000000000003f', '0000000000003f00', B)});
  assert.deepEqual([result.rewardEligible, result.duplicatePhotoIds], [true, [0]]);
});

test('a gallery photo makes the submission ordinary', () => {
  const gallery = {id: 'g', pHash: '00000000ffff0000', capturedInApp: false};
  const result = check({photos: [...photos(A, B, C), gallery]});
  assert.deepEqual([result.canSubmit, result.rewardEligible], [true, false]);
  assert.deepEqual(result.galleryPhotoIds, ['g']);
});

test('the basics are named when missing', () => {
  const empty = {lat: null, description: 'Free 2h lot!!! 😊', freeConditions: '\u3164', photos: []};
  assert.deepEqual(check(empty).missing, ['location', 'description', 'freeConditions', 'photos']);
  assert.equal(check({lat: 0, lng: 0}).canSubmit, true);
});

test('the form reports the same basics, as keys to translate', () => {
  const {error} = spotFormSchema.safeParse({lng: 181, description: 'short', freeConditions: ' '});
  assert.deepEqual(
    error.issues.map(({path, message}) => `${path}:${message}`),
    ['lat:required', 'lng:outOfRange', 'description:tooShort', 'freeConditions:required'],
  );
});

test('a spot moves only along the listed transitions', () => {
  const actions = ['edit', 'submit', 'withdraw', 'approve', 'reject', 'hide', 'unhide'];
  const moves = SPOT_STATUSES.flatMap(status =>
    actions.flatMap(action => nextStatus(status, action) ?? []).map(next => `${status}>${next}`),
  );
  assert.deepEqual(moves, [
    'draft>draft',
    'draft>pending',
    'pending>withdrawn',
    'pending>approved',
    'pending>rejected',
    'approved>hidden',
    'hidden>approved',
    'withdrawn>draft',
  ]);
});
