/** What lies where in a backup's folder. Its media/ has the layout of MEDIA_DIR. */
import fs from 'node:fs/promises';
import path from 'node:path';
import { StartupError } from '../core/errors.js';

const summaryFile = (folder) => path.join(folder, 'backup.json');

export const dumpFile = (folder) => path.join(folder, 'database.dump');

export const mediaFolder = (folder) => path.join(folder, 'media');

export const partFile = (folder, { postId, id }) =>
  path.join(mediaFolder(folder), postId.slice(0, 2), postId, id);

export async function* partsIn(folder) {
  // A file browser may have left files of its own there.
  const namesIn = async (...place) =>
    (await fs.readdir(path.join(mediaFolder(folder), ...place))).filter((name) =>
      /^[\da-f-]+$/.test(name),
    );
  for (const group of await namesIn()) {
    for (const postId of await namesIn(group)) {
      for (const id of await namesIn(group, postId)) yield { postId, id };
    }
  }
}

/** Written last, so a folder without it is a backup that did not finish. */
export const writeSummary = (folder, summary) =>
  fs.writeFile(summaryFile(folder), `${JSON.stringify(summary, null, 2)}\n`, { flush: true });

export const readSummary = (folder) =>
  fs
    .readFile(summaryFile(folder), 'utf8')
    .then(JSON.parse)
    .catch((cause) => {
      throw new StartupError(`${folder} is not a finished backup.`, { cause });
    });
