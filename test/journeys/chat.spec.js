import { numbered, storedTexts, tell } from '../support/chat.js';
import { ask } from '../support/people.js';
import { bubble, chatRow, expectSent, messageBox, openChat, say } from './support/chat.js';
import { befriend, expect, test } from './support/index.js';
import { actOn, goTo, sees } from './support/people.js';
import { answer, button, goBack } from './support/posts.js';

const chatsTab = ({ page }) => page.getByRole('tab', { name: 'Chats' });

test('Realtime chat', async ({ open }) => {
  const [maya, jonas] = await Promise.all([open('Maya Lindqvist'), open('Jonas Weber')]);
  const question = 'That sunset. Where was it?';
  const reply = 'The ridge above the reservoir. Forty minutes up.';

  await test.step('Friend request: accepting it enables chat', async () => {
    await ask(maya, jonas);
    await goTo(maya, 'Chats');
    await sees(maya, 'No chats yet');
    await maya.look('chats-empty');
    await button(maya.page, 'New chat').click();
    await sees(maya, 'Chats are between friends');
    await goTo(jonas, 'Friends', 'Requests');
    await button(jonas.page, 'Accept Maya Lindqvist').click();
    await sees(maya, 'Jonas Weber');
    await maya.look('chat-picker');
    await button(maya.page, 'Jonas Weber').click();
    await expect(button(maya.page, 'Send')).toBeDisabled();
    await maya.look('chat-empty');
    await say(maya, question);
    await expectSent(maya, question);
    await expect(chatsTab(jonas)).toHaveAccessibleName('Chats, 1 new');
  });

  await test.step('with both chats open, a message is pushed to the other', async () => {
    await openChat(jonas, maya);
    await say(jonas, reply);
    await expect(bubble(maya, reply)).toBeInViewport();
    const pushed = maya.line.frames.filter(({ event }) => event === 'message.new');
    expect(pushed.map(({ payload }) => payload.text)).toEqual([question, reply]);
    await sees(maya, 'Today');
    await maya.look('chat');
    await goBack(jonas);
    await expect(chatsTab(jonas)).toHaveAccessibleName('Chats');
  });

  await test.step('text can be copied, and one too long is counted, not cut', async () => {
    await bubble(maya, reply).click();
    await answer(maya, 'Message', 'Copy text');
    await sees(maya, 'Copied.');
    expect(await maya.page.evaluate(() => navigator.clipboard.readText())).toBe(reply);
    await messageBox(maya).fill('word '.repeat(801));
    await sees(maya, '4,004 / 4,000');
    await expect(button(maya.page, 'Send')).toBeDisabled();
    await maya.look('chat-too-long');
  });

  await test.step('messages and the draft are there after a restart', async () => {
    await messageBox(maya).fill('Same ridge next');
    await goBack(maya);
    await expect(chatRow(maya, jonas)).toContainText('Draft: Same ridge next');
    await maya.restart();
    await openChat(maya, jonas);
    for (const text of [question, reply]) await expectSent(maya, text);
    await expect(messageBox(maya)).toHaveValue('Same ridge next');
  });
});

test('A chat turns read-only, and reopens with a new friendship', async ({ open, world }) => {
  const [maya, jonas] = await Promise.all([open('Maya Lindqvist'), world.member('Jonas Weber')]);
  await befriend(maya, jonas);
  await tell(jonas, maya, 'Same ridge next weekend?');
  await openChat(maya, jonas);

  await maya.setOnline(false);
  for (const text of ['Yes. I will bring the flask', 'And a map']) await say(maya, text);
  await expect(bubble(maya, 'And a map')).toContainText('Sending…');
  await maya.look('chat-offline');
  await jonas.api.ok.post('/blocks', { userId: maya.id });
  await maya.setOnline(true);
  await expect(bubble(maya, 'And a map')).toContainText('Not sent');
  await sees(maya, 'This chat is read-only');
  await maya.look('chat-read-only');

  await jonas.api.ok.delete(`/blocks/${maya.id}`);
  await befriend(maya, jonas);
  await expect(messageBox(maya)).toBeVisible();
  await bubble(maya, 'And a map').click();
  await maya.look('chat-not-sent');
  await answer(maya, 'Not sent', 'Discard');
  await expect(bubble(maya, 'And a map')).toBeHidden();
  await bubble(maya, 'Yes. I will bring the flask').click();
  await answer(maya, 'Not sent', 'Try again');
  await expectSent(maya, 'Yes. I will bring the flask');
  expect(await storedTexts(jonas, maya)).toHaveLength(2);

  const [friendship] = (await jonas.api.ok.get('/friendships')).friends;
  await jonas.api.ok.delete(`/friendships/${friendship.id}`);
  await expect(messageBox(maya)).toBeHidden();
  await befriend(maya, jonas);
  await expect(messageBox(maya)).toBeVisible();
  await actOn(maya, jonas, 'Block');
  await sees(maya, 'This chat is read-only');
  await expectSent(maya, 'Same ridge next weekend?');
});

test('A long chat opens at its end and pages back to its start', async ({ open, world }) => {
  const [member, friend] = await world.members('Maya', 'Maximiliana Wolfeschlegelsteinhausen-Ode');
  await befriend(member, friend);
  const [{ threadId }] = await tell(friend, member, ...numbered(2));
  await world.database.query(
    `UPDATE messages SET sent_at = sent_at - interval '2 years' WHERE thread_id = $1`,
    [threadId],
  );
  const arabic = 'وصلنا بخير. سأتصل بك غدًا في الصباح إن شاء الله!';
  const link = `https://example.com/${'a1b2c3'.repeat(12)}`;
  await tell(friend, member, ...numbered(118, 3), link, arabic);
  const maya = await open(member);
  const { page } = maya;

  await goTo(maya, 'Chats');
  await expect(chatRow(maya, friend)).toHaveAccessibleName(/122 unread/);
  await maya.look('chats-long');
  await chatRow(maya, friend).click();
  await expect(bubble(maya, arabic)).toBeInViewport({ ratio: 1 });
  await maya.look('chat-long');
  await tell(friend, member, ...numbered(12, 201));
  await expect(bubble(maya, 'Note 212')).toBeInViewport({ ratio: 1 });

  // Note 73 is the oldest of the first page, and keeps its place as the next page comes in above.
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, -10_000);
  await expect(bubble(maya, 'Note 72')).toBeAttached();
  await expect(bubble(maya, 'Note 73')).toBeInViewport();
  await expect(async () => {
    await page.mouse.wheel(0, -700);
    await expect(bubble(maya, 'Note 1')).toBeInViewport({ timeout: 50 });
  }).toPass({ intervals: [50] });
  await expect(page.getByRole('heading', { name: /^\d+ \w+ \d{4}$/ })).toBeVisible();
  await sees(maya, 'Today');

  await tell(friend, member, 'Still there?');
  await expect.poll(() => maya.query('SELECT 1 FROM messages')).toHaveLength(135);
  await maya.look('chat-start');
  await expect(bubble(maya, 'Note 1')).toBeInViewport();
  await button(page, 'Go to the newest message').click();
  await expect(bubble(maya, 'Still there?')).toBeInViewport();
});
