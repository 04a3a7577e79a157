import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { readSettings } from '../src/core/settings.js';
import { createServer } from '../src/server.js';
import {
  assertRefused,
  createClient,
  createPost,
  createSurroundings,
  eventually,
  postIdsAt,
  startServer,
} from './support/index.js';
import { spawnServer } from './support/process.js';
import { serverFor, serverForSuite } from './support/suite.js';

const healthOf = async (url) => (await fetch(`${url}/health`, { method: 'HEAD' })).status;
const isFullHint = ({ topics }) => topics.length === 3;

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

  test('events and a sign-out reach another process, which then stops cleanly', async (t) => {
    const other = runMain(t, server.env);
    const url = await other.listening();
    const [ann, ben] = await server.members('Ann', 'Ben');
    const [annThere, benThere] = await Promise.all(
      [ann, ben].map(({ token }) => createClient(url, token).connect()),
    );

    await ann.ok.post('/friendships', { userId: ben.id });
    assert.deepEqual((await benThere.next('notification.new')).actor, ann.user);
    await ann.ok.post('/auth/sign-out');
    await eventually(() => !annThere.connected);

    const dropped = once(benThere, 'disconnect');
    other.child.kill('SIGTERM');
    assert.equal((await dropped)[0], 'transport close');
    assert.equal((await other.ended).code, 0);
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
