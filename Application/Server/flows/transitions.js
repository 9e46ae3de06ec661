import {canDo, nextStatus} from '@kerbsight/rules';
import {reviseSpot} from '../db/spotStore.js';
import {ApiError} from '../errors.js';

/** Passes a spot through if its status allows the action. */
export function readyTo(action, spot) {
  if (canDo(spot.status, action)) return spot;
  throw new ApiError('invalidState', {details: {status: spot.status}});
}

/** Passes a spot through if it is still as the moderator saw it. */
export function unchangedSince(revision, spot) {
  if (spot.revision !== revision) throw new ApiError('staleRevision');
  return spot;
}

/** Moves a locked spot to the status that an action leads to, with other changes. */
export const transition = (db, spot, action, changes) =>
  reviseSpot(db, readyTo(action, spot), {...changes, status: nextStatus(spot.status, action)});
