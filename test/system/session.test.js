import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import { befriend, eventually, samples, worldForSuite } from '../support/index.js';
import { circleIn, diskFull, sees } from '../support/sharing.js';

describe('the session', () => {
  const world = worldForSuite();
  afterEach(() => world.closePhones());

  const statusOf = (phone) => phone.session.state().status;
  const textsOf = async (phone) => (await phone.posts()).map((post) => post.items[0].text);

  test('a 401 keeps private posts and drops what came from others', async () => {
    const [maya, jonas] = await world.phones('Maya', 'Jonas Weber');
    await befriend(maya, jonas);
    await maya.capture('Mine alone');
    await maya.reaches((await jonas.publish('Lent to Maya', [maya])).serverId, 'received');
    await maya.api.ok.post('/auth/sign-out');
    await eventually(() => statusOf(maya) === 'signedOut');
    assert.deepEqual(await maya.filesHolding('Lent to Maya'), []);
    assert.deepEqual(await maya.filesHolding('Jonas Weber'), []);
    await maya.signIn();
    assert.deepEqual(await textsOf(maya), ['Lent to Maya', 'Mine alone']);
  });

  test('another account sees no late reply and sends no queued share of the first', async () => {
    const [phone, jonas] = await world.phones('Maya', 'Jonas');
    const maya = { ...phone };
    await befriend(phone, jonas);
    const lateFeed = phone.line.holdNextReply(/^GET \/feed/);
    await jonas.publish('For Maya', [phone]);
    const upload = phone.line.holdNextReply(/^POST \/posts$/);
    const queued = await phone.publish(samples.photo(), [jonas], { wait: false });
    await Promise.all([lateFeed.reached, upload.reached]);

    await phone.session.signOut();
    await phone.signIn(world.person('Other'));
    lateFeed.release();
    upload.release();
    await phone.sync();
    assert.deepEqual(await phone.posts(), []);
    assert.deepEqual(phone.line.calls(/media|shares/), []);

    await phone.session.signOut();
    await phone.signIn(maya);
    assert.equal((await jonas.reaches(queued.serverId, 'received')).owner.id, maya.id);
  });

  test('sign-out names the unshare it could not send, and the token still ends', async () => {
    const maya = await world.phone('Maya');
    const jonas = await world.member('Jonas');
    await befriend(maya, jonas);
    const post = await maya.publish('Hello', [jonas]);
    await maya.setOnline(false);
    await maya.account.sharing.unshare({ postId: post.id, userId: jonas.id });
    await maya.restart();
    assert.deepEqual(await maya.session.signOut(), { unsent: ['Stop sharing a post with Jonas'] });
    assert.equal(statusOf(maya), 'ready');

    await maya.session.signOut({ force: true });
    await maya.setOnline(true);
    await maya.restart();
    await eventually(async () => (await maya.api.get('/users/me')).status === 401);
    await maya.signIn();
    assert.equal((await jonas.api.get(`/posts/${post.serverId}`)).status, 404);
  });

  test(
    'sign-out does not wait out a pause before it sends an unshare',
    { timeout: 20_000 },
    async (t) => {
      const { maya, jonas } = await circleIn(world);
      const post = await maya.publish('Hello', [jonas]);
      const pause = t.mock.method(
        maya.account.connection,
        'retryPause',
        () => new Promise(() => {}),
      );
      maya.line.failNext(/^DELETE/, 503);
      await maya.account.sharing.unshare({ postId: post.id, userId: jonas.id });
      await eventually(() => pause.mock.callCount());
      assert.deepEqual(await maya.session.signOut(), { unsent: [] });
      assert.equal(await sees(jonas, post), false);
    },
  );

  test('a sign-out on a full disk is not undone by the next start', async () => {
    const maya = await world.phone('Maya');
    maya.devices.settings.remove = diskFull;
    await maya.session.signOut();
    await maya.restart();
    assert.equal(statusOf(maya), 'signedOut');
    await eventually(async () => (await maya.api.get('/users/me')).status === 401);
  });

  test('a token that outlived its database or its install is dropped', async () => {
    const losses = [
      ({ devices, id }) => devices.database.remove(`alcove-${id}.db`),
      ({ devices }) => devices.settings.remove('signedIn'),
    ];
    for (const lose of losses) {
      const maya = await world.phone('Maya');
      await maya.restart(() => lose(maya));
      assert.equal(statusOf(maya), 'signedOut');
      await eventually(async () => (await maya.api.get('/users/me')).status === 401);
    }
  });

  test('a keychain that cannot be read costs neither posts nor the session', async () => {
    let locked = false;
    function prepare({ secrets }) {
      if (locked) secrets.get = () => Promise.reject(new Error('The keychain is locked'));
    }
    const maya = await world.phone('Maya', { prepare });
    await maya.capture('Mine alone');
    await maya.restart(() => (locked = true));
    assert.equal(statusOf(maya), 'signedOut');
    await maya.restart(() => (locked = false));
    assert.deepEqual(await textsOf(maya), ['Mine alone']);
  });

  test('a database from a newer release is refused and left whole', async () => {
    const maya = await world.phone('Maya');
    await maya.capture('Mine alone');
    await maya.account.db.write([], (tx) => tx.run('PRAGMA user_version = 9999'));
    await maya.restart();
    assert.match(maya.session.state().problem, /Update the app/);
    assert.equal((await maya.filesHolding('Mine alone')).length, 1);
  });

  test('a late reply to one member’s onboarding does not displace the next member', async () => {
    const phone = await world.phone(null);
    const { email, ...profile } = world.person('Maya');
    await phone.session.requestCode({ email });
    await phone.session.verify({ email, code: world.mailbox.codeFor(email) });
    const reply = phone.line.holdNextReply(/^POST \/users/);
    const onboarding = phone.session.createProfile(profile);
    await reply.reached;
    await phone.session.signOut();
    await phone.signIn(world.person('Other'));
    reply.release();
    await onboarding;
    assert.equal(phone.session.state().user.displayName, 'Other');
  });

  test('an account that could not be noted at sign-in opens, and is listed later', async () => {
    const phone = await world.phone(null);
    const { settings } = phone.devices;
    const { set } = settings;
    settings.set = (key, value) => (key === 'accounts' ? diskFull() : set(key, value));
    await phone.signIn(world.person('Maya'));
    await phone.restart();
    const { id, username } = phone;
    assert.deepEqual(await phone.session.localAccounts.list(), [{ id, username }]);
  });

  test('onboarding whose reply was lost completes on the next try', async () => {
    const phone = await world.phone(null);
    const person = world.person('Maya');
    phone.line.loseNextReply(/^POST \/users/);
    await assert.rejects(phone.signIn(person), { kind: 'offline' });
    await phone.restart();
    await phone.session.createProfile({ username: person.username, displayName: 'Maya' });
    assert.equal(phone.session.state().user.username, person.username);
  });
});
