import { HINT_TOPICS } from '@alcove/common/names.js';
import { reachedThrough } from '../repositories/access.js';
import * as friendships from '../repositories/friendships.js';
import * as saves from '../repositories/saves.js';
import * as shares from '../repositories/shares.js';

const distinct = (rows, field) => [...new Set(rows.map((row) => row[field]))];

/** What follows when access changes: saves that lost their ground go, and phones look again. */
export default function createRevocation({ events, hooks }) {
  /** Hints the owner, the recipients of these shares, and whoever their changed links reach. */
  async function hintAudience(tx, ownerId, changed) {
    const links = changed.filter(({ linkChanged }) => linkChanged);
    const byHop = await reachedThrough(tx, ownerId, distinct(links, 'recipientId'));
    events.hint(tx, [ownerId, ...distinct(changed, 'recipientId'), ...byHop], ['posts']);
  }

  /** Call it with the shares that were just removed or had their links closed. */
  async function afterNarrowing(tx, ownerId, narrowed) {
    if (!narrowed.length) return;
    await saves.pruneOfPosts(tx, distinct(narrowed, 'postId'));
    await hintAudience(tx, ownerId, narrowed);
  }

  return {
    hintAudience,
    afterNarrowing,

    /** All that an unfriend does, both ways. The caller holds the pair's lock. */
    async separate(tx, oneId, otherId) {
      const given = await shares.removeGiven(tx, oneId, otherId);
      const received = await shares.removeGiven(tx, otherId, oneId);
      const wereFriends = await friendships.removeFriends(tx, oneId, otherId);

      // Each may have been the other's way to a third person's posts.
      await saves.pruneOfMembers(tx, [oneId, otherId]);
      await saves.removeOfOwner(tx, oneId, otherId);
      await saves.removeOfOwner(tx, otherId, oneId);
      await afterNarrowing(tx, oneId, given);
      await afterNarrowing(tx, otherId, received);

      if (wereFriends) await hooks.run('friendshipEnded', tx, oneId, otherId);
      events.hint(tx, [oneId, otherId], HINT_TOPICS);
    },
  };
}
