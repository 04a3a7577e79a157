import { SEALED_PIECE_BYTES, sealedSize } from '@alcove/common/sealedFormat.js';
import { sharedFilesOf } from '../../utils/itemFiles.js';
import { AppError } from '../errors.js';
import { mediaUrl, overLink } from './link.js';
import { createPace } from './pace.js';
import { createPartSealer } from './parts.js';
import { createSealer } from './sealing.js';

/**
 * After a 409 the server holds more or less than we thought. After a 404 it has cleared an upload
 * that was left too long. Either way the next try finds out where things stand, and carries on.
 */
const isOutOfStep = (error) => error.status === 409 || error.status === 404;

const NOTHING_HELD = { received: 0, complete: false };

async function measure(account, file) {
  const path = `${account.folders.media}/${file.name}`;
  const size = await account.devices.files.size(path);
  if (size === null) {
    throw new AppError('file_missing', 'One of this post’s files is no longer on this phone.');
  }
  return { mediaKey: file.mediaKey, path, size, total: sealedSize(size) };
}

async function sendPart(account, { mediaKey, total }, { offset, bytes }, { signal, onSent }) {
  const { status, body } = await overLink(account, signal, (link) =>
    link.wait(
      account.devices.transport.put({
        url: mediaUrl(account, mediaKey),
        headers: {
          ...account.authHeaders,
          'Content-Type': 'application/octet-stream',
          'Content-Range': `bytes ${offset}-${offset + bytes.length - 1}/${total}`,
        },
        bytes,
        signal: link.signal,
        onProgress(sent) {
          link.moved();
          onSent(offset + sent);
        },
      }),
    ),
  );
  if (status !== 200) throw account.failure(status, body);
}

async function sendFile(account, { serverId, key }, file, { from, signal, pace, onSent }) {
  const { files, crypto } = account.devices;
  const sealer = await createSealer(crypto, { postId: serverId, key }, file.mediaKey);
  const sealPart = createPartSealer(files, sealer, file);
  const partAt = async (offset) =>
    offset < file.total ? { offset, bytes: await sealPart(offset, pace.pieces()) } : null;

  async function sendTimed(part) {
    const startedAt = Date.now();
    await sendPart(account, file, part, { signal, onSent });
    pace.record(part.bytes.length / SEALED_PIECE_BYTES, Date.now() - startedAt);
  }

  onSent(from);
  let part = await partAt(from);
  while (part) {
    [, part] = await Promise.all([sendTimed(part), partAt(part.offset + part.bytes.length)]);
  }
}

/** Sends whatever the server lacks of a post's files. After a failure, call it again to resume. */
export async function uploadPost(account, post, { signal, onProgress } = {}) {
  const files = await Promise.all(
    post.items.flatMap(sharedFilesOf).map((file) => measure(account, file)),
  );
  const total = files.reduce((sum, file) => sum + file.total, 0);
  const pace = createPace();
  let done = 0;
  const onSent = (bytes) => onProgress?.((done + bytes) / total);

  // Files go in order, so the server has nothing of those after the first that it lacks.
  let isResuming = true;
  async function heldOf({ mediaKey }) {
    if (!isResuming) return NOTHING_HELD;
    const held = await account.api.get(`/media/${mediaKey}/status`, { signal });
    isResuming = held.complete;
    return held;
  }

  try {
    for (const file of files) {
      const { received, complete } = await heldOf(file);
      if (!complete) await sendFile(account, post, file, { from: received, signal, pace, onSent });
      onSent(file.total);
      done += file.total;
    }
  } catch (error) {
    if (!isOutOfStep(error)) throw error;
    throw new AppError(error.code, error.message, { kind: 'busy', status: error.status });
  }
}
