export const findOrCreate = (db, addressHash, addressWrapped) =>
  db.row(
    `INSERT INTO accounts (address_hash, address_wrapped) VALUES ($1, $2)
     ON CONFLICT (address_hash) DO UPDATE SET address_wrapped = excluded.address_wrapped
     RETURNING id, suspended_at IS NOT NULL AS "isSuspended"`,
    [addressHash, addressWrapped],
  );

const ADDRESS = 'address_hash AS hash, address_wrapped AS wrapped';

export const findAddress = (db, id) =>
  db.row(`SELECT ${ADDRESS} FROM accounts WHERE id = $1`, [id]);

export const isAddressOfMember = async (db, addressHash) =>
  (await db.run('SELECT FROM accounts JOIN users USING (id) WHERE address_hash = $1', [
    addressHash,
  ])) === 1;

/** Returns false if a member has the address. An account that never made a profile gives it up. */
export async function moveToAddress(tx, id, { hash, wrapped }) {
  await tx.run('SELECT FROM accounts WHERE address_hash = $1 FOR UPDATE', [hash]);
  if (await isAddressOfMember(tx, hash)) return false;
  await tx.run('DELETE FROM accounts WHERE address_hash = $1', [hash]);
  await tx.run('UPDATE accounts SET address_hash = $2, address_wrapped = $3 WHERE id = $1', [
    id,
    hash,
    wrapped,
  ]);
  return true;
}

/** Someone who gave a code but never chose a username has no other way to be forgotten. */
export const removeExpired = (db) =>
  db.run(
    `DELETE FROM accounts a WHERE created_at < now() - interval '1 day'
       AND NOT EXISTS (SELECT FROM users WHERE id = a.id)
       AND NOT EXISTS (SELECT FROM tokens WHERE account_id = a.id)`,
  );

/** Returns the account's id, or undefined if no one has the username. */
export async function setSuspended(tx, username, isSuspended) {
  const [id] = await tx.column(
    `UPDATE accounts SET suspended_at = CASE WHEN $2 THEN coalesce(suspended_at, now()) END
     WHERE id = (SELECT id FROM users WHERE username = $1) RETURNING id`,
    [username, isSuspended],
  );
  return id;
}

export const listSuspended = (db) =>
  db.rows(
    `SELECT username, suspended_at AS since FROM accounts JOIN users USING (id)
     WHERE suspended_at IS NOT NULL ORDER BY suspended_at`,
  );
