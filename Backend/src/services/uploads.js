import { randomUUID } from 'node:crypto';
import { conflict, notFound, tooLarge } from '../core/errors.js';
import { MAX_SEALED_BYTES, readPartBody } from '../core/parts.js';
import * as media from '../repositories/media.js';
import * as users from '../repositories/users.js';

const overtaken = () => conflict('overtaken', 'A newer upload of this file has taken over.');

function quotaFull(bytes) {
  const [gigabytes, megabytes] = [bytes / 1024 ** 3, bytes / 1024 ** 2];
  const quota = Number.isInteger(gigabytes) ? `${gigabytes} GB` : `${megabytes} MB`;
  const advice = 'Delete some, or make them private again, and retry.';
  return tooLarge(`Your shared posts can take up ${quota} in all. ${advice}`, 'quota_full');
}

/**
 * A part goes through three steps: it becomes its file's one writer, it is stored, and it is counted
 * if it is the writer still. No lock or connection is held while its bytes arrive. The newest part
 * always takes over, so a dead connection cannot hold up its own retry.
 */
export default function createUploads({ db, events, services, settings }) {
  const arriving = new Map();

  async function status(ownerId, mediaKey) {
    const file = await media.findOwn(db, ownerId, mediaKey);
    if (!file) throw notFound('file');
    return { received: file.received, complete: file.complete };
  }

  async function checkQuota(tx, ownerId, moreBytes) {
    const { mediaQuotaBytes } = settings;
    if (moreBytes > 0 && (await media.bytesOf(tx, ownerId)) + moreBytes > mediaQuotaBytes) {
      throw quotaFull(mediaQuotaBytes);
    }
  }

  /** Returns the file as it was before. */
  async function takeOver(tx, ownerId, mediaKey, { id, start, size = MAX_SEALED_BYTES }) {
    const [, file] = await Promise.all([
      users.lock(tx, [ownerId]),
      media.lockOwn(tx, ownerId, mediaKey),
    ]);
    if (!file) throw notFound('file');
    if (file.complete) throw conflict('wrong_offset', 'All of that file has already arrived.');
    if (start !== file.received) {
      throw conflict('wrong_offset', `The next part starts at byte ${file.received}.`);
    }
    if (start > 0 && size !== file.size) {
      throw conflict('wrong_size', `That file was begun with ${file.size} bytes in all.`);
    }
    await checkQuota(tx, ownerId, size - (file.size ?? 0));
    await media.setWriter(tx, mediaKey, { ownerId, size, partId: id });
    return file;
  }

  /** Returns the number of bytes stored. */
  async function store(part, body, signal) {
    const { chunks, length } = readPartBody(body, part.length, signal);
    await services.storage.write(part, chunks);
    return length();
  }

  /** Removes a part that will never be counted, and says why not. */
  async function discard(ownerId, mediaKey, part, reason) {
    await services.storage.remove(part);
    const file = await media.findOwn(db, ownerId, mediaKey);
    throw file?.postId === part.postId ? reason : notFound('file');
  }

  async function receive(ownerId, mediaKey, declared, body, signal) {
    const { postId, writer } = await db.transaction((tx) =>
      takeOver(tx, ownerId, mediaKey, declared),
    );
    if (writer) {
      arriving.get(writer)?.abort(overtaken());
      await services.storage.remove({ postId, id: writer });
    }

    const part = { ...declared, postId };
    const giveUp = (reason) => discard(ownerId, mediaKey, part, reason);
    const length = await store(part, body, signal).catch(giveUp);
    // If this call fails, the part may have been counted after all, so its bytes must stay.
    const file = await media.countPart(db, mediaKey, {
      ...part,
      length,
      size: part.size ?? length,
    });
    if (!file) return giveUp(overtaken());
    // With its last file a post enters its owner's feed.
    if (file.complete) events.hint(db, [ownerId], ['posts']);
    return file;
  }

  return {
    status,

    /** `declared` is what `readPartHeaders` gives. Resolves to `{received, complete}`. */
    async add(ownerId, mediaKey, declared, body) {
      if (declared.idempotencyKey && (await media.findRepeatedPart(db, mediaKey, declared))) {
        return status(ownerId, mediaKey);
      }
      const id = randomUUID();
      const stop = new AbortController();
      arriving.set(id, stop);
      try {
        return await receive(ownerId, mediaKey, { ...declared, id }, body, stop.signal);
      } finally {
        arriving.delete(id);
      }
    },
  };
}
