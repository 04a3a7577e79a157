/**
 * firstRelease/ is what version 1.0.0 wrote: a server's database and media folder, and Maya's phone,
 * closed while offline. It stands for data in the field, so it is never made anew.
 */
import assert from 'node:assert/strict';
import { cp, readFile, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import * as backend from '../../Backend/test/support/index.js';
import { fileOf } from '../../Frontend/src/utils/itemFiles.js';
import { eventually, startWorld } from '../support/index.js';

const STORED = join(import.meta.dirname, 'firstRelease');
const MASTER_KEY = Buffer.alloc(32, 'first release').toString('base64');
const INVITE = 'https://alcove.example/invite/d9bf03d837f2987a2c70e630da406522';

const SHARED = ['Shared', 'shared photo', 'shared video', 'shared voice'];
const RECEIVED = ['received voice', 'Received'];
const WAITING = ['Waiting', 'waiting voice'];

const SERVER_SCHEMA = `
  SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default, generation_expression)
    FROM information_schema.columns WHERE table_schema = 'public'
  UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
  UNION SELECT conname || pg_get_constraintdef(oid) FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace
  UNION SELECT pg_get_functiondef(oid) FROM pg_proc WHERE pronamespace = 'public'::regnamespace
  UNION SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
  ORDER BY 1`;
const PHONE_SCHEMA = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

const namesOf = (entries) => entries.map(({ user }) => user.displayName);

/** Each sample file holds a few words in place of a picture or a sound. */
function contentsOf({ account }, posts) {
  const read = async (post, item) =>
    item.text ?? readFile(new URL(await account.media.open(post.id, fileOf(item, 'full'))), 'utf8');
  return Promise.all(posts.map((post) => Promise.all(post.items.map((item) => read(post, item)))));
}

async function messagesOf({ account }, userId) {
  const { messages } = await account.chats.conversation(userId);
  return messages.map(({ text, state }) => `${text}: ${state}`);
}

describe('data of the first release', () => {
  let stored;
  let world;
  let maya;

  before(async () => {
    stored = await backend.createSurroundings({ MASTER_KEY });
    await stored.database.query(await readFile(join(STORED, 'server.sql'), 'utf8'));
    await stored.database.query('UPDATE tokens SET last_used_at = now()');
    await cp(join(STORED, 'media'), stored.mediaDir, { recursive: true });
    world = await startWorld({ beside: stored });

    maya = await world.phone(null);
    await maya.setOnline(false);
    await maya.restart(async () => {
      for (const name of await readdir(maya.folder)) {
        await rm(join(maya.folder, name), { recursive: true });
      }
      await cp(join(STORED, 'phone'), maya.folder, { recursive: true });
    });
  });
  after(() => world.close().finally(stored.remove));

  it('opens whole on a phone with no network', async () => {
    const { people, groups, drafts } = maya.account;
    const posts = await maya.posts();
    assert.deepEqual(
      posts.map(({ state, saved }) => [state, saved]),
      [
        ['uploading', false],
        ['received', true],
        ['shared', false],
        ['private', false],
      ],
    );
    assert.deepEqual(await contentsOf(maya, posts), [
      WAITING,
      RECEIVED,
      SHARED,
      ['Private 🌙', 'private photo'],
    ]);

    const { friends } = await people.list();
    assert.deepEqual(namesOf(friends), ['Jonas', 'Noor']);
    assert.deepEqual(namesOf(await people.muted()), ['Noor']);
    assert.deepEqual((await groups.list())[0].memberIds, [friends[0].user.id]);
    assert.equal((await drafts.read()).items[0].text, 'A draft');
    assert.deepEqual(await messagesOf(maya, friends[0].user.id), [
      'Hej 👋🏽: sent',
      'Hello: sent',
      'Written offline: sending',
    ]);
  });

  it('sends what was queued, and shows new phones what the server held', async () => {
    await maya.setOnline(true);
    await eventually(async () => (await maya.posts())[0].state === 'shared');
    await maya.sync();
    const { api, id } = maya.account;
    assert.equal((await api.get('/blocks')).users[0].displayName, 'Sam');
    assert.equal((await api.get('/invite')).url, INVITE);
    assert.deepEqual(await api.get('/users/me/address'), { email: 'maya@example.com' });

    const [jonas, priya] = await world.phones('Jonas', 'Priya');
    assert.deepEqual(await contentsOf(jonas, await jonas.posts()), [WAITING, RECEIVED, SHARED]);
    assert.deepEqual(await contentsOf(priya, await priya.posts()), [SHARED]);
    assert.deepEqual(await messagesOf(jonas, id), [
      'Hej 👋🏽: sent',
      'Hello: sent',
      'Written offline: sent',
    ]);
  });

  it('ends with the schemas of a new install, so no released migration was edited', async (t) => {
    const fresh = await startWorld();
    t.after(fresh.close);
    const newcomer = await fresh.phone('Newcomer');
    assert.deepEqual(
      await world.database.query(SERVER_SCHEMA),
      await fresh.database.query(SERVER_SCHEMA),
    );
    assert.deepEqual(
      await maya.account.db.all(PHONE_SCHEMA),
      await newcomer.account.db.all(PHONE_SCHEMA),
    );
  });
});
