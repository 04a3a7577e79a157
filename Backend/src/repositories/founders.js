import { blockBetween } from './access.js';

export const count = async (db) => (await db.row('SELECT given FROM founder_count')).given;

/** Buyers take turns on the count's row until they commit. Returns false if no number is left. */
export async function giveNextNumber(tx, memberId, lastNumber) {
  const sql = `
    WITH next AS (UPDATE founder_count SET given = given + 1 WHERE given < $2 RETURNING given)
    UPDATE users SET founder_number = next.given FROM next WHERE id = $1`;
  return (await tx.run(sql, [memberId, lastNumber])) === 1;
}

/** The founders from `first` to `last` whose names the viewer may see. */
export const namedBetween = (db, viewerId, first, last) =>
  db.rows(
    `SELECT founder_number AS number, display_name AS "displayName",
            card ->> 'avatarUrl' AS "avatarUrl"
     FROM users u
     WHERE founder_number BETWEEN $2 AND $3
       AND (SELECT suspended_at IS NULL FROM accounts a WHERE a.id = u.id)
       AND NOT ${blockBetween('$1', 'u.id')}`,
    [viewerId, first, last],
  );
