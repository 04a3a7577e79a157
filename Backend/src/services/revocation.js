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

    /** All that an unfriend does, both ways, with each of the others. The caller holds their locks. */
    async separate(tx, memberId, ...otherIds) {
      const everyone = [memberId, ...otherIds];
      const [given, received, formerFriendIds] = await Promise.all([
        shares.removeGiven(tx, memberId, otherIds),
        shares.removeReceived(tx, memberId, otherIds),
        friendships.removeFriends(tx, memberId, otherIds),
        saves.removeBetween(tx, memberId, otherIds),
        // Each may have been the other's way to a third person's posts.
        saves.pruneOfMembers(tx, everyone),
      ]);

      // Anyone else can have lost a post only with a link.
      const links = [...given, ...received].filter(({ linkChanged }) => linkChanged);
      for (const ownerId of distinct(links, 'ownerId')) {
        await afterNarrowing(
          tx,
          ownerId,
          links.filter((link) => link.ownerId === ownerId),
        );
      }

      await Promise.all(
        formerFriendIds.map((id) => hooks.run('friendshipEnded', tx, memberId, id)),
      );
      events.hint(tx, everyone, HINT_TOPICS);
    },
  };
}
