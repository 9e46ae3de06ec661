import {isActive, PLANS} from '@kerbsight/rules';
import {codedError} from '../codedError';
import {setSubscriptions} from '../entitlementStore';
import {newestWins} from './newestWins';

export const PLAN_MONTHS = {month: 1, quarter: 3, year: 12};

const keepSubscriptions = newestWins(setSubscriptions);

/** The store's plans, shortest first, each with the whole percent it saves on paying monthly. */
export async function loadPlans({billing}) {
  const offered = await billing.getPlans();
  if (offered.length === 0) throw codedError('storeUnavailable');
  const monthly = offered.find(({plan}) => plan === 'month')?.amount;
  const savingOf = ({plan, amount}) =>
    monthly ? Math.floor(100 - (100 * amount) / (monthly * PLAN_MONTHS[plan])) : 0;
  return PLANS.flatMap(plan => offered.filter(offer => offer.plan === plan)).map(offer => ({
    ...offer,
    saving: Math.max(0, savingOf(offer)),
  }));
}

/** Keeps the store's answer, and resolves to its active entitlements or rejects with `otherwise`. */
async function expectActive(entitlements, otherwise) {
  await keepSubscriptions(entitlements);
  const active = entitlements.filter(entitlement => isActive(entitlement));
  if (active.length === 0) throw codedError(entitlements.length > 0 ? 'expired' : otherwise);
  return active;
}

/** Resolves to whether the plan began now. The App Store holds a change until the next renewal. */
export async function buyPlan({billing}, plan) {
  const active = await expectActive(await billing.purchase(plan), 'storeFailed');
  return active.some(entitlement => entitlement.plan === plan);
}

export const restorePurchases = async ({billing}) =>
  expectActive(await billing.restore(), 'nothingToRestore');

/** It never rejects: while the store cannot answer, the cached subscriptions stand. */
export const refreshSubscriptions = ({billing}) =>
  Promise.allSettled([keepSubscriptions(billing.getEntitlements())]);

export async function manageSubscription(services) {
  await services.billing.openManage();
  await refreshSubscriptions(services);
}
