import { verify } from 'node:crypto';
import { z } from 'zod';
import { badReceipt, checkSale, storeTime } from './receipts.js';

const WEEK_MS = 7 * 24 * 3_600_000;
/** The values in the signed JSON, which differ from those of the library's `getPurchaseState`. */
const STATES = { 0: 'paid', 4: 'pending' };

const purchaseFields = z.object({
  orderId: z.string().optional(),
  packageName: z.string(),
  productId: z.string(),
  purchaseTime: storeTime,
  purchaseState: z.number(),
  purchaseToken: z.string().min(1),
  obfuscatedAccountId: z.string().optional(),
});

/** Reads a Play Billing purchase: its original JSON, and the signature of exactly those bytes. */
export function createGooglePlay({ licenceKey, ...expected }) {
  async function open(receipt, signature) {
    if (!verify('sha1', Buffer.from(receipt), licenceKey, Buffer.from(signature, 'base64'))) {
      throw new Error('The signature is not Google Play’s.');
    }
    return purchaseFields.parse(JSON.parse(receipt));
  }

  return {
    async read({ receipt, signature }) {
      const purchase = await open(receipt, signature ?? '').catch(() => {
        throw badReceipt('That is not a receipt signed by Google Play.');
      });
      const { packageName, productId, orderId } = purchase;
      const state = STATES[purchase.purchaseState] ?? 'revoked';
      // Play names no environment. A purchase that no money stands behind may lack an order.
      const isTest = state === 'paid' && !orderId?.startsWith('GPA.');
      checkSale(expected, { appId: packageName, productId, isTest });
      return {
        id: purchase.purchaseToken,
        accountId: purchase.obfuscatedAccountId,
        productId,
        state,
        originalPurchaseAt: purchase.purchaseTime,
        // Nor does it name an expiry, but it hands the app only subscriptions that are running.
        paidUntil: new Date(Date.now() + WEEK_MS),
      };
    },
  };
}
