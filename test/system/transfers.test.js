import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { PIECE_BYTES, SEALED_PIECE_BYTES } from '@alcove/common/sealedFormat.js';
import { storedParts } from '../../Backend/test/support/media.js';
import { spawnServer } from '../../Backend/test/support/process.js';
import { befriend, eventually, worldForSuite } from '../support/index.js';
import {
  MIB,
  assertIntact,
  openFile,
  partsSent,
  phoneOnPoorLink,
  rangesAsked,
  videoOf,
} from '../support/transfers.js';

const marks = (count, step) => Array.from({ length: count }, (_, n) => (n + 1) * step);
const alone = (video) => ({ ...video, previewBytes: undefined });
const full = () => Promise.reject(Object.assign(new Error(), { code: 'disk_full' }));

/** Each part follows the one before or repeats it: nothing older is ever sent again. */
function countRepeats(parts) {
  const pairs = parts.slice(1).map((part, index) => [parts[index], part]);
  for (const [before, { start }] of pairs) assert.ok([before.start, before.end].includes(start));
  return pairs.filter(([before, { start }]) => start === before.start).length;
}

describe('transfers', () => {
  const world = worldForSuite({ env: { MEDIA_QUOTA_MB: '40' } });

  async function twoFriends(t, server = world) {
    const phones = await Promise.all(
      ['Maya', 'Jonas'].map((name) => phoneOnPoorLink(t, server, world.person(name))),
    );
    await befriend(...phones);
    return phones;
  }

  it('move a large file in bounded pieces, parts and ranges, with steady progress', async (t) => {
    const [maya, jonas] = await twoFriends(t);
    const video = alone(videoOf(30 * MIB));
    const reads = t.mock.method(maya.devices.files, 'read').mock;
    const writes = t.mock.method(jonas.devices.files, 'write').mock;
    const progress = [];

    const post = await maya.publish(video, [jonas]);
    assertIntact(await openFile(jonas, post, { onProgress: (done) => progress.push(done) }), video);

    assert.equal(Math.max(...reads.calls.map((call) => call.arguments[2])), MIB);
    assert.equal(Math.max(...writes.calls.map((call) => call.arguments[1].length)), PIECE_BYTES);
    const pieces = (spans) => spans.map(({ start, end }) => (end - start) / SEALED_PIECE_BYTES);
    assert.equal(pieces(partsSent(maya))[0], 1);
    assert.equal(Math.max(...pieces([...partsSent(maya), ...rangesAsked(jonas)])), 32);
    assert.deepEqual(
      progress,
      marks(120, 1).map((done) => done / 120),
    );
  });

  it('ask where to resume only up to the first file that the server lacks', async (t) => {
    const [maya, jonas] = await twoFriends(t);
    const asked = () => maya.line.calls(/\/status$/).length;
    const videos = [videoOf(100), videoOf(200), videoOf(300)];
    await maya.publish(videos, [jonas]);
    assert.deepEqual([asked(), partsSent(maya).length], [1, 6]);

    maya.line.clearLog();
    maya.line.loseNextReply(/^PUT \/media/);
    await maya.publish(videos, [jonas]);
    assert.deepEqual([asked(), partsSent(maya).length], [1 + 2, 6]);
  });

  it('write nothing past a piece that could not be stored', async (t) => {
    const [maya, jonas] = await twoFriends(t);
    const video = alone(videoOf(2 * MIB));
    const post = await maya.publish(video, [jonas]);
    const writes = t.mock.method(jonas.devices.files, 'write').mock;
    writes.mockImplementationOnce(full, 2);
    await assert.rejects(openFile(jonas, post), { message: /out of space/ });
    assert.equal(writes.callCount(), 3);
    assertIntact(await openFile(jonas, post), video);
  });

  it('send again at most one part for each of ten cuts', async (t) => {
    const [maya, jonas] = await twoFriends(t);
    const video = alone(videoOf(12 * MIB));
    maya.link.cutAt('up', marks(10, 1.1 * MIB));
    const post = await maya.publish(video, [jonas]);
    assert.equal(countRepeats(partsSent(maya)), 10);
    assertIntact(await openFile(jonas, post), video);
  });

  it('carry a download on from where each of ten cuts left it', async (t) => {
    const [maya, jonas] = await twoFriends(t);
    const video = videoOf(12 * MIB);
    const post = await maya.publish(video, [jonas]);
    jonas.link.cutAt('down', marks(10, 1.1 * MIB));
    const progress = [];
    assertIntact(await openFile(jonas, post, { onProgress: (done) => progress.push(done) }), video);
    assert.ok(rangesAsked(jonas).length > 10);
    assert.equal(progress.length, 48, 'no piece is opened twice');
  });

  it('do not repeat a part whose reply was lost', async (t) => {
    const [maya, jonas] = await twoFriends(t);
    const video = alone(videoOf(MIB));
    maya.line.loseNextReply(/^PUT \/media/);
    assertIntact(await openFile(jonas, await maya.publish(video, [jonas])), video);
    assert.equal(countRepeats(partsSent(maya)), 0);
  });

  it('resume in both directions after the app is restarted', async (t) => {
    const [maya, jonas] = await twoFriends(t);
    const video = alone(videoOf(4 * MIB));
    const sending = maya.link.stallAt('up', 2.1 * MIB);
    const post = await maya.publish(video, [jonas], { wait: false });
    await sending;
    await maya.restart();
    await maya.reaches(post.id, 'shared');
    assert.equal(countRepeats(partsSent(maya)), 1);

    let progress = 0;
    jonas.link.stallAt('down', 2.2 * MIB);
    const opening = openFile(jonas, post, { onProgress: (done) => (progress = done) });
    await eventually(() => progress === 0.5);
    await Promise.all([assert.rejects(opening, { kind: 'cancelled' }), jonas.restart()]);
    assertIntact(await openFile(jonas, post), video);
    assert.equal(rangesAsked(jonas).at(-1).start, 8 * SEALED_PIECE_BYTES);
  });

  it('resume in both directions after the server is killed', async (t) => {
    let server = spawnServer(world.env);
    t.after(() => server.kill());
    const [maya, jonas] = await twoFriends(t, { ...world, url: await server.listening() });
    async function killAndRestart() {
      await server.kill();
      server = spawnServer(world.env);
      maya.link.serverUrl = jonas.link.serverUrl = await server.listening();
    }
    const video = alone(videoOf(4 * MIB));
    maya.link.cutAt('up', [2.1 * MIB], killAndRestart);
    jonas.link.cutAt('down', [2.1 * MIB], killAndRestart);

    const post = await maya.publish(video, [jonas]);
    assertIntact(await openFile(jonas, post), video);
    assert.equal(countRepeats(partsSent(maya)), 1);
    assert.equal(storedParts(world, { id: post.serverId }).length, partsSent(maya).length - 1);
    assert.ok(rangesAsked(jonas).at(-1).start > 0);
  });

  it('finish a download that stopped between its last piece and its renaming', async (t) => {
    const [maya, jonas] = await twoFriends(t);
    const video = videoOf(2 * PIECE_BYTES);
    const post = await maya.publish(video, [jonas]);
    t.mock.method(jonas.devices.files, 'move', full, { times: 1 });
    await assert.rejects(openFile(jonas, post), { message: /out of space/ });
    assertIntact(await openFile(jonas, post), video);
  });

  it('start again by themselves when the server has expired the upload', async (t) => {
    const [maya, jonas] = await twoFriends(t);
    const video = alone(videoOf(2 * MIB));
    maya.link.cutAt('up', [MIB], () => maya.setOnline(false));
    const first = await maya.publish(video, [jonas], { wait: false });
    await eventually(() => !maya.session.state().online);
    await eventually(async () => {
      await world.database.query(
        `UPDATE post_media SET touched_at = now() - interval '8 days' WHERE post_id = $1`,
        [first.serverId],
      );
      await world.context.tasks.run('expireUploads');
      return !storedParts(world, { id: first.serverId }).length;
    });
    await maya.setOnline(true);

    const second = await maya.reaches(first.id, 'shared');
    assert.notEqual(second.serverId, first.serverId);
    assertIntact(await openFile(jonas, second), video);
  });

  it('fail with the reason when the quota or the phone is full, or an original is missing', async (t) => {
    const [maya, jonas] = await twoFriends(t);
    const tooMuch = await maya.publish(videoOf(41 * MIB), [jonas], { wait: false });
    assert.match((await maya.reaches(tooMuch.id, 'failed')).error, /can take up 40 MB/);

    t.mock.method(maya.devices.transport, 'put', full, { times: 1 });
    const noRoom = await maya.publish(videoOf(100), [jonas], { wait: false });
    assert.match((await maya.reaches(noRoom.id, 'failed')).error, /out of space/);

    const postId = await maya.capture(videoOf(100));
    await maya.devices.files.remove(maya.account.folders.media);
    await maya.share(postId, [jonas], { wait: false });
    assert.match((await maya.reaches(postId, 'failed')).error, /no longer on this phone/);
  });
});
