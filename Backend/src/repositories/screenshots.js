/** Returns `{at}`, or null if this viewer's last one of this post was under `quietMs` ago. */
export const add = (tx, postId, viewerId, quietMs) =>
  tx.row(
    `WITH shot AS (
       INSERT INTO screenshots (post_id, viewer_id) SELECT $1::uuid, $2::uuid
       WHERE NOT EXISTS (
         SELECT FROM screenshots
         WHERE post_id = $1 AND viewer_id = $2 AND at > now() - $3 * interval '1 millisecond')
       RETURNING at
     )
     UPDATE posts SET last_screenshot_at = greatest(last_screenshot_at, shot.at)
     FROM shot WHERE id = $1 RETURNING shot.at`,
    [postId, viewerId, quietMs],
  );

export const list = (db, postId) =>
  db.rows(
    `SELECT (SELECT card FROM users WHERE id = viewer_id) AS viewer, at
     FROM screenshots WHERE post_id = $1 ORDER BY at DESC`,
    [postId],
  );
