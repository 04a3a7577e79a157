import { notFound } from '../core/errors.js';
import { openFile, openManifest } from '../core/unsealing.js';
import * as accounts from '../repositories/accounts.js';
import * as reports from '../repositories/reports.js';
import * as tokens from '../repositories/tokens.js';

/** What the operator can do. No route leads here, and a post is reached only through a report. */
export default function createModeration({ db, events, services }) {
  async function setSuspended(tx, username, isSuspended) {
    const id = await accounts.setSuspended(tx, username, isSuspended);
    if (!id) throw notFound('person');
    return id;
  }

  return {
    /** The post's `items`, or null if its manifest does not open, and `read(mediaKey)` for its files. */
    async openPost({ subjectId, postId }) {
      const post = await services.posts.get(subjectId, postId);
      const sealed = { postId, key: await services.posts.key(subjectId, postId) };
      return {
        items: openManifest(sealed, post.manifest),
        async *read(mediaKey) {
          yield* openFile(sealed, mediaKey, await services.downloads.open(subjectId, mediaKey));
        },
      };
    },

    removePost: ({ subjectId, postId }) =>
      db.transaction(async (tx) => {
        if (!postId) throw notFound('post');
        await reports.closeOfPost(tx, postId, 'removed');
        await services.posts.remove(tx, subjectId, postId);
      }),

    dismiss: ({ id }) => reports.close(db, id, 'dismissed'),

    suspend: (username) =>
      db.transaction(async (tx) => {
        const id = await setSuspended(tx, username, true);
        events.disconnect(tx, await tokens.removeAll(tx, id));
      }),

    restore: (username) => setSuspended(db, username, false),
    listSuspended: () => accounts.listSuspended(db),
  };
}
