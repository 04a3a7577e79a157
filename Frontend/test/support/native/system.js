import { addListener, isIos, phone } from '../phone.js';

export const ExpoDevice = { modelName: isIos ? 'iPhone 15' : 'Pixel 8' };

export const ExpoSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getValueWithKeyAsync: async (key) => phone.keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) =>
    phone.keychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key) => phone.keychain.delete(key),
};

export const ExpoLinking = {
  getLinkingURL: () => phone.link,
  clearInitialURL: () => void (phone.link = null),
};

export const ExpoScreenCapture = {
  addListener,
  preventScreenCapture: async () => void (phone.captureBlocked = true),
  allowScreenCapture: async () => void (phone.captureBlocked = false),
};

const pickInto = (folder) => async () => {
  const assets = phone.toPick.splice(0).map(({ bytes, extension, mimeType }) => ({
    uri: phone.putInCache(folder, extension, bytes),
    mimeType,
  }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
};

export const ExponentImagePicker = {
  launchImageLibraryAsync: pickInto('ImagePicker'),
  launchCameraAsync: pickInto('ImagePicker'),
  ...(!isIos && { getPendingResultAsync: async () => null }),
};

export const ExpoDocumentPicker = { getDocumentAsync: pickInto('DocumentPicker') };

export const ExpoClipboard = {
  async setStringAsync(text) {
    phone.clipboard = text;
    return true;
  },
};

export const ExpoSharing = {
  shareAsync: async (uri, { mimeType }) => void phone.shared.push({ uri, mimeType }),
};

export const ExpoKeepAwake = {
  activate: async (tag) => void phone.awake.add(tag),
  deactivate: async (tag) => void phone.awake.delete(tag),
};

export const ExpoLocalAuthentication = {
  getEnrolledLevelAsync: async () => (phone.passcode === 'none' ? 0 : 1),
  authenticateAsync: async () => ({ success: phone.passcode === 'right' }),
};
