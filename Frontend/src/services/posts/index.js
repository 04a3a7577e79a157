import { createMirror } from './mirror.js';
import { createOriginals } from './originals.js';
import { findPost, itemsOf, toRecord } from './rows.js';
import { createSaving } from './saving.js';

/** The posts on this phone: private ones, one's own shared ones, and those received. */
export function createPosts(account) {
  const { db } = account;
  const originals = createOriginals(account);
  const mirror = createMirror(account);
  const saving = createSaving(account);

  /** Shapes rows for the screen. Keys stay behind. */
  async function present(rows, pendingSaves) {
    const users = await account.users.byIds(rows.flatMap((row) => [row.owner_id, row.via_id]));
    // A row whose people are forgotten has gone or changed since it was read, and that is announced.
    const isNamed = (row) => users.has(row.owner_id) && (!row.via_id || users.has(row.via_id));
    return rows.filter(isNamed).map((row) => {
      const savePending = pendingSaves.has(row.server_id);
      return {
        id: row.id,
        serverId: row.server_id,
        mine: row.owner_id === account.id,
        owner: users.get(row.owner_id),
        via: users.get(row.via_id) ?? null,
        createdAt: row.created_at,
        state: row.state,
        error: row.error,
        items: itemsOf(row),
        unreadable: row.items === null,
        saved: Boolean(savePending ? pendingSaves.get(row.server_id) : row.saved_place),
        savePending,
        screenshotUnseen: (row.last_screenshot_at ?? '') > (row.seen_screenshot_at ?? ''),
      };
    });
  }

  return {
    ...originals,
    ...mirror,
    ...saving,
    present,

    async get(id) {
      const pendingSaves = await saving.pendingSaves();
      const row = await findPost(db, id);
      return (row && (await present([row], pendingSaves))[0]) ?? null;
    },

    async record(id) {
      const row = await findPost(db, id);
      return row && toRecord(row);
    },

    /** Brings a post up to date as it is opened. A notification can point at one not held yet. */
    async open(id) {
      if (!(await findPost(db, id))) await mirror.fetchOne(id);
      await account.screenshots.markSeen(id);
    },

    start() {
      mirror.watchAccess();
      account.background(originals.removeDiscarded());
    },

    forgetReceived: (tx) =>
      tx.run(
        `DELETE FROM posts WHERE NOT original AND state IN ('received', 'shared')
           AND id NOT IN (SELECT post_id FROM pending_shares)`,
      ),
  };
}
