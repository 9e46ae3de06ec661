import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';

const KMH_PER_MPS = 3.6;
const RETRY_MS = 5000;

// Mainland Android phones have no Play services, and the permissions service does the asking.
Geolocation.setRNConfiguration({skipPermissionRequests: true, locationProvider: 'android'});

// iOS gives -1 for an unknown speed. Android gives 0, and its coarse network fixes never have one.
const COARSE_FIX_M = 50;
const knowsSpeed = ({speed, accuracy}) => speed > 0 || (speed === 0 && accuracy <= COARSE_FIX_M);

const toFix = ({coords, timestamp}) => ({
  at: timestamp,
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  kmh: knowsSpeed(coords) ? coords.speed * KMH_PER_MPS : null,
});

// Android dates a fix by the satellites, so a phone whose clock runs fast would see only old ones.
const toLiveFix = position =>
  toFix(Platform.OS === 'android' ? {...position, timestamp: Date.now()} : position);

// All watchers share one watch, because the library can give two of its watches the same id.
const watchers = new Set();
let watchId = null;
let retry = null;

function renewWatch() {
  clearTimeout(retry);
  if (watchId !== null) Geolocation.clearWatch(watchId);
  [watchId, retry] = [null, null];
  if (watchers.size === 0) return;
  watchId = Geolocation.watchPosition(
    position => watchers.forEach(({onFix}) => onFix(toLiveFix(position))),
    // On Android, a watch begun with location switched off stays dead once it is switched on.
    () => (retry ??= setTimeout(renewWatch, RETRY_MS)),
    {enableHighAccuracy: true, distanceFilter: 0, interval: 1000, maximumAge: 0},
  );
}

const locate = enableHighAccuracy =>
  new Promise((resolve, reject) => {
    const options = {enableHighAccuracy, distanceFilter: 0, maximumAge: 10_000, timeout: 10_000};
    Geolocation.getCurrentPosition(position => resolve(toFix(position)), reject, options);
    // On iOS, that call ends the running watch.
    renewWatch();
  });

export const location = {
  /** Calls `onFix({at, lat, lng, accuracyM, kmh})` about once a second. Returns the way to stop. */
  watch(onFix) {
    const watcher = {onFix};
    watchers.add(watcher);
    if (watchers.size === 1) renewWatch();
    return () => {
      watchers.delete(watcher);
      if (watchers.size === 0) renewWatch();
    };
  },

  // High accuracy means satellites alone on Android, and indoors there are none.
  current: () => locate(true).catch(() => locate(false)),
};
