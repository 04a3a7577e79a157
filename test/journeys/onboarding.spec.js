import { GPS_MARK, withExif } from '../support/jpegs.js';
import { befriend, expect, samples, test } from './support/index.js';

const EMPTY_FEED = 'Nothing yet — capture something.';

const field = (page, name) => page.getByRole('textbox', { name });
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const complaint = (page, hasText) => page.getByRole('alert').filter({ hasText });

async function chooseAvatar(page, file) {
  await press(page, 'Add a photo');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose from library');
  await (await chooser).setFiles({ mimeType: 'image/jpeg', ...file });
}

test('Empty first use', async ({ open, world }) => {
  const sam = world.person('Sam Rivera');
  const [app, namesake] = await Promise.all([open(), world.member('Sam')]);
  const { page } = app;

  await test.step('an address is taken as it was typed', async () => {
    await field(page, 'Email').waitFor();
    await app.look('sign-in');
    await field(page, 'Email').fill('sam at example');
    await press(page, 'Send me a code');
    await expect(complaint(page, 'Enter an email address')).toBeVisible();
    expect(app.line.calls(/sign-in/)).toEqual([]);

    await field(page, 'Email').fill(` ${sam.email.toUpperCase()} `);
    await field(page, 'Email').press('Enter');
    await expect(page.getByText(sam.email, { exact: true })).toBeVisible();
  });

  await test.step('a wrong code is refused, and a pasted one accepted', async () => {
    const code = world.mailbox.codeFor(sam.email);
    await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
    await expect(complaint(page, /code/)).toBeVisible();
    expect(await app.token()).toBeNull();
    await app.look('code-wrong');
    await field(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  });

  await test.step('the profile form outlasts a restart, and says what is wrong', async () => {
    await field(page, 'Username').waitFor();
    await app.restart();
    await field(page, 'Username').fill('sam rivera');
    await field(page, 'Display name').fill('🌄'.repeat(41));
    await press(page, 'Continue');
    await expect(complaint(page, 'only a–z, 0–9 and underscore')).toBeVisible();
    await expect(complaint(page, 'That is 41 characters. The limit is 40.')).toBeVisible();

    await field(page, 'Username').fill(namesake.username);
    await field(page, 'Display name').fill('  Sam Rivera ');
    await press(page, 'Continue');
    await expect(complaint(page, /taken/)).toBeVisible();
    await app.look('profile-taken');

    await field(page, 'Username').fill(` @${sam.username.toUpperCase()}`);
    await press(page, 'Continue');
  });

  await expect(page.getByText(EMPTY_FEED)).toBeVisible();
  await expect(page.getByRole('button', { name: 'New post' })).toBeVisible();
  expect(await page.getByRole('status').allTextContents(), 'toasts').toEqual([]);
  expect(await app.query('SELECT id FROM posts')).toEqual([]);
  expect(await namesake.api.ok.get(`/users/lookup?username=${sam.username}`)).toMatchObject({
    displayName: 'Sam Rivera',
    avatarUrl: null,
  });
  await app.look('feed-empty');

  await test.step('a start with no network signs nobody out', async () => {
    await app.setOnline(false);
    await app.restart();
    await expect(page.getByText(/offline/)).toBeVisible();
    await expect(page.getByText(EMPTY_FEED)).toBeVisible();
    await app.setOnline(true);
    await expect(page.getByText(/offline/)).toBeHidden();
  });
});

test('An avatar leaves the phone square, with no location and no file name', async ({
  open,
  world,
}) => {
  const noor = world.person('Noor Aziz');
  const [app, viewer] = await Promise.all([open(), world.member('Omar')]);
  const { page } = await app.signIn(noor);

  await chooseAvatar(page, { name: 'notes.jpg', buffer: Buffer.from('not a picture') });
  await expect(page.getByText('That picture could not be opened')).toBeVisible();

  await chooseAvatar(page, {
    name: 'IMG_20260331_home.jpg',
    buffer: withExif(samples.photo().previewBytes),
  });
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeEnabled();
  await field(page, 'Username').fill(noor.username);
  await field(page, 'Display name').fill(noor.displayName);
  await app.look('profile-avatar');
  await press(page, 'Continue');
  await expect(page.getByText(EMPTY_FEED)).toBeVisible();

  const [{ body }] = app.line.calls(/^POST \/users$/);
  const sent = Buffer.from(JSON.parse(body).avatar, 'base64');
  expect(body).not.toContain('IMG_2026');
  expect(['Exif', GPS_MARK].filter((mark) => sent.includes(mark))).toEqual([]);

  const { avatarUrl } = await viewer.api.ok.get(`/users/lookup?username=${noor.username}`);
  const served = new Uint8Array(await viewer.api.ok.get(avatarUrl));
  const size = await page.evaluate(async (bytes) => {
    const { width, height } = await createImageBitmap(new Blob([bytes]));
    return [width, height];
  }, served);
  expect(size).toEqual([480, 480]);
});

test('A token that has ended returns to sign-in', async ({ open, world }) => {
  const [hana, dev] = await Promise.all([open('Hana Kim'), world.phone('Dev Patel')]);
  const post = hana.page.getByText('See you at the market');
  await befriend(hana, dev);
  await dev.publish('See you at the market', [hana]);
  await expect(post).toBeVisible();

  await hana.api.ok.post('/auth/sign-out', {}, { authorization: `Bearer ${await hana.token()}` });
  await expect(hana.page.getByText('You were signed out.')).toBeVisible();
  await expect(field(hana.page, 'Email')).toBeVisible();
  await expect(post).toHaveCount(0);
  expect(await hana.token()).toBeNull();

  await hana.signIn();
  await expect(post).toBeVisible();
});
