import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';
import { LIMITS } from '@alcove/common/limits.js';
import { befriend, eventually, worldForSuite } from '../support/index.js';
import { reconnect } from '../support/people.js';

const idsOf = (...members) => members.map(({ id }) => id).sort();
const onServer = async (phone) => (await phone.api.ok.get('/groups')).groups;

describe('groups on a phone', () => {
  const world = worldForSuite();
  afterEach(() => world.closePhones());

  async function mayaAndFriends() {
    const maya = await world.phone('Maya');
    const friends = await world.members('Jonas', 'Priya', 'Tomas');
    await befriend(maya, ...friends);
    return [maya, ...friends];
  }

  it('chains create, rename, member changes and delete offline, across a restart', async () => {
    const [maya, jonas, priya, tomas] = await mayaAndFriends();
    await maya.setOnline(false);
    const { groups } = maya.account;
    const id = await groups.create({ name: 'Famly', memberIds: idsOf(jonas, priya) });
    await groups.update({ id, name: '  Family\n' });
    await groups.update({ id, add: [tomas.id], remove: [jonas.id] });
    await groups.remove(await groups.create({ name: 'Mistake' }));
    await maya.restart();

    const family = { id, name: 'Family', memberIds: idsOf(priya, tomas) };
    assert.deepEqual(await maya.account.groups.list(), [{ ...family, pending: true }]);
    assert.deepEqual(await maya.account.groups.describeWaiting(), ['Delete the group Mistake']);

    maya.line.loseNextReply(/^POST \/groups/);
    await reconnect(maya);
    assert.deepEqual(await maya.account.groups.list(), [{ ...family, pending: false }]);
    assert.deepEqual(await onServer(maya), [family]);
    assert.deepEqual(maya.notices, []);
  });

  it('holds only current friends, and does not take back one who returns', async () => {
    const [maya, jonas, priya, tomas] = await mayaAndFriends();
    const { groups, people } = maya.account;
    const members = async () => (await groups.list())[0].memberIds;
    await maya.setOnline(false);
    await groups.create({ name: 'Climbing', memberIds: idsOf(jonas, priya, tomas) });
    await people.unfriend(jonas.id);
    await people.block(priya.id);
    assert.deepEqual(await members(), [tomas.id]);

    await reconnect(maya);
    await befriend(maya, jonas);
    assert.deepEqual(await members(), [tomas.id]);
  });

  it('merges edits from two phones, and brings back nobody that one of them removed', async () => {
    const [maya, jonas, priya, tomas] = await mayaAndFriends();
    const id = await maya.account.groups.create({ name: 'Close', memberIds: idsOf(jonas, priya) });
    await maya.sync();
    const tablet = await world.phone(maya);
    await tablet.setOnline(false);
    await tablet.account.groups.update({ id, add: [tomas.id] });
    await maya.account.groups.update({ id, name: 'Closest', remove: [jonas.id] });
    await maya.sync();

    await reconnect(tablet);
    await eventually(async () => (await maya.account.groups.list())[0].memberIds.length === 2);
    const merged = [{ id, name: 'Closest', memberIds: idsOf(priya, tomas), pending: false }];
    assert.deepEqual(await maya.account.groups.list(), merged);
    assert.deepEqual(await tablet.account.groups.list(), merged);
  });

  it('refuses an empty or long name with the count, and never cuts one', async () => {
    const { groups } = (await world.phone('Maya')).account;
    await assert.rejects(groups.create({ name: ' \n' }), /Give the group a name/);
    const name = '🧗'.repeat(LIMITS.groupName);
    const id = await groups.create({ name });
    await assert.rejects(groups.update({ id, name: `${name}!` }), /31 characters. The limit is 30/);
    assert.deepEqual(
      (await groups.list()).map((group) => group.name),
      [name],
    );
  });

  it('stops at fifty, also when another phone made the fiftieth first', async () => {
    const maya = await world.phone('Maya');
    const { groups } = maya.account;
    const elsewhere = (name) => maya.api.ok.post('/groups', { name, memberIds: [] });
    for (let count = 1; count < LIMITS.groupsPerMember; count++) await elsewhere(`Group ${count}`);
    await maya.sync();

    await maya.setOnline(false);
    await groups.create({ name: 'Late' });
    await assert.rejects(groups.create({ name: 'Later' }), /up to 50 groups/);
    await groups.update({ id: (await groups.list())[0].id, name: 'First' });
    await elsewhere('Fiftieth');

    await reconnect(maya);
    const names = (await groups.list()).map((group) => group.name);
    assert.deepEqual([names.length, names[0], names.at(-1)], [50, 'First', 'Fiftieth']);
    assert.deepEqual(maya.notices, [
      { text: 'Create the group Late: not done. You can have up to 50 groups.', tone: 'danger' },
    ]);
  });
});
