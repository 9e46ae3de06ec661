import {write} from './query.js';

export const saveNonce = (db, hash, expiresAt) =>
  write(db, 'INSERT INTO sign_in_nonces (hash, expires_at) VALUES (?, ?)', [hash, expiresAt]);

/** True for exactly one caller, and only before the nonce expires. */
export async function spendNonce(db, hash) {
  const sql = 'DELETE FROM sign_in_nonces WHERE hash = ? AND expires_at > ?';
  return (await write(db, sql, [hash, new Date()])) === 1;
}

export const deleteExpiredNonces = (db, now) =>
  write(db, 'DELETE FROM sign_in_nonces WHERE expires_at <= ?', [now]);
