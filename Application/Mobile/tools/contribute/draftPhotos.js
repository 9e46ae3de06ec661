// A draft's photo starts as `sourceUri`, which never leaves the phone. Blurring gives it `uri`, the
// JPEG to upload, with that JPEG's `pHash`.
import {MAX_PHOTOS, PHOTO_MAX_SIDE} from '@kerbsight/rules';
import {randomUUID} from 'expo-crypto';
import {create} from 'zustand';
import {createTurns} from '../turns';
import {draftFolder, drafts} from './drafts';

export const PRIVATE_THINGS = ['plates', 'faces'];

/** Maps a photo's id to the error that stopped its blurring. */
export const usePhotoErrors = create(() => ({}));

export const isReady = photo => Boolean(photo.pHash);

const photosOf = draftId => drafts.get(draftId)?.photos ?? [];

const changePhotos = (draftId, change) =>
  drafts.update(draftId, ({photos}) => ({photos: change(photos), updatedAt: Date.now()}));

/** Renders the JPEG to upload with these masks. It gets a new id, so it replaces an uploaded one. */
export async function renderPhoto({engine, files, media}, draftId, photo, {tracks, look}) {
  const id = randomUUID();
  const uri = `${draftFolder(draftId)}/${id}.jpg`;
  await media.still(photo.sourceUri, {tracks, ...look, maxSide: PHOTO_MAX_SIDE, outputUri: uri});
  const rendered = {...photo, id, uri, tracks, look, pHash: await engine.run('hashPhoto', {uri})};
  await changePhotos(draftId, photos =>
    photos.map(each => (each.id === photo.id ? rendered : each)),
  );
  const unused = photosOf(draftId).includes(rendered) ? photo.uri : uri;
  if (unused) await files.remove(unused);
}

async function blurWaiting(services, draftId) {
  const isWaiting = photo => !isReady(photo) && !usePhotoErrors.getState()[photo.id];
  for (let photo; (photo = photosOf(draftId).find(isWaiting));) {
    try {
      const {width, height, tracks} = await services.detector.scanPhoto(photo.sourceUri, {
        find: PRIVATE_THINGS,
      });
      await renderPhoto(services, draftId, {...photo, width, height}, {tracks});
    } catch (error) {
      usePhotoErrors.setState({[photo.id]: error});
    }
  }
}

const inTurn = createTurns();

/** Blurs the draft's photos that still wait for it, one at a time. Never rejects. */
export const blurPhotos = (services, draftId) => inTurn(() => blurWaiting(services, draftId));

export function retryPhoto(services, draftId, photo) {
  usePhotoErrors.setState({[photo.id]: null});
  return blurPhotos(services, draftId);
}

/** Moves the file at `uri` into the draft, and starts blurring it. */
export async function addPhoto(services, draftId, {uri, capturedInApp}) {
  const id = randomUUID();
  const sourceUri = `${draftFolder(draftId)}/${id}.source`;
  await services.files.move(uri, sourceUri);
  const photo = {id, sourceUri, capturedInApp, capturedAt: new Date().toISOString(), pHash: null};
  await changePhotos(draftId, photos => [...photos, photo].slice(0, MAX_PHOTOS));
  blurPhotos(services, draftId);
}

/** The same for a photo before and after it is rendered. */
export const photoKey = photo => photo.sourceUri ?? photo.id;

export async function removePhoto({files}, draftId, key) {
  const {sourceUri, uri} = photosOf(draftId).find(photo => photoKey(photo) === key) ?? {};
  await changePhotos(draftId, photos => photos.filter(photo => photoKey(photo) !== key));
  await Promise.all([sourceUri, uri].filter(Boolean).map(file => files.remove(file)));
}
