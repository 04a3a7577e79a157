import { asAppError, isPassing } from '../errors.js';
import { createCache } from './cache.js';
import { keepOriginals } from './keepOriginals.js';
import { CACHE_BYTES, goneError } from './ledger.js';
import { uploadPost } from './upload.js';

const OWN_USAGE = `
  SELECT count(*) AS posts, total(state = 'private') AS privatePosts, total((
    SELECT total(value ->> 'size') + total(value ->> 'previewSize') FROM json_each(items)
  )) AS bytes
  FROM posts WHERE original`;

/** Moves posts' files between this phone and the server. A `file` is what `fileOf` gives. */
export function createMedia(account) {
  const cache = createCache(account);

  /** Resolves to a file's path on this phone: its original, or a copy fetched into the cache. */
  async function pathOf(postId, file, transfer) {
    if (file.name) return `${account.folders.media}/${file.name}`;
    const post = await account.posts.record(postId);
    if (!post?.serverId) throw goneError();
    return cache.fetch(post, file, transfer);
  }

  /**
   * Resolves to an address for a player or an image. It outlasts a lost connection or a server in
   * trouble, and tells `onWaiting(error)` when a second try has not helped either.
   */
  async function open(postId, file, { signal, onProgress, onWaiting } = {}) {
    let failures = 0;
    function report(fraction) {
      failures = 0;
      onProgress?.(fraction);
    }

    for (;;) {
      try {
        const path = await pathOf(postId, file, { signal, onProgress: report });
        return await account.devices.files.uri(path, file.mime);
      } catch (error) {
        if (!isPassing(error)) throw asAppError(error);
        if (failures > 0) onWaiting?.(error);
        await account.connection.retryPause(failures++, signal);
      }
    }
  }

  return {
    pathOf,
    open,
    upload: (post, transfer) => uploadPost(account, post, transfer),
    keepOriginals: (post, transfer) => keepOriginals(account, cache, post, transfer),

    /** Stops the downloads, and removes the cached files, of every post that has left this phone. */
    sweep: cache.sweep,
    clearCache: cache.clear,

    usage: async () => ({
      own: await account.db.get(OWN_USAGE),
      cache: { bytes: await cache.bytesUsed(), limit: CACHE_BYTES },
      freeBytes: await account.devices.files.freeBytes(),
    }),

    start: () => void account.background(cache.sweep()),
    forgetReceived: cache.forget,
  };
}
