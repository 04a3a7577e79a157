import pLimit from 'p-limit';
import { allEnded } from '@alcove/common/allEnded.js';
import { LIMITS } from '@alcove/common/limits.js';
import { EVENTS } from '@alcove/common/names.js';
import { IN_LIST } from '../database/sql.js';
import { ignoreMissing } from '../errors.js';
import { UNREAD } from './reading.js';

export const HISTORY_PAGE = 50;
const THREADS_AT_ONCE = 4;
const NEWEST_THREADS = 20;
/** Each read mark comes back as a hint. All that waits on it is another phone's unread count. */
const GAP_MS_PER_LISTED_THREAD = 10;

const idsOf = (threads) => JSON.stringify(threads.map(({ id }) => id));

/** Keeps the phone's copy of the server's threads and messages. */
export function createMirror(account) {
  const { api, db, sync, connection } = account;
  const inTurn = pLimit(THREADS_AT_ONCE);
  let settled = false;
  /** False when any thread, however old, may have closed, opened or gone. */
  let knowsAll = false;
  let listedCount = 0;

  /** A read mark never moves back: this phone's own may still be on its way to the server. */
  async function storeThreads(tx, threads) {
    await account.users.remember(
      tx,
      threads.map(({ user }) => user),
    );
    await tx.run(
      `INSERT INTO threads (id, user_id, read_only, unread, last_message_at, read_at)
       SELECT value ->> 'id', value ->> '$.user.id', value ->> 'readOnly', value ->> 'unread',
              coalesce(value ->> 'lastMessageAt', ''), coalesce(value ->> 'readAt', '')
       FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET
         read_only = excluded.read_only,
         unread = iif(excluded.read_at < read_at, 0, excluded.unread),
         last_message_at = excluded.last_message_at,
         read_at = max(read_at, excluded.read_at)
       WHERE excluded.read_at > read_at OR (read_only, unread, last_message_at) <>
         (excluded.read_only, excluded.unread, excluded.last_message_at)`,
      [JSON.stringify(threads)],
    );
    await storeMessages(tx, threads.map(({ lastMessage }) => lastMessage).filter(Boolean));
  }

  const storeMessages = (tx, messages) =>
    tx.run(
      `INSERT OR IGNORE INTO messages (thread_id, sent_at, id, sender_id, text)
       SELECT threads.id, value ->> 'sentAt', value ->> 'id', value ->> 'senderId', value ->> 'text'
       FROM json_each(?) CROSS JOIN threads ON threads.id = value ->> 'threadId'`,
      [JSON.stringify(messages)],
    );

  /** Stores a page and what `note(tx, page)` makes of it. A thread that is gone leaves the phone. */
  async function fetchPage(threadId, params, note) {
    const page = await api.get(`/threads/${threadId}/messages`, { params }).catch(ignoreMissing);
    await db.write(['chats'], async (tx) => {
      if (!page) return tx.run('DELETE FROM threads WHERE id = ?', [threadId]);
      await storeMessages(tx, page.messages);
      if (page.messages.length) await note(tx, page);
    });
    if (!page) account.users.forgetUnused();
    return page;
  }

  const fetchNewest = (id) =>
    fetchPage(id, { limit: HISTORY_PAGE }, (tx, { messages, next }) =>
      tx.run('UPDATE threads SET fetched_to = ?, earlier_cursor = ? WHERE id = ?', [
        messages[0].sentAt,
        next,
        id,
      ]),
    );

  // Only a fetch moves `fetched_to`. A message heard live may have overtaken ones that were missed.
  async function fetchSince(id, since) {
    const page = await fetchPage(id, { since, limit: LIMITS.pageMax }, (tx, { messages }) =>
      tx.run('UPDATE threads SET fetched_to = ? WHERE id = ?', [messages.at(-1).sentAt, id]),
    );
    if (page?.next) await fetchSince(id, page.messages.at(-1).sentAt);
  }

  /** Lists threads, newest first, until they end or `isEnough(threads)` for those listed so far. */
  async function fetchThreads(limit, isEnough) {
    const threads = [];
    let cursor;
    do {
      const params = { cursor, limit: cursor ? LIMITS.pageMax : limit };
      cursor = await sync.fetch('/threads', params, ['threads'], async (tx, page) => {
        await storeThreads(tx, page.threads);
        threads.push(...page.threads);
        return page.next;
      });
    } while (cursor && !(await isEnough?.(threads)));
    listedCount = threads.length;
    return { ids: idsOf(threads), isWhole: !cursor };
  }

  /** A new message moves its thread to the top, and a read mark matters only where some are unread. */
  async function fetchNewsOfThreads() {
    const { newest } = await db.get('SELECT max(last_message_at) AS newest FROM threads');
    const hasUnread = `SELECT 1 FROM threads t WHERE id NOT ${IN_LIST} AND ${UNREAD} > 0 LIMIT 1`;
    return fetchThreads(NEWEST_THREADS, async (threads) => {
      const { lastMessageAt } = threads.at(-1);
      return (
        lastMessageAt && lastMessageAt <= newest && !(await db.get(hasUnread, [idsOf(threads)]))
      );
    });
  }

  function settle() {
    if (settled) return;
    settled = true;
    account.changes.emit('chats');
  }

  async function refresh() {
    const wantsAll = !knowsAll;
    knowsAll = true;
    try {
      const listing = wantsAll ? fetchThreads(LIMITS.pageMax) : fetchNewsOfThreads();
      await catchUp(await listing.finally(settle));
    } catch (error) {
      knowsAll = false;
      throw error;
    }
  }

  async function catchUp({ ids, isWhole }) {
    // One that was not listed is gone, or moved to the top between two pages. Asking tells which.
    const behind = await db.all(
      `SELECT id, fetched_to FROM threads
       WHERE last_message_at > fetched_to OR (? AND id NOT ${IN_LIST})
       ORDER BY last_message_at DESC`,
      [Number(isWhole), ids],
    );
    const catchUps = behind.map(({ id, fetched_to: since }) =>
      inTurn(() => (since ? fetchSince(id, since) : fetchNewest(id))),
    );
    await allEnded(catchUps);
  }

  async function receive(message) {
    const thread = await db.write(['chats'], async (tx) => {
      await storeMessages(tx, [message]);
      return tx.get('SELECT id FROM threads WHERE id = ?', [message.threadId]);
    });
    if (!thread) await sync.run('chats');
  }

  function close({ threadId }) {
    sync.outdate(['threads']);
    return db.write(['chats'], (tx) =>
      tx.run('UPDATE threads SET read_only = 1 WHERE id = ?', [threadId]),
    );
  }

  return {
    storeMessages,

    /** False until the server has been asked, so that "not yet" is not shown as "none". */
    isSettled: () => settled,

    /** A thread is made on the server only when its first message is sent. */
    async threadIdWith(userId) {
      const known = await db.get('SELECT id FROM threads WHERE user_id = ?', [userId]);
      if (known) return known.id;
      const thread = await api.post('/threads', { userId });
      await db.write(['chats'], async (tx) => {
        // A refresh that brought it meanwhile may know better than this reply.
        const held = await tx.get('SELECT id FROM threads WHERE id = ?', [thread.id]);
        if (!held) await storeThreads(tx, [thread]);
      });
      return thread.id;
    },

    fetchEarlier: ({ id, earlier_cursor: cursor }) =>
      fetchPage(id, { cursor, limit: HISTORY_PAGE }, (tx, { next }) =>
        tx.run('UPDATE threads SET earlier_cursor = ? WHERE id = ? AND earlier_cursor = ?', [
          next,
          id,
          cursor,
        ]),
      ),

    refreshAll() {
      knowsAll = false;
      return sync.run('chats');
    },

    start() {
      // A thread closes, opens or goes only with a change among people.
      sync.on('people', async () => void (knowsAll = false));
      sync.on('chats', refresh, () => listedCount * GAP_MS_PER_LISTED_THREAD);
      connection.on(EVENTS.messageNew, (message) => account.background(receive(message)));
      connection.on(EVENTS.threadReadonly, (thread) => account.background(close(thread)));
    },
  };
}
