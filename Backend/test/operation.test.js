import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { CHECK_MS } from '../src/core/gaps.js';
import { readSettings } from '../src/core/settings.js';
import { createServer } from '../src/server.js';
import { createChat } from './support/chat.js';
import {
  assertRefused,
  createClient,
  createPost,
  createSurroundings,
  eventually,
  healthOf,
  isFullHint,
  postIdsAt,
  startServer,
} from './support/index.js';
import { beginUpload, openPut, storedParts } from './support/media.js';
import { spawnNpmStart, spawnServer } from './support/process.js';
import { serverFor, serverForSuite } from './support/suite.js';

function runMain(t, env) {
  const main = spawnServer(env);
  t.after(main.kill);
  return main;
}

describe('operation', () => {
  const server = serverForSuite();

  test('a missing or malformed setting is named, and its value is not shown', () => {
    for (const name of ['DATABASE_URL', 'MASTER_KEY', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL']) {
      assert.throws(() => readSettings({ ...server.env, [name]: ' ' }), {
        message: `${name} is required.`,
      });
    }
    for (const [name, value] of Object.entries({
      DATABASE_URL: 'mysql://secret',
      MASTER_KEY: randomBytes(31).toString('base64'),
      SMTP_URL: 'mail.example',
      MAIL_FROM: 'Alcove',
      PUBLIC_URL: 'http://alcove.example',
      PORT: '80a',
      TRUST_PROXY: 'maybe',
      RATE_LIMIT_FACTOR: '-1',
    })) {
      assert.throws(
        () => readSettings({ ...server.env, [name]: value }),
        ({ message }) => message.startsWith(`${name} must`) && !message.includes(value),
      );
    }
  });

  test('the server refuses to start with the wrong master key, database or port', async (t) => {
    for (const [name, value] of Object.entries({
      MASTER_KEY: randomBytes(32).toString('base64'),
      DATABASE_URL: Object.assign(new URL(server.database.url), { pathname: '/alcove_absent' })
        .href,
      PORT: new URL(server.url).port,
    })) {
      const { code, output } = await runMain(t, { ...server.env, [name]: value }).ended;
      assert.equal(code, 1);
      assert.match(output, new RegExp(`cannot start\\.\\n.*${name}`));
    }
  });

  test('SIGTERM to npm start drops sockets, lets an upload finish and ends cleanly', async (t) => {
    const npm = spawnNpmStart(server.env);
    t.after(npm.kill);
    const url = await npm.listening();
    const ann = await server.member();
    const socket = await createClient(url, ann.token).connect();
    const { post, address, bytes } = await beginUpload(ann, 100);
    const { request, reply } = openPut({ url }, ann, address, { 'content-length': 100 });
    request.write(bytes.subarray(0, 50));
    await eventually(() => storedParts(server, post).length);

    const dropped = once(socket, 'disconnect');
    npm.child.kill('SIGTERM');
    await eventually(() => !socket.connected);
    assert.equal((await dropped)[0], 'transport close');
    // A service manager signals npm and the server alike, so the server hears it twice.
    npm.signalAll('SIGTERM');
    request.end(bytes.subarray(50));
    assert.equal((await reply).status, 200);
    assert.equal((await npm.ended).code, 0);
    assert.deepEqual(await ann.ok.get(address), bytes);
  });

  test('a shutdown lets a write in progress finish and be announced', async () => {
    const closing = await startServer({ beside: server });
    const ann = await server.member();
    const post = await createPost(ann);
    const socket = await ann.connect();
    let closed;
    closing.context.hooks.on('postDeleted', async () => {
      closed = closing.close();
      await eventually(() =>
        healthOf(closing.url).then(
          () => false,
          () => true,
        ),
      );
    });
    assert.equal(
      (await createClient(closing.url, ann.token).delete(`/posts/${post.id}`)).status,
      204,
    );
    await closed;
    assert.deepEqual(await socket.next('sync.hint', (hint) => !isFullHint(hint)), {
      topics: ['posts'],
    });
  });

  test('a message that is stored during a shutdown still reaches its recipient', async () => {
    const closing = await startServer({ beside: server });
    const { ann, ben, threadId } = await createChat(server);
    const anns = await createClient(closing.url, ann.token).connect();
    const bens = await ben.connect();
    let closed;
    await server.context.db.transaction(async (tx) => {
      await tx.run('SELECT FROM threads WHERE id = $1 FOR UPDATE', [threadId]);
      anns.emit('message.send', { id: 'last', threadId, text: 'Just in time' });
      await eventually(() =>
        tx.run('SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))'),
      );
      closed = closing.close();
      await sleep(300);
    });
    await closed;
    assert.equal((await bens.next('message.new')).text, 'Just in time');
  });

  test('a command with no port still reaches phones', async () => {
    const ann = await server.member();
    const socket = await ann.connect();
    const command = createServer({
      settings: readSettings({ ...server.env, LOG_LEVEL: 'silent' }),
    });
    const { db, events } = await command.open();
    events.disconnect(db, [ann.id]);
    await command.close();
    await eventually(() => !socket.connected);
  });

  test('a process that ends in good order sends no phone looking again', async (t) => {
    const own = await serverFor(t);
    const socket = await (await own.member()).connect();
    const leaving = await startServer({ beside: own });
    // One that vanishes without a word does, and its hint shows that a check has just been made.
    await own.database.query(
      `SELECT set_config('application_name', 'alcove listener', false), pg_sleep($1)`,
      [(1.5 * CHECK_MS) / 1000],
    );
    await socket.next('sync.hint', isFullHint);
    await leaving.close();
    await sleep(1.2 * CHECK_MS);
    assert.deepEqual(socket.heard, []);
  });

  test('a lone process publishes nothing, and starts as soon as it has company', async (t) => {
    const own = await serverFor(t);
    const ann = await own.member();
    await createPost(ann);
    await sleep(200);
    const other = await startServer({ beside: own });
    const socket = await createClient(other.url, ann.token).connect();
    await createPost(ann);
    await socket.next('sync.hint');
    const published = await own.database.query('SELECT id FROM socket_io_attachments');
    await other.close();
    assert.equal(published.length, 1);
  });

  test('processes that start together on an empty database all come up', async () => {
    const beside = await createSurroundings();
    const servers = await Promise.all([1, 2, 3].map(() => startServer({ beside })));
    const statuses = await Promise.all(servers.map(({ url }) => healthOf(url)));
    await Promise.all(servers.map(({ close }) => close()));
    await beside.remove();
    assert.deepEqual(statuses, [200, 200, 200]);
  });

  test('with PostgreSQL down the answer is 503, and the server recovers by itself', async (t) => {
    const own = await serverFor(t);
    const ann = await own.member();
    const post = await createPost(ann);
    const socket = await ann.connect();
    own.context.hooks.on('postDeleted', () => own.database.setReachable(false));

    for (let outage = 0; outage < 2; outage += 1) {
      await assertRefused(ann.delete(`/posts/${post.id}`), 503, 'unavailable');
      await assertRefused(ann.get('/feed'), 503);
      await assert.rejects(ann.connect(), ({ data }) => data.status === 503);
      assert.equal(await healthOf(own.url), 503);

      await own.database.setReachable(true);
      await socket.next('sync.hint', isFullHint);
      assert.equal(await healthOf(own.url), 200);
      assert.deepEqual(await postIdsAt(ann, '/feed'), [post.id]);
    }
  });

  test('a browser on another origin may call, and may read a refusal', async () => {
    const origin = 'http://localhost:8081';
    const { status, headers } = await server.anonymous.call('OPTIONS', '/users/me', undefined, {
      origin,
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'authorization,idempotency-key',
    });
    assert.equal(status, 204);
    assert.match(headers.get('access-control-allow-methods'), /PATCH/);
    assert.match(headers.get('access-control-allow-headers'), /idempotency-key/);
    const refused = await server.anonymous.get('/feed', { origin });
    assert.equal(refused.headers.get('access-control-allow-origin'), '*');
    assert.equal(refused.headers.get('cache-control'), 'no-store');
  });
});
