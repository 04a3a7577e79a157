/** Writes AAC frames as an MP4 file of one track in one chunk (ISO/IEC 14496-12 and -14). */

const SAMPLES_PER_FRAME = 1024;
const TRACK_ID = 1;
const FULL_VOLUME = 0x0100;
const FIXED_ONE = 0x10000;
const BOX_HEADER_BYTES = 8;

function join(parts) {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    bytes.set(part, at);
    at += part.length;
  }
  return bytes;
}

const zeros = (count) => new Uint8Array(count);
const ascii = (text) => [...text].map((letter) => letter.charCodeAt(0));
const short = (value) => [(value >>> 8) & 255, value & 255];
const word = (value) => [...short(value >>> 16), ...short(value)];
const words = (...values) => values.flatMap(word);

function box(type, ...parts) {
  const body = join(parts);
  return join([word(BOX_HEADER_BYTES + body.length), ascii(type), body]);
}

const descriptor = (tag, ...body) => [tag, body.length, ...body];

const FILE_TYPE = box('ftyp', ascii('M4A '), word(0), ascii('M4A mp42isom'));
const IDENTITY_MATRIX = words(FIXED_ONE, 0, 0, 0, FIXED_ONE, 0, 0, 0, 0x40000000);

function sampleDescription({ channels, sampleRate, decoderConfig }) {
  const aacAudioStream = [0x40, 0x15, ...zeros(11)];
  const decoder = descriptor(4, ...aacAudioStream, ...descriptor(5, ...short(decoderConfig)));
  const stream = descriptor(3, ...short(TRACK_ID), 0, ...decoder, ...descriptor(6, 2));
  const format = [...short(channels), ...short(16), ...words(0, sampleRate * FIXED_ONE)];
  const entry = box('mp4a', words(0, 1, 0, 0), format, box('esds', word(0), stream));
  return box('stsd', words(0, 1), entry);
}

function sampleTable(audio, dataOffset) {
  const count = audio.frames.length;
  return box(
    'stbl',
    sampleDescription(audio),
    box('stts', words(0, 1, count, SAMPLES_PER_FRAME)),
    box('stsc', words(0, 1, 1, count, 1)),
    box(
      'stsz',
      words(0, 0, count),
      audio.frames.flatMap((frame) => word(frame.length)),
    ),
    box('stco', words(0, 1, dataOffset)),
  );
}

function movie(audio, samples, dataOffset) {
  const clock = words(0, 0, 0, audio.sampleRate, samples);
  const undeterminedLanguage = short(0x55c4);
  const enabledInMovie = 3;
  const dataInThisFile = box('dinf', box('dref', words(0, 1), box('url ', word(1))));

  const media = box(
    'mdia',
    box('mdhd', clock, undeterminedLanguage, zeros(2)),
    box('hdlr', zeros(8), ascii('soun'), zeros(13)),
    box('minf', box('smhd', zeros(8)), dataInThisFile, sampleTable(audio, dataOffset)),
  );
  const trackTimes = words(enabledInMovie, 0, 0, TRACK_ID, 0, samples, 0, 0, 0);
  const track = box('tkhd', trackTimes, short(FULL_VOLUME), zeros(2), IDENTITY_MATRIX, zeros(8));
  const playback = [...word(FIXED_ONE), ...short(FULL_VOLUME), ...zeros(10)];
  const header = box('mvhd', clock, playback, IDENTITY_MATRIX, zeros(24), word(TRACK_ID + 1));
  return box('moov', header, box('trak', track, media));
}

/** `audio` is what `readAdts` returns. */
export function writeM4a(audio) {
  const samples = audio.frames.length * SAMPLES_PER_FRAME;
  const index = movie(audio, samples, FILE_TYPE.length + BOX_HEADER_BYTES);
  return {
    bytes: join([FILE_TYPE, box('mdat', join(audio.frames)), index]),
    durationSec: samples / audio.sampleRate,
  };
}

/** The length in seconds of a file that `writeM4a` made, or null for anything else. */
export function durationOfM4a(bytes) {
  if (!FILE_TYPE.every((byte, at) => bytes[at] === byte)) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const movieAt = FILE_TYPE.length + view.getUint32(FILE_TYPE.length);
  const sampleRateAt = movieAt + 2 * BOX_HEADER_BYTES + 12;
  return view.getUint32(sampleRateAt + 4) / view.getUint32(sampleRateAt);
}
