import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {describeMembership} from '../../tools/account/membership';
import {refreshMembership} from '../../tools/account/startAccount';
import {useEntitlements} from '../../tools/entitlementStore';
import {useServices} from '../../tools/ServicesContext';

/** The membership in words, fetched afresh each time the screen comes to the front. */
export default function useMembership() {
  const services = useServices();
  useFocusEffect(
    useCallback(() => {
      refreshMembership(services);
    }, [services]),
  );
  return describeMembership(useEntitlements().entitlements);
}
