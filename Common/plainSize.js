import { SEALED_PIECE_BYTES, SEAL_OVERHEAD, sealedSize } from './sealedFormat.js';

/** The reverse of `sealedSize`, or null for a length that no sealed file has. */
export function plainSize(sealedBytes) {
  const plainBytes = sealedBytes - Math.ceil(sealedBytes / SEALED_PIECE_BYTES) * SEAL_OVERHEAD;
  return plainBytes >= 0 && sealedSize(plainBytes) === sealedBytes ? plainBytes : null;
}
