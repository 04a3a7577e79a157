import { createPublicKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { readVariables } from '../core/settings.js';
import { createAppStore } from './appStore.js';
import { createGooglePlay } from './googlePlay.js';

const loaded = (load, fault) =>
  z.string().transform((text, context) => {
    try {
      return load(text);
    } catch {
      context.addIssue(fault);
      return z.NEVER;
    }
  });

function loadLicenceKey(base64) {
  const key = createPublicKey({ key: Buffer.from(base64, 'base64'), format: 'der', type: 'spki' });
  if (key.asymmetricKeyType !== 'rsa') throw new Error('Play signs with RSA.');
  return key;
}

const variables = z.object({
  STORE_APP_ID: z.string().default('app.alcove'),
  FOUNDER_PRODUCT_ID: z.string().default('founder.weekly'),
  APPLE_ROOT_CERTIFICATE: loaded(
    (path) => new X509Certificate(readFileSync(path)),
    'must be the path of a certificate file, such as AppleRootCA-G3.cer',
  ).optional(),
  PLAY_LICENCE_KEY: loaded(
    loadLicenceKey,
    'must be the RSA public key, in base64, that Play Console shows for the app',
  ).optional(),
});

/** The `stores` of `createServer`: a reader of receipts for each store whose key is set. */
export function readStores(env) {
  const values = readVariables(variables, env);
  const { APPLE_ROOT_CERTIFICATE: root, PLAY_LICENCE_KEY: licenceKey } = values;
  const sale = { appId: values.STORE_APP_ID, productId: values.FOUNDER_PRODUCT_ID };
  return {
    ...(root && { apple: createAppStore({ root, ...sale }) }),
    ...(licenceKey && { google: createGooglePlay({ licenceKey, ...sale }) }),
  };
}
