// Apple and WeChat on loopback, as their documentation describes them, with keys made here.
import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {after} from 'node:test';
import express from 'express';
import jwt from 'jsonwebtoken';
import {listen} from '../../http/listen.js';

const APPLE = 'https://appleid.apple.com';

export const rsaKeys = () => ({
  kid: randomUUID(),
  ...generateKeyPairSync('rsa', {modulusLength: 2048}),
});
export const ecKeys = () => generateKeyPairSync('ec', {namedCurve: 'P-256'});

/** `breakOnce(path, handler)` replaces the next answer on a path. */
async function serve(routes) {
  const faults = new Map();
  const app = express().use(express.urlencoded(), (req, res, next) => {
    const fault = faults.get(req.path);
    faults.delete(req.path);
    return fault ? fault(res) : next();
  });
  const {port, stop} = await listen(app.use(routes), {port: 0, host: '127.0.0.1'});
  after(stop);
  return {origin: `http://127.0.0.1:${port}`, breakOnce: (path, fault) => faults.set(path, fault)};
}

export async function startMockApple() {
  const ours = ecKeys();
  const client = {
    clientId: 'com.example.kerbsight.signin',
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    redirectUri: 'https://api.example.com/auth/apple/callback',
  };
  const codes = new Map();
  const revoked = [];
  let signer = rsaKeys();

  function checkClient({body}, _res, next) {
    const checks = {issuer: client.teamId, subject: body.client_id, audience: APPLE, maxAge: '1h'};
    const {header} = jwt.verify(body.client_secret, ours.publicKey, {...checks, complete: true});
    next(header.kid === client.keyId ? undefined : new Error('invalid_client'));
  }

  const {origin, breakOnce} = await serve(
    express
      .Router()
      .get('/auth/keys', (_req, res) => {
        const key = signer.publicKey.export({format: 'jwk'});
        res.json({keys: [{...key, kid: signer.kid, use: 'sig', alg: 'RS256'}]});
      })
      .post('/auth/token', checkClient, ({body}, res) => {
        const tokens = body.redirect_uri === client.redirectUri && codes.get(body.code);
        codes.delete(body.code);
        res.status(tokens ? 200 : 400).json(tokens || {error: 'invalid_grant'});
      })
      .post('/auth/revoke', checkClient, ({body}, res) => {
        revoked.push(body.token);
        res.end();
      }),
  );

  return {
    settings: {...client, privateKey: ours.privateKey, origin},
    breakOnce,
    revoked,
    rotateKey() {
      signer = rsaKeys();
    },
    /** What Apple's page returns after consent. */
    consent(claims, {key = signer.privateKey, ...options} = {}) {
      const identityToken = jwt.sign({iss: APPLE, aud: client.clientId, ...claims}, key, {
        algorithm: 'RS256',
        keyid: signer.kid,
        expiresIn: 600,
        ...options,
      });
      const authorizationCode = randomUUID();
      codes.set(authorizationCode, {
        id_token: identityToken,
        refresh_token: `refresh-${claims.sub}`,
      });
      return {identityToken, authorizationCode};
    },
  };
}

export async function startMockWeChat() {
  const app = {appId: 'wx0123456789abcdef', appSecret: randomUUID()};
  const codes = new Map();
  const profiles = new Map();
  const answer = (res, body) => res.type('text/plain').send(JSON.stringify(body));

  const {origin, breakOnce} = await serve(
    express
      .Router()
      .get('/sns/oauth2/access_token', ({query}, res) => {
        if (query.appid !== app.appId || query.secret !== app.appSecret) {
          return answer(res, {errcode: 40125, errmsg: 'invalid appsecret'});
        }
        if (!codes.has(query.code)) return answer(res, {errcode: 40029, errmsg: 'invalid code'});
        const profile = codes.get(query.code);
        if (!profile) return answer(res, {errcode: 40163, errmsg: 'code been used'});
        const accessToken = randomUUID();
        codes.set(query.code, null);
        profiles.set(accessToken, profile);
        return answer(res, {access_token: accessToken, expires_in: 7200, openid: profile.openid});
      })
      .get('/sns/userinfo', ({query}, res) => {
        const profile = profiles.get(query.access_token);
        answer(res, profile?.openid === query.openid ? profile : {errcode: 40003});
      }),
  );

  return {
    settings: {...app, origin},
    breakOnce,
    consent(profile) {
      const code = randomUUID();
      codes.set(code, profile);
      return code;
    },
  };
}
