const IS_LIVE = `last_used_at > now() - interval '90 days'`;

/** The lock keeps a sign-in that overlaps a suspension from leaving a live token behind. */
export const add = (db, accountId, hash, deviceName) =>
  db.run(
    `INSERT INTO tokens (account_id, hash, device_name)
     SELECT id, $2, $3 FROM accounts WHERE id = $1 AND suspended_at IS NULL FOR SHARE`,
    [accountId, hash, deviceName],
  );

export const findLive = (db, hash) =>
  db.row(
    `SELECT id AS "tokenId", account_id AS "memberId",
            EXISTS (SELECT FROM users WHERE id = account_id) AS "hasProfile",
            last_used_at < now() - interval '1 hour' AS "needsTouch"
     FROM tokens WHERE hash = $1 AND ${IS_LIVE}`,
    [hash],
  );

export const liveAmong = (db, ids) =>
  db.column(`SELECT id FROM tokens WHERE id = ANY($1) AND ${IS_LIVE}`, [ids]);

export const touch = (db, id) =>
  db.run('UPDATE tokens SET last_used_at = now() WHERE id = $1', [id]);

export const remove = (db, accountId, id) =>
  db.column('DELETE FROM tokens WHERE account_id = $1 AND id = $2 RETURNING id', [accountId, id]);

export const removeIdle = (db) => db.column(`DELETE FROM tokens WHERE NOT ${IS_LIVE} RETURNING id`);

export const removeAll = (db, accountId) =>
  db.column('DELETE FROM tokens WHERE account_id = $1 RETURNING id', [accountId]);

export const listDevices = (db, accountId, currentId) =>
  db.rows(
    `SELECT id, device_name AS name, id = $2 AS "isCurrent",
            created_at AS "signedInAt", last_used_at AS "lastUsedAt"
     FROM tokens WHERE account_id = $1 AND ${IS_LIVE}
     ORDER BY "isCurrent" DESC, last_used_at DESC, id`,
    [accountId, currentId],
  );
