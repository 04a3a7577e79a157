const START = Buffer.from([0xff, 0xd8]);
const END = Buffer.from([0xff, 0xd9]);
/** A JFIF header with square pixels and no thumbnail. */
const PLAIN_HEADER = Buffer.from('ffe000104a46494600010100000100010000', 'hex');
const SCAN = 0xda;
const QUANTISATION = 0xdb;
/** Baseline, extended and progressive: the kinds that every phone draws. */
const FRAMES = [0xc0, 0xc1, 0xc2];
const PICTURE_DATA = new Set([...FRAMES, SCAN, QUANTISATION, 0xc4, 0xdd]);

/** Adobe's fixed-size segment says whether the channels are RGB or YCbCr. */
const isColourTransform = ({ marker, bytes }) =>
  marker === 0xee && bytes.length === 16 && bytes.toString('latin1', 4, 9) === 'Adobe';

/** Coded data runs up to the next marker that is neither a stuffed zero nor a restart. */
function endOfScan(jpeg, from) {
  let at = jpeg.indexOf(0xff, from);
  while (at >= 0 && (jpeg[at + 1] === 0 || (jpeg[at + 1] & 0xf8) === 0xd0)) {
    at = jpeg.indexOf(0xff, at + 2);
  }
  return at;
}

function readSegments(jpeg) {
  if (!START.equals(jpeg.subarray(0, 2))) return [];
  const segments = [];
  for (let at = 2; jpeg[at] === 0xff;) {
    while (jpeg[at + 1] === 0xff) at += 1;
    const marker = jpeg[at + 1];
    if (marker === END[1]) return segments;
    if (at + 4 > jpeg.length) break;
    const endOfHeader = at + 2 + jpeg.readUInt16BE(at + 2);
    const end = marker === SCAN ? endOfScan(jpeg, endOfHeader) : endOfHeader;
    segments.push({ marker, bytes: jpeg.subarray(at, end) });
    at = end;
  }
  return [];
}

/**
 * Rebuilds a JPEG from the segments that draw it. EXIF, XMP, comments, thumbnails and anything
 * after the end are left behind. Returns `{jpeg, width, height}`, or null if it is no whole JPEG.
 */
export function withoutMetadata(jpeg) {
  const kept = readSegments(jpeg).filter(
    (segment) => PICTURE_DATA.has(segment.marker) || isColourTransform(segment),
  );
  const withMarker = (...markers) => kept.filter(({ marker }) => markers.includes(marker));
  const [frame, secondFrame] = withMarker(...FRAMES);
  if (!frame || secondFrame || frame.bytes.length < 13) return null;
  if (!withMarker(SCAN).length || !withMarker(QUANTISATION).length) return null;
  return {
    jpeg: Buffer.concat([
      START,
      ...(kept.some(isColourTransform) ? [] : [PLAIN_HEADER]),
      ...kept.map(({ bytes }) => bytes),
      END,
    ]),
    height: frame.bytes.readUInt16BE(5),
    width: frame.bytes.readUInt16BE(7),
  };
}
