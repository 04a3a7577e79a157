import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import { eventually, worldForSuite } from '../support/index.js';
import { audienceOf, circleIn, sees } from '../support/sharing.js';

describe('what an owner is shown of an audience', () => {
  const world = worldForSuite();
  afterEach(() => world.closePhones());

  /** The server acts on the call, and the phone goes offline before it hears. */
  async function landUnheard(phone, pattern, write) {
    const reply = phone.line.holdNextReply(pattern);
    await write();
    await reply.reached;
    await phone.setOnline(false);
  }

  test('someone unfriended or blocked offline is listed until the server has heard', async () => {
    const { maya, jonas, priya } = await circleIn(world);
    const post = await maya.publish('Hello', [jonas, priya], { link: [jonas] });
    await maya.setOnline(false);
    await maya.account.people.unfriend(jonas.id);
    await maya.account.people.block(priya.id);
    assert.deepEqual(await audienceOf(maya, post), ['Jonas (removing)', 'Priya (removing)']);
    assert.equal(await maya.account.sharing.linkedPostCount(), 0);

    await maya.setOnline(true);
    await maya.account.outbox.flush();
    assert.deepEqual(await audienceOf(maya, post), []);
  });

  test('someone whose share may have landed is listed until their removal has', async () => {
    const removals = [
      ({ sharing }, postId, userId) => sharing.unshare({ postId, userId }),
      ({ people }, _postId, userId) => people.block(userId),
    ];
    for (const remove of removals) {
      const { maya, jonas, priya } = await circleIn(world);
      const post = await maya.publish('Hello', [jonas]);
      await landUnheard(maya, /^POST .*shares/, () =>
        maya.share(post.id, [priya], { wait: false }),
      );
      await remove(maya.account, post.id, priya.id);
      assert.ok(await sees(priya, post));
      assert.deepEqual(await audienceOf(maya, post), ['Jonas', 'Priya (removing)']);
    }
  });

  test('a late answer to an unshare does not hide someone added back on another phone', async () => {
    const { maya, jonas, priya } = await circleIn(world);
    const post = await maya.publish('Hello', [jonas, priya]);
    const reply = maya.line.holdNextReply(/^DELETE .*shares/);
    await maya.account.sharing.unshare({ postId: post.id, userId: priya.id });
    await reply.reached;
    await maya.api.ok.post(`/posts/${post.serverId}/shares`, {
      recipients: [{ userId: priya.id }, { userId: jonas.id, extendToFriends: true }],
    });
    await eventually(async () => (await audienceOf(maya, post)).includes('Jonas (link)'));
    await maya.account.sync.run('posts');
    maya.line.clearLog();
    await audienceOf(maya, post);
    await eventually(() => maya.line.calls(/^GET .*shares/)[0]?.status);
    await maya.account.api.get('/users/me');

    reply.release();
    await maya.account.outbox.flush();
    await eventually(async () => (await audienceOf(maya, post)).includes('Priya'));
  });

  test('an audience that could not be fetched is asked for again', async () => {
    const { maya, jonas } = await circleIn(world);
    const { serverId } = await maya.publish('Hello', [jonas]);
    const tablet = await world.phone(maya);
    tablet.line.failNext(/^GET .*shares/, 503);
    await eventually(async () => (await tablet.account.sharing.audience(serverId)).known);
  });
});
