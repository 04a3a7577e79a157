import base64 from 'base64-js';
import * as z from 'zod/mini';
import { LIMITS } from '@alcove/common/limits.js';
import { TEXT_COLORS } from '@alcove/common/names.js';
import { MANIFEST_NAME } from '@alcove/common/sealedFormat.js';
import { readPostText } from '@alcove/common/text.js';
import { AppError } from '../errors.js';
import { EXTENSIONS } from './fileTypes.js';
import { createSealer } from './sealing.js';

const VERSION = 1;
const MAX_EDGE = 16_384;
const MAX_PLACEHOLDER_LENGTH = 3000;
const MAX_WAVEFORM_BARS = 64;
/** A recorder overruns its limit a little. The duration is only a label, so this is generous. */
const MAX_SECONDS = 2 * LIMITS.voiceSeconds;

const upTo = (max, number = z.int()) => number.check(z.gte(0), z.lte(max));
const mimeOf = (family) =>
  z.enum(Object.keys(EXTENSIONS).filter((mime) => mime.startsWith(`${family}/`)));

const identity = { id: z.guid(), order: upTo(Number.MAX_SAFE_INTEGER) };
const byteCount = z.optional(upTo(LIMITS.fileBytes));
const durationSec = z.optional(upTo(MAX_SECONDS, z.number()));
const picture = {
  width: z.optional(upTo(MAX_EDGE)),
  height: z.optional(upTo(MAX_EDGE)),
  placeholder: z.optional(z.base64().check(z.maxLength(MAX_PLACEHOLDER_LENGTH))),
  previewSize: byteCount,
};

/**
 * An item that came from outside this phone. `file` and `preview` are the fields that say where its
 * files are. Parsing drops every other field, local file names among them.
 */
export function itemSchema({ file, preview }) {
  const media = (kind, family, fields) =>
    z.object({
      ...identity,
      ...file,
      ...fields,
      kind: z.literal(kind),
      mime: mimeOf(family),
      size: byteCount,
    });
  return z.discriminatedUnion('kind', [
    z.object({
      ...identity,
      kind: z.literal('text'),
      text: z.string().check(z.refine((text) => !readPostText(text).error)),
      bgColor: z.enum(TEXT_COLORS),
    }),
    media('photo', 'image', { ...picture, ...preview }),
    media('video', 'video', { ...picture, ...preview, durationSec }),
    media('voice', 'audio', {
      durationSec,
      waveform: z.optional(z.array(upTo(100)).check(z.maxLength(MAX_WAVEFORM_BARS))),
    }),
  ]);
}

const sharedItem = itemSchema({
  file: { mediaKey: z.guid() },
  preview: { previewKey: z.optional(z.guid()) },
});

const areDistinct = (values) => new Set(values).size === values.length;

const manifestSchema = z.object({
  version: z.literal(VERSION),
  items: z.array(sharedItem).check(
    z.minLength(1),
    z.maxLength(LIMITS.itemsPerPost),
    z.refine((items) => areDistinct(items.map((item) => item.id))),
    z.refine((items) =>
      areDistinct(items.flatMap((item) => [item.mediaKey, item.previewKey]).filter(Boolean)),
    ),
  ),
});

/** Resolves to base64. Refuses items that no recipient could open. */
export async function sealManifest(crypto, post, items) {
  const { data, error } = manifestSchema.safeParse({ version: VERSION, items });
  if (error) {
    throw new AppError('unshareable', 'This post holds something that can’t be shared.', {
      cause: error,
    });
  }
  const sealer = await createSealer(crypto, post, MANIFEST_NAME);
  const json = new TextEncoder().encode(JSON.stringify(data));
  return base64.fromByteArray(await sealer.seal(json, 0, true));
}

/** Resolves to the items in order, or to null: the server cannot vouch for what it cannot read. */
export async function openManifest(crypto, post, sealed) {
  try {
    const sealer = await createSealer(crypto, post, MANIFEST_NAME);
    const json = await sealer.open(base64.toByteArray(sealed), 0, true);
    const { items } = manifestSchema.parse(JSON.parse(new TextDecoder().decode(json)));
    return items.sort((a, b) => a.order - b.order);
  } catch {
    return null;
  }
}
