import {v5 as uuidFrom} from 'uuid';
import {linkLegacyPurchase, toEntitlement} from '../db/entitlementStore.js';
import {asUser} from './locks.js';
import {providerOf} from './providers.js';

const PURCHASE_NAMESPACE = '6f1d3c52-8a47-4be0-9d35-71c2e0a94b18';

/** Turns a paid download into a lifetime entitlement. Nothing is stored without an account. */
export async function verifyLegacyPurchase(context, user, {signedAppTransaction, appUserId}) {
  const purchase = await providerOf(context, 'legacy').verify(signedAppTransaction);
  const id = uuidFrom(purchase.purchaseKey, PURCHASE_NAMESPACE);
  const entitlement = toEntitlement({
    id,
    userId: user?.id ?? null,
    appUserId: user?.id ?? appUserId ?? id,
    source: 'legacy',
    spotId: null,
    startsAt: purchase.purchasedAt,
    endsAt: null,
  });
  if (user) await asUser(context.pool, user, db => linkLegacyPurchase(db, entitlement));
  return entitlement;
}
