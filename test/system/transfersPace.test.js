import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { SEALED_PIECE_BYTES } from '@alcove/common/sealedFormat.js';
import { overLink } from '../../Frontend/src/services/media/link.js';
import { createPace } from '../../Frontend/src/services/media/pace.js';

function partsAt(pace, kilobitsPerSecond, count) {
  return Array.from({ length: count }, () => {
    const pieces = pace.pieces();
    pace.record(pieces, (pieces * SEALED_PIECE_BYTES * 8) / kilobitsPerSecond);
    return pieces;
  });
}

/** A request that ends only when it is aborted. */
function hangingRequest(signal) {
  const request = {};
  request.result = overLink({ signal: new AbortController().signal }, signal, (link) => {
    request.link = link;
    return link.wait(new Promise((_, reject) => link.signal.addEventListener('abort', reject)));
  });
  return request;
}

describe('the pace of a transfer', () => {
  it('keeps to single pieces on a slow link, grows on a fast one, and shrinks again', () => {
    const pace = createPace();
    assert.deepEqual(partsAt(pace, 200, 3), [1, 1, 1]);
    assert.deepEqual(partsAt(pace, 100_000, 5), [1, 4, 16, 32, 32]);
    assert.deepEqual(partsAt(pace, 2000, 3), [32, 2, 2]);
  });

  it('is raised by a preview that went quickly, and never lowered by one', () => {
    const pace = createPace();
    pace.record(0.2, 2000);
    assert.equal(pace.pieces(), 1);
    pace.record(0.2, 100);
    pace.record(0.01, 2000);
    assert.equal(pace.pieces(), 4);
  });

  it('allows any time while bytes move, and gives up after 15 s without', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const { link, result } = hangingRequest();
    for (let moves = 0; moves < 100; moves += 1) {
      link.moved();
      t.mock.timers.tick(14_999);
    }
    assert.equal(link.signal.aborted, false);
    t.mock.timers.tick(1);
    await assert.rejects(result, { kind: 'offline' });
  });

  it('tells a cancel from a lost connection', async () => {
    const cancel = new AbortController();
    const { result } = hangingRequest(cancel.signal);
    cancel.abort();
    await assert.rejects(result, { kind: 'cancelled' });
  });
});
