import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { readStores } from '../src/stores/index.js';
import { issue } from './support/certificates.js';
import { assertRefused, createMember, createSurroundings } from './support/index.js';
import { spawnServer } from './support/process.js';
import { createApple, createGoogle, DAY_MS, storesForSuite } from './support/stores.js';
import { serverFor } from './support/suite.js';

/** Changes fields in one part of a signed transaction: 0 is its header and 1 its payload. */
function altered({ store, receipt }, index, change) {
  const parts = receipt.split('.');
  const fields = JSON.parse(Buffer.from(parts[index], 'base64url'));
  const part = Buffer.from(JSON.stringify({ ...fields, ...change(fields) })).toString('base64url');
  return { store, receipt: parts.with(index, part).join('.') };
}

describe('receipts at the production server', () => {
  const { apple, google, env } = storesForSuite();
  let surroundings, server, buyer, other;

  before(async () => {
    surroundings = await createSurroundings(env);
    server = spawnServer(surroundings.env);
    const place = { ...surroundings, url: await server.listening() };
    [buyer, other] = await Promise.all([createMember(place), createMember(place)]);
  });
  after(() => server.kill().then(surroundings.remove));

  const underOurRoot = (changes) => createApple({ root: apple.root, ...changes });
  const fromApple = (fields) => () => apple.proof(buyer, fields);
  const fromGoogle = (fields) => () => google.proof(buyer, fields);
  const withChain = (changes) => () => underOurRoot(changes).proof(buyer);

  const REFUSALS = {
    'signed by the App Store': {
      'plain JSON, as the sandbox store makes': () => ({
        store: 'apple',
        receipt: JSON.stringify({ environment: 'Sandbox', id: '1', accountId: buyer.id }),
      }),
      'an unsigned transaction': async () => {
        const { store, receipt } = altered(await apple.proof(buyer), 0, () => ({ alg: 'none' }));
        return { store, receipt: receipt.replace(/[^.]+$/, '') };
      },
      'an altered transaction': async () =>
        altered(await apple.proof(other), 1, () => ({ appAccountToken: buyer.id })),
      'a short chain': async () =>
        altered(await apple.proof(buyer), 0, ({ x5c }) => ({ x5c: x5c.slice(0, 1) })),
      'a chain from another root of the same name': () => createApple().proof(buyer),
      'a leaf that the intermediate did not sign': withChain({
        leaf: { issuer: issue({ name: 'Developer Relations' }) },
      }),
      'a leaf made for another purpose': withChain({
        leaf: { purpose: '1.2.840.113635.100.6.1.2' },
      }),
      'an intermediate with no purpose': withChain({ intermediate: { purpose: null } }),
      'an intermediate that is no authority': withChain({ intermediate: { isAuthority: false } }),
      'a leaf that had expired': withChain({ leaf: { until: Date.now() - DAY_MS } }),
      'a transaction with no time of signing': fromApple({ signedDate: undefined }),
      'forged renewal info': async () => ({
        ...(await apple.proof(buyer, { originalTransactionId: '7' })),
        renewalInfo: await createApple().signed({ originalTransactionId: '7' }),
      }),
    },
    'signed by Google Play': {
      'an unsigned purchase': async () => ({ ...(await google.proof(buyer)), signature: null }),
      'a purchase under another key': () => createGoogle().proof(buyer),
      'an altered purchase': async () => {
        const proof = await google.proof(other);
        return { ...proof, receipt: proof.receipt.replace(other.id, buyer.id) };
      },
    },
    'a test purchase': {
      'Apple’s sandbox': fromApple({ environment: 'Sandbox' }),
      'a Play purchase with no order': fromGoogle({ orderId: undefined }),
    },
    'another app': {
      'another bundle': fromApple({ bundleId: 'app.other' }),
      'another package': fromGoogle({ packageName: 'app.other' }),
    },
    'another product': {
      'another App Store product': fromApple({ productId: 'coins' }),
      'another Play product': fromGoogle({ productId: 'coins' }),
    },
    'another purchase': {
      'the renewal info of another subscription': async () => ({
        ...(await apple.proof(buyer)),
        renewalInfo: await apple.signed({ originalTransactionId: '7' }),
      }),
    },
    'not bought for this Alcove account': {
      'another member’s transaction': () => apple.proof(other),
      'another member’s Play purchase': () => google.proof(other),
      'a transaction that names nobody': fromApple({ appAccountToken: undefined }),
    },
    'Family Sharing': { 'a relative’s copy': fromApple({ inAppOwnershipType: 'FAMILY_SHARED' }) },
    'not taken the payment': { 'a pending purchase': fromGoogle({ purchaseState: 4 }) },
    'refunded or cancelled': {
      'a revoked transaction': fromApple({ revocationDate: Date.now() }),
      'a refunded Play purchase': fromGoogle({ purchaseState: 2 }),
    },
  };

  for (const [reason, cases] of Object.entries(REFUSALS)) {
    for (const [name, makeProof] of Object.entries(cases)) {
      test(`refuses ${name}`, async () => {
        const sending = buyer.post('/founders/receipts', await makeProof());
        assert.match((await assertRefused(sending, 400)).message, new RegExp(reason));
      });
    }
  }

  test('takes a genuine one from each store, with no number lost to the refusals', async () => {
    const signedLongAgo = underOurRoot({ leaf: { until: Date.now() - DAY_MS } }).proof(buyer, {
      signedDate: Date.now() - 2 * DAY_MS,
      appAccountToken: buyer.id.toUpperCase(),
    });
    const first = await buyer.ok.post('/founders/receipts', await signedLongAgo);
    const second = await other.ok.post('/founders/receipts', await google.proof(other));
    assert.deepEqual(first, {
      user: { ...buyer.user, isFounder: true, founderNumber: 1 },
      status: 'active',
    });
    assert.deepEqual([second.user.founderNumber, second.status], [2, 'active']);
  });

  test('refuses every receipt of a store whose key it lacks', async (t) => {
    const stores = readStores({ PLAY_LICENCE_KEY: google.licenceKey });
    const member = await (await serverFor(t, { stores })).member();
    const sending = member.post('/founders/receipts', await apple.proof(member));
    await assertRefused(sending, 400, 'store_not_set_up');
    assert.deepEqual((await member.ok.get('/founders/me')).stores, ['google']);
  });

  test('does not start with a key that it cannot read', async () => {
    const unreadable = { APPLE_ROOT_CERTIFICATE: 'missing.cer', PLAY_LICENCE_KEY: 'AAAA' };
    const { code, output } = await spawnServer({ ...surroundings.env, ...unreadable }).ended;
    assert.equal(code, 1);
    assert.match(output, /APPLE_ROOT_CERTIFICATE must be.*\nPLAY_LICENCE_KEY must be/);
  });
});
