import {Linking, Platform} from 'react-native';
import {checkMultiple, PERMISSIONS, requestMultiple, RESULTS} from 'react-native-permissions';

const {IOS, ANDROID} = PERMISSIONS;
const NAMES = {
  ios: {camera: [IOS.CAMERA], microphone: [IOS.MICROPHONE], location: [IOS.LOCATION_WHEN_IN_USE]},
  android: {
    camera: [ANDROID.CAMERA],
    microphone: [ANDROID.RECORD_AUDIO],
    // Android 12 ignores a request for the precise location alone.
    location: [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION],
  },
};

const areGranted = results => Object.values(results).every(result => result === RESULTS.GRANTED);

export const permissions = {
  isGranted: name => checkMultiple(NAMES[Platform.OS][name]).then(areGranted),
  /** Prompts if the system still allows it, and resolves to whether the permission is held. */
  request: name => requestMultiple(NAMES[Platform.OS][name]).then(areGranted),
  openSettings: () => Linking.openSettings(),
};
