import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { flaggingFullDisk } from './diskFull.js';

// expo-sqlite deletes only the file it is named, and a journal holds recent rows.
const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

export const database = {
  async open(name) {
    const sqlite = await openDatabaseAsync(name, { useNewConnection: true });
    return {
      exec: (sql) => flaggingFullDisk(() => sqlite.execAsync(sql)),
      async run(sql, params = []) {
        const { changes } = await flaggingFullDisk(() => sqlite.runAsync(sql, params));
        return { changes };
      },
      all: (sql, params = []) => flaggingFullDisk(() => sqlite.getAllAsync(sql, params)),
      close: () => sqlite.closeAsync(),
    };
  },

  async remove(name) {
    for (const suffix of FILE_SUFFIXES) {
      await deleteDatabaseAsync(name + suffix).catch((error) => {
        if (!/not found/.test(error.message)) throw error;
      });
    }
  },
};
