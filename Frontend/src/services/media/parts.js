import pLimit from 'p-limit';
import {
  PIECE_BYTES,
  SEALED_PIECE_BYTES,
  pieceCount,
  sealedSize,
} from '@alcove/common/sealedFormat.js';
import { LARGEST_PART_PIECES } from './pace.js';
import { damagedError } from './sealing.js';

/** The cipher runs off the JavaScript thread, so a few pieces at once keep more cores at work. */
const PIECES_AT_ONCE = 4;

/**
 * Returns `sealPart(offset, pieces)`, which gives that stretch of a file's sealed form.
 * Two buffers take turns, so a part stays valid only until the next but one is asked for.
 */
export function createPartSealer(files, sealer, { path, size }) {
  const total = sealedSize(size);
  const lastIndex = pieceCount(size) - 1;
  const inTurn = pLimit(PIECES_AT_ONCE);
  const buffers = [];
  let turn = 0;

  async function sealPiece(index) {
    const start = index * PIECE_BYTES;
    const length = Math.min(PIECE_BYTES, size - start);
    const bytes = await files.read(path, start, length);
    if (bytes.length !== length) throw damagedError();
    return sealer.seal(bytes, index, index === lastIndex);
  }

  return async function sealPart(offset, pieces) {
    turn = 1 - turn;
    buffers[turn] ??= new Uint8Array(Math.min(total, LARGEST_PART_PIECES * SEALED_PIECE_BYTES));
    const part = buffers[turn].subarray(0, Math.min(pieces * SEALED_PIECE_BYTES, total - offset));
    const filling = [];
    for (let at = 0; at < part.length; at += SEALED_PIECE_BYTES) {
      const index = (offset + at) / SEALED_PIECE_BYTES;
      filling.push(inTurn(async () => part.set(await sealPiece(index), at)));
    }
    await Promise.all(filling);
    return part;
  };
}
