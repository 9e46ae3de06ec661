import {t} from 'i18next';
import {verifyLegacyPurchase} from '../../tools/account/legacyPurchase';
import {buyPlan, manageSubscription, restorePurchases} from '../../tools/account/subscriptions';
import {notify} from '../../tools/notify';
import {useServices} from '../../tools/ServicesContext';
import useAction from '../Common/useAction';

/** The things that a user asks of the store, one at a time, with `busy` and `failure`. */
export default function useStoreActions() {
  const services = useServices();
  const {busy, failure, run} = useAction();
  return {
    busy,
    failure,
    buy: plan =>
      run(plan, async () => {
        const begun = await buyPlan(services, plan);
        notify(t(begun ? 'vip.done.bought' : 'vip.done.scheduled'));
      }),
    restore: () =>
      run('restore', async () => {
        await restorePurchases(services);
        notify(t('vip.done.restored'));
      }),
    legacy: () =>
      run('legacy', async () => {
        await verifyLegacyPurchase(services);
        notify(t('vip.done.legacy'));
      }),
    manage: () => run('manage', () => manageSubscription(services)),
  };
}
