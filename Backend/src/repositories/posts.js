import { maySee, viaFriend } from './access.js';

export const hasAllFiles = (post) => `(${post}.media_keys = '{}' OR NOT EXISTS (
  SELECT FROM post_media m WHERE m.post_id = ${post}.id AND NOT m.complete OFFSET 0))`;

/** What the viewer `$1` is shown of the post `p`. `via` is the id of the friend in the middle. */
export const postColumns = (via) => `
  p.id, p.created_at AS "createdAt", p.manifest, p.key_wrapped AS "keyWrapped",
  array_to_string(p.media_keys, ' ') AS "mediaKeys", p.last_screenshot_at AS "lastScreenshotAt",
  (SELECT card FROM users WHERE id = p.owner_id) AS owner,
  (SELECT card FROM users WHERE id = ${via}) AS via,
  EXISTS (SELECT FROM saves WHERE post_id = p.id AND user_id = $1 OFFSET 0) AS saved`;

const VISIBLE_POST = `FROM posts p WHERE p.id = $2 AND ${maySee('$1', 'p')}`;

export const findVisible = (db, viewerId, id) =>
  db.row(`SELECT ${postColumns(viaFriend('$1', 'p'))} ${VISIBLE_POST}`, [viewerId, id]);

/**
 * Returns the owner's id if the viewer may see the post, and keeps that true until the commit:
 * whatever could end this access has to lock the viewer or the owner first.
 */
export async function lockVisible(tx, viewerId, id) {
  const [, [ownerId]] = await Promise.all([
    tx.run(
      `SELECT FROM users WHERE id IN ($1, (SELECT owner_id FROM posts WHERE id = $2))
       ORDER BY id FOR NO KEY UPDATE`,
      [viewerId, id],
    ),
    tx.column(`SELECT p.owner_id ${VISIBLE_POST}`, [viewerId, id]),
  ]);
  return ownerId;
}

export const findOwn = (db, ownerId, id) =>
  db.row('SELECT id FROM posts WHERE id = $2 AND owner_id = $1', [ownerId, id]);

/** Returns what the caller cannot know of the new post, or null if the id was ever used or cancelled. */
export const add = (tx, ownerId, { id, createdAt, keyWrapped, manifest, mediaKeys }) =>
  tx.row(
    `WITH fresh AS (
       INSERT INTO used_post_ids (id) SELECT $2::uuid
       WHERE NOT EXISTS (SELECT FROM cancelled_post_ids WHERE user_id = $1 AND id = $2)
       ON CONFLICT DO NOTHING RETURNING id
     ), p AS (
       INSERT INTO posts (id, owner_id, created_at, key_wrapped, manifest, media_keys)
       SELECT id, $1, least($3, date_trunc('milliseconds', now())), $4, $5, $6 FROM fresh
       RETURNING id, created_at, media_keys
     ), files AS (
       INSERT INTO post_media (media_key, post_id) SELECT unnest(media_keys), id FROM p
       ON CONFLICT DO NOTHING RETURNING 1
     )
     SELECT created_at AS "createdAt", (SELECT card FROM users WHERE id = $1) AS owner,
            (SELECT count(*) FROM files) AS "filesListed"
     FROM p`,
    [ownerId, id, createdAt, keyWrapped, manifest, mediaKeys],
  );

/** Its shares, saves, screenshots, notifications and list of files go with it. */
export const remove = async (tx, ownerId, id) =>
  (await tx.run('DELETE FROM posts WHERE id = $2 AND owner_id = $1', [ownerId, id])) === 1;

export const cancelId = (tx, memberId, id) =>
  tx.run('INSERT INTO cancelled_post_ids (user_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    memberId,
    id,
  ]);

export const markExpired = (tx, id) =>
  tx.run('UPDATE used_post_ids SET expired = true WHERE id = $1', [id]);

export const hasExpired = (db, id) =>
  db.run('SELECT FROM used_post_ids WHERE id = $1 AND expired', [id]);
