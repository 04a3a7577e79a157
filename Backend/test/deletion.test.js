import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { EVENTS } from '@alcove/common/names.js';
import { createChat } from './support/chat.js';
import {
  assertRefused,
  befriend,
  createLinkedPost,
  createPost,
  eventually,
  heardDuring,
  postBody,
  postIdsAt,
  shareBody,
  signIn,
} from './support/index.js';
import { storedParts } from './support/media.js';
import { serverForSuite } from './support/suite.js';
import { marksOf, rowsHolding } from './support/traces.js';

const keyed = () => ({ 'idempotency-key': randomUUID() });
const leave = (member) => member.ok.delete('/users/me', undefined, keyed());
const hintsIn = (heard) =>
  heard.filter(({ event }) => event === EVENTS.syncHint).flatMap(({ payload }) => payload.topics);

describe('deleting an account', () => {
  const server = serverForSuite();

  test('leaves no row that names the member, in others’ stored replies either', async () => {
    const [zoe, friend, former, stranger] = await server.members('Zoe_Quist', 'Fay', 'Finn', 'Sol');
    await befriend(zoe, friend);
    const ended = await befriend(zoe, former);
    for (const { ok } of [friend, former]) {
      await ok.post('/groups', { name: 'Close', memberIds: [zoe.id] }, keyed());
      await ok.post('/threads', { userId: zoe.id }, keyed());
      await ok.post('/mutes', { userId: zoe.id }, keyed());
    }
    await former.ok.delete(`/friendships/${ended}`);
    for (const owner of [friend, former]) {
      const { id } = await createPost(owner);
      await owner.ok.post(`/posts/${id}/shares`, shareBody([zoe]), keyed());
      await zoe.put(`/saved/${id}`);
      await zoe.post(`/posts/${id}/screenshots`);
    }
    await stranger.ok.post('/friendships', { userId: zoe.id }, keyed());
    await stranger.ok.post('/reports', { userId: zoe.id, reason: 'spam' });
    await zoe.ok.post('/reports', { userId: former.id, reason: 'harassment', note: 'I am Zoe' });
    await zoe.ok.post('/blocks', { userId: former.id });
    await zoe.ok.get('/invite');
    assert.notDeepEqual(await rowsHolding(server, marksOf(server, zoe)), []);

    await leave(zoe);
    assert.deepEqual(await rowsHolding(server, marksOf(server, zoe)), []);
    assert.deepEqual(await server.database.query('SELECT subject_id, note_wrapped FROM reports'), [
      { subject_id: former.id, note_wrapped: null },
    ]);
  });

  test('ends its tokens and sockets, retires its username and frees its address', async () => {
    const ann = await server.member();
    const tablet = await signIn(server, ann.email);
    const socket = await tablet.connect();
    await leave(ann);
    await eventually(() => socket.disconnected);
    for (const device of [ann, tablet]) await assertRefused(device.get('/users/me'), 401);

    const again = await signIn(server, ann.email);
    assert.notEqual(again.id, ann.id);
    const profile = { username: ann.username, displayName: 'Ann' };
    await assertRefused(again.post('/users', profile), 409, 'username_taken');
  });

  test('takes its posts and files from friends and one-hop viewers, and tells both', async () => {
    const { owner, friend, hop, post } = await createLinkedPost(server);
    await hop.ok.put(`/saved/${post.id}`);
    assert.equal(storedParts(server, post).length, 1);

    for (const heard of await heardDuring(server, [friend, hop], () => leave(owner))) {
      assert.ok(hintsIn(heard).includes('posts'));
    }
    for (const viewer of [friend, hop]) assert.deepEqual(await postIdsAt(viewer, '/feed'), []);
    await eventually(() => storedParts(server, post).length === 0);
  });

  test('ends the access and the saves that ran through it', async () => {
    const { owner, friend, hop, post } = await createLinkedPost(server);
    await hop.ok.put(`/saved/${post.id}`);
    await leave(friend);
    await assertRefused(hop.get(`/posts/${post.id}`), 404);
    const saves = await server.database.query('SELECT FROM saves WHERE post_id = $1', [post.id]);
    assert.deepEqual(saves, []);
    assert.deepEqual(await postIdsAt(owner, '/feed'), [post.id]);
  });

  test('tells a former friend who still has the chat, and no stranger', async () => {
    const { ann, ben, friendship } = await createChat(server);
    const stranger = await server.member();
    await ben.ok.delete(`/friendships/${friendship}`);
    await ann.ok.post('/blocks', { userId: stranger.id });
    const [byBen, byStranger] = await heardDuring(server, [ben, stranger], () => leave(ann));
    assert.ok(hintsIn(byBen).includes('chats'));
    assert.deepEqual(byStranger, []);
    assert.deepEqual((await ben.ok.get('/threads')).threads, []);
  });

  test('wins against writes that overlap it', async () => {
    for (let round = 0; round < 4; round += 1) {
      const { ann, ben, threadId } = await createChat(server);
      const cal = await server.member();
      const request = await ann.ok.post('/friendships', { userId: cal.id });
      const post = await createPost(ben);
      const replies = await Promise.all([
        ann.post('/posts', postBody(), keyed()),
        cal.patch(`/friendships/${request.id}`, { state: 'accepted' }),
        ann.delete('/users/me'),
        ann.delete('/users/me'),
        ben.post(`/posts/${post.id}/shares`, shareBody([ann]), keyed()),
        ben.post(`/threads/${threadId}/messages`, { id: randomUUID(), text: 'Still there?' }),
        ben.post('/reports', { userId: ann.id, reason: 'other' }),
      ]);
      assert.deepEqual(
        replies.filter(({ status }) => status >= 500),
        [],
      );
      assert.deepEqual(await rowsHolding(server, [ann.id]), []);
    }
  });
});
