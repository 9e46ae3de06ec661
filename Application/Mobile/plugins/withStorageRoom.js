const {AndroidConfig, withGradleProperties} = require('expo/config-plugins');

/** Raises Android's 6 MB cap on AsyncStorage, so that cached spots never crowd out the library. */
module.exports = config =>
  withGradleProperties(config, mod => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '64',
    );
    return mod;
  });
