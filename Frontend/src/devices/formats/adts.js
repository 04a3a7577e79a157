const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];
const HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;

const startsFrame = (bytes, at) => bytes[at] === 0xff && (bytes[at + 1] & 0xf6) === 0xf0;

/**
 * Splits an ADTS stream into its AAC frames, up to the first that is cut short or damaged.
 * Returns null if there is not one whole frame.
 */
export function readAdts(bytes) {
  const frames = [];
  for (let at = 0; startsFrame(bytes, at);) {
    const header = HEADER_BYTES + (bytes[at + 1] & 1 ? 0 : CHECKSUM_BYTES);
    const length = ((bytes[at + 3] & 3) << 11) | (bytes[at + 4] << 3) | (bytes[at + 5] >> 5);
    if (length <= header || at + length > bytes.length) break;
    frames.push(bytes.subarray(at + header, at + length));
    at += length;
  }

  const objectType = (bytes[2] >> 6) + 1;
  const rateIndex = (bytes[2] >> 2) & 15;
  const channels = ((bytes[2] & 1) << 2) | (bytes[3] >> 6);
  if (frames.length === 0 || !SAMPLE_RATES[rateIndex]) return null;

  return {
    frames,
    channels,
    sampleRate: SAMPLE_RATES[rateIndex],
    decoderConfig: (objectType << 11) | (rateIndex << 7) | (channels << 3),
  };
}
