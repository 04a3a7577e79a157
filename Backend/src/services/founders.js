import { LIMITS } from '@alcove/common/limits.js';
import { badInput, conflict, unauthorized } from '../core/errors.js';
import * as founders from '../repositories/founders.js';
import * as subscriptions from '../repositories/subscriptions.js';
import * as users from '../repositories/users.js';

const ASK_FOR_REFUND = 'Cancel it in the store, and ask there for a refund.';

export default function createFounders({ db, vault, services, stores = {} }) {
  async function readWindow() {
    const total = await founders.count(db);
    return { total, open: total < LIMITS.founders };
  }

  function readPurchase({ store, ...proof }) {
    if (stores[store]) return stores[store].read(proof);
    throw badInput('Alcove cannot take purchases from that store yet.', 'store_not_set_up');
  }

  /** A receipt that names no member, as after a renewal in the store's own app, claims nothing. */
  async function claim(tx, memberId, store, { id, accountId }) {
    const hash = vault.hash('purchase', `${store} ${id}`);
    if (accountId === memberId) await subscriptions.claim(tx, hash, memberId);
    const holder = await subscriptions.findClaim(tx, hash);
    if (holder?.userId === null) {
      const message = `That subscription belonged to a deleted account. ${ASK_FOR_REFUND}`;
      throw conflict('purchase_spent', message);
    }
    if (holder?.userId !== memberId || (accountId && accountId !== memberId)) {
      throw badInput('That subscription was not bought for this Alcove account.', 'other_account');
    }
  }

  async function admit(tx, memberId) {
    if (!(await founders.giveNextNumber(tx, memberId, LIMITS.founders))) {
      const message = `The last number went before your subscription arrived. ${ASK_FOR_REFUND}`;
      throw conflict('window_closed', message);
    }
    return services.users.announceChange(tx, memberId);
  }

  return {
    async takeReceipt(tx, memberId, proof) {
      const purchase = await readPurchase(proof);
      if (purchase.state === 'pending') {
        throw badInput('The store has not taken the payment yet.', 'purchase_pending');
      }
      if (!(await users.lock(tx, [memberId])).length) throw unauthorized();
      await claim(tx, memberId, proof.store, purchase);

      const user = await users.findById(tx, memberId, memberId);
      const isRevoked = purchase.state === 'revoked';
      if (isRevoked && !user.isFounder) {
        throw badInput('The store has refunded or cancelled that purchase.', 'purchase_revoked');
      }
      const ended = isRevoked && { paidUntil: null, graceUntil: null };
      await subscriptions.save(tx, memberId, { ...purchase, ...ended });
      const { status } = await subscriptions.find(tx, memberId);
      return { user: user.isFounder ? user : await admit(tx, memberId), status };
    },

    /** All that the app must know before it lets a member pay. */
    async standing(memberId) {
      const [window, subscription] = await Promise.all([
        readWindow(),
        subscriptions.find(db, memberId),
      ]);
      return { ...window, stores: Object.keys(stores), subscription };
    },

    /** Numbers have no gaps, so every page is one range of an index. `cursor` is the last seen. */
    async wall(viewerId, { cursor, limit }) {
      const window = await readWindow();
      const last = Math.min(cursor + limit, window.total);
      const named = await founders.namedBetween(db, viewerId, cursor + 1, last);
      const byNumber = new Map(named.map((founder) => [founder.number, founder]));
      const rows = Array.from({ length: Math.max(0, last - cursor) }, (_, index) => {
        const number = cursor + 1 + index;
        return byNumber.get(number) ?? { number, displayName: null, avatarUrl: null };
      });
      return { founders: rows, ...window, next: last < window.total ? String(last) : null };
    },
  };
}
