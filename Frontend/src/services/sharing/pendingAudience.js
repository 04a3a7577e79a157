import { LIMITS } from '@alcove/common/limits.js';
import { findPost, updatePost } from '../posts/rows.js';
import { failFirstShare, hasFiles, sealPost } from './firstShare.js';

const KIND = 'post.share';

/**
 * The people a post is about to be shared with. An outbox entry only names an edit; who is in it is
 * read as it is sent. So whoever was removed, unfriended or blocked meanwhile is never sent at all.
 * People leave an edit but never join one, which keeps its resend harmless.
 */
export function createPendingAudience(account) {
  const { api, db, outbox } = account;
  const OF_EDIT = 'FROM pending_shares WHERE post_id = ? AND edit_id = ?';

  async function tellOfSkipped(tx, skipped) {
    const [first] = (await account.users.byIds(skipped, tx)).values();
    const who =
      skipped.length === 1
        ? `${first?.displayName ?? 'one person'}, who is no longer a friend`
        : `${skipped.length} people who are no longer friends`;
    account.notice(`Not shared with ${who}.`, 'caution');
  }

  /** The post itself, if it is to go with its audience and the owner has not thought better of it. */
  async function postToCreate(postId, serverId) {
    const row = await findPost(db, postId);
    const isWanted = row?.server_id === serverId && row.state === 'uploading' && !hasFiles(row);
    return isWanted ? sealPost(account.devices.crypto, row) : undefined;
  }

  outbox.define(KIND, {
    topics: ['posts'],
    describe: () => 'Share a post',

    async send({ postId, serverId, editId }, config) {
      const post = await postToCreate(postId, serverId);
      const rows = await db.all(`SELECT * ${OF_EDIT}`, [postId, editId]);
      const recipients = rows.map((row) => ({
        userId: row.user_id,
        extendToFriends: Boolean(row.extended),
      }));
      // Sent even for nobody: that uses up the key, so a delayed earlier try can no longer land.
      const reply = await api.post(`/posts/${serverId}/shares`, { recipients, post }, config);
      return {
        ...reply,
        granted: recipients.filter(({ userId }) => !reply.skipped.includes(userId)),
      };
    },

    async done(tx, { postId, serverId, editId }, { granted, shares, skipped, createdAt }) {
      const row = await findPost(tx, postId);
      if (row?.server_id !== serverId) return;
      await tx.run(`DELETE ${OF_EDIT}`, [postId, editId]);
      await tx.run(
        `REPLACE INTO shares SELECT ?, value ->> 'userId', value ->> 'extendToFriends'
         FROM json_each(?)`,
        [postId, JSON.stringify(granted)],
      );
      if (row.state === 'uploading' && row.lane_turn === null) {
        await updatePost(tx, postId, { state: 'shared', created_at: createdAt ?? row.created_at });
      }
      // The answer to a resend shows what another phone has undone since, and its hint has passed.
      const holders = new Set(shares.map(({ user }) => user.id));
      if (granted.some(({ userId }) => !holders.has(userId)))
        account.background(account.sync.run('posts'));
      if (skipped.length) await tellOfSkipped(tx, skipped);
    },

    async refused(tx, { postId, serverId, editId }, error) {
      const row = await findPost(tx, postId);
      if (row?.server_id !== serverId) return;
      if (!(await tx.get(`SELECT 1 ${OF_EDIT}`, [postId, editId]))) return;
      if (row.state === 'uploading' || row.state === 'failed') {
        await failFirstShare(account, tx, row, error);
        return;
      }
      await tx.run(`DELETE ${OF_EDIT}`, [postId, editId]);
      account.notice(`Not shared. ${error.message}`, 'danger');
    },
  });

  async function queue(tx, row, editIds) {
    for (const editId of editIds) {
      await outbox.add(tx, KIND, { postId: row.id, serverId: row.server_id, editId });
    }
  }

  return {
    queue,

    /** Adds or updates people, and returns the new edits' ids. */
    async add(tx, row, recipients) {
      const editIds = [];
      const left = [...recipients];
      while (left.length) {
        editIds.push(account.devices.crypto.uuid());
        await tx.run(
          `REPLACE INTO pending_shares
           SELECT ?, value ->> 'userId', coalesce(value ->> 'extendToFriends', 0), ? FROM json_each(?)`,
          [row.id, editIds.at(-1), JSON.stringify(left.splice(0, LIMITS.recipientsPerCall))],
        );
      }
      return editIds;
    },

    async editIds(tx, row) {
      const rows = await tx.all('SELECT DISTINCT edit_id FROM pending_shares WHERE post_id = ?', [
        row.id,
      ]);
      return rows.map((edit) => edit.edit_id);
    },
  };
}
