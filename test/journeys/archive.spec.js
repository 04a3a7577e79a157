import { readFile } from 'node:fs/promises';
import { createClient } from '../../Backend/test/support/index.js';
import { contentsOf, exportFrom, importInto } from '../support/archive.js';
import { befriend, expect, samples, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const SIGNED_OUT_LINK = 'Can’t sign in? Get your posts';

async function openStorage(page) {
  await page.getByRole('tab', { name: 'You' }).click();
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /^Storage/ }).click();
}

async function pick(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import posts').click();
  await (await chooser).setFiles({ name: 'posts.zip', mimeType: 'application/zip', buffer });
}

async function fileSharedBy(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  expect(download.suggestedFilename()).toMatch(/^alcove-\d{4}-\d\d-\d\d\.zip$/);
  return readFile(await download.path());
}

test('Posts move from phone to phone, also when signing in is no longer possible', async ({
  open,
  world,
}) => {
  const [first, jonas, lena] = await world.phones('Maya Lindqvist', 'Jonas Weber', 'Lena Ortiz');
  await first.capture(['Kept since spring', samples.photo()], { createdAt: '2024-04-02T18:00Z' });
  await first.capture([samples.video(), samples.voice()]);
  const originals = await contentsOf(first);
  const { zip } = await exportFrom(first);
  const second = await open();
  const { page } = second;
  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect(button(page, SIGNED_OUT_LINK)).toBeHidden();
  await second.signIn(first);
  await openStorage(page);

  await test.step('import', async () => {
    await button(page, 'Export posts').click();
    await expect(page.getByText('There are no posts to export.')).toBeVisible();
    await pick(page, zip.subarray(0, 50_000));
    await expect(page.getByText('Nothing was imported. This ZIP is cut short.')).toBeVisible();
    await second.look('import-refused');
    await pick(page, zip);
    await expect(page.getByText('Imported 2 posts.')).toBeVisible();
    await expect(page.getByText('2 posts, 2 private')).toBeVisible();
  });

  await test.step('cancel, then export', async () => {
    const held = second.line.holdNextReply(/^GET \/posts\?limit/);
    await button(page, 'Export posts').click();
    await held.reached;
    await second.look('exporting');
    await button(page, 'Cancel').click();
    await expect(page.getByRole('progressbar')).toBeHidden();
    held.release();

    await importInto(jonas, await fileSharedBy(page, 'Export posts'));
    expect(await contentsOf(jonas)).toEqual(originals);
    await expect(page.getByText('Packed 2 posts')).toBeVisible();
    await second.look('exported');
  });

  await test.step('an export that lacks something says so first', async () => {
    await befriend(first, jonas);
    await first.publish(samples.voice(), [jonas]);
    await expect.poll(() => second.query('SELECT id FROM posts')).toHaveLength(3);
    await second.setOnline(false);
    await button(page, 'Export posts').click();
    await expect(page.getByText('1 shared post could not be fetched')).toBeVisible();
    await second.look('export-incomplete');
    await fileSharedBy(page, 'Export 2 posts');
    await second.setOnline(true);
  });

  await test.step('signed out, behind the passcode', async () => {
    await createClient(world.url, await second.token()).ok.post('/auth/sign-out');
    page.once('dialog', (passcode) => passcode.dismiss());
    await button(page, SIGNED_OUT_LINK).click();
    await second.look('sign-in-with-posts');
    await expect(page.getByRole('heading', { name: 'Posts on this phone' })).toBeHidden();
    page.once('dialog', (passcode) => passcode.accept());
    await button(page, SIGNED_OUT_LINK).click();

    await importInto(lena, await fileSharedBy(page, `Export posts of @${first.username}`));
    expect(await contentsOf(lena)).toEqual(originals);
    await second.look('local-posts');
    await button(page, `Erase from this phone: @${first.username}`).click();
    await second.look('local-posts-erase');
    await button(page, 'Erase').click();
    await expect(page.getByText('Nothing is left here')).toBeVisible();
    await second.look('local-posts-empty');
    await button(page, 'Back to sign-in').click();
    await expect(button(page, 'Send me a code')).toBeVisible();
    await expect(button(page, SIGNED_OUT_LINK)).toBeHidden();
    expect(await second.files('accounts')).toEqual([]);
  });
});
