import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pathOf, phone, uriOf } from '../phone.js';
import { Exchange } from './network.js';

const statsOf = ({ uri }) => fs.statSync(pathOf(uri), { throwIfNoEntry: false });

class Entry {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {
    if (!this.uri.startsWith('file:///')) throw new Error('URI is not absolute');
  }
  delete() {
    fs.rmSync(pathOf(this.uri), { recursive: true });
  }
  async move(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    if (target.exists) target.delete();
    fs.renameSync(pathOf(this.uri), pathOf(target.uri));
    this.uri = target.uri;
  }
}

class Handle {
  offset = 0;
  constructor(descriptor) {
    this.descriptor = descriptor;
  }
  readBytes(length) {
    const bytes = new Uint8Array(length);
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += count;
    return bytes.slice(0, count);
  }
  writeBytes(bytes) {
    phone.needSpace();
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }
  close() {
    fs.closeSync(this.descriptor);
  }
}

class FileSystemFile extends Entry {
  get exists() {
    return statsOf(this)?.isFile() ?? false;
  }
  get size() {
    return statsOf(this)?.size ?? 0;
  }
  get lastModified() {
    return statsOf(this)?.mtimeMs ?? null;
  }
  create({ intermediates } = {}) {
    if (intermediates) fs.mkdirSync(dirname(pathOf(this.uri)), { recursive: true });
    fs.writeFileSync(pathOf(this.uri), '', { flag: 'wx' });
  }
  open(mode) {
    return new Handle(fs.openSync(pathOf(this.uri), { r: 'r', rw: 'r+' }[mode]));
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(pathOf(this.uri)));
  }
}

class FileSystemDirectory extends Entry {
  get exists() {
    return statsOf(this)?.isDirectory() ?? false;
  }
  create({ intermediates, idempotent } = {}) {
    if (!this.exists) fs.mkdirSync(pathOf(this.uri), { recursive: intermediates });
    else if (!idempotent) throw new Error('The directory already exists');
  }
  listAsRecords() {
    return fs.readdirSync(pathOf(this.uri), { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(join(pathOf(this.uri), entry.name, entry.isDirectory() ? '/' : '')),
    }));
  }
}

class FileSystemUploadTask extends Exchange {
  async start(url, file, { httpMethod, headers }) {
    const reply = await this.send(url, httpMethod, headers, await file.bytes());
    return { status: reply.statusCode, headers: reply.headers, body: await text(reply) };
  }
}

export const FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask,
  documentDirectory: `${uriOf(phone.documents)}/`,
  cacheDirectory: `${uriOf(phone.cache)}/`,
  get availableDiskSpace() {
    return phone.diskFull ? 0 : 2 ** 35;
  },
};
