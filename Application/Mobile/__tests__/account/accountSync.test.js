import {refreshAccount} from '../../tools/account/refreshAccount';
import {startAccount} from '../../tools/account/startAccount';
import {isVipNow, useEntitlements} from '../../tools/entitlementStore';
import {useNetwork} from '../../tools/networkStore';
import {keptUses, raiseUses, withUse} from '../../tools/quotaStore';
import {closeSession, currentUser, openSession} from '../../tools/sessionStore';
import {useSettings} from '../../tools/settingsStore';
import {
  createFakeServices,
  deferred,
  dropConnection,
  refuse,
  resetStores,
  USER,
} from './fakeServices';

const MINUTE = 60_000;
const REWARD = {id: 'r', userId: USER.id, source: 'reward', endsAt: '2027-03-01T00:00:00Z'};

let services;
let stop;
let accountUses;
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const consent = () => useSettings.setState({consentedAt: new Date().toISOString()});
const quotaRoute = month => body => {
  if (!useNetwork.getState().online) dropConnection();
  accountUses[month] = Math.max(body.used, accountUses[month] ?? 0);
  return {month, used: accountUses[month]};
};

async function startSignedIn() {
  await openSession(services, {token: 'token', user: USER});
  consent();
  await pass();
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2027, 0, 31, 23, 30)});
  resetStores();
  useNetwork.setState({online: true});
  accountUses = {};
  services = createFakeServices({
    'GET /me': () => ({user: USER}),
    'GET /entitlements': () => ({entitlements: []}),
    'PUT /quota/2027-01': quotaRoute('2027-01'),
    'PUT /quota/2027-02': quotaRoute('2027-02'),
  });
  stop = startAccount(services);
});
afterEach(() => stop());

test('the store is left alone until consent', async () => {
  await pass(10 * MINUTE);
  expect(services.billing.getEntitlements).not.toHaveBeenCalled();
  expect(services.billing.watch).not.toHaveBeenCalled();
  consent();
  useSettings.setState({language: 'zh'});
  expect(services.billing.getEntitlements).toHaveBeenCalledTimes(1);
});

test('signed out, nothing calls the server', async () => {
  consent();
  await withUse(async () => {});
  services.lifecycle.watch.mock.lastCall[0](true);
  useNetwork.setState({online: false});
  useNetwork.setState({online: true});
  await pass(10 * MINUTE);
  expect(services.calls).toEqual([]);
});

test('the larger count stands, older months stay private, and signing out restores none', async () => {
  raiseUses('2026-12', 3);
  raiseUses('2027-01', 1);
  accountUses['2027-01'] = 2;
  await startSignedIn();
  await closeSession(services);
  expect(keptUses('2027-01')).toBe(2);
  expect(services.calls.map(({route}) => route).filter(route => /quota/.test(route))).toEqual([
    'PUT /quota/2027-01',
  ]);
});

test('a use is sent once it is kept, and only once', async () => {
  await startSignedIn();
  services.calls.length = 0;
  const job = deferred();
  withUse(() => job.promise);
  await pass(2 * MINUTE);
  expect(services.calls).toEqual([]);
  job.resolve();
  await pass(5 * MINUTE);
  expect(services.calls.map(({body}) => body.used)).toEqual([1]);
});

test('a use that the server refused is sent again by itself', async () => {
  await startSignedIn();
  services.routes['PUT /quota/2027-01'] = jest
    .fn(quotaRoute('2027-01'))
    .mockImplementationOnce(() => refuse(503, 'unavailable'));
  await withUse(async () => {});
  await pass();
  expect([keptUses('2027-01'), accountUses['2027-01']]).toEqual([1, 0]);
  await pass(MINUTE);
  expect(accountUses['2027-01']).toBe(1);
});

test('a use made offline before local midnight counts for its own month', async () => {
  await startSignedIn();
  useNetwork.setState({online: false});
  await withUse(async () => {});
  await pass(45 * MINUTE);
  useNetwork.setState({online: true});
  await pass();
  expect(accountUses).toEqual({'2027-01': 1, '2027-02': 0});
});

test('a reward arrives on return to the front and outlives a failed refresh', async () => {
  await startSignedIn();
  services.routes['GET /entitlements'] = () => ({entitlements: [REWARD]});
  services.lifecycle.watch.mock.lastCall[0](true);
  await pass();
  services.routes['GET /entitlements'] = () => dropConnection();
  await refreshAccount(services);
  expect(isVipNow()).toBe(true);
});

test('an answer that arrives after signing out is dropped', async () => {
  const slow = deferred();
  services.routes['GET /entitlements'] = () => slow.promise;
  await startSignedIn();
  await closeSession(services);
  slow.resolve({entitlements: [REWARD]});
  await pass();
  expect([currentUser(), isVipNow()]).toEqual([null, false]);
});

test('a 404 for the user signs out', async () => {
  services.routes['GET /me'] = () => refuse(404, 'notFound');
  await startSignedIn();
  expect([currentUser(), await services.token.read()]).toEqual([null, null]);
});

test('screens learn of VIP’s end at that moment, and the store is asked for a renewal', async () => {
  const endsAt = new Date(Date.now() + 40 * MINUTE).toISOString();
  services.billing.getEntitlements
    .mockRejectedValue(new Error('offline'))
    .mockResolvedValueOnce([{source: 'subscription', endsAt}]);
  let shown;
  const unsubscribe = useEntitlements.subscribe(() => (shown = isVipNow()));
  consent();
  await pass(40 * MINUTE - 1);
  expect(shown).toBe(true);
  await pass(1);
  expect(shown).toBe(false);
  expect(services.billing.getEntitlements).toHaveBeenCalledTimes(2);
  unsubscribe();
});
