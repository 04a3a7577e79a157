/** To someone they blocked, a member does not exist. */
const isKnownTo = (viewer, member) =>
  `NOT EXISTS (SELECT FROM blocks b WHERE b.user_id = ${member} AND b.target_id = ${viewer})`;

const findCard = (condition) => async (db, viewerId, value) => {
  const sql = `SELECT card FROM users u WHERE ${condition} AND ${isKnownTo('$1', 'u.id')}`;
  return (await db.row(sql, [viewerId, value]))?.card ?? null;
};

export const findById = findCard('u.id = $2');
export const findByUsername = findCard('u.username = $2');

/**
 * Makes writes that concern the same member take turns. The fixed order avoids deadlocks.
 * Returns the ids that exist.
 */
export const lock = (tx, ids) =>
  tx.column('SELECT id FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [ids]);

/** Returns false if the account has a profile or the username is in use. */
export async function add(tx, id, { username, displayName }) {
  const sql =
    'INSERT INTO users (id, username, display_name) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING';
  return (await tx.run(sql, [id, username, displayName])) === 1;
}

export const isRetired = async (db, usernameHash) =>
  (await db.run('SELECT FROM retired_usernames WHERE hash = $1', [usernameHash])) === 1;

export const rename = (tx, id, displayName) =>
  tx.run('UPDATE users SET display_name = $2 WHERE id = $1', [id, displayName]);

/** `avatar` is `{id, jpeg}`, or null for none. */
export async function replaceAvatar(tx, userId, avatar) {
  await tx.run('UPDATE users SET avatar_id = $2 WHERE id = $1', [userId, avatar?.id]);
  await tx.run('DELETE FROM avatars WHERE user_id = $1', [userId]);
  if (!avatar) return;
  await tx.run('INSERT INTO avatars (id, user_id, jpeg) VALUES ($1, $2, $3)', [
    avatar.id,
    userId,
    avatar.jpeg,
  ]);
}

export const findAvatar = (db, viewerId, avatarId) =>
  db.row(`SELECT jpeg FROM avatars a WHERE id = $2 AND ${isKnownTo('$1', 'a.user_id')}`, [
    viewerId,
    avatarId,
  ]);
