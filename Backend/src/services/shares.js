import { allEnded } from '@alcove/common/allEnded.js';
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
  /** Goes out in one round trip with the caller's lock on the owner. */
  async function grant(tx, ownerId, postId, named) {
    const recipients = mergeRepeats(named);
    const [changed, post] = await Promise.all([
      shares.put(tx, ownerId, postId, recipients),
      shares.findAudience(tx, ownerId, postId),
    ]);
    // A refusal rolls the shares back before anyone can see them.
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

    const holders = new Set(post.shares.map(({ user }) => user.id));
    const skipped = recipients.map(({ userId }) => userId).filter((id) => !holders.has(id));
    return { shares: post.shares, skipped };
  }

  return {
    list: async (ownerId, postId) =>
      orNoPost(await shares.findAudience(db, ownerId, postId)).shares,

    async put(tx, ownerId, postId, recipients) {
      const [, reply] = await allEnded([
        users.lock(tx, [ownerId]),
        grant(tx, ownerId, postId, recipients),
      ]);
      return reply;
    },

    /** Creates a post that has no files, or finds it there already, and shares it. */
    async putWithPost(tx, ownerId, post, recipients) {
      const [{ createdAt }, reply] = await allEnded([
        services.posts.create(tx, ownerId, post),
        grant(tx, ownerId, post.id, recipients),
      ]);
      return { ...reply, createdAt };
    },

    /** For the answer to a repeat: the audience as it is now, which is nobody if the post is gone. */
    describe: async (tx, ownerId, postId) =>
      (await shares.findAudience(tx, ownerId, postId)) ?? { shares: [] },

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
