import {randomUUID} from 'node:crypto';
import {MAX_PHOTOS} from '@kerbsight/rules';
import {deleteCleanups, promiseCleanups} from '../db/cleanupStore.js';
import {deletePhoto, getPhotosOfSpot, insertPhoto} from '../db/photoStore.js';
import {ApiError} from '../errors.js';
import {writePhotoFiles} from '../photos/folder.js';
import {preparePhoto} from '../photos/prepare.js';
import {runCleanups} from './cleanups.js';
import {saveEdit} from './contributions.js';
import {asContributor, ownSpot} from './locks.js';
import {readyTo} from './transitions.js';

/** The photo that an earlier try stored, or else the place for a new one. */
async function findSlot(db, user, spotId, id) {
  const spot = await ownSpot(db, user, spotId);
  const photos = await getPhotosOfSpot(db, spot);
  const stored = photos.find(photo => photo.id === id);
  if (stored) return {stored};
  readyTo('edit', spot);
  if (photos.length >= MAX_PHOTOS) throw new ApiError('tooManyPhotos');
  return {spot, position: (photos.at(-1)?.position ?? 0) + 1};
}

export async function addPhoto(context, user, spotId, {id, capturedInApp, capturedAt, bytes}) {
  const {pool, photoDir} = context;
  // Asked once before decoding, to refuse cheaply, and again under the lock, where it counts.
  const early = await findSlot(pool, user, spotId, id);
  if (early.stored) return {photo: early.stored, created: false};

  const {files, ...measures} = await preparePhoto(bytes);
  const blobKey = randomUUID();
  // If anything below fails, the sweep removes the files. They must not be removed here: a commit
  // whose answer was lost may have succeeded.
  const [cleanup] = await promiseCleanups(pool, 'photoFile', [blobKey]);
  await writePhotoFiles(photoDir, blobKey, files);

  return asContributor(pool, user, async db => {
    const {stored, spot, position} = await findSlot(db, user, spotId, id);
    if (stored) return {photo: stored, created: false};
    const photo = {id, spotId, position, blobKey, capturedInApp, capturedAt, ...measures};
    await insertPhoto(db, photo);
    await deleteCleanups(db, [cleanup.id]);
    await saveEdit(db, spot);
    return {photo, created: true};
  });
}

export async function removePhoto(context, user, spotId, id) {
  const cleanups = await asContributor(context.pool, user, async db => {
    const spot = await ownSpot(db, user, spotId);
    const photo = (await getPhotosOfSpot(db, spot)).find(each => each.id === id);
    if (!photo) return [];
    await deletePhoto(db, id);
    await saveEdit(db, spot);
    return promiseCleanups(db, 'photoFile', [photo.blobKey]);
  });
  await runCleanups(context, cleanups);
}
