import {logAction} from '../db/logStore.js';
import {transaction} from '../db/pool.js';
import {closeReport, getReport, insertReport} from '../db/reportStore.js';
import {getSpot, reviseSpot} from '../db/spotStore.js';
import {ApiError, found} from '../errors.js';
import {asContributor, lockSpot} from './locks.js';
import {decide} from './review.js';
import {unchangedSince} from './transitions.js';

export const fileReport = ({pool}, user, report) =>
  asContributor(pool, user, async db => {
    const existing = await getReport(db, report.id);
    if (existing && existing.userId !== user.id) throw new ApiError('idTaken');
    if (existing) return {report: existing, created: false};
    const spot = await getSpot(db, report.spotId);
    if (spot?.status !== 'approved') throw new ApiError('notFound');
    return {report: await insertReport(db, {...report, userId: user.id}), created: true};
  });

const LOGGED_AS = {resolved: 'resolveReport', dismissed: 'dismissReport'};

const closing = ({pool}, moderator, id, status, actOnSpot) =>
  transaction(pool, async db => {
    const report = found(await getReport(db, id));
    const spot = await lockSpot(db, report.spotId);
    if (!(await closeReport(db, id, status))) throw new ApiError('invalidState');
    await actOnSpot?.(db, spot);
    await logAction(db, moderator, LOGGED_AS[status], {spotId: spot.id, userId: report.userId});
    return {...report, status};
  });

async function correctSpot(db, moderator, spot, changes) {
  const note = Object.keys(changes).join(',');
  await logAction(db, moderator, 'correct', {spotId: spot.id, userId: spot.authorId, note});
  return reviseSpot(db, spot, changes);
}

/** Resolves a report by correcting its spot, hiding it, or neither if it is already dealt with. */
export const applyReport = (context, moderator, id, {revision, changes, hideReason}) =>
  closing(context, moderator, id, 'resolved', async (db, seen) => {
    unchangedSince(revision, seen);
    const hasChanges = Object.keys(changes).length > 0;
    const spot = hasChanges ? await correctSpot(db, moderator, seen, changes) : seen;
    if (hideReason) await decide(db, moderator, spot, 'hide', {reason: hideReason});
  });

export const dismissReport = (context, moderator, id) =>
  closing(context, moderator, id, 'dismissed');
