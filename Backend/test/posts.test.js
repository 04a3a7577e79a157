import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { cursorAt } from '@alcove/common/cursor.js';
import { LIMITS } from '@alcove/common/limits.js';
import {
  assertRefused,
  befriend,
  createLinkedPost,
  createPost,
  idsOf,
  postBody,
  postIdsAt,
  readAllPages,
  share,
  shareBody,
} from './support/index.js';
import { serverForSuite } from './support/suite.js';

const base64Of = (size) => randomBytes(size).toString('base64');

describe('posts', () => {
  const server = serverForSuite();

  test('a post keeps its capture time, and sending it again changes nothing', async () => {
    const ann = await server.member();
    const body = postBody({ createdAt: '2020-05-01T12:00:00.5+02:00' });
    const post = await ann.ok.post('/posts', body);
    assert.deepEqual(post, {
      id: body.id,
      owner: ann.user,
      createdAt: '2020-05-01T10:00:00.500Z',
      items: [],
      manifest: body.manifest,
      saved: false,
      via: null,
      lastScreenshotAt: null,
    });
    assert.deepEqual(await ann.ok.post('/posts', postBody({ id: body.id, key: body.key })), post);
    await assertRefused(ann.post('/posts', postBody({ id: body.id })), 409, 'post_exists');
    for (const path of ['/feed', '/posts']) {
      assert.deepEqual(await ann.ok.get(path), {
        posts: [post],
        keys: { [post.id]: body.key },
        next: null,
      });
    }
  });

  test('a clock that is a year fast does not pin a post to the top', async () => {
    const ann = await server.member();
    const { createdAt } = await createPost(ann, {
      createdAt: new Date(Date.now() + 365 * 86_400_000).toISOString(),
    });
    const [{ now }] = await server.database.query('SELECT now()');
    assert.ok(createdAt <= now.toISOString());
  });

  test('keys, manifests and file lists have limits', async () => {
    const ann = await server.member();
    const largest = postBody({
      files: LIMITS.filesPerPost,
      manifest: base64Of(LIMITS.manifestBytes),
    });
    assert.deepEqual((await ann.ok.post('/posts', largest)).items, largest.items);
    for (const fields of [
      { key: base64Of(31) },
      { manifest: base64Of(LIMITS.manifestBytes + 1) },
      { files: LIMITS.filesPerPost + 1 },
      { items: Array(2).fill({ mediaKey: randomUUID() }) },
      { createdAt: '2023-02-30T00:00:00Z' },
      { createdAt: '0000-01-01T00:00:00Z' },
    ])
      await assertRefused(ann.post('/posts', postBody(fields)), 400);

    const other = await server.member();
    const borrowing = postBody({ items: largest.items.slice(0, 1) });
    await assertRefused(other.post('/posts', borrowing), 409, 'media_key_taken');
    await assertRefused(other.get(`/posts/${borrowing.id}`), 404);
  });

  test('a post with files still to come is in no list and cannot be shared', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    await befriend(ann, ben);
    const post = await createPost(ann, { files: 2 });
    await assertRefused(
      ann.post(`/posts/${post.id}/shares`, shareBody([ben])),
      409,
      'files_missing',
    );
    await assertRefused(ben.get(`/posts/${post.id}`), 404);
    for (const path of ['/feed', '/posts']) assert.deepEqual(await postIdsAt(ann, path), []);
  });

  test('a deleted id is never accepted again, from anyone', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    const { id, key } = await createPost(ann);
    await ann.ok.delete(`/posts/${id}`);
    for (const member of [ann, ben])
      await assertRefused(member.post('/posts', postBody({ id, key })), 409, 'post_deleted');
  });

  test('a delete that overtakes its create bars that member alone', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    const body = postBody();
    const cancel = () =>
      ann.delete(`/posts/${body.id}`, undefined, { 'idempotency-key': 'cancel' });
    await assertRefused(cancel(), 404);
    await assertRefused(cancel(), 404);
    await assertRefused(ann.post('/posts', body), 409, 'post_deleted');
    assert.equal((await ben.post('/posts', body)).status, 200);
  });

  test('what is not allowed looks exactly like what does not exist', async () => {
    const { owner, friend, hop, post } = await createLinkedPost(server);
    const unchosen = await server.member();
    await befriend(owner, unchosen);
    const ownersCalls = [
      ['GET', '/posts/ID/shares'],
      ['POST', '/posts/ID/shares', shareBody([friend, hop])],
      ['DELETE', `/posts/ID/shares/${friend.id}`],
      ['GET', '/posts/ID/screenshots'],
      ['DELETE', '/posts/ID'],
    ];
    const viewersCalls = [
      ['GET', '/posts/ID'],
      ['GET', '/posts/ID/keys'],
      ['PUT', '/saved/ID'],
      ['POST', '/posts/ID/screenshots'],
    ];

    for (const [member, calls] of [
      [friend, ownersCalls],
      [hop, ownersCalls],
      [unchosen, [...ownersCalls, ...viewersCalls]],
    ]) {
      for (const [method, path, body] of calls) {
        const refusalFor = (id) =>
          assertRefused(member.call(method, path.replace('ID', id), body), 404);
        assert.deepEqual(await refusalFor(post.id), await refusalFor(randomUUID()));
      }
    }
    assert.deepEqual((await hop.ok.get(`/posts/${post.id}`)).via, friend.user);
  });

  test('each list pages by its own time, and a cursor can be made from any row', async () => {
    const [ann, ben, cat] = await server.members('Ann', 'Ben', 'Cat');
    await Promise.all([befriend(ann, ben), befriend(cat, ben)]);
    const recent = await createPost(ann, { createdAt: '2024-01-01T00:00:00.000Z' });
    const old = await createPost(ann, { createdAt: '2020-01-01T00:00:00.000Z' });
    const between = await createPost(cat, { createdAt: '2022-01-01T00:00:00.000Z' });
    for (const [owner, post] of [
      [ann, recent],
      [cat, between],
      [ann, old],
    ])
      await share(owner, post, [ben]);
    for (const post of [old, recent, between, old]) await ben.ok.put(`/saved/${post.id}`);

    for (const [path, time, expected] of [
      ['/feed?limit=2', 'createdAt', [recent, between, old]],
      ['/saved?limit=2', 'savedAt', [between, recent, old]],
      ['/shared-with-me?limit=2', 'sharedAt', [old, between, recent]],
      [`/shared-with-me?limit=1&ownerId=${ann.id}`, 'sharedAt', [old, recent]],
    ]) {
      const [first, ...rest] = await readAllPages(ben, path, 'posts');
      assert.deepEqual(idsOf([first, ...rest]), idsOf(expected), path);
      assert.deepEqual(
        await postIdsAt(ben, `${path}&cursor=${cursorAt(first[time], first.id)}`),
        idsOf(rest),
      );
    }
    for (const query of ['limit=0', 'limit=101', 'cursor=yesterday'])
      await assertRefused(ben.get(`/feed?${query}`), 400);
  });
});
