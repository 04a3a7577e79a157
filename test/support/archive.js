import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

export const onDisk = (phone, ...path) => join(phone.folder, 'files', ...path);

/** Resolves to the export's report, with its bytes as `zip`. */
export async function exportFrom(phone, options) {
  const { path, ...report } = await phone.account.archive.export(options);
  return { ...report, zip: await readFile(onDisk(phone, path)) };
}

export async function importInto(phone, zip, transfer) {
  const picked = join(phone.folder, 'picked.zip');
  await writeFile(picked, zip);
  return phone.account.archive.import(pathToFileURL(picked).href, transfer);
}

/** A phone's own posts, with a hash of each file in place of its name. */
export async function contentsOf(phone) {
  const { posts, folders } = phone.account;
  const hash = (name) =>
    name &&
    createHash('sha256')
      .update(readFileSync(onDisk(phone, folders.media, name)))
      .digest('hex');
  const contents = [];
  for (const { id, createdAt, items } of await posts.ownRecords({ limit: 10_000 })) {
    for (const { file, previewFile, mediaKey, previewKey, ...item } of items) {
      const hashes = { file: hash(file), preview: hash(previewFile) };
      contents.push({ postId: id, createdAt, ...item, ...hashes });
    }
  }
  return contents;
}

/** All that an import could leave behind. */
export async function footprintOf({ account, devices }) {
  return {
    posts: await account.db.all('SELECT * FROM posts'),
    staged: await account.db.all('SELECT * FROM staged_posts'),
    media: await devices.files.list(account.folders.media),
    scratch: await devices.files.list(account.folders.scratch),
  };
}
