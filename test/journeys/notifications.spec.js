import { tell } from '../support/chat.js';
import { ask } from '../support/people.js';
import { bubble } from './support/chat.js';
import { befriend, expect, test } from './support/index.js';
import { sees } from './support/people.js';
import { button } from './support/posts.js';

test('Each kind of notification opens its subject', async ({ open, world }) => {
  const [mayasOther, jonas] = await world.phones('Maya Lindqvist', 'Jonas Weber');
  const [maya, amara] = await Promise.all([open(mayasOther), world.member('Amara Okafor')]);
  const { page } = maya;
  const tray = page.getByRole('dialog', { name: 'Alert tray' });
  const openTray = () => button(page, 'Alert tray, 1 unseen').click();
  async function tap(words) {
    await openTray();
    await button(tray, words).click();
  }

  await befriend(mayasOther, jonas);
  await tap('Jonas Weber accepted your request');
  await expect(button(page, 'Options for Jonas Weber')).toBeVisible();

  await tell(jonas, maya, 'Good to see you here');
  await tap('Jonas Weber sent you a message');
  await expect(bubble(maya, 'Good to see you here')).toBeVisible();

  const his = await jonas.publish('That sunset', [maya]);
  await tap('Jonas Weber shared a post with you');
  await sees(maya, 'That sunset');

  const hers = await mayasOther.publish('Bread, attempt nine', [jonas]);
  await jonas.api.ok.post(`/posts/${hers.serverId}/screenshots`);
  await tap('Jonas Weber took a screenshot of your post');
  await sees(maya, 'Bread, attempt nine');

  await test.step('one that came while offline is there, and one for an unshared post leaves', async () => {
    await maya.setOnline(false);
    await ask(amara, maya);
    await maya.setOnline(true);
    await openTray();
    await maya.look('alert-tray');
    const ofHisPost = button(tray, 'Jonas Weber shared a post with you');
    await expect(ofHisPost).toBeVisible();
    await jonas.api.ok.delete(`/posts/${his.serverId}/shares/${maya.id}`);
    await expect(ofHisPost).toBeHidden();
    await button(tray, 'Amara Okafor sent you a friend request').click();
    await expect(button(page, 'Accept Amara Okafor')).toBeVisible();
  });
});
