import fs from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { flaggingFullDisk } from '../../Frontend/src/devices/diskFull.js';

/** better-sqlite3 takes the values of `?1`, `?2` by name, where expo-sqlite takes a list. */
export const bindings = (sql, params) =>
  /\?\d/.test(sql) ? Object.fromEntries(params.map((value, index) => [index + 1, value])) : params;

/** Numbers are bound as floats, as on iOS. Android and browsers bind whole ones as integers. */
export function createDatabase(folder) {
  return {
    async open(name) {
      const sqlite = new Sqlite(join(folder, name));
      // better-sqlite3 alone turns these on by default; on a phone the app has to ask.
      sqlite.pragma('foreign_keys = OFF');

      function rowsOf(sql, params) {
        const statement = sqlite.prepare(sql);
        if (statement.reader) return statement.all(bindings(sql, params));
        statement.run(bindings(sql, params));
        return [];
      }

      return {
        exec: (sql) => flaggingFullDisk(() => void sqlite.exec(sql)),
        run: (sql, params = []) =>
          flaggingFullDisk(() => ({
            changes: sqlite.prepare(sql).run(bindings(sql, params)).changes,
          })),
        all: (sql, params = []) => flaggingFullDisk(() => rowsOf(sql, params)),
        close: async () => void sqlite.close(),
      };
    },

    async remove(name) {
      for (const suffix of ['', '-wal', '-shm', '-journal']) {
        await fs.rm(join(folder, name + suffix), { force: true });
      }
    },
  };
}
