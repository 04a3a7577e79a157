import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { chatShows, numbered, settlesAs, shownTexts, tell } from '../support/chat.js';
import { befriend, worldForSuite } from '../support/index.js';
import { reconnect } from '../support/people.js';

describe('keeping chats in step', () => {
  const world = worldForSuite();

  async function chatBegun() {
    const [maya, jonas] = await Promise.all([world.phone('Maya'), world.member('Jonas')]);
    await befriend(maya, jonas);
    const [first] = await tell(jonas, maya, 'Hello');
    await maya.sync();
    return { maya, jonas, first };
  }

  test('two messages sent in one instant, and a third during the catch-up, all come in order', async () => {
    const { maya, jonas } = await chatBegun();
    await maya.setOnline(false);
    await tell(jonas, maya, 'One', 'Two');
    const catchUp = maya.line.holdNextReply(/messages\?since/);
    await maya.setOnline(true);
    await catchUp.reached;
    await tell(jonas, maya, 'Three');
    await chatShows(maya, jonas, ['Hello', 'Two', 'Three']);

    // Killed before the catch-up's reply, it must not take the newest message for its place.
    await maya.restart();
    await chatShows(maya, jonas, ['Hello', 'One', 'Two', 'Three']);
    assert.equal(await maya.account.chats.unreadCount(), 4);
  });

  test('a long absence is caught up whole, and a new phone pages back to the start', async () => {
    const { maya, jonas, first } = await chatBegun();
    const all = ['Hello', ...numbered(230)];
    await maya.restart(() => tell(jonas, maya, ...numbered(230)));
    await settlesAs(() => shownTexts(maya, jonas, first.sentAt), all);

    const tablet = await world.phone(maya);
    const { chats } = tablet.account;
    assert.deepEqual(await shownTexts(tablet, jonas, first.sentAt), all.slice(-50));
    assert.equal(await chats.unreadCount(), 231);
    let from;
    for (let view; (view = await chats.conversation(jonas.id, from)).hasEarlier;) {
      from = await chats.reachBack(jonas.id, view.messages[0].at);
    }
    assert.deepEqual(await shownTexts(tablet, jonas, from), all);
    assert.equal(await chats.unreadCount(), 231);
  });

  test('two phones of one member agree on messages and unread counts', async () => {
    const { maya, jonas, first } = await chatBegun();
    const tablet = await world.phone(maya);
    const counts = () => Promise.all([maya, tablet].map((p) => p.account.chats.unreadCount()));

    await tablet.setOnline(false);
    await tablet.account.chats.markRead(jonas.id, first.sentAt);
    await tablet.account.chats.send(jonas.id, 'Hi');
    const [, last] = await tell(jonas, maya, 'One', 'Two');
    await settlesAs(counts, [3, 0]);

    await reconnect(tablet);
    await settlesAs(counts, [2, 2]);
    for (const phone of [maya, tablet])
      await chatShows(phone, jonas, ['Hello', 'One', 'Two', 'Hi']);
    await maya.account.chats.markRead(jonas.id, last.sentAt);
    await settlesAs(counts, [0, 0]);
  });

  test('a chat closes as soon as a block is queued, and opens with a new friendship', async () => {
    const { maya, jonas } = await chatBegun();
    const isClosed = async () => (await maya.account.chats.conversation(jonas.id)).readOnly;
    await maya.setOnline(false);
    await maya.account.people.block(jonas.id);
    assert.equal(await isClosed(), true);
    await maya.account.people.unblock(jonas.id);
    await reconnect(maya);
    assert.equal(await isClosed(), true);
    await befriend(maya, jonas);
    await settlesAs(isClosed, false);
  });

  test('a deleted member’s messages leave the phone', async () => {
    const { maya, jonas } = await chatBegun();
    await maya.restart(() =>
      world.database.query('DELETE FROM accounts WHERE id = $1', [jonas.id]),
    );
    await settlesAs(() => maya.account.chats.list(), { chats: [], settled: true });
    assert.deepEqual(await maya.filesHolding('Hello'), []);
  });
});
