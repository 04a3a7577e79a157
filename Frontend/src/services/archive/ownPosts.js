import { LIMITS } from '@alcove/common/limits.js';
import { isPassing } from '../errors.js';
import { askPatiently } from './asking.js';

const PAGE = 200;

/** Yields every post of one's own on this phone, oldest first. */
export async function* eachOwnPost(account) {
  // Sharing a post meanwhile moves it in the list, and it could come up twice.
  const seen = new Set();
  for (let after; ;) {
    const page = await account.posts.ownRecords({ after, limit: PAGE });
    if (!page.length) return;
    for (const post of page.filter(({ id }) => !seen.has(id))) {
      seen.add(post.id);
      yield post;
    }
    after = page.at(-1).cursor;
  }
}

/** Learns of the posts shared from other phones. Resolves to false if the server could not say. */
export async function fetchOwnPosts(account, signal) {
  if (!account.connection.online) return false;
  let cursor;
  const nextPage = () =>
    account.posts.fetchPage('/posts', { cursor, limit: LIMITS.pageMax }, (_tx, page) => page.next);
  try {
    do cursor = await askPatiently(account, nextPage, signal);
    while (cursor);
    return true;
  } catch (error) {
    if (isPassing(error)) return false;
    throw error;
  }
}

/**
 * A post has another id on each phone and for each time that it is shared, but its items keep
 * theirs. This maps the id of each own post's first item to `{id, serverId}`.
 */
export async function ownPostsByItem(account, tx) {
  const rows = await tx.all(
    `SELECT items ->> '$[0].id' AS item_id, id, server_id FROM posts
     WHERE owner_id = ? ORDER BY original`,
    [account.id],
  );
  return new Map(rows.map((row) => [row.item_id, { id: row.id, serverId: row.server_id }]));
}
