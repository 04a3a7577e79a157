import pLimit from 'p-limit';
import { cursorAt } from '@alcove/common/cursor.js';
import { IN_LIST } from '../database/sql.js';
import { ignoreMissing } from '../errors.js';
import { openManifest } from '../media/manifest.js';
import { createAccessChecks } from './access.js';
import { findOwnByItems, updatePost } from './rows.js';

/** Keeps the phone's copies of server posts: stores what arrives, and drops what is taken back. */
export function createMirror(account) {
  const { api } = account;
  // A page that was read before a revocation must be stored before the check that follows it.
  const inTurn = pLimit(1);
  const checks = createAccessChecks(account, inTurn);

  async function openItems(post, key) {
    const items = await openManifest(
      account.devices.crypto,
      { postId: post.id, key },
      post.manifest,
    );
    return items && JSON.stringify(items);
  }

  /** Until a list gives a post's real place in it, the capture time stands in. */
  function changingColumns(post, row) {
    const placeBy = (time, known) =>
      time ? cursorAt(time, post.id) : (known ?? cursorAt(post.createdAt, post.id));
    const direct = post.owner.id !== account.id && !post.via;
    return {
      via_id: post.via?.id ?? null,
      saved_place: post.saved ? placeBy(post.savedAt, row?.saved_place) : null,
      shared_place: direct ? placeBy(post.sharedAt, row?.shared_place) : null,
      last_screenshot_at: post.lastScreenshotAt ?? null,
    };
  }

  async function insert(tx, post, key) {
    const mine = post.owner.id === account.id;
    const items = await openItems(post, key);
    // A post that is private here can turn out to be shared, from another phone that holds it too.
    const held = mine && (await findOwnByItems(tx, items, "state = 'private'"));
    if (held) {
      const shared = { server_id: post.id, key, created_at: post.createdAt, state: 'shared' };
      return updatePost(tx, held.id, shared);
    }
    const columns = {
      server_id: post.id,
      owner_id: post.owner.id,
      created_at: post.createdAt,
      state: mine ? 'shared' : 'received',
      original: 0,
      key,
      items,
      ...changingColumns(post),
    };
    const names = Object.keys(columns);
    // An imported post may already hold this id, and must not be displaced.
    await tx.run(
      `INSERT INTO posts (id, ${names})
       VALUES (iif(EXISTS (SELECT 1 FROM posts WHERE id = ?), ?, ?), ${names.map(() => '?')})`,
      [post.id, account.devices.crypto.uuid(), post.id, ...Object.values(columns)],
    );
  }

  async function refresh(tx, post, key, row) {
    const items = row.items ?? (await openItems(post, key));
    const columns = Object.entries({ ...changingColumns(post, row), items });
    const changed = columns.filter(([name, value]) => row[name] !== value);
    if (changed.length) await updatePost(tx, row.id, Object.fromEntries(changed));
  }

  async function store(tx, { posts, keys }) {
    const people = posts.flatMap((post) => (post.via ? [post.owner, post.via] : [post.owner]));
    checks.vouchFor(posts);
    await account.users.remember(tx, people);
    const rows = await tx.all(`SELECT * FROM posts WHERE server_id ${IN_LIST}`, [
      JSON.stringify(posts.map((post) => post.id)),
    ]);
    const known = new Map(rows.map((row) => [row.server_id, row]));
    for (const post of posts) {
      const row = known.get(post.id);
      await (row ? refresh(tx, post, keys[post.id], row) : insert(tx, post, keys[post.id]));
    }
  }

  return {
    /** Fetches and stores a page. `after(tx, page)` runs in the same transaction. */
    fetchPage: (path, params, after) =>
      inTurn(() =>
        account.sync.fetch(path, params, ['posts'], async (tx, page) => {
          await store(tx, page);
          return after(tx, page);
        }),
      ),

    fetchOne: (serverId) =>
      inTurn(async () => {
        const { key } = await api.get(`/posts/${serverId}/keys`);
        await account.sync.fetch(`/posts/${serverId}`, undefined, ['posts'], (tx, post) =>
          store(tx, { posts: [post], keys: { [post.id]: key } }),
        );
      }).catch(ignoreMissing),

    watchAccess: checks.start,
  };
}
