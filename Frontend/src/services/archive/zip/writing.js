import { makeZip } from 'client-zip';
import { createAppender } from '../pieces.js';
import { END, END_64, LOCATOR_64, MAX_16, fieldsOf } from './records.js';

const ZIP64_VERSION = 45;

/** client-zip turns to ZIP64 past 4 GB, but not for a smaller archive of too many files to count. */
async function addLargeCount(files, path, size, count) {
  const endAt = size - END.size;
  const tail = await files.read(path, endAt - LOCATOR_64.size, LOCATOR_64.size + END.size);
  if (fieldsOf(tail).holds(LOCATOR_64)) return;

  const end = tail.subarray(LOCATOR_64.size);
  const records = new Uint8Array(END_64.size + LOCATOR_64.size + END.size);
  const view = new DataView(records.buffer);
  const put64 = (at, value) => view.setBigUint64(at, BigInt(value), true);
  view.setUint32(0, END_64.signature, true);
  put64(4, END_64.size - 12);
  view.setUint16(12, ZIP64_VERSION, true);
  view.setUint16(14, ZIP64_VERSION, true);
  put64(24, count);
  put64(32, count);
  put64(40, fieldsOf(end).u32(12));
  put64(48, fieldsOf(end).u32(16));
  view.setUint32(END_64.size, LOCATOR_64.signature, true);
  put64(END_64.size + 8, endAt);
  view.setUint32(END_64.size + 16, 1, true);
  records.set(end, END_64.size + LOCATOR_64.size);
  await files.write(path, records, endAt);
}

/**
 * Stores `entries`, an async iterable of `{name, input, lastModified}`, in a new ZIP file. Each is
 * asked for only after the one before has been read to its end. Resolves to the file's size.
 */
export async function writeZip(files, path, entries) {
  let count = 0;
  async function* counted() {
    for await (const entry of entries) {
      count += 1;
      yield entry;
    }
  }

  const output = createAppender(files, path);
  const reader = makeZip(counted()).getReader();
  for (let step = await reader.read(); !step.done; step = await reader.read()) {
    await output.append(step.value);
  }
  const size = await output.end();
  if (count >= MAX_16) await addLargeCount(files, path, size, count);
  return files.size(path);
}
