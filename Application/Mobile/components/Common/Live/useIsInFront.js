import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {useServices} from '../../../tools/ServicesContext';

/** Whether this screen is the one showing, in an app that is showing. */
export default function useIsInFront() {
  const {lifecycle} = useServices();
  const isActive = useSyncExternalStore(lifecycle.watch, lifecycle.isActive);
  return useIsFocused() && isActive;
}
