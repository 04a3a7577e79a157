import { ignoreMissing } from '../errors.js';
import { detachFromServer, findPost, updatePost } from '../posts/rows.js';

const KIND = 'post.takeBack';

export const TAKING_BACK = { withdrawing: 'Make a post private again', deleting: 'Delete a post' };

/** Removes the server's copy of a post: to make it private again, or to delete it everywhere. */
export function createTakingBack(account) {
  const { api, outbox } = account;

  const onItsRow = (work) => async (tx, payload, outcome) => {
    const row = await findPost(tx, payload.postId);
    if (row?.server_id === payload.serverId) await work(tx, row, outcome);
  };

  outbox.define(KIND, {
    topics: ['posts'],
    protective: true,
    describe: ({ state }) => TAKING_BACK[state],
    send: ({ serverId }, config) => api.delete(`/posts/${serverId}`, config).catch(ignoreMissing),
    done: onItsRow(async (tx, row) => {
      if (row.state === 'deleting') return account.posts.remove(tx, row);
      await detachFromServer(tx, row);
      account.background(account.media.sweep());
    }),
    refused: onItsRow(async (tx, row, error) => {
      await updatePost(tx, row.id, { state: 'shared' });
      account.notice(`The post is still shared. ${error.message}`, 'danger');
    }),
  });

  /** `state` is 'withdrawing' or 'deleting', and lasts until the server confirms. */
  return async function takeBack(tx, row, state) {
    await tx.run('DELETE FROM pending_shares WHERE post_id = ?', [row.id]);
    await updatePost(tx, row.id, { state, lane_turn: null, error: null });
    await outbox.add(tx, KIND, { postId: row.id, serverId: row.server_id, state });
  };
}
