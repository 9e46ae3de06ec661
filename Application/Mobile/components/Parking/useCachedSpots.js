import {useEffect} from 'react';
import {loadSpots, useSpots} from '../../tools/parking/spotCache';

/** Every cached spot, or null while the cache is being read. */
export default function useCachedSpots() {
  useEffect(() => {
    loadSpots();
  }, []);
  return useSpots(cache => cache.spots);
}
