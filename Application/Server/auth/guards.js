// Who may call a route. Each guard returns the caller or throws.
import {getModerator} from '../db/moderatorStore.js';
import {getUser} from '../db/userStore.js';
import {ApiError} from '../errors.js';
import {readToken} from './sessions.js';

/** A signed-in driver, or null. */
async function optionalDriver(req, {pool, keys}) {
  const claims = readToken(keys, 'driver', req);
  return {user: claims && (await getUser(pool, claims.sub))};
}

/** A well-signed token, whose user is null once deleted. */
async function driverToken(req, {pool, keys}) {
  const claims = readToken(keys, 'driver', req);
  if (!claims) throw new ApiError('unauthorized');
  return {user: await getUser(pool, claims.sub)};
}

export function requireUser(user) {
  if (!user) throw new ApiError('unauthorized');
  return user;
}

export function requireUnbanned(user) {
  if (requireUser(user).banned) throw new ApiError('banned');
  return user;
}

async function signedInModerator(req, {pool, keys}) {
  const claims = readToken(keys, 'moderator', req);
  const stored = claims && (await getModerator(pool, claims.sub));
  if (!stored || stored.sessionVersion !== claims.version) throw new ApiError('unauthorized');
  return {moderator: {id: stored.id, username: stored.username}};
}

const checking = check => async (req, context) => ({
  user: check((await optionalDriver(req, context)).user),
});

export const GUARDS = {
  anyone: async () => ({}),
  optionalDriver,
  driverToken,
  driver: checking(requireUser),
  contributor: checking(requireUnbanned),
  moderator: signedInModerator,
};
