import { HINT_TOPICS } from '@alcove/common/names.js';
import * as deletion from '../repositories/deletion.js';
import * as reports from '../repositories/reports.js';
import * as users from '../repositories/users.js';

export default function createDeletion({ db, events, services }) {
  async function removeAccount(tx, memberId) {
    await users.lock(tx, [memberId, ...(await deletion.friendIds(tx, memberId))]);
    const user = await users.findById(tx, memberId, memberId);
    // Another of the member's phones got there first.
    if (!user) return;

    // Read again, because a request may have been accepted before the lock was ours.
    const friendIds = await users.lock(tx, await deletion.friendIds(tx, memberId));
    // A cascade alone would leave the saves of posts that reached friends through this member.
    await services.revocation.separate(tx, memberId, ...friendIds);
    events.hint(tx, await deletion.acquaintanceIds(tx, memberId), HINT_TOPICS);

    await reports.eraseNotesOf(tx, memberId);
    await deletion.retireUsername(tx, services.users.hashUsername(user.username));
    await deletion.removeAccount(tx, memberId);
  }

  return {
    removeAccount: (memberId) =>
      db.transaction((tx) => {
        // First, so that the member's own phones do not hear a hint for every friend.
        events.disconnect(tx, [memberId]);
        return removeAccount(tx, memberId);
      }),
  };
}
