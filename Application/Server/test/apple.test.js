import assert from 'node:assert/strict';
import test from 'node:test';
import {createAppleProvider} from '../auth/apple.js';
import {sweep} from '../flows/cleanups.js';
import {rsaKeys, startMockApple} from './support/mockProviders.js';
import {appleTestToken, outcome, silent, startTestServer} from './support/server.js';

const apple = await startMockApple();
const providers = {apple: createAppleProvider(apple.settings)};
const {api, pool, count} = await startTestServer({providers});

const post = body => api.call('POST', '/auth/apple', {body});

async function consent(claims, signing) {
  const {nonce, hashedNonce} = await api.ask('POST', '/auth/apple/nonce');
  return {nonce, ...apple.consent({sub: 'driver', nonce: hashedNonce, ...claims}, signing)};
}

test('the same subject is the same user, and keeps the name given at first consent', async () => {
  const first = await post({...(await consent({sub: 'ana'})), displayName: 'Ana Díaz'});
  const second = await post(await consent({sub: 'ana'}));
  assert.equal(first.body.user.displayName, 'Ana Díaz');
  assert.deepEqual(await api.ask('GET', '/me', second.body), {user: first.body.user});
});

const BAD_TOKENS = {
  'signed by another key': [{}, {key: rsaKeys().privateKey}],
  'naming an unknown key': [{}, {keyid: 'unknown'}],
  'signed with a shared secret': [{}, {key: 'secret', algorithm: 'HS256'}],
  'with no signature': [{}, {key: null, algorithm: 'none'}],
  'that has expired': [{}, {expiresIn: -1}],
  'for another app': [{aud: 'com.example.other'}],
  'from another issuer': [{iss: 'https://example.com'}],
  'with another nonce': [{nonce: 'other'}],
  'with no nonce': [{nonce: undefined}],
  'with no subject': [{sub: undefined}],
};

for (const [name, change] of Object.entries(BAD_TOKENS)) {
  test(`a token ${name} is refused`, async () => {
    assert.equal(await outcome(post(await consent(...change))), '401 signInRejected');
  });
}

test('the test login is refused', async () => {
  const proof = {...(await consent()), identityToken: appleTestToken('ana')};
  assert.equal(await outcome(post(proof)), '401 signInRejected');
});

test('a nonce works once, even when two fresh tokens race with it', async () => {
  const {nonce, hashedNonce} = await api.ask('POST', '/auth/apple/nonce');
  const attempt = () => outcome(post({nonce, ...apple.consent({sub: 'a', nonce: hashedNonce})}));
  assert.deepEqual((await Promise.all([attempt(), attempt()])).sort(), [
    '200',
    '401 signInRejected',
  ]);
});

test('a nonce expires', async () => {
  const proof = await consent();
  await pool.query('UPDATE sign_in_nonces SET expires_at = ?', [new Date(Date.now() - 1)]);
  assert.equal(await outcome(post(proof)), '401 signInRejected');
});

test('what the return link holds is not enough to sign in', async () => {
  const {hashedNonce} = await api.ask('POST', '/auth/apple/nonce');
  const caught = apple.consent({sub: 'a', nonce: hashedNonce});
  assert.equal(await outcome(post({...caught, nonce: hashedNonce})), '401 signInRejected');
});

test('an unknown code, or another user’s, is refused', async () => {
  for (const authorizationCode of ['unknown', (await consent({sub: 'other'})).authorizationCode]) {
    const proof = {...(await consent()), authorizationCode};
    assert.equal(await outcome(post(proof)), '401 signInRejected');
  }
});

test('a new key of Apple’s is fetched, and an outage of the key list can be retried', async () => {
  apple.rotateKey();
  apple.breakOnce('/auth/keys', res => res.sendStatus(503));
  assert.equal(await outcome(post(await consent())), '502 providerUnavailable');
  assert.equal(await outcome(post(await consent())), '200');
});

test('an error or a web page inside a 200 signs nobody in', async () => {
  for (const body of [{error: 'invalid_client'}, '<html>Maintenance</html>']) {
    apple.breakOnce('/auth/token', res => res.send(body));
    assert.equal(await outcome(post(await consent())), '502 providerUnavailable');
  }
});

test('a silent Apple times out', async () => {
  const slow = await startMockApple();
  slow.breakOnce('/auth/keys', () => {});
  const provider = createAppleProvider({...slow.settings, timeoutMs: 100});
  await assert.rejects(provider.verify(slow.consent({sub: 'a'})), {code: 'providerUnavailable'});
});

test('the callback hands Apple’s form to the app’s fixed address, as text', async () => {
  const form = {state: 's&x=1', code: 'c', id_token: 't', user: '{"name":{"firstName":"A B#"}}'};
  const body = new URLSearchParams({...form, redirect_uri: 'https://example.com'});
  const {status, headers} = await api.call('POST', '/auth/apple/callback', {body});
  const [address, query] = headers.get('location').split('?');
  assert.deepEqual([status, address], [303, 'kerbsight://auth/apple']);
  assert.deepEqual(Object.fromEntries(new URLSearchParams(query)), form);
});

test('deleting the account revokes the Apple token', async () => {
  await api.ask('DELETE', '/me', (await post(await consent({sub: 'leaver'}))).body);
  assert.ok(apple.revoked.includes('refresh-leaver'));
});

test('while Apple is down the account is still deleted, and revoked by a later sweep', async () => {
  const session = (await post(await consent({sub: 'patient'}))).body;
  apple.breakOnce('/auth/revoke', res => res.sendStatus(500));
  assert.equal(await outcome(api.call('DELETE', '/me', session)), '204');
  assert.ok(!apple.revoked.includes('refresh-patient'));

  await sweep({pool, providers, logger: silent}, new Date(Date.now() + 3600_000));
  assert.ok(apple.revoked.includes('refresh-patient'));
  assert.deepEqual([await count('cleanups'), await count('sign_in_nonces')], [0, 0]);
});
