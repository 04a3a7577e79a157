import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** Each read or write is a trip to the thread pool, so few large ones beat many small ones. */
const CHUNK_BYTES = 1024 * 1024;

async function flush(target) {
  const handle = await fs.open(target, 'r');
  await handle.sync().finally(() => handle.close());
}

/** A store of parts in a folder. index.js says what each method promises. */
export async function openFolderStore(root) {
  await fs.mkdir(root, { recursive: true, mode: 0o700 });
  await fs.access(root, fs.constants.W_OK);
  const folderOf = (postId) => path.join(root, postId.slice(0, 2), postId);
  const fileOf = ({ postId, id }) => path.join(folderOf(postId), id);

  return {
    async write(part, chunks) {
      const folder = folderOf(part.postId);
      await fs.mkdir(folder, { recursive: true, mode: 0o700 });
      const handle = await fs.open(fileOf(part), 'wx', 0o600);
      await pipeline(chunks, handle.createWriteStream({ flush: true, highWaterMark: CHUNK_BYTES }));
      // A new name survives a power cut only once its folder is flushed, which Windows does itself.
      if (process.platform === 'win32') return;
      await Promise.all([folder, path.dirname(folder), root].map(flush));
    },

    async *read(part, start, end) {
      const handle = await fs.open(fileOf(part), 'r');
      const buffer = Buffer.allocUnsafe(Math.min(CHUNK_BYTES, end - start));
      try {
        for (let at = start; at < end;) {
          const { bytesRead } = await handle.read(buffer, 0, Math.min(buffer.length, end - at), at);
          if (!bytesRead) throw new RangeError('A stored part is shorter than its record.');
          at += bytesRead;
          yield buffer.subarray(0, bytesRead);
        }
      } finally {
        await handle.close();
      }
    },

    remove: (part) => fs.rm(fileOf(part), { force: true }),

    removePost: (postId) =>
      fs.rm(folderOf(postId), { recursive: true, force: true, maxRetries: 2 }),
  };
}
