import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createLocalGateway } from '../../dev/app/push/localGateway.js';
import { settlesAs, tell } from '../support/chat.js';
import { befriend, worldForSuite } from '../support/index.js';

/** Hands the phone the local gateway, as the dev entry does. */
function trayOf(phone, gateway = createLocalGateway(phone.devices)) {
  phone.account.notifications.follow(() => {}, gateway);
  const labels = () =>
    gateway.tray.entries().map(({ kind, isNew }) => (isNew ? `new ${kind}` : kind));
  return { ...gateway.tray, gateway, labels, holds: (...expected) => settlesAs(labels, expected) };
}

describe('notifications', () => {
  const world = worldForSuite();

  async function twoFriends() {
    const [maya, jonas] = await world.phones('Maya', 'Jonas');
    await befriend(maya, jonas);
    return { maya, jonas };
  }

  test('none is missed while offline or closed, and none is raised twice', async () => {
    const { maya, jonas } = await twoFriends();
    const tray = trayOf(maya);
    await tray.holds('new accept');
    await maya.setOnline(false);
    await tell(jonas, maya, 'Hello');
    await maya.setOnline(true);
    await tray.holds('new message', 'new accept');
    await tray.markSeen();

    await maya.restart(() => jonas.publish('That sunset', [maya]));
    await trayOf(maya).holds('new share', 'message', 'accept');
  });

  test('one leaves when its post is taken back, or its message is read', async () => {
    const { maya, jonas } = await twoFriends();
    const tray = trayOf(maya);
    const [unshared, deleted] = [
      await jonas.publish('A', [maya]),
      await jonas.publish('B', [maya]),
    ];
    const [message] = await tell(jonas, maya, 'Hello');
    await tray.holds('new message', 'new share', 'new share', 'new accept');

    await jonas.api.ok.delete(`/posts/${unshared.serverId}/shares/${maya.id}`);
    await tray.holds('new message', 'new share', 'new accept');
    await maya.sync();
    await maya.setOnline(false);
    await jonas.api.ok.delete(`/posts/${deleted.serverId}`);
    await maya.account.chats.markRead(jonas.id, message.sentAt);
    await maya.setOnline(true);
    await tray.holds('new accept');
  });

  test('the next account on the phone sees only its own', async () => {
    const { maya, jonas } = await twoFriends();
    const tray = trayOf(maya);
    await tray.holds('new accept');
    await maya.session.signOut();
    assert.deepEqual(tray.labels(), []);
    await maya.signIn(jonas);
    await trayOf(maya, tray.gateway).holds('new request');
  });

  test('with no gateway, counts still rise and notifications are never fetched', async () => {
    const { maya, jonas } = await twoFriends();
    maya.account.notifications.follow(assert.fail);
    await tell(jonas, maya, 'Hello');
    await settlesAs(maya.account.chats.unreadCount, 1);
    assert.deepEqual([maya.line.calls(/GET \/notifications/), maya.notices], [[], []]);
  });
});
