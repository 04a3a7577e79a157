import { cursorAt } from '@alcove/common/cursor.js';
import { ignoreMissing } from '../errors.js';
import { findPost } from './rows.js';

const KIND = 'post.save';

/** Saving and unsaving other people's posts. */
export function createSaving(account) {
  const { api, db, outbox } = account;

  outbox.define(KIND, {
    topics: ['posts'],
    describe: ({ place }) => (place ? 'Save a post' : 'Remove a post from Saved'),
    send: ({ serverId, place }, config) =>
      place
        ? api.put(`/saved/${serverId}`, {}, config)
        : api.delete(`/saved/${serverId}`, config).catch(ignoreMissing),
    done: (tx, { serverId, place }) =>
      tx.run('UPDATE posts SET saved_place = ? WHERE server_id = ?', [place, serverId]),
  });

  return {
    setSaved: ({ postId, saved }) =>
      db.write(['posts'], async (tx) => {
        const serverId = (await findPost(tx, postId))?.server_id;
        if (!serverId) return;
        const place = saved ? cursorAt(new Date().toISOString(), serverId) : null;
        await outbox.add(tx, KIND, { serverId, place });
      }),

    /** Maps each post with a queued change to its coming place in Saved, or to null. */
    async pendingSaves() {
      const entries = await outbox.pending([KIND]);
      return new Map(entries.map(({ payload }) => [payload.serverId, payload.place]));
    },
  };
}
