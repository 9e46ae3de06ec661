// An <img> sends no token, so an unpublished photo is shown through a link that expires.
import {timingSafeEqual} from 'node:crypto';
import {photoPath} from '@kerbsight/rules';
import {keyedHash} from '../auth/secrets.js';

// Links made within one window are identical, so that they can be cached.
const WINDOW_MS = 12 * 60 * 60 * 1000;

// An author can put another picture under the same id. Signing its blob key changes the link, so
// that a moderator's browser cannot show the old one from its cache.
const sign = (keys, {id, blobKey}, expires) =>
  keyedHash(keys.photoLink, `${id}:${blobKey}:${expires}`);

export function signedLinks(keys, photo, now = Date.now()) {
  const expires = (Math.floor(now / WINDOW_MS) + 2) * WINDOW_MS;
  const query = `?expires=${expires}&signature=${sign(keys, photo, expires)}`;
  return {url: photoPath(photo.id) + query, thumbUrl: photoPath(photo.id, {thumb: true}) + query};
}

/** `signature`, when present, is 64 hex digits. */
export const isSignedLink = (keys, photo, {expires, signature}) =>
  Boolean(signature) &&
  expires > Date.now() &&
  timingSafeEqual(Buffer.from(signature), Buffer.from(sign(keys, photo, expires)));
