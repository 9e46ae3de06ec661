import {addNetworkStateListener, getNetworkStateAsync} from 'expo-network';

export const network = {
  /** Calls `onChange(online)` now and on every change. Returns the way to stop. */
  watch(onChange) {
    const report = state => onChange(state.isConnected !== false);
    getNetworkStateAsync().then(report);
    const subscription = addNetworkStateListener(report);
    return () => subscription.remove();
  },
};
