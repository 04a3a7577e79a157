import { expect } from '@playwright/test';
import { answer, button } from './posts.js';

/** A pill of the open screen, whatever count it carries. The tab bar comes after it in the page. */
export const pill = ({ page }, name) => page.getByRole('tab', { name }).first();

/** Opens a main tab, and then one of its pills. */
export async function goTo(phone, tab, pillName) {
  await phone.page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name: tab }).click();
  if (pillName) await pill(phone, pillName).click();
}

/** Text on the screen that is showing. Screens beneath it stay in the page. */
export const words = ({ page }, text) => page.getByText(text).filter({ visible: true });

export const sees = (phone, text) => expect(words(phone, text)).toBeVisible();

/** Picks Mute, Unfriend or Block from a person's menu, and confirms it. */
export async function actOn(phone, { displayName }, verb) {
  await button(phone.page, `Options for ${displayName}`).click();
  await button(phone.page, `${verb} ${displayName}`).click();
  const question = `${verb} ${displayName}?`;
  await sees(phone, question);
  await phone.look(`ask-${verb.toLowerCase()}`);
  await answer(phone, question, verb);
}

export async function enterInAdd({ page }, text) {
  const field = page.getByRole('textbox', { name: 'Username or invite link' });
  await field.fill(text);
  await field.press('Enter');
}
