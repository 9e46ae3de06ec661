// Files and Apple tokens cannot join a transaction. A transaction records what is to go; it goes
// straight after the commit, or in a later sweep if the process dies or Apple is down.
import {deleteCleanups, getCleanupsBefore} from '../db/cleanupStore.js';
import {deleteExpiredNonces} from '../db/nonceStore.js';
import {getBlobKeysInUse} from '../db/photoStore.js';
import {removePhotoFiles} from '../photos/folder.js';
import {providerOf} from './providers.js';

// Far longer than any upload takes between writing its files and committing its row.
const SWEEP_AFTER_MS = 30 * 60 * 1000;

async function carryOut(context, cleanups) {
  const blobKeys = cleanups.filter(({kind}) => kind === 'photoFile').map(({value}) => value);
  const inUse = await getBlobKeysInUse(context.pool, blobKeys);
  const tasks = {
    photoFile: async blobKey => inUse.has(blobKey) || removePhotoFiles(context.photoDir, blobKey),
    appleToken: async token => providerOf(context, 'apple').revoke(token),
  };
  const results = await Promise.allSettled(cleanups.map(({kind, value}) => tasks[kind](value)));
  const doneIds = cleanups.filter((_, i) => results[i].status === 'fulfilled').map(({id}) => id);
  await deleteCleanups(context.pool, doneIds);
  const failed = results.find(({status}) => status === 'rejected');
  if (failed) throw failed.reason.cause ?? failed.reason;
}

/** Never fails: what cannot be done now stays for the sweep. */
export const runCleanups = (context, cleanups) =>
  carryOut(context, cleanups).catch(err => context.logger.warn({err}, 'A cleanup is postponed'));

export async function sweep(context, now = new Date()) {
  await deleteExpiredNonces(context.pool, now);
  await runCleanups(context, await getCleanupsBefore(context.pool, new Date(now - SWEEP_AFTER_MS)));
}
