import {isActive, isVip} from '@kerbsight/rules';
import {createPersistedStore} from './persistedStore';

// Waking this often also notices a change of the phone's clock.
const LONGEST_WAIT_MS = 15 * 60 * 1000;

/**
 * Everything that grants VIP, cached so that it works offline. Those with a `userId` came from the
 * account; the others belong to this phone's store account. `unlinkedProof` proves a paid download
 * that no account has been given yet. `checkedAt` moves as time passes.
 */
export const useEntitlements = createPersistedStore(
  'entitlements',
  {entitlements: [], unlinkedProof: null, checkedAt: 0},
  {partialize: ({entitlements, unlinkedProof}) => ({entitlements, unlinkedProof})},
);

export const useIsVip = () => useEntitlements(({entitlements}) => isVip(entitlements));
export const isVipNow = () => isVip(useEntitlements.getState().entitlements);

const replace = (isOld, fresh) =>
  useEntitlements.setState(({entitlements}) => ({
    entitlements: [...entitlements.filter(entitlement => !isOld(entitlement)), ...fresh],
  }));

export const setSubscriptions = fresh => replace(({source}) => source === 'subscription', fresh);

export const setAccountEntitlements = fresh => replace(({userId}) => userId, fresh);

/** A paid download verified on this phone stays when the account goes. */
export const keepLegacyPurchase = entitlement =>
  replace(({id, userId}) => id === entitlement.id && !userId, [{...entitlement, userId: null}]);

/** Makes the screens look at the clock again. */
export const recheckEntitlements = () => useEntitlements.setState({checkedAt: Date.now()});

/** Ends each entitlement on time, and then calls `onEnd`. Returns the way to stop. */
export function watchEntitlementEnds(onEnd) {
  let timer;
  const schedule = ({entitlements}) => {
    clearTimeout(timer);
    const ending = entitlements.filter(entitlement => entitlement.endsAt && isActive(entitlement));
    if (ending.length === 0) return;
    const nextEnd = Math.min(...ending.map(({endsAt}) => new Date(endsAt)));
    timer = setTimeout(
      () => {
        recheckEntitlements();
        if (Date.now() >= nextEnd) onEnd();
      },
      Math.min(nextEnd - Date.now(), LONGEST_WAIT_MS),
    );
  };
  schedule(useEntitlements.getState());
  const unsubscribe = useEntitlements.subscribe(schedule);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
