import {Accelerometer} from 'expo-sensors';

// A collision lasts about 100 ms, so this gives several samples of it.
const INTERVAL_MS = 20;

export const motion = {
  /** Calls `onSample({x, y, z})` in g, gravity included. Returns the way to stop. */
  watch(onSample) {
    Accelerometer.setUpdateInterval(INTERVAL_MS);
    const subscription = Accelerometer.addListener(({x, y, z}) => onSample({x, y, z}));
    return () => subscription.remove();
  },
};
