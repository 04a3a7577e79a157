import fs from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { StartupError } from '../core/errors.js';
import { allParts, takeSnapshot } from '../repositories/backup.js';
import { waitForTaskLock } from '../repositories/system.js';
import { dumpFile, mediaFolder, partFile, readSummary, writeSummary } from './layout.js';
import { dumpDatabase } from './postgres.js';

async function prepare(folder) {
  await fs.mkdir(folder, { recursive: true });
  if ((await fs.readdir(folder)).length) throw new StartupError(`${folder} is not empty.`);
  await fs.chmod(folder, 0o700);
  await fs.mkdir(mediaFolder(folder));
}

async function linkIfWhole(from, to, length) {
  try {
    if ((await fs.stat(from)).size !== length) return false;
    await fs.link(from, to);
    return true;
  } catch (error) {
    if (error.code === 'ENOENT') return false;
    throw error;
  }
}

/**
 * Copies one moment of the database, and exactly the parts that it names, while servers run.
 * Parts never change, so those that an `earlier` backup holds are hard-linked from there.
 */
export async function saveBackup({ settings, db, store }, folder, earlier) {
  if (earlier) await readSummary(earlier);
  await prepare(folder);
  const totals = { parts: 0, bytes: 0 };

  async function copy(part) {
    const file = partFile(folder, part);
    await fs.mkdir(path.dirname(file), { recursive: true });
    if (!(earlier && (await linkIfWhole(partFile(earlier, part), file, part.length)))) {
      await fs.writeFile(file, store.read(part, 0, part.length), { flush: true }).catch((cause) => {
        const reason = cause.code ?? cause.message;
        throw new StartupError(`A file of post ${part.postId} cannot be copied: ${reason}`);
      });
    }
    totals.parts += 1;
    totals.bytes += part.length;
  }

  async function copyMoment(tx) {
    const { id, ...moment } = await takeSnapshot(tx);
    await dumpDatabase(settings.databaseUrl, id, dumpFile(folder));
    await Readable.from(allParts(tx)).forEach(copy, { concurrency: 8 });
    return { ...moment, ...totals };
  }

  const summary = await db.transaction(async (guard) => {
    // A post deleted from here on is in the snapshot still, so its files must wait for the copy.
    await waitForTaskLock(guard, 'removeMedia');
    return db.transaction(copyMoment);
  });
  await writeSummary(folder, summary);
  return summary;
}
