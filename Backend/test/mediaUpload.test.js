import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import { describe, test } from 'node:test';
import { SEALED_PIECE_BYTES as PIECE } from '@alcove/common/sealedFormat.js';
import { MAX_SEALED_BYTES } from '../src/core/parts.js';
import {
  assertRefused,
  befriend,
  eventually,
  heardDuring,
  shareBody,
  statusesOf,
} from './support/index.js';
import { beginUpload, openPut, rangeHeader, storedParts } from './support/media.js';
import { serverFor, serverForSuite } from './support/suite.js';

const NOTHING_YET = { received: 0, complete: false };

/** Starts a whole file, sends a little of it and then goes quiet. */
async function stallOn(server, owner, { address, bytes, post }) {
  const put = openPut(server, owner, address, { 'content-length': bytes.length });
  put.request.write(Buffer.alloc(10));
  await eventually(() => storedParts(server, post).length);
  return put;
}

describe('uploading files', () => {
  const server = serverForSuite({ env: { DATABASE_POOL_SIZE: '2' } });

  test('a file arrives in parts, and cannot be read or shared until it is whole', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    await befriend(ann, ben);
    const size = 3 * PIECE + 50;
    const { post, bytes, address, send, status } = await beginUpload(ann, size);
    const shareIt = () => ann.post(`/posts/${post.id}/shares`, shareBody([ben]));

    assert.deepEqual(await status(), NOTHING_YET);
    assert.deepEqual((await send(0, PIECE)).body, { received: PIECE, complete: false });
    await assertRefused(send(0, PIECE), 409, 'wrong_offset');
    await assertRefused(send(2 * PIECE, size), 409, 'wrong_offset');
    const resized = rangeHeader(PIECE, 2 * PIECE, 2 * PIECE);
    await assertRefused(send(PIECE, 2 * PIECE, resized), 409, 'wrong_size');
    await assertRefused(ann.get(address), 404);
    await assertRefused(shareIt(), 409);

    const [heard] = await heardDuring(server, [ann], () => send(PIECE, size));
    assert.deepEqual(heard, [{ event: 'sync.hint', payload: { topics: ['posts'] } }]);
    assert.deepEqual(await status(), { received: size, complete: true });
    await shareIt();
    await assertRefused(ann.put(address, randomBytes(100)), 409, 'wrong_offset');
    await assertRefused(ben.put(address, randomBytes(100)), 404);
    await assertRefused(ben.get(`${address}/status`), 404);
    assert.ok(bytes.equals(await ben.ok.get(address)));
  });

  test('a part repeated under its Idempotency-Key succeeds and changes nothing', async () => {
    const { post, send } = await beginUpload(await server.member(), 2 * PIECE);
    await send(0, PIECE, { 'idempotency-key': 'first' });
    const repeat = await send(0, PIECE, { 'idempotency-key': 'first' });
    assert.deepEqual(repeat.body, { received: PIECE, complete: false });
    assert.equal(storedParts(server, post).length, 1);
    await assertRefused(send(0, PIECE, { 'idempotency-key': 'second' }), 409);
  });

  test('a part that is not whole pieces, or not what its headers say, is refused', async () => {
    const ann = await server.member();
    const { post, address, send, status } = await beginUpload(ann, 3 * PIECE);
    await assertRefused(send(0, PIECE - 1), 400);
    await assertRefused(send(0, PIECE + 1), 400);
    await assertRefused(send(1, PIECE + 1), 400);
    for (const range of [
      '',
      'bytes */9',
      'bytes 5-1/9',
      'bytes 0-9/9',
      'bytes 0-8/*',
      'bytes 0-19/20',
    ]) {
      await assertRefused(send(0, 9, { 'content-range': range }), 400);
    }
    await assertRefused(ann.put(address, new Uint8Array(0)), 400);
    await assertRefused(ann.put(address, { bytes: 'text' }), 400);
    await assertRefused(ann.put(address), 400);
    for (const length of [99, 101]) {
      const { request, reply } = openPut(server, ann, address, rangeHeader(0, 100, 100));
      request.end(Buffer.alloc(length));
      await assertRefused(reply, 400);
    }
    assert.deepEqual(await status(), NOTHING_YET);
    assert.deepEqual(storedParts(server, post), []);
  });

  test('a whole file may come in chunks, with no stated length', async () => {
    const ann = await server.member();
    const { address, bytes } = await beginUpload(ann, PIECE + 50);
    const { request, reply } = openPut(server, ann, address);
    request.end(bytes);
    assert.deepEqual((await reply).body, { received: bytes.length, complete: true });
    assert.ok(bytes.equals(await ann.ok.get(address)));
  });

  test('an oversized file or part is refused before any of it is sent', async () => {
    const ann = await server.member();
    const { address, send } = await beginUpload(ann, PIECE);
    for (const headers of [
      { 'content-length': MAX_SEALED_BYTES + 1 },
      rangeHeader(0, PIECE, MAX_SEALED_BYTES + 1),
      rangeHeader(0, PIECE, '9'.repeat(400)),
      rangeHeader(0, 65 * PIECE, 70 * PIECE),
    ]) {
      await assertRefused(openPut(server, ann, address, headers).reply, 413, 'too_large');
    }
    assert.equal((await send(0, PIECE, rangeHeader(0, PIECE, MAX_SEALED_BYTES))).status, 200);
  });

  test('a part that is cut short leaves nothing behind', async () => {
    const ann = await server.member();
    const upload = await beginUpload(ann, 2 * PIECE);
    (await stallOn(server, ann, upload)).request.destroy();
    await eventually(() => !storedParts(server, upload.post).length);
    assert.deepEqual(await upload.status(), NOTHING_YET);
  });

  test('a retry takes over from a connection that has gone quiet', async () => {
    const ann = await server.member();
    const upload = await beginUpload(ann, PIECE);
    const stalled = await stallOn(server, ann, upload);
    assert.equal((await upload.send(0, PIECE)).body.complete, true);
    await assertRefused(stalled.reply, 409, 'overtaken');
    assert.equal(storedParts(server, upload.post).length, 1);
  });

  test('a writer that was overtaken on another server changes nothing', async (t) => {
    const other = await serverFor(t, { beside: server });
    const ann = await server.member();
    const upload = await beginUpload(ann, PIECE);
    const stalled = await stallOn(other, ann, upload);
    await upload.send(0, PIECE);
    stalled.request.end(Buffer.alloc(PIECE - 10));
    await assertRefused(stalled.reply, 409, 'overtaken');
    assert.ok(upload.bytes.equals(await ann.ok.get(upload.address)));
    assert.equal(storedParts(server, upload.post).length, 1);
  });

  test('of many writers at once, exactly one is kept, unmixed', async () => {
    const ann = await server.member();
    const { post, address } = await beginUpload(ann, 0);
    const versions = Array.from({ length: 6 }, () => randomBytes(2 * PIECE));
    const replies = await Promise.all(versions.map((bytes) => ann.put(address, bytes)));
    assert.deepEqual(await statusesOf(replies), [200, 409, 409, 409, 409, 409]);
    const kept = versions[replies.findIndex(({ status }) => status === 200)];
    assert.ok(kept.equals(await ann.ok.get(address)));
    assert.equal(storedParts(server, post).length, 1);
  });

  test('more slow uploads than database connections hold nothing up', async () => {
    const ann = await server.member();
    const stalled = [];
    while (stalled.length < 5) stalled.push(await stallOn(server, ann, await beginUpload(ann, 50)));
    await ann.ok.get('/feed');
    stalled.forEach(({ request }) => request.end(Buffer.alloc(40)));
    assert.deepEqual(await statusesOf(stalled.map(({ reply }) => reply)), Array(5).fill(200));
  });

  test('the quota counts a file from its first part, and a delete gives it back', async (t) => {
    const small = await serverFor(t, { beside: server, env: { MEDIA_QUOTA_MB: '1' } });
    const [ann, ben] = await small.members('Ann', 'Ben');
    const uploads = await Promise.all([ann, ann, ann].map((who) => beginUpload(who, 3 * PIECE)));
    const replies = await Promise.all(uploads.map(({ send }) => send(0, PIECE)));
    assert.deepEqual(await statusesOf(replies), [200, 413, 413]);
    const withStatus = (status) => uploads[replies.findIndex((reply) => reply.status === status)];

    const { message } = await assertRefused(withStatus(413).send(0, PIECE), 413, 'quota_full');
    assert.match(message, /1 MB/);
    assert.equal((await (await beginUpload(ben, 3 * PIECE)).send(0, PIECE)).status, 200);
    assert.equal((await withStatus(200).send(PIECE, 3 * PIECE)).status, 200);
    await ann.ok.delete(`/posts/${withStatus(200).post.id}`);
    assert.equal((await withStatus(413).send(0, PIECE)).status, 200);
  });

  test('while storage is down both directions answer 503, and then recover', async () => {
    const ann = await server.member();
    const [stored, next] = [await beginUpload(ann, 100), await beginUpload(ann, 100)];
    await stored.send(0, 100);
    const away = `${server.mediaDir}-away`;
    await fs.rename(server.mediaDir, away);
    await fs.writeFile(server.mediaDir, '');
    try {
      await assertRefused(ann.get(stored.address), 503);
      await assertRefused(next.send(0, 100), 503);
      assert.deepEqual(await next.status(), NOTHING_YET);
    } finally {
      await fs.rm(server.mediaDir);
      await fs.rename(away, server.mediaDir);
    }
    assert.equal((await next.send(0, 100)).body.complete, true);
    assert.deepEqual(await ann.ok.get(stored.address), stored.bytes);
  });
});
