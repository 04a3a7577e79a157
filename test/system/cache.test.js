import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { befriend, eventually, samples, worldForSuite } from '../support/index.js';
import {
  MIB,
  assertIntact,
  cachedFiles,
  openFile,
  rangesAsked,
  videoOf,
} from '../support/transfers.js';

const DOWNLOAD = /^GET \/media/;

/** Holds the phone's next call of `files[name]` until `meanwhile` has resolved. */
function interrupt({ devices: { files } }, name, meanwhile) {
  const original = files[name];
  files[name] = async (...details) => {
    files[name] = original;
    await meanwhile();
    return original(...details);
  };
}

describe('the media cache', () => {
  const world = worldForSuite();

  async function twoFriends() {
    const phones = await world.phones('Maya', 'Jonas');
    await befriend(...phones);
    return phones;
  }

  it('fetches a file once for all who want it, and keeps it for offline', async () => {
    const [maya, jonas] = await twoFriends();
    const video = videoOf(MIB);
    const post = await maya.publish(video, [jonas]);
    const leaving = new AbortController();
    await jonas.account.posts.open(post.serverId);
    const [, stayed] = await Promise.all([
      assert.rejects(
        openFile(jonas, post, { signal: leaving.signal, onProgress: () => leaving.abort() }),
        { kind: 'cancelled' },
      ),
      openFile(jonas, post),
    ]);
    assertIntact(stayed, video);
    assert.equal(rangesAsked(jonas).length, 1);

    await jonas.setOnline(false);
    await jonas.restart();
    assertIntact(await openFile(jonas, post), video);
    const [name] = await cachedFiles(jonas, jonas.account);
    assert.match(name, /^[\da-f-]{36}\.mp4$/);
    assert.ok(!JSON.stringify(post).includes(name.slice(0, 36)), 'the name was made on this phone');
  });

  it('says that it is waiting while offline, and then carries on by itself', async () => {
    const [maya, jonas] = await twoFriends();
    const post = await maya.publish(samples.voice(), [jonas]);
    await jonas.account.posts.open(post.serverId);
    await jonas.setOnline(false);
    let reason;
    const opening = openFile(jonas, post, { onWaiting: (error) => (reason = error) });
    assert.equal((await eventually(() => reason)).kind, 'offline');
    await jonas.setOnline(true);
    assertIntact(await opening, samples.voice());
  });

  it('loads previews while more full files than it has lanes are stuck', async () => {
    const [maya, jonas] = await twoFriends();
    // All are shared first, because a download that is held for 15 s is asked for again.
    const posts = [];
    while (posts.length < 5) posts.push(await maya.publish(samples.video(), [jonas]));
    const stuck = [];
    for (const post of posts) {
      const { reached, release } = jonas.line.holdNextReply(DOWNLOAD);
      stuck.push({ post, release, opening: openFile(jonas, post) });
      await reached;
    }
    const preview = await openFile(jonas, stuck[0].post, { variant: 'preview' });
    assertIntact(preview, { bytes: samples.video().previewBytes });
    assert.equal(rangesAsked(jonas).length, 6);
    stuck.forEach(({ release }) => release());
    await Promise.all(stuck.map(({ opening }) => opening));
  });

  for (const step of ['freeBytes', 'write', 'move']) {
    it(`keeps nothing of a post that is unshared during a download's ${step}`, async () => {
      const [maya, jonas] = await twoFriends();
      const post = await maya.publish(videoOf(MIB), [jonas]);
      await openFile(jonas, post, { variant: 'preview' });
      interrupt(jonas, step, async () => {
        await maya.account.sharing.unshare({ postId: post.id, userId: jonas.id });
        await eventually(async () => !(await jonas.account.posts.get(post.serverId)));
      });
      await Promise.allSettled([openFile(jonas, post)]);
      await eventually(async () => !(await jonas.account.db.get('SELECT 1 FROM cached_files')));
      assert.deepEqual(await cachedFiles(jonas, jonas.account), []);
    });
  }

  it('finishes at the next start a removal that a kill cut short', async () => {
    const [maya, jonas] = await twoFriends();
    await openFile(jonas, await maya.publish(samples.photo(), [jonas]));
    await jonas.setOnline(false);
    await jonas.account.db.write([], (tx) => tx.run('DELETE FROM posts'));
    assert.equal((await cachedFiles(jonas, jonas.account)).length, 1);
    await jonas.restart();
    await eventually(async () => !(await cachedFiles(jonas, jonas.account)).length);
  });

  it('keeps nothing of a piece that is being written at sign-out', async () => {
    const [maya, jonas] = await twoFriends();
    const post = await maya.publish(videoOf(MIB), [jonas]);
    await openFile(jonas, post, { variant: 'preview' });
    const { account } = jonas;
    let signingOut;
    interrupt(jonas, 'write', async () => {
      signingOut = jonas.session.signOut({ force: true });
      await eventually(() => account.signal.aborted);
    });
    await assert.rejects(openFile(jonas, post), { kind: 'cancelled' });
    await signingOut;
    assert.deepEqual(await cachedFiles(jonas, account), []);
  });

  it('lets the least recently used file go when it is full, and never an original', async () => {
    const [maya, jonas] = await twoFriends();
    jonas.devices.files.freeBytes = async () => 100 * MIB;
    const video = videoOf(6 * MIB);
    const own = await jonas.publish(video, [maya]);
    const posts = [];
    while (posts.length < 3) posts.push(await maya.publish(video, [jonas]));
    const [first, second, third] = posts;

    for (const post of [own, first, second, first, third]) await openFile(jonas, post);
    await eventually(async () => (await cachedFiles(jonas, jonas.account)).length === 2);
    jonas.line.clearLog();
    for (const post of [own, first, third]) assertIntact(await openFile(jonas, post), video);
    assert.equal(rangesAsked(jonas).length, 0);
    assertIntact(await openFile(jonas, second), video);
    assert.equal(rangesAsked(jonas).length, 1);
  });

  it('is counted and cleared apart from own posts', async () => {
    const [maya, jonas] = await twoFriends();
    const photo = samples.photo();
    const own = await jonas.publish(photo, [maya]);
    await jonas.capture('Only for me');
    await openFile(jonas, await maya.publish(videoOf(MIB), [jonas]));
    const { media } = jonas.account;
    const before = await media.usage();
    const bytes = photo.bytes.length + photo.previewBytes.length;
    assert.deepEqual(before.own, { posts: 2, privatePosts: 1, bytes });
    assert.equal(before.cache.bytes, MIB);

    await media.clearCache();
    assert.deepEqual(await cachedFiles(jonas, jonas.account), []);
    assert.equal((await media.usage()).cache.bytes, 0);
    assertIntact(await openFile(jonas, own), photo);
  });

  it('hands its copies over as originals when a second phone makes a post private', async () => {
    const [maya, jonas] = await twoFriends();
    const videos = [videoOf(9 * MIB), videoOf(9 * MIB)];
    const { serverId } = await maya.publish(videos, [jonas]);
    const tablet = await world.phone(maya);
    // The post is larger than the cache that this leaves.
    tablet.devices.files.freeBytes = async () => 100 * MIB;
    await tablet.account.posts.open(serverId);
    await tablet.account.sharing.makePrivate(serverId);
    const { items } = await tablet.reaches(serverId, 'private');

    await tablet.account.media.clearCache();
    for (const [index, { file, size }] of items.entries()) {
      const path = `${tablet.account.folders.media}/${file}`;
      assertIntact(await tablet.devices.files.read(path, 0, size), videos[index]);
    }
    assert.equal((await tablet.devices.files.list(tablet.account.folders.media)).length, 4);
  });
});
