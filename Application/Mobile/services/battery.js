import {addBatteryStateListener, BatteryState, getPowerStateAsync} from 'expo-battery';

// Android announces the level only as it passes "low" and "okay", so it is asked for.
const POLL_MS = 20_000;

export const battery = {
  /** Calls `onChange({level, charging})`; `level` is 0 to 1, or null. Returns the way to stop. */
  watch(onChange) {
    let watching = true;
    async function report() {
      const {batteryLevel, batteryState} = await getPowerStateAsync();
      if (!watching) return;
      onChange({
        level: batteryLevel < 0 ? null : batteryLevel,
        charging: [BatteryState.CHARGING, BatteryState.FULL].includes(batteryState),
      });
    }
    const subscription = addBatteryStateListener(report);
    const timer = setInterval(report, POLL_MS);
    report();
    return () => {
      watching = false;
      subscription.remove();
      clearInterval(timer);
    };
  },
};
