import { randomBytes, randomUUID } from 'node:crypto';
import { filesHolding } from '../support/phone.js';
import { addPhoto, addText, addVideo, addVoice, openCapture, savePost } from './support/capture.js';
import { bubble, expectSent, say } from './support/chat.js';
import { befriend, expect, samplePath, test } from './support/index.js';
import { goTo, sees } from './support/people.js';
import {
  accessOf,
  answer,
  button,
  card,
  expectCards,
  expectPicture,
  expectPlaying,
  expectState,
  goBack,
  onlyPost,
  openPost,
  openShareSheet,
  shareWith,
  turnTo,
  watchPlayers,
} from './support/posts.js';
import { writePost } from './support/writePost.js';

const WORDS = 'She said her first full sentence today';

/** Bytes as a dump of the database would spell them inside a row. */
async function asDumped({ database }, bytes) {
  const [{ line }] = await database.query(
    `SELECT set_config('bytea_output', 'escape', true), ROW($1::bytea)::text AS line`,
    [bytes],
  );
  return line.slice(2, -2);
}

async function seeWordsAndPhoto(phone) {
  const { page } = phone;
  await openPost(phone, WORDS);
  await sees(phone, WORDS);
  await turnTo(page, 2);
  await expectPicture(page.getByRole('img', { name: 'Photo', exact: true }), 1600);
}

async function seeAndPlayAll(phone) {
  const { page } = phone;
  await seeWordsAndPhoto(phone);
  await turnTo(page, 3);
  for (const [noun, kind] of [
    ['video', 'video'],
    ['voice clip', 'audio'],
  ]) {
    await button(page, `Play ${noun}`).click();
    await expectPlaying(phone, kind);
    await expect(button(page, `Play ${noun}`), 'it plays to its end').toBeVisible();
  }
}

test('A post of all four kinds reaches the chosen friend, and no one else', async ({
  open,
  world,
}) => {
  const [maya, jonas, priya] = await Promise.all([
    open('Maya Lindqvist'),
    open('Jonas Weber', { prepare: watchPlayers }),
    world.member('Priya Nair'),
  ]);
  await befriend(maya, jonas, priya);
  await openCapture(maya);
  await addText(maya, WORDS, 'Plum');
  await addPhoto(maya, samplePath('ridge.jpg'));
  await addVideo(maya, { seconds: 3 });
  await addVoice(maya, { seconds: 3 });
  await savePost(maya);
  await openPost(maya, WORDS);
  await expectState(maya, 'Private');
  await maya.look('detail-private');

  await shareWith(maya, [jonas]);
  await expectState(maya, 'Shared');

  await test.step('it arrives in an open feed, and plays, also offline after a restart', async () => {
    await expect(card(jonas, WORDS)).toBeInViewport();
    await jonas.look('feed-received');
    await seeAndPlayAll(jonas);
    await jonas.look('detail-received');
    await jonas.setOnline(false);
    await jonas.restart();
    await seeAndPlayAll(jonas);
  });

  await test.step('clearing the cache removes the copies, and the post loads again', async () => {
    await goBack(jonas);
    await goTo(jonas, 'You');
    for (const name of ['Settings', 'Storage']) await button(jonas.page, name).click();
    await jonas.look('storage');
    expect(await jonas.files()).not.toEqual([]);
    await button(jonas.page, 'Clear cache').click();
    await answer(jonas, 'Clear the cache?', 'Clear');
    await sees(jonas, 'Cache cleared.');
    expect(await jonas.files()).toEqual([]);

    await jonas.setOnline(true);
    await goBack(jonas);
    await goBack(jonas);
    await goTo(jonas, 'Feed');
    await seeWordsAndPhoto(jonas);
  });

  await test.step('Message opens the chat, from the post and from the profile', async () => {
    await button(jonas.page, 'Message').click();
    await say(jonas, 'What did she say?');
    await expectSent(jonas, 'What did she say?');
    await goBack(jonas);
    for (const name of ['Profile of Maya Lindqvist', 'Message'])
      await button(jonas.page, name).click();
    await expect(bubble(jonas, 'What did she say?')).toBeVisible();

    // The chat returns to the profile beneath it, so that one Back is enough to reach the post.
    await button(jonas.page, 'Profile of Maya Lindqvist').click();
    await goBack(jonas);
    await sees(jonas, 'is told if you take a screenshot');
  });

  const post = await onlyPost(maya);
  expect(await accessOf(jonas, post)).toEqual([200]);
  expect(await accessOf(priya, post)).toEqual([404]);

  await test.step('the server holds neither the words nor the key in the clear', async () => {
    const key = Buffer.from(post.key, 'base64');
    const stored = `${await world.database.dump()}\n${world.logs.join('\n')}`;
    expect(stored).toContain(post.serverId);
    for (const secret of [WORDS, post.key, key.toString('hex'), await asDumped(world, key)]) {
      expect(stored).not.toContain(secret);
    }
    for (const secret of [WORDS, post.key, key]) {
      expect(await filesHolding(world.mediaDir, secret)).toEqual([]);
    }
  });
});

test('Offline share', async ({ open }) => {
  const [maya, jonas] = await Promise.all([open('Maya Lindqvist'), open('Jonas Weber')]);

  await test.step('with no friends, the sheet says so, and then lists a new one', async () => {
    await sees(maya, 'Nothing yet — capture something.');
    await maya.look('feed-empty');
    await writePost(maya, 'From the plane');
    const sheet = await openShareSheet(maya);
    await expect(button(sheet, 'Add a friend')).toBeVisible();
    await maya.look('share-no-friends');
    await befriend(maya, jonas);
    await expect(sheet.getByRole('checkbox', { name: 'Jonas Weber' })).toBeVisible();
    await button(sheet, 'Close').click({ position: { x: 20, y: 20 } });
  });

  await maya.setOnline(false);
  await shareWith(maya, [jonas]);
  await expectState(maya, 'Sending…');
  await maya.look('detail-sending');
  await maya.setOnline(true);
  await expectState(maya, 'Shared');
  await expect(card(jonas, 'From the plane')).toBeVisible();

  await test.step('a queued share also outlasts a restart', async () => {
    await goBack(maya);
    await maya.setOnline(false);
    await writePost(maya, 'Still in the air');
    await shareWith(maya, [jonas]);
    await maya.restart();
    await expect(card(maya, 'Still in the air')).toContainText('Sending…');
    await sees(maya, /You.re offline/);
    await maya.look('feed-offline');
    expect((await jonas.api.ok.get('/feed')).posts).toHaveLength(1);

    await maya.setOnline(true);
    await expect(card(maya, 'Still in the air')).toContainText('Shared');
    await expectCards(jonas, 'Still in the air', 'From the plane');
  });
});

test('A share can be cancelled, retried, taken back and deleted', async ({ open, world }) => {
  const [maya, jonas] = await Promise.all([open('Maya Lindqvist'), world.member('Jonas Weber')]);
  const received = async () => (await jonas.api.ok.get('/feed')).posts;
  await befriend(maya, jonas);
  await writePost(maya, WORDS);

  const creating = maya.line.holdNextReply(/^POST .*\/shares$/);
  await shareWith(maya, [jonas]);
  await creating.reached;
  await button(maya.page, 'Cancel sharing').click();
  creating.release();
  await expectState(maya, 'Private');

  maya.line.failNext(/^POST .*\/shares$/, 400);
  await shareWith(maya, [jonas]);
  await goBack(maya);
  await expect(card(maya, WORDS)).toContainText('The test refused this call.');
  await maya.look('feed-failed');
  expect(await received()).toEqual([]);
  await button(card(maya, WORDS), 'Retry').click();
  await expectState(maya, 'Shared');
  expect(await received()).toHaveLength(1);

  await openPost(maya, WORDS);
  await button(maya.page, 'Make private again').click();
  await answer(maya, 'Make it private again?', 'Make private');
  await expectState(maya, 'Private');
  await sees(maya, WORDS);
  expect(await received()).toEqual([]);

  await button(maya.page, 'Delete post').click();
  await answer(maya, 'Delete this post?', 'Delete');
  await sees(maya, 'Nothing yet — capture something.');
});

test('A post that does not open says so, and the feed goes on', async ({ open, world }) => {
  const [maya, jonas] = await Promise.all([open('Maya Lindqvist'), world.phone('Jonas Weber')]);
  await befriend(maya, jonas);
  await jonas.publish([WORDS], [maya]);
  const { id } = await jonas.api.ok.post('/posts', {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    key: randomBytes(32).toString('base64'),
    manifest: randomBytes(200).toString('base64'),
    items: [],
  });
  await jonas.api.ok.post(`/posts/${id}/shares`, {
    recipients: [{ userId: maya.id, extendToFriends: false }],
  });

  await expectCards(maya, 'Can’t open this post', WORDS);
  await maya.look('feed-unreadable');
  await openPost(maya, 'Can’t open this post');
  await sees(maya, 'Can’t open this post');
});
