import * as media from '../repositories/media.js';

const BATCH = 16;

export default {
  everyMs: 2000,

  /** Newest first, so that a removal that keeps failing never stands in the way of later ones. */
  async run({ db, services }) {
    async function remove(removal) {
      await services.storage.removePost(removal.postId);
      await media.finishRemoval(db, removal);
    }

    let due;
    do {
      due = await media.dueRemovals(db, BATCH);
      const failure = (await Promise.allSettled(due.map(remove))).find(({ reason }) => reason);
      if (failure) throw failure.reason;
    } while (due.length === BATCH);
  },
};
