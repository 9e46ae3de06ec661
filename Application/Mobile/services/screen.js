import * as Brightness from 'expo-brightness';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {lockAsync, OrientationLock} from 'expo-screen-orientation';
import {Platform} from 'react-native';
import {createTurns} from '../tools/turns';

const DIMMED = 0.02;

const inTurn = createTurns();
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

const DIMMERS = {
  async ios(dimmed) {
    if (dimmed) brightnessBefore ??= await Brightness.getBrightnessAsync();
    if (brightnessBefore === null) return;
    await Brightness.setBrightnessAsync(dimmed ? DIMMED : brightnessBefore);
    if (!dimmed) brightnessBefore = null;
  },

  // Reading an automatic brightness needs a hidden setting, and throws on a phone that lacks it.
  android: dimmed =>
    dimmed ? Brightness.setBrightnessAsync(DIMMED) : Brightness.restoreSystemBrightnessAsync(),
};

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

  // In turn, or a dimming that is ended at once would come last and stay.
  setDimmed: dimmed => inTurn(() => DIMMERS[Platform.OS](dimmed)),
};
