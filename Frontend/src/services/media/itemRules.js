/** What a post's items must be, in a manifest or an export. docs/formats.md lists the rules. */
import * as s from 'superstruct';
import { LIMITS } from '@alcove/common/limits.js';
import { TEXT_COLORS } from '@alcove/common/names.js';
import { readPostText } from '@alcove/common/text.js';
import { EXTENSIONS } from './fileTypes.js';

const MAX_EDGE = 16_384;
export const MAX_PLACEHOLDER_LENGTH = 3000;
export const MAX_WAVEFORM_BARS = 64;
/** A recorder overruns its limit a little. The duration is only a label, so this is generous. */
const MAX_SECONDS = 2 * LIMITS.voiceSeconds;

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const BASE64 = /^([\da-z+/]{4})*([\da-z+/]{2}==|[\da-z+/]{3}=)?$/i;

export const uuid = s.pattern(s.string(), UUID);
export const wholeUpTo = (max) => s.size(s.integer(), 0, max);
const mimeOf = (family) =>
  s.enums(Object.keys(EXTENSIONS).filter((mime) => mime.startsWith(`${family}/`)));

const identity = { id: uuid, order: wholeUpTo(Number.MAX_SAFE_INTEGER) };
const byteCount = s.optional(wholeUpTo(LIMITS.fileBytes));
const durationSec = s.optional(s.size(s.number(), 0, MAX_SECONDS));
const placeholder = s.refine(
  s.string(),
  'placeholder',
  (text) => text.length <= MAX_PLACEHOLDER_LENGTH && BASE64.test(text),
);
const picture = {
  width: s.optional(wholeUpTo(MAX_EDGE)),
  height: s.optional(wholeUpTo(MAX_EDGE)),
  placeholder: s.optional(placeholder),
  previewSize: byteCount,
};

/**
 * An item that came from outside this phone. `file` and `preview` are the fields that say where its
 * files are. Masking drops every other field, local file names among them.
 */
export function itemSchema({ file, preview }) {
  const media = (family) => ({ ...file, mime: mimeOf(family), size: byteCount });
  const fieldsByKind = {
    text: {
      text: s.refine(s.string(), 'text', (text) => !readPostText(text).error),
      bgColor: s.enums(TEXT_COLORS),
    },
    photo: { ...media('image'), ...picture, ...preview },
    video: { ...media('video'), ...picture, ...preview, durationSec },
    voice: {
      ...media('audio'),
      durationSec,
      waveform: s.optional(s.size(s.array(wholeUpTo(100)), 0, MAX_WAVEFORM_BARS)),
    },
  };
  const kind = s.enums(Object.keys(fieldsByKind));
  const schemas = new Map(
    Object.entries(fieldsByKind).map(([name, fields]) => [
      name,
      s.object({ ...identity, kind, ...fields }),
    ]),
  );
  return s.dynamic((item) => schemas.get(item?.kind) ?? s.object({ kind }));
}

export const areDistinct = (values) => new Set(values).size === values.length;

/** A post's items, each with an id of its own. */
export const itemsSchema = (item) =>
  s.refine(s.size(s.array(item), 1, LIMITS.itemsPerPost), 'ids', (items) =>
    areDistinct(items.map(({ id }) => id)),
  );

/** Gives `[error]`, or `[undefined, a copy of the value without its unknown fields]`. */
export const parse = (schema, value) => s.validate(value, schema, { coerce: true, mask: true });
