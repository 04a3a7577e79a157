import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { chatShows, settlesAs, shownTexts, storedTexts, tell } from '../support/chat.js';
import { befriend, eventually, worldForSuite } from '../support/index.js';
import { reconnect } from '../support/people.js';

describe('sending messages', () => {
  const world = worldForSuite();

  async function twoFriends() {
    const [maya, jonas] = await Promise.all([world.phone('Maya'), world.member('Jonas')]);
    await befriend(maya, jonas);
    return { maya, jonas, send: (text) => maya.account.chats.send(jonas.id, text) };
  }

  const sendsOf = ({ line }) => [
    ...line.frames.filter(({ event }) => event === 'message.send'),
    ...line.calls(/^POST .*messages/),
  ];

  function dropSocket({ line }) {
    line.setConnected(false);
    line.setConnected(true);
  }

  test('a message whose acknowledgement is lost shows once and is stored once', async () => {
    const { maya, jonas, send } = await twoFriends();
    maya.line.loseNextFrame(/^43/);
    await send(' Hello\n');
    await chatShows(maya, jonas, ['Hello']);

    dropSocket(maya);
    await reconnect(maya);
    assert.equal(sendsOf(maya).length, 2);
    assert.deepEqual(await storedTexts(jonas, maya), ['Hello']);
    assert.deepEqual(await shownTexts(maya, jonas), ['Hello']);
  });

  test('a first message written offline outlasts a restart and is delivered once', async () => {
    const { maya, jonas, send } = await twoFriends();
    await maya.setOnline(false);
    await send('From the train');
    await maya.restart();
    const [{ user, last }] = (await maya.account.chats.list()).chats;
    assert.deepEqual([user, last.text, last.state], [jonas.user, 'From the train', 'sending']);
    assert.deepEqual((await jonas.api.ok.get('/threads')).threads, []);

    await reconnect(maya);
    await maya.restart();
    await maya.sync();
    assert.deepEqual(await storedTexts(jonas, maya), ['From the train']);
  });

  test('three queued messages keep their order when the first fails', async () => {
    const { maya, jonas, send } = await twoFriends();
    maya.line.loseNextFrame(/message\.send/);
    maya.line.failNext(/^POST .*messages/, 503);
    for (const text of ['One', 'Two', 'Three']) await send(text);
    await eventually(() => sendsOf(maya).length);
    assert.deepEqual(await storedTexts(jonas, maya), []);

    dropSocket(maya);
    await chatShows(maya, jonas, ['One', 'Two', 'Three']);
    assert.deepEqual(await storedTexts(jonas, maya), ['One', 'Two', 'Three']);
  });

  test('on a phone whose clock is 30 s slow, a reply stays last and its chat first', async (t) => {
    const { maya, jonas, send } = await twoFriends();
    const priya = await world.member('Priya');
    await befriend(maya, priya);
    await tell(jonas, maya, 'Coming?');
    await tell(priya, maya, 'Hello');
    await maya.sync();
    await maya.setOnline(false);

    t.mock.timers.enable({ apis: ['Date'], now: Date.now() - 30_000 });
    await send('Yes');
    t.mock.timers.reset();
    assert.deepEqual(await shownTexts(maya, jonas), ['Coming?', 'Yes (sending)']);
    const [first, second] = (await maya.account.chats.list()).chats;
    assert.ok(first.user.id === jonas.id && first.at < second.at);

    await reconnect(maya);
    assert.deepEqual(await shownTexts(maya, jonas), ['Coming?', 'Yes']);
  });

  test('a message still goes once the app is left and its socket has closed', async () => {
    const { maya, jonas, send } = await twoFriends();
    maya.devices.lifecycle.set(false);
    await send('Bye');
    await settlesAs(() => storedTexts(jonas, maya), ['Bye']);
  });

  test('a refused message holds nothing up, and waits for a retry or a discard', async () => {
    const { maya, jonas, send } = await twoFriends();
    await maya.setOnline(false);
    const [kept, dropped] = [await send('Keep'), await send('Drop')];
    await maya.account.people.mute(jonas.id);
    const [friendship] = (await jonas.api.ok.get('/friendships')).friends;
    await jonas.api.ok.delete(`/friendships/${friendship.id}`);
    await reconnect(maya);
    await maya.restart();

    const { chats } = maya.account;
    const { messages, readOnly } = await chats.conversation(jonas.id);
    assert.deepEqual(await shownTexts(maya, jonas), ['Keep (refused)', 'Drop (refused)']);
    assert.match(messages[0].reason, /only to friends/);
    assert.ok(readOnly);
    assert.equal((await maya.api.ok.get('/mutes')).users.length, 1);

    await befriend(maya, jonas);
    await chats.discard(dropped);
    await Promise.all([chats.retry(kept), chats.retry(kept)]);
    await chatShows(maya, jonas, ['Keep']);
    assert.deepEqual(await storedTexts(jonas, maya), ['Keep']);
  });

  test('a draft outlasts a restart and a text too long to send, and never leaves the phone', async () => {
    const { maya, jonas, send } = await twoFriends();
    maya.line.clearLog();
    await maya.account.chats.keepDraft(jonas.id, 'Half a thought ');
    await maya.restart();
    await assert.rejects(send('x'.repeat(4001)), /4,001/);
    assert.equal(await maya.account.chats.draft(jonas.id), 'Half a thought ');
    await send('Whole');
    await chatShows(maya, jonas, ['Whole']);
    assert.equal(await maya.account.chats.draft(jonas.id), '');
    assert.doesNotMatch(JSON.stringify([maya.line.requests, maya.line.frames]), /Half a/);
  });

  test('sign-out drops received messages, and keeps unsent ones for the next sign-in', async () => {
    const { maya, jonas, send } = await twoFriends();
    await tell(jonas, maya, 'The key is under the pot');
    await maya.sync();
    await maya.setOnline(false);
    await send('Thanks');
    await maya.session.signOut();
    assert.deepEqual(await maya.filesHolding('under the pot'), []);

    await maya.setOnline(true);
    await maya.signIn();
    await chatShows(maya, jonas, ['The key is under the pot', 'Thanks']);
  });
});
