const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** A limit, not a reservation. Android's default of 6 MB holds only about 10,000 records. */
const DATABASE_SIZE_MB = 1024;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
