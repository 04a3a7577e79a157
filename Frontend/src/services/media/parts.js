import pLimit from 'p-limit';
import {
  PIECE_BYTES,
  SEALED_PIECE_BYTES,
  pieceCount,
  sealedSize,
} from '@alcove/common/sealedFormat.js';
import { LARGEST_PART_PIECES } from './pace.js';
import { damagedError, plainSize } from './sealing.js';

/** A phone reads on the JavaScript thread: 1 MiB is few enough calls, and still a short pause. */
const PIECES_PER_READ = 4;
/** The cipher runs off that thread, so one read is sealed while the next is made. */
const READS_AT_ONCE = 2;

/**
 * Returns `sealPart(offset, pieces)`, which gives that stretch of a file's sealed form.
 * Two buffers take turns, so a part stays valid only until the next but one is asked for.
 */
export function createPartSealer(files, sealer, { path, size }) {
  const total = sealedSize(size);
  const lastIndex = pieceCount(size) - 1;
  const inTurn = pLimit(READS_AT_ONCE);
  const buffers = [];
  let turn = 0;

  /** Fills `target` with the sealed pieces from `firstIndex` on. */
  async function fill(target, firstIndex) {
    const length = plainSize(target.length);
    const bytes = await files.read(path, firstIndex * PIECE_BYTES, length);
    if (bytes.length !== length) throw damagedError();
    const sealing = Array.from({ length: pieceCount(length) }, async (_, n) => {
      const piece = bytes.subarray(n * PIECE_BYTES, (n + 1) * PIECE_BYTES);
      const index = firstIndex + n;
      target.set(await sealer.seal(piece, index, index === lastIndex), n * SEALED_PIECE_BYTES);
    });
    await Promise.all(sealing);
  }

  return async function sealPart(offset, pieces) {
    turn = 1 - turn;
    buffers[turn] ??= new Uint8Array(Math.min(total, LARGEST_PART_PIECES * SEALED_PIECE_BYTES));
    const part = buffers[turn].subarray(0, Math.min(pieces * SEALED_PIECE_BYTES, total - offset));
    const filling = [];
    const step = PIECES_PER_READ * SEALED_PIECE_BYTES;
    for (let at = 0; at < part.length; at += step) {
      filling.push(inTurn(fill, part.subarray(at, at + step), (offset + at) / SEALED_PIECE_BYTES));
    }
    await Promise.all(filling);
    return part;
  };
}
