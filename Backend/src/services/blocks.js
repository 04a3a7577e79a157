import { NOTIFICATION_KINDS } from '@alcove/common/names.js';
import * as friendships from '../repositories/friendships.js';
import * as notifications from '../repositories/notifications.js';
import { blocks } from '../repositories/restrictions.js';
import * as users from '../repositories/users.js';

/** Blocking an owner must not be a way to take back the alert of one's own screenshot. */
const ERASABLE_KINDS = NOTIFICATION_KINDS.filter((kind) => kind !== 'screenshot');

export default function createBlocks({ db, events, services }) {
  return {
    list: (memberId) => blocks.list(db, memberId),

    async add(tx, memberId, otherId) {
      await services.users.lockPair(tx, memberId, otherId, 'block');
      if (!(await blocks.add(tx, memberId, otherId))) return;
      await friendships.cancelPendingBetween(tx, memberId, otherId);
      await services.revocation.separate(tx, memberId, otherId);
      await notifications.removeFrom(tx, memberId, otherId, NOTIFICATION_KINDS);
      await notifications.removeFrom(tx, otherId, memberId, ERASABLE_KINDS);
    },

    async remove(tx, memberId, otherId) {
      await users.lock(tx, [memberId, otherId]);
      if (!(await blocks.remove(tx, memberId, otherId))) return;
      // A link through a common friend shows each the other's posts again.
      events.hint(tx, [memberId], ['people', 'posts']);
      events.hint(tx, [otherId], ['posts']);
    },
  };
}
