import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { SEALED_PIECE_BYTES as PIECE } from '@alcove/common/sealedFormat.js';
import { openStore } from '../src/storage/index.js';
import { OBJECT_BYTES } from '../src/storage/s3.js';
import { createScratchBucket, needsS3 } from './support/s3.js';

const newPart = (postId = randomUUID()) => ({ postId, id: randomUUID() });

async function* inChunks(bytes, size = 65_000) {
  for (let at = 0; at < bytes.length; at += size) yield bytes.subarray(at, at + size);
}

function keepsTheContract(makeSettings) {
  let settings;
  let store;
  before(async () => (store = await openStore((settings = await makeSettings()))));

  async function read(part, start, end, from = store) {
    const chunks = [];
    for await (const chunk of from.read(part, start, end)) chunks.push(Buffer.from(chunk));
    return Buffer.concat(chunks);
  }

  async function stored(size, { postId, chunkSize } = {}) {
    const [part, bytes] = [newPart(postId), randomBytes(size)];
    await store.write(part, inChunks(bytes, chunkSize));
    return { part, bytes };
  }

  test('a part of any size comes back the same, also to another process', async () => {
    const other = await openStore(settings);
    for (const size of [1, PIECE, OBJECT_BYTES, OBJECT_BYTES + 1]) {
      const { part, bytes } = await stored(size);
      assert.ok(bytes.equals(await read(part, 0, size, other)), `${size} bytes`);
    }
  });

  test('a range gives exactly its bytes', async () => {
    const size = 2 * OBJECT_BYTES + 9;
    const { part, bytes } = await stored(size, { chunkSize: size });
    const edges = [0, 1, OBJECT_BYTES - 1, OBJECT_BYTES, OBJECT_BYTES + 1, size];
    for (const start of edges) {
      for (const end of edges.filter((edge) => edge > start)) {
        const found = await read(part, start, end);
        assert.ok(bytes.subarray(start, end).equals(found), `${start} to ${end}`);
      }
    }
  });

  test('a part that is missing or too short fails, rather than giving less', async () => {
    await assert.rejects(read(newPart(), 0, 1));
    await assert.rejects(read((await stored(10)).part, 0, 11));
  });

  test('a write fails with the error of its source, and what it left can be removed', async () => {
    const [part, fault] = [newPart(), new Error('The phone hung up.')];
    async function* cutShort() {
      yield randomBytes(OBJECT_BYTES + 1);
      throw fault;
    }
    await assert.rejects(store.write(part, cutShort()), (error) => error === fault);
    await store.remove(part);
    await assert.rejects(read(part, 0, 1));
  });

  test('removing takes only what is named, and may be repeated', async () => {
    const postId = randomUUID();
    const [first, second] = [await stored(5, { postId }), await stored(5, { postId })];
    const unrelated = await stored(5);

    await store.remove(first.part);
    await store.remove(first.part);
    await assert.rejects(read(first.part, 0, 5));
    assert.deepEqual(await read(second.part, 0, 5), second.bytes);

    await store.removePost(postId);
    await store.removePost(postId);
    await assert.rejects(read(second.part, 0, 5));
    assert.deepEqual(await read(unrelated.part, 0, 5), unrelated.bytes);
  });
}

describe('the folder store', () => {
  const mediaDir = path.join(tmpdir(), `alcove-store-${randomUUID()}`);
  after(() => fs.rm(mediaDir, { recursive: true }));
  keepsTheContract(() => ({ mediaDir }));
});

describe('the S3 store', needsS3, () => {
  keepsTheContract(async () => ({ s3: (await createScratchBucket()).settings }));
});
