import { ask } from '../support/people.js';
import { befriend, expect, samples, test } from './support/index.js';
import { actOn, enterInAdd, goTo, pill, sees, words } from './support/people.js';
import { accessOf, answer, button, card, goBack } from './support/posts.js';

const listsOf = ({ api }) => api.ok.get('/friendships');

test('Friend request', async ({ open, world }) => {
  const [amara, maya] = await Promise.all([open('Amara Okafor'), open('Maya Lindqvist')]);
  const [lena, kenji] = await world.members('Lena Fischer', 'Kenji Mori');

  await test.step('Amara finds Maya by her exact username', async () => {
    await goTo(amara, 'Friends');
    await sees(amara, 'No friends here yet');
    await amara.look('friends-empty');
    await button(amara.page, 'Add a friend').click();
    await enterInAdd(amara, 'may');
    await sees(amara, '@may was not found');
    await amara.look('add-not-found');
    await enterInAdd(amara, ` @${maya.username.toUpperCase()} `);
    await button(amara.page, 'Add friend').click();
    await sees(amara, 'Request sent');
    await amara.look('add-sent');
    await pill(amara, 'Friends').click();
  });

  await test.step('Maya asks Kenji while offline, and it is sent after a restart', async () => {
    await ask(lena, maya);
    await goTo(maya, 'Friends', 'Add');
    await expect(pill(maya, 'Requests · 2')).toBeVisible();
    await maya.setOnline(false);
    await sees(maya, 'Send request when online');
    await enterInAdd(maya, kenji.username);
    await sees(maya, 'Sending…');
    await maya.restart();
    await goTo(maya, 'Friends', 'Requests · 2');
    await sees(maya, 'Sending…');
    await maya.look('requests-offline');
    await maya.setOnline(true);
    await expect(words(maya, 'Sending…')).toBeHidden();
    expect((await listsOf(kenji)).incoming).toHaveLength(1);
    await maya.look('requests');
  });

  await test.step('she cancels one, declines one and accepts Amara', async () => {
    await button(maya.page, 'Cancel the request to Kenji Mori').click();
    await expect.poll(async () => (await listsOf(kenji)).incoming).toEqual([]);
    await button(maya.page, 'Decline Lena Fischer').click();
    await expect.poll(() => listsOf(lena)).toEqual({ friends: [], incoming: [], outgoing: [] });
    await button(maya.page, 'Accept Amara Okafor').click();
    await sees(maya, 'No requests');
    await pill(maya, 'Friends').click();
    await expect(button(maya.page, 'Message Amara Okafor')).toBeVisible();
    await expect(button(amara.page, 'Message Maya Lindqvist')).toBeVisible();
  });
});

test('Mute and unfriend', async ({ open, world }) => {
  const [mayasOther, jonas] = await world.phones('Maya Lindqvist', 'Jonas Weber');
  const [priya, tomas] = await world.members('Priya Nair', 'Tomás Reyes');
  await befriend(mayasOther, jonas, priya, tomas);
  await befriend(jonas, priya);
  const linked = await mayasOther.publish(samples.photo(), [priya], { link: [priya] });
  const his = await jonas.publish('Same ridge next weekend?', [mayasOther]);
  await jonas.publish('For Priya only', [priya]);
  const maya = await open(mayasOther);
  const hisTiles = maya.page.getByRole('button', { name: /^Post by Jonas/ });

  async function openHisProfile() {
    await goTo(maya, 'Friends');
    await button(maya.page, 'Jonas Weber').click();
  }

  await test.step('his profile shows only what he shared with her', async () => {
    await button(card(maya, 'Same ridge'), 'Save post').click();
    await goTo(maya, 'Friends');
    await sees(maya, '3 friends');
    await maya.look('friends');
    await maya.page.getByRole('textbox', { name: 'Filter friends' }).pressSequentially('WEB');
    await expect(maya.page.getByRole('button', { name: /^Message / })).toHaveCount(1);
    await openHisProfile();
    await expect(hisTiles).toHaveText(['Same ridge next weekend?']);
  });

  await test.step('a mute clears her feed of him, and leaves his profile and Saved', async () => {
    await actOn(maya, jonas, 'Mute');
    await sees(maya, /^Muted$/);
    await expect(hisTiles).toHaveCount(1);
    await maya.look('profile-friend');
    await goBack(maya);
    await goTo(maya, 'You', 'Saved');
    await expect(hisTiles).toHaveCount(1);
    await maya.look('you-saved');
    await goTo(maya, 'Feed');
    await expect(maya.page.getByRole('article')).toHaveAccessibleName('Your post');

    await openHisProfile();
    await button(maya.page, 'Options for Jonas Weber').click();
    await answer(maya, 'Jonas Weber', 'Unmute Jonas Weber');
    await goBack(maya);
    await goTo(maya, 'Feed');
    await expect(card(maya, 'Same ridge')).toBeVisible();
  });

  await test.step('an unfriend takes his post back, and offers to close her links', async () => {
    await openHisProfile();
    await actOn(maya, jonas, 'Unfriend');
    await sees(maya, 'Jonas Weber might still see it');
    await maya.look('ask-links');
    expect(await accessOf(maya, his)).toEqual([404]);
    expect(await accessOf(jonas, linked)).toEqual([200]);
    await answer(maya, 'Switch off your links?', 'Switch links off');
    await expect.poll(() => accessOf(jonas, linked)).toEqual([404]);
    expect(await accessOf(priya, linked)).toEqual([200]);

    await expect(button(maya.page, 'Add friend')).toBeVisible();
    await goBack(maya);
    await goTo(maya, 'You', 'Saved');
    await sees(maya, 'Nothing saved');
    expect(await maya.query('SELECT id FROM posts WHERE owner_id = ?', [jonas.id])).toEqual([]);
  });
});
