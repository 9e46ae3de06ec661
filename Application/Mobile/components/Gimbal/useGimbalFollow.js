import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {createGimbalFollow} from '../../tools/live/createGimbalFollow';
import {useServices} from '../../tools/ServicesContext';
import useIsInFront from '../Common/Live/useIsInFront';

/** Holds the gimbal while the screen is in front, and stops its motors when it no longer is. */
export default function useGimbalFollow() {
  const services = useServices();
  const [follow] = useState(() => createGimbalFollow(services));
  const isInFront = useIsInFront();

  useEffect(() => {
    if (!isInFront) return undefined;
    follow.search();
    return follow.close;
  }, [follow, isInFront]);

  // The app may be suspended before it renders again.
  useEffect(() => services.lifecycle.watch(active => active || follow.stop()), [services, follow]);

  return {...follow, ...useStore(follow.store)};
}
