import { createMirror } from './mirror.js';
import { createReading } from './reading.js';
import { createSending } from './sending.js';
import { createViews } from './views.js';

/** One-to-one chat. A chat is named by the other person, so it can begin before its thread exists. */
export function createChats(account) {
  const { db } = account;
  const mirror = createMirror(account);
  const sending = createSending(account, mirror);

  return {
    ...createViews(account, mirror, sending),
    ...createReading(account),
    send: sending.send,
    retry: sending.retry,
    discard: sending.discard,

    draft: async (userId) =>
      (await db.get('SELECT text FROM chat_drafts WHERE user_id = ?', [userId]))?.text ?? '',

    keepDraft: (userId, text) =>
      db.write(['chatDrafts'], async (tx) => {
        await tx.run('DELETE FROM chat_drafts WHERE user_id = ?', [userId]);
        if (!text.trim()) return;
        const now = new Date().toISOString();
        await tx.run('INSERT INTO chat_drafts VALUES (?, ?, ?)', [userId, text, now]);
      }),

    refresh: mirror.refreshAll,
    start: mirror.start,

    /** Drafts and unsent messages are the member's own, and stay. */
    forgetReceived: (tx) => tx.run('DELETE FROM threads'),
  };
}
