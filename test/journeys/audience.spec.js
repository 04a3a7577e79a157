import { befriend, expect, samples, test } from './support/index.js';
import { goTo, sees } from './support/people.js';
import {
  accessOf,
  answer,
  button,
  card,
  confirmShare,
  expectPicture,
  expectState,
  goBack,
  linkSwitch,
  onlyPost,
  openPost,
  openShareSheet,
  openViewer,
} from './support/posts.js';
import { writePost } from './support/writePost.js';

const WORDS = 'Bread, attempt nine';

test('Share with a group', async ({ open, world }) => {
  const [maya, jonas, priya, tomas] = await Promise.all([
    open('Maya Lindqvist'),
    open('Jonas Weber'),
    open('Priya Nair'),
    world.member('Tomás Reyes'),
  ]);
  await befriend(maya, jonas, priya, tomas);
  await writePost(maya, WORDS);
  const sheet = await openShareSheet(maya);
  const box = (name) => maya.page.getByRole('checkbox', { name });

  await test.step('a group can be made on the way', async () => {
    await button(sheet, 'Make a group').click();
    await button(maya.page, 'New group').click();
    await maya.page.getByRole('textbox', { name: 'Group name' }).fill('Family');
    await box('Jonas Weber').click();
    await box('Priya Nair').click();
    await button(maya.page, 'Create group').click();
    await expect(button(maya.page, 'Family')).toBeVisible();
    await goBack(maya);
  });

  await box('Family').click();
  await button(sheet, '2 friends will see this, and no one else.').click();
  await expect(sheet.getByRole('checkbox')).toContainText(['Jonas Weber', 'Priya Nair']);
  await expect(sheet.getByRole('switch', { checked: false })).toHaveCount(2);
  await maya.look('share-names');
  await confirmShare(maya);

  await expectState(maya, 'Shared');
  await expect(card(jonas, WORDS)).toBeVisible();
  await expect(card(priya, WORDS)).toBeVisible();
  const post = await onlyPost(maya);
  expect(post.state).toBe('shared');
  expect(await accessOf(tomas, post)).toEqual([404]);

  await test.step('the sheet reopens from the viewer to add someone', async () => {
    await openViewer(maya);
    await openShareSheet(maya);
    await sheet.getByRole('textbox', { name: 'Filter friends and groups' }).fill(' TOMAS ');
    await expect(sheet.getByRole('checkbox')).toHaveCount(1);
    await box('Tomás Reyes').click();
    await sees(maya, '3 friends will see this, and no one else.');
    await confirmShare(maya);
    await expect.poll(() => accessOf(tomas, post)).toEqual([200]);
  });
});

test('One hop', async ({ open }) => {
  const names = ['Maya Lindqvist', 'Jonas Weber', 'Lena Fischer', 'Kenji Mori'];
  const [maya, jonas, lena, kenji] = await Promise.all(names.map((name) => open(name)));
  await befriend(jonas, maya, lena);
  await befriend(lena, kenji);
  await writePost(maya, WORDS);
  const sheet = await openShareSheet(maya);
  await sheet.getByRole('checkbox', { name: 'Jonas Weber' }).click();
  await linkSwitch(sheet, jonas).click();
  await sees(maya, 'plus anyone who is or becomes a friend of Jonas Weber.');
  await maya.look('share-link');
  await confirmShare(maya);

  await expect(card(lena, WORDS)).toContainText('through Jonas Weber');
  await expect(card(jonas, WORDS)).not.toContainText('through');
  await kenji.restart();
  await sees(kenji, 'Nothing yet — capture something.');
  expect(await accessOf(kenji, await onlyPost(maya))).toEqual([404]);

  await test.step('a friend of a friend can save it, but cannot pass it on or write back', async () => {
    await openPost(lena, WORDS);
    await button(lena.page, 'Save').click();
    await expect(button(lena.page, 'Saved')).toBeVisible();
    await expect(lena.page.getByRole('button', { name: /share|add people|message/i })).toHaveCount(
      0,
    );
    await lena.look('detail-one-hop');
  });

  await test.step('switching the link off takes it from her open screen alone', async () => {
    await linkSwitch(maya.page, jonas).click();
    await sees(lena, 'This post is no longer here');
    expect(await lena.query('SELECT * FROM posts')).toEqual([]);
    await expect(card(jonas, WORDS)).toBeVisible();
  });
});

test('Unsharing clears the phone, and warns of a link that still shows the post', async ({
  open,
  world,
}) => {
  const [firstPhone, jonas, priya] = await Promise.all([
    world.phone('Maya Lindqvist'),
    world.member('Jonas Weber'),
    open('Priya Nair'),
  ]);
  await befriend(firstPhone, jonas, priya);
  await befriend(jonas, priya);
  const post = await firstPhone.publish([samples.photo(), WORDS], [jonas, priya], {
    link: [jonas],
  });
  const maya = await open(firstPhone);

  await button(card(priya, WORDS), 'Save post').click();
  await goTo(priya, 'You', 'Saved');
  await priya.page.getByRole('button', { name: 'Post by Maya Lindqvist' }).click();
  await expectPicture(priya.page.getByRole('img', { name: 'Photo', exact: true }), 1600);
  expect(await priya.files()).toHaveLength(2);
  await priya.setOnline(false);

  await openPost(maya, WORDS);
  await expect(linkSwitch(maya.page, jonas)).toBeChecked();
  await maya.look('detail-owner');
  await button(maya.page, 'Stop sharing with Priya Nair').click();
  await answer(maya, 'Stop sharing with Priya Nair?', 'Stop sharing');
  await sees(maya, 'anyone who is a friend of Jonas Weber');
  await maya.look('unshare-warning');
  expect(await accessOf(priya, post)).toEqual([200]);
  await answer(maya, 'Priya Nair might still see it', 'Switch the link off');
  await expect.poll(() => accessOf(priya, post)).toEqual([404]);
  expect(await accessOf(jonas, post)).toEqual([200]);

  await priya.setOnline(true);
  await sees(priya, 'This post is no longer here');
  expect(await priya.query('SELECT * FROM posts')).toEqual([]);
  await expect.poll(() => priya.files()).toEqual([]);
  await goBack(priya);
  await sees(priya, 'Nothing saved');
});
