export const GPS_MARK = 'WGS-84 at home';

const ASCII = 2;
const SHORT = 3;
const LONG = 4;
const GPS_FIELDS_AT = 38;
const GPS_MARK_AT = 68;

const words = (...values) => Buffer.from(values.flatMap((value) => [value >> 8, value & 0xff]));

/** Gives a JPEG the EXIF of a phone's camera: an orientation, and GPS fields that hold GPS_MARK. */
export function withExif(jpeg, { orientation = 1 } = {}) {
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0MM'),
    words(42, 0, 8),
    words(
      2,
      ...[0x0112, SHORT, 0, 1, orientation, 0],
      ...[0x8825, LONG, 0, 1, 0, GPS_FIELDS_AT],
      0,
      0,
    ),
    words(
      2,
      ...[0x01, ASCII, 0, 2, 0x4e00, 0],
      ...[0x12, ASCII, 0, GPS_MARK.length + 1, 0, GPS_MARK_AT],
      0,
      0,
    ),
    Buffer.from(`${GPS_MARK}\0`),
  ]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    words(0xffe1, exif.length + 2),
    exif,
    jpeg.subarray(2),
  ]);
}
