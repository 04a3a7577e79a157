import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  assertRefused,
  befriend,
  createLinkedPost,
  heardDuring,
  postIdsAt,
  share,
} from './support/index.js';
import { serverForSuite } from './support/suite.js';

const block = (member, other) => member.ok.post('/blocks', { userId: other.id });

/** Each way that access ends: who loses it, and what is done. */
const ENDINGS = {
  'the owner unshares': [
    ['friend', 'hop'],
    ({ owner, post, friend }) => owner.ok.delete(`/posts/${post.id}/shares/${friend.id}`),
  ],
  'the owner deletes': [
    ['friend', 'hop'],
    ({ owner, post }) => owner.ok.delete(`/posts/${post.id}`),
  ],
  'the recipient unfriends the owner': [
    ['friend', 'hop'],
    ({ friend, friendship }) => friend.ok.delete(`/friendships/${friendship}`),
  ],
  'the owner blocks the recipient': [
    ['friend', 'hop'],
    ({ owner, friend }) => block(owner, friend),
  ],
  'the recipient blocks the owner': [
    ['friend', 'hop'],
    ({ owner, friend }) => block(friend, owner),
  ],
  'the link is switched off': [['hop'], ({ owner, post, friend }) => share(owner, post, [friend])],
  'all links are closed': [['hop'], ({ owner }) => owner.ok.delete('/links')],
  'the friend in the middle leaves': [
    ['hop'],
    ({ friend, hopFriendship }) => friend.ok.delete(`/friendships/${hopFriendship}`),
  ],
  'the owner blocks the one-hop viewer': [['hop'], ({ owner, hop }) => block(owner, hop)],
  'the one-hop viewer blocks the owner': [['hop'], ({ owner, hop }) => block(hop, owner)],
};

async function assertGone(member, post) {
  for (const path of [
    `/posts/${post.id}`,
    `/posts/${post.id}/keys`,
    `/media/${post.items[0].mediaKey}`,
  ])
    await assertRefused(member.get(path), 404);
  for (const path of ['/feed', '/saved', '/shared-with-me'])
    assert.deepEqual(await postIdsAt(member, path), []);
  assert.deepEqual(await member.ok.post('/posts/visible', { ids: [post.id] }), { ids: [] });
  const { notifications } = await member.ok.get('/notifications');
  assert.ok(notifications.every(({ postId }) => postId === null));
}

describe('when access ends', () => {
  const server = serverForSuite();

  for (const [name, [roles, end]] of Object.entries(ENDINGS)) {
    test(`because ${name}, post, key, file, save and notification go, and phones are told`, async () => {
      const scene = await createLinkedPost(server);
      const { friend, hop, post } = scene;
      const losers = roles.map((role) => scene[role]);
      for (const member of [friend, hop]) {
        await member.ok.put(`/saved/${post.id}`);
        await member.ok.get(`/media/${post.items[0].mediaKey}`);
      }

      for (const heard of await heardDuring(server, losers, () => end(scene))) {
        assert.ok(heard.some(({ payload }) => payload.topics?.includes('posts')));
      }
      for (const member of losers) await assertGone(member, post);
      const saves = await server.database.query('SELECT user_id FROM saves WHERE post_id = $1', [
        post.id,
      ]);
      assert.deepEqual(saves, losers.includes(friend) ? [] : [{ user_id: friend.id }]);
    });
  }

  test('a block cancels a pending request, and an unblock revives no save', async () => {
    const { owner, hop, post } = await createLinkedPost(server);
    await hop.ok.put(`/saved/${post.id}`);
    await hop.ok.post('/friendships', { userId: owner.id });
    await block(owner, hop);
    await owner.ok.delete(`/blocks/${hop.id}`);
    assert.deepEqual((await hop.ok.get('/friendships')).outgoing, []);
    assert.deepEqual((await owner.ok.get('/friendships')).incoming, []);
    assert.equal((await hop.ok.get(`/posts/${post.id}`)).saved, false);
  });

  test('where a link still shows a post, an unshare keeps the save and an unfriend does not', async () => {
    const { owner, friend, hop, post } = await createLinkedPost(server);
    const friendship = await befriend(owner, hop);
    await share(owner, post, [hop]);
    await hop.ok.put(`/saved/${post.id}`);
    for (const [path, isSaved] of [
      [`/posts/${post.id}/shares/${hop.id}`, true],
      [`/friendships/${friendship}`, false],
    ]) {
      await owner.ok.delete(path);
      const { saved, via } = await hop.ok.get(`/posts/${post.id}`);
      assert.deepEqual([saved, via], [isSaved, friend.user]);
    }
  });
});
