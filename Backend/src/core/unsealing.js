/** Opens what a phone has sealed. docs/formats.md describes the format. */
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@alcove/common/limits.js';
import { ITEM_KINDS } from '@alcove/common/names.js';
import { MANIFEST_NAME, SEALED_PIECE_BYTES, pieceLabel } from '@alcove/common/sealedFormat.js';
import { z } from 'zod';
import { decrypt } from './vault.js';

/** A phone drops the fields of other kinds unread, so they must not hide a post from the operator. */
const ifValid = (field) => field.optional().catch(undefined);

const item = z.object({
  kind: z.enum(ITEM_KINDS),
  text: ifValid(z.string()),
  mediaKey: ifValid(z.guid()),
  previewKey: ifValid(z.guid()),
});
const manifest = z.object({ items: z.array(item).max(LIMITS.itemsPerPost) });

const openPiece = ({ postId, key }, name, index, isLast, bytes) =>
  decrypt(Buffer.from(key, 'base64'), pieceLabel(postId, name, index, isLast), bytes);

/** Returns the items, or null: a member can upload anything as a manifest. */
export function openManifest(post, base64) {
  try {
    const json = openPiece(post, MANIFEST_NAME, 0, true, Buffer.from(base64, 'base64'));
    return manifest.parse(JSON.parse(new TextDecoder().decode(json))).items;
  } catch {
    return null;
  }
}

/** Yields a stored file's plain bytes, a piece at a time. */
export async function* openFile(post, mediaKey, { size, read }) {
  for (let index = 0, start = 0; start < size; index += 1, start += SEALED_PIECE_BYTES) {
    const end = Math.min(start + SEALED_PIECE_BYTES, size);
    yield openPiece(post, mediaKey, index, end === size, await buffer(read(start, end)));
  }
}
