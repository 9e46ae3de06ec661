import {recheckEntitlements, watchEntitlementEnds} from '../entitlementStore';
import {onReconnect} from '../networkStore';
import {useQuota} from '../quotaStore';
import {useSettings} from '../settingsStore';
import {sendUsesAsKept} from './quotaSync';
import {refreshAccount} from './refreshAccount';
import {refreshSubscriptions} from './subscriptions';

/** Asks the store, and the server if signed in, what the user has now. It never rejects. */
export function refreshMembership(services) {
  recheckEntitlements();
  // Makes the screens count the uses again, in case a new month has begun.
  useQuota.setState({});
  return Promise.all([refreshSubscriptions(services), refreshAccount(services)]);
}

function keepCurrent(services) {
  const refresh = () => refreshMembership(services);
  refresh();
  return [
    services.billing.watch(() => refreshSubscriptions(services)),
    services.lifecycle.watch(active => active && refresh()),
    onReconnect(refresh),
    watchEntitlementEnds(refresh),
    sendUsesAsKept(services),
  ];
}

/** Keeps VIP, the account and the quota current, from consent on. Returns the way to stop. */
export function startAccount(services) {
  let stops;
  const startOnConsent = ({consentedAt}) => {
    if (consentedAt) stops ??= keepCurrent(services);
  };
  startOnConsent(useSettings.getState());
  const unsubscribe = useSettings.subscribe(startOnConsent);
  return () => {
    unsubscribe();
    stops?.forEach(stop => stop());
  };
}
