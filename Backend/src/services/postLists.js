import { cutPage } from '../core/paging.js';
import * as lists from '../repositories/postLists.js';
import { toPost } from './posts.js';

export default function createPostLists({ db, services }) {
  const pageOf = (read, timeField) => async (viewerId, query) => {
    const { rows, next } = cutPage(await read(db, viewerId, query), query, timeField);
    // Without a prototype, V8 treats it as a dictionary and builds no hidden class for each id.
    const keys = Object.create(null);
    for (const row of rows) keys[row.id] = services.postKeys.unwrap(row);
    return { posts: rows.map((row) => toPost(viewerId, row)), keys, next };
  };

  return {
    feed: pageOf(lists.feed, 'createdAt'),
    own: pageOf(lists.own, 'createdAt'),
    saved: pageOf(lists.saved, 'savedAt'),
    sharedWithMe: pageOf(lists.sharedWithMe, 'sharedAt'),
  };
}
