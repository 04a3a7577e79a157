import { addText, openCapture, textField } from './support/capture.js';
import { befriend, expect, samples, test } from './support/index.js';
import { button, card, openPost, turnTo } from './support/posts.js';

const JUNK = new Uint8Array(4000).fill(7);
const WORDS = 'Not finished yet';

function breakCamera() {
  globalThis.alcoveDevices.camera.View = () => {
    throw new Error('A fault in the viewfinder');
  };
}

/** Makes the database refuse its first opening. */
function lockDatabaseOnce() {
  let devices;
  Object.defineProperty(globalThis, 'alcoveDevices', {
    get: () => devices,
    set(given) {
      devices = given;
      const { open } = devices.database;
      devices.database.open = async () => {
        devices.database.open = open;
        throw new Error('The database is locked');
      };
    },
  });
}

test('A double tap, a damaged file, a crash and a failed start all end calmly', async ({
  open,
  world,
}) => {
  const [maya, jonas] = await Promise.all([open('Maya Lindqvist'), world.phone('Jonas Weber')]);
  const { page } = maya;
  const sees = (text, count = 1) =>
    expect(page.getByText(text).filter({ visible: true })).toHaveCount(count);
  await befriend(maya, jonas);
  await jonas.publish(
    [
      { ...samples.photo(), bytes: JUNK, previewBytes: JUNK },
      { ...samples.video(), bytes: JUNK },
      { ...samples.voice(), bytes: JUNK },
    ],
    [maya],
  );

  await test.step('a double tap saves a post once', async () => {
    await button(page, 'Save post').dblclick({ delay: 40 });
    await expect(button(page, 'Remove from Saved')).toBeVisible();
    await expect.poll(() => maya.line.calls(/saved/)).toHaveLength(1);
  });

  await test.step('files that are no photo, video or sound each say so', async () => {
    await expect(card(maya, 'Jonas').getByRole('img', { name: 'No preview' })).toBeVisible();
    await openPost(maya, 'Jonas');
    await sees('This phone can’t show this photo in full.');
    await button(page, 'Play voice clip').click();
    await sees('This phone can’t play this recording.');
    await maya.look('detail-damaged');
    await turnTo(page, 2);
    await button(page, 'Play video').click();
    await sees('This phone can’t play this recording.', 2);
    await button(page, 'Back').click();
  });

  await test.step('a crash in Capture leaves a way back', async () => {
    maya.allowError(/A fault in the viewfinder/);
    await page.evaluate(breakCamera);
    await openCapture(maya);
    await addText(maya, WORDS);
    await page.getByRole('tab', { name: 'Photo' }).click();
    await sees('This screen ran into a problem');
    await maya.look('crash');
    await button(page, 'Go back').click();
    await expect(button(page, 'Remove from Saved')).toBeVisible();
  });

  await test.step('a start that fails can be tried again, and the draft has outlived both', async () => {
    await page.addInitScript(lockDatabaseOnce);
    await maya.restart();
    await sees('Nothing has been erased.');
    await maya.look('cannot-start');
    await button(page, 'Try again').click();
    await openCapture(maya);
    await expect(textField(maya)).toHaveValue(WORDS);
  });
});
