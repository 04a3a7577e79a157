export const ping = (db) => db.run('SELECT 1');

/** Records the key id in a new database. Returns the id that the database was made with. */
export async function claimMasterKey(db, keyId) {
  await db.run('INSERT INTO master_key (id) VALUES ($1) ON CONFLICT DO NOTHING', [keyId]);
  return (await db.row('SELECT id FROM master_key')).id;
}

const TASK_LOCK = `hashtextextended('task ' || $1, 0)`;

export async function tryTaskLock(tx, name) {
  const sql = `SELECT pg_try_advisory_xact_lock(${TASK_LOCK}) AS locked`;
  return (await tx.row(sql, [name])).locked;
}

/** Keeps every process from running the task until `tx` ends. */
export const waitForTaskLock = (tx, name) =>
  tx.run(`SELECT pg_advisory_xact_lock_shared(${TASK_LOCK})`, [name]);

const LISTENER = 'alcove listener';

/** These two take the relay's own `pg` connections. Returns the connection's id. */
export async function markAsListener(client) {
  const sql = `SELECT pg_backend_pid() AS id, set_config('application_name', $1, false)`;
  return (await client.query(sql, [LISTENER])).rows[0].id;
}

export async function listenerIds(pool) {
  const sql = `SELECT pid FROM pg_stat_activity
               WHERE datname = current_database() AND application_name = $1`;
  return (await pool.query(sql, [LISTENER])).rows.map(({ pid }) => pid);
}
