import { fileURLToPath } from 'node:url';
import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate';
import pg from 'pg';
import { StartupError } from './errors.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));

async function connect(databaseUrl) {
  try {
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
    await client.connect();
    return client;
  } catch (cause) {
    const reason = cause.message || cause.code;
    throw new StartupError(`Cannot reach PostgreSQL at DATABASE_URL: ${reason}.`, { cause });
  }
}

export async function migrate(databaseUrl, log) {
  const client = await connect(databaseUrl);
  try {
    // The library's own lock fails when it is taken. Processes that start together should wait.
    await client.query('SELECT pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
    const applied = await runner({
      dbClient: client,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: (line) => log.debug(line),
    });
    if (applied.length) log.info({ migrations: applied.map(({ name }) => name) }, 'migrated');
  } finally {
    await client.end();
  }
}
