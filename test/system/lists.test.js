import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, describe, test } from 'node:test';
import { createPost, share } from '../../Backend/test/support/index.js';
import { fileOf } from '../../Frontend/src/utils/itemFiles.js';
import { befriend, eventually, samples, worldForSuite } from '../support/index.js';

const FEED = { list: 'feed' };
const daysAgo = (days) => new Date(Date.UTC(2025, 0, 1) - days * 86_400_000).toISOString();
const idsOf = (posts) => posts.map((post) => post.serverId ?? post.id);

describe('lists of posts', () => {
  const world = worldForSuite();
  afterEach(() => world.closePhones());

  async function pair() {
    const [maya, jonas] = await world.phones('Maya', 'Jonas');
    await befriend(maya, jonas);
    return { maya, jonas };
  }

  async function sendRaw(owner, recipient, createdAt) {
    const post = await createPost(owner.api, { createdAt });
    await share(owner.api, post, [recipient]);
    return post;
  }

  async function scrollToEnd({ account: { lists } }, name = FEED) {
    while ((await lists.read(name)).hasMore) await lists.loadMore(name);
    return (await lists.read(name)).posts;
  }

  test('a list that the server has failed to give says so, and does not pass for empty', async () => {
    const maya = await world.phone('Maya');
    await maya.sync();
    const saved = () => maya.account.lists.read({ list: 'saved' });
    for (let n = 0; n < 20; n++) maya.line.failNext(/^GET \/saved/, 503);
    const failed = await eventually(async () => (await saved()).failure && saved());
    assert.deepEqual([failed.settled, failed.failure.kind], [false, 'busy']);

    maya.line.clearFaults();
    await maya.account.lists.refresh({ list: 'saved' });
    assert.deepEqual(await saved(), { posts: [], hasMore: false, settled: true, failure: null });
  });

  test('the feed merges private and received posts by time, then id, across pages', async () => {
    const [sender, member] = await world.members('Maya', 'Jonas');
    await befriend(sender, member);
    const expected = [];
    for (let n = 0; n < 95; n++) expected.push(await sendRaw(sender, member, daysAgo(n % 40)));
    const jonas = await world.phone(member);
    for (const createdAt of [0, 7, 20, 39, 500].map(daysAgo)) {
      expected.push({ createdAt, id: await jonas.capture('Mine', { createdAt }) });
    }
    const inOrder = () =>
      idsOf(expected.toSorted((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1)));
    assert.deepEqual(idsOf(await scrollToEnd(jonas)), inOrder());

    // A month-old post shared today is fetched when the reader comes back to its place.
    await jonas.account.lists.reach({ ...FEED, postId: inOrder()[0] });
    const late = await sendRaw(sender, member, daysAgo(30.5));
    expected.push(late);
    await jonas.sync();
    await jonas.account.lists.reach({ ...FEED, postId: inOrder()[inOrder().indexOf(late.id) - 1] });
    assert.deepEqual(idsOf(await jonas.posts()), inOrder());
    assert.equal((await scrollToEnd(jonas, { list: 'sharedWithMe' }))[0].id, late.id);
  });

  test('a private post is never the place that a page is asked from', async () => {
    const [sender, member] = await world.members('Maya', 'Jonas');
    await befriend(sender, member);
    for (let n = 0; n < 35; n++) await sendRaw(sender, member, daysAgo(n));
    const jonas = await world.phone(member);
    const ids = [];
    for (let n = 0; n < 20; n++)
      ids.push(await jonas.capture('Mine', { createdAt: daysAgo(50 + n) }));
    await scrollToEnd(jonas);
    const late = await sendRaw(sender, member, daysAgo(65.5));
    await jonas.account.lists.reach({ ...FEED, postId: ids.at(-1) });
    await jonas.sync();

    assert.deepEqual(
      jonas.line.calls(new RegExp(ids.join('|'))).map(({ call }) => call),
      [],
    );
    assert.ok(idsOf(await jonas.posts()).includes(late.id));
  });

  test('a new post does not wait until a long history has been checked', async () => {
    const { maya, jonas } = await pair();
    await jonas.sync();
    await jonas.account.db.write([], (tx) =>
      tx.run(
        `INSERT INTO posts (id, server_id, owner_id, created_at, state, original)
         SELECT value, value, ?, ?, 'received', 0 FROM json_each(?)`,
        [maya.id, daysAgo(1), JSON.stringify(Array.from({ length: 3500 }, () => randomUUID()))],
      ),
    );
    const checks = [1, 2, 3].map(() => jonas.line.holdNextReply(/visible/));
    const post = await maya.publish('Hello', [jonas]);
    await Promise.all(checks.map(({ reached }) => reached));
    await jonas.reaches(post.serverId, 'received');
    for (const check of checks) check.release();
  });

  test('a list that could not be fetched is asked for again', async () => {
    const { maya, jonas } = await pair();
    const { serverId } = await maya.publish('Hello', [jonas]);
    await jonas.api.ok.post('/mutes', { userId: maya.id });
    const tablet = await world.phone(jonas);
    tablet.line.failNext(/^GET \/shared-with-me/, 503);
    await eventually(async () => idsOf(await tablet.posts('sharedWithMe')).includes(serverId));
  });

  test('a post unshared while its viewer was offline leaves no row, key, file or preview', async () => {
    const { maya, jonas } = await pair();
    const post = await maya.publish(samples.photo(), [jonas]);
    const { items } = await jonas.reaches(post.serverId, 'received');
    await jonas.account.media.open(post.serverId, fileOf(items[0], 'preview'));
    await jonas.account.media.open(post.serverId, fileOf(items[0], 'full'));
    await jonas.account.posts.setSaved({ postId: post.serverId, saved: true });
    await jonas.sync();
    const { key } = await jonas.account.posts.record(post.serverId);
    assert.equal((await jonas.filesHolding(key)).length, 1);
    assert.equal((await jonas.filesHolding('JFIF')).length, 2);

    await jonas.setOnline(false);
    await maya.api.ok.delete(`/posts/${post.serverId}/shares/${jonas.id}`);
    jonas.line.failNext(/visible/, 503);
    await jonas.setOnline(true);
    await eventually(async () => !(await jonas.filesHolding('JFIF')).length);
    assert.deepEqual(await jonas.filesHolding(key), []);
    assert.deepEqual(await jonas.posts('saved'), []);
  });

  test('an unshare reaches a phone whose network blocks sockets', async () => {
    const { maya, jonas } = await pair();
    const post = await maya.publish('Hello', [jonas]);
    await jonas.reaches(post.serverId, 'received');
    jonas.line.blockSockets();
    await jonas.restart(jonas.line.clearLog);
    await eventually(() => jonas.line.calls(/visible/)[0]?.status);
    await maya.api.ok.delete(`/posts/${post.serverId}/shares/${jonas.id}`);
    await eventually(async () => !(await jonas.account.posts.get(post.serverId)));
    assert.deepEqual(await jonas.posts(), []);
  });

  test('a page that was read before an unshare does not bring the post back', async () => {
    const { maya, jonas } = await pair();
    await jonas.setOnline(false);
    const post = await maya.publish('Hello', [jonas]);
    const page = jonas.line.holdNextReply(/^GET \/feed/);
    await jonas.setOnline(true);
    await page.reached;
    jonas.line.clearLog();
    await maya.api.ok.delete(`/posts/${post.serverId}/shares/${jonas.id}`);
    await eventually(() => jonas.line.frames.some(({ event }) => event === 'sync.hint'));
    page.release();
    await eventually(() =>
      jonas.line.calls(/visible/).some(({ body }) => body.includes(post.serverId)),
    );
    await eventually(async () => !(await jonas.account.posts.get(post.serverId)));
  });

  test('a save shows as pending, reaches the other phone, and is undone if refused', async () => {
    const { maya, jonas } = await pair();
    const { serverId: postId } = await maya.publish('Hello', [jonas]);
    const tablet = await world.phone(jonas);
    await jonas.reaches(postId, 'received');
    await jonas.setOnline(false);
    await jonas.account.posts.setSaved({ postId, saved: true });
    assert.equal((await jonas.posts('saved'))[0].savePending, true);
    await jonas.setOnline(true);
    await eventually(async () => (await tablet.posts('saved')).length);

    jonas.line.failNext(/^DELETE \/saved/, 403);
    await jonas.account.posts.setSaved({ postId, saved: false });
    await jonas.sync();
    assert.deepEqual(idsOf(await jonas.posts('saved')), [postId]);
    assert.match(jonas.notices.at(-1).text, /Remove a post from Saved.*refused this call/);
  });

  test('a post saved while another transaction is open outlives that transaction’s failure', async () => {
    const maya = await world.phone('Maya');
    let saving;
    const failing = maya.account.db.write([], async (tx) => {
      saving = maya.capture('Keep me');
      for (let n = 0; n < 20; n++) await tx.run('DELETE FROM posts');
      throw new Error('The sync failed');
    });
    await assert.rejects(failing, /sync failed/);
    const id = await saving;
    await maya.restart();
    assert.deepEqual(idsOf(await maya.posts()), [id]);
  });
});
