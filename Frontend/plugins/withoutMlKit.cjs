const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Even with its scanner off, expo-camera's manifest has Play services download the scanner's model
 * when the app is installed.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const name = 'com.google.mlkit.vision.DEPENDENCIES';
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, name);
    (application['meta-data'] ??= []).push({ $: { 'android:name': name, 'tools:node': 'remove' } });
    return mod;
  });
