import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { SEALED_PIECE_BYTES as PIECE } from '@alcove/common/sealedFormat.js';
import { partFile, partsIn } from '../src/backup/layout.js';
import { dumpDatabase } from '../src/backup/postgres.js';
import { saveBackup } from '../src/backup/save.js';
import { createChat, textsOf } from './support/chat.js';
import {
  createClient,
  createPostWithFile,
  createSurroundings,
  eventually,
  share,
  signIn,
  startServer,
} from './support/index.js';
import { beginUpload, rangeHeader, storedParts } from './support/media.js';
import { createScratchBucket, needsS3 } from './support/s3.js';
import { serverForSuite } from './support/suite.js';

const COMMAND = path.join(import.meta.dirname, '../src/backup/command.js');
const skip = Boolean(spawnSync('pg_dump', ['--version']).error) && 'pg_dump is not on the PATH';

describe('backup and restore', { skip }, () => {
  const server = serverForSuite();
  let folder;
  let chat;
  let post;
  let upload;

  const run = ({ env }, ...args) =>
    promisify(execFile)(process.execPath, [COMMAND, ...args], {
      cwd: folder,
      env: { PATH: process.env.PATH, ...env },
    });

  async function restoredFrom(t, backup, env) {
    const beside = await createSurroundings({ MASTER_KEY: server.env.MASTER_KEY, ...env });
    const starting = run(beside, 'restore', backup).then(() => startServer({ beside }));
    t.after(() => starting.then(({ close }) => close()).finally(beside.remove));
    return starting;
  }

  async function assertAllThere({ url }) {
    const [ann, ben] = [chat.ann, chat.ben].map(({ token }) => createClient(url, token));
    assert.deepEqual(textsOf(await chat.history(ben)), ['Keep this']);
    assert.equal((await ben.ok.get('/feed')).keys[post.id], post.key);
    assert.deepEqual(await ben.ok.get(`/media/${post.items[0].mediaKey}`), post.file);
    const { address, bytes } = upload;
    await ann.ok.put(address, bytes.subarray(PIECE), rangeHeader(PIECE, 2 * PIECE, 2 * PIECE));
    assert.ok(bytes.equals(await ann.ok.get(address)));
  }

  before(async () => {
    folder = await fs.mkdtemp(path.join(tmpdir(), 'alcove-backups-'));
    chat = await createChat(server);
    await chat.say(await chat.ann.connect(), 'Keep this');
    post = await createPostWithFile(chat.ann);
    await share(chat.ann, post, [chat.ben]);
    upload = await beginUpload(chat.ann, 2 * PIECE);
    await upload.send(0, PIECE);
    await run(server, 'save', 'monday');
  });
  after(() => fs.rm(folder, { recursive: true }));

  test('a backup made on top of an earlier one restores everything by itself', async (t) => {
    await fs.cp(path.join(folder, 'monday'), path.join(folder, 'earlier'), { recursive: true });
    await createPostWithFile(chat.ann);
    await run(server, 'save', 'tuesday', 'earlier');
    const tuesday = path.join(folder, 'tuesday');
    const links = [];
    for await (const part of partsIn(tuesday)) {
      links.push((await fs.stat(partFile(tuesday, part))).nlink);
    }
    assert.deepEqual(links.sort(), [1, 2, 2]);
    await fs.rm(path.join(folder, 'earlier'), { recursive: true });

    const restored = await restoredFrom(t, 'tuesday');
    await assertAllThere(restored);
    assert.equal((await signIn(restored, chat.ann.email)).id, chat.ann.id);
  });

  test('a post that is deleted during a backup is in it whole, and its files go after', async (t) => {
    const { settings, db, services, tasks } = server.context;
    const doomed = await createPostWithFile(chat.ann);
    let meanwhile;
    async function* read(...range) {
      meanwhile ??= chat.ann.ok.delete(`/posts/${doomed.id}`).then(() => tasks.run('removeMedia'));
      await meanwhile;
      yield* services.storage.read(...range);
    }
    await saveBackup({ settings, db, store: { read } }, path.join(folder, 'busy'));
    await eventually(() => !storedParts(server, doomed).length);

    const ann = createClient((await restoredFrom(t, 'busy')).url, chat.ann.token);
    assert.deepEqual(await ann.ok.get(`/media/${doomed.items[0].mediaKey}`), doomed.file);
  });

  test('a part that is cut short in the earlier backup is copied again', async (t) => {
    const damaged = path.join(folder, 'damaged');
    await fs.cp(path.join(folder, 'monday'), damaged, { recursive: true });
    await fs.truncate(partFile(damaged, (await partsIn(damaged).next()).value), 1);
    await run(server, 'save', 'mended', 'damaged');
    await assertAllThere(await restoredFrom(t, 'mended'));
  });

  test('a restore into the backup’s own media folder is refused, and spares the backup', async (t) => {
    await fs.cp(path.join(folder, 'monday'), path.join(folder, 'only'), { recursive: true });
    const MEDIA_DIR = path.join(folder, 'linked');
    await fs.symlink(path.join(folder, 'only', 'media'), MEDIA_DIR, 'junction');
    const empty = await createSurroundings({ MASTER_KEY: server.env.MASTER_KEY });
    t.after(empty.remove);

    const inPlace = { env: { ...empty.env, MEDIA_DIR } };
    const { stderr } = await run(inPlace, 'restore', 'only').catch((failure) => failure);
    await assertAllThere(await restoredFrom(t, 'only'));
    assert.match(stderr, /^MEDIA_DIR is the backup’s own media folder/);
  });

  test('pg_dump is given a password with a bare or an escaped percent sign', async (t) => {
    const { PATH } = process.env;
    t.after(() => Object.assign(process.env, { PATH }));
    const echo = '#!/bin/sh\necho "$PGPASSWORD" >&2; exit 1';
    await fs.writeFile(path.join(folder, 'pg_dump'), echo, { mode: 0o700 });
    process.env.PATH = folder;
    for (const typed of ['50%off', '50%25off']) {
      const dumping = dumpDatabase(`postgres://alcove:${typed}@localhost/alcove`, '1', 'dump');
      await assert.rejects(dumping, { message: 'pg_dump failed:\n50%off\n' });
    }
  });

  test('a backup moves files from a folder to S3, and back', needsS3, async (t) => {
    const onS3 = await restoredFrom(t, 'monday', (await createScratchBucket()).env);
    await run(onS3, 'save', 'from-s3');
    await assertAllThere(onS3);
    await assertAllThere(await restoredFrom(t, 'from-s3'));
  });

  test('a wrong key, a database in use and a partial backup are refused, changing nothing', async (t) => {
    const empty = await createSurroundings({ MASTER_KEY: server.env.MASTER_KEY });
    t.after(empty.remove);
    const partial = path.join(folder, 'partial');
    await fs.cp(path.join(folder, 'monday'), partial, { recursive: true });
    await fs.rm(partFile(partial, (await partsIn(partial).next()).value));
    const otherKey = { env: { ...empty.env, MASTER_KEY: randomBytes(32).toString('base64') } };

    const refused = (stderr, ...args) => assert.rejects(run(...args), { code: 1, stderr });
    await Promise.all([
      refused(/^MASTER_KEY is key \w+, but this backup needs/, otherKey, 'restore', 'monday'),
      refused(/^The database at DATABASE_URL is not empty/, server, 'restore', 'monday'),
      refused(/^The backup holds \d+ bytes of media/, empty, 'restore', 'partial'),
      refused(/is not a finished backup/, empty, 'restore', 'monday/media'),
      refused(/monday is not empty/, server, 'save', 'monday'),
    ]);
    assert.equal(await empty.database.dump(), '');
    assert.deepEqual(await fs.readdir(empty.mediaDir), []);
  });
});
