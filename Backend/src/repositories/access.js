/**
 * The one access rule, as SQL. `viewer` is an expression and `post` an alias of `posts`.
 * It is worked out on every read, so revoking needs no fan-out and takes effect at once.
 */

export const blockBetween = (one, other) => `EXISTS (
  SELECT FROM blocks b
  WHERE (b.user_id = ${one} AND b.target_id = ${other})
     OR (b.user_id = ${other} AND b.target_id = ${one}))`;

// OFFSET 0 keeps this one index probe. Without it the planner may hash all the viewer ever got.
const holdsShare = (viewer, post) => `EXISTS (
  SELECT FROM shares held WHERE held.post_id = ${post}.id AND held.recipient_id = ${viewer}
  OFFSET 0)`;

const linkingFriend = (viewer, post) => `(
  SELECT link.recipient_id FROM shares link
  JOIN friends hop ON hop.user_id = ${viewer} AND hop.friend_id = link.recipient_id
  WHERE link.owner_id = ${post}.owner_id AND link.post_id = ${post}.id AND link.extended
  ORDER BY link.recipient_id LIMIT 1)`;

export const maySee = (viewer, post) => `(
  ${post}.owner_id = ${viewer} OR (
    (${holdsShare(viewer, post)} OR ${linkingFriend(viewer, post)} IS NOT NULL)
    AND NOT ${blockBetween(viewer, `${post}.owner_id`)}))`;

/** The friend through whom the viewer sees the post, or null if they need none. */
export const viaFriend = (viewer, post) => `
  CASE WHEN ${post}.owner_id <> ${viewer} AND NOT ${holdsShare(viewer, post)}
       THEN ${linkingFriend(viewer, post)} END`;

export const visibleAmong = (db, viewerId, postIds) =>
  db.column(`SELECT p.id FROM posts p WHERE p.id = ANY($2) AND ${maySee('$1', 'p')}`, [
    viewerId,
    postIds,
  ]);

/** Everyone whom an owner's links through these recipients reach. */
export async function reachedThrough(db, ownerId, recipientIds) {
  if (!recipientIds.length) return [];
  return db.column(
    `SELECT friend_id FROM friends WHERE user_id = ANY($2)
     EXCEPT SELECT target_id FROM blocks WHERE user_id = $1
     EXCEPT SELECT user_id FROM blocks WHERE target_id = $1`,
    [ownerId, recipientIds],
  );
}
