import { IN_LIST } from '../database/sql.js';
import { ignoreMissing } from '../errors.js';

const UNSHARE = 'post.unshare';
const CLOSE_LINKS = 'links.close';

const closeIn = (tx, table, { postId = null, userId = null }) =>
  tx.run(
    `UPDATE ${table} SET extended = 0
     WHERE extended AND ${postId ? 'post_id = ?' : '? IS NULL'} AND user_id = coalesce(?, user_id)`,
    [postId, userId],
  );

/** The edits that make an audience smaller. They change what is pending at once, and then queue. */
export function createNarrowing(account) {
  const { api, outbox } = account;

  outbox.define(UNSHARE, {
    topics: ['posts'],
    protective: true,
    describe: ({ name }) => `Stop sharing a post with ${name}`,
    send: ({ serverId, userId }, config) =>
      api
        .delete(`/posts/${serverId}/shares${userId ? `/${userId}` : ''}`, config)
        .catch(ignoreMissing),
    done: (tx, { postId, userId = null }) =>
      tx.run('DELETE FROM shares WHERE post_id = ? AND user_id = coalesce(?, user_id)', [
        postId,
        userId,
      ]),
  });

  outbox.define(CLOSE_LINKS, {
    topics: ['posts'],
    protective: true,
    describe: ({ userId }) => (userId ? 'Switch off a link' : 'Switch off links'),
    send: ({ serverId, userId }, config) =>
      api
        .delete('/links', { ...config, params: { postId: serverId, userId } })
        .catch(ignoreMissing),
    done: (tx, scope) => closeIn(tx, 'shares', scope),
  });

  async function partedIds(tx) {
    const { blocked, unfriended } = await account.people.hiddenIds(tx);
    return [...blocked, ...unfriended];
  }

  return {
    partedIds,

    async unshareAll(tx, row) {
      await tx.run('DELETE FROM pending_shares WHERE post_id = ?', [row.id]);
      await outbox.add(tx, UNSHARE, { postId: row.id, serverId: row.server_id, name: 'everyone' });
    },

    /** Queues even for someone only pending: their share may have landed with its reply lost. */
    async unshare(tx, row, userId) {
      await tx.run('DELETE FROM pending_shares WHERE post_id = ? AND user_id = ?', [
        row.id,
        userId,
      ]);
      const name = (await account.users.get(userId, tx))?.displayName ?? 'someone';
      await outbox.add(tx, UNSHARE, { postId: row.id, serverId: row.server_id, userId, name });
    },

    /** Switches off one person's link, all of one post's, or with no `row` all of every post's. */
    async closeLinks(tx, row, userId) {
      const scope = { postId: row?.id, serverId: row?.server_id, userId };
      await closeIn(tx, 'pending_shares', scope);
      await outbox.add(tx, CLOSE_LINKS, scope);
    },

    /** Those of `userIds` whose link on this post is on, or about to be. */
    async linkedAmong(tx, row, userIds) {
      const linked = `WHERE post_id = ? AND extended AND user_id ${IN_LIST}`;
      const values = [row.id, JSON.stringify(userIds)];
      const rows = await tx.all(
        `SELECT user_id FROM shares ${linked} UNION SELECT user_id FROM pending_shares ${linked}`,
        [...values, ...values],
      );
      return rows.map((share) => share.user_id);
    },

    /** What is queued against one post. */
    async queuedFor(postId, tx) {
      const entries = await outbox.pending([UNSHARE, CLOSE_LINKS], tx);
      const usersOf = (kind) =>
        new Set(
          entries
            .filter((entry) => entry.kind === kind && (entry.payload.postId ?? postId) === postId)
            .map((entry) => entry.payload.userId),
        );
      const [removing, closing] = [usersOf(UNSHARE), usersOf(CLOSE_LINKS)];
      const parted = new Set(await partedIds(tx));
      return {
        unshared: [...removing].filter(Boolean),
        isRemoving: (userId) =>
          removing.has(userId) || removing.has(undefined) || parted.has(userId),
        isClosing: (userId) => closing.has(userId) || closing.has(undefined),
      };
    },
  };
}
