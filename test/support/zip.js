/** A second ZIP reader and writer, on Node's zlib, that shares no code with the app's. */
import assert from 'node:assert/strict';
import { crc32, deflateRawSync } from 'node:zlib';

const MAX_32 = 0xffffffff;

/** Little-endian numbers, as many bytes wide as each digit of `widths` says. */
function pack(widths, ...values) {
  const fields = values.map((value, index) => {
    const field = Buffer.alloc(8);
    field.writeBigUInt64LE(BigInt(value));
    return field.subarray(0, Number(widths[index]));
  });
  return Buffer.concat(fields);
}

/** Reads a small, uncompressed ZIP as `[name, bytes]` pairs. */
export function unzip(zip) {
  const files = [];
  for (let at = zip.readUInt32LE(zip.length - 6); zip.readUInt32LE(at) === 0x02014b50;) {
    const nameEnd = at + 46 + zip.readUInt16LE(at + 28);
    const header = zip.readUInt32LE(at + 42);
    const start = header + 30 + zip.readUInt16LE(header + 26) + zip.readUInt16LE(header + 28);
    const bytes = zip.subarray(start, start + zip.readUInt32LE(at + 20));
    assert.equal(crc32(bytes), zip.readUInt32LE(at + 16));
    assert.deepEqual(zip.subarray(header + 4, header + 28), zip.subarray(at + 6, at + 30));
    files.push([zip.toString('utf8', at + 46, nameEnd), bytes]);
    at = nameEnd + zip.readUInt16LE(at + 30) + zip.readUInt16LE(at + 32);
  }
  return files;
}

/** Zips as a computer would. `packer` replaces the compression, to forge an entry's contents. */
export function zipUp(files, options = {}) {
  const { method = 8, descriptors, zip64, comment = '', locked } = options;
  const { packer = method === 8 ? deflateRawSync : (bytes) => bytes } = options;
  const flags = (descriptors ? 8 : 0) | (locked ? 1 : 0);
  const body = [];
  const directory = [];
  let offset = 0;

  for (const [path, content] of files) {
    const [name, bytes] = [Buffer.from(path), Buffer.from(content)];
    const packed = packer(bytes);
    const common = pack('22222', 45, flags, method, 0, 33);
    const sums = pack('444', crc32(bytes), packed.length, bytes.length);
    const timestamp = pack('2214', 0x5455, 5, 1, 0);
    const local = Buffer.concat([
      ...[pack('4', 0x04034b50), common, descriptors ? Buffer.alloc(12) : sums],
      ...[pack('22', name.length, timestamp.length), name, timestamp, packed],
      ...(descriptors ? [pack('4', 0x08074b50), sums] : []),
    ]);
    const wide = pack('22888', 1, 24, bytes.length, packed.length, offset);
    const extra = zip64 ? Buffer.concat([timestamp, wide]) : Buffer.alloc(0);
    directory.push(
      ...[pack('42', 0x02014b50, 45), common],
      zip64 ? pack('444', crc32(bytes), MAX_32, MAX_32) : sums,
      ...[pack('2222244', name.length, extra.length, 0, 0, 0, 0, zip64 ? MAX_32 : offset), name],
      extra,
    );
    body.push(local);
    offset += local.length;
  }

  const list = Buffer.concat(directory);
  const totals = [files.length, files.length, list.length, offset];
  const end64 = [
    pack('4822448888', 0x06064b50, 44, 45, 45, 0, 0, ...totals),
    pack('4484', 0x07064b50, 0, offset + list.length, 1),
  ];
  const shortTotals = zip64 ? [0xffff, 0xffff, MAX_32, MAX_32] : totals;
  const end = pack('42222442', 0x06054b50, 0, 0, ...shortTotals, comment.length);
  return Buffer.concat([...body, list, ...(zip64 ? end64 : []), end, Buffer.from(comment)]);
}
