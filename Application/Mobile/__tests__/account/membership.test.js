import {describeMembership} from '../../tools/account/membership';
import {buyPlan, loadPlans, refreshSubscriptions} from '../../tools/account/subscriptions';
import {isVipNow} from '../../tools/entitlementStore';
import {deferred, resetStores} from './fakeServices';

const day = (month, date) => new Date(2027, month - 1, date).toISOString();
const period = (id, source, startsAt, endsAt, more) => ({id, source, startsAt, endsAt, ...more});
const MONTHLY = period('s', 'subscription', day(1, 5), day(2, 5), {plan: 'month', autoRenew: true});
const REWARDS = [
  period('b', 'reward', day(2, 8), day(3, 8)),
  period('a', 'reward', day(1, 8), day(2, 8)),
  period('old', 'reward', day(0, 1), day(1, 1)),
];

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2027, 0, 10)});
  resetStores();
});

test('stacked rewards are listed in order and summed up by the last end', () => {
  const {summary, periods, rewardMonths} = describeMembership(REWARDS);
  expect([summary, rewardMonths]).toEqual(['Until Mar 8, 2027 · does not renew', 3]);
  expect(periods.map(({dates, phase}) => [dates, phase])).toEqual([
    ['Jan 8, 2027 – Feb 8, 2027', 'active'],
    ['Feb 8, 2027 – Mar 8, 2027', 'queued'],
    ['Dec 1, 2026 – Jan 1, 2027', 'ended'],
  ]);
});

test('a longer reward does not hide that a subscription will charge', () => {
  expect(describeMembership([...REWARDS, MONTHLY]).summary).toBe('Renews on Feb 5, 2027');
});

test('a lease’s end is never shown as a date', () => {
  const {summary, periods} = describeMembership([{...MONTHLY, leased: true}]);
  expect([summary, periods[0].dates]).toEqual(Array(2).fill('Renews through Google Play'));
});

test('a legacy purchase held by phone and account is listed once', () => {
  const legacy = period('l', 'legacy', day(1, 2), null);
  const {summary, periods} = describeMembership([legacy, {...legacy, userId: 'user'}]);
  expect([summary, periods.length]).toEqual(['Yours for life', 1]);
});

test('plans come shortest first, and a saving is never overstated', async () => {
  const offered = [
    {plan: 'year', amount: 98},
    {plan: 'month', amount: 12},
    {plan: 'quarter', amount: 40},
  ];
  const plans = await loadPlans({billing: {getPlans: async () => offered}});
  expect(plans.map(({plan, saving}) => `${plan} ${saving}`)).toEqual([
    'month 0',
    'quarter 0',
    'year 31',
  ]);
  await expect(loadPlans({billing: {getPlans: async () => []}})).rejects.toMatchObject({
    code: 'storeUnavailable',
  });
});

test('a slow answer from before a purchase does not take it away', async () => {
  const slow = deferred();
  const billing = {getEntitlements: () => slow.promise, purchase: async () => [MONTHLY]};
  const refreshed = refreshSubscriptions({billing});
  await expect(buyPlan({billing}, 'month')).resolves.toBe(true);
  slow.resolve([]);
  await refreshed;
  expect(isVipNow()).toBe(true);
});

test('a change of plan that the store defers is told apart', async () => {
  await expect(buyPlan({billing: {purchase: async () => [MONTHLY]}}, 'year')).resolves.toBe(false);
});
