import { newest, pageValues } from './paging.js';

const OLDEST_KEPT = `now() - interval '90 days'`;

/** The wire form of the notification `n`, but for its `actor`. */
const COLUMNS = `n.id, n.kind, n.post_id AS "postId", n.thread_id AS "threadId", n.at`;

/** Whether the `users` row named `member` wants to hear of this: mutes and toggles, as SQL. */
export const wantsNotice = (member, actor, kind) => `(
  ${kind} <> ALL (${member}.silenced_kinds) AND NOT EXISTS (
    SELECT FROM mutes m WHERE m.user_id = ${member}.id AND m.target_id = ${actor}))`;

export const add = (tx, memberIds, { kind, actorId, postId, threadId }) =>
  tx.rows(
    `INSERT INTO notifications AS n (user_id, actor_id, kind, post_id, thread_id)
     SELECT u.id, $2::uuid, $3::text, $4, $5 FROM users u
     WHERE u.id = ANY($1) AND ${wantsNotice('u', '$2', '$3')}
     RETURNING n.user_id AS "memberId", ${COLUMNS}`,
    [memberIds, actorId, kind, postId, threadId],
  );

export const list = (db, memberId, query) =>
  db.rows(
    `SELECT ${COLUMNS}, (SELECT card FROM users WHERE id = n.actor_id) AS actor FROM (
       (SELECT at, id, kind, actor_id, post_id, thread_id FROM notifications
        WHERE user_id = $1 AND ${newest('at', 'id')})
       UNION ALL
       (SELECT shared_at, notification_id, 'share', owner_id, post_id, NULL FROM shares
        WHERE recipient_id = $1 AND notification_id IS NOT NULL AND shared_at > ${OLDEST_KEPT}
          AND ${newest('shared_at', 'notification_id')})
     ) n ORDER BY n.at DESC, n.id DESC LIMIT $4`,
    [memberId, ...pageValues(query)],
  );

export const removeFrom = (tx, memberId, actorId, kinds) =>
  tx.run('DELETE FROM notifications WHERE user_id = $1 AND actor_id = $2 AND kind = ANY($3)', [
    memberId,
    actorId,
    kinds,
  ]);

export const removeExpired = (db) => db.run(`DELETE FROM notifications WHERE at < ${OLDEST_KEPT}`);

export const silencedKinds = (db, memberId) =>
  db.column('SELECT unnest(silenced_kinds) FROM users WHERE id = $1', [memberId]);

export const switchKinds = (tx, memberId, { on, off }) =>
  tx.run(
    `UPDATE users SET silenced_kinds = ARRAY(
       SELECT unnest(silenced_kinds || $3::text[]) EXCEPT SELECT unnest($2::text[]))
     WHERE id = $1`,
    [memberId, on, off],
  );
