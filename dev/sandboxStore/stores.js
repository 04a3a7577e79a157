import { badReceipt } from '../../Backend/src/stores/receipts.js';
import { OFFER } from './billing.js';

async function parse(receipt) {
  const { environment, id, accountId, boughtAt, paidUntil } = JSON.parse(receipt);
  if (environment !== 'Sandbox') throw new Error('It names another environment.');
  return {
    id,
    accountId,
    productId: 'founder.weekly',
    state: 'paid',
    originalPurchaseAt: new Date(boughtAt),
    paidUntil: new Date(paidUntil),
  };
}

const read = ({ receipt }) =>
  parse(receipt).catch(() => {
    throw badReceipt('That is not a receipt from the sandbox store.');
  });

/** The server's half of the sandbox store. Nothing is signed, so it believes what it is told. */
export const sandboxStores = { [OFFER.store]: { read } };
