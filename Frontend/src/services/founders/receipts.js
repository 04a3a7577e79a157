export const TOPIC = 'founders';

/** Only a verdict on the receipt itself ends the trying. A server that lacks a key may get it. */
const isVerdict = ({ kind, status, code }) =>
  kind === 'refused' && [400, 409].includes(status) && code !== 'store_not_set_up';

/**
 * Keeps each receipt until the server has judged it. They do not use the outbox, which gives up on
 * a write that keeps failing, and where one that waits would hold up messages.
 */
export function createReceipts(account, { onAccepted, onRefused }) {
  const { db, api } = account;

  async function send(proof) {
    try {
      await onAccepted(await api.post('/founders/receipts', JSON.parse(proof)));
    } catch (error) {
      if (!isVerdict(error)) throw error;
      onRefused(error);
    }
    await db.write([TOPIC], (tx) => tx.run('DELETE FROM unsent_receipts WHERE proof = ?', [proof]));
  }

  const unsent = () => db.all('SELECT proof FROM unsent_receipts ORDER BY position');

  return {
    keep: (proof) =>
      db.write([TOPIC], (tx) =>
        tx.run('INSERT OR IGNORE INTO unsent_receipts (proof) VALUES (?)', [JSON.stringify(proof)]),
      ),

    anyUnsent: async () => (await unsent()).length > 0,

    async sendAll() {
      for (const { proof } of await unsent()) await send(proof);
    },
  };
}
