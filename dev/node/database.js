import fs from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';

/** better-sqlite3 binds every number as a float, where the phone binds whole ones as integers. */
export const bindable = (params) =>
  params.map((value) => (Number.isSafeInteger(value) ? BigInt(value) : (value ?? null)));

export function createDatabase(folder) {
  return {
    async open(name) {
      const sqlite = new Sqlite(join(folder, name));
      // better-sqlite3 alone turns these on by default; on a phone the app has to ask.
      sqlite.pragma('foreign_keys = OFF');

      return {
        exec: async (sql) => void sqlite.exec(sql),
        run: async (sql, params = []) => ({
          changes: sqlite.prepare(sql).run(bindable(params)).changes,
        }),
        async all(sql, params = []) {
          const statement = sqlite.prepare(sql);
          if (statement.reader) return statement.all(bindable(params));
          statement.run(bindable(params));
          return [];
        },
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
