/** The arithmetic of a sealed file. docs/formats.md describes the format. */

export const PIECE_BYTES = 256 * 1024;
export const SEAL_OVERHEAD = 12 + 16;
export const SEALED_PIECE_BYTES = PIECE_BYTES + SEAL_OVERHEAD;
export const MAX_PIECES_PER_PART = 64;
export const MANIFEST_NAME = 'manifest';

/** An empty file is still one piece, so that it cannot be swapped for nothing. */
export const pieceCount = (plainBytes) => Math.max(1, Math.ceil(plainBytes / PIECE_BYTES));

export const sealedSize = (plainBytes) => plainBytes + pieceCount(plainBytes) * SEAL_OVERHEAD;

/** The additional data that ties a piece to its post, its file and its place in the file. */
export const pieceLabel = (postId, mediaKey, index, isLast) =>
  `alcove1:${postId}:${mediaKey}:${index}:${isLast ? 1 : 0}`;
