import { cutError, damagedError, notZipError, unsupportedError } from '../refusals.js';
import {
  DIRECTORY_ENTRY,
  END,
  END_64,
  LOCAL_HEADER,
  LOCATOR_64,
  MAX_16,
  MAX_32,
  ZIP64_EXTRA,
  fieldsOf,
} from './records.js';

/** More than the longest possible entry: 46 bytes and three fields of 64 KiB. */
const WINDOW_BYTES = 256 * 1024;
const ENCRYPTED_FLAG = 1;

const brokenListError = () => damagedError('its list of files can’t be read');

/** Resolves to where the central directory starts and ends. */
async function locate(files, path) {
  const size = await files.size(path);
  const tailSize = Math.min(size, LOCATOR_64.size + END.size + MAX_16);
  const tail = fieldsOf(await files.read(path, size - tailSize, tailSize));
  let at = tailSize - END.size;
  while (at >= 0 && !tail.holds(END, at)) at -= 1;
  if (at < 0) {
    const head = fieldsOf(await files.read(path, 0, Math.min(size, LOCAL_HEADER.size)));
    throw head.holds(LOCAL_HEADER) ? cutError() : notZipError();
  }

  let place = { disk: tail.u16(at + 4), length: tail.u32(at + 12), start: tail.u32(at + 16) };
  if (tail.holds(LOCATOR_64, at - LOCATOR_64.size)) {
    const endAt = tail.u64(at - LOCATOR_64.size + 8);
    if (endAt + END_64.size > size) throw brokenListError();
    const end = fieldsOf(await files.read(path, endAt, END_64.size));
    if (!end.holds(END_64)) throw brokenListError();
    place = { disk: end.u32(16), length: end.u64(40), start: end.u64(48) };
  }
  if (place.disk > 0) throw unsupportedError('This ZIP is split in parts. Zip it as one file.');
  if (place.start + place.length > size) throw brokenListError();
  return { start: place.start, end: place.start + place.length };
}

/** Replaces the values that did not fit in 32 bits. They follow each other in this order. */
function widen(entry, extras) {
  const { u16, u64 } = fieldsOf(extras);
  for (let at = 0; at + 4 <= extras.length; at += 4 + u16(at + 2)) {
    if (u16(at) !== ZIP64_EXTRA) continue;
    const wide = ['size', 'packedSize', 'offset'].filter((name) => entry[name] === MAX_32);
    if (at + 4 + 8 * wide.length > extras.length) throw brokenListError();
    wide.forEach((name, index) => (entry[name] = u64(at + 4 + 8 * index)));
  }
  return entry;
}

/** The entry at the start of `bytes` and how long it is, or null if they end first. */
function parseEntry(bytes, decoder) {
  if (bytes.length < DIRECTORY_ENTRY.size) return null;
  const { u16, u32, holds } = fieldsOf(bytes);
  if (!holds(DIRECTORY_ENTRY)) throw brokenListError();
  const nameEnd = DIRECTORY_ENTRY.size + u16(28);
  const extrasEnd = nameEnd + u16(30);
  const length = extrasEnd + u16(32);
  if (length > bytes.length) return null;
  const entry = {
    name: decoder.decode(bytes.subarray(DIRECTORY_ENTRY.size, nameEnd)).replace(/\\/g, '/'),
    encrypted: Boolean(u16(8) & ENCRYPTED_FLAG),
    method: u16(10),
    crc32: u32(16),
    packedSize: u32(20),
    size: u32(24),
    offset: u32(42),
  };
  return { entry: widen(entry, bytes.subarray(nameEnd, extrasEnd)), length };
}

/**
 * Yields a ZIP file's entries, many at a time. It reads the directory at the end of the file, which
 * alone says where entries stop and lets them be read in any order.
 */
export async function* readDirectory(files, path) {
  const { start, end } = await locate(files, path);
  const decoder = new TextDecoder();
  for (let at = start; at < end;) {
    let bytes = await files.read(path, at, Math.min(WINDOW_BYTES, end - at));
    const entries = [];
    for (let next = parseEntry(bytes, decoder); next; next = parseEntry(bytes, decoder)) {
      if (next.entry.offset + next.entry.packedSize > start) throw brokenListError();
      entries.push(next.entry);
      bytes = bytes.subarray(next.length);
      at += next.length;
    }
    if (!entries.length) throw brokenListError();
    yield entries;
  }
}
