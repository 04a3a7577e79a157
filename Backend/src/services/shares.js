import { conflict } from '../core/errors.js';
import * as posts from '../repositories/posts.js';
import * as shares from '../repositories/shares.js';
import * as users from '../repositories/users.js';
import { orNoPost } from './posts.js';

/** Someone named twice gets a link only if every mention asks for one. */
function mergeRepeats(recipients) {
  const links = new Map();
  for (const { userId, extendToFriends } of recipients) {
    links.set(userId, extendToFriends && (links.get(userId) ?? true));
  }
  return Array.from(links, ([userId, extendToFriends]) => ({ userId, extendToFriends }));
}

const toNotification = ({ notificationId, postId, sharedAt }, actor) => ({
  id: notificationId,
  kind: 'share',
  actor,
  postId,
  threadId: null,
  at: sharedAt,
});

export default function createShares({ db, services }) {
  return {
    async list(ownerId, postId) {
      orNoPost(await posts.findOwn(db, ownerId, postId));
      return shares.list(db, postId);
    },

    async put(tx, ownerId, postId, named) {
      const recipients = mergeRepeats(named);
      // One round trip. A refusal below rolls the shares back before anyone can see them.
      const [, post, changed, current] = await Promise.all([
        users.lock(tx, [ownerId]),
        posts.findOwn(tx, ownerId, postId),
        shares.put(tx, ownerId, postId, recipients),
        shares.list(tx, postId),
      ]);
      if (!orNoPost(post).hasAllFiles) {
        throw conflict('files_missing', 'Some of this post has not been uploaded yet.');
      }

      const isWider = ({ isNew, extended }) => isNew || extended;
      await services.revocation.afterNarrowing(
        tx,
        ownerId,
        changed.filter((row) => !isWider(row)),
      );
      await services.revocation.hintAudience(tx, ownerId, changed.filter(isWider));
      changed
        .filter(({ isNew, notificationId }) => isNew && notificationId)
        .forEach((row) =>
          services.notifications.announce(tx, row.recipientId, toNotification(row, post.owner)),
        );

      const holders = new Set(current.map(({ user }) => user.id));
      const skipped = recipients.map(({ userId }) => userId).filter((id) => !holders.has(id));
      return { shares: current, skipped };
    },

    /** The answer to a repeated `put`: the audience as it is now. */
    describe: async (tx, postId, skipped = []) => ({
      shares: await shares.list(tx, postId),
      skipped,
    }),

    /** With no `recipientId`, removes everyone. */
    async remove(tx, ownerId, postId, recipientId) {
      await users.lock(tx, [ownerId]);
      orNoPost(await posts.findOwn(tx, ownerId, postId));
      const removed = await (recipientId
        ? shares.removeOne(tx, ownerId, postId, recipientId)
        : shares.removeOfPost(tx, ownerId, postId));
      await services.revocation.afterNarrowing(tx, ownerId, removed);
    },

    countLinks: (ownerId) => shares.countLinkedPosts(db, ownerId),

    async closeLinks(tx, ownerId, filter) {
      await users.lock(tx, [ownerId]);
      const closed = await shares.closeLinks(tx, ownerId, filter);
      await services.revocation.afterNarrowing(tx, ownerId, closed);
    },
  };
}
