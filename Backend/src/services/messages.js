import { cursorAt } from '@alcove/common/cursor.js';
import { EVENTS } from '@alcove/common/names.js';
import { createBatcher } from '../core/batcher.js';
import { conflict, forbidden, unavailable } from '../core/errors.js';
import { TOP } from '../core/paging.js';
import * as messages from '../repositories/messages.js';
import { FRIENDS_ONLY } from './threads.js';

/** The same message being stored by another process, or a member being deleted, meanwhile. */
const LOST_RACES = new Set(['23505', '23503', '40P01']);
const ATTEMPTS = 5;

export const labelOf = ({ threadId, senderId, id }) => `message ${threadId} ${senderId} ${id}`;

export default function createMessages({ db, vault, events, services }) {
  function reveal(row) {
    const { id, threadId, senderId, wrapped, sentAt } = row;
    return { id, threadId, senderId, text: vault.unwrap(labelOf(row), wrapped), sentAt };
  }

  function announce({ id, threadId, senderId, text }, { sentAt, recipientId, noticeId, sender }) {
    const message = { id, threadId, senderId, text, sentAt };
    events.emit(db, [recipientId, senderId], EVENTS.messageNew, message);
    if (noticeId) {
      services.notifications.announce(db, recipientId, {
        id: noticeId,
        kind: 'message',
        actor: sender,
        postId: null,
        threadId,
        at: sentAt,
      });
    }
    return message;
  }

  async function commit(batch, attempt = 1) {
    try {
      return await messages.addAll(db, batch);
    } catch (error) {
      if (!LOST_RACES.has(error.code)) throw error;
      if (attempt === ATTEMPTS) throw unavailable(error);
      return commit(batch, attempt + 1);
    }
  }

  /** Resolves to the Message once it is committed, or to nothing if it was not taken. */
  const store = createBatcher({
    // The second lane carries on while the first waits for a lock or for the disk.
    lanes: 2,
    maxSize: 200,
    keyOf: ({ threadId }) => threadId,
    async run(batch) {
      const stored = [];
      for (const row of await commit(batch)) stored[row.index] = announce(batch[row.index], row);
      return stored;
    },
  });

  /** A resend gets the stored message, even if the thread has closed since. The rest is refused. */
  async function answerUntaken({ id, threadId, senderId }) {
    await services.threads.own(db, senderId, threadId);
    const earlier = await messages.find(db, threadId, id);
    if (!earlier) throw forbidden('read_only', FRIENDS_ONLY);
    if (earlier.senderId !== senderId) throw conflict('id_taken', 'That message id is in use.');
    return reveal(earlier);
  }

  return {
    reveal,

    async send(senderId, { id, threadId, text }) {
      const wrapped = vault.wrap(labelOf({ threadId, senderId, id }), text);
      const send = { id, threadId, senderId, text, wrapped };
      return { message: (await store(send)) ?? (await answerUntaken(send)) };
    },

    async list(memberId, threadId, { since, cursor, limit }) {
      await services.threads.own(db, memberId, threadId);
      const found = await (since
        ? messages.after(db, threadId, cursor === TOP ? since : cursor.time, limit + 1)
        : messages.before(db, threadId, cursor.time, limit + 1));
      const page = found.slice(0, limit);
      // Times in a thread never tie, so the cursor needs no message id.
      const next = found.length > limit ? cursorAt(page.at(-1).sentAt, threadId) : null;
      return { messages: page.map(reveal), next };
    },
  };
}
