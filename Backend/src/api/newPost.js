import { LIMITS } from '@alcove/common/limits.js';
import { SEAL_OVERHEAD } from '@alcove/common/sealedFormat.js';
import { z } from 'zod';
import { ids, uuid } from './schemas.js';

/** Room for a manifest in base64, with an audience beside it. */
export const NEW_POST_BYTES = 2 * LIMITS.manifestBytes;

const KEY_BYTES = 32;

const base64Of = (min, max, message) =>
  z.base64().refine((text) => {
    const size = Buffer.byteLength(text, 'base64');
    return size >= min && size <= max;
  }, message);

export const newPost = z.object({
  id: uuid,
  createdAt: z.iso
    .datetime({ offset: true })
    .transform((text) => new Date(text))
    .refine((time) => time.getUTCFullYear() >= 1900, 'That date is too long ago.'),
  key: base64Of(KEY_BYTES, KEY_BYTES, `A post key has ${KEY_BYTES} bytes.`),
  manifest: base64Of(
    SEAL_OVERHEAD,
    LIMITS.manifestBytes,
    `A manifest is one sealed piece of at most ${LIMITS.manifestBytes / 1024} KB.`,
  ),
  items: z
    .array(ids('mediaKey'))
    .max(LIMITS.filesPerPost)
    .refine(
      (items) => new Set(items.map(({ mediaKey }) => mediaKey)).size === items.length,
      'A post cannot list the same file twice.',
    ),
});
