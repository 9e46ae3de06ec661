import {createGooglePlayBilling} from '../../modules/billing/googlePlay';
import {createFakeRelay, PRODUCTS} from './fakeRelay';

const ok = (...items) => ({responseCode: 0, items});
const OFFER = {
  productId: 'vip.year',
  offerId: null,
  offerToken: 'base',
  formattedPrice: 'HK$98.00',
  priceAmountMicros: 98e6,
};
const TRIAL = {...OFFER, offerId: 'trial', offerToken: 'trial'};
const PURCHASE = {
  productId: 'vip.year',
  purchaseToken: 'token',
  purchaseState: 1,
  purchaseTime: Date.UTC(2026, 5, 1),
  isAcknowledged: false,
  isAutoRenewing: true,
  isSuspended: false,
};

let native;
let billing;
const sheetEndsWith = outcome =>
  native.launchPurchase.mockImplementation(async () => {
    native.emit(outcome);
    return ok();
  });

beforeEach(() => {
  jest.useFakeTimers({now: Date.UTC(2027, 0, 10)});
  native = createFakeRelay({
    connect: ok(),
    queryProducts: ok(TRIAL, OFFER),
    queryPurchases: ok(),
    launchPurchase: ok(),
    acknowledge: ok(),
  });
  billing = createGooglePlayBilling(native, PRODUCTS);
});

test('plans are the base plans at Play’s own prices, over one connection', async () => {
  const [plans] = await Promise.all([billing.getPlans(), billing.getEntitlements()]);
  expect(plans).toEqual([{plan: 'year', price: 'HK$98.00', amount: 98}]);
  expect(native.connect).toHaveBeenCalledTimes(1);
});

test('a phone without Play says so, and a later try connects afresh', async () => {
  native.connect.mockResolvedValueOnce({responseCode: 3});
  await expect(billing.getPlans()).rejects.toMatchObject({code: 'storeUnavailable'});
  await expect(billing.getPlans()).resolves.toHaveLength(1);
});

test('a purchase is acknowledged and leased for a week, never for life', async () => {
  sheetEndsWith(ok(PURCHASE));
  expect(await billing.purchase('year')).toMatchObject([
    {source: 'subscription', plan: 'year', endsAt: '2027-01-17T00:00:00.000Z', autoRenew: true},
  ]);
  expect(native.launchPurchase).toHaveBeenCalledWith('vip.year', 'base', null, null);
  expect(native.acknowledge).toHaveBeenCalledWith('token');
  expect(native.listeners.size).toBe(0);
});

test('a new plan replaces the one held', async () => {
  native.queryPurchases.mockResolvedValue(
    ok({...PURCHASE, productId: 'vip.month', purchaseToken: 'old'}),
  );
  sheetEndsWith(ok(PURCHASE));
  await billing.purchase('year');
  expect(native.launchPurchase).toHaveBeenCalledWith('vip.year', 'base', 'vip.month', 'old');
});

test.each([
  ['cancelled', {responseCode: 1}],
  ['offline', {responseCode: 12}],
  ['storeFailed', {responseCode: 3}],
  ['storeFailed', {responseCode: 6}],
  ['pending', ok({...PURCHASE, purchaseState: 2})],
])('a sheet that ends as %s grants nothing', async (code, outcome) => {
  sheetEndsWith(outcome);
  await expect(billing.purchase('year')).rejects.toMatchObject({code});
  expect(native.acknowledge).not.toHaveBeenCalled();
});

test('a sheet that cannot open does not wait for an event', async () => {
  native.launchPurchase.mockResolvedValue({responseCode: 5});
  await expect(billing.purchase('year')).rejects.toMatchObject({code: 'storeFailed'});
});

test('a failed acknowledgement keeps VIP and is tried at the next query', async () => {
  native.queryPurchases.mockResolvedValue(ok(PURCHASE));
  native.acknowledge.mockRejectedValueOnce(new Error('lost'));
  expect(await billing.getEntitlements()).toHaveLength(1);
  await billing.restore();
  native.queryPurchases.mockResolvedValue(ok({...PURCHASE, isAcknowledged: true}));
  await billing.getEntitlements();
  expect(native.acknowledge).toHaveBeenCalledTimes(2);
});

test('suspended, pending and foreign purchases grant nothing', async () => {
  const changes = [{isSuspended: true}, {purchaseState: 2}, {productId: 'tip'}];
  native.queryPurchases.mockResolvedValue(ok(...changes.map(change => ({...PURCHASE, ...change}))));
  expect(await billing.getEntitlements()).toEqual([]);
});
