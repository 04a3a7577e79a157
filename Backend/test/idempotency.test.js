import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  assertRefused,
  befriend,
  createPost,
  postBody,
  postIdsAt,
  shareBody,
} from './support/index.js';
import { serverForSuite } from './support/suite.js';

const keyed = (key) => ({ 'idempotency-key': key });
const makeGroup = (member, name = 'Family') => member.post('/groups', { name }, keyed('group'));
const groupCount = async (member) => (await member.ok.get('/groups')).groups.length;

describe('Idempotency-Key', () => {
  const server = serverForSuite();

  test('a share replayed after an unshare stays unshared, even a year on', async () => {
    const [ann, ben, stranger] = await server.members('Ann', 'Ben', 'Stranger');
    await befriend(ann, ben);
    const path = `/posts/${(await createPost(ann)).id}/shares`;
    await ann.ok.post(path, shareBody([ben, stranger]), keyed('share'));
    await ann.ok.delete(`${path}/${ben.id}`);
    await server.database.query(
      `UPDATE idempotency_keys SET created_at = now() - interval '1 year'`,
    );
    await server.context.tasks.run('expireRecords');
    assert.deepEqual(await ann.ok.post(path, shareBody([stranger, ben]), keyed('share')), {
      shares: [],
      skipped: [stranger.id],
    });
    assert.deepEqual(await postIdsAt(ben, '/feed'), []);
  });

  test('calls that would be refused a second time get their first answer', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    const post = postBody();
    for (const [method, path, body] of [
      ['POST', '/friendships', { userId: ben.id }],
      ['POST', '/posts', post],
      ['DELETE', `/posts/${post.id}`],
      ['POST', '/invite/reset'],
    ]) {
      const first = await ann.call(method, path, body, keyed(path));
      const second = await ann.call(method, path, body, keyed(path));
      assert.ok(first.status < 300);
      assert.deepEqual([second.status, second.body], [first.status, first.body]);
    }
    assert.deepEqual(await ann.ok.post('/posts', post, keyed('/posts')), { id: post.id });
    assert.deepEqual(await postIdsAt(ann, '/feed'), []);
  });

  test('five copies at once make one change, and a key belongs to one member', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    const replies = await Promise.all(
      [ann, ann, ann, ann, ann, ben].map((member) => makeGroup(member)),
    );
    assert.equal(new Set(replies.map(({ body }) => body.id)).size, 2);
    assert.deepEqual([await groupCount(ann), await groupCount(ben)], [1, 1]);
  });

  test('a refused write leaves its key free, and a used key fits no other route', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    await assertRefused(ann.post('/mutes', { userId: ann.id }, keyed('one')), 400);
    await ann.ok.post('/mutes', { userId: ben.id }, keyed('one'));
    assert.deepEqual(await ann.ok.get('/mutes'), { users: [ben.user] });
    await assertRefused(
      ann.post('/blocks', { userId: ben.id }, keyed('one')),
      409,
      'idempotency_key_reused',
    );
    await assertRefused(ann.post('/blocks', { userId: ben.id }, keyed('k'.repeat(201))), 400);
  });

  test('a key is kept for 30 days', async () => {
    const ann = await server.member();
    await makeGroup(ann);
    for (const [days, count] of [
      [29, 1],
      [31, 2],
    ]) {
      await server.database.query(
        'UPDATE idempotency_keys SET created_at = now() - make_interval(days => $1)',
        [days],
      );
      await server.context.tasks.run('expireRecords');
      await makeGroup(ann);
      assert.equal(await groupCount(ann), count);
    }
  });
});
