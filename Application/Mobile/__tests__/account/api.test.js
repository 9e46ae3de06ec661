import axios from 'axios';
import {deleteAccount, signIn} from '../../tools/account/accountActions';
import {refreshAccount} from '../../tools/account/refreshAccount';
import {callApi, describeApiError} from '../../tools/api';
import {drafts, startDraft} from '../../tools/contribute/drafts';
import {closeSession, currentUser, openSession} from '../../tools/sessionStore';
import {
  createFakeServices,
  deferred,
  dropConnection,
  refuse,
  resetStores,
  USER,
} from './fakeServices';

let services;
const call = answer => {
  services.routes['GET /x'] = answer;
  return callApi(services, {url: '/x'});
};

beforeEach(async () => {
  jest.useFakeTimers();
  resetStores();
  services = createFakeServices();
  await openSession(services, {token: 'first', user: USER});
});

test('the token travels as a bearer header, but not one left by an earlier install', async () => {
  await call(() => ({}));
  resetStores();
  await call(() => ({}));
  expect(services.calls.map(({headers}) => headers.Authorization)).toEqual([
    'Bearer first',
    undefined,
  ]);
});

test.each([
  ['offline', () => dropConnection()],
  ['timeout', () => dropConnection('ETIMEDOUT')],
  ['offline', () => '<html>Sign in to the hotel’s Wi-Fi</html>'],
  ['unavailable', () => Promise.reject({response: {status: 401, data: 'Proxy sign-in'}})],
  ['rateLimited', () => refuse(429, 'rateLimited')],
])('a failure is worded as %s and keeps the session', async (code, answer) => {
  const error = await call(answer).catch(thrown => thrown);
  expect(error.code).toBe(code);
  expect(describeApiError(error)).not.toBe(describeApiError({}));
  expect(currentUser()).toEqual(USER);
});

test('the server’s fields and status reach the caller', async () => {
  const fields = {description: 'tooShort'};
  await expect(call(() => refuse(422, 'incomplete', {fields}))).rejects.toMatchObject({
    status: 422,
    fields,
  });
});

test('a build with no address calls nothing', async () => {
  const adapter = jest.fn();
  services.http = axios.create({adapter});
  await expect(call()).rejects.toMatchObject({code: 'noServer'});
  expect(adapter).not.toHaveBeenCalled();
});

test('401 clears the token and 403 records the ban', async () => {
  await expect(call(() => refuse(403, 'banned'))).rejects.toMatchObject({code: 'banned'});
  expect(currentUser().banned).toBe(true);
  await expect(call(() => refuse(401, 'unauthorized'))).rejects.toMatchObject({status: 401});
  expect([currentUser(), await services.token.read()]).toEqual([null, null]);
});

test('a late 401 for an earlier session leaves the new one alone', async () => {
  const slow = deferred();
  const late = call(() => slow.promise.then(() => refuse(401, 'unauthorized')));
  await closeSession(services);
  await jest.advanceTimersByTimeAsync(1000);
  await openSession(services, {token: 'second', user: USER});
  slow.resolve();
  await expect(late).rejects.toMatchObject({code: 'unauthorized'});
  expect(await services.token.read()).toBe('second');
});

test('Apple sees only the hashed nonce, and the server gets the nonce itself', async () => {
  await closeSession(services);
  const challenge = {hashedNonce: 'hashed', clientId: 'id', redirectUri: 'https://api.test/back'};
  services.routes['POST /auth/apple/nonce'] = () => ({...challenge, nonce: 'secret'});
  services.routes['POST /auth/apple'] = () => ({token: 'issued', user: USER});
  services.apple = {authorize: jest.fn(async () => ({identityToken: 'jwt'}))};
  await signIn(services, 'apple');
  expect(services.apple.authorize).toHaveBeenCalledWith(challenge);
  expect(services.calls[1].body).toEqual({identityToken: 'jwt', nonce: 'secret'});
  expect(await services.token.read()).toBe('issued');
});

test('a deletion whose answer was lost is confirmed by the retry', async () => {
  services.routes['GET /me'] = () => ({user: USER});
  services.routes['DELETE /me'] = () => dropConnection('ETIMEDOUT');
  await expect(deleteAccount(services)).rejects.toMatchObject({code: 'timeout'});
  expect(currentUser()).toEqual(USER);
  services.routes['GET /me'] = () => refuse(404, 'notFound');
  await expect(deleteAccount(services)).resolves.toBe(true);
  expect(currentUser()).toBeNull();
});

test('an expired session is not reported as a deleted account', async () => {
  services.routes['GET /me'] = () => refuse(401, 'unauthorized');
  await expect(deleteAccount(services)).resolves.toBe(false);
});

test('an anonymous call carries no token', async () => {
  services.routes['GET /x'] = () => ({});
  await callApi(services, {url: '/x', anonymous: true});
  expect(services.calls.at(-1).headers.Authorization).toBeUndefined();
});

describe('a draft, with its unblurred photos,', () => {
  const unauthorized = () => refuse(401, 'unauthorized');
  let draft;

  beforeEach(async () => {
    draft = await startDraft();
    services.files = {remove: jest.fn()};
    services.routes['GET /entitlements'] = unauthorized;
  });

  test('goes when a refresh finds its account deleted', async () => {
    services.routes['GET /me'] = () => call(unauthorized).catch(() => refuse(404, 'notFound'));
    await refreshAccount(services);
    expect(drafts.get(draft.id)).toBeUndefined();
    expect(services.files.remove).toHaveBeenCalledWith(`spotDrafts/${draft.id}`);
  });

  test('goes when another call is refused before the deletion answers', async () => {
    services.routes['GET /me'] = () => ({user: USER});
    services.routes['DELETE /me'] = () => call(unauthorized).catch(() => {});
    await deleteAccount(services);
    expect(drafts.get(draft.id)).toBeUndefined();
  });

  test('stays when the session has only expired', async () => {
    services.routes['GET /me'] = unauthorized;
    await refreshAccount(services);
    expect([currentUser(), drafts.get(draft.id)]).toEqual([null, draft]);
  });
});
