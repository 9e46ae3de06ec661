import {PLAN_MONTHS} from '@kerbsight/mobile/tools/account/subscriptions';
import {codedError} from '@kerbsight/mobile/tools/codedError';
import {isVip} from '@kerbsight/rules';
import dayjs from 'dayjs';
import {useBilling} from '../accountControls';
import {noteEvent, useDevice} from '../controls';
import {legacyTestTransaction} from '../server/testLogins';

const YUAN = {month: 12, quarter: 30, year: 98};
const REFUSALS = {cancelled: 'cancelled', failure: 'storeFailed'};

function requireNetwork() {
  if (!useDevice.getState().online) throw codedError('offline');
}

/** Stands for the store's own sheet, and gives the scripted result unless that is a refusal. */
function showSheet() {
  requireNetwork();
  const {result} = useBilling.getState();
  if (result in REFUSALS) throw codedError(REFUSALS[result]);
  return result;
}

function heldEntitlements() {
  const {subscription: plan, standing, endsAt} = useBilling.getState();
  if (plan === 'none' || ['pending', 'elsewhere'].includes(standing)) return [];
  const months = PLAN_MONTHS[plan];
  const start = dayjs()
    .startOf('day')
    .subtract(standing === 'expired' ? months : 0, 'month');
  return [
    {
      id: 'dev-subscription',
      userId: null,
      appUserId: 'dev-store-account',
      source: 'subscription',
      plan,
      startsAt: start.toISOString(),
      endsAt: endsAt ?? start.add(months, 'month').toISOString(),
      autoRenew: standing === 'renewing',
    },
  ];
}

export const billing = {
  store: 'appStore',

  async getPlans() {
    requireNetwork();
    return Object.entries(YUAN).map(([plan, amount]) => ({plan, amount, price: `¥${amount}.00`}));
  },

  async purchase(plan) {
    const result = showSheet();
    const standing = result === 'success' ? 'renewing' : result;
    // A change of plan that awaits payment leaves the present plan running.
    const waitsBehindPlan = result === 'pending' && isVip(heldEntitlements());
    if (!waitsBehindPlan) useBilling.setState({subscription: plan, standing, endsAt: null});
    if (result === 'pending') throw codedError('pending');
    return heldEntitlements();
  },

  async restore() {
    showSheet();
    if (useBilling.getState().standing === 'elsewhere') useBilling.setState({standing: 'renewing'});
    return heldEntitlements();
  },

  async getEntitlements() {
    requireNetwork();
    return heldEntitlements();
  },

  openManage: async () => noteEvent('opened', 'The store’s subscription settings'),

  getDownloadProof: async () => legacyTestTransaction(useBilling.getState().download),

  watch: onChange => useBilling.subscribe(() => onChange()),
};
