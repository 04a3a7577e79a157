import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MUTE } from '../../Frontend/src/services/people/kinds.js';
import { screenData } from '../../Frontend/src/store/areaSlice.js';
import { createStore } from '../../Frontend/src/store/index.js';
import { keepUnchanged } from '../../Frontend/src/store/keepUnchanged.js';
import '../../Frontend/src/store/slices/chats.js';
import '../../Frontend/src/store/slices/posts.js';
import { settlesAs } from '../support/chat.js';
import { befriend, eventually, worldForSuite } from '../support/index.js';
import { diskFull } from '../support/sharing.js';

const FEED = { list: 'feed' };

/** A phone's store, used as its hooks use it. */
function storeOf({ session }) {
  const store = createStore({ session });
  const { endpoints } = screenData;
  return {
    ask: (name, arg) => store.dispatch(endpoints[name].initiate(arg)),
    shown: (name, arg) => endpoints[name].select(arg)(store.getState()).data,
  };
}

describe('the store', () => {
  const world = worldForSuite();

  it('lets a sign-in finish, and shows the next account nothing of the last', async () => {
    const phone = await world.phone('Maya');
    const { ask, shown } = storeOf(phone);
    await phone.capture('Only for me');
    const feed = ask('postList', FEED);
    assert.equal((await feed.unwrap()).posts.length, 1);
    feed.unsubscribe();
    await ask('signOut').unwrap();

    const { email, ...profile } = world.person('Jonas');
    await ask('requestCode', { email }).unwrap();
    await ask('verifyCode', { email, code: world.mailbox.codeFor(email) }).unwrap();
    await ask('createProfile', profile).unwrap();
    assert.equal(shown('postList', FEED), undefined);
  });

  it('shows nothing of a write that was rolled back', async () => {
    const [maya, jonas] = [await world.phone('Maya'), await world.member('Jonas')];
    await befriend(maya, jonas);
    const { db, people, outbox } = maya.account;
    const failing = db.write(['people'], async (tx) => {
      await outbox.add(tx, MUTE, { userId: jonas.id });
      assert.deepEqual([...(await people.hiddenIds(tx)).muted], [jonas.id]);
      await diskFull();
    });
    await assert.rejects(failing, { code: 'disk_full' });
    assert.deepEqual(await people.muted(), []);
  });

  it('keeps the rows that a new first row has only moved', async () => {
    const maya = await world.phone('Maya');
    const { ask, shown } = storeOf(maya);
    await maya.capture('First', { createdAt: '2020-01-01T00:00:00.000Z' });
    const [first] = (await ask('postList', FEED).unwrap()).posts;
    await maya.capture('Second');
    await settlesAs(() => shown('postList', FEED).posts.length, 2);
    assert.equal(shown('postList', FEED).posts[1], first);
  });

  it('keeps no field that the fresh row lacks', () => {
    const fresh = { id: 1, pending: undefined };
    assert.deepEqual(keepUnchanged({ id: 1, reason: 'Refused' }, fresh), fresh);
  });

  it('settles an empty list, and keeps open lists, audiences and chats up to date', async () => {
    const [maya, jonas] = await world.phones('Maya', 'Jonas');
    await befriend(maya, jonas);
    const { ask, shown } = storeOf(maya);
    const received = { list: 'sharedWithMe' };
    await Promise.all([ask('postList', received), ask('chatList')]);
    await settlesAs(() => shown('postList', received), {
      posts: [],
      hasMore: false,
      settled: true,
      failure: null,
    });

    const own = await maya.publish('Mine', [jonas]);
    await ask('audience', own.id);
    await maya.api.ok.delete(`/posts/${own.serverId}/shares/${jonas.id}`);
    await settlesAs(() => shown('audience', own.id).recipients, []);

    await maya.api.ok.post('/mutes', { userId: jonas.id });
    await jonas.publish('Not in the feed', [maya]);
    await settlesAs(() => shown('postList', received).posts.length, 1);

    await jonas.account.chats.send(maya.id, 'Hello');
    await eventually(() => shown('chatList').chats[0]?.last.text === 'Hello');
    await jonas.api.ok.patch('/users/me', { displayName: 'Jo' });
    await settlesAs(() => shown('chatList').chats[0].user.displayName, 'Jo');
  });
});
