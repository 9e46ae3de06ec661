import {useCallback} from 'react';
import {syncSpot} from '../../tools/parking/spotSync';
import {useServices} from '../../tools/ServicesContext';
import useCachedSpots from '../Parking/useCachedSpots';
import useRefresh from '../Parking/useRefresh';

/** The cached spot at once, and the state of checking it with the server. */
export default function useSpot(id) {
  const services = useServices();
  const spot = useCachedSpots()?.find(each => each.id === id);
  return {spot, ...useRefresh(useCallback(() => syncSpot(services, id), [services, id]))};
}
