/** Returns whether the key is new. Waits for a call that is still running under the same key. */
export async function claim(tx, accountId, key, callHash, lasting) {
  const added = await tx.run(
    `INSERT INTO idempotency_keys (account_id, key, call_hash, lasting) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [accountId, key, callHash, lasting],
  );
  return added === 1;
}

export const find = (db, accountId, key) =>
  db.row(
    `SELECT call_hash AS "callHash", reply_wrapped AS "replyWrapped"
     FROM idempotency_keys WHERE account_id = $1 AND key = $2`,
    [accountId, key],
  );

export const keepReply = (tx, accountId, key, replyWrapped) =>
  tx.run('UPDATE idempotency_keys SET reply_wrapped = $3 WHERE account_id = $1 AND key = $2', [
    accountId,
    key,
    replyWrapped,
  ]);

export const release = (tx, accountId, key) =>
  tx.run('DELETE FROM idempotency_keys WHERE account_id = $1 AND key = $2', [accountId, key]);

export const removeExpired = (db) =>
  db.run(
    `DELETE FROM idempotency_keys WHERE NOT lasting AND created_at < now() - interval '30 days'`,
  );
