import { maySee } from './access.js';

/**
 * Stores nothing if there is no such person. The post is attached only if the reporter may see it,
 * so a report never opens to the operator what its sender could not open.
 */
export const add = (tx, reporterId, { userId, postId, reason, noteWrapped }) =>
  tx.run(
    `INSERT INTO reports (reporter_id, subject_id, is_about_post, post_id, reason, note_wrapped)
     SELECT $1, u.id, $3::uuid IS NOT NULL,
            (SELECT p.id FROM posts p WHERE p.id = $3 AND p.owner_id = u.id AND ${maySee('$1', 'p')}),
            $4, $5
     FROM users u WHERE u.id = $2`,
    [reporterId, userId, postId, reason, noteWrapped],
  );

export const countSentToday = (db, reporterId) =>
  db.run(`SELECT FROM reports WHERE reporter_id = $1 AND created_at > now() - interval '1 day'`, [
    reporterId,
  ]);

export const eraseNotesOf = (tx, reporterId) =>
  tx.run('UPDATE reports SET note_wrapped = NULL WHERE reporter_id = $1', [reporterId]);

const DESCRIBED = `
  SELECT r.id, reason, outcome, created_at AS "createdAt", note_wrapped AS "noteWrapped",
         is_about_post AS "isAboutPost", post_id AS "postId", subject_id AS "subjectId",
         (SELECT card FROM users WHERE id = subject_id) AS subject,
         (SELECT card FROM users WHERE id = reporter_id) AS reporter
  FROM reports r`;

export const list = (db, withClosed) =>
  db.rows(`${DESCRIBED} WHERE $1 OR outcome IS NULL ORDER BY r.id`, [withClosed]);

export const find = (db, id) => db.row(`${DESCRIBED} WHERE r.id = $1`, [id]);

const closer = (column) => (db, value, outcome) =>
  db.run(`UPDATE reports SET outcome = $2 WHERE ${column} = $1 AND outcome IS NULL`, [
    value,
    outcome,
  ]);

export const close = closer('id');
export const closeOfPost = closer('post_id');
