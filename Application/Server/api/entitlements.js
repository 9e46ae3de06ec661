// GET  /entitlements          a driver
// POST /entitlements/legacy   anyone; a driver's account keeps the result
import {filledTextSchema, textSchema} from '@kerbsight/rules';
import {z} from 'zod';
import {getEntitlements} from '../db/entitlementStore.js';
import {verifyLegacyPurchase} from '../flows/legacyPurchase.js';
import {Entitlement, record} from './answers.js';

export const entitlementRoutes = [
  {
    call: 'GET /entitlements',
    summary: 'The user’s rewards and legacy purchase',
    access: 'driver',
    answer: record({entitlements: z.array(Entitlement)}),
    handle: async ({user}, {pool}) => ({entitlements: await getEntitlements(pool, user.id)}),
  },
  {
    call: 'POST /entitlements/legacy',
    summary: 'Verify a former paid download from the App Store’s signed app transaction',
    access: 'optionalDriver',
    limit: 'signIn',
    provider: 'legacy',
    body: z.object({
      signedAppTransaction: filledTextSchema(20_000),
      appUserId: textSchema(100).nullish(),
    }),
    answer: record({entitlement: Entitlement}),
    handle: async ({user, body}, context) => ({
      entitlement: await verifyLegacyPurchase(context, user, body),
    }),
  },
];
