import { IN_LIST } from '../database/sql.js';
import { createAvatars } from './avatars.js';
import { createForgetting } from './forgetting.js';

/** The one cache of people's names, pictures and badges, so that a change shows everywhere. */
export function createUsers(account) {
  const { db } = account;
  const avatars = createAvatars(account);
  const forgetting = createForgetting(account, avatars);

  /** Merges by field, because the person in an outgoing request comes with only a few. */
  async function remember(tx, users) {
    if (!users.length) return;
    const { changes } = await tx.run(
      `INSERT INTO users SELECT value ->> 'id', value FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET profile = iif(
         excluded.profile ->> 'displayName' IS NULL,
         json_patch(profile, excluded.profile),
         excluded.profile
       ) WHERE profile <> excluded.profile`,
      [JSON.stringify(users)],
    );
    if (changes) tx.announce('users');
  }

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
    avatar: avatars.uriOf,
    forgetUnused: forgetting.forgetUnused,

    /** Remembers someone whom the member has looked up, though nothing stored may name them. */
    lookAt(user) {
      forgetting.spare(user.id);
      return db.write([], (tx) => remember(tx, [user]));
    },

    start() {
      forgetting.start();
      account.sync.on('people', async () => account.setMe(await account.api.get('/users/me')));
    },

    /** Keeps only the names that the member's own unsent shares still need. */
    forgetReceived: (tx) =>
      tx.run('DELETE FROM users WHERE id <> ? AND id NOT IN (SELECT user_id FROM pending_shares)', [
        account.id,
      ]),
  };
}
