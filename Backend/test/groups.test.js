import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { assertRefused, befriend, statusesOf } from './support/index.js';
import { serverForSuite } from './support/suite.js';

describe('groups', () => {
  const server = serverForSuite();

  test('a group holds only current friends, and only its owner knows of it', async () => {
    const [ann, ben, cat, stranger] = await server.members('Ann', 'Ben', 'Cat', 'Stranger');
    await befriend(ann, ben);
    const withCat = await befriend(ann, cat);
    const id = randomUUID();
    const path = `/groups/${id}`;

    const made = await ann.ok.post('/groups', {
      id,
      name: ' Family ',
      memberIds: [ben.id, ben.id, stranger.id, ann.id],
    });
    assert.deepEqual(made, { id, name: 'Family', memberIds: [ben.id] });
    await assertRefused(ann.post('/groups', made), 409, 'id_taken');
    assert.deepEqual(await ann.ok.patch(path, { name: 'Home' }), { ...made, name: 'Home' });
    assert.deepEqual(await ann.ok.patch(path, { memberIds: [cat.id] }), {
      id,
      name: 'Home',
      memberIds: [cat.id],
    });

    assert.deepEqual(await cat.ok.get('/groups'), { groups: [] });
    await assertRefused(cat.patch(path, { name: 'Mine' }), 404);
    await assertRefused(cat.delete(path), 404);

    await cat.ok.delete(`/friendships/${withCat}`);
    await befriend(ann, cat);
    assert.deepEqual(await ann.ok.get('/groups'), {
      groups: [{ id, name: 'Home', memberIds: [] }],
    });
    await ann.ok.delete(path);
    assert.deepEqual(await ann.ok.get('/groups'), { groups: [] });
  });

  test('names have 1 to 30 characters, and 55 groups made at once leave 50', async () => {
    const ann = await server.member();
    const create = (name) => ann.post('/groups', { name, memberIds: [] });
    for (const name of [' ', '🌿'.repeat(31)]) await assertRefused(create(name), 400);
    const statuses = await statusesOf(Array.from({ length: 55 }, () => create('🌿'.repeat(30))));
    assert.deepEqual(statuses, [...Array(50).fill(200), ...Array(5).fill(409)]);
  });
});
