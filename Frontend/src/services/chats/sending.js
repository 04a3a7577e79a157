import { EVENTS } from '@alcove/common/names.js';
import { readMessageText } from '@alcove/common/text.js';
import { IN_LIST } from '../database/sql.js';
import { AppError } from '../errors.js';

const SEND = 'chat.send';

/** An acknowledgement has no HTTP status, and the outbox needs one to tell a fault from a refusal. */
const FAULT_STATUSES = { internal: 500, unavailable: 503 };

/** Messages on their way: in the outbox, or refused and waiting for a retry or a discard. */
export function createSending(account, mirror) {
  const { api, db, outbox, connection } = account;

  async function deliver({ id, userId, text }) {
    const threadId = await mirror.threadIdWith(userId);
    const reply = await connection
      .request(EVENTS.messageSend, { id, threadId, text })
      // The socket closes when the app is left, and some networks never let it through.
      .catch(() => api.post(`/threads/${threadId}/messages`, { id, text }));
    if (!reply.message) throw account.failure(FAULT_STATUSES[reply.error?.code] ?? 400, reply);
    return reply.message;
  }

  outbox.define(SEND, {
    topics: ['chats'],
    describe: () => 'Send a message',
    send: deliver,
    done: (tx, _payload, message) => mirror.storeMessages(tx, [message]),
    refused: (tx, { id, userId, text, at }, error) =>
      tx.run('INSERT INTO refused_messages VALUES (?, ?, ?, ?, ?)', [
        id,
        userId,
        text,
        at,
        error.message,
      ]),
  });

  const queue = (tx, message) => outbox.add(tx, SEND, { ...message, at: new Date().toISOString() });

  const takeRefused = (tx, id) =>
    tx.get('DELETE FROM refused_messages WHERE id = ? RETURNING id, user_id AS userId, text', [id]);

  return {
    /** Resolves to the message's id once it is stored. The draft becomes the message. */
    async send(userId, typed) {
      const { value: text, error } = readMessageText(typed);
      if (error) throw new AppError('bad_input', error);
      const id = account.devices.crypto.uuid();
      await db.write(['chats', 'chatDrafts'], async (tx) => {
        await tx.run('DELETE FROM chat_drafts WHERE user_id = ?', [userId]);
        await queue(tx, { id, userId, text });
      });
      return id;
    },

    retry: (id) =>
      db.write(['chats'], async (tx) => {
        const message = await takeRefused(tx, id);
        if (message) await queue(tx, message);
      }),

    discard: (id) => db.write(['chats'], async (tx) => void (await takeRefused(tx, id))),

    /** Oldest first. One whose stored copy has come ahead of its acknowledgement is left out. */
    async unsent(tx) {
      const refused = await tx.all(
        `SELECT id, user_id AS userId, text, written_at AS at, reason, 'refused' AS state
         FROM refused_messages ORDER BY rowid`,
      );
      const queued = await outbox.pending([SEND], tx);
      const all = [...refused, ...queued.map(({ payload }) => ({ ...payload, state: 'sending' }))];
      if (!all.length) return all;
      const stored = await tx.all(`SELECT id FROM messages WHERE id ${IN_LIST} AND sender_id = ?`, [
        JSON.stringify(all.map(({ id }) => id)),
        account.id,
      ]);
      const storedIds = new Set(stored.map(({ id }) => id));
      return all.filter(({ id }) => !storedIds.has(id)).map((each) => ({ ...each, mine: true }));
    },
  };
}
