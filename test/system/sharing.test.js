import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import { eventually, samples, worldForSuite } from '../support/index.js';
import { circleIn, sees } from '../support/sharing.js';

describe('sharing a post', () => {
  const world = worldForSuite();
  afterEach(() => world.closePhones());

  const circle = () => circleIn(world);
  const sharesSent = (phone) =>
    phone.line.calls(/^POST .*\/shares/).flatMap(({ body }) => JSON.parse(body).recipients);

  async function bytesOf(phone, postId) {
    const [{ file, size }] = (await phone.account.posts.get(postId)).items;
    return Buffer.from(
      await phone.devices.files.read(`${phone.account.folders.media}/${file}`, 0, size),
    );
  }

  test('the audience is read when the upload ends: a link switched off stays off', async () => {
    const { maya, jonas, priya, hop } = await circle();
    const upload = maya.line.holdNextReply(/^PUT \/media/);
    const { id } = await maya.publish(samples.photo(), [jonas, priya], {
      link: [jonas],
      wait: false,
    });
    await upload.reached;
    await maya.share(id, [jonas], { wait: false });
    await maya.account.sharing.unshare({ postId: id, userId: priya.id });
    await maya.account.outbox.flush();
    upload.release();

    const post = await maya.reaches(id, 'shared');
    assert.deepEqual(sharesSent(maya), [{ userId: jonas.id, extendToFriends: false }]);
    assert.deepEqual(await Promise.all([jonas, priya, hop].map((who) => sees(who, post))), [
      true,
      false,
      false,
    ]);
  });

  test('someone added and then blocked while offline is never sent the post', async () => {
    const { maya, jonas, priya } = await circle();
    const post = await maya.publish('Hello', [jonas]);
    await maya.setOnline(false);
    await maya.share(post.id, [priya], { wait: false });
    await maya.account.people.block(priya.id);
    await maya.restart();
    await maya.setOnline(true);
    await eventually(async () => (await maya.api.ok.get('/blocks')).users.length);
    assert.deepEqual(sharesSent(maya), [{ userId: jonas.id, extendToFriends: false }]);
  });

  test('the last of several offline edits wins', async () => {
    const { maya, jonas, priya, hop } = await circle();
    const post = await maya.publish('Hello', [jonas, priya], { link: [jonas] });
    await maya.setOnline(false);
    await maya.account.sharing.unshare({ postId: post.id, userId: jonas.id });
    await maya.share(post.id, [jonas], { link: [jonas], wait: false });
    await maya.share(post.id, [jonas], { wait: false });
    await maya.account.sharing.unshare({ postId: post.id, userId: priya.id });
    const { recipients } = await maya.account.sharing.audience(post.id);
    assert.deepEqual(
      recipients.map((each) => [each.user.id, each.extendToFriends, each.pending, each.removing]),
      [
        [jonas.id, false, true, false],
        [priya.id, false, true, true],
      ],
    );
    await maya.setOnline(true);
    await maya.sync();
    assert.deepEqual(await Promise.all([jonas, priya, hop].map((who) => sees(who, post))), [
      true,
      false,
      false,
    ]);
  });

  test('switching off a link never brings back someone removed on another phone', async () => {
    const { maya, jonas } = await circle();
    const post = await maya.publish('Hello', [jonas], { link: [jonas] });
    await maya.setOnline(false);
    await maya.api.ok.delete(`/posts/${post.serverId}/shares/${jonas.id}`);
    await maya.share(post.id, [jonas], { wait: false });
    await maya.setOnline(true);
    await maya.sync();
    assert.equal(await sees(jonas, post), false);
  });

  test('a share that was delayed on its way cannot land after the unshare', async () => {
    const { maya, jonas, priya } = await circle();
    const post = await maya.publish('Hello', [jonas]);
    maya.line.clearLog();
    maya.line.failNext(/^POST .*\/shares/);
    await maya.share(post.id, [priya], { wait: false });
    const { path, body, headers } = await eventually(() =>
      maya.line.requests.find(({ status }) => status === 0),
    );
    await maya.account.sharing.unshare({ postId: post.id, userId: priya.id });
    await eventually(() => maya.line.calls(/^DELETE/)[0]?.status);
    await maya.api.post(path, JSON.parse(body), { 'idempotency-key': headers['idempotency-key'] });
    assert.equal(await sees(priya, post), false);
  });

  test('a refusal fails the post with its reason, and Retry shares it', async () => {
    const { maya, jonas } = await circle();
    for (const call of [/^POST \/posts$/, /^PUT \/media/, /^POST .*\/shares/]) {
      maya.line.failNext(call, 403);
      const { id } = await maya.publish(samples.photo(), [jonas], { wait: false });
      assert.equal((await maya.reaches(id, 'failed')).error, 'The test refused this call.');
      await maya.account.sharing.retry(id);
      assert.ok(await sees(jonas, await maya.reaches(id, 'shared')));
    }
  });

  test('a text that cannot be sealed fails, and does not hold up an unshare', async () => {
    const { maya, jonas } = await circle();
    const earlier = await maya.publish('Earlier', [jonas]);
    const { drafts, sharing } = maya.account;
    await drafts.setText({ id: crypto.randomUUID(), text: 'Odd', bgColor: 'no colour' });
    const { id } = await maya.share(await drafts.save(), [jonas], { wait: false });
    await sharing.unshare({ postId: earlier.id, userId: jonas.id });
    assert.match((await maya.reaches(id, 'failed')).error, /can’t be shared/);
    await eventually(async () => !(await sees(jonas, earlier)));
  });

  test('a recipient who is no longer a friend is skipped, and the owner is told', async () => {
    const { maya, jonas, hop } = await circle();
    const post = await maya.publish('Hello', [jonas, hop]);
    assert.equal(await sees(hop, post), false);
    assert.match(maya.notices.at(-1).text, /no longer a friend/);
  });

  test('a cancelled first share reads Private only once the server confirms', async () => {
    const { maya, jonas } = await circle();
    const upload = maya.line.holdNextReply(/^PUT \/media/);
    const first = await maya.publish(samples.photo(), [jonas], { wait: false });
    const { key } = await maya.account.posts.record(first.id);
    await upload.reached;
    await maya.setOnline(false);
    await maya.account.sharing.makePrivate(first.id);
    assert.equal((await maya.account.posts.get(first.id)).state, 'withdrawing');
    await maya.setOnline(true);
    await maya.reaches(first.id, 'private');
    assert.deepEqual(sharesSent(maya), []);
    assert.equal(await sees(maya, first), false);

    const second = await maya.share(first.id, [jonas]);
    assert.notEqual(second.serverId, first.serverId);
    assert.notEqual((await maya.account.posts.record(first.id)).key, key);
    assert.ok(await sees(jonas, second));
  });

  test('made private on a second phone, a post stays whole on both', async () => {
    const { maya, jonas } = await circle();
    const post = await maya.publish(samples.photo(), [jonas]);
    const tablet = await world.phone(maya);
    await tablet.account.sharing.makePrivate(post.serverId);
    await tablet.reaches(post.serverId, 'private');
    await maya.reaches(post.id, 'private');
    assert.equal(await sees(jonas, post), false);
    assert.deepEqual(await bytesOf(tablet, post.serverId), await bytesOf(maya, post.id));
  });

  test('deleting removes the server’s copy, then the row and the files', async () => {
    const { maya, jonas } = await circle();
    const post = await maya.publish(samples.photo(), [jonas]);
    await maya.account.sharing.remove(post.id);
    await eventually(
      async () => !(await maya.devices.files.list(maya.account.folders.media)).length,
    );
    assert.deepEqual(await maya.posts(), []);
    assert.equal(await sees(jonas, post), false);
  });

  test('a post from a phone whose clock is a year fast does not stick to the top', async () => {
    const { maya, jonas } = await circle();
    const createdAt = new Date(Date.now() + 365 * 86_400_000).toISOString();
    const early = await maya.publish('From the future', [jonas], { createdAt });
    const later = await maya.publish('Now', [jonas]);
    assert.deepEqual(
      (await maya.posts()).map(({ id }) => id),
      [later.id, early.id],
    );
    assert.equal((await jonas.api.ok.get('/feed')).posts[0].id, later.serverId);
  });

  test('a screenshot taken offline marks the post until its owner opens it', async () => {
    const { maya, jonas } = await circle();
    const post = await maya.publish('Hello', [jonas]);
    const viewer = await world.phone(jonas);
    await viewer.setOnline(false);
    await viewer.account.screenshots.report([post.serverId]);
    await viewer.account.screenshots.report([post.serverId]);
    await viewer.setOnline(true);
    await eventually(async () => (await maya.account.posts.get(post.id)).screenshotUnseen);
    await maya.account.posts.open(post.id);
    await maya.sync();
    assert.equal((await maya.account.posts.get(post.id)).screenshotUnseen, false);
    assert.equal(viewer.line.calls(/screenshots/).length, 1);
  });
});
