import {Linking, Platform} from 'react-native';
import {check, PERMISSIONS, request, RESULTS} from 'react-native-permissions';

const {IOS, ANDROID} = PERMISSIONS;
const NAMES = Platform.select({
  ios: {camera: IOS.CAMERA, microphone: IOS.MICROPHONE, location: IOS.LOCATION_WHEN_IN_USE},
  android: {
    camera: ANDROID.CAMERA,
    microphone: ANDROID.RECORD_AUDIO,
    location: ANDROID.ACCESS_FINE_LOCATION,
  },
});

export const permissions = {
  isGranted: async name => (await check(NAMES[name])) === RESULTS.GRANTED,
  /** Prompts if the system still allows it, and resolves to whether the permission is held. */
  request: async name => (await request(NAMES[name])) === RESULTS.GRANTED,
  openSettings: () => Linking.openSettings(),
};
