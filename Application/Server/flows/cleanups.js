// Files and Apple tokens cannot join a transaction. A transaction records what is to go; it goes
// straight after the commit, or in a later sweep if the process dies or Apple is down.
import {deleteCleanups, getCleanupsBefore} from '../db/cleanupStore.js';
import {deleteExpiredNonces} from '../db/nonceStore.js';
import {isBlobInUse} from '../db/photoStore.js';
import {removePhotoFiles} from '../photos/folder.js';
import {providerOf} from './providers.js';

// Far longer than any upload takes between writing its files and committing its row.
const SWEEP_AFTER_MS = 30 * 60 * 1000;

const KINDS = {
  async photoFile({pool, photoDir}, blobKey) {
    if (!(await isBlobInUse(pool, blobKey))) await removePhotoFiles(photoDir, blobKey);
  },
  appleToken: async (context, token) => providerOf(context, 'apple').revoke(token),
};

/** Never fails: what cannot be done now stays for the sweep. */
export async function runCleanups(context, cleanups) {
  const postpone = err => context.logger.warn({err}, 'A cleanup is postponed');
  const done = [];
  for (const {id, kind, value} of cleanups) {
    await KINDS[kind](context, value).then(() => done.push(id), postpone);
  }
  await deleteCleanups(context.pool, done).catch(postpone);
}

export async function sweep(context, now = new Date()) {
  await deleteExpiredNonces(context.pool, now);
  await runCleanups(context, await getCleanupsBefore(context.pool, new Date(now - SWEEP_AFTER_MS)));
}
