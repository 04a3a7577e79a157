/**
 * The way to the phone's app store. The app holds no implementation: an entry point may hand one
 * to `App` as `billing`. docs/founders.md says what it must do. Each call rejects if the store fails.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Offer>} getOffer
 * @property {(buyer: {accountId: string}) => Promise<Answer>} subscribe
 *   Shows the store's payment sheet, and has the store sign `accountId` into the purchase.
 * @property {(asker: {accountId: string, silent: boolean}) => Promise<Answer>} restore
 *   Finds the latest purchase. With `silent`, it must show nothing and ask for no password.
 *
 * @typedef {object} Offer
 * @property {'apple'|'google'} store
 * @property {string} price For one week, as the store words it: "$0.99", "0,99 €".
 *
 * @typedef {object} Answer
 * @property {'purchased'|'pending'|'cancelled'|'none'} outcome
 * @property {Proof} [proof] Given with `purchased`.
 *
 * @typedef {object} Proof What the server is sent.
 * @property {'apple'|'google'} store
 * @property {string} receipt Apple's signed transaction, or Play's original JSON.
 * @property {string} [signature] Play's signature of that JSON.
 * @property {string} [renewalInfo] Apple's signed renewal info.
 */

import { AppError } from '../errors.js';

const FAILURES = {
  getOffer: 'The store did not give a price. Check that you are signed in to it.',
  subscribe: 'The store could not complete the purchase. Check your payment method and try again.',
  restore: 'The store could not look up your purchases. Try again in a moment.',
};

/** Calls a Billing method. A store's own error text is not fit to show. */
export async function askStore(billing, method, options) {
  try {
    return await billing[method](options);
  } catch (cause) {
    throw new AppError('store_failed', FAILURES[method], { kind: 'refused', cause });
  }
}
