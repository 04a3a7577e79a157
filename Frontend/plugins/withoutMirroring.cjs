const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * The interface is in English, and its pagers and sliders run left to right. Android would be free
 * to mirror it on a phone set to Arabic or Hebrew. Text still lies the way it reads.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    application.$['tools:replace'] = 'android:supportsRtl';
    return mod;
  });
