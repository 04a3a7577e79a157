import { EVENTS, NOTIFICATION_KINDS } from '@alcove/common/names.js';
import { cutPage } from '../core/paging.js';
import * as notifications from '../repositories/notifications.js';
import * as users from '../repositories/users.js';

async function readToggles(db, memberId) {
  const silenced = await notifications.silencedKinds(db, memberId);
  return Object.fromEntries(NOTIFICATION_KINDS.map((kind) => [kind, !silenced.includes(kind)]));
}

export default function createNotifications({ db, events }) {
  function announce(tx, memberId, notification) {
    events.emit(tx, [memberId], EVENTS.notificationNew, notification);
    return notification;
  }

  return {
    announce,

    /**
     * Stores and announces one `cause`, `{kind, actorId, postId?, threadId?}`, for each of the
     * members who has neither muted the actor nor switched the kind off. Returns what was sent.
     */
    async notify(tx, memberIds, cause) {
      if (!memberIds.length) return [];
      const [added, actor] = await Promise.all([
        notifications.add(tx, memberIds, cause),
        users.findById(tx, cause.actorId, cause.actorId),
      ]);
      return added.map(({ memberId, ...fields }) => announce(tx, memberId, { ...fields, actor }));
    },

    async list(memberId, query) {
      const { rows, next } = cutPage(await notifications.list(db, memberId, query), query);
      return { notifications: rows, next };
    },

    toggles: (memberId) => readToggles(db, memberId),

    async setToggles(tx, memberId, toggles) {
      const setTo = (value) => NOTIFICATION_KINDS.filter((kind) => toggles[kind] === value);
      await notifications.switchKinds(tx, memberId, { on: setTo(true), off: setTo(false) });
      events.hint(tx, [memberId], ['people']);
      return readToggles(tx, memberId);
    },
  };
}
