import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { assertRefused, befriend, heardDuring, idsOf } from './support/index.js';
import { serverForSuite } from './support/suite.js';

const NOBODY = { friends: [], incoming: [], outgoing: [] };
const ask = (from, to) => from.post('/friendships', { userId: to.id });
const answer = (member, id, state) => member.patch(`/friendships/${id}`, { state });
const listsOf = (member) => member.ok.get('/friendships');

describe('friendships', () => {
  const server = serverForSuite();

  test('a request is accepted, and then either side can end it', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    const id = randomUUID();
    const { state, ...sent } = await ann.ok.post('/friendships', { id, userId: ben.id });
    const entry = (user) => [{ id, user, createdAt: sent.createdAt }];
    assert.equal(state, 'pending');
    assert.deepEqual([sent], entry({ id: ben.id, username: ben.username, isFounder: false }));
    assert.deepEqual(await listsOf(ann), { ...NOBODY, outgoing: [sent] });
    assert.deepEqual(await listsOf(ben), { ...NOBODY, incoming: entry(ann.user) });
    await assertRefused(ask(ann, ben), 409, 'already_requested');

    assert.deepEqual((await answer(ben, id, 'accepted')).body, { id, state: 'accepted' });
    assert.deepEqual(await listsOf(ann), { ...NOBODY, friends: entry(ben.user) });
    assert.deepEqual(await listsOf(ben), { ...NOBODY, friends: entry(ann.user) });
    await assertRefused(ask(ben, ann), 409, 'already_friends');
    await assertRefused(answer(ann, id, 'cancelled'), 409, 'already_friends');

    assert.equal((await ben.delete(`/friendships/${id}`)).status, 204);
    assert.deepEqual(await listsOf(ann), NOBODY);
    await assertRefused(answer(ben, id, 'accepted'), 404);
  });

  test('only the right side can answer or cancel', async () => {
    const [ann, ben, cat] = await server.members('Ann', 'Ben', 'Cat');
    const { id } = (await ask(ann, ben)).body;
    await assertRefused(answer(ann, id, 'accepted'), 403);
    await assertRefused(answer(ben, id, 'cancelled'), 403);
    await assertRefused(answer(cat, id, 'accepted'), 404);
    await assertRefused(ann.delete(`/friendships/${id}`), 404);
    await assertRefused(cat.post('/friendships', { id, userId: ann.id }), 409, 'id_taken');
    await answer(ben, id, 'accepted');
    await assertRefused(cat.delete(`/friendships/${id}`), 404);
  });

  test('a declined or cancelled request leaves no trace, and cannot be accepted later', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    for (const [member, state] of [
      [ben, 'declined'],
      [ann, 'cancelled'],
    ]) {
      const { id } = (await ask(ann, ben)).body;
      assert.deepEqual((await answer(member, id, state)).body, { id, state });
      await assertRefused(answer(ben, id, 'accepted'), 404);
      assert.deepEqual((await answer(ann, id, 'cancelled')).body, { id, state: 'cancelled' });
      for (const side of [ann, ben]) {
        assert.deepEqual(await listsOf(side), NOBODY);
        assert.deepEqual((await side.ok.get('/notifications')).notifications, []);
      }
    }
  });

  test('a request, mute or block aimed at oneself or at nobody is refused', async () => {
    const ann = await server.member();
    for (const path of ['/friendships', '/mutes', '/blocks']) {
      await assertRefused(ann.post(path, { userId: ann.id.toUpperCase() }), 400, 'self');
      await assertRefused(ann.post(path, { userId: randomUUID() }), 404);
    }
  });

  test('a request across a block looks ordinary to its sender, and is never delivered', async () => {
    const [ann, ben, cat] = await server.members('Ann', 'Ben', 'Cat');
    await ben.ok.post('/blocks', { userId: ann.id });
    assert.deepEqual(await heardDuring(server, [ben], () => ask(ann, ben)), [[]]);
    await ask(ann, cat);
    const [ordinary, hidden] = (await listsOf(ann)).outgoing;
    assert.deepEqual(hidden.user, { ...ordinary.user, id: ben.id, username: ben.username });
    await assertRefused(ask(ann, ben), 409, 'already_requested');

    await ben.ok.delete(`/blocks/${ann.id}`);
    assert.deepEqual(await listsOf(ben), NOBODY);
    await assertRefused(answer(ben, hidden.id, 'accepted'), 404);
    const fromBen = (await ask(ben, ann)).body;
    assert.equal(fromBen.state, 'pending');

    await answer(ann, fromBen.id, 'accepted');
    const { friends, outgoing } = await listsOf(ann);
    assert.deepEqual([friends, outgoing].map(idsOf), [[fromBen.id], [ordinary.id]]);
  });

  test('a mute outlasts an unfriend and a block, and each list is its maker’s alone', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    await befriend(ann, ben);
    for (const path of ['/mutes', '/mutes', '/blocks', '/blocks'])
      await ann.ok.post(path, { userId: ben.id });
    assert.deepEqual(await listsOf(ben), NOBODY);
    for (const path of ['/blocks', '/mutes']) {
      await ben.ok.delete(`${path}/${ann.id}`);
      assert.deepEqual(await ben.ok.get(path), { users: [] });
      assert.deepEqual(await ann.ok.get(path), { users: [ben.user] });
      await ann.ok.delete(`${path}/${ben.id}`);
      assert.deepEqual(await ann.ok.get(path), { users: [] });
    }
  });

  test('a hook that fails undoes the friendship, and nobody hears of it', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    const { id } = (await ask(ann, ben)).body;
    server.context.hooks.on('friendshipStarted', (tx, ...pair) => {
      if (!pair.includes(ann.id)) return;
      server.context.events.hint(tx, pair, ['chats']);
      throw new Error('The hook failed.');
    });
    const heard = await heardDuring(server, [ann, ben], () =>
      assertRefused(answer(ben, id, 'accepted'), 500),
    );
    assert.deepEqual(heard, [[], []]);
    assert.deepEqual(idsOf((await listsOf(ben)).incoming), [id]);
  });
});
