import {firstRow, write} from './query.js';

/** Keeps the larger of the stored count and the device's, and returns it. */
export async function raiseQuota(db, {userId, month, used, deviceId}) {
  await write(
    db,
    `INSERT INTO quotas (user_id, month, used, device_id) VALUES (?)
     ON DUPLICATE KEY UPDATE used = GREATEST(used, VALUES(used)), device_id = VALUES(device_id)`,
    [[userId, month, used, deviceId]],
  );
  const sql = 'SELECT month, used FROM quotas WHERE user_id = ? AND month = ?';
  return firstRow(db, sql, [userId, month]);
}
