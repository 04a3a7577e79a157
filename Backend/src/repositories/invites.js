export const findWrapped = async (db, userId) =>
  (await db.column('SELECT token_wrapped FROM invites WHERE user_id = $1', [userId]))[0];

export const findOwner = async (db, tokenHash) =>
  (
    await db.column('SELECT card FROM invites JOIN users ON id = user_id WHERE token_hash = $1', [
      tokenHash,
    ])
  )[0];

export const replace = (tx, userId, tokenHash, tokenWrapped) =>
  tx.run(
    `INSERT INTO invites (user_id, token_hash, token_wrapped) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET token_hash = $2, token_wrapped = $3`,
    [userId, tokenHash, tokenWrapped],
  );
