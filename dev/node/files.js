import { constants } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { flaggingFullDisk } from '../../Frontend/src/devices/diskFull.js';

const unlessMissing = (promise, fallback) =>
  promise.catch((error) => {
    if (error.code === 'ENOENT') return fallback;
    throw error;
  });

async function withHandle(file, flags, work) {
  const handle = await fs.open(file, flags);
  try {
    return await work(handle);
  } finally {
    await handle.close();
  }
}

/** Runs `work` once `file` has a folder to go in. */
const writing = (file, work) =>
  flaggingFullDisk(async () => {
    await fs.mkdir(dirname(file), { recursive: true });
    await work(file);
  });

export function createFiles(root) {
  const locate = (path) => join(root, path);

  return {
    async size(path) {
      const stats = await unlessMissing(fs.stat(locate(path)), null);
      return stats?.isFile() ? stats.size : null;
    },

    read: (path, offset, length) =>
      withHandle(locate(path), 'r', async (handle) => {
        const { size } = await handle.stat();
        const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
        if (bytes.length > 0) await handle.read(bytes, 0, bytes.length, offset);
        return bytes;
      }),

    write: (path, bytes, offset = 0) =>
      writing(locate(path), (file) =>
        withHandle(file, constants.O_WRONLY | constants.O_CREAT, async (handle) => {
          for (let done = 0; done < bytes.length;) {
            const result = await handle.write(bytes, done, bytes.length - done, offset + done);
            done += result.bytesWritten;
          }
        }),
      ),

    move: (from, to) => writing(locate(to), (file) => fs.rename(locate(from), file)),

    remove: (path) => fs.rm(locate(path), { recursive: true, force: true }),

    list: (folder) => unlessMissing(fs.readdir(locate(folder)), []),

    uri: async (path) => pathToFileURL(locate(path)).href,

    adopt: (uri, path) => writing(locate(path), (file) => fs.rename(fileURLToPath(uri), file)),

    discard: (uri) => fs.rm(fileURLToPath(uri), { force: true }),

    async freeBytes() {
      const { bavail, bsize } = await fs.statfs(root);
      return bavail * bsize;
    },
  };
}
