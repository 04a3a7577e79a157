import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, it, mock } from 'node:test';
import { ITEM_KINDS } from '@alcove/common/names.js';
import { sandboxStores } from '../../dev/sandboxStore/stores.js';
import { MEMBERS, POSTS, emailOf } from '../../dev/seed/content.js';
import { seed } from '../../dev/seed/index.js';
import { worldForSuite } from '../support/index.js';
import { openLine } from '../support/line.js';

describe('the sample content', () => {
  const world = worldForSuite({ stores: sandboxStores });

  it('is added exactly once, wherever earlier runs stopped', async (t) => {
    const folder = await mkdtemp(join(tmpdir(), 'alcove-seed-'));
    const line = await openLine(world.url);
    t.after(() => Promise.all([line.close(), rm(folder, { recursive: true })]));
    const markSeeded = mock.fn();
    const run = () =>
      seed({ apiUrl: line.url, mailbox: world.mailbox, database: { folder, markSeeded } });

    line.loseNextReply(/^POST \/users$/);
    await assert.rejects(run(), { kind: 'offline' });
    line.failNext(/^PUT \/media/, 400);
    await assert.rejects(run(), /A sample post was refused/);
    markSeeded.mock.mockImplementationOnce(() => Promise.reject(new Error('Stopped at the end')));
    await assert.rejects(run(), /Stopped at the end/);
    await run();
    assert.equal(markSeeded.mock.callCount(), 2);
    assert.deepEqual(await readdir(folder), []);

    const maya = await world.phone({ email: emailOf(MEMBERS[0]) });
    const feed = await maya.posts();
    const usernames = (rows) => rows.map(({ user }) => user.username);
    const { friends, incoming } = await maya.account.people.list();
    assert.equal(feed.length, POSTS.length);
    assert.deepEqual(
      new Set(feed.flatMap(({ items }) => items.map(({ kind }) => kind))),
      new Set(ITEM_KINDS),
    );
    assert.deepEqual(
      feed.flatMap(({ via }) => via?.username ?? []),
      ['jonas'],
    );
    assert.deepEqual(usernames(friends), ['jonas', 'priya', 'tomas']);
    assert.deepEqual(usernames(incoming), ['amara']);
    assert.deepEqual(
      (await maya.account.founders.wall()).founders.map(({ displayName }) => displayName),
      ['Amara Okafor', 'Jonas Weber'],
    );
    assert.equal(await maya.account.chats.unreadCount(), 3);
    assert.deepEqual(
      (await maya.account.groups.list()).map(({ memberIds }) => memberIds.length),
      [2],
    );
  });
});
