import * as Brightness from 'expo-brightness';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {lockAsync, OrientationLock} from 'expo-screen-orientation';
import {Platform} from 'react-native';

const DIMMED = 0.02;

let holds = 0;
let endDriving = null;
let brightnessBefore = null;

/** Keeps the display on. Returns the way to let it sleep again. */
function keepAwake() {
  const tag = `hold-${holds++}`;
  const held = activateKeepAwakeAsync(tag);
  return () => {
    held.then(() => deactivateKeepAwake(tag));
  };
}

export const screen = {
  keepAwake,

  /** Camera screens stay awake and turn with the phone; every other screen is upright. */
  setDriving(driving) {
    endDriving?.();
    endDriving = driving ? keepAwake() : null;
    // Android films the way the screen is turned, and only ALL turns it with auto-rotate off.
    const turning = Platform.OS === 'android' ? OrientationLock.ALL : OrientationLock.DEFAULT;
    lockAsync(driving ? turning : OrientationLock.PORTRAIT_UP);
  },

  async setDimmed(dimmed) {
    if (dimmed) {
      brightnessBefore ??= await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(DIMMED);
    } else if (brightnessBefore !== null) {
      const before = brightnessBefore;
      brightnessBefore = null;
      await (Platform.OS === 'android'
        ? Brightness.restoreSystemBrightnessAsync()
        : Brightness.setBrightnessAsync(before));
    }
  },
};
