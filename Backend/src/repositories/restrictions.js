/** Blocks and mutes are stored alike: a member, and the person it is aimed at. */
const restrictionsIn = (table) => ({
  add: (tx, userId, targetId) =>
    tx.run(`INSERT INTO ${table} (user_id, target_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`, [
      userId,
      targetId,
    ]),

  remove: (tx, userId, targetId) =>
    tx.run(`DELETE FROM ${table} WHERE user_id = $1 AND target_id = $2`, [userId, targetId]),

  list: (db, userId) =>
    db.column(
      `SELECT (SELECT card FROM users WHERE id = target_id) FROM ${table}
       WHERE user_id = $1 ORDER BY created_at DESC`,
      [userId],
    ),
});

export const blocks = restrictionsIn('blocks');
export const mutes = restrictionsIn('mutes');
