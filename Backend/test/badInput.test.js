import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { API_PREFIX, EVENTS } from '@alcove/common/names.js';
import fc from 'fast-check';
import { assertRefused, createLinkedPost, postBody, signIn } from './support/index.js';
import { seeded, serverForSuite } from './support/suite.js';

const NO_ID = '00000000-0000-0000-0000-000000000000';
const junk = fc.oneof(
  fc.constantFrom(
    ...[
      '',
      ' ',
      'a\0b',
      'a\ud800b',
      "'; DROP TABLE users; --",
      '{a,b}',
      'x'.repeat(5000),
      `${NO_ID}\0`,
    ],
    ...[
      '2023-02-30T00:00:00.000Z',
      '0000-01-01T00:00:00.000Z',
      '9999-12-31T23:59:59.999-23:59',
      'infinity',
    ],
    ...[
      `2023-13-01T00:00:00.000Z_${NO_ID}`,
      `0000-01-01T00:00:00.000Z_${NO_ID}`,
      `9999-12-31T23:59:59.999Z_${NO_ID}`,
    ],
    ...[null, true, -1, 1.5, 2 ** 31, 1e308, [], [null], {}, { length: 1e9 }, { toString: 1 }],
  ),
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

/** Mostly right, so that one wrong part gets past the others' checks and as deep as it can. */
function nearly(schema, known, name) {
  return fc.oneof(
    { weight: 4, arbitrary: plausible(schema, known, name) },
    { weight: 1, arbitrary: junk },
  );
}

function plausible(schema, known, name) {
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([key, part]) => [
      key,
      nearly(part, known, key),
    ]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  if (schema.items) return fc.array(nearly(schema.items, known, name), { maxLength: 3 });
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.oneof(fc.constantFrom(...known.ids), fc.uuid());
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'integer') return fc.nat(100);
  return name in known.fields ? fc.constant(known.fields[name]) : fc.string();
}

const inUrl = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

function anyCall({ path, parameters = [], requestBody }, known) {
  const partsIn = (place) => {
    const parts = parameters.filter((parameter) => parameter.in === place);
    return plausible(
      {
        properties: Object.fromEntries(parts.map(({ name, schema }) => [name, schema])),
        required: parts.filter(({ required }) => required).map(({ name }) => name),
      },
      known,
    );
  };
  const bodySchema = requestBody?.content['application/json']?.schema;
  return fc
    .tuple(
      partsIn('path'),
      partsIn('query'),
      bodySchema ? nearly(bodySchema, known) : fc.constant(undefined),
    )
    .map(([params, query, body]) => {
      const search = Object.entries(query).map(([name, value]) => `${name}=${inUrl(value)}`);
      return {
        url: `${path.replace(/{(\w+)}/g, (_, name) => inUrl(params[name]))}?${search.join('&')}`,
        body,
      };
    });
}

describe('bad input', () => {
  const server = serverForSuite();

  async function registeredRoutes() {
    const { paths } = await server.anonymous.ok.get('/openapi.json');
    const routes = Object.entries(paths)
      .filter(([path]) => path.startsWith(API_PREFIX))
      .flatMap(([path, methods]) =>
        Object.entries(methods).map(([method, route]) => ({
          ...route,
          path,
          method: method.toUpperCase(),
        })),
      );
    assert.ok(routes.length > 40);
    return routes;
  }

  const withAnyIds = (path) => path.replace(/{\w+}/g, randomUUID());

  test('every route but a named few needs a token and a profile', async () => {
    const newcomer = await signIn(server, 'newcomer@example.com');
    const beforeOnboarding = ['POST /users', 'POST /auth/sign-out'];
    const open = [];
    for (const { method, path } of await registeredRoutes()) {
      const name = `${method} ${path.slice(API_PREFIX.length)}`;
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

  test('wrong types, NUL bytes and broken dates, cursors and ids never give a 500', async () => {
    let scene;
    for (const route of await registeredRoutes()) {
      // A call that happens to be right may sign the member out or delete the post.
      const isIntact = scene && (await scene.owner.get(`/posts/${scene.post.id}`)).status === 200;
      if (!isIntact) scene = await createLinkedPost(server);
      const { owner, friend, hop, post, friendship } = scene;
      const known = {
        ids: [owner.id, friend.id, hop.id, post.id, post.items[0].mediaKey, friendship],
        fields: { ...postBody(), email: owner.email, code: '123456', username: hop.username },
      };

      async function send({ url, body }) {
        const reply = await owner.call(route.method, url, body);
        assert.ok(reply.status < 500, `${route.method} ${route.path} gave ${reply.status}`);
        if (reply.status >= 400) await assertRefused(reply, reply.status);
      }
      const takesInput = route.parameters?.length || route.requestBody;
      await fc.assert(fc.asyncProperty(anyCall(route, known), send), seeded(takesInput ? 60 : 1));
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

  test('junk on the socket is refused, and the socket stays open', async () => {
    const socket = await (await server.member()).connect();
    async function send(event, payload) {
      const { error } = await socket.emitWithAck(event, payload);
      assert.notEqual(error.code, 'internal');
    }
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.values(EVENTS), 'error', 'constructor'),
        junk,
        send,
      ),
      seeded(200),
    );
    assert.ok(socket.connected);
  });
});
