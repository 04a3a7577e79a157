export const findOrCreate = (db, addressHash, addressWrapped) =>
  db.row(
    `INSERT INTO accounts (address_hash, address_wrapped) VALUES ($1, $2)
     ON CONFLICT (address_hash) DO UPDATE SET address_wrapped = excluded.address_wrapped
     RETURNING id, suspended_at IS NOT NULL AS "isSuspended"`,
    [addressHash, addressWrapped],
  );
