import pako from 'pako';
import { createChecksum, readPieces } from '../pieces.js';
import { damagedError, unsupportedError } from '../refusals.js';
import { LOCAL_HEADER, fieldsOf } from './records.js';

const STORED = 0;
const DEFLATED = 8;
/** Deflate can grow a thousandfold, so it is fed little at a time. */
const FEED_BYTES = 16 * 1024;

export const alteredError = ({ name }) => damagedError(`${name} is not as it was exported`);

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
  const header = fieldsOf(await files.read(path, entry.offset, LOCAL_HEADER.size));
  if (!header.holds(LOCAL_HEADER)) throw alteredError(entry);
  const start = entry.offset + LOCAL_HEADER.size + header.u16(26) + header.u16(28);
  const packed = readPieces(files, path, { start, size: entry.packedSize });

  const checksum = createChecksum();
  for await (const bytes of entry.method === STORED ? packed : inflated(entry, packed)) {
    checksum.add(bytes);
    if (checksum.size > entry.size) break;
    await onBytes(bytes);
  }
  if (checksum.size !== entry.size || checksum.crc32 !== entry.crc32) throw alteredError(entry);
}
