import assert from 'node:assert/strict';
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { before, describe, it } from 'node:test';
import fc from 'fast-check';
import { postBody, share } from '../../Backend/test/support/index.js';
import { seeded } from '../../Backend/test/support/suite.js';
import { befriend, samples, worldForSuite } from '../support/index.js';
import { MIB, assertIntact, openFile, videoOf } from '../support/transfers.js';

// The format as docs/formats.md gives it, sharing no code with the app.
const PLAIN = 262_144;
const SEALED = 12 + PLAIN + 16;

const cut = (bytes, length) =>
  Array.from({ length: Math.ceil(bytes.length / length) || 1 }, (_, n) =>
    bytes.subarray(n * length, (n + 1) * length),
  );

function gcm(create, { id, key }, name, iv, index, count) {
  const label = `alcove1:${id}:${name}:${index}:${Number(index === count - 1)}`;
  return create('aes-256-gcm', Buffer.from(key, 'base64'), iv).setAAD(Buffer.from(label));
}

const sealPieces = (post, name, bytes) =>
  cut(bytes, PLAIN).map((piece, index, { length }) => {
    const iv = randomBytes(12);
    const cipher = gcm(createCipheriv, post, name, iv, index, length);
    return Buffer.concat([iv, cipher.update(piece), cipher.final(), cipher.getAuthTag()]);
  });

const unseal = (post, name, bytes) =>
  Buffer.concat(
    cut(bytes, SEALED).flatMap((piece, index, { length }) => {
      const cipher = gcm(createDecipheriv, post, name, piece.subarray(0, 12), index, length);
      cipher.setAuthTag(piece.subarray(-16));
      return [cipher.update(piece.subarray(12, -16)), cipher.final()];
    }),
  );

const nearBoundary = fc
  .tuple(fc.integer({ min: 0, max: 4 }), fc.integer({ min: -29, max: 29 }))
  .map(([pieces, step]) => Math.max(0, pieces * PLAIN + step));
const examples = [0, 1, PLAIN - 1, PLAIN, PLAIN + 1, 32 * PLAIN, 32 * PLAIN + 1].map((n) => [n]);

/** Each takes three sealed pieces, any whole number, and a way to seal the same bytes otherwise. */
const DAMAGE = {
  'one bit is altered': (pieces, n) => {
    const piece = pieces[n % 3];
    piece[[0, n % piece.length, piece.length - 1][(n >> 2) % 3]] ^= 1 << (n % 8);
    return pieces;
  },
  'it is cut anywhere': (pieces, n) => [Buffer.concat(pieces).subarray(0, -1 - (n % (2 * SEALED)))],
  'it is cut between pieces': (pieces, n) => pieces.slice(0, 1 + (n % 2)),
  'a piece is dropped': (pieces, n) => pieces.toSpliced(n % 2, 1),
  'a piece is repeated': ([first, , last]) => [first, first, last],
  'pieces are reordered': ([first, second, last]) => [second, first, last],
  'bytes are added': (pieces, n) => [...pieces, Buffer.alloc(1 + (n % 40))],
  'a piece is from another file': (pieces, n, reseal) =>
    pieces.with(n % 3, reseal({ mediaKey: randomUUID() })[n % 3]),
  'a piece is from another post': (pieces, n, reseal) =>
    pieces.with(n % 3, reseal({ id: randomUUID() })[n % 3]),
};

describe('sealed files', () => {
  const world = worldForSuite();
  let maya;
  let jonas;

  before(async () => {
    [maya, jonas] = await Promise.all([world.phone('Maya'), world.member('Jonas')]);
    await befriend(maya, jonas);
  });

  /** Jonas shares a file that was sealed here, without the app. */
  async function shareByHand(bytes, { damage = (pieces) => pieces, fields = () => ({}) } = {}) {
    const post = postBody({ files: 1 });
    const [{ mediaKey }] = post.items;
    const item = { id: randomUUID(), order: 0, kind: 'video', mime: 'video/mp4', mediaKey };
    const manifest = JSON.stringify({ version: 1, items: [{ ...item, ...fields(mediaKey) }] });
    post.manifest = sealPieces(post, 'manifest', Buffer.from(manifest))[0].toString('base64');
    const seal = (other) => sealPieces({ ...post, ...other }, other?.mediaKey ?? mediaKey, bytes);

    await jonas.api.ok.post('/posts', post);
    await jonas.api.ok.put(`/media/${mediaKey}`, Buffer.concat(damage(seal(), seal)));
    await share(jonas.api, post, [maya]);
    return { serverId: post.id };
  }

  it('are written as documented, at every size around a piece boundary', async () => {
    const holds = fc.asyncProperty(nearBoundary, async (size) => {
      const video = videoOf(size);
      const { serverId: id, items } = await maya.publish(video, [jonas]);
      const { key } = await jonas.api.ok.get(`/posts/${id}/keys`);
      const sealed = await jonas.api.ok.get(`/media/${items[0].mediaKey}`);
      assertIntact(unseal({ id, key }, items[0].mediaKey, sealed), video);
      const ivs = cut(sealed, SEALED).map((piece) => piece.toString('hex', 0, 12));
      assert.equal(new Set(ivs).size, ivs.length);
    });
    await fc.assert(holds, { ...seeded(12), examples });
  });

  it('are read as documented, at every size around a piece boundary', async () => {
    const holds = fc.asyncProperty(nearBoundary, async (size) => {
      const video = videoOf(size);
      assertIntact(await openFile(maya, await shareByHand(video.bytes)), video);
    });
    await fc.assert(holds, { ...seeded(12), examples });
  });

  for (const [how, apply] of Object.entries(DAMAGE)) {
    it(`do not open if ${how}, nor on a second try`, async () => {
      const holds = fc.asyncProperty(fc.nat(), async (n) => {
        const damage = (pieces, reseal) => apply(pieces, n, reseal);
        const post = await shareByHand(randomBytes(2 * PLAIN + 100), { damage });
        await assert.rejects(openFile(maya, post), { code: 'damaged' });
        await assert.rejects(openFile(maya, post), { code: 'damaged' });
      });
      await fc.assert(holds, seeded(3));
    });
  }

  it('are measured, whatever size their manifest claims', async () => {
    const { media } = maya.account;
    await media.clearCache();
    const video = videoOf(3 * MIB);
    const understated = await shareByHand(video.bytes, { fields: () => ({ size: 1 }) });
    assertIntact(await openFile(maya, understated), video);

    const fields = (key) => ({ mediaKey: randomUUID(), previewKey: key, previewSize: 1 });
    const hugePreview = await shareByHand(video.bytes, { fields });
    await assert.rejects(openFile(maya, hugePreview, { variant: 'preview' }), { code: 'damaged' });
    assert.equal((await media.usage()).cache.bytes, 3 * MIB);
  });

  it('come with a manifest that holds everything but local names', async () => {
    const mixed = ['Words', samples.photo(), samples.video(), samples.voice()];
    const { serverId: id, items } = await maya.publish(mixed, [jonas]);
    const { key } = await jonas.api.ok.get(`/posts/${id}/keys`);
    const { manifest } = await jonas.api.ok.get(`/posts/${id}`);
    const withoutNames = (name, value) => (/^(file|previewFile)$/.test(name) ? undefined : value);
    assert.deepEqual(
      JSON.parse(unseal({ id, key }, 'manifest', Buffer.from(manifest, 'base64'))),
      JSON.parse(JSON.stringify({ version: 1, items }, withoutNames)),
    );
  });
});
