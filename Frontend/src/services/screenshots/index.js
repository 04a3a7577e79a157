import { EVENTS } from '@alcove/common/names.js';
import { IN_LIST } from '../database/sql.js';
import { ignoreMissing } from '../errors.js';
import { paced } from '../pacing.js';
import { findPost } from '../posts/rows.js';

const KIND = 'post.screenshot';
const RECHECK_GAP_MS_PER_POST = 5000;

/** Reports screenshots of other people's posts, and keeps who took one of one's own. */
export function createScreenshots(account) {
  const { api, db, outbox } = account;

  outbox.define(KIND, {
    topics: [],
    describe: () => 'Report a screenshot',
    send: ({ serverId }, config) =>
      api.post(`/posts/${serverId}/screenshots`, {}, config).catch(ignoreMissing),
  });

  async function store(tx, serverId, screenshots) {
    const row = await findPost(tx, serverId);
    if (row?.server_id !== serverId) return;
    await account.users.remember(
      tx,
      screenshots.map(({ viewer }) => viewer),
    );
    await tx.run(
      'REPLACE INTO screenshots SELECT ?, value ->> 0, max(value ->> 1) FROM json_each(?) GROUP BY 2',
      [row.id, JSON.stringify(screenshots.map(({ viewer, at }) => [viewer.id, at]))],
    );
    await tx.run(
      `UPDATE posts SET last_screenshot_at = (SELECT max(at) FROM screenshots WHERE post_id = posts.id)
       WHERE id = ?`,
      [row.id],
    );
  }

  async function receive({ postId, viewer, at }) {
    await db.write(['posts'], (tx) => store(tx, postId, [{ viewer, at }]));
    account.notice(`${viewer.displayName} took a screenshot of your post.`, 'caution');
  }

  const fetch = ({ id, server_id: serverId }) =>
    account.sync.fetch(`/posts/${serverId}/screenshots`, undefined, ['posts'], async (tx, body) => {
      await tx.run('DELETE FROM screenshots WHERE post_id = ?', [id]);
      await store(tx, serverId, body.screenshots);
    });

  let rechecked = 0;

  /** Of a viewer who is not a friend, only the post's own list tells that their account has gone. */
  async function recheckStrangers() {
    const rows = await db.all(
      `SELECT DISTINCT id, server_id FROM screenshots CROSS JOIN posts ON id = post_id
       WHERE user_id NOT ${IN_LIST}`,
      [JSON.stringify([...(await account.people.friendIds())])],
    );
    rechecked = rows.length;
    for (const row of rows) await fetch(row).catch(ignoreMissing);
    if (rows.length) account.users.forgetUnused();
  }

  return {
    start() {
      const { sync, changes } = account;
      const gapMs = () => rechecked * RECHECK_GAP_MS_PER_POST;
      const recheck = paced(account, sync.persistent(recheckStrangers), gapMs);
      sync.on('people', async () => recheck());
      changes.on('people', recheck);
      account.connection.on(EVENTS.screenshotNew, (event) => account.background(receive(event)));
    },

    /** The server debounces. A post that already has a report waiting needs no second one. */
    report: (postIds) =>
      db.write([], async (tx) => {
        const waiting = (await outbox.pending([KIND], tx)).map(({ payload }) => payload.serverId);
        const rows = await tx.all(
          `SELECT server_id FROM posts WHERE id ${IN_LIST} AND +state = 'received'`,
          [JSON.stringify(postIds)],
        );
        for (const { server_id: serverId } of rows) {
          if (!waiting.includes(serverId)) await outbox.add(tx, KIND, { serverId });
        }
      }),

    fetch,

    /** Maps each viewer to the time of their last screenshot. */
    async takenOf(tx, row) {
      const rows = await tx.all('SELECT * FROM screenshots WHERE post_id = ?', [row.id]);
      return new Map(rows.map((each) => [each.user_id, each.at]));
    },

    markSeen: (postId) =>
      db.write(['posts'], (tx) =>
        tx.run(
          `UPDATE posts SET seen_screenshot_at = last_screenshot_at
           WHERE (id = ? OR server_id = ?) AND seen_screenshot_at IS NOT last_screenshot_at`,
          [postId, postId],
        ),
      ),

    forgetReceived: (tx) => tx.run('DELETE FROM screenshots'),
  };
}
