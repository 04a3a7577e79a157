import { conflict, notFound } from '../core/errors.js';
import { visibleAmong } from '../repositories/access.js';
import * as posts from '../repositories/posts.js';
import * as shares from '../repositories/shares.js';
import * as users from '../repositories/users.js';

/** The wire form of a row of `postColumns`. Fields that are undefined are not sent. */
export const toPost = (viewerId, row) => ({
  id: row.id,
  owner: row.owner,
  createdAt: row.createdAt,
  items: row.mediaKeys ? row.mediaKeys.split(' ').map((mediaKey) => ({ mediaKey })) : [],
  manifest: row.manifest,
  saved: row.saved,
  via: row.via,
  savedAt: row.savedAt,
  sharedAt: row.sharedAt,
  lastScreenshotAt: row.owner.id === viewerId ? row.lastScreenshotAt : undefined,
});

/** "Not allowed" and "does not exist" leave by this one door, so they cannot be told apart. */
export function orNoPost(found) {
  if (!found) throw notFound('post');
  return found;
}

export default function createPosts({ db, events, hooks, services }) {
  const mustSee = async (viewerId, id) => orNoPost(await posts.findVisible(db, viewerId, id));

  /** An upload that resumes sends its post again. */
  async function findRepeat(tx, ownerId, { id, key }) {
    const row = await posts.findVisible(tx, ownerId, id);
    if (row?.owner.id !== ownerId) {
      const code = (await posts.hasExpired(tx, id)) ? 'upload_expired' : 'post_deleted';
      throw conflict(code, 'That post id cannot be used again.');
    }
    if (services.postKeys.unwrap(row) !== key) {
      throw conflict('post_exists', 'That post already exists with another key.');
    }
    return row;
  }

  return {
    get: async (viewerId, id) => toPost(viewerId, await mustSee(viewerId, id)),
    key: async (viewerId, id) => services.postKeys.unwrap(await mustSee(viewerId, id)),
    visibleAmong: (viewerId, ids) => visibleAmong(db, viewerId, ids),

    /** The Post, or only its id once it is gone. */
    async describe(tx, viewerId, id) {
      const row = await posts.findVisible(tx, viewerId, id);
      return row ? toPost(viewerId, row) : { id };
    },

    async create(tx, ownerId, post) {
      const mediaKeys = post.items.map(({ mediaKey }) => mediaKey);
      const keyWrapped = services.postKeys.wrap(post);
      const [, added] = await Promise.all([
        users.lock(tx, [ownerId]),
        posts.add(tx, ownerId, { ...post, mediaKeys, keyWrapped }),
      ]);
      if (!added) return toPost(ownerId, await findRepeat(tx, ownerId, post));
      if (added.filesListed < mediaKeys.length) {
        throw conflict('media_key_taken', 'Each file needs a media key of its own.');
      }
      // With no files to wait for, it is in the owner's feed at once.
      if (!mediaKeys.length) events.hint(tx, [ownerId], ['posts']);
      const untouched = { saved: false, via: null, lastScreenshotAt: null };
      return toPost(ownerId, { ...post, ...added, ...untouched, mediaKeys: mediaKeys.join(' ') });
    },

    /** Returns whether the member had such a post. If not, they can never create it. */
    async remove(tx, ownerId, id) {
      await users.lock(tx, [ownerId]);
      const revoked = await shares.removeOfPost(tx, ownerId, id);
      if (!(await posts.remove(tx, ownerId, id))) {
        await posts.cancelId(tx, ownerId, id);
        return false;
      }
      await hooks.run('postDeleted', tx, id);
      await services.revocation.hintAudience(tx, ownerId, revoked);
      return true;
    },
  };
}
