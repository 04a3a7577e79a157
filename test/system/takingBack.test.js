import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import { eventually, samples, worldForSuite } from '../support/index.js';
import { circleIn, diskFull, sees } from '../support/sharing.js';

describe('taking a post back', () => {
  const world = worldForSuite();
  afterEach(() => world.closePhones());

  const cardsOf = async (phone) =>
    (await phone.posts()).map(({ state, serverId }) => [state, serverId]);
  const mediaOf = (phone) => phone.devices.files.list(phone.account.folders.media);

  for (const [kind, item, firstCall] of [
    ['a photo', samples.photo(), /^POST \/posts$/],
    ['a text', 'Second thoughts', /^POST .*\/shares$/],
  ]) {
    test(`${kind} deleted on another phone during its first share is not shared after all`, async () => {
      const { maya, jonas } = await circleIn(world);
      const created = maya.line.holdNextReply(firstCall);
      const post = await maya.publish(item, [jonas], { wait: false });
      await created.reached;
      await maya.setOnline(false);
      await maya.api.ok.delete(`/posts/${post.serverId}`);

      await maya.setOnline(true);
      await maya.reaches(post.id, 'private');
      assert.deepEqual((await jonas.api.ok.get('/feed')).posts, []);
      if (item.bytes) assert.match(maya.notices.at(-1).text, /not shared/);
    });
  }

  test('a text that is cancelled before it could be sent never leaves the phone', async () => {
    const { maya, jonas } = await circleIn(world);
    await maya.setOnline(false);
    const post = await maya.publish('Better not', [jonas], { wait: false });
    await maya.account.sharing.makePrivate(post.id);
    await maya.setOnline(true);
    await maya.reaches(post.id, 'private');
    assert.doesNotMatch(JSON.stringify(maya.line.requests), /manifest|userId/);
    assert.deepEqual(maya.notices, []);
  });

  test('a post shared anew from another phone stops reading Private, and is one card', async () => {
    const { maya, jonas } = await circleIn(world);
    const first = await maya.publish(samples.photo(), [jonas]);
    const tablet = await world.phone(maya);
    await tablet.account.sharing.makePrivate(first.serverId);
    await Promise.all([
      tablet.reaches(first.serverId, 'private'),
      maya.reaches(first.id, 'private'),
    ]);

    const second = await maya.share(first.id, [jonas]);
    await tablet.sync();
    assert.deepEqual(await cardsOf(tablet), [['shared', second.serverId]]);

    // This time it hears of the new share before it hears that the old one has ended.
    await tablet.setOnline(false);
    await maya.account.sharing.makePrivate(first.id);
    await maya.reaches(first.id, 'private');
    const third = await maya.share(first.id, [jonas]);
    for (let n = 0; n < 20; n++) tablet.line.failNext(/visible/, 503);
    await tablet.setOnline(true);
    await tablet.reaches(third.serverId, 'shared');
    tablet.line.clearFaults();
    await tablet.sync();
    assert.deepEqual(await cardsOf(tablet), [['shared', third.serverId]]);
    const [{ file, previewFile }] = (await tablet.posts())[0].items;
    assert.deepEqual((await mediaOf(tablet)).sort(), [file, previewFile].sort());
  });

  test('a post that another phone removed first is not said to be on the server', async () => {
    const { maya, jonas } = await circleIn(world);
    const post = await maya.publish(samples.photo(), [jonas]);
    const tablet = await world.phone(maya);
    await tablet.setOnline(false);
    await tablet.account.sharing.makePrivate(post.serverId);
    await maya.api.ok.delete(`/posts/${post.serverId}`);
    await tablet.setOnline(true);
    await eventually(async () => !(await tablet.posts()).length);
    assert.match(tablet.notices.at(-1).text, /had already left the server/);
  });

  test('its audience loses it at once, though this phone has yet to fetch it', async () => {
    const { maya, jonas, hop } = await circleIn(world);
    const post = await maya.publish(samples.photo(), [jonas], { link: [jonas] });
    await hop.api.ok.put(`/saved/${post.serverId}`, {});
    const tablet = await world.phone(maya);
    const longUpload = tablet.line.holdNextReply(/^PUT \/media/);
    await tablet.publish(samples.video(), [jonas], { wait: false });
    await longUpload.reached;

    await tablet.account.sharing.makePrivate(post.serverId);
    await tablet.account.outbox.flush();
    assert.deepEqual([await sees(jonas, post), await sees(hop, post)], [false, false]);
    assert.deepEqual(await world.database.query('SELECT FROM saves'), []);
    longUpload.release();
    await tablet.reaches(post.serverId, 'private');
  });

  test('files fetched to be kept do not stay behind if the phone cannot record them', async () => {
    const { maya, jonas } = await circleIn(world);
    const post = await maya.publish(samples.photo(), [jonas]);
    const tablet = await world.phone(maya);
    const { files } = tablet.devices;
    const { move } = files;
    const killed = new Promise((resolve) => {
      files.move = async (from, to) => {
        await move(from, to);
        if (to.startsWith(tablet.account.folders.media)) await new Promise(() => resolve());
      };
    });
    await tablet.account.sharing.makePrivate(post.serverId);
    await killed;
    await tablet.restart();
    await tablet.reaches(post.serverId, 'private');
    assert.equal((await mediaOf(tablet)).length, 2);
  });

  test('a server that keeps failing does not make the phone give up an unshare', async (t) => {
    const { maya, jonas } = await circleIn(world);
    const post = await maya.publish('Hello', [jonas]);
    t.mock.method(maya.account.connection, 'retryPause', async () => {});
    for (let n = 0; n < 10; n++) maya.line.failNext(/^DELETE/, 500);
    await maya.account.sharing.unshare({ postId: post.id, userId: jonas.id });
    await eventually(async () => !(await maya.account.db.get('SELECT 1 FROM outbox')));
    assert.equal(await sees(jonas, post), false);
  });

  test('a write that a proxy will never pass does not hold up a block for good', async () => {
    const { maya, jonas } = await circleIn(world);
    const post = await maya.publish('Hello', [jonas]);
    const tooLarge = { response: { status: 413, data: '<h1>Request Entity Too Large</h1>' } };
    maya.account.api.interceptors.request.use((call) =>
      call.url === '/groups' && call.data ? Promise.reject(tooLarge) : call,
    );
    await maya.account.groups.create({ name: 'Family', memberIds: [] });
    await maya.account.people.block(jonas.id);
    await eventually(async () => !(await sees(jonas, post)));
  });

  test('a phone whose disk was full loses the post once there is room', async () => {
    const { maya, jonas } = await circleIn(world);
    const post = await maya.publish('Hello', [jonas]);
    const viewer = await world.phone(jonas);
    const { db } = viewer.account;
    const { write } = db;
    db.write = diskFull;
    await maya.account.sharing.makePrivate(post.id);
    await eventually(() => viewer.notices.length);
    await assert.rejects(viewer.account.sync.run('posts'), { code: 'disk_full' });
    db.write = write;
    await eventually(async () => !(await viewer.account.posts.get(post.serverId)));
  });
});
