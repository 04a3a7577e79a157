import assert from 'node:assert/strict';
import { describe, it, mock } from 'node:test';
import { fillWall } from '../../Backend/test/support/founders.js';
import { createSandboxBilling } from '../../dev/sandboxStore/billing.js';
import { sandboxStores } from '../../dev/sandboxStore/stores.js';
import { eventually, worldForSuite } from '../support/index.js';

const SENDING = /^POST \/founders\/receipts/;

describe('a founder purchase on the phone', () => {
  const stores = { ...sandboxStores };
  const world = worldForSuite({ stores });

  const progressOf = ({ account }) => account.founders.progress();

  /** Subscribes, running `meanwhile` while the store's sheet is open. */
  const pay = (phone, meanwhile) =>
    phone.account.founders.subscribe(
      createSandboxBilling(phone.devices, async () => {
        await meanwhile?.();
        return 'pay';
      }),
    );

  const becomesFounder = (phone) =>
    eventually(async () => phone.account.me().isFounder && !(await progressOf(phone)).unsent);

  it('keeps a paid receipt through a lost network, a kill and a lost reply', async () => {
    const maya = await world.phone('Maya');
    await pay(maya, () => maya.setOnline(false));
    await maya.restart();
    assert.equal((await progressOf(maya)).unsent, true);
    assert.equal(maya.account.me().isFounder, false);

    maya.line.loseNextReply(SENDING);
    await maya.setOnline(true);
    await becomesFounder(maya);
    assert.equal(maya.account.me().founderNumber, (await maya.account.founders.wall()).total);
  });

  it('keeps it while the server fails, or lacks the store’s key', async (t) => {
    t.after(() => Object.assign(stores, sandboxStores));
    const maya = await world.phone('Maya');
    maya.line.failNext(SENDING, 500);
    await pay(maya, () => delete stores.apple);
    await eventually(() => maya.line.calls(SENDING).some(({ status }) => status === 400));
    assert.equal((await progressOf(maya)).unsent, true);
    const offer = await maya.account.founders.offer(createSandboxBilling(maya.devices));
    assert.deepEqual(offer, { canRestore: true });

    Object.assign(stores, sandboxStores);
    await maya.restart();
    await becomesFounder(maya);
  });

  it('finds a payment that a kill kept it from hearing of', async () => {
    const maya = await world.phone('Maya');
    await createSandboxBilling(maya.devices).subscribe({ accountId: maya.id });
    await maya.restart();
    maya.account.founders.follow(createSandboxBilling(maya.devices));
    await becomesFounder(maya);
    assert.equal((await maya.api.ok.get('/founders/me')).subscription.status, 'active');
  });

  it('still offers Restore when the store gives no price', async () => {
    const maya = await world.phone('Maya');
    const getOffer = () => Promise.reject(new Error('SKErrorDomain 0'));
    const { storeProblem, ...offer } = await maya.account.founders.offer({ getOffer });
    assert.match(storeProblem, /did not give a price/);
    assert.deepEqual(offer, { canRestore: true });
  });

  it('drops another member’s receipt, and says why', async () => {
    const [maya, jonas] = await world.phones('Maya', 'Jonas');
    const mayas = await createSandboxBilling(maya.devices).subscribe({ accountId: maya.id });
    await jonas.account.founders.restore({ restore: async () => mayas });
    const { unsent, outcome, problem } = await progressOf(jonas);
    assert.deepEqual([unsent, outcome, jonas.account.me().isFounder], [false, 'refused', false]);
    assert.match(problem, /not bought for this Alcove account/);
  });

  it('tells of a refund if the window closes during payment, and then takes no more', async () => {
    const [maya, jonas] = await world.phones('Maya', 'Jonas');
    await pay(maya, () => fillWall(world.database, 100_000));
    assert.match((await progressOf(maya)).problem, /ask there for a refund/);

    const openSheet = mock.fn();
    await pay(jonas, openSheet);
    assert.equal((await progressOf(jonas)).standing.open, false);
    await jonas.setOnline(false);
    await pay(jonas, openSheet);
    assert.match((await progressOf(jonas)).problem, /can’t be reached/);
    assert.equal(openSheet.mock.callCount(), 0);
  });
});
