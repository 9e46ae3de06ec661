import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import test from 'node:test';
import jwt from 'jsonwebtoken';
import {deriveKeys} from '../auth/secrets.js';
import {RATE_LIMITS} from '../http/rateLimits.js';
import {
  DEV_SESSION_SECRET,
  outcome,
  ROUTES,
  startTestServer,
  TEST_MODERATOR,
} from './support/server.js';

const {api} = await startTestServer({rateLimits: RATE_LIMITS});
const driver = await api.signIn();
const moderatorToken = await api.moderatorToken();

async function assertAllAnswer(routes, token, expected) {
  assert.ok(routes.length > 0);
  for (const {call} of routes) {
    const [method, path] = call.replace(/:\w+/g, randomUUID()).split(' ');
    assert.equal(await outcome(api.call(method, path, {token})), expected, call);
  }
}

test('a driver’s token, or none, opens nothing of the back office', async () => {
  const routes = ROUTES.filter(({call}) => /\/moderation\/(?!session)/.test(call));
  await assertAllAnswer(routes, undefined, '401 unauthorized');
  await assertAllAnswer(routes, driver.token, '401 unauthorized');
});

test('a driver’s routes refuse missing, forged, expired and moderators’ tokens', async () => {
  const routes = ROUTES.filter(({call}) =>
    /^(\w+ \/(me|quota|reports)|GET \/entitlements|(POST|PUT|DELETE) \/spots)/.test(call),
  );
  const claims = {sub: driver.user.id, aud: 'driver'};
  for (const token of [
    undefined,
    moderatorToken,
    jwt.sign(claims, 'another secret'),
    jwt.sign(claims, null, {algorithm: 'none'}),
    jwt.sign(claims, deriveKeys(DEV_SESSION_SECRET).driver, {expiresIn: -1}),
  ]) {
    await assertAllAnswer(routes, token, '401 unauthorized');
  }
});

test('answers carry security headers and are not cached', async () => {
  const {headers} = await api.call('GET', '/me', driver);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.match(headers.get('content-security-policy'), /script-src 'self';/);
  assert.equal(headers.get('x-powered-by'), null);
});

test('an unknown path and an oversized body get the one error shape', async () => {
  assert.equal(await outcome(api.call('GET', '/nothing')), '404 notFound');
  const body = {description: 'x'.repeat(100_000)};
  assert.equal(await outcome(api.call('POST', '/spots', {...driver, body})), '413 tooLarge');
});

test('reports are limited for each user', async () => {
  const send = ({token}) => outcome(api.call('POST', '/reports', {token}));
  for (let i = 0; i < RATE_LIMITS.report.limit; i++) await send(driver);
  assert.equal(await send(driver), '429 rateLimited');
  assert.equal(await send(await api.signIn()), '400 invalidInput');
});

test('ten wrong passwords close the sign-in, whatever address the caller claims', async () => {
  const send = (body, headers) => outcome(api.call('POST', '/moderation/session', {body, headers}));
  for (let i = 0; i < 10; i++) {
    const username = i % 2 ? 'nobody' : TEST_MODERATOR.username;
    assert.equal(await send({username, password: 'wrong'}), '401 signInRejected');
  }
  assert.equal(await send(TEST_MODERATOR, {'x-forwarded-for': '192.0.2.1'}), '429 rateLimited');
});
