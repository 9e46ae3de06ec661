import jwt from 'jsonwebtoken';
import jwks from 'jwks-rsa';
import {z} from 'zod';
import {ApiError} from '../errors.js';
import {createProviderClient, providerFault, readAnswer} from './providerClient.js';

const APPLE = 'https://appleid.apple.com';
const keysSchema = z.object({keys: z.array(z.looseObject({kid: z.string()})).min(1)});
const tokensSchema = z.object({refresh_token: z.string().max(4000), id_token: z.string()});

const rejected = cause => new ApiError('signInRejected', {cause});

/** Sign in with Apple, in its browser flow: `clientId` is a Services ID. */
export function createAppleProvider(settings) {
  const {clientId, teamId, keyId, privateKey, redirectUri, origin = APPLE, timeoutMs} = settings;
  const ask = createProviderClient({origin, timeoutMs});
  const keySet = jwks({
    jwksUri: `${origin}/auth/keys`,
    fetcher: async () => readAnswer(keysSchema, (await ask({url: '/auth/keys'})).data),
  });

  function post(url, form) {
    const secret = jwt.sign({}, privateKey, {
      algorithm: 'ES256',
      keyid: keyId,
      issuer: teamId,
      subject: clientId,
      audience: APPLE,
      expiresIn: '5m',
    });
    const data = new URLSearchParams({client_id: clientId, client_secret: secret, ...form});
    return ask({method: 'post', url, data});
  }

  async function readIdentityToken(token, nonce) {
    try {
      const key = await keySet.getSigningKey(jwt.decode(token, {complete: true}).header.kid);
      const checks = {algorithms: ['RS256'], issuer: APPLE, audience: clientId, nonce};
      return jwt.verify(token, key.getPublicKey(), checks);
    } catch (error) {
      throw error instanceof ApiError ? error : rejected(error);
    }
  }

  async function exchangeCode(code) {
    const form = {grant_type: 'authorization_code', code, redirect_uri: redirectUri};
    const {data} = await post('/auth/token', form);
    if (data?.error === 'invalid_grant') throw rejected(new Error('Apple refused the code.'));
    if (data?.error) throw providerFault(`Apple answered ${data.error}.`);
    return readAnswer(tokensSchema, data);
  }

  return {
    clientId,
    redirectUri,

    async verify({identityToken, authorizationCode, hashedNonce}) {
      const {sub} = await readIdentityToken(identityToken, hashedNonce);
      const tokens = await exchangeCode(authorizationCode);
      if (!sub || jwt.decode(tokens.id_token)?.sub !== sub) {
        throw rejected(new Error('The code belongs to another user.'));
      }
      return {subject: sub, refreshToken: tokens.refresh_token};
    },

    async revoke(token) {
      const {status} = await post('/auth/revoke', {token, token_type_hint: 'refresh_token'});
      if (status !== 200) throw providerFault(`Apple answered ${status} to a revocation.`);
    },
  };
}
