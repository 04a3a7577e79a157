import { z } from 'zod';
import { badInput } from '../core/errors.js';

/**
 * What a store's `read({receipt, signature, renewalInfo})` makes of a genuine receipt.
 *
 * @typedef {object} Purchase
 * @property {string} id The same through every renewal.
 * @property {string|undefined} accountId The member whom the app named to the store.
 * @property {string} productId
 * @property {'paid'|'pending'|'revoked'} state
 * @property {Date} originalPurchaseAt
 * @property {Date} paidUntil
 * @property {Date} [graceUntil]
 */

/** Both stores give times in milliseconds. */
export const storeTime = z.number().nonnegative().pipe(z.coerce.date());

export const badReceipt = (message) => badInput(message, 'bad_receipt');

export function checkSale(expected, { appId, productId, isTest }) {
  if (appId !== expected.appId) throw badReceipt('That receipt is for another app.');
  if (productId !== expected.productId) throw badReceipt('That receipt is for another product.');
  if (isTest) throw badReceipt('That receipt is for a test purchase.');
}
