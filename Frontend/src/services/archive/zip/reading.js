import pako from 'pako';
import { PIECE_BYTES, createChecksum, readPieces } from '../pieces.js';
import { damagedError, unsupportedError } from '../refusals.js';
import { DEFLATED, LOCAL_HEADER, STORED, fieldsOf } from './records.js';

/** Deflate can grow a thousandfold, so it is fed little at a time. */
const FEED_BYTES = 16 * 1024;
const USUAL_HEADER_BYTES = 512;

export const alteredError = ({ name }) => damagedError(`${name} is not as it was exported`);

/** The first read takes in the entry's header too, so a small file costs only one. */
async function* packedBytes(files, path, entry) {
  const { offset, packedSize } = entry;
  const head = await files.read(
    path,
    offset,
    USUAL_HEADER_BYTES + Math.min(packedSize, PIECE_BYTES),
  );
  const { holds, u16 } = fieldsOf(head);
  if (!holds(LOCAL_HEADER)) throw alteredError(entry);
  const headerSize = LOCAL_HEADER.size + u16(26) + u16(28);
  const first = head.subarray(headerSize, headerSize + packedSize);
  yield first;
  const start = offset + headerSize + first.length;
  yield* readPieces(files, path, { start, size: packedSize - first.length });
}

async function* inflated(entry, pieces) {
  const inflater = new pako.Inflate({ raw: true });
  const ready = [];
  inflater.onData = (bytes) => ready.push(bytes);
  for await (const piece of pieces) {
    for (let at = 0; at < piece.length; at += FEED_BYTES) {
      inflater.push(piece.subarray(at, at + FEED_BYTES));
      if (inflater.err) throw alteredError(entry);
      for (const bytes of ready.splice(0)) yield bytes;
    }
  }
}

/** Hands an entry's bytes to `onBytes` a piece at a time. Rejects if they fail their checksum. */
export async function readEntry(files, path, entry, onBytes) {
  if (entry.encrypted) {
    throw unsupportedError('This ZIP has a password. Unpack it, and zip it again without one.');
  }
  if (entry.method !== STORED && entry.method !== DEFLATED) {
    throw unsupportedError(
      'Alcove can’t read this kind of compression. Zip it again with “Deflate” or “Store”.',
    );
  }
  const packed = packedBytes(files, path, entry);

  const checksum = createChecksum();
  for await (const bytes of entry.method === STORED ? packed : inflated(entry, packed)) {
    checksum.add(bytes);
    if (checksum.size > entry.size) break;
    await onBytes(bytes);
  }
  if (checksum.size !== entry.size || checksum.crc32 !== entry.crc32) throw alteredError(entry);
}
