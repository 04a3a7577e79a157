import { crypto } from '../../../../dev/node/crypto.js';

/** To the native side, a string is always base64. */
const bytesOf = (input = '') => (typeof input === 'string' ? Buffer.from(input, 'base64') : input);

class EncryptionKey {
  static async generate() {
    return EncryptionKey.import(await crypto.newKey(), 'base64');
  }
  static async import(text, encoding) {
    const bytes = Buffer.from(text, encoding);
    const secret = await crypto.importKey(bytes.toString('base64'));
    return { secret, encoded: async (as) => bytes.toString(as) };
  }
}

class SealedData {
  static fromCombined(bytes) {
    return Object.assign(new SealedData(), { bytes: new Uint8Array(bytes) });
  }
  async combined() {
    return this.bytes.slice();
  }
  release() {
    this.bytes = null;
  }
}

export const ExpoCrypto = { randomUUID: crypto.uuid };

export const ExpoCryptoAES = {
  EncryptionKey,
  SealedData,
  encryptAsync: async (plain, { secret }, { additionalData }) =>
    SealedData.fromCombined(await crypto.seal(secret, bytesOf(plain), bytesOf(additionalData))),
  decryptAsync: ({ bytes }, { secret }, { additionalData }) =>
    crypto.open(secret, bytes, bytesOf(additionalData)),
};
