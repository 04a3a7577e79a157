import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { describe, it } from 'node:test';
import { operate } from '../../Backend/test/support/operator.js';
import { settlesAs } from '../support/chat.js';
import { befriend, eventually, samples, worldForSuite } from '../support/index.js';

const switchedOff = async ({ account }) =>
  (await account.settings.read('toggles')).filter(({ on }) => !on);

describe('settings and reports', () => {
  const world = worldForSuite();

  it('keeps offline edits through a restart, and merges them with another phone’s', async () => {
    const maya = await world.phone('Maya');
    const tablet = await world.phone(maya);
    await maya.setOnline(false);
    await maya.account.settings.profile.edit({ displayName: '  Maya\nLindqvist ' });
    await maya.account.settings.toggles.set({ kind: 'share', on: false });
    await tablet.account.settings.toggles.set({ kind: 'message', on: false });
    await maya.restart();
    assert.deepEqual(await maya.account.settings.profile.unsent(), {
      displayName: 'Maya Lindqvist',
    });
    assert.deepEqual(await switchedOff(maya), [{ kind: 'share', on: false, pending: true }]);

    await maya.setOnline(true);
    const merged = ['share', 'message'].map((kind) => ({ kind, on: false }));
    for (const phone of [maya, tablet]) {
      await settlesAs(() => switchedOff(phone), merged);
      await settlesAs(() => phone.account.me().displayName, 'Maya Lindqvist');
    }
    assert.equal(await maya.account.settings.profile.unsent(), null);
  });

  it('undoes an edit that the server refuses, and says why', async () => {
    const { account, notices } = await world.phone('Maya');
    await assert.rejects(account.settings.profile.edit({ displayName: ' ' }), /Enter a name/);
    await account.settings.profile.edit({ avatar: randomBytes(30).toString('base64') });
    await eventually(() => notices.some(({ text }) => /must be a JPEG/.test(text)));
    assert.equal(await account.settings.profile.unsent(), null);
    assert.equal(account.me().avatarUrl, null);
  });

  it('signs a lost phone out, which keeps its private posts but not the address', async () => {
    const maya = await world.phone('Maya');
    const lost = await world.phone(maya);
    await lost.capture('Only on the lost phone');
    await lost.account.settings.refresh('address');
    assert.deepEqual(await lost.account.settings.read('address'), { email: maya.email });

    const { settings } = maya.account;
    await settings.refresh('devices');
    const [own, other] = await settings.read('devices');
    await maya.setOnline(false);
    await settings.devices.signOut(other);
    assert.deepEqual(await settings.read('devices'), [own, { ...other, pending: true }]);
    assert.deepEqual(await maya.session.signOut(), { unsent: [`Sign out ${other.name}`] });

    await maya.setOnline(true);
    await settlesAs(() => settings.read('devices'), [own]);
    await eventually(() => lost.session.state().status === 'signedOut');
    assert.deepEqual(await lost.filesHolding(maya.email), []);
    assert.notDeepEqual(await lost.filesHolding('Only on the lost phone'), []);
  });

  it('carries a queued report to the operator, who opens the post and removes it', async (t) => {
    const [maya, jonas, priya] = await world.phones('Maya', 'Jonas', 'Priya');
    await befriend(jonas, maya, priya);
    const bytes = randomBytes(600_000);
    const items = ['Unkind \x1b[2J words', { ...samples.video(), bytes }];
    const { id: originalId, serverId: postId } = await jonas.publish(items, [maya, priya]);
    await Promise.all([maya, priya].map((phone) => phone.reaches(postId, 'received')));

    await maya.setOnline(false);
    await maya.account.reports.send({
      userId: jonas.id,
      postId,
      reason: 'harassment',
      note: 'Again',
    });
    await maya.account.people.block(jonas.id);
    assert.deepEqual(await maya.account.reports.describeWaiting(), ['Report a post by Jonas']);
    await maya.setOnline(true);
    await settlesAs(maya.account.reports.describeWaiting, []);

    const { stdout } = await operate(world, 'open', '1');
    const [file] = /(?<=^ {2}).*2\.mp4$/m.exec(stdout);
    t.after(() => rm(dirname(file), { recursive: true }));
    assert.ok(stdout.includes('  | Again\n') && stdout.includes('  | Unkind \\u{1b}[2J words\n'));
    assert.ok(bytes.equals(await readFile(file)));

    assert.equal((await operate(world, 'remove', '1')).code, 0);
    await settlesAs(() => priya.posts(), []);
    await jonas.reaches(originalId, 'private');
    assert.equal((await operate(world, 'reports')).stdout, 'No open reports.\n');
  });
});
