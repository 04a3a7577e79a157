import { coalesce } from '../coalesce.js';
import { IN_LIST } from '../database/sql.js';
import { fileNamesOf, itemsOf, toRecord, updatePost } from './rows.js';

/** The posts whose files were made on this phone, or brought to it to stay. */
export function createOriginals(account) {
  const { db } = account;
  const expected = new Set();

  const removeDiscarded = coalesce(async () => {
    for (const { name } of await db.all('SELECT name FROM discarded_files')) {
      if (expected.has(name)) continue;
      await account.devices.files.remove(`${account.folders.media}/${name}`);
      await db.write(['storage'], (tx) =>
        tx.run('DELETE FROM discarded_files WHERE name = ?', [name]),
      );
    }
  });

  const listAsDiscarded = (tx, names) =>
    tx.run('INSERT OR IGNORE INTO discarded_files SELECT value FROM json_each(?)', [
      JSON.stringify(names),
    ]);

  /** Files go only after the transaction commits, and still go if the app is killed first. */
  async function discardFiles(tx, names) {
    await listAsDiscarded(tx, names);
    for (const name of names) expected.delete(name);
    account.background(removeDiscarded());
  }

  const addPrivate = (tx, { id, createdAt, items, formerServerId = null }) =>
    tx.run(
      `INSERT INTO posts (id, owner_id, created_at, state, original, former_server_id, items)
       VALUES (?, ?, ?, 'private', 1, ?, ?)`,
      [id, account.id, createdAt, formerServerId, JSON.stringify(items)],
    );

  /** The row that is the same post as an exported one, under any id that either has had. */
  function findTwin(tx, { id, serverId }) {
    const ids = [id, serverId ?? id];
    return tx.get(
      `SELECT * FROM posts
       WHERE (id IN (?, ?) OR server_id IN (?, ?) OR former_server_id IN (?, ?))
         AND +state <> 'received'
       ORDER BY original DESC`,
      [...ids, ...ids, ...ids],
    );
  }

  return {
    addPrivate,
    discardFiles,
    removeDiscarded,

    /** Names files before they arrive. Unless `keepFiles` follows, the next start removes them. */
    expectFiles(names) {
      for (const name of names) expected.add(name);
      return db.write([], (tx) => listAsDiscarded(tx, names));
    },

    keepFiles: (tx, names) =>
      tx.run(`DELETE FROM discarded_files WHERE name ${IN_LIST}`, [JSON.stringify(names)]),

    async remove(tx, row) {
      await tx.run('DELETE FROM posts WHERE id = ?', [row.id]);
      if (row.original) await discardFiles(tx, fileNamesOf(itemsOf(row)));
      account.background(account.media.sweep());
    },

    hasOriginal: async (post, tx = db) => Boolean((await findTwin(tx, post))?.original),

    /**
     * Adds an exported post that has no original here. If the server still shares that post, the
     * files become its originals: a second, "private" card would hide that friends can see it.
     */
    async restore(tx, { id, serverId = null, createdAt, items }) {
      const twin = await findTwin(tx, { id, serverId });
      if (twin) return updatePost(tx, twin.id, { original: 1, items: JSON.stringify(items) });
      return addPrivate(tx, { id, createdAt, items, formerServerId: serverId });
    },

    async ownRecords({ after, limit }) {
      const rows = await db.all(
        `SELECT * FROM posts WHERE owner_id = ? AND place > ? AND state <> 'deleting'
         ORDER BY place LIMIT ?`,
        [account.id, after ?? '', limit],
      );
      return rows.map(toRecord);
    },
  };
}
