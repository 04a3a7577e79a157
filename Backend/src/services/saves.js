import * as posts from '../repositories/posts.js';
import * as saves from '../repositories/saves.js';
import { orNoPost } from './posts.js';

export default function createSaves({ events }) {
  return {
    async add(tx, memberId, postId) {
      orNoPost(await posts.lockVisible(tx, memberId, postId));
      if (await saves.add(tx, memberId, postId)) events.hint(tx, [memberId], ['posts']);
    },

    async remove(tx, memberId, postId) {
      if (await saves.remove(tx, memberId, postId)) events.hint(tx, [memberId], ['posts']);
    },
  };
}
