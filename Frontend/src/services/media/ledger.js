import { IN_LIST } from '../database/sql.js';
import { AppError } from '../errors.js';

const MIB = 1024 * 1024;
export const CACHE_BYTES = 1024 * MIB;
/** On a phone that is nearly full the cache shrinks, so that there is still room to capture. */
const SPARE_DISK_BYTES = 500 * MIB;
const SMALLEST_CACHE_BYTES = 16 * MIB;
/** Scrolling uses files far too often to write each use down by itself. */
const SAVE_USES_AFTER_MS = 5000;

const needsCache = (serverId) =>
  `EXISTS (SELECT 1 FROM posts WHERE posts.server_id = ${serverId} AND NOT original)`;

export const goneError = () =>
  new AppError('gone', 'This post is no longer here.', { kind: 'refused' });

/** The record of which files the cache holds, and the choice of which must go. */
export function createLedger(account) {
  const { db } = account;
  const uses = new Map();
  let latestUse = 0;
  let saving = null;
  account.signal.addEventListener('abort', () => clearTimeout(saving));

  const now = () => (latestUse = Math.max(Date.now(), latestUse + 1));

  const totalBytes = async (tx = db) =>
    (await tx.get('SELECT total(bytes) AS bytes FROM cached_files WHERE server_id IS NOT NULL'))
      .bytes;

  function saveUses(tx) {
    const times = JSON.stringify(Object.fromEntries(uses));
    uses.clear();
    clearTimeout(saving);
    saving = null;
    return tx.run('UPDATE cached_files SET used_at = value FROM json_each(?) WHERE name = key', [
      times,
    ]);
  }

  async function evictBeyond(tx, bytes, sparedPosts) {
    await saveUses(tx);
    await tx.run(
      `UPDATE cached_files SET server_id = NULL WHERE NOT server_id ${IN_LIST} AND name IN (
         SELECT name FROM (
           SELECT name, sum(bytes) OVER (ORDER BY used_at DESC, name) AS filled
           FROM cached_files WHERE server_id IS NOT NULL
         ) WHERE filled >= ?)`,
      [JSON.stringify(sparedPosts), bytes],
    );
  }

  return {
    totalBytes,

    find: (serverId, mediaKey) =>
      db.get('SELECT name FROM cached_files WHERE server_id = ? AND media_key = ?', [
        serverId,
        mediaKey,
      ]),

    named: (names) =>
      db.all(`SELECT * FROM cached_files WHERE server_id IS NOT NULL AND name ${IN_LIST}`, [
        JSON.stringify(names),
      ]),

    markUsed(name) {
      if (account.signal.aborted) return;
      uses.set(name, now());
      saving ??= setTimeout(() => account.background(db.write([], saveUses)), SAVE_USES_AFTER_MS);
    },

    /** Enters a file that is about to be written. Resolves to whether others must make room. */
    async admit({ name, serverId, mediaKey, bytes }, sparedPosts) {
      const free = await account.devices.files.freeBytes();
      return db.write([], async (tx) => {
        if (!(await tx.get(`SELECT 1 WHERE ${needsCache('?')}`, [serverId]))) throw goneError();
        await tx.run(
          `INSERT INTO cached_files VALUES (?, ?, ?, ?, ?)
           ON CONFLICT (name) DO UPDATE SET used_at = excluded.used_at`,
          [name, serverId, mediaKey, bytes, now()],
        );
        const wanted = await totalBytes(tx);
        const room = wanted - bytes + free - SPARE_DISK_BYTES;
        const limit = Math.min(CACHE_BYTES, Math.max(SMALLEST_CACHE_BYTES, room));
        if (wanted > limit) await evictBeyond(tx, limit, sparedPosts);
        return wanted > limit;
      });
    },

    evictAll: (sparedPosts) => db.write([], (tx) => evictBeyond(tx, 0, sparedPosts)),

    /** Files that were evicted, or whose post has gone or now has its originals here. */
    async unwantedNames() {
      const rows = await db.all(
        `SELECT name FROM cached_files WHERE NOT ${needsCache('cached_files.server_id')}`,
      );
      return rows.map((row) => row.name);
    },

    forget: (names) =>
      db.write(['storage'], (tx) =>
        tx.run(`DELETE FROM cached_files WHERE name ${IN_LIST}`, [JSON.stringify(names)]),
      ),

    forgetAll: (tx) => tx.run('DELETE FROM cached_files'),
  };
}
