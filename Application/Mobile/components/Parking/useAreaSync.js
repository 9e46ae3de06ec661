import {useCallback} from 'react';
import {syncView} from '../../tools/parking/spotSync';
import {useServices} from '../../tools/ServicesContext';
import useRefresh from './useRefresh';

/** Keeps the cache fresh for a memoised `view`, {centre, box}. Its `result` is false if it was cut. */
export default function useAreaSync(view) {
  const services = useServices();
  return useRefresh(
    useCallback(async options => view && syncView(services, view, options), [services, view]),
  );
}
