import {
  FILE_FIELDS,
  INDEX_NAME,
  POSTS_FOLDER,
  POST_NAME,
  checkedIndex,
  checkedPost,
} from './format.js';
import { damagedError, foreignError, unsupportedError } from './refusals.js';
import { readDirectory } from './zip/directory.js';
import { alteredError, readEntry } from './zip/reading.js';

const MAX_JSON_BYTES = 1024 * 1024;

const isNamed = (path, name) => `/${path}`.endsWith(`/${name}`);

/** The folder that holds the export, however deep a computer has wrapped it. */
function findRoot(paths) {
  const indexes = paths.filter((path) => isNamed(path, INDEX_NAME) && !path.includes('__macosx/'));
  if (!indexes.length) throw foreignError();
  if (indexes.length > 1) {
    throw unsupportedError('This ZIP holds more than one export. Zip each by itself.');
  }
  return indexes[0].slice(0, -INDEX_NAME.length);
}

/** Opens the export at `path`. Files that the format does not name are never read. */
export async function openExport(files, path, pause) {
  // Some file systems change the case of names.
  const entries = new Map();
  for await (const some of readDirectory(files, path)) {
    for (const entry of some) entries.set(entry.name.toLowerCase(), entry);
    await pause();
  }

  async function readJson(entry) {
    if (entry.size > MAX_JSON_BYTES) throw damagedError(`${entry.name} is too long`);
    const bytes = new Uint8Array(entry.size);
    let filled = 0;
    await readEntry(files, path, entry, (piece) => {
      bytes.set(piece, filled);
      filled += piece.length;
    });
    try {
      return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
    } catch {
      throw damagedError(`${entry.name} is not JSON in UTF-8`);
    }
  }

  /**
   * The ZIP's own checksums are made anew when it is zipped again, so they only count once they
   * match the ones that were written at export.
   */
  function entryOf(folder, { name, size, crc32 }) {
    const entry = entries.get(folder + name.toLowerCase());
    if (!entry) throw damagedError(`${folder}${name.slice(0, 80)} is missing`);
    // An encrypted entry may hide its checksum, and is refused for its password when it is read.
    if (entry.size === size && (entry.crc32 === crc32 || entry.encrypted)) return entry;
    throw alteredError(entry);
  }

  const paths = [...entries.keys()];
  const root = findRoot(paths);
  const index = checkedIndex(await readJson(entries.get(root + INDEX_NAME)));
  const postPaths = paths.filter(
    (name) => name.startsWith(`${root}${POSTS_FOLDER}/`) && isNamed(name, POST_NAME),
  );
  if (postPaths.length < index.posts) {
    throw damagedError(`it holds ${postPaths.length} of the ${index.posts} posts it should`);
  }

  return {
    /** Yields each post, with a ZIP entry in place of each file's description. */
    async *posts() {
      for (const postPath of postPaths) {
        const entry = entries.get(postPath);
        const post = checkedPost(await readJson(entry), entry.name);
        const folder = postPath.slice(0, -POST_NAME.length);
        for (const item of post.items) {
          for (const field of Object.values(FILE_FIELDS)) {
            item[field] &&= entryOf(folder, item[field]);
          }
        }
        yield post;
        await pause();
      }
    },
  };
}
