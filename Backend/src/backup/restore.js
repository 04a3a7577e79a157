import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import { Readable } from 'node:stream';
import { StartupError } from '../core/errors.js';
import { createVault } from '../core/vault.js';
import { gatherStatistics, tableNames } from '../repositories/backup.js';
import { dumpFile, mediaFolder, partFile, partsIn, readSummary } from './layout.js';
import { loadDatabase } from './postgres.js';

async function checkWhole(folder, summary) {
  let bytes = 0;
  for await (const part of partsIn(folder)) bytes += (await fs.stat(partFile(folder, part))).size;
  if (bytes !== summary.bytes) {
    throw new StartupError(`The backup holds ${bytes} bytes of media, not ${summary.bytes}.`);
  }
}

/** Each part is removed from the store before it is copied there, which would empty the backup. */
async function checkApart(folder, mediaDir) {
  const [from, to] = await Promise.all(
    [mediaFolder(folder), mediaDir].map((each) => fs.stat(each, { bigint: true })),
  );
  if (from.dev === to.dev && from.ino === to.ino) {
    throw new StartupError('MEDIA_DIR is the backup’s own media folder. Restore into another.');
  }
}

/**
 * Fills an empty database, and the store, from a backup. The database comes last and all at once,
 * so it never names a missing part, and a restore that was cut short can be run again.
 */
export async function restoreBackup({ settings, db, store }, folder) {
  const summary = await readSummary(folder);
  const { keyId } = createVault(settings.masterKey);
  if (keyId !== summary.masterKeyId) {
    throw new StartupError(
      `MASTER_KEY is key ${keyId}, but this backup needs key ${summary.masterKeyId}.`,
    );
  }
  if ((await tableNames(db)).length) {
    throw new StartupError('The database at DATABASE_URL is not empty. Restore into a new one.');
  }
  await checkWhole(folder, summary);
  if (!settings.s3) await checkApart(folder, settings.mediaDir);

  async function* read(part) {
    yield* createReadStream(partFile(folder, part));
  }

  async function copy(part) {
    await store.remove(part);
    await store.write(part, read(part));
  }

  await Readable.from(partsIn(folder)).forEach(copy, { concurrency: 8 });
  await loadDatabase(settings.databaseUrl, dumpFile(folder));
  await gatherStatistics(db);
  return summary;
}
