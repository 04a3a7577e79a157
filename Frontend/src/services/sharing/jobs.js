import { fileNamesOf, toRecord, updatePost } from '../posts/rows.js';
import { failFirstShare, renewIdentity, sealPost } from './firstShare.js';

/** The lane's job for a first share: create the post, send its files, and only then its audience. */
export const uploadJob = (account, { sendAudience, rejoin }) => ({
  async run(row, { signal, onProgress }) {
    const sealed = await sealPost(account.devices.crypto, row);
    const post = await account.api.post('/posts', sealed, { signal });
    await account.media.upload(toRecord(row), { signal, onProgress });
    return post;
  },

  async finish(tx, row, post) {
    await updatePost(tx, row.id, { created_at: post.createdAt });
    await sendAudience(tx, row);
  },

  async fail(tx, row, error) {
    if (error.code !== 'upload_expired') return failFirstShare(account, tx, row, error);
    // The server clears an upload that was left for too long, and never takes its id again.
    await renewIdentity(tx, account.devices.crypto, row);
    return rejoin(tx, row);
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
