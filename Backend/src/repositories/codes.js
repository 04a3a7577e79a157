/** Replaces the address's code, unless it has had `sendsPerHour` already. Returns whether it did. */
export async function replace(db, addressHash, codeHash, { minutes, sendsPerHour }) {
  const stored = await db.run(
    `INSERT INTO address_codes AS c (address_hash, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (address_hash) DO UPDATE SET
       code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0,
       sends = CASE WHEN c.sends_until > now() THEN c.sends + 1 ELSE 1 END,
       sends_until = CASE WHEN c.sends_until > now() THEN c.sends_until ELSE excluded.sends_until END
     WHERE c.sends < $4::numeric OR c.sends_until <= now()`,
    [addressHash, codeHash, minutes, sendsPerHour],
  );
  return stored === 1;
}

export const uncountSend = (db, addressHash) =>
  db.run('UPDATE address_codes SET sends = sends - 1 WHERE address_hash = $1', [addressHash]);

/** Puts back what `lock` gave before a code that never went out, unless a newer one has come. */
export const restore = (db, addressHash, unsentHash, { codeHash, expiresAt, tries }) =>
  db.run(
    `UPDATE address_codes SET code_hash = $3, expires_at = $4, tries = tries + $5
     WHERE address_hash = $1 AND code_hash = $2`,
    [addressHash, unsentHash, codeHash, expiresAt, tries],
  );

export const lock = (tx, addressHash) =>
  tx.row(
    `SELECT CASE WHEN expires_at > now() THEN code_hash END AS "codeHash", tries,
            expires_at AS "expiresAt",
            CASE WHEN failures_until > now() THEN failures ELSE 0 END AS failures
     FROM address_codes WHERE address_hash = $1 FOR UPDATE`,
    [addressHash],
  );

export const countFailure = (tx, addressHash) =>
  tx.run(
    `UPDATE address_codes SET tries = tries + 1,
       failures = CASE WHEN failures_until > now() THEN failures + 1 ELSE 1 END,
       failures_until = CASE WHEN failures_until > now() THEN failures_until
                             ELSE now() + interval '1 day' END
     WHERE address_hash = $1`,
    [addressHash],
  );

export const spend = (tx, addressHash) =>
  tx.run('UPDATE address_codes SET code_hash = NULL WHERE address_hash = $1', [addressHash]);

export const removeExpired = (db) =>
  db.run(
    'DELETE FROM address_codes WHERE greatest(expires_at, sends_until, failures_until) < now()',
  );

export const remove = (tx, addressHash) =>
  tx.run('DELETE FROM address_codes WHERE address_hash = $1', [addressHash]);
