import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import * as shares from '../src/repositories/shares.js';
import {
  assertRefused,
  befriend,
  createLinkedPost,
  createPost,
  eventually,
  postBody,
  postIdsAt,
  share,
  shareBody,
} from './support/index.js';
import { serverForSuite } from './support/suite.js';

const HEAD_STARTS_MS = [-12, -8, -5, -3, -2, -1, 0, 0, 1, 2, 3, 5, 8, 12];

/** Plays `round(race)` many times. `race` starts two calls a little apart, by a new amount each time. */
async function inManyOrders(round) {
  for (const lead of HEAD_STARTS_MS) {
    await round(async (one, other) => {
      const after = (ms, call) => (ms > 0 ? sleep(ms).then(call) : call());
      const replies = await Promise.all([after(-lead, one), after(lead, other)]);
      for (const { status } of replies) assert.ok(status < 500, `a call gave ${status}`);
      return replies;
    });
  }
}

describe('races', () => {
  const server = serverForSuite();
  const savesOf = (member) =>
    server.database.query('SELECT FROM saves WHERE user_id = $1', [member.id]);

  for (const [name, separate] of Object.entries({
    'a block': (member, other) => member.post('/blocks', { userId: other.id }),
    'an unfriend': (member, _other, friendship) => member.delete(`/friendships/${friendship}`),
  })) {
    test(`a share beside ${name} leaves nothing for a new friendship to revive`, async () => {
      const [ann, ben] = await server.members('Ann', 'Ben');
      const post = await createPost(ann);
      let friendship = await befriend(ann, ben);
      await inManyOrders(async (race) => {
        const [shared] = await race(
          () => ann.post(`/posts/${post.id}/shares`, shareBody([ben])),
          () => separate(ben, ann, friendship),
        );
        assert.equal(shared.status, 200);
        await ben.ok.delete(`/blocks/${ann.id}`);
        friendship = await befriend(ann, ben);
        assert.deepEqual(await postIdsAt(ben, '/feed'), []);
      });
    });
  }

  for (const [name, remove] of Object.entries({
    friendship: 'DELETE FROM friendships WHERE requester_id = $1 OR addressee_id = $1',
    post: 'DELETE FROM posts WHERE owner_id = $1',
  })) {
    test(`the database alone ends a share that was being made as its ${name} went`, async () => {
      const [ann, ben] = await server.members('Ann', 'Ben');
      await befriend(ann, ben);
      const post = await createPost(ann);
      const { query } = server.database;
      const waiting = `SELECT FROM pg_stat_activity WHERE query = $1 AND wait_event_type = 'Lock'`;
      let removing;
      await server.context.db.transaction(async (tx) => {
        const recipients = [{ userId: ben.id, extendToFriends: false }];
        assert.equal((await shares.put(tx, ann.id, post.id, recipients)).length, 1);
        removing = query(remove, [ann.id]);
        await eventually(async () => (await query(waiting, [remove])).length);
      });
      await removing;
      assert.deepEqual(await query('SELECT FROM shares WHERE post_id = $1', [post.id]), []);
    });
  }

  test('a save beside an unshare does not outlast it', async () => {
    const { owner, friend, post } = await createLinkedPost(server);
    await inManyOrders(async (race) => {
      await share(owner, post, [friend]);
      await race(
        () => friend.put(`/saved/${post.id}`),
        () => owner.delete(`/posts/${post.id}/shares/${friend.id}`),
      );
      assert.deepEqual(await savesOf(friend), []);
    });
  });

  test('a save does not outlast two links that end at once', async () => {
    const { owner, friend, hop, post } = await createLinkedPost(server);
    const second = await server.member();
    await befriend(owner, second);
    await inManyOrders(async (race) => {
      const friendship = await befriend(second, hop);
      await share(owner, post, [friend, second], { link: true });
      await hop.ok.put(`/saved/${post.id}`);
      await race(
        () => second.delete(`/friendships/${friendship}`),
        () => owner.delete(`/posts/${post.id}/shares/${friend.id}`),
      );
      assert.deepEqual(await savesOf(hop), []);
    });
  });

  test('two crossing requests make one friendship', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    await inManyOrders(async (race) => {
      const replies = await race(
        () => ann.post('/friendships', { userId: ben.id }),
        () => ben.post('/friendships', { userId: ann.id }),
      );
      assert.deepEqual(replies.map(({ body }) => body.state).sort(), ['accepted', 'pending']);
      const { friends, incoming, outgoing } = await ann.ok.get('/friendships');
      assert.deepEqual([friends.length, incoming, outgoing], [1, [], []]);
      await ben.ok.delete(`/friendships/${friends[0].id}`);
    });
  });

  test('an accept beside a block leaves no friendship', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    await inManyOrders(async (race) => {
      const { id } = await ann.ok.post('/friendships', { userId: ben.id });
      await race(
        () => ben.patch(`/friendships/${id}`, { state: 'accepted' }),
        () => ann.post('/blocks', { userId: ben.id }),
      );
      assert.deepEqual((await ben.ok.get('/friendships')).friends, []);
      await ann.ok.delete(`/blocks/${ben.id}`);
    });
  });

  test('a create beside its cancel leaves no post', async () => {
    const ann = await server.member();
    await inManyOrders(async (race) => {
      const body = postBody();
      await race(
        () => ann.post('/posts', body),
        () => ann.delete(`/posts/${body.id}`),
      );
      await assertRefused(ann.get(`/posts/${body.id}`), 404);
    });
  });

  test('five screenshots at once count as one', async () => {
    const { owner, friend, post } = await createLinkedPost(server);
    const path = `/posts/${post.id}/screenshots`;
    await Promise.all(Array.from({ length: 5 }, () => friend.ok.post(path)));
    assert.equal((await owner.ok.get(path)).screenshots.length, 1);
    const { notifications } = await owner.ok.get('/notifications');
    assert.equal(notifications.filter(({ kind }) => kind === 'screenshot').length, 1);
  });
});
