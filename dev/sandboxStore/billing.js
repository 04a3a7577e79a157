const WEEK_MS = 7 * 24 * 3_600_000;

export const OFFER = { store: 'apple', price: '$0.99' };

/**
 * The app's half of the sandbox store: a Billing that takes no money, and keeps one purchase for
 * each account on the device. `choose` stands for the store's payment sheet, and resolves to
 * pay, defer, lapse, decline, or null to cancel. A deferred payment is approved by the next start.
 */
export function createSandboxBilling({ settings, crypto }, choose = async () => 'pay') {
  const deferred = new Set();
  const keyOf = (accountId) => `sandboxPurchase.${accountId}`;

  async function restore({ accountId }) {
    if (deferred.has(accountId)) return { outcome: 'pending' };
    const purchase = JSON.parse(await settings.get(keyOf(accountId)));
    if (!purchase) return { outcome: 'none' };
    const { id, boughtAt, renews } = purchase;
    const weeksPaid = renews ? Math.floor((Date.now() - boughtAt) / WEEK_MS) + 1 : 0;
    const paidUntil = boughtAt + weeksPaid * WEEK_MS;
    const receipt = JSON.stringify({ environment: 'Sandbox', id, accountId, boughtAt, paidUntil });
    return { outcome: 'purchased', proof: { store: OFFER.store, receipt } };
  }

  async function subscribe({ accountId }) {
    const choice = await choose();
    if (!choice) return { outcome: 'cancelled' };
    if (choice === 'decline') throw new Error('The card was declined.');
    const purchase = { id: crypto.uuid(), boughtAt: Date.now(), renews: choice !== 'lapse' };
    if (choice === 'defer') deferred.add(accountId);
    else deferred.delete(accountId);
    await settings.set(keyOf(accountId), JSON.stringify(purchase));
    return restore({ accountId });
  }

  return { getOffer: async () => OFFER, subscribe, restore };
}
