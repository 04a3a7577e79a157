import { fileOf } from '../../utils/itemFiles.js';
import { newFileName } from '../media/fileTypes.js';
import { findPost } from '../posts/rows.js';
import { FILE_FIELDS } from './format.js';
import { openExport } from './opening.js';
import { fetchOwnPosts, ownPostsByItem } from './ownPosts.js';
import { createAppender, createMeter } from './pieces.js';
import { requireRoom } from './refusals.js';
import { createStaging } from './staging.js';
import { readEntry } from './zip/reading.js';

/** About what a post's row takes, and what adding it counts for in the progress. */
const ROW_BYTES = 8192;

/** Names a post's files afresh. No name in the archive ever reaches a path. */
function planPost(crypto, exported) {
  const copies = [];
  const items = exported.items.map((described) => {
    const item = { ...described, preview: undefined };
    for (const [variant, field] of Object.entries(FILE_FIELDS)) {
      const entry = described[field];
      if (!entry) continue;
      const { fields, mime } = fileOf(item, variant);
      item[fields.name] = newFileName(crypto, mime);
      item[fields.size] = entry.size;
      copies.push({ entry, name: item[fields.name] });
    }
    return item;
  });
  return { post: { ...exported, items }, copies };
}

/**
 * Adds the posts of the export at `path`: all in one transaction, once every file is in place and
 * checked. Resolves to `{added, alreadyHere}`. After a failure, undo the staging.
 */
export async function importPosts(account, path, transfer) {
  const { db, posts, folders } = account;
  const { files, crypto } = account.devices;
  const staging = createStaging(account);
  const pause = createMeter(account, transfer);
  const report = { added: 0, alreadyHere: 0 };

  /** Resolves to how many bytes the new posts will take. */
  async function plan(archive) {
    const known = await ownPostsByItem(account, db);
    let bytes = 0;
    for await (const post of archive.posts()) {
      if (await posts.hasOriginal(known.get(post.items[0].id) ?? post)) {
        report.alreadyHere += 1;
        continue;
      }
      const planned = planPost(crypto, post);
      bytes += planned.copies.reduce((sum, { entry }) => sum + entry.size, ROW_BYTES);
      await staging.add(planned);
    }
    await staging.flush();
    return bytes;
  }

  async function unpack({ entry, name }, advance) {
    const output = createAppender(files, `${folders.media}/${name}`);
    await readEntry(files, path, entry, async (bytes) => {
      await advance(bytes.length);
      await output.append(bytes);
    });
    await output.end();
  }

  async function commit(tx, advance) {
    const known = await ownPostsByItem(account, tx);
    for await (const { post: staged, copies } of staging.each(tx)) {
      const post = { ...staged, ...known.get(staged.items[0].id) };
      // Another account's export may hold a post that this one was shown under the same id.
      if ((await findPost(tx, post.id))?.state === 'received') post.id = crypto.uuid();
      // The archive itself can hold a post twice, if its folder was copied.
      if (await posts.hasOriginal(post, tx)) {
        report.alreadyHere += 1;
        const names = copies.map(({ name }) => name);
        await posts.discardFiles(tx, names);
      } else {
        report.added += 1;
        await posts.restore(tx, post);
        known.set(post.items[0].id, { id: post.id, serverId: post.serverId });
      }
      await advance(ROW_BYTES);
    }
    await staging.clear(tx);
  }

  const total = await plan(await openExport(files, path, pause));
  if (!total) return report;
  await requireRoom(files, total);
  // A post that friends can still see must not come back reading Private.
  await fetchOwnPosts(account, transfer.signal);

  const advance = createMeter(account, transfer, total);
  for await (const { copies } of staging.each()) {
    for (const copy of copies) await unpack(copy, advance);
  }
  await db.write(['posts', 'storage'], (tx) => commit(tx, advance));
  return report;
}
