export const storageCases = [
  {
    name: 'rows keep their values across a close, until the database is removed',
    run: async ({ database }) => {
      const reopened = async (sql) => {
        const again = await database.open('kept.db');
        return again.all(sql).finally(again.close);
      };
      const db = await database.open('kept.db');
      await db.exec('CREATE TABLE t (a TEXT, b INTEGER, c REAL, d); CREATE INDEX i ON t (a)');
      const result = await db.run('INSERT INTO t VALUES (?, ?, ?, ?)', ["🌙'", 2 ** 45, 0.5, null]);
      await db.close();
      const rows = await reopened('SELECT * FROM t');
      await database.remove('kept.db');
      await database.remove('never-made.db');
      return { result, rows, afterwards: await reopened('SELECT name FROM sqlite_master') };
    },
    expected: {
      result: { changes: 1 },
      rows: [{ a: "🌙'", b: 2 ** 45, c: 0.5, d: null }],
      afterwards: [],
    },
  },
  {
    name: 'SQL has JSON lists, numbered parameters, RETURNING and rollback',
    run: async ({ database }) => {
      const db = await database.open('sql.db');
      await db.exec('CREATE TABLE t (id TEXT PRIMARY KEY)');
      await db.run('INSERT INTO t SELECT value FROM json_each(?)', ['["a","b"]']);
      await db.exec('BEGIN');
      const deleted = await db.all('DELETE FROM t WHERE id IN (?1, ?1) RETURNING id', ['a']);
      const duplicate = await db.run("INSERT INTO t VALUES ('b')").catch(() => 'refused');
      await db.exec('ROLLBACK');
      const rows = await db.all('SELECT id FROM t ORDER BY id LIMIT ?', [5]).finally(db.close);
      return { deleted, duplicate, rows };
    },
    expected: { deleted: [{ id: 'a' }], duplicate: 'refused', rows: [{ id: 'a' }, { id: 'b' }] },
  },
  {
    name: 'a database with no room left says disk_full',
    run: async ({ database }) => {
      const db = await database.open('full.db');
      await db.exec('CREATE TABLE t (body); PRAGMA max_page_count = 4');
      return db
        .exec('INSERT INTO t VALUES (zeroblob(1000000))')
        .catch((error) => error.code)
        .finally(db.close);
    },
    expected: 'disk_full',
  },
  {
    name: 'secrets and settings are separate stores of strings',
    run: async ({ secrets, settings }) => {
      const both = () => Promise.all([secrets.get('contract'), settings.get('contract')]);
      await secrets.set('contract', 'hidden');
      await settings.set('contract', 'plain 🌙');
      const stored = await both();
      for (const store of [secrets, settings, secrets]) await store.remove('contract');
      return { stored, removed: await both() };
    },
    expected: { stored: ['hidden', 'plain 🌙'], removed: [null, null] },
  },
];
