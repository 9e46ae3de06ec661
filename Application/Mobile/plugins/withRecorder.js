const {AndroidConfig, withGradleProperties} = require('expo/config-plugins');

// A large phone full of town drives lists more plates than fit in AsyncStorage's default 6 MB.
const STORAGE_LIMIT = {type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64'};
// Without it expo-sensors samples five times a second, which misses an impact. It needs no prompt.
const FAST_SENSORS = 'android.permission.HIGH_SAMPLING_RATE_SENSORS';

module.exports = function withRecorder(config) {
  return withGradleProperties(
    AndroidConfig.Permissions.withPermissions(config, [FAST_SENSORS]),
    mod => ({
      ...mod,
      modResults: [...mod.modResults.filter(({key}) => key !== STORAGE_LIMIT.key), STORAGE_LIMIT],
    }),
  );
};
