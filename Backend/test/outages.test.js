import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';
import { SEALED_PIECE_BYTES as PIECE } from '@alcove/common/sealedFormat.js';
import { createChat, textsOf } from './support/chat.js';
import {
  assertRefused,
  createPost,
  createSurroundings,
  eventually,
  healthOf,
  isFullHint,
  postBody,
  postIdsAt,
  signIn,
  startServer,
} from './support/index.js';
import { beginUpload, openPut, storedParts } from './support/media.js';
import { openProxy } from './support/proxy.js';

describe('outages', () => {
  let beside;
  let postgres;
  let smtp;
  let server;

  before(async () => {
    beside = await createSurroundings();
    [postgres, smtp] = await Promise.all([beside.database.url, beside.mailbox.url].map(openProxy));
    const env = { DATABASE_URL: postgres.url, SMTP_URL: smtp.url, RATE_LIMIT_FACTOR: '1' };
    server = await startServer({ beside, env });
  });

  after(async () => {
    await server.close();
    await Promise.all([postgres.close(), smtp.close(), beside.remove()]);
  });

  test('PostgreSQL goes in the middle of a write, a chat and an upload, and comes back', async () => {
    const { ann, say, history } = await createChat(server);
    const socket = await ann.connect();
    const post = await createPost(ann);
    const upload = await beginUpload(ann, 100);
    const put = openPut(server, ann, upload.address, { 'content-length': 100 });
    put.request.write(upload.bytes.subarray(0, 50));
    await eventually(() => storedParts(server, upload.post).length);
    await say(socket, 'Before');

    server.context.hooks.on('postDeleted', postgres.cut);
    await assertRefused(ann.delete(`/posts/${post.id}`), 503, 'unavailable');
    put.request.end(upload.bytes.subarray(50));
    await assertRefused(put.reply, 503, 'unavailable');
    assert.equal((await say(socket, 'During', 'resent')).error.code, 'unavailable');
    await assertRefused(server.anonymous.post('/auth/sign-in', { email: ann.email }), 503);
    assert.equal(await healthOf(server.url), 503);

    postgres.mend();
    await socket.next('sync.hint', isFullHint);
    assert.equal(await healthOf(server.url), 200);
    assert.deepEqual(await postIdsAt(ann, '/feed'), [post.id]);
    await say(socket, 'During', 'resent');
    assert.deepEqual(textsOf(await history()), ['Before', 'During']);
    await upload.send(0, 100);
    assert.deepEqual(await ann.ok.get(upload.address), upload.bytes);
    assert.equal(storedParts(server, upload.post).length, 1);
  });

  test('with the mail server down only codes fail, and asking uses up no allowance', async () => {
    const ann = await server.member();
    smtp.cut();
    for (let asked = 0; asked < 11; asked += 1) {
      await assertRefused(server.anonymous.post('/auth/sign-in', { email: ann.email }), 503);
    }
    await ann.ok.get('/feed');
    smtp.mend();
    assert.equal((await signIn(server, ann.email)).id, ann.id);
  });

  test('on a full media disk a part is refused whole, and the upload resumes', async (t) => {
    const ann = await server.member();
    const { post, bytes, address, send, status } = await beginUpload(ann, 2 * PIECE);
    await send(0, PIECE);
    const handle = await fs.open(import.meta.filename);
    await handle.close();
    const noSpace = () => Promise.reject(Object.assign(new Error('Full'), { code: 'ENOSPC' }));

    // A disk can say that it is full at the write, by writing less, or only at the flush.
    for (const [method, fault] of [
      ['writev', noSpace],
      ['writev', async () => ({ bytesWritten: 1 })],
      ['datasync', noSpace],
    ]) {
      const { mock } = t.mock.method(Object.getPrototypeOf(handle), method, fault);
      await assertRefused(send(PIECE, 2 * PIECE), 503, 'unavailable');
      mock.restore();
      assert.deepEqual(await status(), { received: PIECE, complete: false });
      assert.equal(storedParts(server, post).length, 1);
    }
    await send(PIECE, 2 * PIECE);
    assert.ok(bytes.equals(await ann.ok.get(address)));
  });

  test("with the database's disk full writes answer 503, and reads go on", async () => {
    const { ann, say, history } = await createChat(server);
    const socket = await ann.connect();
    const body = postBody();
    const create = () => ann.post('/posts', body, { 'idempotency-key': body.id });
    await beside.database.query(`
      CREATE FUNCTION no_room() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
      CREATE TRIGGER no_room BEFORE INSERT ON posts EXECUTE FUNCTION no_room();
      CREATE TRIGGER no_room BEFORE INSERT ON messages EXECUTE FUNCTION no_room()`);
    await assertRefused(create(), 503, 'unavailable');
    assert.equal((await say(socket, 'Hello', 'resent')).error.code, 'unavailable');
    assert.deepEqual(await history(), []);

    await beside.database.query('DROP FUNCTION no_room CASCADE');
    await Promise.all([create(), say(socket, 'Hello', 'resent')]);
    assert.deepEqual(await postIdsAt(ann, '/feed'), [body.id]);
    assert.deepEqual(textsOf(await history()), ['Hello']);
  });

  const skip = !existsSync('/dev/full') && 'this system has no /dev/full';
  test('a log that cannot be written does not end the process', { skip }, async (t) => {
    const full = await fs.open('/dev/full', 'w');
    t.after(() => full.close());
    const program = `
      import { createLog } from '${new URL('../src/core/log.js', import.meta.url)}';
      createLog('info').info('a line');
      setImmediate(() => console.error('running'));`;
    const { status, stderr } = spawnSync(process.execPath, ['--input-type=module', '-e', program], {
      stdio: ['ignore', full.fd, 'pipe'],
    });
    assert.deepEqual([status, `${stderr}`], [0, 'running\n']);
  });
});
