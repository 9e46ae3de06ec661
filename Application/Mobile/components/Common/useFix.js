import {useEffect, useState} from 'react';
import {useServices} from '../../tools/ServicesContext';

const STALE_MS = 3000;

/**
 * The latest GPS fix, {at, lat, lng, accuracyM, kmh, stale}, or null before the first. `stale`
 * turns true once it is older than 3 s.
 */
export default function useFix() {
  const {location} = useServices();
  const [fix, setFix] = useState(null);
  useEffect(() => {
    let timer;
    const stop = location.watch(next => {
      const freshMs = STALE_MS - Math.max(0, Date.now() - next.at);
      clearTimeout(timer);
      setFix({...next, stale: freshMs < 0});
      timer = setTimeout(() => setFix({...next, stale: true}), freshMs);
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [location]);
  return fix;
}
