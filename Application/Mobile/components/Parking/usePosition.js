import {distanceMetres} from '@kerbsight/rules';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../tools/ServicesContext';

// Smaller steps would only sort the list and redraw the map again.
const STEP_METRES = 10;

/** The phone's position while the screen is in front, or null. With `ask`, it asks for access once. */
export default function usePosition({ask} = {}) {
  const {permissions, location, lifecycle} = useServices();
  const [allowed, setAllowed] = useState(false);
  const [position, setPosition] = useState(null);

  useEffect(() => {
    permissions[ask ? 'request' : 'isGranted']('location').then(setAllowed);
    return lifecycle.watch(active => active && permissions.isGranted('location').then(setAllowed));
  }, [ask, permissions, lifecycle]);

  useFocusEffect(
    useCallback(() => {
      const step = ({lat, lng}) =>
        setPosition(last =>
          last && distanceMetres(last, {lat, lng}) < STEP_METRES ? last : {lat, lng},
        );
      return allowed ? location.watch(step) : undefined;
    }, [allowed, location]),
  );
  return position;
}
