import { LIMITS } from '@alcove/common/limits.js';
import { EVENTS } from '@alcove/common/names.js';
import * as posts from '../repositories/posts.js';
import * as screenshots from '../repositories/screenshots.js';
import { orNoPost } from './posts.js';

export default function createScreenshots({ db, events, services }) {
  return {
    async list(ownerId, postId) {
      orNoPost(await posts.findOwn(db, ownerId, postId));
      return screenshots.list(db, postId);
    },

    async report(tx, viewerId, postId) {
      const ownerId = orNoPost(await posts.lockVisible(tx, viewerId, postId));
      if (ownerId === viewerId) return;
      const shot = await screenshots.add(tx, postId, viewerId, LIMITS.screenshotQuietMs);
      if (!shot) return;

      const cause = { kind: 'screenshot', actorId: viewerId, postId };
      const [notice] = await services.notifications.notify(tx, [ownerId], cause);
      // The event raises an alert, so an owner who silenced it gets only the mark on the post.
      if (notice)
        events.emit(tx, [ownerId], EVENTS.screenshotNew, {
          postId,
          viewer: notice.actor,
          at: shot.at,
        });
      else events.hint(tx, [ownerId], ['posts']);
    },
  };
}
