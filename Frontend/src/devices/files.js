import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { flaggingFullDisk } from './diskFull.js';

// plugins/withoutIosBackups.cjs keeps this folder out of iCloud.
const ROOT = 'alcove';

const fileAt = (path) => new File(Paths.document, ROOT, path);
const folderAt = (path) => new Directory(Paths.document, ROOT, path);

function withHandle(file, mode, offset, work) {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return work(handle);
  } finally {
    handle.close();
  }
}

const moveInto = (source, path) =>
  flaggingFullDisk(async () => {
    const target = fileAt(path);
    // An overwriting move clears its target before it looks at its source.
    if (!source.exists) throw new Error('The file to move does not exist.');
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await source.move(target, { overwrite: true });
  });

export const writeInto = (file, bytes, offset = 0) =>
  flaggingFullDisk(() => {
    if (!file.exists) file.create({ intermediates: true });
    withHandle(file, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes));
  });

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export const files = {
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  read: async (path, offset, length) =>
    withHandle(fileAt(path), FileMode.ReadOnly, offset, (handle) => handle.readBytes(length)),

  write: (path, bytes, offset) => writeInto(fileAt(path), bytes, offset),

  move: (from, to) => moveInto(fileAt(from), to),

  async remove(path) {
    deleteIfPresent(fileAt(path));
    deleteIfPresent(folderAt(path));
  },

  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },

  /** iOS players tell a file's type by its extension, so `path` needs the right one. */
  uri: async (path) => fileAt(path).uri,

  adopt: (uri, path) => moveInto(new File(uri), path),

  discard: async (uri) => deleteIfPresent(new File(uri)),

  freeBytes: async () => Paths.availableDiskSpace,
};
