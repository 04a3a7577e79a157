import { newest, pageValues } from './paging.js';

/** These speak of the thread `t` as the member $1 sees it. */
const IS_OWN = `(t.first_id = $1 OR t.second_id = $1)`;
const PARTNER_ID = `CASE WHEN t.first_id = $1 THEN t.second_id ELSE t.first_id END`;
const receivedAsOf = (row) =>
  `CASE WHEN t.first_id = $1 THEN ${row}.by_second ELSE ${row}.by_first END`;

const OF_PAIR = `t.first_id = least($1::uuid, $2::uuid) AND t.second_id = greatest($1::uuid, $2::uuid)`;
const ACTIVE_AT = `coalesce(t.last_message_at, t.created_at)`;

const described = (condition) => `
  SELECT t.id, (SELECT card FROM users WHERE id = ${PARTNER_ID}) AS user,
         t.read_only AS "readOnly", t.last_message_at AS "lastMessageAt",
         ${receivedAsOf('t')} - coalesce(r.read_count, 0) AS unread, r.read_at AS "readAt",
         ${ACTIVE_AT} AS "activeAt",
         (SELECT json_build_object('id', id, 'senderId', sender_id, 'wrapped', text_wrapped)
          FROM messages WHERE thread_id = t.id AND sent_at = t.last_message_at) AS last
  FROM (SELECT * FROM threads t WHERE ${condition}) t
  LEFT JOIN read_marks r ON r.thread_id = t.id AND r.user_id = $1
  ORDER BY "activeAt" DESC, t.id DESC`;

export const list = (db, memberId, query) =>
  db.rows(described(`${IS_OWN} AND ${newest(ACTIVE_AT, 't.id')}`), [
    memberId,
    ...pageValues(query),
  ]);

export const findBetween = (db, memberId, otherId) =>
  db.row(described(OF_PAIR), [memberId, otherId]);

export const findOwn = (db, memberId, id) =>
  db.row(`SELECT ${PARTNER_ID} AS "partnerId" FROM threads t WHERE t.id = $2 AND ${IS_OWN}`, [
    memberId,
    id,
  ]);

/** Adds nothing unless the two are friends and have no thread. */
export const addForFriends = (tx, oneId, otherId) =>
  tx.run(
    `INSERT INTO threads (first_id, second_id)
     SELECT least(user_id, friend_id), greatest(user_id, friend_id)
     FROM friends WHERE user_id = $1 AND friend_id = $2 ON CONFLICT DO NOTHING`,
    [oneId, otherId],
  );

/** Returns `{threadId}`, or null if the two have no thread. */
export const setReadOnly = (tx, oneId, otherId, readOnly) =>
  tx.row(`UPDATE threads t SET read_only = $3 WHERE ${OF_PAIR} RETURNING id AS "threadId"`, [
    oneId,
    otherId,
    readOnly,
  ]);

/** Moves the mark to the last message sent by `upTo`. Returns `{readAt}`, or null if it was there. */
export const advanceReadMark = (tx, memberId, id, upTo) =>
  tx.row(
    `INSERT INTO read_marks AS r (thread_id, user_id, read_at, read_count)
     SELECT t.id, $1::uuid, m.sent_at, ${receivedAsOf('m')} FROM threads t, (
       SELECT * FROM messages WHERE thread_id = $2 AND sent_at <= $3 ORDER BY sent_at DESC LIMIT 1
     ) m WHERE t.id = $2
     ON CONFLICT (thread_id, user_id) DO UPDATE
       SET read_at = excluded.read_at, read_count = excluded.read_count
       WHERE r.read_at < excluded.read_at
     RETURNING read_at AS "readAt"`,
    [memberId, id, upTo],
  );
