import { EVENTS } from '@alcove/common/names.js';
import { ApiError, notFound } from '../core/errors.js';
import { cutPage } from '../core/paging.js';
import { removeNotices } from '../repositories/messages.js';
import * as threads from '../repositories/threads.js';

export const FRIENDS_ONLY = 'You can send messages only to friends.';

/** A stranger, someone who has blocked the member and nobody at all get the same answer. */
const noFriend = () => new ApiError(404, 'not_found', FRIENDS_ONLY);

export default function createThreads({ db, events, hooks, services }) {
  hooks.on('friendshipStarted', (tx, oneId, otherId) =>
    threads.setReadOnly(tx, oneId, otherId, false),
  );

  hooks.on('friendshipEnded', async (tx, oneId, otherId) => {
    const closed = await threads.setReadOnly(tx, oneId, otherId, true);
    if (closed) events.emit(tx, [oneId, otherId], EVENTS.threadReadonly, closed);
  });

  function toThread({ id, user, readOnly, lastMessageAt, unread, readAt, last }) {
    const lastMessage =
      last && services.messages.reveal({ ...last, threadId: id, sentAt: lastMessageAt });
    return { id, user, readOnly, lastMessageAt, unread, readAt, lastMessage };
  }

  async function own(tx, memberId, threadId) {
    const thread = await threads.findOwn(tx, memberId, threadId);
    if (!thread) throw notFound('chat');
    return thread;
  }

  async function between(tx, memberId, otherId) {
    const row = await threads.findBetween(tx, memberId, otherId);
    if (!row) throw noFriend();
    return toThread(row);
  }

  return {
    own,

    describe: async (tx, memberId, threadId) =>
      between(tx, memberId, (await own(tx, memberId, threadId)).partnerId),

    async open(tx, memberId, otherId) {
      await services.users.lockPair(tx, memberId, otherId, 'message').catch((error) => {
        throw error.status === 404 ? noFriend() : error;
      });
      await threads.addForFriends(tx, memberId, otherId);
      return between(tx, memberId, otherId);
    },

    async list(memberId, query) {
      const { rows, next } = cutPage(await threads.list(db, memberId, query), query, 'activeAt');
      return { threads: rows.map(toThread), next };
    },

    /** Only the reader's own phones hear of it. What has been read needs no notification. */
    async markRead(tx, memberId, threadId, upTo) {
      const { partnerId } = await own(tx, memberId, threadId);
      const mark = await threads.advanceReadMark(tx, memberId, threadId, upTo);
      if (!mark) return;
      await removeNotices(tx, memberId, partnerId, mark.readAt);
      events.hint(tx, [memberId], ['chats']);
    },
  };
}
