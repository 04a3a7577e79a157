import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';
import { SEALED_PIECE_BYTES as PIECE } from '@alcove/common/sealedFormat.js';
import { readS3Settings } from '../src/core/settings.js';
import { OBJECT_BYTES } from '../src/storage/s3.js';
import { assertRefused, befriend, eventually, share, startServer } from './support/index.js';
import { beginUpload, openPut } from './support/media.js';
import { openProxy } from './support/proxy.js';
import { createScratchBucket, needsS3 } from './support/s3.js';

test('S3 takes its address and keys from its own settings, all or none', () => {
  const env = {
    S3_ENDPOINT: 'https://s3.alcove.example/',
    S3_BUCKET: 'media',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
  };
  const ambient = { AWS_ACCESS_KEY_ID: 'other', AWS_SECRET_ACCESS_KEY: 'other' };
  assert.equal(readS3Settings(ambient), null);
  assert.equal(readS3Settings(env).endpoint, 'https://s3.alcove.example');
  for (const name of Object.keys(env)) {
    assert.throws(() => readS3Settings({ ...ambient, ...env, [name]: '' }), {
      message: `${name} is required.`,
    });
  }
  for (const S3_ENDPOINT of ['s3.example', 'http://s3.example', 'https://s3.example/media']) {
    assert.throws(() => readS3Settings({ ...env, S3_ENDPOINT }), /S3_ENDPOINT must/);
  }
});

describe('files on S3', needsS3, () => {
  let bucket;
  let proxy;
  let server;

  before(async () => {
    bucket = await createScratchBucket();
    proxy = await openProxy(bucket.env.S3_ENDPOINT);
    server = await startServer({ env: { ...bucket.env, S3_ENDPOINT: proxy.url } });
  });
  after(() => server.close().finally(proxy.close));

  const objectsCome = (post) => eventually(async () => (await bucket.keys(post.id)).length);
  const objectsGo = (post) => eventually(async () => !(await bucket.keys(post.id)).length);

  test('a file arrives piece by piece, is read whole and in ranges, and goes with its post', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    await befriend(ann, ben);
    const size = 20 * PIECE + 50;
    const { post, bytes, address, send } = await beginUpload(ann, size);
    await send(0, PIECE);
    await send(PIECE, 2 * PIECE);
    assert.deepEqual((await send(2 * PIECE, size)).body, { received: size, complete: true });

    await assertRefused(ben.get(address), 404);
    await share(ann, post, [ben]);
    assert.ok(bytes.equals(await ben.ok.get(address)));
    const range = `bytes=${PIECE - 1}-${size - 2}`;
    assert.ok(bytes.subarray(PIECE - 1, -1).equals(await ben.ok.get(address, { range })));
    assert.deepEqual(await fs.readdir(server.mediaDir), []);

    await objectsCome(post);
    await ann.ok.delete(`/posts/${post.id}`);
    await assertRefused(ben.get(address), 404);
    await objectsGo(post);
  });

  test('a part that is cut short leaves nothing, and may come again with no stated length', async () => {
    const ann = await server.member();
    const { post, bytes, address } = await beginUpload(ann, OBJECT_BYTES + 50);
    const broken = openPut(server, ann, address, { 'content-length': bytes.length });
    broken.request.write(bytes.subarray(0, -1));
    await objectsCome(post);
    broken.request.destroy();
    await objectsGo(post);

    const { request, reply } = openPut(server, ann, address);
    request.end(bytes);
    assert.equal((await reply).body.complete, true);
    assert.ok(bytes.equals(await ann.ok.get(address)));
  });

  test('while the store is down files answer 503, and then transfers and removals go on', async () => {
    const ann = await server.member();
    const [whole, half, deleted] = await Promise.all(
      [PIECE, 2 * PIECE, PIECE].map((size) => beginUpload(ann, size)),
    );
    await Promise.all([whole, half, deleted].map(({ send }) => send(0, PIECE)));

    proxy.cut();
    await assertRefused(ann.get(whole.address), 503, 'unavailable');
    await assertRefused(half.send(PIECE, 2 * PIECE), 503, 'unavailable');
    assert.deepEqual(await half.status(), { received: PIECE, complete: false });
    await ann.ok.delete(`/posts/${deleted.post.id}`);
    await server.context.tasks.run('removeMedia');
    await objectsCome(deleted.post);

    proxy.mend();
    assert.equal((await half.send(PIECE, 2 * PIECE)).body.complete, true);
    for (const { bytes, address } of [whole, half]) {
      assert.ok(bytes.equals(await ann.ok.get(address)));
    }
    await objectsGo(deleted.post);
    assert.ok(!server.logs.join('').includes(bucket.env.S3_SECRET_ACCESS_KEY));
  });

  test('a wrong key or bucket stops the server from starting', async () => {
    for (const [env, reason] of [
      [{ S3_SECRET_ACCESS_KEY: 'wrong' }, 'SignatureDoesNotMatch'],
      [{ S3_BUCKET: 'alcove-absent' }, 'NoSuchBucket'],
    ]) {
      await assert.rejects(startServer({ beside: server, env }), {
        message: `S3_BUCKET cannot be read at S3_ENDPOINT: ${reason}.`,
      });
    }
  });
});
