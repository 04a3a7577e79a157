import { randomBytes, randomUUID, subtle } from 'node:crypto';

const IV_BYTES = 12;
const gcm = (iv, additionalData) => ({ name: 'AES-GCM', iv, additionalData });

export const crypto = {
  uuid: () => randomUUID(),

  newKey: async () => randomBytes(32).toString('base64'),

  importKey: (base64) =>
    subtle.importKey('raw', Buffer.from(base64, 'base64'), 'AES-GCM', false, [
      'encrypt',
      'decrypt',
    ]),

  async seal(key, bytes, aad) {
    const iv = randomBytes(IV_BYTES);
    const body = new Uint8Array(await subtle.encrypt(gcm(iv, aad), key, bytes));
    const sealed = new Uint8Array(IV_BYTES + body.length);
    sealed.set(iv);
    sealed.set(body, IV_BYTES);
    return sealed;
  },

  async open(key, sealed, aad) {
    const iv = sealed.subarray(0, IV_BYTES);
    return new Uint8Array(await subtle.decrypt(gcm(iv, aad), key, sealed.subarray(IV_BYTES)));
  },
};
