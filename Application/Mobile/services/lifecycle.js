import {AppState} from 'react-native';

// iOS's "inactive" (a banner, the control centre) leaves the camera running, so it counts as active.
const isActive = state => state !== 'background';

export const lifecycle = {
  isActive: () => isActive(AppState.currentState),

  /** Calls `onChange(active)` as the app leaves and returns to the front. Returns the way to stop. */
  watch(onChange) {
    const subscription = AppState.addEventListener(
      'change',
      state => state !== 'inactive' && onChange(isActive(state)),
    );
    return () => subscription.remove();
  },
};
