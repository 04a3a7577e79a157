import { codeIn, signIn } from '../../Backend/test/support/index.js';
import { befriend, expect, samplePath, test } from './support/index.js';
import { goTo, sees, words } from './support/people.js';
import { answer, button, card, goBack, openPost } from './support/posts.js';

const texts = [];
const TERMS_URL = 'https://alcove.example/terms';
const CONTACT_EMAIL = 'hello@alcove.example';

test.use({
  serverOptions: { env: { TERMS_URL, CONTACT_EMAIL }, sms: { send: (text) => texts.push(text) } },
});

const press = ({ page }, name) => button(page, name).click();
const fill = ({ page }, name, text) => page.getByRole('textbox', { name }).fill(text);

async function openSettings(phone) {
  await goTo(phone, 'You');
  await press(phone, 'Settings');
}

test('An account’s life, from a phone number to deletion', async ({ open, world }) => {
  const sam = await open();
  const { page } = sam;
  const { username, email } = world.person('Sam Rivera');

  await test.step('he signs up with a texted code', async () => {
    await press(sam, 'Use a phone number instead');
    await fill(sam, 'Phone number', '+44 (0)7700 900 123');
    await press(sam, 'Send me a code');
    await sees(sam, '+447700900123');
    await fill(sam, 'Code', codeIn(texts.at(-1)));
    await fill(sam, 'Username', username);
    await fill(sam, 'Display name', 'Sam');
    await press(sam, 'Continue');
    await openSettings(sam);
    await sam.look('settings');
  });

  await test.step('a new name and photo wait for a connection', async () => {
    await press(sam, 'Account: Sam');
    await sees(sam, '+447700900123');
    await sam.setOnline(false);
    await fill(sam, 'Display name', 'S'.repeat(41));
    await press(sam, 'Save changes');
    await sees(sam, 'That is 41 characters.');
    await fill(sam, 'Display name', ' Sam Rivera ');
    await press(sam, 'Add a photo');
    const chooser = page.waitForEvent('filechooser');
    await press(sam, 'Choose from library');
    await (await chooser).setFiles(samplePath('ridge.jpg'));
    await sees(sam, 'Change photo');
    await goBack(sam);
    await answer(sam, 'Discard your changes?', 'Keep editing');
    await sam.look('account');
    await press(sam, 'Save changes');
    await expect(button(page, 'Account: Sam Rivera')).toBeVisible();
    await sees(sam, 'Sending…');
    await sam.look('settings-pending');
    await sam.setOnline(true);
    await expect(words(sam, 'Sending…')).toBeHidden();
  });

  await test.step('he moves to an email address', async () => {
    await press(sam, 'Account: Sam Rivera');
    await press(sam, '+447700900123');
    await fill(sam, 'Email', ` ${email.toUpperCase()} `);
    await sam.look('address');
    await press(sam, 'Send me a code');
    await sees(sam, `A message is on its way to ${email}`);
    const code = world.mailbox.codeFor(email);
    await fill(sam, 'Code', code === '000000' ? '000001' : '000000');
    await sees(sam, 'That code is not right.');
    await sam.look('address-code');
    await fill(sam, 'Code', code);
    await expect(button(page, email)).toBeVisible();
    await goBack(sam);
  });

  const tablet = await signIn(world, email, 'Kitchen iPad');
  expect(tablet.user).toMatchObject({ displayName: 'Sam Rivera', avatarUrl: expect.any(String) });

  await test.step('he signs another device out', async () => {
    await press(sam, 'Signed-in devices');
    await sees(sam, 'Kitchen iPad');
    await sam.look('devices');
    await press(sam, 'Sign out Kitchen iPad');
    await answer(sam, 'Sign out Kitchen iPad?', 'Sign it out');
    await sees(sam, 'You are signed in nowhere else.');
    expect((await tablet.get('/users/me')).status).toBe(401);
    await goBack(sam);
  });

  await test.step('the privacy page names the operator’s terms and address', async () => {
    await press(sam, 'Your privacy');
    await sees(sam, CONTACT_EMAIL);
    await expect(page.getByRole('link', { name: 'Terms of use' })).toBeVisible();
    await sam.look('privacy');
    await goBack(sam);
  });

  await test.step('deleting offers an export, needs a connection and wipes the phone', async () => {
    await press(sam, 'Delete account');
    await expect(button(page, 'Export posts')).toBeVisible();
    await sees(sam, 'cancel it in the App Store or Google Play');
    await sam.look('delete-account');
    await sam.setOnline(false);
    await expect(button(page, 'Delete my account')).toBeDisabled();
    await sam.setOnline(true);
    expect(await sam.files('accounts')).not.toEqual([]);
    await press(sam, 'Delete my account');
    await answer(sam, `Delete @${username} for good?`, 'Delete for good');
    await sees(sam, 'Your account was deleted.');
    await expect(button(page, 'Send me a code')).toBeVisible();
    expect(await sam.files('accounts')).toEqual([]);
    expect(await sam.token()).toBeNull();
    expect((await signIn(world, email)).user).toBeNull();
  });
});

test('Reports, notifications, undoing a block, and signing out', async ({ open, world }) => {
  const [maya, jonas] = await Promise.all([open('Maya Lindqvist'), world.phone('Jonas Weber')]);
  const longName = 'Maximiliana Wolfeschlegelsteinhausen III';
  const [blocked, muted] = await world.members(longName, 'نور عزيز');
  const { page, api } = maya;
  await befriend(maya, jonas);
  await api.ok.post('/blocks', { userId: blocked.id });
  await api.ok.post('/mutes', { userId: muted.id });
  const { serverId } = await jonas.publish('Unkind words', [maya]);
  const reports = () => world.context.services.reports.list({ withClosed: false });

  await test.step('she reports a post', async () => {
    await expect(card(maya, 'Unkind words')).toBeVisible();
    await openPost(maya, 'Unkind words');
    await press(maya, 'Options for Jonas Weber');
    await sees(maya, 'Report this post');
    await maya.look('post-menu');
    await press(maya, 'Report this post');
    await expect(button(page, 'Send report')).toBeDisabled();
    await page.getByRole('radio', { name: 'Harassment or hate' }).check();
    await fill(maya, 'Note', 'It is about my sister.');
    await goBack(maya);
    await answer(maya, 'Discard this report?', 'Keep editing');
    await maya.look('report');
    await press(maya, 'Send report');
    await expect
      .poll(reports)
      .toMatchObject([{ postId: serverId, reason: 'harassment', note: 'It is about my sister.' }]);
  });

  await test.step('offline, she reports its author and blocks him', async () => {
    await maya.setOnline(false);
    await press(maya, 'Profile of Jonas Weber');
    await press(maya, 'Options for Jonas Weber');
    await press(maya, 'Report Jonas Weber');
    await page.getByRole('radio', { name: 'Something else' }).check();
    await press(maya, 'Send report');
    await press(maya, 'Options for Jonas Weber');
    await press(maya, 'Block Jonas Weber');
    await answer(maya, 'Block Jonas Weber?', 'Block');
    await sees(maya, 'It takes effect when you’re back online.');
    await maya.restart();
    await openSettings(maya);
    await sees(maya, 'Waiting to send: Report Jonas Weber');
  });

  await test.step('a notification switch waits too', async () => {
    await press(maya, 'Notifications');
    await expect(page.getByRole('switch', { checked: true })).toHaveCount(5);
    await page.getByRole('switch', { name: 'Messages' }).click();
    await sees(maya, 'Sending…');
    await maya.look('notification-settings');
    await goBack(maya);
  });

  await test.step('signing out names what was not sent', async () => {
    await press(maya, 'Sign out');
    await answer(maya, 'Sign out?', 'Sign out');
    await sees(maya, /Report Jonas Weber\s+•\s+Block Jonas Weber/);
    await maya.look('sign-out-unsent');
    await answer(maya, 'Some changes were not sent', 'Stay signed in');
    await maya.setOnline(true);
    await expect
      .poll(() => api.ok.get('/notification-settings'))
      .toMatchObject({ message: false, share: true });
    expect((await reports())[1]).toMatchObject({ subjectId: jonas.id, isAboutPost: false });
  });

  await test.step('she lifts a block and a mute', async () => {
    await press(maya, 'Blocked people');
    await sees(maya, longName);
    await maya.look('blocked');
    await press(maya, `Unblock ${longName}`);
    await answer(maya, `Unblock ${longName}?`, 'Unblock');
    await expect.poll(() => api.ok.get('/blocks')).toMatchObject({ users: [{ id: jonas.id }] });
    await goBack(maya);

    await press(maya, 'Muted people');
    await press(maya, `Unmute ${muted.displayName}`);
    await sees(maya, 'No one is muted');
    await maya.look('muted-empty');
    await expect.poll(() => api.ok.get('/mutes')).toEqual({ users: [] });
    await goBack(maya);
  });

  await press(maya, 'Sign out');
  await answer(maya, 'Sign out?', 'Sign out');
  await expect(button(page, 'Send me a code')).toBeVisible();
  expect(await maya.token()).toBeNull();
});
