// What an author does with a spot. A phone may repeat any step whose answer it never saw.
import {randomUUID} from 'node:crypto';
import {checkSubmission, SPOT_FIELDS} from '@kerbsight/rules';
import {promiseCleanups} from '../db/cleanupStore.js';
import {getPhotosOfSpot, insertPhoto} from '../db/photoStore.js';
import {countSpotsOfAuthor, deleteSpot, getSpot, insertDraft} from '../db/spotStore.js';
import {ApiError} from '../errors.js';
import {runCleanups} from './cleanups.js';
import {asContributor, asUser, ownSpot} from './locks.js';
import {readyTo, transition} from './transitions.js';

/** Bounds what one account can store before a moderator has looked at any of it. */
export const MAX_OPEN_SPOTS = 100;

const checkSpot = async (db, spot) =>
  checkSubmission({...spot, photos: await getPhotosOfSpot(db, spot)});

/** Saves a change to a draft's fields or photos, and what it now stands to earn. */
export async function saveEdit(db, spot, fields) {
  const {rewardEligible} = await checkSpot(db, {...spot, ...fields});
  return transition(db, spot, 'edit', {...fields, rewardEligible});
}

async function draftOnce(db, user, id, makeDraft) {
  const existing = await getSpot(db, id);
  if (existing && existing.authorId !== user.id) throw new ApiError('idTaken');
  if (existing) return {spot: existing, created: false};
  const open = await countSpotsOfAuthor(db, user.id, ['draft', 'pending', 'withdrawn']);
  if (open.draft + open.pending + open.withdrawn >= MAX_OPEN_SPOTS) {
    throw new ApiError('tooManyOpenSpots');
  }
  return {spot: await makeDraft({id, authorId: user.id}), created: true};
}

export const createDraft = ({pool}, user, {id, ...fields}) =>
  asContributor(pool, user, db => draftOnce(db, user, id, key => insertDraft(db, key, fields)));

export const copyToDraft = ({pool}, user, sourceId, id) =>
  asContributor(pool, user, db =>
    draftOnce(db, user, id, async key => {
      const source = readyTo('copy', await ownSpot(db, user, sourceId));
      const fields = Object.fromEntries(SPOT_FIELDS.map(name => [name, source[name]]));
      const draft = await insertDraft(db, key, fields);
      for (const photo of await getPhotosOfSpot(db, source)) {
        await insertPhoto(db, {...photo, id: randomUUID(), spotId: id});
      }
      return saveEdit(db, draft);
    }),
  );

export const editDraft = ({pool}, user, id, fields) =>
  asContributor(pool, user, async db => saveEdit(db, await ownSpot(db, user, id), fields));

function incomplete({missing}) {
  const fields = missing.map(name => [name, name === 'description' ? 'tooShort' : 'required']);
  return new ApiError('incomplete', {fields: Object.fromEntries(fields)});
}

export const submitSpot = ({pool}, user, id, {confirmOrdinary}) =>
  asContributor(pool, user, async db => {
    const spot = await ownSpot(db, user, id);
    if (spot.status === 'pending') return spot;
    const check = await checkSpot(db, readyTo('submit', spot));
    const {canSubmit, rewardEligible} = check;
    if (!canSubmit) throw incomplete(check);
    if (!rewardEligible && !confirmOrdinary) {
      throw new ApiError('confirmOrdinary', {details: check});
    }
    return transition(db, spot, 'submit', {rewardEligible, submittedAt: new Date()});
  });

export const withdrawSpot = ({pool}, user, id) =>
  asUser(pool, user, async db => {
    const spot = await ownSpot(db, user, id);
    return spot.status === 'withdrawn' ? spot : transition(db, spot, 'withdraw');
  });

export async function removeSpot(context, user, id) {
  const cleanups = await asUser(context.pool, user, async db => {
    const spot = readyTo('remove', await ownSpot(db, user, id));
    const blobKeys = (await getPhotosOfSpot(db, spot)).map(photo => photo.blobKey);
    await deleteSpot(db, id);
    return promiseCleanups(db, 'photoFile', blobKeys);
  });
  await runCleanups(context, cleanups);
}
