import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { createChat, textsOf } from './support/chat.js';
import { assertRefused, befriend, heardDuring, idsOf, readAllPages } from './support/index.js';
import { serverForSuite } from './support/suite.js';

const messageNotices = async (member) =>
  (await member.ok.get('/notifications')).notifications.filter(({ kind }) => kind === 'message');

describe('chat', () => {
  const server = serverForSuite();

  test('a message reaches both members, and is stored wrapped', async () => {
    const { ann, ben, threadId, say, history, seenBy } = await createChat(server);
    const [anns, bens] = [await ann.connect(), await ben.connect()];
    const text = `Meet at the "reservoir", {6} \\ NULL 🌄`;
    const { message } = await say(anns, `  ${text}\n`, 'one');

    const { sentAt } = message;
    assert.deepEqual(message, { id: 'one', threadId, senderId: ann.id, text, sentAt });
    for (const socket of [anns, bens]) assert.deepEqual(await socket.next('message.new'), message);
    assert.deepEqual(await history(ben), [message]);
    assert.deepEqual(await seenBy(ben), {
      id: threadId,
      user: ann.user,
      readOnly: false,
      lastMessageAt: sentAt,
      unread: 1,
      readAt: null,
      lastMessage: message,
    });
    assert.deepEqual(await ben.ok.post('/threads', { userId: ann.id }), await seenBy(ben));
    assert.doesNotMatch((await server.database.dump()) + server.logs.join(), /reservoir/);
  });

  test('only friends get a thread, and only its members reach it', async () => {
    const { ann, threadId, say } = await createChat(server);
    const [stranger, blocker] = await server.members('Cy', 'Di');
    await blocker.ok.post('/blocks', { userId: ann.id });
    const refusalFor = (userId) => assertRefused(ann.post('/threads', { userId }), 404);
    for (const { id } of [stranger, blocker]) {
      assert.deepEqual(await refusalFor(id), await refusalFor(randomUUID()));
    }
    await assertRefused(ann.post('/threads', { userId: ann.id }), 400, 'self');

    const { message } = await say(await ann.connect(), 'Between us');
    assert.equal((await say(await stranger.connect(), 'Hi', message.id)).error.code, 'not_found');
    const path = `/threads/${threadId}`;
    await assertRefused(stranger.get(`${path}/messages`), 404);
    await assertRefused(stranger.post(`${path}/messages`, { id: 'a', text: 'Hi' }), 404);
    await assertRefused(stranger.put(`${path}/read`, { upTo: message.sentAt }), 404);
  });

  test('a message holds 1 to 4,000 characters', async () => {
    const { ann, say, history } = await createChat(server);
    const socket = await ann.connect();
    assert.equal((await say(socket, ' \n')).error.code, 'bad_input');
    assert.equal((await say(socket, 'a\0b')).error.code, 'bad_input');
    assert.match((await say(socket, '🌄'.repeat(4001))).error.message, /4,001.*4,000/);
    await say(socket, '🌄'.repeat(4000));
    assert.deepEqual(textsOf(await history()), ['🌄'.repeat(4000)]);
  });

  test('a resend changes nothing, by socket or HTTP, even once the thread has closed', async () => {
    const { ann, ben, friendship, threadId, say, history, seenBy } = await createChat(server);
    const socket = await ann.connect();
    const [first, twin] = await Promise.all([say(socket, 'Hi', 'a'), say(socket, 'Hi', 'a')]);
    assert.deepEqual(twin, first);
    const edited = { id: 'a', text: 'Other words' };
    assert.deepEqual(await ann.ok.post(`/threads/${threadId}/messages`, edited), first);
    assert.equal((await say(await ben.connect(), 'Mine', 'a')).error.code, 'id_taken');
    await ben.ok.delete(`/friendships/${friendship}`);
    assert.deepEqual(await say(socket, 'Hi', 'a'), first);

    assert.deepEqual(await history(), [first.message]);
    assert.equal(socket.heard.filter(({ event }) => event === 'message.new').length, 1);
    assert.equal((await messageNotices(ben)).length, 1);
    assert.equal((await seenBy(ben)).unread, 1);
  });

  test('history pages backward, and forward from a time', async () => {
    const { ann, threadId, say } = await createChat(server);
    const socket = await ann.connect();
    const sent = await Promise.all([...'abcdef'].map((text) => say(socket, text)));
    const read = async (query) =>
      textsOf(await readAllPages(ann, `/threads/${threadId}/messages?limit=2${query}`, 'messages'));
    assert.deepEqual(await read(''), [...'fedcba']);
    assert.deepEqual(await read(`&since=${sent[0].message.sentAt}`), [...'bcdef']);
    assert.deepEqual(await read(`&since=${sent[5].message.sentAt}`), []);
    for (const since of ['soon', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59']) {
      await assertRefused(ann.get(`/threads/${threadId}/messages?since=${since}`), 400);
    }
  });

  test('threads list by last message', async () => {
    const [ann, ...friends] = await server.members('Ann', 'Ben', 'Cy', 'Di');
    const ids = [];
    for (const friend of friends) {
      await befriend(ann, friend);
      ids.push((await friend.ok.post('/threads', { userId: ann.id })).id);
    }
    await ann.ok.post(`/threads/${ids[0]}/messages`, { id: 'a', text: 'Hi' });
    const listed = await readAllPages(ann, '/threads?limit=2', 'threads');
    assert.deepEqual(idsOf(listed), [ids[0], ids[2], ids[1]]);
  });

  test('reading moves only forward, clears its notifications, and is the reader’s secret', async () => {
    const { ann, ben, threadId, say, seenBy } = await createChat(server);
    const [anns, bens] = [await ann.connect(), await ben.connect()];
    const sent = [];
    for (const socket of [anns, anns, bens, anns]) sent.push((await say(socket, 'Hi')).message);
    const readUpTo = (upTo) => ben.ok.put(`/threads/${threadId}/read`, { upTo });
    const annsView = await seenBy(ann);

    const heard = await heardDuring(server, [ann, ben], async () => {
      await readUpTo(sent[2].sentAt);
      await readUpTo(sent[0].sentAt);
    });
    assert.deepEqual(heard, [[], [{ event: 'sync.hint', payload: { topics: ['chats'] } }]]);
    assert.deepEqual(await seenBy(ann), annsView);
    assert.equal((await seenBy(ben)).unread, 1);
    assert.equal((await messageNotices(ben)).length, 1);

    await readUpTo('2999-01-01T00:00:00.000Z');
    await say(anns, 'Later');
    assert.equal((await seenBy(ben)).unread, 1);
  });

  test('a message notifies with no content, unless muted or switched off', async () => {
    const { ann, ben, threadId, say, seenBy } = await createChat(server);
    const [anns, bens] = [await ann.connect(), await ben.connect()];
    await ben.ok.post('/mutes', { userId: ann.id });
    await say(anns, 'Muted');
    await ben.ok.delete(`/mutes/${ann.id}`);
    await ben.ok.patch('/notification-settings', { message: false });
    await say(anns, 'Switched off');
    await ben.ok.patch('/notification-settings', { message: true });
    const { message } = await say(anns, 'Heard');

    const { id, ...notice } = await bens.next('notification.new');
    const at = message.sentAt;
    assert.deepEqual(notice, { kind: 'message', actor: ann.user, postId: null, threadId, at });
    assert.deepEqual(await messageNotices(ben), [{ id, ...notice }]);
    assert.equal((await seenBy(ben)).unread, 3);
  });

  test('an unfriend and a block close a thread alike, and a new friendship reopens it', async () => {
    const { ann, ben, friendship, threadId, say, history, seenBy } = await createChat(server);
    const sockets = [await ann.connect(), await ben.connect()];
    await say(sockets[0], 'Before');
    async function annFinds() {
      for (const socket of sockets) {
        assert.deepEqual(await socket.next('thread.readonly'), { threadId });
        assert.equal((await say(socket, 'During')).error.code, 'read_only');
      }
      return [await seenBy(ann), await ann.ok.post('/threads', { userId: ben.id })];
    }

    await ben.ok.delete(`/friendships/${friendship}`);
    const afterUnfriend = await annFinds();
    assert.ok(afterUnfriend.every(({ readOnly }) => readOnly));
    await befriend(ann, ben);
    await ben.ok.post('/blocks', { userId: ann.id });
    assert.deepEqual(await annFinds(), afterUnfriend);

    await ben.ok.delete(`/blocks/${ann.id}`);
    await assertRefused(ann.post(`/threads/${threadId}/messages`, { id: 'a', text: 'Hi' }), 403);
    await befriend(ben, ann);
    await say(sockets[0], 'After');
    assert.deepEqual(textsOf(await history()), ['Before', 'After']);
  });

  test('a thread goes with either member’s account', async () => {
    const { ann, ben, threadId, say } = await createChat(server);
    const { message } = await say(await ben.connect(), 'Hi');
    await say(await ann.connect(), 'Hello');
    await ann.ok.put(`/threads/${threadId}/read`, { upTo: message.sentAt });
    await server.database.query('DELETE FROM accounts WHERE id = $1', [ann.id]);
    assert.deepEqual(await ben.ok.get('/threads'), { threads: [], next: null });
    assert.ok(!(await server.database.dump()).includes(threadId));
  });
});
