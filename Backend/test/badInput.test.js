import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { API_PREFIX, EVENTS } from '@alcove/common/names.js';
import fc from 'fast-check';
import { readEvents, readRoutes } from '../../dev/apiDocs/surface.js';
import {
  assertRefused,
  createClient,
  createLinkedPost,
  postBody,
  signIn,
} from './support/index.js';
import { anyCall, junk, nearly } from './support/junk.js';
import { openPut } from './support/media.js';
import { seeded, serverFor, serverForSuite } from './support/suite.js';

const [routes, events] = [await readRoutes(), await readEvents()];
const apiRoutes = routes.filter(({ path }) => path.startsWith(API_PREFIX));
const withAnyIds = (path) => path.replace(/{\w+}/g, randomUUID());

/** A member who has one of everything, so that nearly right input reaches real rows. */
async function createScene(server) {
  const { owner, friend, hop, post, friendship } = await createLinkedPost(server);
  const thread = await owner.ok.post('/threads', { userId: friend.id });
  const group = await owner.ok.post('/groups', { name: 'Close', memberIds: [friend.id] });
  const token = (await hop.ok.get('/invite')).url.split('/').at(-1);
  const { mediaKey } = post.items[0];
  const idIn = {
    posts: post.id,
    threads: thread.id,
    groups: group.id,
    friendships: friendship,
    users: friend.id,
  };
  const fields = {
    ...postBody(),
    ...{ email: owner.email, code: '123456', username: hop.username, token, inviteToken: token },
    ...{ postId: post.id, threadId: thread.id, userId: friend.id, mediaKey },
  };
  return {
    owner,
    knownTo: ({ path = '' }) => ({
      ids: [owner.id, hop.id, mediaKey, ...Object.values(idIn)],
      fields: { ...fields, id: idIn[/(\w+)\/{id}/.exec(path)?.[1]] },
    }),
    /** A call that happens to be right may sign the member out, unfriend or delete the post. */
    isIntact: async () => (await owner.get(`/posts/${post.id}/shares`)).body.shares?.length > 0,
  };
}

describe('bad input', () => {
  const server = serverForSuite();

  test('every route but a named few needs a token and a profile', async () => {
    const newcomer = await signIn(server, 'newcomer@example.com');
    const beforeOnboarding = ['POST /users', 'POST /auth/sign-out'];
    const open = [];
    for (const { name, method, path } of apiRoutes) {
      if ((await server.anonymous.call(method, withAnyIds(path))).status !== 401) open.push(name);
      else if (!beforeOnboarding.includes(name))
        await assertRefused(newcomer.call(method, withAnyIds(path)), 403);
    }
    assert.deepEqual(open.sort(), [
      'GET /about',
      'GET /openapi.json',
      'POST /auth/sign-in',
      'POST /auth/verify',
    ]);
  });

  test('wrong types, NUL bytes and broken dates, cursors, ids and headers never give a 500', async () => {
    let scene;
    for (const route of apiRoutes) {
      if (!(await scene?.isIntact())) scene = await createScene(server);
      async function send({ url, body, headers }) {
        const bytes = route.name.startsWith('PUT /media') ? Buffer.alloc(1) : undefined;
        const reply = await scene.owner.call(route.method, url, bytes ?? body, headers);
        assert.ok(reply.status < 500, `${route.name} gave ${reply.status}`);
        if (reply.status >= 400) await assertRefused(reply, reply.status);
      }
      const takesInput =
        route.body || route.path.includes('{') || Object.keys(route.query.properties).length;
      const calls = anyCall(route, scene.knownTo(route));
      await fc.assert(fc.asyncProperty(calls, send), seeded(takesInput ? 40 : 3));
    }
  });

  test('nor do they on the pages outside the API', async () => {
    for (const route of routes.filter((each) => !apiRoutes.includes(each))) {
      async function send({ url, headers }) {
        const reply = await fetch(server.url + url, { headers });
        await reply.arrayBuffer();
        assert.ok(reply.status < 500, `${route.name} gave ${reply.status}`);
      }
      await fc.assert(fc.asyncProperty(anyCall(route, { fields: {} }), send), seeded(40));
    }
  });

  test('every route and event is held to its stated limits', async (t) => {
    let member;
    for (const { name, method, path, bytes, perMinute, body } of apiRoutes) {
      if ((await member?.get('/users/me'))?.status !== 200) member = await server.member();
      const { headers } = await member.call(method, withAnyIds(path));
      const allowed = perMinute * server.env.RATE_LIMIT_FACTOR;
      assert.equal(Number(headers.get('x-ratelimit-limit')), allowed, name);
      if (!body) continue;
      const oversized = { 'content-type': 'application/json', 'content-length': bytes + 1 };
      const address = withAnyIds(path).slice(API_PREFIX.length);
      await assertRefused(openPut(server, member, address, oversized, method).reply, 413);
    }

    const factor = 1 / 128;
    const strict = await serverFor(t, { beside: server, env: { RATE_LIMIT_FACTOR: `${factor}` } });
    for (const { name, perMinute, bytes } of events) {
      const socket = await (await strict.member()).connect();
      const refusal = async () => (await socket.emitWithAck(name, {})).error.code;
      for (let n = 0; n < perMinute * factor; n += 1) assert.equal(await refusal(), 'bad_input');
      assert.equal(await refusal(), 'too_fast');
      await assert.rejects(socket.emitWithAck(name, 'x'.repeat(bytes)), /disconnected/);
    }
  });

  test('a body that is broken, of another type or too large is refused in the usual form', async () => {
    const member = await server.member();
    const send = (text, type) =>
      member.post('/groups', Buffer.from(text), { 'content-type': type });
    for (const text of ['{"name": ', '', 'null', '{"name": "a", "__proto__": {"x": 1}}'])
      await assertRefused(send(text, 'application/json'), 400);
    for (const type of ['text/plain', 'application/xml', 'application/x-www-form-urlencoded', ';;'])
      await assertRefused(send('name=a', type), 400);
    await assertRefused(member.post('/mutes', { userId: 'x'.repeat(140_000) }), 413);
    assert.deepEqual(await member.ok.get('/groups'), { groups: [] });
  });

  test('a call with no body may name any usual content type', async () => {
    const member = await server.member();
    for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
      assert.equal(
        (await member.post('/invite/reset', undefined, { 'content-type': type })).status,
        200,
      );
    }
  });

  test('nearly right and unknown socket events are answered, and the socket stays open', async () => {
    const scene = await createScene(server);
    const socket = await scene.owner.connect();
    const outcomes = new Set();
    async function send(event, payload) {
      const { error } = await socket.emitWithAck(event, payload);
      assert.ok(!['internal', 'unavailable'].includes(error?.code), error?.code);
      outcomes.add(`${event} ${error ? 'refused' : 'taken'}`);
    }

    for (const event of events) {
      const payloads = nearly(event.body, scene.knownTo(event));
      await fc.assert(fc.asyncProperty(fc.constant(event.name), payloads, send), seeded(200));
      assert.ok(outcomes.has(`${event.name} taken`) && outcomes.has(`${event.name} refused`));
    }
    outcomes.clear();
    const anyName = fc.constantFrom(...Object.values(EVENTS), 'error', 'constructor');
    await fc.assert(fc.asyncProperty(anyName, junk, send), seeded(200));
    assert.ok([...outcomes].every((outcome) => outcome.endsWith('refused')));
    assert.ok(socket.connected);
  });

  test('a handshake with junk for a token is refused', async () => {
    const connect = (token) =>
      assert.rejects(createClient(server.url, token).connect(), ({ data }) => data.status === 401);
    await fc.assert(fc.asyncProperty(junk, connect), seeded(40));
  });
});
