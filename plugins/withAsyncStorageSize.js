const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Sets the size limit of AsyncStorage's database on Android, which defaults to 6 MB.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeMb: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return gradleConfig;
  });
};
