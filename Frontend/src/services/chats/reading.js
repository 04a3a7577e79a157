import { ignoreMissing } from '../errors.js';

const READ = 'chat.read';

/**
 * The unread count of the thread `t`, as SQL: those held on the phone, or the server's count
 * and what has come since, whichever is more.
 */
export const UNREAD = `(
  SELECT max(count(*), t.unread + count(*) FILTER (WHERE sent_at > t.last_message_at))
  FROM messages WHERE thread_id = t.id AND sender_id = t.user_id AND sent_at > t.read_at)`;

/** How far the member has read. The server passes it on to their other phones, and no one else. */
export function createReading({ api, db, outbox }) {
  outbox.define(READ, {
    topics: [],
    describe: () => 'Mark a chat as read',
    // A mark only moves forward, so a repeat is harmless with no Idempotency-Key.
    send: ({ threadId, upTo }) =>
      api.put(`/threads/${threadId}/read`, { upTo }).catch(ignoreMissing),
  });

  return {
    /** `upTo` is the time of the last message that was shown. */
    markRead: (userId, upTo) =>
      db.write(['chats'], async (tx) => {
        const moved = await tx.get(
          'UPDATE threads SET read_at = ?, unread = 0 WHERE user_id = ? AND read_at < ? RETURNING id',
          [upTo, userId, upTo],
        );
        if (moved) await outbox.add(tx, READ, { threadId: moved.id, upTo });
      }),

    unreadCount: async () =>
      (await db.get(`SELECT coalesce(sum(${UNREAD}), 0) AS count FROM threads t`)).count,
  };
}
