import { IN_LIST } from '../database/sql.js';
import { createAvatars } from './avatars.js';

/** The one cache of people's names, pictures and badges, so that a change shows everywhere. */
export function createUsers(account) {
  const { db } = account;

  /** Merges by field, because the person in an outgoing request comes with only a few. */
  const remember = (tx, users) =>
    tx.run(
      `INSERT INTO users SELECT value ->> 'id', value FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET profile = iif(
         excluded.profile ->> 'displayName' IS NULL,
         json_patch(profile, excluded.profile),
         excluded.profile
       ) WHERE profile <> excluded.profile`,
      [JSON.stringify(users)],
    );

  async function byIds(ids, tx = db) {
    const rows = await tx.all(`SELECT * FROM users WHERE id ${IN_LIST}`, [
      JSON.stringify([...new Set(ids)]),
    ]);
    return new Map(rows.map((row) => [row.id, JSON.parse(row.profile)]));
  }

  return {
    remember,
    byIds,
    get: async (id, tx) => (await byIds([id], tx)).get(id) ?? null,
    avatar: createAvatars(account),

    start() {
      account.sync.on('people', async () => account.setMe(await account.api.get('/users/me')));
    },

    /** Keeps only the names that the member's own unsent shares still need. */
    forgetReceived: (tx) =>
      tx.run('DELETE FROM users WHERE id <> ? AND id NOT IN (SELECT user_id FROM pending_shares)', [
        account.id,
      ]),
  };
}
