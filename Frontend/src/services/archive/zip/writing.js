/**
 * A ZIP writer for stored files. The libraries that stream past 4 GB keep their CRC-32 to
 * themselves, and the export needs it too: a second pass would double its time on a phone.
 */
import { createAppender, createChecksum } from '../pieces.js';
import {
  DIRECTORY_ENTRY,
  END,
  END_64,
  LOCAL_HEADER,
  LOCATOR_64,
  MAX_16,
  MAX_32,
  STORED,
  ZIP64_EXTRA,
} from './records.js';

const ZIP64_VERSION = 45;
const MADE_ON_UNIX = (3 << 8) | ZIP64_VERSION;
const UTF8_FLAG = 1 << 11;
/** A plain file, rw-rw-r--, in the upper half of the attributes. */
const UNIX_FILE = 0o100664 * 2 ** 16;
const NO_BYTES = new Uint8Array(0);

const u16 = (value) => [value & 0xff, (value >>> 8) & 0xff];
const u32 = (value) => [...u16(value), ...u16(value >>> 16)];
const u64 = (value) => [...u32(value), ...u32(Math.floor(value / 2 ** 32))];
const record = (...fields) => Uint8Array.from(fields.flat());

/** Local time to the nearest two seconds, in the years from 1980 to 2107. */
function dosTime(date) {
  const year = Math.min(Math.max(date.getFullYear() - 1980, 0), 127);
  const time = (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1);
  return [...u16(time), ...u16((year << 9) | ((date.getMonth() + 1) << 5) | date.getDate())];
}

/** The fields that a file's header and its entry in the directory have in common. */
const describe = ({ name, modified, crc32, size }, extra = NO_BYTES) => [
  ...u16(ZIP64_VERSION),
  ...u16(UTF8_FLAG),
  ...u16(STORED),
  ...dosTime(modified),
  ...u32(crc32),
  ...u32(size), // packed
  ...u32(size),
  ...u16(name.length),
  ...u16(extra.length),
];

function directoryEntry(file, offset) {
  const extra = offset >= MAX_32 ? record(u16(ZIP64_EXTRA), u16(8), u64(offset)) : NO_BYTES;
  const bytes = new Uint8Array(DIRECTORY_ENTRY.size + file.name.length + extra.length);
  bytes.set(record(u32(DIRECTORY_ENTRY.signature), u16(MADE_ON_UNIX), describe(file, extra)));
  bytes.set(record(u32(UNIX_FILE), u32(Math.min(offset, MAX_32))), DIRECTORY_ENTRY.size - 8);
  bytes.set(file.name, DIRECTORY_ENTRY.size);
  bytes.set(extra, DIRECTORY_ENTRY.size + file.name.length);
  return bytes;
}

/** The records that say how many files there are, and where their directory starts and ends. */
function ending(count, start, end) {
  const shortCount = u16(Math.min(count, MAX_16));
  const place = [end - start, start];
  const shortPlace = place.flatMap((value) => u32(Math.min(value, MAX_32)));
  const last = [u32(END.signature), u16(0), u16(0), shortCount, shortCount, shortPlace, u16(0)];
  if (count < MAX_16 && end < MAX_32) return record(...last);
  return record(
    ...[u32(END_64.signature), u64(END_64.size - 12), u16(MADE_ON_UNIX), u16(ZIP64_VERSION)],
    ...[u32(0), u32(0), u64(count), u64(count), place.flatMap(u64)],
    ...[u32(LOCATOR_64.signature), u32(0), u64(end), u32(1)],
    ...last,
  );
}

/** Starts a ZIP file at `path`. Add one file at a time, each under 4 GB, and then end it. */
export function createZip(files, path) {
  const output = createAppender(files, path);
  const encoder = new TextEncoder();
  const directory = [];

  return {
    /** `input` is a string, or an async iterable of bytes. Resolves to its `{size, crc32}`. */
    async add(fileName, input, modified) {
      const name = encoder.encode(fileName);
      const offset = output.size();
      const header = new Uint8Array(LOCAL_HEADER.size + name.length);
      await output.append(header);

      const checksum = createChecksum();
      for await (const bytes of typeof input === 'string' ? [encoder.encode(input)] : input) {
        checksum.add(bytes);
        await output.append(bytes);
      }

      const { size, crc32 } = checksum;
      const file = { name, modified, size, crc32 };
      header.set(record(u32(LOCAL_HEADER.signature), describe(file)));
      header.set(name, LOCAL_HEADER.size);
      await output.amend(header, offset);
      directory.push(directoryEntry(file, offset));
      return { size, crc32 };
    },

    /** Resolves to the ZIP's size. */
    async end() {
      const start = output.size();
      for (const entry of directory) await output.append(entry);
      await output.append(ending(directory.length, start, output.size()));
      return output.end();
    },
  };
}
