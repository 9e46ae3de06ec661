import assert from 'node:assert/strict';
import test from 'node:test';
import {insertReward} from '../db/entitlementStore.js';
import {assertConsecutiveMonths, outcome, SPOT_EXAMPLE, startTestServer} from './support/server.js';

const {api, pool, count} = await startTestServer();
const moderator = await api.moderatorToken();

const approve = ({id, revision}) =>
  outcome(
    api.call('POST', `/moderation/spots/${id}/approve`, {token: moderator, body: {revision}}),
  );
const rewardsOf = async author => (await api.ask('GET', '/entitlements', author)).entitlements;
const twenty = task => Promise.all(Array.from({length: 20}, task));

async function pendingSpot(fields) {
  const author = await api.signIn();
  return {author, spot: await api.submitSpot(author.token, fields)};
}

test('the first approval grants one calendar month, and unhiding nothing', async () => {
  const {author, spot} = await pendingSpot();
  const approved = await api.approve(spot.id);
  assertConsecutiveMonths([approved.reward], 1);
  assert.equal(approved.reward.startsAt, approved.spot.firstApprovedAt);

  await api.hide(spot.id);
  const shown = (await api.unhide(spot.id)).spot;
  assert.deepEqual(
    [shown.status, shown.firstApprovedAt, shown.rewardGranted, shown.rejectReason],
    ['approved', approved.spot.firstApprovedAt, true, null],
  );
  assert.deepEqual(await rewardsOf(author), [approved.reward]);
  await assert.rejects(
    insertReward(pool, {...approved.reward, startsAt: new Date(), endsAt: new Date()}),
    {
      code: 'ER_DUP_ENTRY',
    },
  );
});

test('an ordinary spot earns nothing, even when a correction later lengthens it', async () => {
  const {author, spot} = await pendingSpot({description: 'Free kerb, 4 cars'});
  const {revision} = (await api.approve(spot.id)).spot;
  const body = {spotId: spot.id, type: 'correction', text: 'More detail'};
  const {report} = await api.ask('POST', '/reports', {...author, body});
  await api.moderate('POST', `/reports/${report.id}/apply`, {revision, changes: SPOT_EXAMPLE});
  await api.hide(spot.id);
  assert.equal((await api.unhide(spot.id)).spot.rewardEligible, false);
  assert.deepEqual(await rewardsOf(author), []);
});

test('an approval of a revision that has since changed fails', async () => {
  const {author, spot} = await pendingSpot();
  await api.ask('POST', `/spots/${spot.id}/withdraw`, author);
  await api.ask('PUT', `/spots/${spot.id}`, {...author, body: {...SPOT_EXAMPLE, lat: 1}});
  await api.ask('POST', `/spots/${spot.id}/submit`, author);
  assert.equal(await approve(spot), '409 staleRevision');
  assert.deepEqual(await rewardsOf(author), []);
});

test('an approval that fails at its last step leaves no reward', async () => {
  const {author, spot} = await pendingSpot();
  await pool.query('RENAME TABLE moderation_log TO away');
  const failed = await approve(spot);
  await pool.query('RENAME TABLE away TO moderation_log');
  assert.deepEqual([failed, await rewardsOf(author)], ['500 internal', []]);
  assert.equal(await approve(spot), '200');
});

test('twenty simultaneous approvals of one spot give one reward', async () => {
  const {author, spot} = await pendingSpot();
  const outcomes = await twenty(() => approve(spot));
  assert.deepEqual(outcomes.sort(), ['200', ...Array(19).fill('409 invalidState')]);
  assertConsecutiveMonths(await rewardsOf(author), 1);
});

test('twenty spots of one author approved at once give twenty consecutive months', async () => {
  const author = await api.signIn();
  const spots = await twenty(() => api.submitSpot(author.token));
  assert.deepEqual(await Promise.all(spots.map(approve)), Array(20).fill('200'));
  assertConsecutiveMonths(await rewardsOf(author), 20);
});

async function stateOf(author, spot) {
  const {status} = (await api.ask('GET', `/spots/${spot.id}`, author)).spot;
  return `${status} with ${(await rewardsOf(author)).length}`;
}

const RACES = {
  withdrawal: {
    rival: (author, spot) => outcome(api.call('POST', `/spots/${spot.id}/withdraw`, author)),
    state: stateOf,
    endings: ['200, 409 invalidState, approved with 1', '409 invalidState, 200, withdrawn with 0'],
  },
  ban: {
    rival: async author => (await api.ban(author.user.id)).user.banned,
    state: stateOf,
    endings: ['200, true, approved with 1', '409 invalidState, true, rejected with 0'],
  },
  deletion: {
    rival: author => outcome(api.call('DELETE', '/me', author)),
    state: async ({user}, {id}) =>
      (await count('spots', {id})) + (await count('entitlements', {user_id: user.id})),
    endings: ['200, 204, 0', '404 notFound, 204, 0'],
  },
};

for (const [name, {rival, state, endings}] of Object.entries(RACES)) {
  test(`an approval racing a ${name} ends as if one came first`, async () => {
    for (let round = 0; round < 8; round++) {
      const {author, spot} = await pendingSpot();
      const headStart = round % 2 ? rival(author, spot) : null;
      const answers = await Promise.all([approve(spot), headStart ?? rival(author, spot)]);
      const ending = [...answers, await state(author, spot)].join(', ');
      assert.ok(endings.includes(ending), ending);
    }
  });
}
