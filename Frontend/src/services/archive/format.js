/** The JSON files of an export. docs/export.md describes them. */
import * as v from 'valibot';
import { LIMITS } from '@alcove/common/limits.js';
import { itemSchema } from '../media/manifest.js';
import { damagedError, foreignError, newerError } from './refusals.js';

const FORMAT = 'alcove-export';
const VERSION = 1;

export const INDEX_NAME = 'alcove.json';
export const POST_NAME = 'post.json';
export const POSTS_FOLDER = 'posts';

/** The field of an exported item that describes each of its two files. */
export const FILE_FIELDS = { full: 'file', preview: 'preview' };

const uuid = v.pipe(v.string(), v.uuid(), v.toLowerCase());
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const file = v.object({
  name: v.string(),
  size: v.pipe(count, v.maxValue(LIMITS.fileBytes)),
  crc32: count,
});
const item = itemSchema({ file: { file }, preview: { preview: v.optional(file) } });

const indexSchema = v.object({ version: v.literal(VERSION), posts: count });

const postSchema = v.object({
  id: uuid,
  serverId: v.nullish(uuid, null),
  // Lists are ordered by this text, so it must be in the one form that the app writes.
  createdAt: v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.transform((time) => new Date(time).toJSON()),
    v.string(),
  ),
  items: v.pipe(
    v.array(item),
    v.minLength(1),
    v.maxLength(LIMITS.itemsPerPost),
    v.checkItems(({ id }, index, items) => items.findIndex((other) => other.id === id) === index),
  ),
});

const toJson = (value) => `${JSON.stringify(value, null, 2)}\n`;

function checked(schema, value, name) {
  const { success, output, issues } = v.safeParse(schema, value, { abortEarly: true });
  if (success) return output;
  throw damagedError(`${name} has no valid ${v.getDotPath(issues[0]) ?? 'content'}`);
}

/** Keeps the fields of the format, so no key or local name gets out, and none that import refuses. */
function exportedItem(stored) {
  const { issues = [] } = v.safeParse(item, stored);
  const odd = issues.map(({ path }) => path[0].key);
  const fields = Object.entries(stored).filter(([name]) => !odd.includes(name));
  return v.parse(item, { ...Object.fromEntries(fields), size: undefined, previewSize: undefined });
}

export const indexJson = (posts) =>
  toJson({ format: FORMAT, version: VERSION, exportedAt: new Date(), posts });

export const postJson = ({ id, serverId, createdAt }, items) =>
  toJson({ id, serverId, createdAt, items: items.map(exportedItem) });

/** Sorts by date in a file manager, and holds no character that Windows forbids. */
export const folderOf = ({ id, createdAt }) =>
  `${POSTS_FOLDER}/${createdAt.slice(0, 19).replace('T', '_').replace(/:/g, '')}_${id}`;

export function checkedIndex(index) {
  if (index?.format !== FORMAT) throw foreignError();
  if (index.version > VERSION) throw newerError();
  return checked(indexSchema, index, INDEX_NAME);
}

export const checkedPost = (post, name) => checked(postSchema, post, name);
