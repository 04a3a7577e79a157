import CRC32 from 'crc-32';
import { cancelledError } from '../errors.js';

/** Each read or write opens its file, so few large ones beat many small ones. */
export const PIECE_BYTES = 1024 * 1024;
/** A phone reads and writes on the JavaScript thread. After this long, the screen gets a turn. */
const BUSY_MS = 50;

/** Reads `size` bytes of a file from `start`. */
export async function* readPieces(files, path, { start = 0, size }) {
  for (let done = 0; done < size; done += PIECE_BYTES) {
    yield await files.read(path, start + done, Math.min(PIECE_BYTES, size - done));
  }
}

/** Follows the size and CRC-32 of the bytes that pass by. */
export function createChecksum() {
  const checksum = {
    size: 0,
    crc32: 0,
    add(bytes) {
      checksum.size += bytes.length;
      checksum.crc32 = CRC32.buf(bytes, checksum.crc32) >>> 0;
    },
  };
  return checksum;
}

/** Writes a file from its start. Opening it costs more than a small write, so those are gathered. */
export function createAppender(files, path) {
  let waiting = [];
  let written = 0;
  let size = 0;

  async function flush() {
    let [bytes] = waiting;
    if (waiting.length !== 1) {
      bytes = new Uint8Array(size - written);
      let offset = 0;
      for (const piece of waiting) {
        bytes.set(piece, offset);
        offset += piece.length;
      }
    }
    await files.write(path, bytes, written);
    waiting = [];
    written = size;
  }

  return {
    size: () => size,

    async append(bytes) {
      // A whole piece goes out as it is, without being copied.
      if (bytes.length >= PIECE_BYTES && waiting.length) await flush();
      waiting.push(bytes);
      size += bytes.length;
      if (size - written >= PIECE_BYTES) await flush();
    },

    /** Stores a change made to `bytes` since they were appended at `offset`. */
    async amend(bytes, offset) {
      if (offset < written) await files.write(path, bytes, offset);
    },

    /** Resolves to the file's size. */
    async end() {
      if (size > written || size === 0) await flush();
      return size;
    },
  };
}

/** Counts work towards `total`. Each step is also where the work pauses, or learns it must stop. */
export function createMeter(account, { signal, onProgress }, total) {
  let done = 0;
  let pausedAt = Date.now();

  return async function advance(amount = 0) {
    done += amount;
    if (total) onProgress?.(Math.min(1, done / total));
    if (Math.abs(Date.now() - pausedAt) > BUSY_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      pausedAt = Date.now();
    }
    if (signal?.aborted || account.signal.aborted) throw cancelledError();
  };
}
