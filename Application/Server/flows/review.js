// A moderator's decisions on spots and users. Each commits together with its line in the log.
import {nextRewardPeriod} from '@kerbsight/rules';
import {getLatestRewardEnd, insertReward} from '../db/entitlementStore.js';
import {logAction} from '../db/logStore.js';
import {transaction} from '../db/pool.js';
import {rejectPendingSpots} from '../db/spotStore.js';
import {lockUser, setBanned} from '../db/userStore.js';
import {found} from '../errors.js';
import {lockSpot} from './locks.js';
import {readyTo, transition, unchangedSince} from './transitions.js';

/** Moves a locked spot and logs it. The reason, or its absence, is what the author is shown. */
export async function decide(db, moderator, spot, action, {reason = null, ...changes} = {}) {
  const decided = await transition(db, spot, action, {...changes, rejectReason: reason});
  await logAction(db, moderator, action, {spotId: spot.id, userId: spot.authorId, note: reason});
  return decided;
}

async function grantReward(db, spot, now) {
  const period = nextRewardPeriod(await getLatestRewardEnd(db, spot.authorId), now);
  return insertReward(db, {userId: spot.authorId, spotId: spot.id, ...period});
}

export const approveSpot = ({pool}, moderator, id, {revision}) =>
  transaction(pool, async db => {
    const spot = unchangedSince(revision, readyTo('approve', await lockSpot(db, id)));
    // No status leads from approved back to pending, so this is always the first approval.
    const firstApprovedAt = new Date();
    const reward = spot.rewardEligible ? await grantReward(db, spot, firstApprovedAt) : null;
    return {spot: await decide(db, moderator, spot, 'approve', {firstApprovedAt}), reward};
  });

export const rejectSpot = ({pool}, moderator, id, {revision, reason}) =>
  transaction(pool, async db => {
    const spot = unchangedSince(revision, readyTo('reject', await lockSpot(db, id)));
    return decide(db, moderator, spot, 'reject', {reason});
  });

export const hideSpot = ({pool}, moderator, id, {reason}) =>
  transaction(pool, async db => decide(db, moderator, await lockSpot(db, id), 'hide', {reason}));

export const unhideSpot = ({pool}, moderator, id) =>
  transaction(pool, async db => decide(db, moderator, await lockSpot(db, id), 'unhide'));

export const setBan = ({pool}, moderator, userId, {banned, reason}) =>
  transaction(pool, async db => {
    const user = found(await lockUser(db, userId));
    if (user.banned === banned) return user;
    await setBanned(db, userId, banned);
    if (banned) await rejectPendingSpots(db, userId, 'authorBanned');
    await logAction(db, moderator, banned ? 'ban' : 'unban', {userId, note: reason});
    return {...user, banned};
  });
