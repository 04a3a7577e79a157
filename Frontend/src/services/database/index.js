import pLimit from 'p-limit';
import { AppError, cancelledError } from '../errors.js';
import { MIGRATIONS } from './migrations/index.js';
import { createStatements } from './statements.js';

/**
 * Opens an account's SQLite database. There is one connection, so every statement waits in one
 * queue: none can join, or read from, another caller's open transaction.
 */
export async function openDatabase({ device, name, changes }) {
  const connection = await device.open(name);
  const inTurn = pLimit(1);
  let closed = false;

  const { tx, changeCount, forgetTables } = createStatements(connection);

  async function transact(work) {
    await connection.exec('BEGIN IMMEDIATE');
    try {
      const result = await work(tx);
      await connection.exec('COMMIT');
      return result;
    } catch (error) {
      forgetTables();
      // On a full disk SQLite has already rolled back, and refuses to do it twice.
      await Promise.allSettled([connection.exec('ROLLBACK')]);
      throw error;
    }
  }

  async function migrate() {
    await connection.exec(
      'PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON',
    );
    const { user_version: version } = await tx.get('PRAGMA user_version');
    if (version > MIGRATIONS.length) {
      throw new AppError('newer_data', 'These posts were saved by a newer Alcove. Update the app.');
    }
    if (version === MIGRATIONS.length) return;
    await transact(async () => {
      for (const sql of MIGRATIONS.slice(version)) await connection.exec(sql);
      await connection.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }

  try {
    await migrate();
  } catch (error) {
    await connection.close();
    throw error;
  }

  const queued = (work) => (closed ? Promise.reject(cancelledError()) : inTurn(work));

  return {
    all: (sql, params) => queued(() => tx.all(sql, params)),
    get: (sql, params) => queued(() => tx.get(sql, params)),
    table: (name) => queued(() => tx.table(name)),

    /** Runs several reads with no write between them. */
    read: (work) => queued(() => work(tx)),

    /**
     * Runs `work` in one transaction. If that changed any row, it then announces the topics, and any
     * that `work` added with `tx.announce`.
     */
    async write(topics, work) {
      const changed = new Set(topics);
      const result = await queued(async () => {
        const before = changeCount();
        const outcome = await transact(() =>
          work({ ...tx, announce: (topic) => changed.add(topic) }),
        );
        if (changeCount() === before) changed.clear();
        return outcome;
      });
      for (const topic of changed) changes.emit(topic);
      return result;
    },

    /** `lastWork` runs after everything already queued, and nothing can follow it. */
    close(lastWork) {
      closed = true;
      return inTurn(async () => {
        try {
          if (lastWork) await transact(lastWork);
        } finally {
          await connection.close();
        }
      });
    },
  };
}
