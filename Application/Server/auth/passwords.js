import bcrypt from 'bcryptjs';
import {z} from 'zod';
import {getModeratorByName, saveModerator} from '../db/moderatorStore.js';
import {ApiError} from '../errors.js';
import {issueToken} from './sessions.js';

const COST = 11;

// An unknown name is checked against this, so that it takes as long as a wrong password.
const NO_PASSWORD = bcrypt.genSaltSync(COST).padEnd(60, '.');

const accountSchema = z.object({
  username: z.string().regex(/^[\w.@-]{3,50}$/, 'A name is 3 to 50 letters, digits or . _ @ -'),
  password: z
    .string()
    .min(12, 'A password needs at least 12 characters.')
    .refine(password => !bcrypt.truncates(password), 'A password takes at most 72 bytes.'),
});

export async function setModeratorPassword(pool, account) {
  const {error} = accountSchema.safeParse(account);
  if (error) throw new Error(error.issues[0].message);
  const passwordHash = await bcrypt.hash(account.password, COST);
  await saveModerator(pool, {username: account.username, passwordHash});
}

export async function signInModerator({pool, keys}, {username, password}) {
  const stored = await getModeratorByName(pool, username);
  const matches = await bcrypt.compare(password, stored?.passwordHash ?? NO_PASSWORD);
  if (!stored || !matches) throw new ApiError('signInRejected');
  return {
    token: issueToken(keys, 'moderator', {sub: stored.id, version: stored.sessionVersion}),
    moderator: {id: stored.id, username: stored.username},
  };
}
