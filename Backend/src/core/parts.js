/** The rules for one part of an upload. docs/formats.md describes them. */
import { on } from 'node:events';
import { LIMITS } from '@alcove/common/limits.js';
import {
  MAX_PIECES_PER_PART,
  SEALED_PIECE_BYTES,
  sealedSize,
} from '@alcove/common/sealedFormat.js';
import { badInput, tooLarge } from './errors.js';

export const MAX_SEALED_BYTES = sealedSize(LIMITS.fileBytes);
const CHUNKS_BUFFERED = 16;

const fileTooLarge = () => tooLarge(`A file can be at most ${LIMITS.fileBytes / 1024 ** 2} MB.`);
const wrongLength = () => badInput('The body is empty, or not as long as its headers say.');

function readContentRange(header) {
  const [start, last, size] = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(header)?.slice(1).map(Number) ?? [];
  if (size > MAX_SEALED_BYTES) throw fileTooLarge();
  if (!(start <= last && last < size)) throw badInput('Content-Range must be: bytes a-b/total.');

  const length = last + 1 - start;
  const endsAtPiece = last + 1 === size || length % SEALED_PIECE_BYTES === 0;
  const rule = `A part is 1 to ${MAX_PIECES_PER_PART} whole sealed pieces.`;
  if (start % SEALED_PIECE_BYTES !== 0 || !endsAtPiece) throw badInput(rule);
  if (length > MAX_PIECES_PER_PART * SEALED_PIECE_BYTES) throw tooLarge(rule);
  return { start, length, size };
}

/**
 * Where a part starts, its length and its file's size, judged before any of the body is read.
 * A whole file sent in chunks has neither length nor size until it ends.
 */
export function readPartHeaders(headers) {
  const { 'content-range': range, 'content-length': stated } = headers;
  const length = stated === undefined ? undefined : Number(stated);
  if (length > MAX_SEALED_BYTES) throw fileTooLarge();
  const part = range === undefined ? { start: 0, length, size: length } : readContentRange(range);
  if (length === 0 || (length && length !== part.length)) throw wrongLength();
  return { ...part, idempotencyKey: headers['idempotency-key'] };
}

/**
 * A body's chunks, which fail unless they come to the `expected` length. Unlike a stream's own
 * iterator they leave the connection open when they stop early, so a refusal can still be sent.
 */
export function readPartBody(body, expected, signal) {
  let length = 0;

  async function* read() {
    if (body.destroyed) throw wrongLength();
    const options = { signal, close: ['end', 'close'], highWaterMark: CHUNKS_BUFFERED };
    try {
      for await (const [chunk] of on(body, 'data', options)) {
        length += chunk.length;
        if (length > (expected ?? MAX_SEALED_BYTES)) break;
        yield chunk;
      }
    } catch (error) {
      signal.throwIfAborted();
      if (error !== body.errored) throw error;
    } finally {
      body.resume();
    }
    if (length > MAX_SEALED_BYTES) throw fileTooLarge();
    if (!body.readableEnded || !length || length !== (expected ?? length)) throw wrongLength();
  }

  return { chunks: read(), length: () => length };
}
