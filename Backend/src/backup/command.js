import path from 'node:path';
import { openDatabase } from '../core/database.js';
import { ApiError, StartupError } from '../core/errors.js';
import { createLog } from '../core/log.js';
import { readSettings } from '../core/settings.js';
import { openStore } from '../storage/index.js';
import { restoreBackup } from './restore.js';
import { saveBackup } from './save.js';

const USAGE = `Usage: npm run backup -- NEW_FOLDER [EARLIER_BACKUP]
       npm run restore -- BACKUP`;

const COMMANDS = {
  save: { run: saveBackup, mostFolders: 2, done: 'Saved' },
  restore: { run: restoreBackup, mostFolders: 1, done: 'Restored' },
};

async function main([name, ...folders]) {
  const { run, mostFolders, done } = COMMANDS[name] ?? {};
  const hasOption = folders.some((folder) => folder.startsWith('-'));
  if (!run || !folders[0] || folders.length > mostFolders || hasOption) {
    throw new StartupError(USAGE);
  }
  // npm runs scripts in the project's root, and says in INIT_CWD where it was called.
  const paths = folders.map((folder) => path.resolve(process.env.INIT_CWD ?? '', folder));
  const settings = readSettings(process.env);
  const store = await openStore(settings);
  const db = openDatabase(settings.databaseUrl, 2, createLog('silent'));
  const summary = await run({ settings, db, store }, ...paths).finally(db.close);
  console.log(
    `${done} the database as of ${summary.takenAt}, and ${summary.parts} parts of files.`,
    `It opens only with master key ${summary.masterKeyId}, which is not in the backup.`,
  );
}

try {
  await main(process.argv.slice(2));
} catch (error) {
  const isOutage = error instanceof ApiError;
  if (!(isOutage || error instanceof StartupError || error.code)) throw error;
  const { message, code } = isOutage ? error.cause : error;
  console.error(isOutage ? `PostgreSQL at DATABASE_URL failed: ${message || code}.` : message);
  process.exitCode = 1;
}
