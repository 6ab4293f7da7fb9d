const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_SIZE_MB = '32';

/** Android limits AsyncStorage to 6 MB by default, which a catalogue above 20,000 shades can fill. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    );
    return gradleConfig;
  });
};
