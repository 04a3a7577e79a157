import { IN_LIST } from '../database/sql.js';

/** Where a list comes from on the server, and which rows and order make it on the phone. */
export function sourceOf({ list, ownerId }, accountId) {
  const owned = (id) => (id ? { where: 'owner_id = ?', values: [id] } : { where: '1', values: [] });
  switch (list) {
    case 'feed':
      return { path: '/feed', column: 'place', hidesMuted: true, ...owned() };
    case 'mine':
      return { path: '/posts', column: 'place', ...owned(accountId) };
    case 'saved':
      return { path: '/saved', column: 'saved_place', ...owned() };
    default:
      return {
        path: '/shared-with-me',
        params: { ownerId },
        column: 'shared_place',
        ...owned(ownerId),
      };
  }
}

/** The newest rows of a list, each with its `list_place`, as they will be once the outbox is sent. */
export async function readRows(account, source, count, pendingSaves) {
  const { muted, blocked, unfriended } = await account.people.hiddenIds();
  const parted = [...blocked, ...unfriended];
  const shown = `NOT owner_id ${IN_LIST} AND NOT coalesce(via_id, '') ${IN_LIST}`;
  const hidden = [source.hidesMuted ? [...parted, ...muted] : parted, parted].map((ids) =>
    JSON.stringify(ids),
  );
  const { column, where, values } = source;
  const rows = await account.db.all(
    `SELECT *, ${column} AS list_place FROM posts WHERE ${column} IS NOT NULL AND ${where} AND ${shown}
     ORDER BY ${column} DESC LIMIT ?`,
    [...values, ...hidden, count + pendingSaves.size],
  );
  if (column !== 'saved_place' || !pendingSaves.size) return rows;

  const changing = await account.db.all(
    `SELECT * FROM posts WHERE server_id ${IN_LIST} AND ${shown}`,
    [JSON.stringify([...pendingSaves.keys()]), ...hidden],
  );
  return [
    ...changing.map((row) => ({ ...row, list_place: pendingSaves.get(row.server_id) })),
    ...rows.filter((row) => !pendingSaves.has(row.server_id)),
  ]
    .filter((row) => row.list_place)
    .sort((a, b) => (a.list_place < b.list_place ? 1 : -1));
}

/**
 * Takes out of Saved or Shared with me the posts that a fresh page no longer has in its range.
 * The feed needs no such step: a post leaves it only by a mute, or when access ends.
 */
export async function removeAbsent(tx, { column, where, values }, { top, bottom }, posts) {
  if (column === 'place') return;
  await tx.run(
    `UPDATE posts SET ${column} = NULL
     WHERE ${where} AND ${column} < ? AND ${column} >= ? AND NOT server_id ${IN_LIST}`,
    [...values, top, bottom, JSON.stringify(posts.map((post) => post.id))],
  );
}
