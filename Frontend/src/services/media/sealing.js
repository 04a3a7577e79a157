import {
  SEALED_PIECE_BYTES,
  SEAL_OVERHEAD,
  pieceLabel,
  sealedSize,
} from '@alcove/common/sealedFormat.js';
import { AppError } from '../errors.js';

export const damagedError = (cause) =>
  new AppError('damaged', 'This file is damaged and can’t be opened.', { kind: 'refused', cause });

/** The reverse of `sealedSize`, or null for a length that no sealed file has. */
export function plainSize(sealedBytes) {
  const plainBytes = sealedBytes - Math.ceil(sealedBytes / SEALED_PIECE_BYTES) * SEAL_OVERHEAD;
  return plainBytes >= 0 && sealedSize(plainBytes) === sealedBytes ? plainBytes : null;
}

/** Seals and opens the pieces of one file of a post. docs/formats.md describes the format. */
export async function createSealer(crypto, { postId, key }, mediaKey) {
  const secret = await crypto.importKey(key);
  const label = (index, isLast) =>
    new TextEncoder().encode(pieceLabel(postId, mediaKey, index, isLast));

  return {
    seal: (bytes, index, isLast) => crypto.seal(secret, bytes, label(index, isLast)),

    async open(sealed, index, isLast) {
      try {
        return await crypto.open(secret, sealed, label(index, isLast));
      } catch (cause) {
        throw damagedError(cause);
      }
    },
  };
}
