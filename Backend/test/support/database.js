import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/alcove';

const urlOf = (name) => Object.assign(new URL(SERVER_URL), { pathname: `/${name}` }).href;

async function withClient(name, work) {
  const client = new pg.Client(urlOf(name));
  await client.connect().catch((cause) => {
    throw new Error('Tests need PostgreSQL: start it, or set DATABASE_URL.', { cause });
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

const administer = (sql) => withClient('postgres', (client) => client.query(sql));

async function dumpTables(client) {
  await client.query(`SET bytea_output = 'escape'`);
  const tables = await client.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const lines = [];
  for (const { tablename } of tables.rows) {
    const { rows } = await client.query(`SELECT t::text AS line FROM "${tablename}" t`);
    lines.push(rows.map(({ line }) => `${tablename} ${line}\n`).join(''));
  }
  return lines.join('');
}

/** An empty database of its own, on the PostgreSQL server that DATABASE_URL names. */
export async function createScratchDatabase() {
  const name = `alcove_test_${randomBytes(6).toString('hex')}`;
  await administer(`CREATE DATABASE ${name}`);
  return {
    url: urlOf(name),
    query: (sql, values) =>
      withClient(name, async (client) => (await client.query(sql, values)).rows),

    /** Every row of every table as text, to search for what must not be stored. */
    dump: () => withClient(name, dumpTables),

    /** Takes this one database down, or brings it back. */
    async setReachable(isReachable) {
      await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isReachable}`);
      if (isReachable) return;
      await administer(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
      );
    },

    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
