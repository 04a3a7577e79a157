import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { API_PREFIX } from '@alcove/common/names.js';
import { SEALED_PIECE_BYTES as PIECE } from '@alcove/common/sealedFormat.js';
import fc from 'fast-check';
import { assertRefused, befriend } from './support/index.js';
import { beginUpload } from './support/media.js';
import { seeded, serverForSuite } from './support/suite.js';

const SIZE = 60 * PIECE + 77;
const PART_EDGES = [0, PIECE, 2 * PIECE, 7 * PIECE, SIZE];

describe('downloading files', () => {
  const server = serverForSuite();
  let ann;
  let file;

  before(async () => {
    ann = await server.member();
    file = await beginUpload(ann, SIZE);
    for (const [index, end] of PART_EDGES.slice(1).entries())
      await file.send(PART_EDGES[index], end);
  });

  async function assertRange(range, start, end) {
    const { status, headers, body } = await ann.get(file.address, { range });
    assert.equal(status, 206);
    assert.equal(headers.get('content-range'), `bytes ${start}-${end - 1}/${SIZE}`);
    assert.ok(file.bytes.subarray(start, end).equals(body));
  }

  test('any range gives exactly its bytes, wherever the parts meet', async () => {
    const nearEdge = fc
      .tuple(fc.constantFrom(...PART_EDGES), fc.integer({ min: -2, max: 2 }))
      .map(([edge, step]) => Math.max(0, Math.min(SIZE - 1, edge + step)));
    const rangesHold = fc.asyncProperty(nearEdge, nearEdge, (one, other) => {
      const [first, last] = [Math.min(one, other), Math.max(one, other)];
      return assertRange(`bytes=${first}-${last}`, first, last + 1);
    });
    await fc.assert(rangesHold, seeded(25));
    await assertRange(`bytes=${SIZE - 9}-`, SIZE - 9, SIZE);
    await assertRange(`bytes=${SIZE - 9}-${'9'.repeat(30)}`, SIZE - 9, SIZE);
    await assertRange('bytes=-9', SIZE - 9, SIZE);
  });

  test('a range past the end is refused, and one that is not understood is ignored', async () => {
    const beyond = ann.get(file.address, { range: `bytes=${SIZE}-` });
    await assertRefused(beyond, 416);
    assert.equal((await beyond).headers.get('content-range'), `bytes */${SIZE}`);
    for (const range of ['pieces=0-1', 'bytes=0-1,5-6']) {
      const { status, headers } = await ann.call('HEAD', file.address, undefined, { range });
      assert.deepEqual([status, headers.get('content-length')], [200, String(SIZE)]);
    }
  });

  test('a reader that pauses gets the same bytes as those who overtake it or hang up', async () => {
    const begin = () =>
      fetch(server.url + API_PREFIX + file.address, {
        headers: { authorization: `Bearer ${ann.token}` },
      });
    const paused = await begin();
    await (await begin()).body.cancel();
    for (const body of await Promise.all([1, 2, 3].map(() => ann.ok.get(file.address)))) {
      assert.ok(file.bytes.equals(body));
    }
    assert.ok(file.bytes.equals(Buffer.from(await paused.arrayBuffer())));
    assert.equal(paused.headers.get('cache-control'), 'no-store');
  });

  test('a friend who was not chosen learns nothing, not even the size', async () => {
    const ben = await server.member();
    await befriend(ann, ben);
    const missing = await assertRefused(ben.get(`/media/${randomUUID()}`), 404);
    for (const headers of [{}, { range: 'bytes=0-1' }, { range: `bytes=${SIZE}-` }]) {
      assert.deepEqual(await assertRefused(ben.get(file.address, headers), 404), missing);
    }
  });
});
