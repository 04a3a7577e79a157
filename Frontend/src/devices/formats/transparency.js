import UPNG from 'upng-js';

const OPAQUE = 255;
const BMP_HEADER_BYTES = 54;

function decode(png) {
  const image = UPNG.decode(png);
  const { width, height } = image;
  return { width, height, rgba: new Uint8Array(UPNG.toRGBA8(image)[0], 0, width * height * 4) };
}

export const hasTransparency = (png) =>
  decode(png).rgba.some((value, index) => index % 4 === 3 && value < OPAQUE);

function blankBitmap(width, height, rowBytes) {
  const bitmap = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height);
  const header = new DataView(bitmap.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bitmap.length, true);
  header.setUint32(10, BMP_HEADER_BYTES, true);
  header.setUint32(14, 40, true); // size of the info header
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // planes
  header.setUint16(28, 24, true); // bits per pixel
  return bitmap;
}

/** Lays a PNG over white. The result is a BMP, which every phone reads and needs no compressing. */
export function bitmapOnWhite(png) {
  const { width, height, rgba } = decode(png);
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bitmap = blankBitmap(width, height, rowBytes);

  for (let y = 0, from = 0; y < height; y += 1) {
    // Rows run from the bottom up, and colours from blue to red.
    let to = BMP_HEADER_BYTES + (height - 1 - y) * rowBytes;
    for (let x = 0; x < width; x += 1, from += 4, to += 3) {
      const cover = rgba[from + 3] / OPAQUE;
      const white = OPAQUE - rgba[from + 3];
      bitmap[to] = rgba[from + 2] * cover + white;
      bitmap[to + 1] = rgba[from + 1] * cover + white;
      bitmap[to + 2] = rgba[from] * cover + white;
    }
  }
  return bitmap;
}
