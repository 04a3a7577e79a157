import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  randomUUID,
} from 'expo-crypto';
import { releasing } from './releasing.js';

export const crypto = {
  uuid: () => randomUUID(),

  newKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),

  importKey: (base64) => AESEncryptionKey.import(base64, 'base64'),

  seal: async (key, bytes, additionalData) =>
    releasing(await aesEncryptAsync(bytes, key, { additionalData }), (sealed) => sealed.combined()),

  open: async (key, bytes, additionalData) =>
    releasing(AESSealedData.fromCombined(bytes), (sealed) =>
      aesDecryptAsync(sealed, key, { additionalData }),
    ),
};
