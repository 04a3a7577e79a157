import { byName } from '../../utils/names.js';
import { IN_LIST } from '../database/sql.js';
import { ignoreMissing, isPassing } from '../errors.js';
import { findPost, updatePost } from '../posts/rows.js';

/** Who can see one's own post: what the server confirmed, under what is still queued. */
export function createAudience(account, narrowing) {
  const { db } = account;
  /** For each post, the count of `edits` when its audience was last asked for. */
  const fresh = new Map();
  // A late answer to one of our own edits may undo here what another phone has done since.
  const edits = () => account.sync.landed(['posts']);
  const refreshers = new Map();

  function fetchShares({ id, server_id: serverId }) {
    const path = `/posts/${serverId}/shares`;
    return account.sync.fetch(path, undefined, ['posts'], async (tx, { shares }) => {
      if ((await findPost(tx, id))?.server_id !== serverId) return;
      await account.users.remember(
        tx,
        shares.map((share) => share.user),
      );
      await updatePost(tx, id, { audience_known: 1 });
      await tx.run('DELETE FROM shares WHERE post_id = ?', [id]);
      await tx.run('INSERT INTO shares SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)', [
        id,
        JSON.stringify(shares.map((share) => [share.user.id, share.extendToFriends])),
      ]);
    });
  }

  function refresh({ id, server_id: serverId }) {
    const row = { id, server_id: serverId };
    const fetchBoth = () =>
      Promise.all([fetchShares(row), account.screenshots.fetch(row)]).catch(ignoreMissing);
    if (!refreshers.has(serverId)) refreshers.set(serverId, account.sync.persistent(fetchBoth));
    fresh.set(serverId, edits());
    return refreshers.get(serverId)();
  }

  async function recipientsOf(tx, row) {
    const queued = await narrowing.queuedFor(row.id, tx);
    const recipients = new Map();
    // Once the files are up, a share that was never confirmed may still have landed.
    for (const userId of row.lane_turn === null ? queued.unshared : []) {
      recipients.set(userId, { extendToFriends: false, pending: true, removing: true });
    }
    for (const share of await tx.all('SELECT * FROM shares WHERE post_id = ?', [row.id])) {
      const closing = Boolean(share.extended) && queued.isClosing(share.user_id);
      const removing = queued.isRemoving(share.user_id);
      recipients.set(share.user_id, {
        extendToFriends: Boolean(share.extended) && !closing,
        pending: closing || removing,
        removing,
      });
    }
    for (const share of await tx.all('SELECT * FROM pending_shares WHERE post_id = ?', [row.id])) {
      const extendToFriends = Boolean(share.extended);
      recipients.set(share.user_id, { extendToFriends, pending: true, removing: false });
    }
    return recipients;
  }

  return {
    markStale() {
      fresh.clear();
      account.changes.emit('audiences');
    },

    /** Reads from the phone at once, and asks the server behind it if a hint has come since. */
    audience: (postId) =>
      db.read(async (tx) => {
        const row = await findPost(tx, postId);
        if (!row || row.state === 'received') return { recipients: [], otherScreenshots: [] };
        const isStale = fresh.get(row.server_id) !== edits();
        if (row.state === 'shared' && isStale) account.background(refresh(row));
        const recipients = await recipientsOf(tx, row);
        const taken = await account.screenshots.takenOf(tx, row);
        const users = await account.users.byIds([...recipients.keys(), ...taken.keys()], tx);
        return {
          known: !row.server_id || Boolean(row.audience_known),
          recipients: byName(
            [...recipients]
              .map(([id, share]) => ({
                ...share,
                user: users.get(id),
                screenshotAt: taken.get(id) ?? null,
              }))
              .filter(({ user }) => user),
          ),
          otherScreenshots: [...taken]
            .filter(([id]) => !recipients.has(id))
            .map(([id, at]) => ({ user: users.get(id), at })),
        };
      }),

    /** With no connection, a shared post whose audience this phone lacks counts as linked. */
    async linkedPostCount() {
      const { pending, likely } = await db.get(
        `SELECT (SELECT count(DISTINCT post_id) FROM pending_shares WHERE extended) AS pending,
           (SELECT count(*) FROM posts WHERE state = 'shared'
              AND (NOT audience_known OR id IN (
                SELECT post_id FROM shares WHERE extended AND NOT user_id ${IN_LIST}))) AS likely`,
        [JSON.stringify(await narrowing.partedIds())],
      );
      if (!account.connection.online) return pending + likely;
      try {
        return pending + (await account.api.get('/links')).posts;
      } catch (error) {
        if (isPassing(error)) return pending + likely;
        throw error;
      }
    },
  };
}
