import { PIECE_BYTES, SEALED_PIECE_BYTES } from '@alcove/common/sealedFormat.js';
import { offlineError } from '../errors.js';
import { mediaUrl, overLink } from './link.js';
import { LARGEST_PART_PIECES } from './pace.js';
import { createSealer, damagedError, plainSize } from './sealing.js';

/** A phone's fetch buffers all that arrives, however slowly it is read, so each request is bounded. */
const RANGE_BYTES = LARGEST_PART_PIECES * SEALED_PIECE_BYTES;

/** Returns `read(length)`, which gives exactly that many of a body's next bytes. */
function exactReader(body, link) {
  const reader = body.getReader();
  let rest = new Uint8Array(0);

  return async (length) => {
    const bytes = new Uint8Array(length);
    for (let filled = 0; filled < length;) {
      if (!rest.length) {
        const { done, value } = await link.wait(reader.read());
        if (done) throw offlineError();
        rest = value;
      }
      const taken = rest.subarray(0, length - filled);
      bytes.set(taken, filled);
      filled += taken.length;
      rest = rest.subarray(taken.length);
    }
    return bytes;
  };
}

/**
 * Fetches a sealed file and opens it, piece by piece, into `path`, carrying on from what is there.
 * Its size is the server's word, held to `file.maxBytes` and proved by the last piece's seal.
 * `onSize(bytes)` is awaited before anything is written.
 */
export async function downloadFile(account, post, file, { path, signal, onSize, onProgress }) {
  const { files, crypto, transport } = account.devices;
  const sealer = await createSealer(
    crypto,
    { postId: post.serverId, key: post.key },
    file.mediaKey,
  );
  let index = Math.floor(((await files.size(path)) ?? 0) / PIECE_BYTES);
  let total = null;
  const offset = () => index * SEALED_PIECE_BYTES;

  async function learnSize(response) {
    total = Number(response.headers.get('content-range')?.split('/')[1]);
    const size = plainSize(total);
    if (size === null || size > file.maxBytes) throw damagedError();
    await onSize(size);
  }

  async function fetchRange(link) {
    const rangeEnd = offset() + RANGE_BYTES;
    const response = await link.wait(
      transport.fetch(mediaUrl(account, file.mediaKey), {
        headers: { ...account.authHeaders, Range: `bytes=${offset()}-${rangeEnd - 1}` },
        signal: link.signal,
      }),
    );
    if (response.status !== 206) {
      const body = await link.wait(response.text());
      // The app stopped just after a full last piece. Only its seal can say that it was the last.
      if (response.status !== 416 || index === 0) throw account.failure(response.status, body);
      index -= 1;
      return;
    }
    if (total === null) await learnSize(response);

    const read = exactReader(response.body, link);
    do {
      const end = Math.min(offset() + SEALED_PIECE_BYTES, total);
      const piece = await sealer.open(await read(end - offset()), index, end === total);
      await files.write(path, piece, index * PIECE_BYTES);
      index += 1;
      onProgress(end / total);
    } while (offset() < Math.min(rangeEnd, total));
  }

  while (total === null || offset() < total) await overLink(account, signal, fetchRange);
}
