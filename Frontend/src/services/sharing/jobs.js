import { sealManifest } from '../media/manifest.js';
import { detachFromServer, fileNamesOf, itemsOf, toRecord, updatePost } from '../posts/rows.js';

/** Gives a post a new server id, key and file names, so that nothing links it to an earlier share. */
export async function renewIdentity(tx, crypto, row) {
  const items = itemsOf(row).map((item) => ({
    ...item,
    mediaKey: item.file && crypto.uuid(),
    previewKey: item.previewFile && crypto.uuid(),
  }));
  await updatePost(tx, row.id, {
    server_id: crypto.uuid(),
    key: await crypto.newKey(),
    audience_known: 1,
    items: JSON.stringify(items),
  });
}

/** The lane's job for a first share: create the post, send its files, and only then its audience. */
export const uploadJob = (account, { pendingAudience, takeBack, rejoin }) => ({
  async run(row, { signal, onProgress }) {
    const { serverId, key, items, createdAt } = toRecord(row);
    const mediaKeys = items.flatMap((item) => [item.mediaKey, item.previewKey]).filter(Boolean);
    const post = await account.api.post(
      '/posts',
      {
        id: serverId,
        createdAt,
        key,
        manifest: await sealManifest(account.devices.crypto, { postId: serverId, key }, items),
        items: mediaKeys.map((mediaKey) => ({ mediaKey })),
      },
      { signal },
    );
    await account.media.upload({ serverId, key, items }, { signal, onProgress });
    return post;
  },

  async finish(tx, row, post) {
    await updatePost(tx, row.id, { created_at: post.createdAt });
    const editIds = await pendingAudience.editIds(tx, row);
    if (editIds.length) await pendingAudience.queue(tx, row, editIds);
    else await takeBack(tx, row, 'withdrawing');
  },

  async fail(tx, row, error) {
    // The server clears an upload that was left for too long, and never takes its id again.
    if (error.code === 'upload_expired') {
      await renewIdentity(tx, account.devices.crypto, row);
      return rejoin(tx, row);
    }
    if (error.code === 'post_deleted') {
      const why = 'it was taken off the server while it was being sent';
      account.notice(`A post was not shared, because ${why}. It is private again.`, 'caution');
      return detachFromServer(tx, row);
    }
    await updatePost(tx, row.id, { state: 'failed', error: error.message });
  },
});

/** The lane's job before a post from another phone is made private: fetch it, to keep. */
export const fetchOriginalsJob = (account, { takeBack }) => ({
  run: (row, transfer) => account.media.keepOriginals(toRecord(row), transfer),

  async finish(tx, row, items) {
    await account.posts.keepFiles(tx, fileNamesOf(items));
    await updatePost(tx, row.id, { original: 1, items: JSON.stringify(items) });
    await takeBack(tx, row, 'withdrawing');
  },

  abandon: (items) =>
    account.db.write([], (tx) => account.posts.discardFiles(tx, fileNamesOf(items))),

  async fail(tx, row, error) {
    await updatePost(tx, row.id, { state: 'shared' });
    const why = `it could not be copied to this phone first. ${error.message}`;
    const gone = 'The post had already left the server, so it could not be copied to this phone.';
    const kept = `The post is still on the server, because ${why}`;
    account.notice(error.status === 404 ? gone : kept, 'danger');
    account.background(account.sync.run('posts'));
  },
});
