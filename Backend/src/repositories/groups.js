const OWN_GROUPS = `
  SELECT id, name, ARRAY(
    SELECT member_id FROM group_members m
    WHERE m.owner_id = g.owner_id AND m.group_id = g.id ORDER BY member_id
  ) AS "memberIds"
  FROM groups g WHERE owner_id = $1`;

export const list = (db, ownerId) => db.rows(`${OWN_GROUPS} ORDER BY created_at, id`, [ownerId]);

export const find = (db, ownerId, id) => db.row(`${OWN_GROUPS} AND id = $2`, [ownerId, id]);

export const count = (db, ownerId) => db.run('SELECT FROM groups WHERE owner_id = $1', [ownerId]);

export const add = (tx, ownerId, id, name) =>
  tx.run('INSERT INTO groups (owner_id, id, name) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING', [
    ownerId,
    id,
    name,
  ]);

/** With no name it changes nothing, but still counts the group. */
export const rename = (tx, ownerId, id, name) =>
  tx.run('UPDATE groups SET name = coalesce($3, name) WHERE owner_id = $1 AND id = $2', [
    ownerId,
    id,
    name,
  ]);

export async function replaceMembers(tx, ownerId, id, memberIds) {
  await tx.run('DELETE FROM group_members WHERE owner_id = $1 AND group_id = $2', [ownerId, id]);
  await tx.run(
    `INSERT INTO group_members (owner_id, group_id, member_id)
     SELECT user_id, $2, friend_id FROM friends WHERE user_id = $1 AND friend_id = ANY($3)`,
    [ownerId, id, memberIds],
  );
}

export const remove = (tx, ownerId, id) =>
  tx.run('DELETE FROM groups WHERE owner_id = $1 AND id = $2', [ownerId, id]);
