import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

// Before Android 14, noticing a screenshot takes access to the whole photo library.
const ANDROID_14 = 34;

let inFirstWindow = true;

export const screenshots = {
  get canDetect() {
    return Platform.OS !== 'android' || (Platform.Version >= ANDROID_14 && inFirstWindow);
  },

  /** Android can give a running app a new window, and the module listens only to the first. */
  noteWindowClosed() {
    inFirstWindow = false;
  },

  subscribe(listener) {
    const subscription = ScreenCapture.addScreenshotListener(() => listener());
    return () => subscription.remove();
  },

  block: (key) => ScreenCapture.preventScreenCaptureAsync(key),
  unblock: (key) => ScreenCapture.allowScreenCaptureAsync(key),
};
