import { sharedFilesOf } from '../../utils/itemFiles.js';
import { newFileName } from './fileTypes.js';

/**
 * Brings the files of one's own post, made on another phone, to this one to stay.
 * Resolves to its items with their local names and true sizes.
 */
export function keepOriginals(account, cache, post, { signal, onProgress } = {}) {
  const { files, crypto } = account.devices;
  const items = post.items.map((item) => ({ ...item }));
  const wanted = items.flatMap((item) =>
    sharedFilesOf(item).map((file) => ({ item, file, name: newFileName(crypto, file.mime) })),
  );
  const homeOf = (name) => `${account.folders.media}/${name}`;

  return cache.holding(post.serverId, async () => {
    // Nothing leaves the cache until all is there, so a try that fails loses no progress.
    const paths = [];
    for (const { file } of wanted) {
      const report = (fraction) => onProgress?.((paths.length + fraction) / wanted.length);
      paths.push(await cache.fetch(post, file, { signal, onProgress: report }));
    }

    await account.posts.expectFiles(wanted.map(({ name }) => name));
    try {
      for (const [index, { item, file, name }] of wanted.entries()) {
        await files.move(paths[index], homeOf(name));
        item[file.fields.name] = name;
        item[file.fields.size] = await files.size(homeOf(name));
      }
      return items;
    } catch (error) {
      await Promise.all(wanted.map(({ name }) => files.remove(homeOf(name))));
      throw error;
    }
  });
}
