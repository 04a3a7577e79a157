import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { promisify } from 'node:util';
import { createScratchDatabase } from '../../Backend/test/support/index.js';
import { prepareDatabase } from '../../dev/database.js';

const LAUNCHER = join(import.meta.dirname, '../../dev/start.js');

async function holdPort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { port: server.address().port, release: () => once(server.close(), 'close') };
}

async function freePorts(count) {
  const held = await Promise.all(Array.from({ length: count }, holdPort));
  await Promise.all(held.map(({ release }) => release()));
  return held.map(({ port }) => port);
}

async function scratch(t) {
  const database = await createScratchDatabase();
  const dataFolder = await mkdtemp(join(tmpdir(), 'alcove-dev-'));
  t.after(() => Promise.all([database.drop(), rm(dataFolder, { recursive: true })]));
  return { database, databaseUrl: database.url, dataFolder };
}

/** The launcher must fail, and print `sentence` and nothing else. */
async function assertStops(env, sentence, flags = []) {
  const [PORT, APP_PORT] = await freePorts(2);
  const launch = promisify(execFile)(process.execPath, [LAUNCHER, '--localhost', ...flags], {
    env: { PORT, APP_PORT, ...env },
    timeout: 60_000,
  });
  await assert.rejects(launch, { code: 1, stdout: '', stderr: `${sentence}\n` });
}

describe('npm run dev says what to do in one sentence', { concurrency: 2 }, () => {
  it('when PostgreSQL does not answer', async () => {
    const [PORT, APP_PORT, silent] = await freePorts(3);
    await assertStops(
      { PORT, APP_PORT, DATABASE_URL: `postgres://sam:secret@127.0.0.1:${silent}/alcove` },
      `PostgreSQL does not answer at 127.0.0.1:${silent}: start it, or set DATABASE_URL to where it runs.`,
    );
  });

  it('when PostgreSQL refuses the login', async (t) => {
    const url = Object.assign(new URL((await scratch(t)).databaseUrl), {
      username: 'no_such_role',
    });
    await assertStops(
      { DATABASE_URL: url.href },
      `PostgreSQL refused the login of "no_such_role": set DATABASE_URL to postgres://USER:PASSWORD@${url.hostname}:${url.port || 5432}/alcove with a login that it accepts.`,
    );
  });

  for (const variable of ['PORT', 'APP_PORT']) {
    it(`when ${variable} is taken`, async (t) => {
      const { port, release } = await holdPort();
      t.after(release);
      await assertStops(
        { [variable]: port },
        `Port ${port} is taken: stop what is using it, or set ${variable} to another port.`,
      );
    });
  }

  it('when DATABASE_URL is malformed', () =>
    assertStops(
      { DATABASE_URL: 'localhost:5432' },
      'DATABASE_URL must have the form postgres://user:password@host:port/database.',
    ));

  it('when the database is not its own, which even --reset leaves alone', async (t) => {
    const { database, databaseUrl, dataFolder } = await scratch(t);
    await database.query("CREATE TABLE ledger AS SELECT 'precious' AS entry");
    await assertStops(
      { DATABASE_URL: databaseUrl, DEV_DATA_DIR: dataFolder },
      `The database "${new URL(databaseUrl).pathname.slice(1)}" holds data that is not for development: set DATABASE_URL to name a new one.`,
      ['--reset'],
    );
    assert.equal(await database.dump(), 'ledger (precious)\n');
  });
});

describe('the development database', () => {
  it('is created when missing, and keeps its key until a reset', async (t) => {
    const options = await scratch(t);
    await options.database.drop();
    const first = await prepareDatabase(options);
    await first.markSeeded();

    const again = await prepareDatabase(options);
    assert.deepEqual([again.masterKey, again.isSeeded], [first.masterKey, true]);

    const fresh = await prepareDatabase({ ...options, reset: true });
    assert.notEqual(fresh.masterKey, first.masterKey);
    assert.equal(fresh.isSeeded, false);
    assert.equal(existsSync(first.folder), false);
  });

  it('is taken over by another clone only on a reset', async (t) => {
    const options = await scratch(t);
    await prepareDatabase(options);
    const otherClone = { ...options, dataFolder: join(options.dataFolder, 'other') };

    await assert.rejects(
      prepareDatabase(otherClone),
      /belongs to another copy of Alcove: .*--reset/,
    );
    const { folder } = await prepareDatabase({ ...otherClone, reset: true });
    assert.ok(folder.startsWith(otherClone.dataFolder));
  });
});
