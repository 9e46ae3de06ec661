import jwt from 'jsonwebtoken';

const LIFETIMES = {driver: '365d', moderator: '12h'};

/** `audience` is driver or moderator. */
export const issueToken = (keys, audience, claims) =>
  jwt.sign(claims, keys[audience], {algorithm: 'HS256', audience, expiresIn: LIFETIMES[audience]});

/** The claims of a request's bearer token, or null if it has no valid one for this audience. */
export function readToken(keys, audience, req) {
  const token = /^Bearer (\S+)$/i.exec(req.get('authorization') ?? '')?.[1];
  if (!token) return null;
  try {
    return jwt.verify(token, keys[audience], {algorithms: ['HS256'], audience});
  } catch {
    return null;
  }
}
