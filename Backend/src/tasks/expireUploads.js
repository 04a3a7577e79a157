import * as media from '../repositories/media.js';
import * as posts from '../repositories/posts.js';
import * as users from '../repositories/users.js';

const ABANDONED_AFTER_DAYS = 7;

export default {
  everyMs: 60 * 60 * 1000,

  /** No one else can have seen such a post. Its phone, if it returns, starts again under a new id. */
  async run({ db, services }) {
    for (const { id, ownerId } of await media.abandonedPosts(db, ABANDONED_AFTER_DAYS)) {
      await db.transaction(async (tx) => {
        // Every part takes this lock first, so an upload that has just resumed is seen and spared.
        await users.lock(tx, [ownerId]);
        if (await media.isAbandoned(tx, ABANDONED_AFTER_DAYS, id)) {
          await services.posts.remove(tx, ownerId, id);
          await posts.markExpired(tx, id);
        }
      });
    }
  },
};
