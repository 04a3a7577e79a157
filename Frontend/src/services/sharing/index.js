import { AppError } from '../errors.js';
import { findPost, requireOwnPost, updatePost } from '../posts/rows.js';
import { createAudience } from './audience.js';
import { hasFiles, renewIdentity } from './firstShare.js';
import { fetchOriginalsJob, uploadJob } from './jobs.js';
import { createLane } from './lane.js';
import { createNarrowing } from './narrowing.js';
import { createPendingAudience } from './pendingAudience.js';
import { TAKING_BACK, createTakingBack } from './takingBack.js';

/** All that an owner decides about a post: who sees it, and whether it stays on the server. */
export function createSharing(account) {
  const { db } = account;
  const pendingAudience = createPendingAudience(account);
  const narrowing = createNarrowing(account);
  const takeBack = createTakingBack(account);
  const { audience, linkedPostCount, markStale } = createAudience(account, narrowing);
  const steps = { sendAudience, takeBack, rejoin: (tx, row) => lane.join(tx, row) };
  const lane = createLane(account, {
    uploading: uploadJob(account, steps),
    withdrawing: fetchOriginalsJob(account, steps),
  });

  const edit = (postId, work) =>
    db.write(['posts'], async (tx) => void (await work(tx, await requireOwnPost(tx, postId))));

  async function enterLane(tx, row, state) {
    await updatePost(tx, row.id, { state, error: null });
    await lane.join(tx, row);
  }

  async function sendAudience(tx, row) {
    const editIds = await pendingAudience.editIds(tx, row);
    if (editIds.length) await pendingAudience.queue(tx, row, editIds);
    else await takeBack(tx, row, 'withdrawing');
  }

  async function startSending(tx, row) {
    if (hasFiles(row)) return enterLane(tx, row, 'uploading');
    await updatePost(tx, row.id, { state: 'uploading', error: null });
    return sendAudience(tx, await findPost(tx, row.id));
  }

  /** Switching a link off travels apart from sharing, so that it can never add a person back. */
  async function closeSwitchedOff(tx, row, recipients) {
    const unlinked = recipients.filter((each) => !each.extendToFriends).map((each) => each.userId);
    const { isRemoving } = await narrowing.queuedFor(row.id, tx);
    const closing = (await narrowing.linkedAmong(tx, row, unlinked)).filter(
      (id) => !isRemoving(id),
    );
    for (const userId of closing) await narrowing.closeLinks(tx, row, userId);
    return recipients.filter(({ userId }) => !closing.includes(userId));
  }

  /** A first share that has lost its whole audience is cancelled, before more of it is sent. */
  async function cancelEmptyShares(tx) {
    const rows = await tx.all(
      `SELECT * FROM posts WHERE state IN ('uploading', 'failed')
         AND id NOT IN (SELECT post_id FROM pending_shares)
         AND NOT EXISTS (SELECT 1 FROM shares WHERE post_id = posts.id)`,
    );
    for (const row of rows) await takeBack(tx, row, 'withdrawing');
  }

  return {
    audience,
    linkedPostCount,
    progress: lane.progress,

    start() {
      account.sync.on('posts', async () => markStale());
      lane.start();
    },

    /** Adds people or switches their links. Those not named stay as they are. */
    share: ({ postId, recipients }) =>
      edit(postId, async (tx, row) => {
        if (TAKING_BACK[row.state]) {
          const wait = 'This post is still being taken off the server. Share it once that is done.';
          throw new AppError('taking_back', wait);
        }
        if (!recipients.length) return;
        const adding = await closeSwitchedOff(tx, row, recipients);
        const editIds = await pendingAudience.add(tx, row, adding);
        if (row.state === 'shared') return pendingAudience.queue(tx, row, editIds);
        if (row.state === 'private') await renewIdentity(tx, account.devices.crypto, row);
        if (row.state !== 'uploading') return startSending(tx, row);
        if (row.lane_turn === null) await pendingAudience.queue(tx, row, editIds);
      }),

    unshare: ({ postId, userId }) =>
      edit(postId, async (tx, row) => {
        if (row.server_id) await narrowing.unshare(tx, row, userId);
        await cancelEmptyShares(tx);
      }),

    closeLinks: ({ postId } = {}) =>
      postId
        ? edit(postId, (tx, row) => row.server_id && narrowing.closeLinks(tx, row))
        : db.write(['posts'], (tx) => narrowing.closeLinks(tx)),

    retry: (postId) => edit(postId, (tx, row) => row.state === 'failed' && startSending(tx, row)),

    makePrivate: (postId) =>
      edit(postId, async (tx, row) => {
        if (!row.server_id || TAKING_BACK[row.state]) return;
        if (row.original) return takeBack(tx, row, 'withdrawing');
        if (row.items === null) {
          throw new AppError('unreadable', 'This phone can’t open the post, so it can’t keep it.');
        }
        // Fetching it can take hours, or fail. Its audience does not wait for that.
        await narrowing.unshareAll(tx, row);
        await enterLane(tx, row, 'withdrawing');
      }),

    remove: (postId) =>
      edit(postId, (tx, row) =>
        row.server_id ? takeBack(tx, row, 'deleting') : account.posts.remove(tx, row),
      ),

    /** Runs in the transaction that queues an unfriend or block: nothing more goes either way. */
    async dropPerson(tx, userId) {
      const perhapsLanded = await tx.all(
        `SELECT posts.* FROM pending_shares JOIN posts ON id = post_id
         WHERE user_id = ? AND lane_turn IS NULL`,
        [userId],
      );
      for (const row of perhapsLanded) await narrowing.unshare(tx, row, userId);
      await tx.run('DELETE FROM pending_shares WHERE user_id = ?', [userId]);
      await tx.run("DELETE FROM posts WHERE state = 'received' AND ? IN (owner_id, via_id)", [
        userId,
      ]);
      await cancelEmptyShares(tx);
      account.background(account.media.sweep());
    },

    /** The person's shares stay listed until the server says that the friendship has ended. */
    confirmDropped: (tx, userId) => tx.run('DELETE FROM shares WHERE user_id = ?', [userId]),

    /** Names the posts that are still being fetched so that they can be made private. */
    async describeWaiting() {
      const rows = await db.all("SELECT 1 FROM posts WHERE state = 'withdrawing' AND NOT original");
      return rows.map(() => TAKING_BACK.withdrawing);
    },

    async forgetReceived(tx) {
      await tx.run('DELETE FROM shares');
      await tx.run('UPDATE posts SET audience_known = 0 WHERE audience_known');
    },
  };
}
