import { expect, test } from './support/index.js';
import { enterInAdd, goTo, pill, sees, words } from './support/people.js';
import { answer, button } from './support/posts.js';

test('An invite link opened before sign-up', async ({ open, world }) => {
  const maya = await open('Maya Lindqvist');
  const clipboard = () => maya.page.evaluate(() => navigator.clipboard.readText());
  const requestsToMaya = async () => (await maya.api.ok.get('/friendships')).incoming;
  const { url } = await maya.api.ok.get('/invite');

  await test.step('Maya shows, shares and copies her link', async () => {
    await goTo(maya, 'Friends', 'Add');
    await button(maya.page, 'QR code').click();
    await expect(maya.page.getByRole('img', { name: 'QR code of your invite link' })).toBeVisible();
    await maya.look('invite-code');
    await answer(maya, 'Your invite code', 'Done');
    await button(maya.page, 'Copy').click();
    await expect.poll(clipboard).toBe(url);
    await button(maya.page, 'Share').click();
    await expect.poll(clipboard).toBe(`Add me on Alcove: ${url}`);
  });

  const kenji = await open(null, { link: url.replace(/^.*\/invite/, 'alcove://invite') });

  await test.step('the link waits through sign-up and restarts, and sends nothing', async () => {
    await kenji.signIn(world.person('Kenji Mori'));
    await kenji.restart();
    await kenji.page.getByRole('textbox', { name: 'Username' }).fill(kenji.username);
    await kenji.page.getByRole('textbox', { name: 'Display name' }).fill(kenji.displayName);
    await button(kenji.page, 'Continue').click();
    await sees(kenji, `@${maya.username}`);
    await kenji.restart();
    await sees(kenji, `@${maya.username}`);
    await kenji.look('invite');
    expect(await requestsToMaya()).toEqual([]);
  });

  await test.step('confirming makes a request, and the link does not come up again', async () => {
    await button(kenji.page, 'Send request').click();
    await expect(button(kenji.page, `Cancel the request to @${maya.username}`)).toBeVisible();
    await pill(maya, 'Requests · 1').click();
    await button(maya.page, 'Accept Kenji Mori').click();
    await kenji.restart();
    await goTo(kenji, 'Friends');
    await expect(button(kenji.page, 'Maya Lindqvist')).toBeVisible();
  });

  await test.step('a link pasted inside a sentence works until it is reset', async () => {
    const pasted = `hey it's Maya, add me (${url}). See you!`;
    await pill(kenji, 'Add').click();
    await enterInAdd(kenji, url.slice(0, -3));
    await sees(kenji, 'That is not a whole Alcove invite link.');
    await enterInAdd(kenji, pasted);
    await sees(kenji, 'You are already friends.');
    await button(kenji.page, 'Done').click();

    await pill(maya, 'Add').click();
    await button(maya.page, 'Reset').click();
    await answer(maya, 'Reset your invite link?', 'Reset link');
    await expect(words(maya, url)).toBeHidden();
    await sees(maya, /\/invite\/[0-9a-f]{32}$/);
    await enterInAdd(kenji, pasted);
    await sees(kenji, 'This link no longer works');
    await kenji.look('invite-dead');
  });
});
