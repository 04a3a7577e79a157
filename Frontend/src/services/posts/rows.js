import { AppError } from '../errors.js';

/** Finds a post by the phone's id or the server's. They differ only for one's own posts. */
export const findPost = (tx, id) =>
  tx.get('SELECT * FROM posts WHERE id = ? OR server_id = ?', [id, id]);

/** A post has another id on each phone and for each time it is shared, but its items keep theirs. */
export const findOwnByItems = (tx, itemsJson, condition) =>
  tx.get(
    `SELECT * FROM posts INDEXED BY posts_by_item
     WHERE state <> 'received' AND items ->> '$[0].id' = ? ->> '$[0].id' AND ${condition}`,
    [itemsJson],
  );

export async function requireOwnPost(tx, id) {
  const row = await findPost(tx, id);
  if (!row || row.state === 'received') throw new AppError('gone', 'This post is no longer here.');
  return row;
}

export function updatePost(tx, id, columns) {
  const assignments = Object.keys(columns).map((name) => `${name} = ?`);
  return tx.run(`UPDATE posts SET ${assignments} WHERE id = ?`, [...Object.values(columns), id]);
}

export const itemsOf = (row) => JSON.parse(row.items) ?? [];

export const fileNamesOf = (items) =>
  items.flatMap((item) => [item.file, item.previewFile]).filter(Boolean);

export const toRecord = (row) => ({
  id: row.id,
  serverId: row.server_id,
  key: row.key,
  createdAt: row.created_at,
  items: itemsOf(row),
  cursor: row.place,
});

/** Cuts an original's ties to the server's copy, once that copy is known to be gone. */
export async function detachFromServer(tx, row) {
  const items = itemsOf(row).map((item) => ({
    ...item,
    mediaKey: undefined,
    previewKey: undefined,
  }));
  // Another phone has shared it anew. That share takes the files, so that no card reads Private.
  const stillShared = await findOwnByItems(tx, row.items, "state = 'shared' AND NOT original");
  if (stillShared) {
    await updatePost(tx, stillShared.id, { original: 1, items: JSON.stringify(items) });
    await tx.run('DELETE FROM posts WHERE id = ?', [row.id]);
    return;
  }
  await updatePost(tx, row.id, {
    state: 'private',
    items: JSON.stringify(items),
    server_id: null,
    key: null,
    error: null,
    audience_known: 0,
    lane_turn: null,
    saved_place: null,
    last_screenshot_at: null,
  });
  for (const table of ['shares', 'pending_shares', 'screenshots']) {
    await tx.run(`DELETE FROM ${table} WHERE post_id = ?`, [row.id]);
  }
}
