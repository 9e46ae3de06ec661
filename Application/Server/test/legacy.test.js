import assert from 'node:assert/strict';
import test from 'node:test';
import {isVip} from '@kerbsight/rules';
import {createLegacyProvider} from '../auth/legacy.js';
import {createMockAppStore, OUR_APP} from './support/mockAppStore.js';
import {ecKeys} from './support/mockProviders.js';
import {fakeProviders, legacyTestTransaction, outcome, startTestServer} from './support/server.js';

const providerFor = ({rootCertificate}) =>
  createLegacyProvider({...OUR_APP, rootCertificate, lastPaidBuild: '41.2'});

const store = await createMockAppStore();
const {api, count} = await startTestServer({
  providers: {...fakeProviders, legacy: providerFor(store)},
});

const verify = (signedAppTransaction, token) =>
  api.call('POST', '/entitlements/legacy', {token, body: {signedAppTransaction}});

test('a paid download gives a lifetime entitlement with no account, and stores nothing', async () => {
  const {entitlement} = (await verify(store.sign())).body;
  assert.deepEqual(
    [entitlement.source, entitlement.startsAt, entitlement.endsAt, entitlement.autoRenew],
    ['legacy', '2024-05-18T00:00:00.000Z', null, false],
  );
  assert.ok(isVip([entitlement]));
  assert.equal(await count('entitlements'), 0);
});

test('a purchase belongs to the last account that verified it, once', async () => {
  const [first, second] = [await api.signIn(), await api.signIn()];
  await verify(store.sign(), first.token);
  const {entitlement} = (await verify(store.sign(), first.token)).body;
  assert.deepEqual(await api.ask('GET', '/entitlements', first), {entitlements: [entitlement]});

  await verify(store.sign(), second.token);
  assert.deepEqual(await api.ask('GET', '/entitlements', first), {entitlements: []});
  assert.equal((await api.ask('GET', '/entitlements', second)).entitlements[0].id, entitlement.id);
});

test('build numbers compare as numbers', async () => {
  const ask = build => outcome(verify(store.sign({originalApplicationVersion: build})));
  for (const build of ['5', '41', '41.2', '41.2.0']) assert.equal(await ask(build), '200');
  for (const build of ['41.10', '41.2.1', '100', '', 'beta', undefined]) {
    assert.equal(await ask(build), '422 legacyNotEligible');
  }
});

test('the sandbox, which always reports build 1.0, earns nothing', async () => {
  for (const appAppleId of [undefined, OUR_APP.appAppleId]) {
    const signed = store.sign({
      receiptType: 'Sandbox',
      originalApplicationVersion: '1.0',
      appAppleId,
    });
    assert.equal(await outcome(verify(signed)), '422 legacyNotEligible');
  }
});

test('another root, key or app, and the test login, are refused', async () => {
  for (const signed of [
    (await createMockAppStore()).sign(),
    store.sign({}, ecKeys().privateKey),
    store.sign({bundleId: 'com.example.other'}),
    store.sign({appAppleId: 1}),
    store.sign().replace(/[^.]+$/, ''),
    legacyTestTransaction('paid'),
  ]) {
    assert.equal(await outcome(verify(signed)), '422 legacyInvalid');
  }
});

test('a certificate under our root that is expired, or not the store’s, is refused', async () => {
  for (const leaf of [{notAfter: new Date('2025-01-01')}, {extensions: []}]) {
    const odd = await createMockAppStore(leaf);
    await assert.rejects(providerFor(odd).verify(odd.sign()), {code: 'legacyInvalid'});
  }
});
