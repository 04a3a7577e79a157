import { coalesce } from './coalesce.js';
import { asAppError } from './errors.js';

/** A write that crashes the server this many times counts as refused, so that the rest can go. */
const MAX_SERVER_FAULTS = 6;

/** These may be the write's own doing. A proxy that finds it too large will do so every time. */
const isServerFault = ({ status }) => status === 500 || status === 413;

/**
 * The stored queue of writes. Entries are sent one at a time, in order, until the server answers.
 * Each keeps one Idempotency-Key for life, so a resend is applied once.
 */
export function createOutbox(account) {
  const { db, changes } = account;
  const kinds = new Map();
  let endPause = null;

  const parse = (row) => ({ kind: row.kind, payload: JSON.parse(row.payload) });

  function settle(row, work) {
    const { topics } = kinds.get(row.kind);
    return db.write(topics, async (tx) => {
      await tx.run('DELETE FROM outbox WHERE position = ?', [row.position]);
      await work(tx);
      account.sync.outdate(topics);
    });
  }

  async function deliver(row, attempt) {
    const { kind, payload } = parse(row);
    const { send, done, refused, describe, protective } = kinds.get(kind);
    let reply;
    try {
      reply = await send(payload, { headers: { 'Idempotency-Key': row.idempotency_key } });
    } catch (error) {
      // A block, unshare or delete outlasts any trouble: giving it up would leave a post in view.
      const hopeless = !protective && isServerFault(error) && attempt >= MAX_SERVER_FAULTS;
      if (error.kind !== 'refused' && !hopeless) throw error;
      await settle(row, (tx) => refused?.(tx, payload, error));
      if (!refused) account.notice(`${describe(payload)}: not done. ${error.message}`, 'danger');
      account.sync.runAll();
      return;
    }
    await settle(row, (tx) => done?.(tx, payload, reply));
  }

  const drain = coalesce(async () => {
    let failures = 0;
    let serverFaults = 0;
    for (;;) {
      const row = await db.get('SELECT * FROM outbox ORDER BY position LIMIT 1');
      if (!row) return;
      try {
        await deliver(row, serverFaults + 1);
        failures = serverFaults = 0;
      } catch (error) {
        if (isServerFault(error)) serverFaults += 1;
        if (failures === 0 && asAppError(error).kind === 'local') account.report(error);
        changes.emit('outbox.stalled');
        const hurried = new Promise((resolve) => (endPause = resolve));
        await Promise.race([account.connection.retryPause(failures++), hurried]);
      }
    }
  });

  const wake = () => account.background(drain());

  /** Queues a write inside the caller's transaction. Sending begins after the commit. */
  async function add(tx, kind, payload) {
    await tx.run('INSERT INTO outbox (idempotency_key, kind, payload) VALUES (?, ?, ?)', [
      account.devices.crypto.uuid(),
      kind,
      JSON.stringify(payload),
    ]);
    wake();
  }

  async function pending(names, tx = db) {
    const rows = await tx.table('outbox');
    return rows.filter(({ kind }) => names.includes(kind)).map(parse);
  }

  return {
    define: (kind, definition) => kinds.set(kind, definition),
    start: wake,
    add,
    pending,
    enqueue: (kind, payload) => db.write(kinds.get(kind).topics, (tx) => add(tx, kind, payload)),

    /** Sends now. Resolves once the queue is empty, or as soon as a send fails. */
    async flush() {
      if (!account.connection.online) return;
      const stalled = new Promise((resolve) => changes.once('outbox.stalled', resolve));
      endPause?.();
      await Promise.race([drain(), stalled]);
    },

    /** Names the queued writes that take something away from someone: blocks, unshares, deletes. */
    async describeProtective() {
      const entries = await pending([...kinds.keys()].filter((kind) => kinds.get(kind).protective));
      return entries.map(({ kind, payload }) => kinds.get(kind).describe(payload));
    },
  };
}
