import { PIECE_BYTES, SEALED_PIECE_BYTES } from '@alcove/common/sealedFormat.js';
import { offlineError } from '../errors.js';
import { mediaUrl, overLink } from './link.js';
import { LARGEST_PART_PIECES } from './pace.js';
import { createSealer, damagedError, plainSize } from './sealing.js';

/** A phone's fetch buffers all that arrives, however slowly it is read, so each request is bounded. */
const RANGE_BYTES = LARGEST_PART_PIECES * SEALED_PIECE_BYTES;
/** The cipher runs off the JavaScript thread, so pieces are opened while the next are read. */
const PIECES_AT_ONCE = 4;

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
  const storing = [];
  let failure = null;
  const offset = () => index * SEALED_PIECE_BYTES;

  async function learnSize(response) {
    total = Number(response.headers.get('content-range')?.split('/')[1]);
    const size = plainSize(total);
    if (size === null || size > file.maxBytes) throw damagedError();
    await onSize(size);
  }

  /** Writes in order and stops at a failure, so that the file's size says where to carry on. */
  async function store(sealed, at, end, before) {
    const piece = await sealer.open(sealed, at, end === total);
    await before;
    if (failure) return;
    await files.write(path, piece, at * PIECE_BYTES);
    onProgress(end / total);
  }

  async function keep(sealed, at, end) {
    storing.push(store(sealed, at, end, storing.at(-1)).catch((error) => (failure ??= error)));
    if (storing.length >= PIECES_AT_ONCE) await storing.shift();
    if (failure) throw failure;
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
      await keep(await read(end - offset()), index, end);
      index += 1;
    } while (offset() < Math.min(rangeEnd, total));
    // A cancel counts until the last piece is written, though all may have arrived long before.
    if (offset() >= total) await link.wait(Promise.all(storing));
  }

  try {
    while (total === null || offset() < total) await overLink(account, signal, fetchRange);
  } finally {
    // What has arrived is kept, and nothing is written once this has settled.
    await Promise.all(storing);
  }
  if (failure) throw failure;
}
