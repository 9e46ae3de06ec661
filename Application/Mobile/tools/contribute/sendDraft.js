// Every step here may be repeated, so a send that is cut off anywhere is simply started again.
import {canDo} from '@kerbsight/rules';
import {callApi} from '../api';
import {codedError} from '../codedError';
import {currentUser} from '../sessionStore';
import {drafts} from './drafts';

const UPLOAD_TIMEOUT_MS = 120_000;

async function photoForm({files}, {id, uri, pHash, capturedInApp, capturedAt}) {
  // A phone reports a missing file as a network error, which would be retried for ever.
  if (!uri || !(await files.size(uri))) throw codedError('photoMissing', {photoId: id});
  const form = new FormData();
  for (const [name, value] of Object.entries({id, pHash, capturedInApp, capturedAt})) {
    form.append(name, String(value));
  }
  form.append('photo', await files.formPart(uri, {name: 'photo.jpg', type: 'image/jpeg'}));
  return form;
}

/** Makes the server's photos those of the draft, and returns them as the server describes them. */
async function sendPhotos(services, call, draft, spot, onProgress) {
  for (const id of spot.photoIds) {
    if (!draft.photos.some(photo => photo.id === id)) {
      await call('delete', `/spots/${spot.id}/photos/${id}`);
    }
  }
  const upload = async photo =>
    call('post', `/spots/${spot.id}/photos`, await photoForm(services, photo), {
      timeout: UPLOAD_TIMEOUT_MS,
      headers: {'Content-Type': 'multipart/form-data'},
    });
  const sent = [];
  for (const photo of draft.photos) {
    sent.push(spot.photos.find(({id}) => id === photo.id) ?? (await upload(photo)));
    onProgress(sent.length / (draft.photos.length + 1));
  }
  return sent;
}

/** Submits a draft as its author, and resolves to the server's spot. */
export async function sendDraft(services, draft, onProgress) {
  const {id, fields, confirmOrdinary} = draft;
  function call(method, url, data, config) {
    if (currentUser()?.id !== draft.userId) throw codedError('unauthorized');
    return callApi(services, {method, url, data, ...config});
  }

  const {spot} = await call('post', '/spots', {id, ...fields});
  await drafts.update(id, {onServer: true});
  if (!canDo(spot.status, 'edit')) {
    if (draft.submitTried) return spot;
    // An earlier version arrived although its answer did not, and the user has edited it since.
    await call('post', `/spots/${id}/withdraw`);
  }
  await call('put', `/spots/${id}`, fields);
  const sent = await sendPhotos(services, call, draft, spot, onProgress);
  // With the server's hashes, a draft that comes back flags the duplicates that the server saw.
  const photos = draft.photos.map((photo, index) => ({...photo, pHash: sent[index].pHash}));
  await drafts.update(id, {photos, submitTried: true});
  return (await call('post', `/spots/${id}/submit`, {confirmOrdinary})).spot;
}
