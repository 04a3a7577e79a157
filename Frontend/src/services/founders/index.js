import { LIMITS } from '@alcove/common/limits.js';
import { askStore } from './billing.js';
import { createReceipts, TOPIC } from './receipts.js';

/** Outcomes that still hold when the offer is next opened. */
const LASTING = ['pending', 'refused'];

/** The founder subscription and the Wall. Calls that need the store are handed a Billing. */
export function createFounders(account) {
  const { id: accountId, api, sync } = account;
  /** How the latest purchase or restore ended, and what the server last said of the offer. */
  let known = { outcome: null, problem: null, standing: null };
  let stopFollowing;

  function learn(facts) {
    known = { ...known, ...facts };
    account.changes.emit(TOPIC);
  }

  const conclude = (outcome, problem = null) => learn({ outcome, problem });

  async function fetchStanding() {
    const standing = await api.get('/founders/me');
    learn({ standing });
    return standing;
  }

  const receipts = createReceipts(account, {
    async onAccepted({ user }) {
      await account.setMe(user);
      if (known.standing) await fetchStanding();
      if (LASTING.includes(known.outcome)) conclude(null);
    },
    onRefused(error) {
      if (error.code === 'purchase_pending') conclude('pending');
      else conclude('refused', error.message);
      if (error.code === 'window_closed') account.background(fetchStanding());
    },
  });

  /** Waits for one try. After that, `sync` goes on trying by itself. */
  async function deliver(proof) {
    await receipts.keep(proof);
    await account.background(sync.run('people'));
  }

  async function attempt(ask, onceBought) {
    conclude(null);
    try {
      const { outcome, proof } = await ask();
      conclude(proof ? onceBought : outcome);
      if (proof) await deliver(proof);
    } catch (error) {
      if (!error.kind) throw error;
      conclude('failed', error.message);
    }
  }

  /** Finds a renewal, a payment approved later, or one that a kill kept the app from hearing of. */
  async function catchUp(billing) {
    const { outcome, proof } = await askStore(billing, 'restore', { accountId, silent: true });
    if (outcome === 'pending') conclude(outcome);
    if (proof) await deliver(proof);
  }

  return {
    start: () => void sync.on('people', receipts.sendAll),

    /** `outcome` is null, cancelled, pending, restored, none, or failed or refused with a `problem`. */
    progress: async () => ({ unsent: await receipts.anyUnsent(), ...known }),

    /** There is no `price` without a Billing, or if the server could not check its receipts. */
    async offer(billing) {
      if (!LASTING.includes(known.outcome)) conclude(null);
      const { stores } = await fetchStanding();
      if (!billing) return { canRestore: false };
      const quote = await askStore(billing, 'getOffer').then(
        ({ store, price }) => stores.includes(store) && { price },
        (error) => ({ storeProblem: error.message }),
      );
      return { canRestore: true, ...quote };
    },

    /** Asks the server first, so that nobody pays for a number that has gone. */
    subscribe: (billing) =>
      attempt(async () => {
        const { open } = await fetchStanding();
        if (!open && !account.me().isFounder) return { outcome: null };
        return askStore(billing, 'subscribe', { accountId });
      }, null),

    restore: (billing) =>
      attempt(() => askStore(billing, 'restore', { accountId, silent: false }), 'restored'),

    /** Catches up with the store whenever the app comes to the front, until the account closes. */
    follow(billing) {
      if (!billing || stopFollowing) return;
      stopFollowing = account.devices.lifecycle.subscribe((isActive) => {
        if (isActive) account.background(catchUp(billing));
      });
      account.signal.addEventListener('abort', () => stopFollowing());
    },

    wall: (cursor) => api.get('/founders', { params: { cursor, limit: LIMITS.pageMax } }),
  };
}
