import { z } from 'zod';
import { openSigned } from './appleSignature.js';
import { badReceipt, checkSale, storeTime } from './receipts.js';

const signedData = z.object({ originalTransactionId: z.string().min(1), environment: z.string() });

const transactionFields = signedData.extend({
  bundleId: z.string(),
  productId: z.string(),
  inAppOwnershipType: z.string(),
  appAccountToken: z.string().toLowerCase().optional(),
  originalPurchaseDate: storeTime,
  expiresDate: storeTime.optional(),
  revocationDate: storeTime.optional(),
});

const renewalFields = signedData.extend({ gracePeriodExpiresDate: storeTime.optional() });

/** Reads a StoreKit 2 signed transaction, and the signed renewal info that tells of a grace period. */
export function createAppStore({ root, ...expected }) {
  const open = (jws, fields) =>
    openSigned(jws, root)
      .then((payload) => fields.parse(payload))
      .catch(() => {
        throw badReceipt('That is not a receipt signed by the App Store.');
      });

  async function readGrace(renewalInfo, { originalTransactionId, environment }) {
    const renewal = await open(renewalInfo, renewalFields);
    if (
      renewal.originalTransactionId !== originalTransactionId ||
      renewal.environment !== environment
    ) {
      throw badReceipt('That renewal is for another purchase.');
    }
    return renewal.gracePeriodExpiresDate;
  }

  return {
    async read({ receipt, renewalInfo }) {
      const transaction = await open(receipt, transactionFields);
      const { bundleId, productId, environment } = transaction;
      checkSale(expected, { appId: bundleId, productId, isTest: environment !== 'Production' });
      if (transaction.inAppOwnershipType !== 'PURCHASED') {
        throw badReceipt('A founder subscription cannot come through Family Sharing.');
      }
      return {
        id: transaction.originalTransactionId,
        accountId: transaction.appAccountToken,
        productId,
        state: transaction.revocationDate ? 'revoked' : 'paid',
        originalPurchaseAt: transaction.originalPurchaseDate,
        paidUntil: transaction.expiresDate,
        graceUntil: renewalInfo ? await readGrace(renewalInfo, transaction) : undefined,
      };
    },
  };
}
