import fs from 'node:fs/promises';
import path from 'node:path';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** Each read or write is a trip to the thread pool, so few large ones beat many small ones. */
const CHUNK_BYTES = 1024 * 1024;

/** A new name survives a power cut only once its folder is flushed, which Windows does itself. */
async function flushFolder(folder) {
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Flushes in the background while more arrives, so that little is left to wait for at the end. */
async function writeDurably(handle, chunks) {
  const flushes = [];
  let isFlushing = false;
  let unflushedBytes = 0;

  async function append(buffers) {
    const length = buffers.reduce((sum, buffer) => sum + buffer.length, 0);
    const { bytesWritten } = await handle.writev(buffers);
    if (bytesWritten < length) throw Object.assign(new Error('Short write.'), { code: 'ENOSPC' });
    unflushedBytes += length;
    if (isFlushing || unflushedBytes < CHUNK_BYTES) return;
    [isFlushing, unflushedBytes] = [true, 0];
    flushes.push(handle.datasync());
    Promise.allSettled(flushes.slice(-1)).then(() => (isFlushing = false));
  }

  const writev = (batch, done) => append(batch.map(({ chunk }) => chunk)).then(done, done);
  await pipeline(chunks, new Writable({ highWaterMark: 2 * CHUNK_BYTES, writev }));
  // A disk reports a fault to one flush only, so every one of them is heard.
  await Promise.all([...flushes, handle.datasync()]);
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
      await Promise.all([
        writeDurably(handle, chunks).finally(() => handle.close()),
        ...[folder, path.dirname(folder), root].map(flushFolder),
      ]);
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
