import assert from 'node:assert/strict';
import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import {request} from 'node:http';
import test from 'node:test';
import {createMockAppStore, OUR_APP} from './support/mockAppStore.js';
import {ecKeys} from './support/mockProviders.js';
import {createDeployment, runScript} from './support/processes.js';
import {
  appleTestToken,
  checkedClient,
  legacyTestTransaction,
  outcome,
  TEST_MODERATOR,
  wechatTestCode,
} from './support/server.js';

const poster = server => (path, body) =>
  outcome(checkedClient(server.url).call('POST', path, {body}));

test('the server names every wrong setting and has no default secret', async () => {
  const env = {DATABASE_URL: 'mysql://root:hunter2@127.0.0.1', PORT: 'http', WECHAT_APP_ID: 'wx1'};
  const {code, errors} = await runScript('index.js', env).ended;
  assert.equal(code, 1);
  assert.deepEqual(errors.match(/(?<=^ {2})\w+/gm), [
    'DATABASE_URL',
    'SESSION_SECRET',
    'PHOTO_DIR',
    'PORT',
    'WECHAT_APP_SECRET',
  ]);
  assert.doesNotMatch(errors, /hunter2/);
});

test('with the basic settings it migrates and serves, and admits no test login', async t => {
  const server = await (await createDeployment(t)).start({NODE_ENV: 'development'});
  const api = checkedClient(server.url);
  const post = poster(server);
  assert.deepEqual(await api.ask('GET', '/spots?bbox=-180,-90,180,90'), {
    spots: [],
    truncated: false,
  });

  for (const [path, body] of Object.entries({
    '/auth/apple': {identityToken: appleTestToken('a'), authorizationCode: 'dev', nonce: 'n'},
    '/auth/wechat': {code: wechatTestCode('a')},
    '/entitlements/legacy': {signedAppTransaction: legacyTestTransaction('paid')},
  })) {
    assert.equal(await post(path, body), '503 providerNotConfigured');
  }
  assert.equal(await post('/moderation/session', TEST_MODERATOR), '401 signInRejected');
  const health = await api.call('GET', '/health', {headers: {origin: 'http://localhost:8081'}});
  assert.deepEqual([health.status, health.headers.get('access-control-allow-origin')], [200, null]);
});

test('providers are made from their settings and key files', async t => {
  const {env, start} = await createDeployment(t);
  const store = await createMockAppStore();
  const [keyFile, rootFile] = ['key.p8', 'root.cer'].map(name => `${env.PHOTO_DIR}/${name}`);
  await writeFile(keyFile, ecKeys().privateKey.export({type: 'pkcs8', format: 'pem'}));
  await writeFile(rootFile, store.rootCertificate);
  const server = await start({
    APPLE_CLIENT_ID: 'com.example.signin',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY_FILE: keyFile,
    APPLE_REDIRECT_URI: 'https://api.example.com/auth/apple/callback',
    LEGACY_ROOT_CERTIFICATE_FILE: rootFile,
    LEGACY_BUNDLE_ID: OUR_APP.bundleId,
    LEGACY_APP_APPLE_ID: String(OUR_APP.appAppleId),
    LEGACY_LAST_PAID_BUILD: '41',
  });

  const {clientId} = await checkedClient(server.url).ask('POST', '/auth/apple/nonce');
  assert.equal(clientId, 'com.example.signin');
  const verify = signedAppTransaction =>
    poster(server)('/entitlements/legacy', {signedAppTransaction});
  assert.equal(await verify(store.sign()), '200');
  assert.equal(await verify(legacyTestTransaction('paid')), '422 legacyInvalid');
});

test('a stop lets the request under way finish', async t => {
  const server = await (await createDeployment(t)).start();
  const headers = {'content-type': 'application/json', expect: '100-continue'};
  const slow = request(`${server.url}/moderation/session`, {method: 'POST', headers});
  await once(slow, 'continue');

  const stopping = server.logged('Kerbsight is stopping');
  const ended = server.stop('SIGTERM');
  await stopping;
  const [response] = await once(slow.end(JSON.stringify(TEST_MODERATOR)), 'response');
  assert.equal(response.resume().statusCode, 401);
  assert.equal((await ended).code, 0);
});

test('the script makes a moderator, and a reset or disabling ends their sessions', async t => {
  const {env, start} = await createDeployment(t);
  const run = (args, input) => runScript('scripts/moderator.js', env, {args, input}).ended;
  assert.match((await run(['maria'], 'short\n')).errors, /at least 12/);
  assert.equal((await run(['maria'], 'a long first password\n')).code, 0);

  const api = checkedClient((await start()).url);
  const signIn = password =>
    api.ask('POST', '/moderation/session', {body: {username: 'maria', password}});
  const open = session => outcome(api.call('GET', '/moderation/backlog', session));
  const first = await signIn('a long first password');
  assert.equal(await open(first), '200');

  await run(['maria'], 'a long second password');
  const second = await signIn('a long second password');
  assert.deepEqual([await open(first), await open(second)], ['401 unauthorized', '200']);
  await run(['maria', '--disable']);
  assert.equal(await open(second), '401 unauthorized');
});
