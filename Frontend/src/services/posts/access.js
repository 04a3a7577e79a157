import pLimit from 'p-limit';
import { allEnded } from '@alcove/common/allEnded.js';
import { LIMITS } from '@alcove/common/limits.js';
import { IN_LIST } from '../database/sql.js';
import { paced } from '../pacing.js';
import { detachFromServer } from './rows.js';

const CALLS_AT_ONCE = 4;
/** This many of the member's newest own posts are checked together with the received ones. */
const RECENT_OWN = 100;

/** What a burst of hints must leave between two checks, for each post that a check asks about. */
const GAP_MS_PER_POST = 0.3;
const GAP_MS_PER_OLD_OWN_POST = 4;
/** Leaves a check the rest of the 2 s in which a revoked post must go. */
const LONGEST_GAP_MS = 750;

/** In these states the server has the last word. In the others, one of our own writes is on its way. */
const SETTLED = "state IN ('shared', 'received')";

const OWN = "SELECT server_id FROM posts WHERE owner_id = ? AND +state = 'shared'";
const RECEIVED_AND_RECENT = `
  SELECT server_id FROM posts WHERE state = 'received'
  UNION ALL SELECT * FROM (${OWN} ORDER BY place DESC LIMIT ${RECENT_OWN})`;

/**
 * Removes the posts whose access has ended. A hint does not say which, so all are asked about.
 * `inTurn` is the queue in which pages are fetched and stored.
 */
export function createAccessChecks(account, inTurn) {
  const { api, db, sync } = account;
  const inFlight = pLimit(CALLS_AT_ONCE);
  /** For each check under way, the posts that a page has brought since it began. */
  const vouched = new Set();
  const sizes = new Map();

  async function drop(serverIds, spared) {
    const gone = `FROM posts WHERE server_id ${IN_LIST} AND ${SETTLED}`;
    await db.write(['posts'], async (tx) => {
      const list = [JSON.stringify(serverIds.filter((id) => !spared.has(id)))];
      await tx.run(`DELETE ${gone} AND NOT original`, list);
      for (const row of await tx.all(`SELECT * ${gone} AND original`, list)) {
        await detachFromServer(tx, row);
      }
      // A page that is on its way may have been read before the access ended.
      sync.outdate(['posts']);
    });
    account.users.forgetUnused();
    await account.media.sweep();
  }

  async function dropRevokedAmong(ids, spared) {
    const visible = new Set((await inFlight(() => api.post('/posts/visible', { ids }))).ids);
    const revoked = ids.filter((id) => !visible.has(id));
    if (revoked.length) await drop(revoked, spared);
  }

  /**
   * Only the reading of the ids takes a turn, so that no page waits for a long check. Earlier pages
   * are stored by then. A post that a later page brings may have been shared again, so it is spared.
   */
  async function check(query) {
    const spared = new Set();
    try {
      const { held } = await inTurn(() => {
        vouched.add(spared);
        return db.get(`SELECT json_group_array(server_id) AS held FROM (${query})`, [account.id]);
      });
      const ids = JSON.parse(held);
      sizes.set(query, ids.length);
      const calls = [];
      while (ids.length) calls.push(dropRevokedAmong(ids.splice(0, LIMITS.visibleIds), spared));
      await allEnded(calls);
    } finally {
      vouched.delete(spared);
    }
  }

  // Only the member's other phone or the operator ends an own post, and no one's privacy waits on it.
  const checkAllOwn = paced(
    account,
    sync.persistent(() => check(OWN)),
    () => (sizes.get(OWN) ?? 0) * GAP_MS_PER_OLD_OWN_POST,
  );

  async function checkUrgent() {
    const [hasOlder] = await Promise.all([
      db.get(`${OWN} LIMIT 1 OFFSET ${RECENT_OWN}`, [account.id]),
      check(RECEIVED_AND_RECENT),
    ]);
    if (hasOlder) checkAllOwn();
  }

  return {
    /** Call it with the posts of each page as it is stored. */
    vouchFor(posts) {
      for (const spared of vouched) for (const { id } of posts) spared.add(id);
    },

    start() {
      sync.on('posts', checkUrgent, () =>
        Math.min(LONGEST_GAP_MS, (sizes.get(RECEIVED_AND_RECENT) ?? 0) * GAP_MS_PER_POST),
      );
    },
  };
}
