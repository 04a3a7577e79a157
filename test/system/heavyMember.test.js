import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { makeHeavy } from '../../bench/app/heavyMember.js';
import { firstConnection } from '../../dev/node/steps.js';
import { settlesAs, tell } from '../support/chat.js';
import { befriend, eventually, worldForSuite } from '../support/index.js';

const SIZE = { friends: 250, posts: 3000, messages: 200 };
const TOPICS = ['posts', 'people', 'users', 'chats', 'threads', 'groups'];

describe('what a member with years of use pays for each change', () => {
  const world = worldForSuite();
  const statements = [];
  let maya, jonas;

  function countStatements({ database }) {
    const { open } = database;
    database.open = async (name) => {
      const connection = await open(name);
      const counted = (method) => (sql, params) => {
        statements.push(sql);
        return connection[method](sql, params);
      };
      return { ...connection, run: counted('run'), all: counted('all'), exec: counted('exec') };
    };
  }

  const hintsHeard = () => maya.line.frames.filter(({ event }) => event === 'sync.hint').length;
  const unreadCount = () => maya.account.chats.unreadCount();

  async function ownPost(offset) {
    const sql = "SELECT id FROM posts WHERE state = 'shared' ORDER BY place DESC LIMIT 1 OFFSET ?";
    return (await maya.account.db.get(sql, [offset])).id;
  }

  before(async () => {
    maya = await world.phone('Maya', { prepare: countStatements });
    jonas = await world.phone('Jonas');
    await befriend(maya, jonas);
    await maya.api.ok.post('/threads', { userId: jonas.id });
    const run = (sql, params) => maya.account.db.write([], (tx) => tx.run(sql, params));
    await makeHeavy(world, { member: maya, partner: jonas, run }, SIZE);
    await maya.restart();
    await firstConnection(maya.account);
    await maya.sync();
  });

  it('makes no screen read again when a refresh brings nothing new', async () => {
    const announced = [];
    for (const topic of TOPICS) maya.account.changes.on(topic, () => announced.push(topic));
    await maya.sync();
    assert.deepEqual(announced, []);
  });

  it('reads the feed in two statements, and the friends in one', async () => {
    const readsOf = async (read, table) => {
      await read();
      statements.length = 0;
      await read();
      return statements.filter((sql) => table.test(sql)).length;
    };
    const anyOfTheirs = /^SELECT (\*|value)/;
    assert.equal(await readsOf(() => maya.posts(), anyOfTheirs), 2);
    assert.equal(await readsOf(() => maya.account.people.list(), anyOfTheirs), 1);
  });

  it('does not ask for an open audience again after a chat message', async () => {
    const postId = await ownPost(0);
    const { sharing, chats, outbox } = maya.account;
    await eventually(async () => (await sharing.audience(postId)).known);
    maya.line.clearLog();
    await chats.send(jonas.id, 'Hello');
    await outbox.flush();
    await sharing.audience(postId);
    await maya.account.api.get('/users/me');
    assert.deepEqual(maya.line.calls(/\/shares$/), []);
  });

  it('lists only the newest threads after a read mark, unless an older one is unread', async () => {
    const { chats, sync, db } = maya.account;
    const [message] = await tell(jonas, maya, 'Hello');
    await settlesAs(unreadCount, 1);
    await maya.api.ok.put(`/threads/${message.threadId}/read`, { upTo: message.sentAt });
    await settlesAs(unreadCount, 0);
    await sync.run('chats');
    maya.line.clearLog();
    await sync.run('chats');
    assert.equal(maya.line.calls(/^GET \/threads/).length, 1);

    const oldest = 'SELECT id FROM threads ORDER BY last_message_at LIMIT 1';
    await db.write([], (tx) => tx.run(`UPDATE threads SET unread = 3 WHERE id = (${oldest})`));
    assert.equal(await chats.unreadCount(), 3);
    await sync.run('chats');
    assert.equal(await chats.unreadCount(), 0);
  });

  it('keeps a post that was shared again while a check that found it gone was on its way', async () => {
    const { serverId } = await jonas.publish('Twice', [maya]);
    await maya.reaches(serverId, 'received');
    const tablet = await world.phone(maya);
    await tablet.reaches(serverId, 'received');

    const check = tablet.line.holdNextReply(/visible/);
    await jonas.api.ok.delete(`/posts/${serverId}/shares/${maya.id}`);
    await check.reached;
    const recipients = [{ userId: maya.id, extendToFriends: false }];
    await jonas.api.ok.post(`/posts/${serverId}/shares`, { recipients });
    await tablet.account.posts.fetchOne(serverId);
    const sightings = [];
    tablet.account.changes.on('posts', () => sightings.push(tablet.account.posts.get(serverId)));
    check.release();
    await tablet.sync();
    for (const post of await Promise.all(sightings)) assert.ok(post);
    assert.ok(await tablet.account.posts.get(serverId));
  });

  it('does not let a slow page bring back a post that a check has just removed', async () => {
    const { serverId } = await jonas.publish('Once', [maya]);
    await maya.reaches(serverId, 'received');
    await maya.sync();
    const { api, posts, sync, changes } = maya.account;

    // The check has read its ids, but reaches the server only after the page and the unshare.
    const { post } = api;
    let letThrough;
    const delayed = new Promise((resolve) => (letThrough = resolve));
    api.post = (...call) => delayed.then(() => post(...call));
    const page = maya.line.holdNextReply(/^GET \/feed/);
    const syncing = sync.run('posts');
    await page.reached;
    await jonas.api.ok.delete(`/posts/${serverId}/shares/${maya.id}`);
    api.post = post;
    letThrough();
    await settlesAs(() => posts.get(serverId), null);

    const sightings = [];
    changes.on('posts', () => sightings.push(posts.get(serverId)));
    page.release();
    await syncing;
    assert.deepEqual((await Promise.all(sightings)).filter(Boolean), []);
  });

  it('answers a burst of hints with few checks, and misses no revocation in it', async () => {
    const { serverId } = await jonas.publish('Soon gone', [maya]);
    await maya.reaches(serverId, 'received');
    const oldOwnId = await ownPost(1400);
    maya.line.clearLog();

    const burst = 20;
    const start = performance.now();
    for (let n = 0; n < burst; n += 2) {
      await maya.api.ok.put(`/saved/${serverId}`);
      await maya.api.ok.delete(`/saved/${serverId}`);
    }
    await eventually(() => hintsHeard() >= burst);
    const checks = maya.line.calls(/visible/).filter(({ body }) => body.includes(serverId));
    // 1,600 posts leave 480 ms between checks.
    assert.ok(checks.length <= 2 + (performance.now() - start) / 480, `${checks.length} checks`);

    await jonas.api.ok.delete(`/posts/${serverId}/shares/${maya.id}`);
    await maya.api.ok.delete(`/posts/${oldOwnId}`);
    for (const id of [serverId, oldOwnId]) await settlesAs(() => maya.account.posts.get(id), null);
  });
});
