import {randomBytes} from 'node:crypto';
import {keyedHash, sha256} from '../auth/secrets.js';
import {issueToken} from '../auth/sessions.js';
import {promiseCleanups} from '../db/cleanupStore.js';
import {keepBan, takeBan} from '../db/lastingBanStore.js';
import {eraseNotesOnUser} from '../db/logStore.js';
import {saveNonce, spendNonce} from '../db/nonceStore.js';
import {getBlobKeysOfAuthor} from '../db/photoStore.js';
import {transaction} from '../db/pool.js';
import {deleteUser, getIdentity, saveIdentity, setBanned} from '../db/userStore.js';
import {ApiError} from '../errors.js';
import {runCleanups} from './cleanups.js';
import {asUser} from './locks.js';
import {providerOf} from './providers.js';

const NONCE_LIFETIME_MS = 10 * 60 * 1000;

const identityHash = (keys, {provider, subject}) =>
  keyedHash(keys.lastingBan, `${provider}:${subject}`);

async function openSession({pool, keys}, identity) {
  const user = await transaction(pool, async db => {
    const saved = await saveIdentity(db, identity);
    if (!(await takeBan(db, identityHash(keys, identity)))) return saved;
    await setBanned(db, saved.id, true);
    return {...saved, banned: true};
  });
  return {token: issueToken(keys, 'driver', {sub: user.id}), user};
}

/**
 * Apple is shown only the nonce's hash. Another app that catches the return link therefore lacks
 * the nonce itself, and cannot sign in with what it caught.
 */
export async function beginAppleSignIn(context) {
  const {clientId, redirectUri} = providerOf(context, 'apple');
  const nonce = randomBytes(32).toString('base64url');
  const hashedNonce = sha256(nonce);
  const expiresAt = new Date(Date.now() + NONCE_LIFETIME_MS);
  await saveNonce(context.pool, hashedNonce, expiresAt);
  return {nonce, hashedNonce, clientId, redirectUri, expiresAt};
}

export async function signInWithApple(context, {nonce, displayName, ...proof}) {
  const apple = providerOf(context, 'apple');
  const hashedNonce = sha256(nonce);
  if (!(await spendNonce(context.pool, hashedNonce))) throw new ApiError('signInRejected');
  const identity = await apple.verify({...proof, hashedNonce});
  return openSession(context, {...identity, provider: 'apple', displayName: displayName ?? ''});
}

export async function signInWithWeChat(context, {code}) {
  const identity = await providerOf(context, 'wechat').verify(code);
  return openSession(context, {...identity, provider: 'wechat'});
}

export async function deleteAccount(context, user) {
  const cleanups = await asUser(context.pool, user, async (db, {id, banned}) => {
    const identity = await getIdentity(db, id);
    if (banned) await keepBan(db, identityHash(context.keys, identity));
    const files = await promiseCleanups(db, 'photoFile', await getBlobKeysOfAuthor(db, id));
    const tokens = await promiseCleanups(db, 'appleToken', [identity.refreshToken].filter(Boolean));
    await eraseNotesOnUser(db, id);
    await deleteUser(db, id);
    return [...files, ...tokens];
  });
  await runCleanups(context, cleanups);
}
