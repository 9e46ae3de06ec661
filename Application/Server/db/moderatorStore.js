import {randomUUID} from 'node:crypto';
import {firstRow, write} from './query.js';

const ENABLED = `SELECT id, username, password_hash AS passwordHash,
  session_version AS sessionVersion FROM moderators WHERE NOT disabled`;

export const getModerator = (db, id) => firstRow(db, `${ENABLED} AND id = ?`, [id]);

export const getModeratorByName = (db, username) =>
  firstRow(db, `${ENABLED} AND username = ?`, [username]);

/** Makes a moderator, or gives an existing one a new password and ends their sessions. */
export const saveModerator = (db, {username, passwordHash}) =>
  write(
    db,
    `INSERT INTO moderators (id, username, password_hash, created_at) VALUES (?)
     ON DUPLICATE KEY UPDATE password_hash = VALUES(password_hash), disabled = FALSE,
       session_version = session_version + 1`,
    [[randomUUID(), username, passwordHash, new Date()]],
  );

/** The row stays, so that the log keeps its names. Says whether there is such a moderator. */
export const disableModerator = async (db, username) =>
  (await write(db, 'UPDATE moderators SET disabled = TRUE WHERE username = ?', [username])) === 1;
