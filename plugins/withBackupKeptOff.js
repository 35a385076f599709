const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** react-native-compressor's MP3 library asks for cloud backup, and Gradle fails unless told that the app's refusal wins. */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['tools:replace'] = 'android:allowBackup';
    return manifest;
  });
