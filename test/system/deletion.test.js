import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { marksOf, rowsHolding } from '../../Backend/test/support/traces.js';
import { fileOf } from '../../Frontend/src/utils/itemFiles.js';
import { chatShows, settlesAs, tell } from '../support/chat.js';
import {
  befriend,
  eventually,
  filesHolding,
  samplePath,
  samples,
  worldForSuite,
} from '../support/index.js';

const SHARED = 'The heron came back';
const PRIVATE = 'Only for me';
const SAID = 'Same ridge next weekend?';

const deleteAccount = ({ session, account }) =>
  session.deleteAccount(account.settings.deleteOnServer);

describe('deleting an account', () => {
  const world = worldForSuite();

  it('leaves no trace on the server or its phone, and friends’ phones drop its posts', async () => {
    const [zelda, jonas, lena] = await world.phones('Zelda Quist', 'Jonas', 'Lena');
    const tablet = await world.phone(zelda);
    await befriend(jonas, zelda, lena);
    const avatar = await readFile(samplePath('lake.preview.jpg'), 'base64');
    await zelda.account.settings.profile.edit({ avatar });
    await zelda.account.settings.refresh('address');
    await Promise.all([zelda, tablet].map((phone) => phone.capture([PRIVATE, samples.voice()])));
    const photo = { ...samples.photo(), bytes: Buffer.from('The bytes of her photo') };
    const { serverId } = await zelda.publish([SHARED, photo], [jonas], { link: [jonas] });
    const [message] = await tell(zelda, jonas, SAID);
    await chatShows(jonas, zelda, [SAID]);
    await chatShows(zelda, jonas, [SAID]);
    for (const viewer of [jonas, lena]) {
      const { items } = await viewer.reaches(serverId, 'received');
      await viewer.api.ok.put(`/saved/${serverId}`);
      await viewer.account.media.open(serverId, fileOf(items[1], 'full'));
      assert.notDeepEqual(await viewer.filesHolding(photo.bytes), []);
    }
    assert.notDeepEqual(await filesHolding(world.mediaDir, ''), []);

    await lena.setOnline(false);
    await deleteAccount(zelda);
    assert.equal(zelda.session.state().status, 'signedOut');
    assert.deepEqual(zelda.notices, []);

    const content = [SHARED, SAID, String(photo.bytes)];
    const traces = [...marksOf(world, zelda), ...content, PRIVATE, serverId, message.id];
    for (const trace of traces) assert.deepEqual(await zelda.filesHolding(trace), [], trace);
    assert.deepEqual(await zelda.devices.files.list('accounts'), []);

    // The bare id stays, tied to no one, so that it is never accepted again.
    const tablesHolding = async (needles) =>
      (await rowsHolding(world, needles)).map((row) => row.split(' ')[0]);
    await settlesAs(() => tablesHolding([serverId]), ['used_post_ids']);
    assert.deepEqual(await tablesHolding(traces.filter((trace) => trace !== serverId)), []);
    assert.deepEqual(await world.database.query('SELECT FROM avatars'), []);
    assert.ok(!traces.some((trace) => world.logs.join('').includes(trace)));
    await settlesAs(() => filesHolding(world.mediaDir, ''), []);

    await lena.setOnline(true);
    for (const viewer of [jonas, lena]) {
      for (const list of ['feed', 'saved']) await settlesAs(() => viewer.posts(list), []);
      await settlesAs(() => viewer.filesHolding(photo.bytes), []);
    }
    await chatShows(jonas, zelda, []);

    await eventually(() => tablet.session.state().status === 'signedOut');
    assert.notDeepEqual(await tablet.filesHolding(PRIVATE), [], 'no reply deletes an original');
  });

  it('wipes nothing, and queues nothing, unless the server confirms', async () => {
    const maya = await world.phone('Maya');
    const postId = await maya.capture(PRIVATE);
    await maya.setOnline(false);
    await assert.rejects(deleteAccount(maya), { kind: 'offline' });
    await maya.setOnline(true);
    maya.line.failNext(/DELETE \/users\/me/, 503);
    await assert.rejects(deleteAccount(maya), { kind: 'busy' });

    await maya.restart();
    await maya.sync();
    await maya.reaches(postId, 'private');
    assert.deepEqual(await maya.api.ok.get('/users/me'), maya.user);
  });

  it('leaves the posts to erase by hand when the confirmation is lost', async () => {
    const maya = await world.phone('Maya');
    await maya.capture(PRIVATE);
    maya.line.loseNextReply(/DELETE \/users\/me/);
    await assert.rejects(deleteAccount(maya), { kind: 'offline' });
    await eventually(() => maya.session.state().status === 'signedOut');
    assert.notDeepEqual(await maya.filesHolding(PRIVATE), []);

    await maya.session.localAccounts.erase(maya.id);
    assert.deepEqual(await maya.filesHolding(PRIVATE), []);
  });
});
