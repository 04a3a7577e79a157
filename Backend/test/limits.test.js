import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertRefused, statusesOf } from './support/index.js';
import { serverFor, serverForSuite } from './support/suite.js';

const countAllowed = async (count, call) =>
  (await statusesOf(Array.from({ length: count }, (_, index) => call(index)))).filter(
    (status) => status !== 429,
  ).length;

describe('rate limits', () => {
  const server = serverForSuite({ env: { RATE_LIMIT_FACTOR: '1' } });

  test('a limit holds for one member and one route, not for their whole network', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    const lookUp = (member) => member.get(`/users/lookup?username=${ben.username}`);
    assert.equal(await countAllowed(65, () => lookUp(ann)), 60);
    const refused = await lookUp(ann);
    await assertRefused(refused, 429, 'too_fast');
    assert.ok(refused.headers.has('retry-after'));
    assert.deepEqual(await statusesOf([lookUp(ben), ann.get('/feed')]), [200, 200]);
  });

  test('an address gets ten codes an hour, across server processes', async (t) => {
    const servers = [server, await serverFor(t, { beside: server })];
    const email = 'flooded@example.com';
    assert.equal(
      await countAllowed(14, (index) =>
        servers[index % 2].anonymous.post('/auth/sign-in', { email }),
      ),
      10,
    );
    assert.equal(server.mailbox.messages.filter(({ to }) => to === email).length, 10);
  });

  test('someone who was turned down cannot keep asking', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    for (let round = 0; round < 5; round += 1) {
      const { id } = await ann.ok.post('/friendships', { userId: ben.id });
      await ben.ok.patch(`/friendships/${id}`, { state: 'declined' });
    }
    await assertRefused(ann.post('/friendships', { userId: ben.id }), 429, 'asked_too_often');
    assert.equal((await ben.post('/friendships', { userId: ann.id })).status, 200);
  });

  test('X-Forwarded-For counts only behind a trusted proxy, and only its last entry', async (t) => {
    for (const [TRUST_PROXY, forwarded, allowed] of [
      ['', (index) => `192.0.2.${index}`, 3],
      ['true', (index) => `192.0.2.${index}`, 6],
      ['true', (index) => `192.0.2.${index}, 198.51.100.1`, 3],
    ]) {
      const { anonymous } = await serverFor(t, {
        beside: server,
        env: { TRUST_PROXY, RATE_LIMIT_FACTOR: '0.002' },
      });
      assert.equal(
        await countAllowed(6, (index) =>
          anonymous.get('/about', { 'x-forwarded-for': forwarded(index) }),
        ),
        allowed,
      );
    }
  });
});
