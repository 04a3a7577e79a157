import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { exportLocalAccount } from '../../Frontend/src/services/archive/signedOut.js';
import { contentsOf, exportFrom, footprintOf, importInto, onDisk } from '../support/archive.js';
import { befriend, eventually, samples, worldForSuite } from '../support/index.js';
import { unzip } from '../support/zip.js';

const statesOf = async (phone) => (await phone.posts('mine')).map(({ state }) => state);
const longVideo = () => ({ ...samples.video(), bytes: randomBytes(3_000_000) });

function cancelHalfway() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: (done) => done > 0.5 && controller.abort() };
}

describe('changing phones', () => {
  const world = worldForSuite();

  async function withFriend() {
    const [maya, jonas] = await Promise.all([world.phone('Maya'), world.member('Jonas')]);
    await befriend(maya, jonas);
    return [maya, jonas];
  }

  it('brings 1,000 posts back byte for byte, and only once', async () => {
    const old = await world.phone('Maya');
    const media = [samples.photo(), samples.video(), samples.voice()];
    const captures = Array.from({ length: 999 }, (_, n) => {
      const sample = { ...media[n % 3], bytes: randomBytes(1 + n * 7) };
      sample.previewBytes &&= randomBytes(300);
      const createdAt = Date.UTC(2024, 0, 1) + Math.floor(n / 3) * 86_400_001;
      return old.capture([`No. ${n}: "så" 🌒\nשלום`, sample].slice(n % 2), { createdAt });
    });
    await Promise.all(captures);
    await old.capture([longVideo(), ...media]);
    old.line.clearLog();
    const progress = [];
    const { zip, ...report } = await exportFrom(old, { onProgress: (done) => progress.push(done) });
    const whole = { posts: 1000, bytes: zip.length, leftOut: 0, lostFiles: 0, listed: true };
    assert.deepEqual(report, whole);
    assert.ok(progress.every((done, index) => done >= (progress[index - 1] ?? 0)));
    assert.equal(progress.at(-1), 1);
    assert.deepEqual(old.line.calls(/^(?!GET)/), []);

    const next = await world.phone(old);
    assert.deepEqual(await importInto(next, zip), { added: 1000, alreadyHere: 0 });
    assert.deepEqual(await contentsOf(next), await contentsOf(old));
    const after = await footprintOf(next);
    assert.ok(after.posts.every(({ state }) => state === 'private'));
    assert.deepEqual([after.staged, after.scratch], [[], []]);

    assert.deepEqual(await importInto(next, zip), { added: 0, alreadyHere: 1000 });
    assert.deepEqual(await footprintOf(next), after);
  });

  it('fetches the shared posts that a phone lacks, and exports no key and no friend’s post', async () => {
    const [maya, jonas] = await world.phones('Maya', 'Jonas');
    await befriend(maya, jonas);
    await jonas.publish('Not hers', [maya]);
    const { id } = await maya.publish(samples.photo(), [jonas]);
    const next = await world.phone(maya);
    next.line.failNext(/^GET \/media/, 503);
    const { zip, posts } = await exportFrom(next);

    assert.equal(posts, 1);
    const [[name, photo]] = unzip(zip);
    assert.match(name, /^posts\/\d{4}-\d\d-\d\d_\d{6}_[\w-]{36}\/1-photo\.jpg$/);
    assert.ok(photo.equals(samples.photo().bytes));
    const { key, items } = await maya.account.posts.record(id);
    const both = Buffer.concat([zip, (await exportFrom(maya)).zip]);
    for (const secret of [
      key,
      items[0].mediaKey,
      items[0].file,
      maya.email,
      jonas.id,
      'Not hers',
    ]) {
      assert.ok(!both.includes(secret), secret);
    }
  });

  it('counts what it could not get, and exports the rest', async () => {
    const [maya, jonas] = await withFriend();
    await maya.publish(['With a photo', samples.photo()], [jonas]);
    await maya.publish('Only words', [jonas]);
    const next = await world.phone(maya);
    await eventually(async () => (await statesOf(next)).length === 2);
    const { items } = await next.account.posts.record(await next.capture(['Hi', samples.voice()]));
    await rm(onDisk(next, next.account.folders.media, items[1].file));
    await next.setOnline(false);

    const { zip, bytes, ...report } = await exportFrom(next);
    assert.deepEqual(report, { posts: 2, leftOut: 1, lostFiles: 1, listed: false });
    assert.equal((await importInto(await world.phone('Lena'), zip)).added, 2);
  });

  it('drops a detail that import would refuse, rather than spoil the export', async () => {
    const [maya, lena] = await world.phones('Maya', 'Lena');
    await maya.capture({ ...samples.video(), width: null, durationSec: 1e9 });
    assert.equal((await importInto(lena, (await exportFrom(maya)).zip)).added, 1);
  });

  for (const [when, { exportFirst, offline }] of Object.entries({
    'the server’s copy arrives first': {},
    'the import arrives first': { offline: true },
    'it was shared after the export': { exportFirst: true },
    'it was shared after the export, and the import arrives first': {
      exportFirst: true,
      offline: true,
    },
  })) {
    it(`keeps a shared post as one post when ${when}`, async () => {
      const [maya, jonas] = await withFriend();
      const next = await world.phone(maya);
      await next.setOnline(!offline);
      const id = await maya.capture(['Seen by Jonas', samples.photo()]);
      const early = await exportFrom(maya);
      const { serverId } = await maya.share(id, [jonas]);
      await importInto(next, (exportFirst ? early : await exportFrom(maya)).zip);
      await next.setOnline(true);
      await next.account.posts.open(serverId);

      assert.deepEqual(await statesOf(next), ['shared']);
      const files = async (phone) => (await contentsOf(phone)).map(({ file }) => file);
      assert.deepEqual(await files(next), await files(maya));
      assert.equal((await importInto(maya, (await exportFrom(next)).zip)).added, 0);
    });
  }

  it('imports into another account beside the copy that it was shown', async () => {
    const [maya, jonas] = await world.phones('Maya', 'Jonas');
    await befriend(maya, jonas);
    const { serverId } = await maya.publish('Both of ours', [jonas]);
    await jonas.account.posts.open(serverId);
    const { zip } = await exportFrom(await world.phone(maya));

    assert.equal((await importInto(jonas, zip)).added, 1);
    assert.equal((await importInto(jonas, zip)).added, 0);
    assert.deepEqual(await statesOf(jonas), ['private']);
    assert.equal((await jonas.account.posts.get(serverId)).state, 'received');
  });

  it('leaves nothing behind when it is cancelled, runs out of room or is killed', async () => {
    const [maya, next] = await world.phones('Maya', 'Lena');
    await maya.capture([samples.photo(), longVideo()]);
    await next.capture(samples.voice());
    const before = await footprintOf(next);
    await assert.rejects(exportFrom(maya, cancelHalfway()), { kind: 'cancelled' });
    assert.deepEqual((await footprintOf(maya)).scratch, []);
    const { zip } = await exportFrom(maya);

    await assert.rejects(importInto(next, zip, cancelHalfway()), { kind: 'cancelled' });
    assert.deepEqual(await footprintOf(next), before);

    for (const { devices } of [maya, next]) devices.files.freeBytes = async () => 51 * 2 ** 20;
    await assert.rejects(exportFrom(maya), /no room.+Free 1\.9\sMB/);
    await assert.rejects(importInto(next, zip), /no room.+Free 1\.9\sMB/);
    assert.deepEqual(await footprintOf(next), before);

    await next.restart();
    const { write } = next.devices.files;
    await new Promise((killed) => {
      // A write that never returns runs no clean-up, just as a kill does not.
      next.devices.files.write = (path, bytes, offset) =>
        offset > 1_000_000 ? new Promise(() => killed()) : write(path, bytes, offset);
      importInto(next, zip);
    });
    assert.ok((await footprintOf(next)).media.length > before.media.length);
    await next.restart();
    await eventually(async () => (await footprintOf(next)).staged.length === 0);
    assert.deepEqual(await footprintOf(next), before);
    assert.equal((await importInto(next, zip)).added, 1);
  });

  it('exports a signed-out account without the server', async () => {
    const [maya, lena] = await world.phones('Maya', 'Lena');
    await maya.capture(['Still mine', samples.photo()]);
    const contents = await contentsOf(maya);
    await maya.session.signOut();
    maya.line.clearLog();

    const { path } = await exportLocalAccount(maya.session.localAccounts, maya.id);
    assert.deepEqual(maya.line.calls(/posts|media/), []);
    await importInto(lena, await readFile(onDisk(maya, path)));
    assert.deepEqual(await contentsOf(lena), contents);
  });
});
