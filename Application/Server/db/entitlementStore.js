import {randomUUID} from 'node:crypto';
import {firstRow, pageOf, rows, write} from './query.js';

const COLUMNS = `entitlements.id, user_id AS userId, source, spot_id AS spotId,
  starts_at AS startsAt, ends_at AS endsAt`;

/** What the server grants is never a plan and never renews. */
export const toEntitlement = row => ({appUserId: row.userId, plan: null, autoRenew: false, ...row});

export async function getEntitlements(db, userId) {
  const sql = `SELECT ${COLUMNS} FROM entitlements WHERE user_id = ? ORDER BY starts_at`;
  return (await rows(db, sql, [userId])).map(toEntitlement);
}

export async function getLatestRewardEnd(db, userId) {
  const sql = `SELECT MAX(ends_at) AS endsAt FROM entitlements
    WHERE user_id = ? AND source = 'reward'`;
  return (await firstRow(db, sql, [userId])).endsAt;
}

export async function insertReward(db, {userId, spotId, startsAt, endsAt}) {
  const id = randomUUID();
  await write(
    db,
    `INSERT INTO entitlements (id, user_id, source, spot_id, starts_at, ends_at, created_at)
     VALUES (?)`,
    [[id, userId, 'reward', spotId, startsAt, endsAt, new Date()]],
  );
  return toEntitlement({id, userId, source: 'reward', spotId, startsAt, endsAt});
}

/** One purchase belongs to one account at a time: the last that verified it. */
export const linkLegacyPurchase = (db, {id, userId, startsAt}) =>
  write(
    db,
    `INSERT INTO entitlements (id, user_id, source, starts_at, created_at) VALUES (?)
     ON DUPLICATE KEY UPDATE user_id = VALUES(user_id)`,
    [[id, userId, 'legacy', startsAt, new Date()]],
  );

export const pageOfRewards = (db, {page}) =>
  pageOf(
    db,
    {
      columns: `${COLUMNS}, entitlements.created_at AS createdAt, users.display_name AS userName,
        spots.address_text AS spotAddress`,
      table: 'entitlements',
      joins: 'JOIN users ON users.id = user_id JOIN spots ON spots.id = spot_id',
      filters: {'source = ?': 'reward'},
      order: 'entitlements.created_at DESC, entitlements.id DESC',
      page,
    },
    toEntitlement,
  );
