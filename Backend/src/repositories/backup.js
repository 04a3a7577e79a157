const PAGE = 5000;
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/** Must be the transaction's first statement. Another connection can read the same moment by `id`. */
export async function takeSnapshot(tx) {
  await tx.run('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
  return tx.row(
    'SELECT pg_export_snapshot() AS id, now() AS "takenAt", id AS "masterKeyId" FROM master_key',
  );
}

export async function* allParts(tx) {
  for (let last = { mediaKey: LOWEST_ID, start: -1 }; last;) {
    const parts = await tx.rows(
      `SELECT media_key AS "mediaKey", p.start, p.length, p.id, m.post_id AS "postId"
       FROM media_parts p JOIN post_media m USING (media_key)
       WHERE (p.media_key, p.start) > ($1, $2) ORDER BY p.media_key, p.start LIMIT ${PAGE}`,
      [last.mediaKey, last.start],
    );
    yield* parts;
    last = parts.at(-1);
  }
}

export const tableNames = (db) =>
  db.column('SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = current_schema()');

/** A dump holds no statistics, and without them the planner guesses. */
export async function gatherStatistics(db) {
  for (const table of await tableNames(db)) await db.run(`ANALYZE ${table}`);
}
