import { wantsNotice } from './notifications.js';
import { hasAllFiles } from './posts.js';

const AFFECTED = `post_id AS "postId", owner_id AS "ownerId", recipient_id AS "recipientId"`;

/**
 * Adds or updates shares with those who are the owner's friends. Returns only what changed:
 * `isNew` for a first share, `linkChanged` where a link went on or off.
 * The two locks make a delete of the post or the friendship wait, and then take the share with it.
 */
export const put = (tx, ownerId, postId, recipients) =>
  tx.rows(
    `INSERT INTO shares AS s (post_id, owner_id, post_created_at, recipient_id, extended, notification_id)
     SELECT p.id, p.owner_id, p.created_at, wanted.id, wanted.extended,
       (SELECT gen_random_uuid() FROM users u
        WHERE u.id = wanted.id AND ${wantsNotice('u', '$1', `'share'`)})
     FROM (SELECT id, owner_id, created_at FROM posts WHERE id = $2 AND owner_id = $1 FOR KEY SHARE) p,
       unnest($3::uuid[], $4::boolean[]) wanted (id, extended)
     WHERE EXISTS (SELECT FROM friends WHERE user_id = $1 AND friend_id = wanted.id FOR KEY SHARE)
     ON CONFLICT (post_id, recipient_id) DO UPDATE SET extended = excluded.extended
       WHERE s.extended <> excluded.extended
     RETURNING ${AFFECTED}, extended, xmax = 0 AS "isNew", extended OR xmax <> 0 AS "linkChanged",
       notification_id AS "notificationId", shared_at AS "sharedAt"`,
    [
      ownerId,
      postId,
      recipients.map(({ userId }) => userId),
      recipients.map(({ extendToFriends }) => extendToFriends),
    ],
  );

/** A post's `shares` in their wire form, and what sharing needs to know of it. Null if not theirs. */
export const findAudience = (db, ownerId, postId) =>
  db.row(
    `SELECT ${hasAllFiles('p')} AS "hasAllFiles", created_at AS "createdAt",
       (SELECT card FROM users WHERE id = $1) AS owner,
       (SELECT coalesce(json_agg(share), '[]') FROM (
          SELECT (SELECT card FROM users WHERE id = recipient_id) AS user,
                 extended AS "extendToFriends",
                 to_char(shared_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "sharedAt"
          FROM shares WHERE post_id = $2 ORDER BY shared_at, recipient_id) share) AS shares
     FROM posts p WHERE id = $2 AND owner_id = $1`,
    [ownerId, postId],
  );

const remover =
  (condition) =>
  (tx, ...values) =>
    tx.rows(
      `DELETE FROM shares WHERE ${condition} RETURNING ${AFFECTED}, extended AS "linkChanged"`,
      values,
    );

export const removeOne = remover('owner_id = $1 AND post_id = $2 AND recipient_id = $3');
export const removeOfPost = remover('owner_id = $1 AND post_id = $2');
export const removeGiven = remover('owner_id = $1 AND recipient_id = ANY($2)');
export const removeReceived = remover('recipient_id = $1 AND owner_id = ANY($2)');

export const closeLinks = (tx, ownerId, { postId, userId }) =>
  tx.rows(
    `UPDATE shares SET extended = false
     WHERE owner_id = $1 AND extended
       AND ($2::uuid IS NULL OR post_id = $2) AND ($3::uuid IS NULL OR recipient_id = $3)
     RETURNING ${AFFECTED}, true AS "linkChanged"`,
    [ownerId, postId, userId],
  );

export const countLinkedPosts = (db, ownerId) =>
  db.row('SELECT count(DISTINCT post_id) AS posts FROM shares WHERE owner_id = $1 AND extended', [
    ownerId,
  ]);
