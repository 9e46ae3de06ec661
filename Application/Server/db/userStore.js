import {randomUUID} from 'node:crypto';
import {containing, firstRow, pageOf, write} from './query.js';

const COLUMNS = `users.id, provider, display_name AS displayName, avatar_url AS avatarUrl, banned,
  users.created_at AS createdAt`;

const toUser = row => row && {...row, banned: Boolean(row.banned)};

export const getUser = async (db, id) =>
  toUser(await firstRow(db, `SELECT ${COLUMNS} FROM users WHERE id = ?`, [id]));

/** Every change to a user's spots, rewards or standing takes this lock first. */
export const lockUser = async (db, id) =>
  toUser(await firstRow(db, `SELECT ${COLUMNS} FROM users WHERE id = ? FOR UPDATE`, [id]));

export const getIdentity = (db, id) =>
  firstRow(db, 'SELECT provider, subject, refresh_token AS refreshToken FROM users WHERE id = ?', [
    id,
  ]);

/** Makes or refreshes the user of a provider's identity. Apple gives a name only once: it is kept. */
export async function saveIdentity(db, identity) {
  const {provider, subject, unionId, refreshToken, displayName = '', avatarUrl} = identity;
  await write(
    db,
    `INSERT INTO users
       (id, provider, subject, union_id, refresh_token, display_name, avatar_url, created_at)
     VALUES (?)
     ON DUPLICATE KEY UPDATE
       union_id = COALESCE(VALUES(union_id), union_id),
       refresh_token = COALESCE(VALUES(refresh_token), refresh_token),
       display_name = COALESCE(NULLIF(VALUES(display_name), ''), display_name),
       avatar_url = VALUES(avatar_url)`,
    [[randomUUID(), provider, subject, unionId, refreshToken, displayName, avatarUrl, new Date()]],
  );
  const sql = `SELECT ${COLUMNS} FROM users WHERE provider = ? AND subject = ?`;
  return toUser(await firstRow(db, sql, [provider, subject]));
}

export const setBanned = (db, id, banned) =>
  write(db, 'UPDATE users SET banned = ? WHERE id = ?', [banned, id]);

/** Foreign keys take the user's spots, photos, reports, quota and entitlements along. */
export const deleteUser = (db, id) => write(db, 'DELETE FROM users WHERE id = ?', [id]);

export const pageOfUsers = (db, {search, banned, page}) =>
  pageOf(
    db,
    {
      columns: `${COLUMNS},
        (SELECT COUNT(*) FROM spots WHERE author_id = users.id AND status = 'approved') AS approved,
        (SELECT COUNT(*) FROM spots WHERE author_id = users.id AND status = 'rejected') AS rejected,
        (SELECT COUNT(*) FROM reports WHERE user_id = users.id) AS reports`,
      table: 'users',
      filters: {"CONCAT(display_name, ' ', id) LIKE ?": containing(search), 'banned = ?': banned},
      order: 'users.created_at DESC, users.id DESC',
      page,
    },
    toUser,
  );
