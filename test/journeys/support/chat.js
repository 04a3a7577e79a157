import { expect } from '@playwright/test';
import { goTo } from './people.js';
import { button } from './posts.js';

export const messageBox = ({ page }) => page.getByRole('textbox', { name: 'Message' });

export const chatRow = ({ page }, { displayName }) =>
  page.getByRole('button', { name: `Chat with ${displayName}` });

export const bubble = ({ page }, text) => page.getByRole('button', { name: ` said: ${text}, ` });

export async function openChat(phone, friend) {
  await goTo(phone, 'Chats');
  await chatRow(phone, friend).click();
}

export async function say(phone, text) {
  await messageBox(phone).fill(text);
  await button(phone.page, 'Send').click();
}

/** A sent message ends with its time. */
export const expectSent = (phone, text) => expect(bubble(phone, text)).toHaveText(/\d\d:\d\d$/);
