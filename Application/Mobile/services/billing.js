import {requireNativeModule} from 'expo';
import Constants from 'expo-constants';
import {Platform} from 'react-native';
import {createAppStoreBilling} from '../modules/billing/appStore';
import {createGooglePlayBilling} from '../modules/billing/googlePlay';

const createBilling = Platform.select({
  ios: createAppStoreBilling,
  android: createGooglePlayBilling,
});

export const billing = createBilling(
  requireNativeModule('KerbsightBilling'),
  Constants.expoConfig.extra.billing.products,
);
