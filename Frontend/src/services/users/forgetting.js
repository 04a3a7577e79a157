import { coalesce } from '../coalesce.js';
import { ignoreMissing } from '../errors.js';

/** Everyone whom a screen may have to name. Friends, requests, blocks and mutes are snapshots. */
const IN_USE = `
  SELECT owner_id AS id FROM posts
  UNION SELECT via_id FROM posts
  UNION SELECT user_id FROM shares
  UNION SELECT user_id FROM pending_shares
  UNION SELECT user_id FROM screenshots
  UNION SELECT user_id FROM threads
  UNION SELECT user_id FROM refused_messages
  UNION SELECT payload ->> 'userId' FROM outbox
  UNION SELECT entry.value ->> 'userId' FROM snapshots, json_each(snapshots.value) entry
    WHERE snapshots.path IN ('/friendships', '/blocks', '/mutes')
  UNION VALUES (?), (?)`;

const AVATAR = "profile ->> 'avatarUrl' AS url";
const urlsOf = (rows) => rows.map(({ url }) => url).filter(Boolean);

/** Removes the name and picture of anyone whom nothing on this phone refers to any more. */
export function createForgetting(account, avatars) {
  const { api, db } = account;
  /** The last person looked up. Their profile may be open. */
  let sparedId = null;
  let hasSwept = false;

  const forget = coalesce(async () => {
    const gone = await db.write(['users'], (tx) =>
      tx.all(
        `DELETE FROM users WHERE id NOT IN (SELECT id FROM (${IN_USE}) WHERE id NOT NULL)
         RETURNING ${AVATAR}`,
        [account.id, sparedId],
      ),
    );
    if (hasSwept && !gone.length) return;
    hasSwept = true;
    const kept = await db.all(`SELECT ${AVATAR} FROM users`);
    await avatars.sweep({ kept: urlsOf(kept), gone: urlsOf(gone) });
  });

  const forgetUnused = () => void account.background(forget());

  async function recheckSpared() {
    const id = sparedId;
    const isGone = id && !(await api.get(`/users/${id}`).catch(ignoreMissing));
    if (isGone && sparedId === id) sparedId = null;
    forgetUnused();
  }

  return {
    forgetUnused,
    spare: (id) => void (sparedId = id),

    start() {
      account.sync.on('people', recheckSpared);
      account.changes.on('people', forgetUnused);
    },
  };
}
