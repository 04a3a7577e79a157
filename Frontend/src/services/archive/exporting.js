import { fileOf } from '../../utils/itemFiles.js';
import { EXTENSIONS } from '../media/fileTypes.js';
import { askPatiently } from './asking.js';
import { FILE_FIELDS, INDEX_NAME, POST_NAME, folderOf, indexJson, postJson } from './format.js';
import { eachOwnPost, fetchOwnPosts } from './ownPosts.js';
import { createMeter, readPieces } from './pieces.js';
import { requireRoom } from './refusals.js';
import { createZip } from './zip/writing.js';

/** About what a post's JSON and headers take. */
const POST_BYTES = 4096;

const weightOf = ({ items }) =>
  items.reduce((sum, item) => sum + (item.size ?? 0) + (item.previewSize ?? 0), POST_BYTES);

/** Any other failure to fetch a file costs only its post. */
const endsExport = ({ kind, code }) =>
  kind === 'cancelled' || kind === 'unauthorized' || code === 'disk_full';

/**
 * Writes all of one's own posts to a ZIP file at `path`. It resolves to
 * - `posts`, `bytes`: what the file holds;
 * - `leftOut`: how many shared posts it lacks, because their files could not be fetched;
 * - `lostFiles`: how many originals were no longer on this phone;
 * - `listed`: whether the server could be asked for the posts shared from other phones.
 */
export async function exportPosts(account, path, { localOnly = false, ...transfer }) {
  const { files } = account.devices;
  const { signal } = transfer;
  const pause = createMeter(account, transfer);
  const listed = !localOnly && (await fetchOwnPosts(account, signal));
  const report = { posts: 0, leftOut: 0, lostFiles: 0, listed };
  // Once the server is out of reach, waiting for it again for each file would take hours.
  let reachable = listed;

  let total = 0;
  for await (const post of eachOwnPost(account)) {
    total += weightOf(post);
    await pause();
  }
  await requireRoom(files, total);
  const advance = createMeter(account, transfer, total);

  /** Resolves to the `{path, size}` of a file on this phone, or to null if it can't be had. */
  async function obtain(post, file) {
    if (!file.name && !(file.mediaKey && reachable)) return null;
    try {
      const locate = () => account.media.pathOf(post.id, file, { signal });
      const source = await askPatiently(account, locate, signal);
      const size = await files.size(source);
      return size === null ? null : { path: source, size };
    } catch (error) {
      if (file.name || endsExport(error)) throw error;
      if (error.kind === 'offline') reachable = false;
      return null;
    }
  }

  /** Half a post would, once imported, take the place of the whole one that the server has. */
  async function canBeHad(post) {
    for (const item of post.items.filter(({ kind, file }) => kind !== 'text' && !file)) {
      if (!(await obtain(post, fileOf(item, 'full')))) return false;
    }
    return post.items.length > 0;
  }

  async function* copy(source) {
    for await (const bytes of readPieces(files, source.path, source)) {
      await advance(bytes.length);
      yield bytes;
    }
  }

  const zip = createZip(files, path);
  const addFile = (post, name, input) =>
    zip.add(`${folderOf(post)}/${name}`, input, new Date(post.createdAt));

  /** Stores an item's files, then adds it to `exported` unless its main file is missing. */
  async function addItem(post, item, exported) {
    const described = {};
    for (const [variant, field] of item.kind === 'text' ? [] : Object.entries(FILE_FIELDS)) {
      const file = fileOf(item, variant);
      const source = await obtain(post, file);
      if (!source && file.isPreview) break;
      if (!source) return;
      const stem = `${exported.length + 1}-${file.isPreview ? 'preview' : item.kind}`;
      const name = `${stem}.${EXTENSIONS[file.mime]}`;
      described[field] = { name, ...(await addFile(post, name, copy(source))) };
    }
    exported.push({ ...item, ...described });
  }

  async function addPost(post) {
    const exported = [];
    if (await canBeHad(post)) {
      for (const item of post.items) await addItem(post, item, exported);
    }
    const missing = post.items.length - exported.length;
    if (post.items.some((item) => item.file)) report.lostFiles += missing;
    else if (missing || !exported.length) return void (report.leftOut += 1);
    if (!exported.length) return;
    report.posts += 1;
    await addFile(post, POST_NAME, postJson(post, exported));
  }

  for await (const post of eachOwnPost(account)) {
    await addPost(post);
    await advance(POST_BYTES);
  }
  await zip.add(INDEX_NAME, indexJson(report.posts), new Date());
  return { ...report, bytes: await zip.end() };
}
