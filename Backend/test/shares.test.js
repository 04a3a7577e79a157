import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  assertRefused,
  befriend,
  createLinkedPost,
  createPost,
  heardDuring,
  idsOf,
  postBody,
  postIdsAt,
  share,
  shareBody,
} from './support/index.js';
import { serverForSuite } from './support/suite.js';

const ADD_FRIENDS = `
  WITH made AS (
    INSERT INTO accounts (address_hash, address_wrapped)
    SELECT n, n FROM generate_series(1, $2) n RETURNING id, address_hash AS n
  ), named AS (
    INSERT INTO users (id, username, display_name) SELECT id, 'friend' || n, n FROM made
  ), accepted AS (
    INSERT INTO friendships (id, requester_id, addressee_id, state) SELECT id, $1, id, 'accepted' FROM made
  ), paired AS (
    INSERT INTO friends SELECT $1, id, id FROM made UNION ALL SELECT id, $1, id FROM made
  )
  SELECT id FROM made`;

describe('sharing', () => {
  const server = serverForSuite();

  test('a post with no files is created and shared in one call, or not at all', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    await befriend(ann, ben);
    const send = (member, post, { id = post.id, key = randomUUID() } = {}) =>
      member.post(`/posts/${id}/shares`, { ...shareBody([ben]), post }, { 'idempotency-key': key });

    const post = postBody({ createdAt: '2099-01-01T00:00:00.000Z' });
    const { body } = await send(ann, post, { key: 'first' });
    const [seen] = (await ben.ok.get('/feed')).posts;
    assert.deepEqual([seen.id, seen.createdAt], [post.id, body.createdAt]);
    assert.ok(new Date(body.createdAt) <= new Date());
    assert.deepEqual((await send(ann, post, { key: 'first' })).body, body);
    assert.deepEqual((await send(ann, post)).body, body);

    await assertRefused(send(ben, post), 409, 'post_deleted');
    await assertRefused(send(ann, postBody(), { id: post.id }), 400);
    await assertRefused(send(ann, postBody({ files: 1 })), 409, 'files_missing');
    await ann.ok.delete(`/posts/${post.id}`);
    await assertRefused(send(ann, post), 409, 'post_deleted');
    assert.deepEqual([await postIdsAt(ann, '/posts'), await postIdsAt(ben, '/feed')], [[], []]);
  });

  test('a link reaches one hop, future friends included, and no further', async () => {
    const { friend, hop, post } = await createLinkedPost(server);
    const [later, twoAway] = await server.members('Later', 'TwoAway');
    await Promise.all([befriend(friend, later), befriend(hop, twoAway)]);

    for (const [member, via] of [
      [friend, null],
      [hop, friend.user],
      [later, friend.user],
    ]) {
      const { posts, keys } = await member.ok.get('/feed');
      assert.deepEqual(
        posts.map((seen) => [seen.id, seen.via]),
        [[post.id, via]],
      );
      assert.deepEqual(keys, { [post.id]: post.key });
    }
    assert.deepEqual(await postIdsAt(hop, '/shared-with-me'), []);
    assert.deepEqual(await postIdsAt(twoAway, '/feed'), []);
  });

  test('those who are not friends are skipped, and the owner is told', async () => {
    const [ann, ben, stranger] = await server.members('Ann', 'Ben', 'Stranger');
    await befriend(ann, ben);
    const others = [stranger, ann, { id: randomUUID() }];
    const { shares, skipped } = await share(ann, await createPost(ann), [ben, ben, ...others]);
    assert.deepEqual(
      shares.map(({ user }) => user),
      [ben.user],
    );
    assert.deepEqual(skipped, idsOf(others));
  });

  test('a link is off unless asked for, and switching it keeps the time of the share', async () => {
    const { owner, friend, post } = await createLinkedPost(server);
    const path = `/posts/${post.id}/shares`;
    const [before] = (await owner.ok.get(path)).shares;
    const recipients = [{ userId: friend.id }, { userId: friend.id, extendToFriends: true }];
    assert.equal(before.extendToFriends, true);
    assert.deepEqual((await owner.ok.post(path, { recipients })).shares, [
      { ...before, extendToFriends: false },
    ]);
  });

  test('a recipient is notified; a one-hop viewer only gets a hint; a blocked one nothing', async () => {
    const { owner, friend, hop } = await createLinkedPost(server);
    const blocked = await server.member();
    await befriend(friend, blocked);
    await owner.ok.post('/blocks', { userId: blocked.id });
    const post = await createPost(owner);
    const heard = await heardDuring(server, [owner, friend, hop, blocked], () =>
      share(owner, post, [friend], { link: true }),
    );
    assert.deepEqual(
      heard.map((events) => events.map(({ event }) => event)),
      [['sync.hint'], ['sync.hint', 'notification.new'], ['sync.hint'], []],
    );
  });

  test('links are counted, and closed by post, by person or all at once', async () => {
    const { owner, friend, hop, post } = await createLinkedPost(server);
    const other = await server.member();
    await befriend(owner, other);
    const [second, third] = [await createPost(owner), await createPost(owner)];
    await share(owner, second, [friend], { link: true });
    await share(owner, third, [friend, other], { link: true });
    await friend.ok.delete(`/links?postId=${post.id}`);
    assert.deepEqual(await owner.ok.get('/links'), { posts: 3 });

    for (const [query, posts, seenByHop] of [
      [`?postId=${post.id}`, 2, 2],
      [`?userId=${friend.id}`, 1, 0],
      ['', 0, 0],
    ]) {
      await owner.ok.delete(`/links${query}`);
      assert.deepEqual(await owner.ok.get('/links'), { posts });
      assert.equal((await postIdsAt(hop, '/feed')).length, seenByHop);
    }
    assert.equal((await postIdsAt(friend, '/feed')).length, 3);
  });

  test('one call shares with 1,000 friends', async () => {
    const ann = await server.member();
    const friends = await server.database.query(ADD_FRIENDS, [ann.id, 1000]);
    const { shares, skipped } = await share(ann, await createPost(ann), friends, { link: true });
    assert.deepEqual([shares.length, skipped], [1000, []]);
  });
});
