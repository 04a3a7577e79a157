import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { chatShows, settlesAs, tell } from '../support/chat.js';
import { befriend, eventually, samplePath, worldForSuite } from '../support/index.js';

describe('people whom a phone no longer needs', () => {
  const world = worldForSuite();

  async function pictured(name) {
    const member = await world.member(name);
    const avatar = await readFile(samplePath('lake.preview.jpg'), 'base64');
    return { ...member, user: await member.api.ok.patch('/users/me', { avatar }) };
  }

  async function see(phone, { id }) {
    const { users } = phone.account;
    assert.ok(await users.avatar((await eventually(() => users.get(id))).avatarUrl));
  }

  async function forgets(phone, { displayName }) {
    for (const trace of [displayName, 'JFIF']) await settlesAs(() => phone.filesHolding(trace), []);
  }

  it('forgets a deleted friend who was in a chat, an audience and a profile just opened', async () => {
    const [maya, zelda] = [await world.phone('Maya'), await pictured('Zelda Quist')];
    await befriend(maya, zelda);
    await maya.publish('Hello', [zelda]);
    await tell(zelda, maya, 'Hi');
    await chatShows(maya, zelda, ['Hi']);
    await maya.account.people.fetchProfile(zelda.id);
    await see(maya, zelda);

    await zelda.api.ok.delete('/users/me');
    await forgets(maya, zelda);
  });

  it('keeps a stranger who took a screenshot, until their account is deleted', async () => {
    const [maya, jonas] = [await world.phone('Maya'), await world.member('Jonas')];
    const zelda = await pictured('Zelda Quist');
    await befriend(jonas, maya, zelda);
    const { serverId } = await maya.publish('Hello', [jonas], { link: [jonas] });
    await zelda.api.ok.post(`/posts/${serverId}/screenshots`, {});
    await see(maya, zelda);
    await maya.setOnline(false);
    await maya.restart();
    await maya.account.people.mute(jonas.id);
    assert.equal((await maya.account.sharing.audience(serverId)).otherScreenshots.length, 1);

    await zelda.api.ok.delete('/users/me');
    await maya.restart(() => maya.line.setConnected(true));
    await maya.setOnline(true);
    await forgets(maya, zelda);
  });

  it('forgets an author seen by a link once their post has gone', async () => {
    const [maya, zelda] = await world.phones('Maya', 'Zelda Quist');
    const jonas = await world.member('Jonas');
    await befriend(jonas, maya, zelda);
    const { serverId } = await zelda.publish('Hello', [jonas], { link: [jonas] });
    await maya.reaches(serverId, 'received');
    await zelda.api.ok.delete('/links');
    await forgets(maya, zelda);
    assert.ok(await maya.account.users.get(jonas.id));
  });

  it('forgets a blocker, unless a chat remains as it would after an unfriend', async () => {
    const [maya, zelda] = [await world.phone('Maya'), await pictured('Zelda Quist')];
    const jonas = await world.member('Jonas');
    await befriend(maya, zelda, jonas);
    await tell(jonas, maya, 'Hi');
    await chatShows(maya, jonas, ['Hi']);
    await see(maya, zelda);

    for (const blocker of [jonas, zelda]) await blocker.api.ok.post('/blocks', { userId: maya.id });
    await forgets(maya, zelda);
    assert.equal((await maya.account.chats.list()).chats[0].user.displayName, 'Jonas');
  });

  it('shows no post without its author, who is forgotten as it is being read', async () => {
    let onPostRead;
    function prepare({ database }) {
      const { open } = database;
      database.open = async (name) => {
        const connection = await open(name);
        function all(sql, params) {
          if (/^SELECT \*.* FROM posts/.test(sql)) onPostRead?.();
          return connection.all(sql, params);
        }
        return { ...connection, all };
      };
    }
    const [maya, zelda] = [await world.phone('Maya', { prepare }), await world.phone('Zelda')];
    const jonas = await world.member('Jonas');
    await befriend(jonas, maya, zelda);
    const { serverId } = await zelda.publish('Hello', [jonas], { link: [jonas] });
    await maya.reaches(serverId, 'received');
    await maya.sync();
    await maya.setOnline(false);

    onPostRead = () => {
      onPostRead = null;
      maya.account.people.unfriend(jonas.id);
      maya.account.users.forgetUnused();
    };
    assert.deepEqual(await maya.posts(), []);
  });

  it('lists no friend without a name, who is forgotten as the list is being read', async () => {
    const [maya, zelda] = [await world.phone('Maya'), await world.member('Zelda')];
    await befriend(maya, zelda);
    await maya.sync();
    const { db, people, users } = maya.account;
    await db.table('snapshots');

    const listing = people.list();
    db.write([], (tx) => tx.run("UPDATE snapshots SET value = '[]' WHERE path = '/friendships'"));
    users.forgetUnused();
    assert.equal((await listing).friends[0].user.displayName, 'Zelda');
  });
});
