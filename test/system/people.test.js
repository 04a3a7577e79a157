import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';
import { firstConnection } from '../../dev/node/steps.js';
import { isDeepStrictEqual } from 'node:util';
import { nameFilter } from '../../Frontend/src/utils/names.js';
import { befriend, eventually, worldForSuite } from '../support/index.js';
import { ask, circleOf, reconnect } from '../support/people.js';

const comesTo = (phone, circle) =>
  eventually(async () => isDeepStrictEqual(await circleOf(phone), circle), JSON.stringify(circle));
const firstId = async (phone, list) => (await phone.account.people.list())[list][0].id;

describe('friends, blocks and mutes on a phone', () => {
  const world = worldForSuite();
  afterEach(() => world.closePhones());

  it('finds a username however it is typed, and says why when it cannot', async () => {
    const [maya, sam] = [await world.phone('Maya'), await world.member('Sam')];
    const { lookUp } = maya.account.people;
    const name = sam.username;
    for (const typed of [name, ` @${name.toUpperCase()} `, `\u200E＠${name}\n`]) {
      assert.equal((await lookUp(typed)).id, sam.id);
    }
    await assert.rejects(lookUp('sam smith'), /only a–z, 0–9 and underscore/);
    await assert.rejects(lookUp('nobody'), /@nobody was not found/);
    await sam.api.ok.post('/blocks', { userId: maya.id });
    await assert.rejects(lookUp(name), new RegExp(`@${name} was not found`));
  });

  it('refuses oneself, a friend and a duplicate before anything is queued', async () => {
    const maya = await world.phone('Maya');
    const [jonas, kenji] = await world.members('Jonas', 'Kenji');
    await befriend(maya, jonas);
    await maya.setOnline(false);
    const { request, block, mute } = maya.account.people;
    await request({ username: kenji.username });

    await assert.rejects(request({ username: kenji.username }), /already sent/);
    await assert.rejects(request({ username: jonas.username }), /already friends/);
    await assert.rejects(request({ userId: jonas.id }), /already friends/);
    await assert.rejects(request({ userId: maya.id }), /cannot add yourself/);
    await assert.rejects(block(maya.id), /cannot block yourself/);
    await assert.rejects(mute(maya.id), /cannot mute yourself/);
    assert.equal((await maya.account.db.all('SELECT 1 FROM outbox')).length, 1);
  });

  it('shows offline writes as pending, keeps them over a restart and sends them once', async () => {
    const maya = await world.phone('Maya');
    const names = ['Amara', 'Bruno', 'Chloe', 'Dev', 'Elif', 'Farid'];
    const [amara, bruno, chloe, dev, elif, farid] = await world.members(...names);
    const [accepted, declined] = [await ask(amara, maya), await ask(bruno, maya)];
    await befriend(maya, chloe, dev, elif);

    await maya.setOnline(false);
    const { people } = maya.account;
    await people.accept(accepted);
    await people.decline(declined);
    await people.unfriend(chloe.id);
    await people.block(dev.id);
    await people.mute(elif.id);
    await people.request({ username: farid.username });
    await maya.restart();

    const circle = (mark) => ({
      friends: [amara.username + mark, elif.username],
      outgoing: [farid.username + mark],
      blocked: [dev.username + mark],
      muted: [elif.username + mark],
    });
    assert.deepEqual(await circleOf(maya), circle(' (pending)'));
    assert.deepEqual(await maya.account.people.hiddenIds(), {
      muted: [elif.id],
      blocked: [dev.id],
      unfriended: [chloe.id],
    });
    assert.deepEqual(await maya.session.signOut(), { unsent: ['Unfriend Chloe', 'Block Dev'] });

    for (const call of [/^PATCH/, /^DELETE/, /^POST \/friendships/]) maya.line.loseNextReply(call);
    await reconnect(maya);
    assert.deepEqual(await circleOf(maya), circle(''));
    assert.deepEqual(await circleOf(await world.phone(maya)), circle(''));
    assert.deepEqual(await maya.account.people.describeWaiting(), []);
    assert.deepEqual(maya.notices, []);
  });

  it('never sends a request that was cancelled while it waited', async () => {
    const [maya, kenji] = [await world.phone('Maya'), await world.member('Kenji')];
    await maya.setOnline(false);
    await maya.account.people.request({ username: kenji.username });
    await maya.account.people.cancel(await firstId(maya, 'outgoing'));
    assert.deepEqual(await circleOf(maya), {});

    // Had hers been sent, it would have crossed with this one and made them friends.
    await ask(kenji, maya);
    await reconnect(maya);
    assert.deepEqual(await circleOf(maya), { incoming: [kenji.username] });
    assert.deepEqual(maya.notices, []);
  });

  it('cancels a request that arrived although its reply did not', async () => {
    const [maya, kenji] = await world.phones('Maya', 'Kenji');
    const reply = maya.line.holdNextReply(/^POST \/friendships/);
    await maya.account.people.request({ username: kenji.username });
    await reply.reached;
    await comesTo(kenji, { incoming: [maya.username] });
    await maya.setOnline(false);
    await maya.account.people.cancel(await firstId(maya, 'outgoing'));

    await reconnect(maya);
    await comesTo(kenji, {});
    assert.deepEqual(await circleOf(maya), {});
  });

  it('turns requests that cross into one friendship', async () => {
    const [maya, kenji] = await world.phones('Maya', 'Kenji');
    await maya.setOnline(false);
    await maya.account.people.request({ username: kenji.username });
    await ask(kenji, maya);
    await reconnect(maya);
    assert.deepEqual(await circleOf(maya), { friends: [kenji.username] });
    await comesTo(kenji, { friends: [maya.username] });
  });

  it('plays block, unblock and a new request in order, and keeps the mute', async () => {
    const [maya, jonas] = await world.phones('Maya', 'Jonas');
    await befriend(maya, jonas);
    await jonas.publish('Before the block', [maya]);
    await maya.sync();
    await maya.setOnline(false);
    const { people } = maya.account;
    for (const write of [people.mute, people.block, people.unblock]) await write(jonas.id);
    await people.request({ userId: jonas.id });

    await reconnect(maya);
    await comesTo(jonas, { incoming: [maya.username] });
    assert.equal(await jonas.account.people.request({ userId: maya.id }), 'friends');
    await comesTo(maya, { friends: [jonas.username], muted: [jonas.username] });
    await maya.sync();
    assert.deepEqual(await maya.account.db.all('SELECT id FROM posts'), []);
    assert.deepEqual((await maya.api.ok.get('/shared-with-me')).posts, []);
  });

  it('undoes each refused write with its reason, and sends the rest', async () => {
    const maya = await world.phone('Maya');
    const [amara, kenji, lena] = await world.members('Amara', 'Kenji', 'Lena');
    const [theirs, mine] = [await ask(amara, maya), await ask(maya, kenji)];
    await befriend(maya, lena);

    await maya.setOnline(false);
    const { people } = maya.account;
    await people.accept(theirs);
    await people.cancel(mine);
    await people.request({ username: 'nobody' });
    await people.block(lena.id);
    await amara.api.ok.patch(`/friendships/${theirs}`, { state: 'cancelled' });
    await kenji.api.ok.patch(`/friendships/${mine}`, { state: 'accepted' });

    await reconnect(maya);
    assert.deepEqual(await circleOf(maya), { friends: [kenji.username], blocked: [lena.username] });
    assert.deepEqual(
      maya.notices.map(({ text }) => text),
      [
        'Accept the request from Amara: not done. That request was not found.',
        `Cancel the request to @${kenji.username}: not done. You are already friends.`,
        'Add @nobody: not done. @nobody was not found. Check the spelling, or ask for their invite link.',
      ],
    );
  });

  it('brings back the friend and their posts when a block is refused', async () => {
    const [maya, jonas] = await world.phones('Maya', 'Jonas');
    await befriend(maya, jonas);
    const { serverId } = await jonas.publish('Still shared', [maya]);
    await maya.reaches(serverId, 'received');

    maya.line.failNext(/^POST \/blocks/, 400);
    await maya.account.people.block(jonas.id);
    await comesTo(maya, { friends: [jonas.username] });
    await maya.reaches(serverId, 'received');
    assert.match(maya.notices[0].text, /^Block Jonas: not done/);
  });

  it('ends a friendship that was remade on another phone, and only once', async () => {
    const [maya, jonas] = [await world.phone('Maya'), await world.member('Jonas')];
    const elsewhere = { id: maya.id, api: maya.api };
    const friendships = async () => (await maya.api.ok.get('/friendships')).friends;
    await befriend(maya, jonas);
    await maya.setOnline(false);
    await maya.api.ok.delete(`/friendships/${(await friendships())[0].id}`);
    await befriend(elsewhere, jonas);
    await maya.account.people.unfriend(jonas.id);

    const ending = new RegExp(`^DELETE /friendships/${(await friendships())[0].id}`);
    const reply = maya.line.holdNextReply(ending);
    await maya.setOnline(true);
    await reply.reached;
    assert.deepEqual(await friendships(), []);

    await maya.restart(() => befriend(elsewhere, jonas));
    reply.release();
    await firstConnection(maya.account);
    await maya.sync();
    assert.equal((await friendships()).length, 1);
    await eventually(async () => (await maya.account.people.friendIds()).has(jonas.id));
    assert.deepEqual(maya.notices, []);
  });

  it('does not let a slow refresh bring back someone who was just unfriended', async () => {
    const [maya, jonas] = [await world.phone('Maya'), await world.member('Jonas')];
    await befriend(maya, jonas);
    const { people, outbox, sync, changes } = maya.account;
    const stale = maya.line.holdNextReply(/^GET \/friendships/);
    const refreshed = sync.run('people');
    await stale.reached;
    await people.unfriend(jonas.id);
    await outbox.flush();

    const seen = [];
    const watch = () => seen.push(people.friendIds());
    changes.on('people', watch);
    stale.release();
    await refreshed;
    changes.off('people', watch);
    watch();
    assert.deepEqual(new Set((await Promise.all(seen)).map((ids) => ids.size)), new Set([0]));
  });

  it('does not let a late reply bring back a request that has since been declined', async () => {
    const [maya, kenji] = [await world.phone('Maya'), await world.member('Kenji')];
    const late = maya.line.holdNextReply(/^POST \/friendships/);
    await maya.account.people.request({ username: kenji.username });
    await late.reached;
    const id = await firstId(maya, 'outgoing');
    await kenji.api.ok.patch(`/friendships/${id}`, { state: 'declined' });
    await eventually(() => maya.line.frames.filter(({ event }) => event === 'sync.hint')[1]);
    await maya.account.sync.run('people');
    await maya.account.sync.run('people');

    late.release();
    await maya.account.outbox.flush();
    await comesTo(maya, {});
  });

  it('keeps two phones on one account in step', async () => {
    const [one, jonas] = [await world.phone('Maya'), await world.member('Jonas')];
    const other = await world.phone(one);
    const him = [jonas.username];
    const bothComeTo = (circle) => Promise.all([comesTo(one, circle), comesTo(other, circle)]);

    await one.account.people.request({ username: jonas.username });
    await bothComeTo({ outgoing: him });
    await other.account.people.cancel(await firstId(other, 'outgoing'));
    await bothComeTo({});
    const id = await ask(jonas, one);
    await bothComeTo({ incoming: him });
    await Promise.all([one, other].map(({ account }) => account.people.accept(id)));
    await one.account.people.mute(jonas.id);
    await bothComeTo({ friends: him, muted: him });
    await other.account.people.block(jonas.id);
    await bothComeTo({ blocked: him, muted: him });
    await one.account.people.unblock(jonas.id);
    await other.account.people.unmute(jonas.id);
    await bothComeTo({});
    assert.deepEqual([...one.notices, ...other.notices], []);
  });

  it('sorts and filters friends without regard to case or accents', async () => {
    const maya = await world.phone('Maya');
    await befriend(maya, ...(await world.members('Zoe', 'Émile Roy', 'adam', 'Tomás O’Neil')));
    const users = (await maya.account.people.list()).friends.map(({ user }) => user);
    const found = (typed) =>
      users
        .filter((user) => nameFilter(typed)(user.displayName, user.username))
        .map((user) => user.displayName);

    assert.deepEqual(found(' '), ['adam', 'Émile Roy', 'Tomás O’Neil', 'Zoe']);
    assert.deepEqual(found("o'neil TOMAS"), ['Tomás O’Neil']);
    assert.deepEqual(found('@zo'), ['Zoe']);
  });

  it('keeps no list of people after sign-out', async () => {
    const [maya, jonas] = [await world.phone('Maya'), await world.member('Jonas')];
    await befriend(maya, jonas);
    await maya.account.groups.create({ name: 'Family', memberIds: [jonas.id] });
    await maya.session.signOut();
    const database = await maya.devices.database.open(`alcove-${maya.id}.db`);
    assert.deepEqual(await database.all('SELECT * FROM snapshots', []), []);
    await database.close();

    await maya.signIn();
    assert.deepEqual(await circleOf(maya), { friends: [jonas.username] });
  });
});
