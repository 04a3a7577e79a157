import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createMailer } from '../../src/core/mailer.js';
import { readSettings } from '../../src/core/settings.js';
import { createServer } from '../../src/server.js';
import { createClient } from './client.js';
import { createScratchDatabase } from './database.js';
import { startMailbox } from './mailbox.js';
import { createMember } from './members.js';

/** A scratch database, a mailbox and a media folder, and the `env` that points a server at them. */
export async function createSurroundings(overrides) {
  const database = await createScratchDatabase();
  const mailbox = await startMailbox();
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'alcove-media-'));
  return {
    database,
    mailbox,
    mediaDir,
    env: {
      DATABASE_URL: database.url,
      MASTER_KEY: randomBytes(32).toString('base64'),
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Alcove <hello@alcove.example>',
      PUBLIC_URL: 'https://alcove.example',
      MEDIA_DIR: mediaDir,
      PORT: '0',
      RATE_LIMIT_FACTOR: '1000',
      ...overrides,
    },
    remove: () =>
      Promise.all([
        database.drop(),
        mailbox.close(),
        rm(mediaDir, { recursive: true, force: true }),
      ]),
  };
}

/**
 * The real server on a free port, in this process. `parts` go to `createServer`.
 * `beside` is another server, or surroundings, whose database, mailbox and media it shares.
 */
export async function startServer({ env, beside, ...parts } = {}) {
  const surroundings = beside ?? (await createSurroundings(env));
  const settings = readSettings({ ...surroundings.env, ...env });
  const logs = [];
  const logStream = {
    write(line) {
      logs.push(line);
      if (process.env.SHOW_SERVER_LOG) process.stderr.write(line);
    },
  };
  const server = createServer({ settings, mailer: createMailer(settings), logStream, ...parts });

  async function close() {
    await server.close();
    if (!beside) await surroundings.remove();
  }

  const url = await server.listen().catch(async (error) => {
    await close();
    throw error;
  });
  const member = (name) => createMember({ url, mailbox: surroundings.mailbox }, name);

  return {
    ...surroundings,
    url,
    logs,
    context: server.context,
    anonymous: createClient(url),
    member,
    members: (...names) => Promise.all(names.map(member)),
    close,
  };
}
