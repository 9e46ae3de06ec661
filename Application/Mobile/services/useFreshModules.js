import {reloadAppAsync} from 'expo';
import {useEffect} from 'react';

let hasRun = false;

/**
 * Android can replace the app's activity, as it does for a new text size, and keep the native modules.
 * expo-speech shuts its engine down at that point and never starts another, so the app starts afresh.
 */
export function useFreshModules() {
  useEffect(() => {
    if (hasRun) reloadAppAsync('The activity was replaced');
    hasRun = true;
  }, []);
}
