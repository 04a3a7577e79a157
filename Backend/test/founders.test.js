import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readStores } from '../src/stores/index.js';
import { fillWall } from './support/founders.js';
import { assertRefused, befriend, heardDuring, readAllPages, statusesOf } from './support/index.js';
import { DAY_MS, storesForSuite } from './support/stores.js';
import { serverFor } from './support/suite.js';

const RECEIPTS = '/founders/receipts';
const upTo = (last) => Array.from({ length: last }, (_, index) => index + 1);
const unnamed = (number) => ({ number, displayName: null, avatarUrl: null });

describe('founders', () => {
  const { apple, google, env } = storesForSuite();
  const start = (t, options) => serverFor(t, { stores: readStores(env), ...options });
  const send = async (member, fields) => member.post(RECEIPTS, await apple.proof(member, fields));
  const buy = async (member, fields) => member.ok.post(RECEIPTS, await apple.proof(member, fields));
  const wallOf = (member) => readAllPages(member, '/founders?limit=7', 'founders');

  test('50 purchases at once, each sent twice, get the numbers 1 to 50', async (t) => {
    const server = await start(t);
    const members = await server.members(...upTo(50).map((n) => `Buyer${n}`));
    const proofs = await Promise.all(members.map((each, n) => [apple, google][n % 2].proof(each)));
    const sendAll = () => Promise.all(members.map(({ ok }, n) => ok.post(RECEIPTS, proofs[n])));
    const [replies, repeats] = await Promise.all([sendAll(), sendAll()]);

    assert.deepEqual(repeats, replies);
    const users = replies.map(({ user }) => user).sort((a, b) => a.founderNumber - b.founderNumber);
    assert.deepEqual(
      users.map(({ founderNumber }) => founderNumber),
      upTo(50),
    );
    assert.deepEqual(
      await wallOf(members[0]),
      users.map(({ founderNumber, displayName }) => ({ ...unnamed(founderNumber), displayName })),
    );
  });

  test('number 100,000 is given once and closes the window, but not to a restore', async (t) => {
    const server = await start(t);
    const rivals = await server.members('One', 'Two', 'Three', 'Four');
    await fillWall(server.database, 99_999);
    assert.equal((await rivals[0].ok.get('/founders/me')).open, true);

    const proofs = await Promise.all(rivals.map((rival) => apple.proof(rival)));
    const replies = await Promise.all(rivals.map((rival, n) => rival.post(RECEIPTS, proofs[n])));
    assert.deepEqual(await statusesOf(replies), [200, 409, 409, 409]);
    const won = replies.findIndex(({ status }) => status === 200);
    const [winner, loser] = [rivals[won], rivals.at(won - 1)];

    await assertRefused(send(loser), 409, 'window_closed');
    assert.equal((await loser.ok.get('/founders/me')).subscription, null);
    assert.equal((await winner.ok.post(RECEIPTS, proofs[won])).user.founderNumber, 100_000);
    assert.deepEqual(await loser.ok.get('/founders?cursor=99998'), {
      founders: [unnamed(99_999), { ...unnamed(100_000), displayName: winner.user.displayName }],
      total: 100_000,
      open: false,
      next: null,
    });
  });

  test('the status follows the last receipt, and number and badge outlast it', async (t) => {
    const maya = await (await start(t)).member('Maya');
    const bought = { originalTransactionId: '42', originalPurchaseDate: Date.UTC(2026, 0, 1) };
    const lapsed = { ...bought, expiresDate: Date.now() - DAY_MS };
    const graceOf = (days) =>
      apple.signed({ ...bought, gracePeriodExpiresDate: Date.now() + days * DAY_MS });
    const steps = [
      ['active', bought],
      ['grace', lapsed, await graceOf(2)],
      ['expired', lapsed, await graceOf(-0.5)],
      ['active', { ...bought, appAccountToken: undefined }],
      ['expired', lapsed],
      ['active', { originalTransactionId: '43' }],
      ['expired', { ...bought, revocationDate: Date.now() }],
    ];
    for (const [status, fields, renewalInfo] of steps) {
      const proof = { ...(await apple.proof(maya, fields)), renewalInfo };
      assert.deepEqual(await maya.ok.post(RECEIPTS, proof), {
        user: { ...maya.user, isFounder: true, founderNumber: 1 },
        status,
      });
      assert.deepEqual((await maya.ok.get('/founders/me')).subscription, {
        productId: 'founder.weekly',
        originalPurchaseAt: '2026-01-01T00:00:00.000Z',
        status,
      });
    }
    assert.deepEqual(await wallOf(maya), [{ ...unnamed(1), displayName: 'Maya' }]);
  });

  test('a deleted founder leaves only a number, and their purchase earns no other', async (t) => {
    const server = await start(t);
    const [leaver, returner] = await server.members('Leaver', 'Returner');
    const purchase = { originalTransactionId: '2000000123456789' };
    await buy(leaver, purchase);
    await assertRefused(send(returner, purchase), 400, 'other_account');

    await leaver.ok.delete('/users/me');
    await assertRefused(send(returner, purchase), 409, 'purchase_spent');
    assert.equal((await buy(returner)).user.founderNumber, 2);
    assert.deepEqual(await wallOf(returner), [
      unnamed(1),
      { ...unnamed(2), displayName: 'Returner' },
    ]);
    const traces = new RegExp(`${leaver.id}|Leaver|${purchase.originalTransactionId}`);
    assert.doesNotMatch(await server.database.dump(), traces);
  });

  test('a block or a suspension leaves only the number on the Wall', async (t) => {
    const server = await start(t);
    const members = await server.members('Blocker', 'Blocked', 'Third');
    const [blocker, blocked, third] = members;
    for (const member of members) await buy(member);
    await blocker.ok.post('/blocks', { userId: blocked.id });
    const namesFor = async (member) => (await wallOf(member)).map(({ displayName }) => displayName);

    assert.deepEqual(await namesFor(blocked), [null, 'Blocked', 'Third']);
    assert.deepEqual(await namesFor(blocker), ['Blocker', null, 'Third']);
    assert.deepEqual(await namesFor(third), ['Blocker', 'Blocked', 'Third']);
    await server.database.query('UPDATE accounts SET suspended_at = now() WHERE id = $1', [
      blocked.id,
    ]);
    assert.deepEqual(await namesFor(third), ['Blocker', null, 'Third']);
  });

  test('a purchase hints the buyer and their friends, and nobody else', async (t) => {
    const server = await start(t);
    const members = await server.members('Buyer', 'Friend', 'Stranger');
    await befriend(members[0], members[1]);
    const hint = { event: 'sync.hint', payload: { topics: ['people'] } };
    assert.deepEqual(await heardDuring(server, members, () => buy(members[0])), [
      [hint],
      [hint],
      [],
    ]);
  });
});
