import {authRoutes} from './auth.js';
import {entitlementRoutes} from './entitlements.js';
import {healthRoutes} from './health.js';
import {meRoutes} from './me.js';
import {overviewRoutes} from './moderation/overview.js';
import {reportQueueRoutes} from './moderation/reports.js';
import {sessionRoutes} from './moderation/session.js';
import {reviewRoutes} from './moderation/spots.js';
import {userRoutes} from './moderation/users.js';
import {photoRoutes} from './photos.js';
import {quotaRoutes} from './quota.js';
import {reportRoutes} from './reports.js';
import {spotRoutes} from './spots.js';

/** Each becomes one Express router, and one section of the OpenAPI file. */
export const RESOURCES = {
  Health: healthRoutes,
  'Sign-in': authRoutes,
  Account: meRoutes,
  Quota: quotaRoutes,
  Entitlements: entitlementRoutes,
  Spots: spotRoutes,
  Photos: photoRoutes,
  Reports: reportRoutes,
  'Moderation: sign-in': sessionRoutes,
  'Moderation: overview': overviewRoutes,
  'Moderation: spots': reviewRoutes,
  'Moderation: reports': reportQueueRoutes,
  'Moderation: users': userRoutes,
};
