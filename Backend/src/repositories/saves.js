import { maySee } from './access.js';

export const add = (tx, userId, postId) =>
  tx.run('INSERT INTO saves (user_id, post_id) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    userId,
    postId,
  ]);

export const remove = (tx, userId, postId) =>
  tx.run('DELETE FROM saves WHERE user_id = $1 AND post_id = $2', [userId, postId]);

const OWNER = '(SELECT owner_id FROM posts WHERE id = v.post_id)';

/** The member's saves of the others' posts, and theirs of the member's. */
export const removeBetween = (tx, memberId, otherIds) =>
  tx.run(
    `DELETE FROM saves v
     WHERE (user_id = $1 AND ${OWNER} = ANY($2)) OR (user_id = ANY($2) AND ${OWNER} = $1)`,
    [memberId, otherIds],
  );

/**
 * Two transactions can each end one of a viewer's two ways to a post, and each still see the
 * other way open. Locking the saves first makes the later one judge with both changes in view.
 */
const pruner = (column) => (tx, ids) =>
  Promise.all([
    tx.run(`SELECT FROM saves WHERE ${column} = ANY($1) ORDER BY post_id, user_id FOR UPDATE`, [
      ids,
    ]),
    tx.run(
      `DELETE FROM saves v WHERE v.${column} = ANY($1)
         AND NOT (SELECT ${maySee('v.user_id', 'p')} FROM posts p WHERE p.id = v.post_id)`,
      [ids],
    ),
  ]);

/** Each deletes the saves, of these posts or members, that the access rule no longer allows. */
export const pruneOfPosts = pruner('post_id');
export const pruneOfMembers = pruner('user_id');
