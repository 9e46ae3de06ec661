import {FREE_USES_PER_MONTH, quotaMonth, usesLeft} from '@kerbsight/rules';
import {randomUUID} from 'expo-crypto';
import {codedError} from './codedError';
import {isVipNow} from './entitlementStore';
import {createPersistedStore} from './persistedStore';

/**
 * `ledgers` holds each month's {month, used, deviceId, userId}. `reserved` counts the uses that
 * running jobs hold; it is never stored, so a killed app gives them back.
 */
export const useQuota = createPersistedStore(
  'quota',
  {deviceId: null, ledgers: {}, reserved: 0},
  {partialize: ({deviceId, ledgers}) => ({deviceId, ledgers})},
);

const thisMonth = () => quotaMonth(new Date());
const usedIn = ({ledgers}, month) => ledgers[month]?.used ?? 0;
const unreserved = state => usesLeft(usedIn(state, thisMonth()) + state.reserved);
const reserve = count => useQuota.setState(({reserved}) => ({reserved: reserved + count}));

export const useUsesLeft = () => useQuota(unreserved);

export const keptUses = month => usedIn(useQuota.getState(), month);

export const canUse = () => isVipNow() || unreserved(useQuota.getState()) > 0;

/** Raises a month's count to `used`. A count never falls. */
export function raiseUses(month, used, userId) {
  return useQuota.setState(state => {
    const deviceId = state.deviceId ?? randomUUID();
    const ledger = {
      month,
      used: Math.min(FREE_USES_PER_MONTH, Math.max(used, usedIn(state, month))),
      deviceId,
      userId: userId ?? state.ledgers[month]?.userId ?? null,
    };
    return {deviceId, ledgers: {...state.ledgers, [month]: ledger}};
  });
}

/**
 * Runs `job` for one use: reserved at the start, kept only if the job succeeds and `costsUse`
 * holds for its result. VIP spends none.
 */
export async function withUse(job, costsUse = () => true) {
  if (isVipNow()) return job();
  if (!canUse()) throw codedError('noUsesLeft');
  const month = thisMonth();
  reserve(1);
  try {
    const result = await job();
    if (costsUse(result)) raiseUses(month, keptUses(month) + 1);
    return result;
  } finally {
    reserve(-1);
  }
}
