import {randomUUID} from 'node:crypto';
import {rows, write} from './query.js';

/** Records one cleanup per value and returns them, to be run once the transaction has committed. */
export async function promiseCleanups(db, kind, values) {
  const cleanups = values.map(value => ({id: randomUUID(), kind, value}));
  if (cleanups.length === 0) return cleanups;
  await write(db, 'INSERT INTO cleanups (id, kind, value, created_at) VALUES ?', [
    cleanups.map(({id, value}) => [id, kind, value, new Date()]),
  ]);
  return cleanups;
}

export const getCleanupsBefore = (db, date) =>
  rows(db, 'SELECT id, kind, value FROM cleanups WHERE created_at < ?', [date]);

export async function deleteCleanups(db, ids) {
  if (ids.length > 0) await write(db, 'DELETE FROM cleanups WHERE id IN (?)', [ids]);
}
