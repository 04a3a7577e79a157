export const ping = (db) => db.run('SELECT 1');

/** Records the key id in a new database. Returns the id that the database was made with. */
export async function claimMasterKey(db, keyId) {
  await db.run('INSERT INTO master_key (id) VALUES ($1) ON CONFLICT DO NOTHING', [keyId]);
  return (await db.row('SELECT id FROM master_key')).id;
}

export async function tryTaskLock(tx, name) {
  const sql = `SELECT pg_try_advisory_xact_lock(hashtextextended('task ' || $1, 0)) AS locked`;
  return (await tx.row(sql, [name])).locked;
}
