// One lock orders everything: the user's row. Holding it, a transaction sees the last word on that
// user's spots, rewards, ban and deletion, and none of them can change until it ends.
import {requireUnbanned, requireUser} from '../auth/guards.js';
import {transaction} from '../db/pool.js';
import {getSpot} from '../db/spotStore.js';
import {lockUser} from '../db/userStore.js';
import {ApiError, found} from '../errors.js';

const lockedAs = check => (pool, user, work) =>
  transaction(pool, async db => work(db, check(await lockUser(db, user.id))));

/** `(pool, user, work)`: runs `work(db, user)` unless the user was deleted meanwhile. */
export const asUser = lockedAs(requireUser);

/** The same, unless the user was deleted or banned meanwhile. */
export const asContributor = lockedAs(requireUnbanned);

/** Reads anybody's spot under its author's lock. */
export async function lockSpot(db, id) {
  await lockUser(db, found(await getSpot(db, id)).authorId);
  return found(await getSpot(db, id));
}

/** Reads the locked user's own spot. A stranger cannot tell an unpublished one from none. */
export async function ownSpot(db, user, id) {
  const spot = found(await getSpot(db, id));
  if (spot.authorId === user.id) return spot;
  throw new ApiError(spot.status === 'approved' ? 'forbidden' : 'notFound');
}
