const isQuery = (sql) => /^\s*(SELECT|PRAGMA)\b/.test(sql);

/** The statements of one connection, with a count of the changes that they have made. */
export function createStatements(connection) {
  const tables = new Map();
  let changeCount = 0;

  function noteChange(sql) {
    changeCount += 1;
    for (const name of tables.keys()) if (sql.includes(name)) tables.delete(name);
  }

  const tx = {
    async run(sql, params = []) {
      const result = await connection.run(sql, params);
      if (result.changes) noteChange(sql);
      return result;
    },

    /** A statement that writes must have a RETURNING clause here, or its change goes unseen. */
    async all(sql, params = []) {
      const rows = await connection.all(sql, params);
      if (rows.length && !isQuery(sql)) noteChange(sql);
      return rows;
    },

    get: async (sql, params) => (await tx.all(sql, params))[0] ?? null,

    /**
     * Every row of a small table that is read far more often than written, in rowid order. It is
     * held in memory until a statement that names it makes a change, so no cascade may reach it.
     */
    table(name) {
      if (!tables.has(name)) {
        const reading = tx.all(`SELECT * FROM ${name} ORDER BY rowid`);
        tables.set(name, reading);
        reading.catch(() => tables.delete(name));
      }
      return tables.get(name);
    },
  };

  return { tx, changeCount: () => changeCount, forgetTables: () => tables.clear() };
}
