import { setStringAsync } from 'expo-clipboard';
import { modelName } from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { files } from './files.js';

// Android refuses while the app has no window, and the work at hand goes on regardless.
const noteWakeFailure = (error) => console.warn('Could not change the screen lock.', error.code);

export const system = {
  // The model, never the name that the owner gave the phone.
  name: modelName ?? 'Phone',

  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  copy: (text) => setStringAsync(text),
  shareText: (message) => Share.share({ message }),
  shareFile: async (path, mimeType) => shareAsync(await files.uri(path), { mimeType }),

  async confirmOwner(promptMessage) {
    // A phone with no passcode has nothing to ask, and must not lock its owner out.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
    return (await authenticateAsync({ promptMessage })).success;
  },

  async keepAwake(tag) {
    await activateKeepAwakeAsync(tag).catch(noteWakeFailure);
    return () => deactivateKeepAwake(tag).catch(noteWakeFailure);
  },
};
