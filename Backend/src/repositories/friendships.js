import { blockBetween } from './access.js';

const COLUMNS = `id, state, delivered, requester_id AS "requesterId", addressee_id AS "addresseeId"`;
const OF_PAIR = `((requester_id = $1 AND addressee_id = $2) OR (requester_id = $2 AND addressee_id = $1))`;
/** An undelivered request exists for its sender alone. */
const KNOWN_TO_MEMBER = `(requester_id = $1 OR (addressee_id = $1 AND delivered))`;
const IS_OPEN = `state IN ('pending', 'accepted')`;
const OTHER_ID = `CASE WHEN requester_id = $1 THEN addressee_id ELSE requester_id END`;

const LISTED = `
  SELECT f.id, f.state, f.requester_id = $1 AS "isMine", f.created_at AS "createdAt",
         (SELECT card FROM users WHERE id = ${OTHER_ID}) AS user
  FROM friendships f WHERE ${KNOWN_TO_MEMBER} AND ${IS_OPEN}`;

export const list = (db, memberId) =>
  db.rows(`${LISTED} ORDER BY f.created_at DESC, f.id`, [memberId]);

export const findListed = (db, memberId, id) => db.row(`${LISTED} AND f.id = $2`, [memberId, id]);

export const find = (db, memberId, id) =>
  db.row(`SELECT ${COLUMNS} FROM friendships WHERE id = $2 AND ${KNOWN_TO_MEMBER}`, [memberId, id]);

export const openBetween = (db, memberId, otherId) =>
  db.rows(
    `SELECT ${COLUMNS} FROM friendships WHERE ${OF_PAIR} AND ${KNOWN_TO_MEMBER} AND ${IS_OPEN}`,
    [memberId, otherId],
  );

/** Friends, and those on either end of a delivered request. */
export const contactIds = (db, memberId) =>
  db.column(
    `SELECT ${OTHER_ID} FROM friendships WHERE ${KNOWN_TO_MEMBER} AND ${IS_OPEN} AND delivered`,
    [memberId],
  );

const THIS_WEEK = `created_at > now() - interval '7 days'`;

export const countClosedThisWeek = (db, requesterId, addresseeId) =>
  db.run(
    `SELECT FROM friendships
     WHERE requester_id = $1 AND addressee_id = $2 AND NOT ${IS_OPEN} AND ${THIS_WEEK}`,
    [requesterId, addresseeId],
  );

export const removeExpired = (db) =>
  db.run(`DELETE FROM friendships WHERE NOT ${IS_OPEN} AND NOT ${THIS_WEEK}`);

/** Returns null if the id is in use. */
export const addRequest = (tx, id, requesterId, addresseeId) =>
  tx.row(
    `INSERT INTO friendships (id, requester_id, addressee_id, delivered)
     VALUES ($1, $2, $3, NOT ${blockBetween('$2', '$3')})
     ON CONFLICT DO NOTHING RETURNING ${COLUMNS}`,
    [id, requesterId, addresseeId],
  );

export const setState = (tx, id, state) =>
  tx.run('UPDATE friendships SET state = $2, responded_at = now() WHERE id = $1', [id, state]);

export const cancelPendingBetween = (tx, oneId, otherId) =>
  tx.run(
    `UPDATE friendships SET state = 'cancelled', responded_at = now()
     WHERE ${OF_PAIR} AND state = 'pending'`,
    [oneId, otherId],
  );

export const addFriends = (tx, { id, requesterId, addresseeId }) =>
  tx.run(
    'INSERT INTO friends (friendship_id, user_id, friend_id) VALUES ($1, $2, $3), ($1, $3, $2)',
    [id, requesterId, addresseeId],
  );

/** Returns those who were the member's friends. Their places in each other's groups go too. */
export const removeFriends = (tx, memberId, otherIds) =>
  tx.column(
    `DELETE FROM friendships WHERE id = ANY(ARRAY(
       SELECT friendship_id FROM friends WHERE user_id = $1 AND friend_id = ANY($2)))
     RETURNING ${OTHER_ID}`,
    [memberId, otherIds],
  );
