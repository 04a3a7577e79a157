import { generateKeyPairSync, randomInt, randomUUID, sign } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { CompactSign } from 'jose';
import { issue } from './certificates.js';

export const DAY_MS = 24 * 3_600_000;

/** Signs as the App Store does. `changes` alter the root, the intermediate or the leaf. */
export function createApple({
  root = issue({ name: 'Root', isAuthority: true }),
  ...changes
} = {}) {
  const intermediate = issue({
    name: 'Developer Relations',
    issuer: root,
    isAuthority: true,
    purpose: '1.2.840.113635.100.6.2.1',
    ...changes.intermediate,
  });
  const leaf = issue({
    name: 'Receipt Signing',
    issuer: intermediate,
    purpose: '1.2.840.113635.100.6.11.1',
    ...changes.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  const signed = (payload) =>
    new CompactSign(
      Buffer.from(
        JSON.stringify({ environment: 'Production', signedDate: Date.now(), ...payload }),
      ),
    )
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.privateKey);

  const proof = async (member, fields) => ({
    store: 'apple',
    receipt: await signed({
      originalTransactionId: String(randomInt(2 ** 47)),
      bundleId: 'app.alcove',
      productId: 'founder.weekly',
      type: 'Auto-Renewable Subscription',
      inAppOwnershipType: 'PURCHASED',
      appAccountToken: member.id,
      originalPurchaseDate: Date.now(),
      expiresDate: Date.now() + 7 * DAY_MS,
      ...fields,
    }),
  });
  return { root, signed, proof };
}

/** Signs as Google Play does. */
export function createGoogle() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  async function proof(member, fields) {
    const receipt = JSON.stringify({
      orderId: 'GPA.3301-1234-5678-90123',
      packageName: 'app.alcove',
      productId: 'founder.weekly',
      purchaseTime: Date.now(),
      purchaseState: 0,
      purchaseToken: randomUUID(),
      obfuscatedAccountId: member.id,
      autoRenewing: true,
      ...fields,
    });
    const signature = sign('sha1', Buffer.from(receipt), privateKey).toString('base64');
    return { store: 'google', receipt, signature };
  }
  return {
    licenceKey: publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
    proof,
  };
}

/** Both stores for the surrounding `describe`, and the `env` that makes a server trust them. */
export function storesForSuite() {
  const [apple, google] = [createApple(), createGoogle()];
  const folder = mkdtempSync(path.join(tmpdir(), 'alcove-stores-'));
  after(() => rmSync(folder, { recursive: true }));
  const rootPath = path.join(folder, 'root.cer');
  writeFileSync(rootPath, apple.root.der);
  return {
    apple,
    google,
    env: { APPLE_ROOT_CERTIFICATE: rootPath, PLAY_LICENCE_KEY: google.licenceKey },
  };
}
