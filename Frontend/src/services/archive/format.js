/** The JSON files of an export. docs/export.md describes them. */
import * as s from 'superstruct';
import { LIMITS } from '@alcove/common/limits.js';
import { itemSchema, itemsSchema, parse, uuid, wholeUpTo } from '../media/itemRules.js';
import { damagedError, foreignError, newerError } from './refusals.js';

const FORMAT = 'alcove-export';
const VERSION = 1;

export const INDEX_NAME = 'alcove.json';
export const POST_NAME = 'post.json';
export const POSTS_FOLDER = 'posts';

/** The field of an exported item that describes each of its two files. */
export const FILE_FIELDS = { full: 'file', preview: 'preview' };

const TIMESTAMP = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(\.\d+)?(Z| ?[+-]\d\d(:?\d\d)?)$/;

const id = s.coerce(uuid, s.string(), (text) => text.toLowerCase());
const count = s.min(s.integer(), 0);
const timestamp = s.pattern(s.string(), TIMESTAMP);
const file = s.object({ name: s.string(), size: wholeUpTo(LIMITS.fileBytes), crc32: count });
const item = itemSchema({ file: { file }, preview: { preview: s.optional(file) } });

const indexSchema = s.object({ version: s.literal(VERSION), posts: count });

const postSchema = s.object({
  id,
  serverId: s.defaulted(s.nullable(id), null),
  // Lists are ordered by this text, so it must be in the one form that the app writes.
  createdAt: s.coerce(timestamp, timestamp, (time) => new Date(time).toJSON()),
  items: itemsSchema(item),
});

const toJson = (value) => `${JSON.stringify(value, null, 2)}\n`;

function checked(schema, value, name) {
  const [error, output] = parse(schema, value);
  if (!error) return output;
  throw damagedError(`${name} has no valid ${error.path.join('.') || 'content'}`);
}

/** Keeps the fields of the format, so no key or local name gets out, and none that import refuses. */
function exportedItem({ size, previewSize, ...stored }) {
  const [error, output] = parse(item, stored);
  if (!error) return output;
  const odd = error.failures().map(({ path }) => path[0]);
  const fields = Object.entries(stored).filter(([name]) => !odd.includes(name));
  return s.mask(Object.fromEntries(fields), item);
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
