import {createAppStoreBilling} from '../../modules/billing/appStore';
import {createFakeRelay, PRODUCTS} from './fakeRelay';

const TRANSACTION = {
  id: '2000002',
  originalId: '2000001',
  productId: 'vip.quarter',
  isUpgraded: false,
  purchaseDate: Date.UTC(2027, 0, 5),
  expirationDate: Date.UTC(2027, 3, 5),
  willAutoRenew: false,
};

let native;
let billing;
beforeEach(() => {
  native = createFakeRelay({
    getProducts: [{id: 'vip.year', displayPrice: '98,00 €', price: 98}],
    getCurrentTransactions: [TRANSACTION],
    purchase: {result: 'success', transaction: TRANSACTION},
    sync: undefined,
    getAppTransaction: 'signed',
  });
  billing = createAppStoreBilling(native, PRODUCTS);
});

test('plans carry the store’s own price', async () => {
  expect(await billing.getPlans()).toEqual([{plan: 'year', price: '98,00 €', amount: 98}]);
  expect(native.getProducts).toHaveBeenCalledWith(Object.values(PRODUCTS));
});

test('a purchase becomes an entitlement', async () => {
  expect(await billing.purchase('quarter')).toEqual([
    {
      id: '2000002',
      userId: null,
      appUserId: '2000001',
      source: 'subscription',
      plan: 'quarter',
      startsAt: '2027-01-05T00:00:00.000Z',
      endsAt: '2027-04-05T00:00:00.000Z',
      autoRenew: false,
    },
  ]);
  expect(native.purchase).toHaveBeenCalledWith('vip.quarter');
});

test('a grace period extends the end', async () => {
  native.getCurrentTransactions.mockResolvedValue([
    {...TRANSACTION, gracePeriodExpirationDate: Date.UTC(2027, 3, 21)},
  ]);
  expect(await billing.getEntitlements()).toMatchObject([{endsAt: '2027-04-21T00:00:00.000Z'}]);
});

test.each([
  ['is refunded', {revocationDate: Date.UTC(2027, 0, 6)}],
  ['was replaced', {isUpgraded: true}],
  ['is for another product', {productId: 'tip'}],
  ['has no end', {expirationDate: undefined}],
])('a transaction that %s grants nothing', async (_what, change) => {
  native.getCurrentTransactions.mockResolvedValue([{...TRANSACTION, ...change}]);
  expect(await billing.getEntitlements()).toEqual([]);
});

test.each([
  ['userCancelled', 'cancelled'],
  ['pending', 'pending'],
  ['unknown', 'storeFailed'],
])('the result %s is %s', async (result, code) => {
  native.purchase.mockResolvedValue({result});
  await expect(billing.purchase('month')).rejects.toMatchObject({code});
});

test.each([
  ['networkError', 'offline'],
  ['userCancelled', 'cancelled'],
  ['purchaseNotAllowed', 'storeUnavailable'],
  ['ERR_UNEXPECTED', 'storeFailed'],
])('the error %s is %s', async (thrown, code) => {
  native.purchase.mockRejectedValue({code: thrown});
  native.sync.mockRejectedValue({code: thrown});
  await expect(billing.purchase('month')).rejects.toMatchObject({code});
  await expect(billing.restore()).rejects.toMatchObject({code});
});

test('only restoring syncs, since that asks for a password', async () => {
  await billing.getEntitlements();
  expect(native.sync).not.toHaveBeenCalled();
  expect(await billing.restore()).toHaveLength(1);
  expect(native.sync).toHaveBeenCalledTimes(1);
});

test('the download’s record is refreshed only if the phone has none', async () => {
  await billing.getDownloadProof();
  native.getAppTransaction.mockRejectedValueOnce({code: 'unknown'});
  expect(await billing.getDownloadProof()).toBe('signed');
  expect(native.getAppTransaction.mock.calls).toEqual([[false], [false], [true]]);
});
