import {write} from './query.js';

export const keepBan = (db, identityHash) =>
  write(db, 'REPLACE INTO lasting_bans (identity_hash) VALUES (?)', [identityHash]);

/** Removes an identity's kept ban, and says whether it had one. */
export const takeBan = async (db, identityHash) =>
  (await write(db, 'DELETE FROM lasting_bans WHERE identity_hash = ?', [identityHash])) === 1;
