import {useEffect, useState} from 'react';
import {loadPlans} from '../../tools/account/subscriptions';
import {onReconnect} from '../../tools/networkStore';
import {useServices} from '../../tools/ServicesContext';
import useAction from '../Common/useAction';

/** The store's `plans`, null until they load, or the `failure` to load them. */
export default function usePlans() {
  const services = useServices();
  const [plans, setPlans] = useState(null);
  const {failure, run} = useAction();
  useEffect(() => {
    const load = () => run('plans', async () => setPlans(await loadPlans(services)));
    load();
    return onReconnect(load);
  }, [run, services]);
  return {plans, failure};
}
