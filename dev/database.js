/**
 * The development database. Its `dev_setup` row marks it as the launcher's own, and names the folder
 * that holds its master key and media, so a dropped or swapped database never meets another's files.
 */
import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { StartupError } from '../Backend/src/core/errors.js';

const NO_SUCH_DATABASE = '3D000';
const KEY_FILE = 'master.key';

function advise(cause, { host, port, user }) {
  if (cause instanceof StartupError || cause.code === NO_SUCH_DATABASE) return cause;
  const say = (sentence) => new StartupError(sentence, { cause });
  if (cause.code?.startsWith('28') || cause.message.startsWith('SASL')) {
    return say(
      `PostgreSQL refused the login of "${user}": set DATABASE_URL to postgres://USER:PASSWORD@${host}:${port}/alcove with a login that it accepts.`,
    );
  }
  if (cause.code === '42501') {
    return say(
      `PostgreSQL does not let "${user}" set up a database: give that user CREATEDB, or set DATABASE_URL to an empty database that it owns.`,
    );
  }
  if (cause.code === '55006') {
    return say('The database is in use: stop what is connected to it, and try again.');
  }
  if (cause instanceof pg.DatabaseError) return say(`PostgreSQL refused: ${cause.message}.`);
  return say(
    `PostgreSQL does not answer at ${host}:${port}: start it, or set DATABASE_URL to where it runs.`,
  );
}

async function query(connectionString, sql) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return (await client.query(sql)).rows;
  } catch (error) {
    throw advise(error, client);
  } finally {
    await client.end();
  }
}

export async function prepareDatabase({ databaseUrl, dataFolder, reset }) {
  const name = pg.escapeIdentifier(new pg.Client(databaseUrl).database);
  const serverUrl = Object.assign(new URL(databaseUrl), { pathname: '/postgres' }).href;
  const folderOf = ({ id }) => join(dataFolder, id);

  /** Null for a database that is empty, or was missing and has now been made. */
  async function findSetup() {
    const tables = await query(databaseUrl, 'SELECT relname FROM pg_stat_user_tables').catch(
      (error) => {
        if (error.code !== NO_SUCH_DATABASE) throw error;
        return query(serverUrl, `CREATE DATABASE ${name}`);
      },
    );
    if (!tables.length) return null;
    if (!tables.some(({ relname }) => relname === 'dev_setup')) {
      throw new StartupError(
        `The database ${name} holds data that is not for development: set DATABASE_URL to name a new one.`,
      );
    }
    return (await query(databaseUrl, 'SELECT * FROM dev_setup'))[0];
  }

  async function createSetup() {
    const id = randomUUID();
    await fs.mkdir(folderOf({ id }), { recursive: true, mode: 0o700 });
    await fs.writeFile(join(folderOf({ id }), KEY_FILE), randomBytes(32).toString('base64'));
    await query(
      databaseUrl,
      `CREATE TABLE dev_setup AS SELECT '${id}'::uuid AS id, false AS seeded`,
    );
    return { id, seeded: false };
  }

  let setup = await findSetup();
  if (setup && reset) {
    await query(serverUrl, `DROP DATABASE ${name}`);
    await fs.rm(folderOf(setup), { recursive: true, force: true });
    setup = await findSetup();
  }
  setup ??= await createSetup();

  const keyFile = join(folderOf(setup), KEY_FILE);
  if (!existsSync(keyFile)) {
    throw new StartupError(
      `The database ${name} belongs to another copy of Alcove: erase it with "npm run dev -- --reset", or set DATABASE_URL to name a new one.`,
    );
  }
  return {
    folder: folderOf(setup),
    masterKey: await fs.readFile(keyFile, 'utf8'),
    isSeeded: setup.seeded,
    markSeeded: () => query(databaseUrl, 'UPDATE dev_setup SET seeded = true'),
  };
}
