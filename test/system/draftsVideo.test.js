import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { LIMITS } from '@alcove/common/limits.js';
import fc from 'fast-check';
import { eventually } from '../../Backend/test/support/client.js';
import { capturingPhone, freezeAt } from '../support/capturingPhone.js';
import { hasEveryFrame, makeMovie, PLACE } from '../support/movies.js';

function assertScrubbed(stored, original) {
  assert.equal(original.includes(PLACE), true);
  assert.doesNotMatch(stored.toString('latin1'), /48\.8584|xyz|loci|location|xmpmeta/);
  assert.equal(stored.length, original.length);
  assert.equal(hasEveryFrame(stored), true);
}

/** A sparse file of `size` bytes: a movie, then samples that run to the end. */
function paddedMovie(phone, size) {
  const uri = phone.temporary(Buffer.concat([makeMovie(), Buffer.from('\0\0\0\0mdat')]));
  fs.truncateSync(new URL(uri), size);
  return uri;
}

for (const [layout, brand, mime, ending] of [
  ['plain', 'isom', 'video/mp4', 'mp4'],
  ['wide', 'qt  ', 'video/quicktime', 'mov'],
  ['fragmented', '3gp6', 'video/3gpp', 'mp4'],
]) {
  test(`a ${layout} ${mime} loses every location and keeps every frame`, async (t) => {
    const phone = await capturingPhone(t);
    const original = makeMovie({ layout, brand });
    await phone.pickVideo(phone.temporary(original, 'VID_home.tmp'), mime);

    const [video] = await phone.items();
    assert.equal(video.file, `${video.id}.${ending}`);
    assertScrubbed(phone.bytesOf(video.file), original);
    assert.deepEqual(phone.cached(), []);
  });
}

test('a kill at any write leaves a video that the next start finishes scrubbing', async (t) => {
  const phone = await capturingPhone(t);
  const original = makeMovie();
  const counted = t.mock.method(phone.devices.files, 'write');
  await phone.pickVideo(phone.temporary(original));

  for (let allowed = 0; allowed < counted.mock.callCount(); allowed++) {
    await phone.drafts.discard();
    const { files } = phone.devices;
    const { write } = files;
    const killed = freezeAt(files, 'write');
    const frozen = files.write;
    let left = allowed;
    files.write = (...args) => (left-- > 0 ? write(...args) : frozen());
    phone.pickVideo(phone.temporary(original));
    await killed;

    await phone.restart();
    await eventually(async () => (await phone.items())[0].state === 'ready');
    assertScrubbed(phone.bytesOf((await phone.items())[0].file), original);
  }
});

test('the camera app’s video is refused at 125 s and accepted at 120.2 s', async (t) => {
  const phone = await capturingPhone(t);
  await phone.pickVideo(phone.temporary(makeMovie({ seconds: 125 })));
  assert.deepEqual(phone.notices, ['That video is 125 seconds long. The limit is 120.']);
  await phone.account.posts.removeDiscarded();
  assert.deepEqual(await phone.stored(), []);

  await phone.pickVideo(phone.temporary(makeMovie({ seconds: 120.2 })));
  assert.deepEqual(
    (await phone.items()).map((item) => item.durationSec),
    [120.2],
  );
});

test('200 MB is accepted without reading its samples, and a byte more is refused', async (t) => {
  const phone = await capturingPhone(t);
  const { files } = phone.devices;
  const read = t.mock.method(files, 'read');
  await phone.pickVideo(paddedMovie(phone, LIMITS.fileBytes));
  await phone.pickVideo(paddedMovie(phone, LIMITS.fileBytes + 1));

  assert.deepEqual(
    (await phone.items()).map((item) => item.size),
    [LIMITS.fileBytes],
  );
  assert.deepEqual(phone.notices, ['That video is 201 MB. The limit is 200 MB.']);
  const bytesRead = read.mock.calls.reduce((sum, call) => sum + call.arguments[2], 0);
  assert.ok(bytesRead < 16 * 1024, `read ${bytesRead} bytes`);
});

test('a video whose preview fails is kept', async (t) => {
  const phone = await capturingPhone(t);
  phone.devices.images.toJpeg = () => Promise.reject(new Error('Out of memory'));
  await phone.pickVideo(phone.temporary(makeMovie()));
  phone.devices.videos.inspect = () => Promise.reject(new Error('No decoder is free'));
  await phone.pickVideo(phone.temporary(makeMovie()));

  const { items } = await phone.account.posts.get(await phone.drafts.save());
  assert.deepEqual(
    items.map((item) => [item.durationSec, item.previewFile]),
    [
      [3, undefined],
      [3, undefined],
    ],
  );
  assert.deepEqual(phone.cached(), []);
});

test('a video cut short anywhere is either refused as unreadable or kept with no location', async (t) => {
  const phone = await capturingPhone(t);
  const layouts = fc.constantFrom('plain', 'wide', 'fragmented');
  const property = fc.asyncProperty(
    layouts,
    fc.nat(1800),
    fc.boolean(),
    async (layout, count, fromEnd) => {
      const movie = makeMovie({ layout });
      phone.notices.length = 0;
      await phone.pickVideo(
        phone.temporary(movie.subarray(0, fromEnd ? movie.length - count : count)),
      );
      const [video] = await phone.items();
      if (video) assert.equal(phone.bytesOf(video.file).includes('48.8584'), false);
      else assert.match(phone.notices[0], /video can’t be read/);
      await phone.drafts.discard();
    },
  );
  await fc.assert(property, { seed: 15, numRuns: 60 });
});
