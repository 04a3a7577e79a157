import {
  addPhoto,
  addText,
  addVoice,
  chooseTool,
  draftItems,
  openCapture,
  pickFile,
  savePost,
  startRecording,
  textField,
} from './support/capture.js';
import { expect, test } from './support/index.js';
import { setInFront } from './support/lifecycle.js';
import { cameraPhoto } from './support/photos.js';
import { answer, button, expectPlaying, onlyPost, watchPlayers } from './support/posts.js';

const toast = ({ page }) => page.getByRole('status');

const expectKinds = (phone, ...kinds) =>
  expect
    .poll(() =>
      draftItems(phone).evaluateAll((items) =>
        items.map((item) => item.ariaLabel.match(/, (\w+)/)[1]),
      ),
    )
    .toEqual(kinds);

async function leaveAndReturn(phone) {
  await setInFront(phone, false);
  await setInFront(phone, true);
}

/** Waits until the calls that follow a sign-in have ended, and forgets them. */
const untilQuiet = ({ line, page }) =>
  expect(async () => {
    line.clearLog();
    await page.waitForTimeout(1000);
    expect([...line.requests, ...line.frames]).toEqual([]);
  }).toPass();

test('Mixed post stays private', async ({ open, world }) => {
  const maya = await open('Maya Lindqvist');
  await untilQuiet(maya);

  await openCapture(maya);
  const warning = maya.page.getByText('Deleting the app deletes them');
  await expect(warning).toBeVisible();
  await expect(button(maya.page, 'Save')).toBeDisabled();
  await maya.look('capture-empty');
  await addPhoto(maya);
  await maya.look('capture-photo');
  await addVoice(maya);
  await addText(maya, 'She said her first full sentence today.', 'Plum');
  await maya.look('capture-text');
  await savePost(maya);

  await expect(maya.page.getByRole('article')).toHaveText([/Private.*first full sentence/]);
  const post = await onlyPost(maya);
  expect(post).toMatchObject({
    state: 'private',
    serverId: null,
    items: [{ kind: 'photo' }, { kind: 'voice' }, { kind: 'text', bgColor: 'plum' }],
  });
  expect(Math.max(...post.items[1].waveform)).toBeGreaterThan(0);

  const heartbeat = /^[23]$/;
  expect(maya.line.requests).toEqual([]);
  expect(maya.line.frames.filter(({ text }) => !heartbeat.test(text))).toEqual([]);
  expect(await world.database.dump()).not.toContain('first full sentence');

  await openCapture(maya);
  await expect(maya.page.getByRole('heading', { name: '0 of 10 items' })).toBeVisible();
  await expect(warning).toBeHidden();
});

test('Video limit', async ({ open }) => {
  const maya = await open('Maya Lindqvist', { prepare: (page) => page.clock.install() });
  const { page } = maya;
  await openCapture(maya);
  await chooseTool(maya, 'Video');
  await maya.look('capture-video');
  await startRecording(maya, 'video');

  await page.clock.fastForward('00:50');
  await maya.look('capture-video-recording');
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).match(/\d+/g).map(Number);
  await page.clock.fastForward((110 - 60 * minutes - seconds) * 1000);
  await expect(page.getByRole('timer')).toHaveText(/^1:5\d \/ 2:00$/);
  await expect(button(page, 'Stop recording')).toBeVisible();

  await page.clock.fastForward('00:10');
  await expect(toast(maya)).toHaveText('Recording stopped at the 2-minute limit.');
  await expect(button(page, 'Record video')).toBeVisible();
  await savePost(maya);
  expect((await onlyPost(maya)).items).toMatchObject([{ kind: 'video' }]);
});

test('A draft outlasts a kill, and every way of cutting a recording short', async ({ open }) => {
  const maya = await open('Maya Lindqvist', { prepare: watchPlayers });
  const { page } = maya;
  await openCapture(maya);
  await addText(maya, 'Half a thought', 'Mint');
  await addVoice(maya);
  await chooseTool(maya, 'Photo');
  await expect(button(page, 'Take photo')).toBeEnabled();
  await button(page, 'Use the front camera').click();
  await expect(button(page, 'Take photo')).toBeEnabled();

  await maya.restart();
  await openCapture(maya);
  await expectKinds(maya, 'Text', 'Voice');
  await button(page, 'Play voice clip').click();
  await expectPlaying(maya, 'audio');
  await maya.look('capture-voice-item');

  await chooseTool(maya, 'Video');
  await startRecording(maya, 'video');
  await chooseTool(maya, 'Voice');
  await maya.look('capture-voice');
  await startRecording(maya, 'voice');
  await maya.look('capture-voice-recording');
  await leaveAndReturn(maya);
  await expect(toast(maya)).toHaveText(/interrupted. What you recorded is kept/);
  await chooseTool(maya, 'Video');
  await startRecording(maya, 'video');
  await button(page, 'Close').click();
  await expect(toast(maya)).toHaveText(/draft is kept/);

  await openCapture(maya);
  await expectKinds(maya, 'Text', 'Voice', 'Video', 'Voice', 'Video');
  await maya.look('capture-video-item');
  await button(page, 'Move earlier').click();
  await expectKinds(maya, 'Text', 'Voice', 'Video', 'Video', 'Voice');
  await draftItems(maya).nth(1).click();
  await button(page, 'Remove this voice clip').click();
  await answer(maya, 'Remove this voice clip?', 'Remove');
  await draftItems(maya).first().click();
  await expect(textField(maya)).toHaveValue('Half a thought');
  await textField(maya).fill('A whole thought');

  await chooseTool(maya, 'Voice');
  await startRecording(maya, 'voice');
  await savePost(maya);
  expect((await onlyPost(maya)).items).toMatchObject([
    { text: 'A whole thought', bgColor: 'mint' },
    ...['video', 'video', 'voice', 'voice'].map((kind) => ({ kind })),
  ]);
});

test('A denied permission explains itself, and the other tools keep their limits', async ({
  open,
}) => {
  const maya = await open('Maya Lindqvist', { permissions: [] });
  const { page } = maya;
  await openCapture(maya);
  await chooseTool(maya, 'Voice');
  await expect(page.getByText('The microphone is off for Alcove')).toBeVisible();
  await maya.look('capture-microphone-denied');
  await button(page, 'Open settings').click();
  await expect(page.getByText('A phone opens its settings here')).toBeVisible();
  await maya.context.grantPermissions(['microphone']);
  await leaveAndReturn(maya);
  await expect(button(page, 'Record voice')).toBeVisible();

  const essay = 'So much to say. '.repeat(126).trim();
  await addText(maya, essay, 'Paper');
  await expect(page.getByText('2,015 / 2,000')).toBeVisible();
  await button(page, 'Save').click();
  await expect(toast(maya)).toHaveText(/2,015 characters. The limit is 2,000/);
  await expect(textField(maya)).toHaveValue(essay);
  await maya.look('capture-too-long');

  await chooseTool(maya, 'Photo');
  await expect(page.getByText('The camera is off for Alcove')).toBeVisible();
  await maya.look('capture-camera-denied');
  const photo = await cameraPhoto(maya, { name: 'a.jpg', width: 64, height: 48 });
  await pickFile(maya, 'Choose from library', Array(10).fill(photo));
  await expect(page.getByText('This post is full')).toBeVisible();
  await expect(draftItems(maya)).toHaveCount(10);
  await maya.look('capture-full');

  await button(page, 'Discard draft').click();
  await maya.look('capture-discard');
  await answer(maya, 'Discard this draft?', 'Discard');
  await expect(draftItems(maya)).toHaveCount(0);
  await expect.poll(() => maya.files()).toEqual([]);
});
