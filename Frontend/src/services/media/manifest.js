import base64 from 'base64-js';
import * as v from 'valibot';
import { LIMITS } from '@alcove/common/limits.js';
import { TEXT_COLORS } from '@alcove/common/names.js';
import { MANIFEST_NAME } from '@alcove/common/sealedFormat.js';
import { readPostText } from '@alcove/common/text.js';
import { AppError } from '../errors.js';
import { EXTENSIONS } from './fileTypes.js';
import { createSealer } from './sealing.js';

const VERSION = 1;
const MAX_EDGE = 16_384;
export const MAX_PLACEHOLDER_LENGTH = 3000;
export const MAX_WAVEFORM_BARS = 64;
/** A recorder overruns its limit a little. The duration is only a label, so this is generous. */
const MAX_SECONDS = 2 * LIMITS.voiceSeconds;

const upTo = (max) => v.pipe(v.number(), v.minValue(0), v.maxValue(max));
const wholeUpTo = (max) => v.pipe(upTo(max), v.integer());
const uuid = v.pipe(v.string(), v.uuid());
const mimeOf = (family) =>
  v.picklist(Object.keys(EXTENSIONS).filter((mime) => mime.startsWith(`${family}/`)));

const identity = { id: uuid, order: wholeUpTo(Number.MAX_SAFE_INTEGER) };
const byteCount = v.optional(wholeUpTo(LIMITS.fileBytes));
const durationSec = v.optional(upTo(MAX_SECONDS));
const picture = {
  width: v.optional(wholeUpTo(MAX_EDGE)),
  height: v.optional(wholeUpTo(MAX_EDGE)),
  placeholder: v.optional(v.pipe(v.string(), v.maxLength(MAX_PLACEHOLDER_LENGTH), v.base64())),
  previewSize: byteCount,
};

/**
 * An item that came from outside this phone. `file` and `preview` are the fields that say where its
 * files are. Parsing drops every other field, local file names among them.
 */
export function itemSchema({ file, preview }) {
  const media = (kind, family, fields) =>
    v.object({
      ...identity,
      ...file,
      ...fields,
      kind: v.literal(kind),
      mime: mimeOf(family),
      size: byteCount,
    });
  return v.variant('kind', [
    v.object({
      ...identity,
      kind: v.literal('text'),
      text: v.pipe(
        v.string(),
        v.check((text) => !readPostText(text).error),
      ),
      bgColor: v.picklist(TEXT_COLORS),
    }),
    media('photo', 'image', { ...picture, ...preview }),
    media('video', 'video', { ...picture, ...preview, durationSec }),
    media('voice', 'audio', {
      durationSec,
      waveform: v.optional(v.pipe(v.array(wholeUpTo(100)), v.maxLength(MAX_WAVEFORM_BARS))),
    }),
  ]);
}

const sharedItem = itemSchema({
  file: { mediaKey: uuid },
  preview: { previewKey: v.optional(uuid) },
});

const areDistinct = (values) => new Set(values).size === values.length;

const manifestSchema = v.object({
  version: v.literal(VERSION),
  items: v.pipe(
    v.array(sharedItem),
    v.minLength(1),
    v.maxLength(LIMITS.itemsPerPost),
    v.check((items) => areDistinct(items.map((item) => item.id))),
    v.check((items) =>
      areDistinct(items.flatMap((item) => [item.mediaKey, item.previewKey]).filter(Boolean)),
    ),
  ),
});

function checked(manifest) {
  const { success, output } = v.safeParse(manifestSchema, manifest, { abortEarly: true });
  if (success) return output;
  throw new AppError('unshareable', 'This post holds something that can’t be shared.');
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
