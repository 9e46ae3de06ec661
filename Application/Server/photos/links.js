// An <img> sends no token, so an unpublished photo is shown through a link that expires.
import {timingSafeEqual} from 'node:crypto';
import {photoPath} from '@kerbsight/rules';
import {keyedHash} from '../auth/secrets.js';

// Links made within one window are identical, so that they can be cached.
const WINDOW_MS = 12 * 60 * 60 * 1000;

const sign = (keys, id, expires) => keyedHash(keys.photoLink, `${id}:${expires}`);

export function signedLinks(keys, id, now = Date.now()) {
  const expires = (Math.floor(now / WINDOW_MS) + 2) * WINDOW_MS;
  const query = `?expires=${expires}&signature=${sign(keys, id, expires)}`;
  return {url: photoPath(id) + query, thumbUrl: photoPath(id, {thumb: true}) + query};
}

/** `signature`, when present, is 64 hex digits. */
export const isSignedLink = (keys, id, {expires, signature}) =>
  Boolean(signature) &&
  expires > Date.now() &&
  timingSafeEqual(Buffer.from(signature), Buffer.from(sign(keys, id, expires)));
