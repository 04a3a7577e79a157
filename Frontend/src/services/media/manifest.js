import base64 from 'base64-js';
import * as s from 'superstruct';
import { MANIFEST_NAME } from '@alcove/common/sealedFormat.js';
import { AppError } from '../errors.js';
import { areDistinct, itemSchema, itemsSchema, parse, uuid } from './itemRules.js';
import { createSealer } from './sealing.js';

const VERSION = 1;

const sharedItem = itemSchema({
  file: { mediaKey: uuid },
  preview: { previewKey: s.optional(uuid) },
});

export const mediaKeysOf = (items) =>
  items.flatMap((item) => [item.mediaKey, item.previewKey]).filter(Boolean);

const manifestSchema = s.object({
  version: s.literal(VERSION),
  items: s.refine(itemsSchema(sharedItem), 'keys', (items) => areDistinct(mediaKeysOf(items))),
});

function checked(manifest) {
  const [error, output] = parse(manifestSchema, manifest);
  if (!error) return output;
  // Refused, because the outbox would try anything else for ever.
  throw new AppError('unshareable', 'This post holds something that can’t be shared.', {
    kind: 'refused',
  });
}

/** Resolves to base64. Refuses items that no recipient could open. */
export async function sealManifest(crypto, post, items) {
  const json = JSON.stringify(checked({ version: VERSION, items }));
  const sealer = await createSealer(crypto, post, MANIFEST_NAME);
  return base64.fromByteArray(await sealer.seal(new TextEncoder().encode(json), 0, true));
}

/** Resolves to the items in order, or to null: the server cannot vouch for what it cannot read. */
export async function openManifest(crypto, post, sealed) {
  try {
    const sealer = await createSealer(crypto, post, MANIFEST_NAME);
    const json = await sealer.open(base64.toByteArray(sealed), 0, true);
    const { items } = checked(JSON.parse(new TextDecoder().decode(json)));
    return items.sort((a, b) => a.order - b.order);
  } catch {
    return null;
  }
}
