/** Where one track's samples lie in the file, as `[from, to]` ranges (ISO/IEC 14496-12). */
import { uint64 } from './boxes.js';

const TFHD = { baseOffset: 0x1, description: 0x2, duration: 0x8, size: 0x10, baseIsMoof: 0x20000 };
const TRUN = {
  dataOffset: 0x1,
  firstFlags: 0x4,
  duration: 0x100,
  size: 0x200,
  flags: 0x400,
  timeOffset: 0x800,
};

/** The room taken by those of the optional four-byte `fields` that `flags` says are present. */
const widthOf = (flags, ...fields) => 4 * fields.filter((field) => flags & field).length;

async function tableRanges(boxes, track) {
  const table = await boxes.find(track, 'mdia', 'minf', 'stbl');
  const read = async (type) => {
    const box = await boxes.find(table, type);
    return box && boxes.contents(box);
  };
  const [sizes, runs, short, long] = await Promise.all(['stsz', 'stsc', 'stco', 'co64'].map(read));
  const chunkCount = (short ?? long)?.getUint32(4) ?? 0;

  const ranges = [];
  for (let chunk = 0, run = 0, sample = 0; chunk < chunkCount; chunk++) {
    if (run + 1 < runs.getUint32(4) && runs.getUint32(8 + 12 * (run + 1)) === chunk + 1) run++;
    const count = runs.getUint32(12 + 12 * run);
    const from = short ? short.getUint32(8 + 4 * chunk) : uint64(long, 8 + 8 * chunk);
    const commonSize = sizes.getUint32(4);
    let to = from + count * commonSize;
    for (let n = 0; !commonSize && n < count; n++) to += sizes.getUint32(12 + 4 * sample++);
    ranges.push([from, to]);
  }
  return ranges;
}

function runLength(run, commonSize) {
  const flags = run.getUint32(0);
  const count = run.getUint32(4);
  if (!(flags & TRUN.size)) return count * commonSize;
  const first = 8 + widthOf(flags, TRUN.dataOffset, TRUN.firstFlags, TRUN.duration);
  const stride = widthOf(flags, TRUN.duration, TRUN.size, TRUN.flags, TRUN.timeOffset);
  let length = 0;
  for (let n = 0; n < count; n++) length += run.getUint32(first + n * stride);
  return length;
}

async function defaultSizes(boxes) {
  const extension = await boxes.find(boxes.root, 'moov', 'mvex');
  const sizes = new Map();
  for (const box of extension ? await boxes.children(extension, 'trex') : []) {
    const defaults = await boxes.contents(box);
    sizes.set(defaults.getUint32(4), defaults.getUint32(16));
  }
  return sizes;
}

/** Each track's part of one fragment: `{trackId, ranges}`. */
async function fragmentParts(boxes, fragment, sizes) {
  const parts = [];
  let at = fragment.start;
  for (const box of await boxes.children(fragment, 'traf')) {
    const header = await boxes.contents(await boxes.find(box, 'tfhd'));
    const flags = header.getUint32(0);
    const trackId = header.getUint32(4);
    const hasBase = flags & TFHD.baseOffset;
    const sizeAt = (hasBase ? 16 : 8) + widthOf(flags, TFHD.description, TFHD.duration);
    const commonSize = flags & TFHD.size ? header.getUint32(sizeAt) : sizes.get(trackId);
    if (hasBase) at = uint64(header, 8);
    else if (flags & TFHD.baseIsMoof) at = fragment.start;

    const base = at;
    const ranges = [];
    for (const runBox of await boxes.children(box, 'trun')) {
      const run = await boxes.contents(runBox);
      const from = run.getUint32(0) & TRUN.dataOffset ? base + run.getInt32(8) : at;
      at = from + runLength(run, commonSize);
      ranges.push([from, at]);
    }
    parts.push({ trackId, ranges });
  }
  return parts;
}

export async function sampleRanges(boxes, track) {
  const header = await boxes.contents(await boxes.find(track, 'tkhd'), 24);
  const id = header.getUint32(header.getUint8(0) ? 20 : 12);
  const ranges = await tableRanges(boxes, track);
  const sizes = await defaultSizes(boxes);
  for (const fragment of await boxes.children(boxes.root, 'moof')) {
    const parts = await fragmentParts(boxes, fragment, sizes);
    ranges.push(...parts.flatMap((part) => (part.trackId === id ? part.ranges : [])));
  }
  return ranges;
}
