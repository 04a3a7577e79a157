import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  assertRefused,
  befriend,
  createLinkedPost,
  createPost,
  heardDuring,
  readAllPages,
  share,
} from './support/index.js';
import { serverForSuite } from './support/suite.js';

const notificationsOf = (member) => readAllPages(member, '/notifications?limit=2', 'notifications');
const kindsOf = async (member) => (await notificationsOf(member)).map(({ kind }) => kind);
const payloadsOf = (heard, name) =>
  heard.filter(({ event }) => event === name).map(({ payload }) => payload);
const screenshot = (member, post) => member.ok.post(`/posts/${post.id}/screenshots`);

describe('notifications', () => {
  const server = serverForSuite();

  test('each cause notifies once, and what is stored is what was announced', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    const [annsPost, bensPost] = [await createPost(ann), await createPost(ben)];
    const [heard] = await heardDuring(server, [ben], async () => {
      const id = await befriend(ann, ben);
      await ben.ok.patch(`/friendships/${id}`, { state: 'accepted' });
      for (const link of [false, false, true]) await share(ann, annsPost, [ben], { link });
      await share(ben, bensPost, [ann]);
      await screenshot(ann, bensPost);
    });

    const stored = await notificationsOf(ben);
    assert.deepEqual(stored, payloadsOf(heard, 'notification.new').reverse());
    assert.deepEqual(
      stored.map(({ kind, actor, postId }) => [kind, actor, postId]),
      [
        ['screenshot', ann.user, bensPost.id],
        ['share', ann.user, annsPost.id],
        ['request', ann.user, null],
      ],
    );
    assert.deepEqual(await kindsOf(ann), ['share', 'accept']);
  });

  test('a toggle silences its kind and no other', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    const allOn = { request: true, accept: true, share: true, message: true, screenshot: true };
    assert.deepEqual(await ben.ok.get('/notification-settings'), allOn);
    await ben.ok.patch('/notification-settings', { share: false, request: false });
    assert.deepEqual(await ben.ok.patch('/notification-settings', { request: true }), {
      ...allOn,
      share: false,
    });
    await assertRefused(ben.patch('/notification-settings', { reminders: true }), 400);

    await befriend(ann, ben);
    await share(ann, await createPost(ann), [ben]);
    await ben.ok.patch('/notification-settings', allOn);
    assert.deepEqual(await kindsOf(ben), ['request']);
  });

  test('a mute silences everything from that person', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    await ben.ok.post('/mutes', { userId: ann.id });
    const post = await createPost(ben);
    const [heard] = await heardDuring(server, [ben], async () => {
      await befriend(ann, ben);
      await share(ann, await createPost(ann), [ben]);
      await share(ben, post, [ann]);
      await screenshot(ann, post);
    });
    assert.ok(heard.every(({ event }) => event === 'sync.hint'));
    assert.deepEqual(await kindsOf(ben), []);
    assert.equal((await ben.ok.get(`/posts/${post.id}/screenshots`)).screenshots.length, 1);
  });

  test('a screenshot alerts the owner once for each viewer in ten minutes', async () => {
    const { owner, friend, hop, post } = await createLinkedPost(server);
    const age = (minutes) =>
      server.database.query('UPDATE screenshots SET at = at - make_interval(mins => $1)', [
        minutes,
      ]);
    const [heard] = await heardDuring(server, [owner], async () => {
      for (const member of [owner, friend, hop, friend]) await screenshot(member, post);
      await age(9);
      await screenshot(friend, post);
      await age(1);
      await screenshot(hop, post);
    });

    const alerts = payloadsOf(heard, 'screenshot.new');
    assert.deepEqual(
      alerts.map(({ viewer }) => viewer),
      [friend.user, hop.user, hop.user],
    );
    const { screenshots } = await owner.ok.get(`/posts/${post.id}/screenshots`);
    assert.deepEqual({ postId: post.id, ...screenshots[0] }, alerts.at(-1));
    assert.equal((await owner.ok.get('/feed')).posts[0].lastScreenshotAt, screenshots[0].at);
    assert.ok(!('lastScreenshotAt' in (await friend.ok.get(`/posts/${post.id}`))));
  });

  test('blocking the owner does not take a screenshot back, but deleting the post does', async () => {
    const { owner, friend, post } = await createLinkedPost(server);
    await screenshot(friend, post);
    await friend.ok.post('/blocks', { userId: owner.id });
    assert.deepEqual(await kindsOf(owner), ['screenshot']);
    assert.deepEqual(await kindsOf(friend), ['accept']);
    await owner.ok.delete(`/posts/${post.id}`);
    assert.deepEqual(await kindsOf(owner), []);
  });
});
