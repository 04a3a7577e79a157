import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Drawn many at a time, because a call for random bytes costs about as much as the cipher. */
function* randomIvs() {
  for (;;) {
    const stock = randomBytes(256 * IV_BYTES);
    for (let at = 0; at < stock.length; at += IV_BYTES) yield stock.subarray(at, at + IV_BYTES);
  }
}

/** Opens IV, ciphertext and tag, or throws if any of them or the label was altered. */
export function decrypt(key, label, bytes) {
  const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_BYTES))
    .setAAD(Buffer.from(label))
    .setAuthTag(bytes.subarray(-TAG_BYTES));
  const plain = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
  decipher.final();
  return plain;
}

/**
 * Everything done with the master key. A wrapped value is the text `<key id>:<base64>`.
 * Its `label` says what it is and whose, so that it does not open when copied to another row.
 */
export function createVault(masterKey) {
  const derive = (use, size) =>
    Buffer.from(hkdfSync('sha256', masterKey, '', `alcove ${use}`, size));
  const keyId = derive('key id', 4).toString('hex');
  const wrappingKey = createSecretKey(derive('wrapping', 32));
  const hashingKey = createSecretKey(derive('hashing', 32));
  const ivs = randomIvs();

  return {
    keyId,

    wrap(label, text) {
      const iv = ivs.next().value;
      const cipher = createCipheriv(CIPHER, wrappingKey, iv).setAAD(Buffer.from(label));
      const parts = [iv, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()];
      return `${keyId}:${Buffer.concat(parts).toString('base64')}`;
    },

    unwrap(label, wrapped) {
      const [wrappedBy, base64] = wrapped.split(':');
      if (wrappedBy !== keyId) throw new Error(`This value needs master key ${wrappedBy}.`);
      return decrypt(wrappingKey, label, Buffer.from(base64, 'base64')).toString('utf8');
    },

    /** A keyed hash: lets a row be found by a value that the database alone cannot guess. */
    hash: (label, text) =>
      createHmac('sha256', hashingKey).update(`${label}\0${text}`).digest('base64url'),
  };
}
