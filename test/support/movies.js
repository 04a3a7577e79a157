/** Makes small, playable H.264 movies that carry a location in every place that cameras put one. */

export const PLACE = '+48.8584+002.2945/';

const EDGE = 64;
const TIMESCALE = 1000;
const FRAMES = 4;

const letters = (text) => Buffer.from(text, 'latin1');
const zeros = (count) => Buffer.alloc(count);
const numbers =
  (width) =>
  (...values) =>
    Buffer.from(values.map((value) => value.toString(16).padStart(2 * width, '0')).join(''), 'hex');
const [u8, u16, u32, u64] = [1, 2, 4, 8].map(numbers);

function box(type, ...parts) {
  const body = Buffer.concat(parts.filter(Boolean));
  return Buffer.concat([u32(8 + body.length), letters(type), body]);
}

const golomb = (value) => {
  const digits = (value + 1).toString(2);
  return '0'.repeat(digits.length - 1) + digits;
};
const bits = (...parts) =>
  u8(
    ...parts
      .join('')
      .match(/.{1,8}/g)
      .map((byte) => parseInt(byte.padEnd(8, '0'), 2)),
  );

const SIDE = golomb(EDGE / 16 - 1);
const SPS = Buffer.concat([u8(0x67, 66, 0, 30), bits('11', golomb(2), '10', SIDE, SIDE, '11001')]);
const PPS = u8(0x68, 0xce, 0x38, 0x80);

/** A key frame of one shade, in uncompressed macroblocks. */
function frame(index) {
  const samples = Buffer.alloc(384, 90 + 20 * index);
  const blocks = Array.from({ length: (EDGE / 16) ** 2 }, (_, n) => {
    const sliceHeader = n ? '' : `1${golomb(7)}10000${golomb(index % 2)}001`;
    return Buffer.concat([bits(sliceHeader, golomb(25)), samples]);
  });
  const slice = Buffer.concat([u8(0x65), ...blocks, u8(0x80)]);
  return Buffer.concat([u32(slice.length), slice]);
}

const MATRIX = u32(0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000);
const handler = (type) => box('hdlr', u32(0, 0), letters(type), zeros(13));

const PICTURE = {
  id: 1,
  type: 'vide',
  header: box('vmhd', u32(1, 0, 0)),
  samples: Array.from({ length: FRAMES }, (_, index) => frame(index)),
  description: box(
    'avc1',
    Buffer.concat([u32(0, 1), zeros(16), u16(EDGE, EDGE), u32(0x480000, 0x480000, 0), u16(1)]),
    Buffer.concat([zeros(32), u16(24, 0xffff)]),
    box('avcC', u8(1, 66, 0, 30, 0xff, 0xe1), u16(SPS.length), SPS, u8(1), u16(PPS.length), PPS),
  ),
};

const POSITIONS = {
  id: 2,
  type: 'meta',
  header: box('nmhd', u32(0)),
  samples: Array.from({ length: FRAMES }, (_, index) => letters(PLACE.repeat(index + 1))),
  description: box('mett', u32(0, 1), letters('\0text/plain\0')),
};

const KEYED_PLACE = box(
  'meta',
  handler('mdta'),
  box('keys', u32(0, 1), box('mdta', letters('com.apple.quicktime.location.ISO6709'))),
  box('ilst', box('\0\0\0\x01', box('data', u32(1, 0), letters(PLACE)))),
);
const USER_PLACE = box(
  'udta',
  box('©xyz', u16(PLACE.length, 0x15c7), letters(PLACE)),
  box('loci', u32(0), u16(0x15c7), letters(`${PLACE}\0\0`), u32(3201984, 150372, 0), zeros(2)),
);
const XMP_PLACE = box(
  'uuid',
  Buffer.from('be7acfcb97a942e89c71999491e3afac', 'hex'),
  letters(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${PLACE}</x:xmpmeta>`),
);

/** `offsets` places the track's two chunks, of one sample and of the rest. Fragments have none. */
function track({ id, type, header, samples, description }, ticks, offsets, wide) {
  const tables = offsets
    ? [
        box('stts', u32(0, 1, FRAMES, ticks / FRAMES)),
        box('stsc', u32(0, 2, 1, 1, 1, 2, FRAMES - 1, 1)),
        box('stsz', u32(0, 0, FRAMES, ...samples.map((sample) => sample.length))),
        wide ? box('co64', u32(0, 2), u64(...offsets)) : box('stco', u32(0, 2, ...offsets)),
      ]
    : [...['stts', 'stsc', 'stco'].map((name) => box(name, zeros(8))), box('stsz', zeros(12))];
  const information = box(
    'minf',
    header,
    box('dinf', box('dref', u32(0, 1), box('url ', u32(1)))),
    box('stbl', box('stsd', u32(0, 1), description), ...tables),
  );
  return box(
    'trak',
    box('tkhd', u32(3, 0, 0, id, 0, ticks), zeros(16), MATRIX, u32(EDGE << 16, EDGE << 16)),
    box('mdia', box('mdhd', u32(0, 0, 0, TIMESCALE, ticks, 0)), handler(type), information),
    USER_PLACE,
  );
}

const movieHeader = (ticks, ...parts) =>
  box(
    'moov',
    box(
      'mvhd',
      u32(0, 0, 0, TIMESCALE, ticks, 0x10000, 0x1000000, 0, 0),
      MATRIX,
      zeros(24),
      u32(3),
    ),
    ...parts,
    KEYED_PLACE,
    USER_PLACE,
  );

function plainBody(start, ticks, wide) {
  const tracks = [PICTURE, POSITIONS];
  const chunks = [
    ...tracks.map(({ samples }) => samples[0]),
    ...tracks.map(({ samples }) => Buffer.concat(samples.slice(1))),
  ];
  const data = Buffer.concat(chunks);
  const mdat = wide
    ? Buffer.concat([u32(1), letters('mdat'), u64(16 + data.length), data])
    : box('mdat', data);
  const at = (n) => start + mdat.length - Buffer.concat(chunks.slice(n)).length;
  return [
    mdat,
    movieHeader(ticks, ...tracks.map((it, n) => track(it, ticks, [at(n), at(n + 2)], wide))),
  ];
}

function fragmentedBody(ticks) {
  const tracks = [PICTURE, POSITIONS];
  const data = tracks.map(({ samples }) => Buffer.concat(samples));
  const part = ({ id, samples }, offset) =>
    box(
      'traf',
      box('tfhd', u32(0x20000, id)),
      box('trun', u32(0x201, FRAMES, offset, ...samples.map((sample) => sample.length))),
    );
  const fragment = (offset) =>
    box(
      'moof',
      box('mfhd', u32(0, 1)),
      part(PICTURE, offset),
      part(POSITIONS, offset + data[0].length),
    );
  const defaults = tracks.map(({ id }) => box('trex', u32(0, id, 1, ticks / FRAMES, 0, 0)));
  return [
    movieHeader(ticks, ...tracks.map((it) => track(it, ticks)), box('mvex', ...defaults)),
    fragment(fragment(0).length + 8),
    box('mdat', ...data),
  ];
}

/** `layout` is plain, wide (64-bit sizes and offsets) or fragmented. */
export function makeMovie({ seconds = 3, brand = 'isom', layout = 'plain' } = {}) {
  const ticks = Math.round((seconds * TIMESCALE) / FRAMES) * FRAMES;
  const head = Buffer.concat([
    box('ftyp', letters(brand), u32(0), letters(brand)),
    box('free', letters(PLACE)),
  ]);
  const body =
    layout === 'fragmented'
      ? fragmentedBody(ticks)
      : plainBody(head.length, ticks, layout === 'wide');
  return Buffer.concat([head, ...body, XMP_PLACE]);
}

export const hasEveryFrame = (bytes) => PICTURE.samples.every((sample) => bytes.includes(sample));
