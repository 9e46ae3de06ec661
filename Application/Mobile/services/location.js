import Geolocation from '@react-native-community/geolocation';

const KMH_PER_MPS = 3.6;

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

export const location = {
  /** Calls `onFix({at, lat, lng, accuracyM, kmh})` about once a second. Returns the way to stop. */
  watch(onFix, onError = () => {}) {
    const id = Geolocation.watchPosition(position => onFix(toFix(position)), onError, {
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: 1000,
      maximumAge: 0,
    });
    return () => Geolocation.clearWatch(id);
  },

  current: () =>
    new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(position => resolve(toFix(position)), reject, {
        enableHighAccuracy: true,
        maximumAge: 10_000,
        timeout: 15_000,
      }),
    ),
};
