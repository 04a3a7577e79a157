/** Steps on the Capture screen. Each `add…` waits until its item is stored in the draft. */
import { expect } from '@playwright/test';
import { button } from './posts.js';

export const draftItems = ({ page }) => page.getByRole('button', { name: /^Item \d+, / });

export const textField = ({ page }) => page.getByRole('textbox', { name: 'Your text' });

const heading = ({ page }) => page.getByRole('heading', { name: 'New post' });

export async function openCapture(phone) {
  await button(phone.page, 'Capture').last().click();
  await expect(phone.page.getByRole('tablist', { name: 'Tools' })).toBeVisible();
}

/** `tool` is Text, Photo, Video or Voice. */
export async function chooseTool({ page }, tool) {
  const tab = page.getByRole('tablist', { name: 'Tools' }).getByRole('tab', { name: tool });
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('button', { name: /^Remove this / })).toBeHidden();
}

async function adding(phone, tool, act) {
  await chooseTool(phone, tool);
  const before = await draftItems(phone).count();
  await act();
  // A browser resizes a photo in JavaScript, which is slow for 12 megapixels.
  await expect(draftItems(phone).nth(before)).toHaveAccessibleName(/(?<!(being|not) stored)$/, {
    timeout: 45_000,
  });
}

/** `colour` is a swatch's name, such as Lagoon. */
export const addText = (phone, text, colour) =>
  adding(phone, 'Text', async () => {
    await textField(phone).fill(text);
    if (colour) await phone.page.getByRole('radio', { name: colour }).click();
  });

/** Presses a button that opens a picker, and gives it a path or `{name, mimeType, buffer}`. */
export async function pickFile({ page }, from, file) {
  let chooser;
  page.once('filechooser', (opened) => (chooser = opened));
  // Chromium opens a picker only within 5 s of a gesture, and the app first writes to its database.
  // Each `evaluate` counts as a gesture.
  const renewGesture = () => page.evaluate(() => {});
  await renewGesture();
  await button(page, from).click();
  await expect
    .poll(() => renewGesture().then(() => Boolean(chooser)), { intervals: [100] })
    .toBe(true);
  await chooser.setFiles(file);
}

/** `noun` is video or voice. Returns once the timer shows a whole second. */
export async function startRecording({ page }, noun) {
  await button(page, `Record ${noun}`).click();
  await expect(page.getByRole('timer')).not.toHaveText(/^0:00/);
}

async function record(phone, noun, seconds) {
  await startRecording(phone, noun);
  await phone.page.waitForTimeout((seconds - 1) * 1000);
  await button(phone.page, 'Stop recording').click();
}

/** From the camera, or from the library if a `file` is given. */
export const addPhoto = (phone, file) =>
  adding(phone, 'Photo', () =>
    file ? pickFile(phone, 'Library', file) : button(phone.page, 'Take photo').click(),
  );

/** From the camera, or from the phone's camera app if a `file` is given. */
export const addVideo = (phone, { file, seconds = 2 } = {}) =>
  adding(phone, 'Video', () =>
    file ? pickFile(phone, 'Camera app', file) : record(phone, 'video', seconds),
  );

export const addVoice = (phone, { seconds = 2 } = {}) =>
  adding(phone, 'Voice', () => record(phone, 'voice', seconds));

export async function savePost(phone) {
  await button(phone.page, 'Save').click();
  await expect(heading(phone)).toBeHidden();
}
