import { wantsNotice } from './notifications.js';

const COLUMNS = `id, thread_id AS "threadId", sender_id AS "senderId", text_wrapped AS wrapped,
  sent_at AS "sentAt"`;

// Having waited for a thread's lock, PostgreSQL reads the row as its last holder left it. So
// `read_only` is never stale, and times rise in commit order whichever process sends.
// OFFSET 0 keeps the search for a resend to one index probe.
const ADD_ALL = `
  WITH writable AS (
    SELECT * FROM threads WHERE id = ANY($1::uuid[]) AND NOT read_only ORDER BY id FOR NO KEY UPDATE
  ), fresh AS (
    SELECT DISTINCT ON (b.thread_id, b.id) b.*, t.last_message_at, t.by_first, t.by_second,
           b.sender_id = t.first_id AS is_by_first,
           CASE b.sender_id WHEN t.first_id THEN t.second_id ELSE t.first_id END AS recipient_id
    FROM unnest($1::uuid[], $2::uuid[], $3::text[], $4::text[])
      WITH ORDINALITY b (thread_id, sender_id, id, text_wrapped, place)
    JOIN writable t ON t.id = b.thread_id AND b.sender_id IN (t.first_id, t.second_id)
    WHERE NOT EXISTS (
      SELECT FROM messages m WHERE m.thread_id = b.thread_id AND m.id = b.id OFFSET 0)
    ORDER BY b.thread_id, b.id, b.place
  ), placed AS (
    SELECT thread_id, sender_id, id, text_wrapped, place, recipient_id,
           greatest(last_message_at + interval '1 ms', date_trunc('milliseconds', now()))
             + (count(*) OVER so_far - 1) * interval '1 ms' AS sent_at,
           by_first + count(*) FILTER (WHERE is_by_first) OVER so_far AS by_first,
           by_second + count(*) FILTER (WHERE NOT is_by_first) OVER so_far AS by_second,
           lead(place) OVER so_far IS NULL AS is_last,
           (SELECT gen_random_uuid() FROM users u
            WHERE u.id = recipient_id AND ${wantsNotice('u', 'sender_id', `'message'`)}) AS notice_id
    FROM fresh WINDOW so_far AS (PARTITION BY thread_id ORDER BY place)
  ), advanced AS (
    UPDATE threads t SET last_message_at = p.sent_at, by_first = p.by_first, by_second = p.by_second
    FROM placed p WHERE t.id = p.thread_id AND p.is_last
  ), stored AS (
    INSERT INTO messages (thread_id, sent_at, sender_id, by_first, by_second, id, text_wrapped)
    SELECT thread_id, sent_at, sender_id, by_first, by_second, id, text_wrapped FROM placed
  ), noticed AS (
    INSERT INTO notifications (user_id, at, id, kind, actor_id, thread_id)
    SELECT recipient_id, sent_at, notice_id, 'message', sender_id, thread_id
    FROM placed WHERE notice_id IS NOT NULL
  )
  SELECT place::int - 1 AS index, sent_at AS "sentAt", recipient_id AS "recipientId",
         notice_id AS "noticeId", (SELECT card FROM users WHERE id = sender_id) AS sender
  FROM placed`;

const BATCH_FIELDS = ['threadId', 'senderId', 'id', 'wrapped'];

/**
 * Stores messages, in order, and their notifications with one statement. Returns a row,
 * with its `index` in the batch, for each that is new and that its sender may write.
 */
export const addAll = (db, batch) =>
  db.rows(
    ADD_ALL,
    BATCH_FIELDS.map((field) => batch.map((message) => message[field])),
  );

export const find = (db, threadId, id) =>
  db.row(`SELECT ${COLUMNS} FROM messages WHERE thread_id = $1 AND id = $2`, [threadId, id]);

const walk = (range) => (db, threadId, time, count) =>
  db.rows(`SELECT ${COLUMNS} FROM messages WHERE thread_id = $1 AND ${range} LIMIT $3`, [
    threadId,
    time,
    count,
  ]);

export const after = walk('sent_at > $2 ORDER BY sent_at');
export const before = walk('sent_at < $2 ORDER BY sent_at DESC');

export const removeNotices = (tx, memberId, senderId, upTo) =>
  tx.run(
    `DELETE FROM notifications WHERE user_id = $1 AND actor_id = $2 AND kind = 'message' AND at <= $3`,
    [memberId, senderId, upTo],
  );
