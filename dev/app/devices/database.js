import { database } from '../../../Frontend/src/devices/database.js';

/** The phone's wrapper, with `query` to look into whichever database the app has open. */
export function createDatabase() {
  const connections = new Set();

  return {
    ...database,

    async open(name) {
      const connection = await database.open(name);
      connections.add(connection);
      return {
        ...connection,
        close() {
          connections.delete(connection);
          return connection.close();
        },
      };
    },

    async query(sql, params) {
      if (connections.size === 0) throw new Error('No database is open.');
      return [...connections].at(-1).all(sql, params);
    },
  };
}
