import { storedTexts, tell } from '../support/chat.js';
import { bubble, chatRow, expectSent, say } from './support/chat.js';
import { befriend, expect, samples, test } from './support/index.js';
import { goTo, sees } from './support/people.js';
import { button, card, expectState, goBack, openPost } from './support/posts.js';
import { writePost } from './support/writePost.js';

test('A cold start with no network shows what is on the phone', async ({ open, world }) => {
  const [maya, jonas] = await Promise.all([open('Maya Lindqvist'), world.phone('Jonas Weber')]);
  const [priya, tomas] = await world.members('Priya Nair', 'Tomás Reyes');
  const { page } = maya;
  await befriend(maya, jonas, priya, tomas);
  await maya.api.ok.post('/groups', { name: 'Climbing', memberIds: [jonas.id] });
  await tell(maya, priya, 'I kept that one for you');
  await tell(jonas, maya, 'Forty minutes up.', 'Same ridge next weekend?');
  const { items } = await jonas.publish(samples.photo(), [maya]);

  async function viewHisPhoto() {
    await openPost(maya, 'Jonas Weber');
    const photo = page.getByRole('img', { name: 'Photo', exact: true });
    await expect(photo).toHaveJSProperty('naturalWidth', items[0].width);
    await goBack(maya);
  }
  async function underBanner(locator) {
    await expect(locator).toBeVisible();
    await sees(maya, /You.re offline/);
  }

  await viewHisPhoto();
  await expect.poll(() => maya.query('SELECT 1 FROM messages')).toHaveLength(3);
  await maya.setOnline(false);
  await maya.restart();

  await test.step('the feed and opened media show, and Capture works', async () => {
    await underBanner(card(maya, 'Jonas Weber'));
    await viewHisPhoto();
    await writePost(maya, 'No signal up here');
    await expectState(maya, 'Private');
    await goBack(maya);
  });

  await test.step('so do profiles, friends and groups', async () => {
    await goTo(maya, 'You');
    await underBanner(page.getByText('No signal up here').filter({ visible: true }));
    await goTo(maya, 'Friends');
    await underBanner(button(page, 'Priya Nair'));
    await button(page, 'Groups').click();
    await underBanner(button(page, 'Climbing'));
    await goBack(maya);
    await button(page, 'Jonas Weber').click();
    await underBanner(page.getByRole('button', { name: /^Post by Jonas/ }));
    await goBack(maya);
  });

  await test.step('and chats, where a first message waits for the network', async () => {
    await button(page, 'Message Tomás Reyes').click();
    await say(maya, 'Landed?');
    await goBack(maya);
    await goTo(maya, 'Chats');
    await expect(chatRow(maya, tomas)).toContainText('Sending…');
    await underBanner(chatRow(maya, priya));
    await maya.look('chats-offline');
    await chatRow(maya, jonas).click();
    await underBanner(bubble(maya, 'Forty minutes up.'));
    await say(maya, 'Yes');
    await maya.setOnline(true);
    await expectSent(maya, 'Yes');
    expect(await storedTexts(tomas, maya)).toEqual(['Landed?']);
  });
});
