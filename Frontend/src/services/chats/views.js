import { HISTORY_PAGE } from './mirror.js';
import { UNREAD } from './reading.js';

const END_OF_TIME = '9999';

const descending = (one, other) => Number(one < other) - Number(one > other);

/** The phone's clock may be wrong, so a message on its way is newest whatever its time. */
const newestFirst = (one, other) =>
  descending(one.last?.state === 'sending', other.last?.state === 'sending') ||
  descending(one.at, other.at) ||
  descending(one.user.id, other.user.id);

/**
 * What the chat screens show: confirmed messages with the unsent ones laid after them.
 * A message is `{id, text, mine, at, state: 'sent'|'sending'|'refused', reason?}`.
 */
export function createViews(account, mirror, sending) {
  const { db, people, users } = account;

  const toMessage = (row) => ({
    id: row.id,
    text: row.text,
    mine: row.sender_id === account.id,
    at: row.sent_at,
    state: 'sent',
  });

  const threadWith = (tx, userId) =>
    tx.get(
      `SELECT id, read_only, earlier_cursor, ${UNREAD} AS unread FROM threads t WHERE user_id = ?`,
      [userId],
    );

  /** Where the page of held messages that ends just before `time` starts, or null if it is empty. */
  async function pageStart(tx, threadId, time) {
    const { start } = await tx.get(
      `SELECT min(sent_at) AS start FROM (
         SELECT sent_at FROM messages WHERE thread_id = ? AND sent_at < ?
         ORDER BY sent_at DESC LIMIT ${HISTORY_PAGE})`,
      [threadId, time],
    );
    return start;
  }

  async function history(tx, thread, from) {
    const start = thread && (from ?? (await pageStart(tx, thread.id, END_OF_TIME)));
    if (!start) return { sent: [], hasEarlier: false };
    const rows = await tx.all(
      'SELECT * FROM messages WHERE thread_id = ? AND sent_at >= ? ORDER BY sent_at',
      [thread.id, start],
    );
    const earlier = thread.earlier_cursor ?? (await pageStart(tx, thread.id, start));
    return { sent: rows.map(toMessage), hasEarlier: Boolean(earlier) };
  }

  /** True as soon as an unfriend or a block is queued, before the server closes the thread. */
  const isStranger = async (userId) => !(await people.friendIds()).has(userId) && people.isKnown();

  async function summaries(tx) {
    const byUser = new Map();
    const add = (userId, fields) =>
      byUser.set(userId, { last: null, unread: 0, draft: null, ...byUser.get(userId), ...fields });

    for (const draft of await tx.all('SELECT * FROM chat_drafts')) {
      add(draft.user_id, { draft: draft.text, at: draft.written_at });
    }
    const threads = await tx.all(
      `SELECT t.user_id, ${UNREAD} AS unread, m.* FROM threads t
       CROSS JOIN messages m ON m.thread_id = t.id
         AND m.sent_at = (SELECT max(sent_at) FROM messages WHERE thread_id = t.id)`,
    );
    for (const row of threads) {
      add(row.user_id, { last: toMessage(row), at: row.sent_at, unread: row.unread });
    }
    for (const last of await sending.unsent(tx)) {
      const isBuried = last.state === 'refused' && byUser.get(last.userId)?.last?.at > last.at;
      if (!isBuried) add(last.userId, { last, at: last.at });
    }
    const known = await users.byIds([...byUser.keys()], tx);
    return [...known].map(([userId, user]) => ({ user, ...byUser.get(userId) }));
  }

  return {
    /** Each chat is `{user, last, at, unread, draft}`. */
    async list() {
      const [all, friendIds] = await Promise.all([db.read(summaries), people.friendIds()]);
      const chats = all
        .map((chat) => (friendIds.has(chat.user.id) ? chat : { ...chat, draft: null }))
        .filter(({ last, draft }) => last || draft);
      return { chats: chats.sort(newestFirst), settled: mirror.isSettled() };
    },

    /** Oldest first, from the time `from`, or else the newest page. */
    async conversation(userId, from) {
      const stranger = await isStranger(userId);
      return db.read(async (tx) => {
        const thread = await threadWith(tx, userId);
        const { sent, hasEarlier } = await history(tx, thread, from);
        const unsent = (await sending.unsent(tx)).filter((message) => message.userId === userId);
        const readOnly = stranger || Boolean(thread?.read_only);
        return {
          messages: [...sent, ...unsent],
          hasEarlier,
          readOnly,
          unread: thread?.unread ?? 0,
        };
      });
    },

    /** Resolves to the `from` that shows one more page, which is fetched if none of it is held. */
    async reachBack(userId, from) {
      const thread = await threadWith(db, userId);
      if (!thread) return from;
      const heldStart = () => pageStart(db, thread.id, from);
      if (thread.earlier_cursor && !(await heldStart())) await mirror.fetchEarlier(thread);
      return (await heldStart()) ?? from;
    },
  };
}
