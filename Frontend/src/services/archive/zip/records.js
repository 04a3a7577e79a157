/** The fixed parts of a ZIP file's records, from PKWARE's APPNOTE, section 4.3. */
export const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
export const DIRECTORY_ENTRY = { signature: 0x02014b50, size: 46 };
export const END_64 = { signature: 0x06064b50, size: 56 };
export const LOCATOR_64 = { signature: 0x07064b50, size: 20 };
export const END = { signature: 0x06054b50, size: 22 };

export const STORED = 0;
export const DEFLATED = 8;
export const ZIP64_EXTRA = 1;

/** A field that holds its largest value has its real one in a ZIP64 record. */
export const MAX_16 = 0xffff;
export const MAX_32 = 0xffffffff;

/** Reads the little-endian numbers of a record. */
export function fieldsOf(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u32 = (at) => view.getUint32(at, true);
  return {
    u16: (at) => view.getUint16(at, true),
    u32,
    u64: (at) => u32(at) + u32(at + 4) * 2 ** 32,
    holds: ({ signature, size }, at = 0) =>
      at >= 0 && at + size <= bytes.length && u32(at) === signature,
  };
}
