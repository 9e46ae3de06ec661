import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {onReconnect, useNetwork} from '../../tools/networkStore';
import {useServices} from '../../tools/ServicesContext';

/**
 * Runs the memoised `fetch({signal, force})` when the screen or the app comes to the front and when
 * the phone reconnects. `cached` says that what the screen shows could not be checked.
 */
export default function useRefresh(fetch) {
  const {lifecycle} = useServices();
  const online = useNetwork(network => network.online);
  const [state, setState] = useState({loading: true});
  const current = useRef(null);

  const run = useCallback(
    async force => {
      current.current?.abort();
      current.current = new AbortController();
      const {signal} = current.current;
      setState(last => ({...last, loading: true}));
      const outcome = await fetch({signal, force}).then(
        result => ({result}),
        error => ({error}),
      );
      if (!signal.aborted) setState(outcome);
    },
    [fetch],
  );
  const refresh = useCallback(() => run(true), [run]);

  useFocusEffect(
    useCallback(() => {
      run(false);
      const stops = [onReconnect(refresh), lifecycle.watch(active => active && refresh())];
      return () => stops.forEach(stop => stop());
    }, [run, refresh, lifecycle]),
  );

  return {...state, cached: !online || Boolean(state.error), refresh};
}
