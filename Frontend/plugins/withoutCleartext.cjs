const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Android 8 and older allow plain HTTP unless told not to. Debug builds override this for Metro. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });
