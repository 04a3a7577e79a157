import { maySee } from './access.js';

const OWN_FILE = `
  SELECT m.post_id AS "postId", m.size, m.received, m.complete, m.writer
  FROM post_media m JOIN posts p ON p.id = m.post_id
  WHERE m.media_key = $2 AND p.owner_id = $1`;

export const findOwn = (db, ownerId, mediaKey) => db.row(OWN_FILE, [ownerId, mediaKey]);

export const lockOwn = (tx, ownerId, mediaKey) =>
  tx.row(`${OWN_FILE} FOR NO KEY UPDATE OF m`, [ownerId, mediaKey]);

export const findVisible = (db, viewerId, mediaKey) =>
  db.row(
    `SELECT m.post_id AS "postId", m.size FROM post_media m JOIN posts p ON p.id = m.post_id
     WHERE m.media_key = $2 AND m.complete AND ${maySee('$1', 'p')}`,
    [viewerId, mediaKey],
  );

export const partsBetween = (db, mediaKey, start, end) =>
  db.rows(
    `SELECT id, start, length FROM media_parts
     WHERE media_key = $1 AND start < $3 AND start + length > $2 ORDER BY start`,
    [mediaKey, start, end],
  );

export const findRepeatedPart = (db, mediaKey, { start, idempotencyKey }) =>
  db.row(
    'SELECT id FROM media_parts WHERE media_key = $1 AND start = $2 AND idempotency_key = $3',
    [mediaKey, start, idempotencyKey],
  );

export async function bytesOf(db, ownerId) {
  const sql = 'SELECT coalesce(sum(size), 0) AS bytes FROM post_media WHERE owner_id = $1';
  return (await db.row(sql, [ownerId])).bytes;
}

export const setWriter = (tx, mediaKey, { ownerId, size, partId }) =>
  tx.run(
    `UPDATE post_media SET owner_id = $2, size = $3, writer = $4, touched_at = now()
     WHERE media_key = $1`,
    [mediaKey, ownerId, size, partId],
  );

/** Returns `{received, complete}`, or null if the part is no longer the file's writer. */
export const countPart = (db, mediaKey, { id, length, size, idempotencyKey }) =>
  db.row(
    `WITH file AS (
       UPDATE post_media SET received = received + $3, size = $4, complete = (received + $3 = $4),
         writer = NULL, touched_at = now()
       WHERE media_key = $1 AND writer = $2 RETURNING received, complete
     ), part AS (
       INSERT INTO media_parts (media_key, start, length, id, idempotency_key)
       SELECT $1, received - $3, $3, $2, $5 FROM file
     )
     SELECT * FROM file`,
    [mediaKey, id, length, size, idempotencyKey],
  );

const ABANDONED = `
  SELECT p.id, p.owner_id AS "ownerId" FROM posts p
  WHERE p.id IN (SELECT post_id FROM post_media WHERE NOT complete) AND NOT EXISTS (
    SELECT FROM post_media WHERE post_id = p.id AND touched_at > now() - make_interval(days => $1))`;

/** Posts that lack a file, and of which nothing has arrived for `days`. */
export const abandonedPosts = (db, days) => db.rows(ABANDONED, [days]);

export const isAbandoned = async (tx, days, postId) =>
  Boolean(await tx.row(`${ABANDONED} AND p.id = $2`, [days, postId]));

export const dueRemovals = (db, limit) =>
  db.rows(
    `SELECT due_at AS "dueAt", post_id AS "postId" FROM media_removals
     WHERE due_at <= now()::timestamptz(3) ORDER BY due_at DESC LIMIT $1`,
    [limit],
  );

export const finishRemoval = (db, { dueAt, postId }) =>
  db.run('DELETE FROM media_removals WHERE due_at = $1 AND post_id = $2', [dueAt, postId]);
