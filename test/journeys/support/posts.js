import { expect } from '@playwright/test';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** The feed card that shows `text`. */
export const card = ({ page }, text) => page.getByRole('article').filter({ hasText: text });

export const shareSheet = ({ page }) => page.getByRole('dialog', { name: 'Who sees this?' });

export const viewer = ({ page }) => page.getByRole('dialog', { name: 'Viewer' });

export const linkSwitch = (scope, friend) =>
  scope.getByRole('switch', { name: `Include friends of ${friend.displayName}` });

export const goBack = ({ page }) => button(page, 'Back').click();

export const takeScreenshot = ({ page }) => button(page, 'Simulate screenshot').click();

/** From the feed to Post Detail. */
export async function openPost(phone, text) {
  await card(phone, text)
    .getByRole('button', { name: /^Open / })
    .click();
  await expect(phone.page.getByRole('heading', { name: /^(Your post|Post)$/ })).toBeVisible();
}

/** From Post Detail to the viewer, at the item that is showing. */
export async function openViewer(phone) {
  await phone.page.getByRole('button', { name: /^View full screen/ }).click();
  await expect(viewer(phone)).toBeVisible();
  return viewer(phone);
}

export async function openShareSheet(phone) {
  await phone.page.getByRole('button', { name: /^(Share|Add people)$/ }).click();
  return shareSheet(phone);
}

export async function confirmShare(phone) {
  await shareSheet(phone)
    .getByRole('button', { name: /^(Share with|Add) \d/ })
    .click();
  await expect(shareSheet(phone)).toBeHidden();
}

/** Shares the open post. `link` lists those among `friends` whose friends may see it too. */
export async function shareWith(phone, friends, { link = [] } = {}) {
  const sheet = await openShareSheet(phone);
  for (const friend of friends)
    await sheet.getByRole('checkbox', { name: friend.displayName }).click();
  for (const friend of link) await linkSwitch(sheet, friend).click();
  await confirmShare(phone);
}

/** Answers the sheet titled `title`, and waits until it has gone. */
export async function answer({ page }, title, choice) {
  const dialog = page.getByRole('dialog', { name: title });
  await button(dialog, choice).click();
  await expect(dialog).toBeHidden();
}

export const atItem = (scope, number) =>
  expect(scope.getByRole('img', { name: `Item ${number} of` })).toBeVisible();

/** Waits for the page to come to rest. A click scrolls to its target, and would undo half a turn. */
export async function turnTo(scope, number) {
  const next = button(scope, 'Next item');
  await next.click();
  await atItem(scope, number);
  const anyTurning = () =>
    [...document.querySelectorAll('div')]
      .filter((box) => box.scrollLeft && getComputedStyle(box).scrollSnapType !== 'none')
      .some(({ scrollLeft, clientWidth }) => (scrollLeft + 2) % clientWidth > 4);
  await expect.poll(() => next.page().evaluate(anyTurning)).toBe(false);
}

/** Waits until a picture has really been decoded, at the given width in pixels. */
export const expectPicture = (picture, width) =>
  expect(picture).toHaveJSProperty('naturalWidth', width);

/** A `prepare` option of `open`. Voice players are not in the document, so they are noted as they start. */
export const watchPlayers = (page) =>
  page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    globalThis.startedPlayers = new Set();
    HTMLMediaElement.prototype.play = function noted() {
      globalThis.startedPlayers.add(this);
      return play.call(this);
    };
  });

/** What the browser is playing now, whatever the buttons say: `[{kind, seconds}]`. */
const playing = ({ page }) =>
  page.evaluate(() =>
    [...globalThis.startedPlayers]
      .filter((player) => !player.paused && player.currentTime > 0)
      .map((player) => ({ kind: player.localName, seconds: player.currentTime })),
  );

/** `kinds` are 'video' and 'audio'. With none, waits for silence. */
export const expectPlaying = (phone, ...kinds) =>
  expect.poll(async () => (await playing(phone)).map(({ kind }) => kind)).toEqual(kinds);

/** What the server answers a member who asks for a post, its key and each of its files. */
export async function accessOf({ api }, { serverId, items }) {
  const files = items.flatMap((item) => [item.mediaKey, item.previewKey]).filter(Boolean);
  const paths = [
    `/posts/${serverId}`,
    `/posts/${serverId}/keys`,
    ...files.map((key) => `/media/${key}`),
  ];
  const replies = await Promise.all(paths.map((path) => api.get(path)));
  return [...new Set(replies.map(({ status }) => status))];
}

/** The one post in a browser phone's database. */
export async function onlyPost(phone) {
  const rows = await phone.query('SELECT server_id AS serverId, state, key, items FROM posts');
  expect(rows).toHaveLength(1);
  return { ...rows[0], items: JSON.parse(rows[0].items) };
}

/** The tag on the one post of the member's own that is showing. */
export const expectState = ({ page }, label) =>
  expect(page.getByText(label, { exact: true }).filter({ visible: true })).toBeVisible();

/** Checks the feed's cards from top to bottom. Cards are reused, so the page's own order differs. */
export async function expectCards({ page }, ...texts) {
  const inOrder = (cards) =>
    cards
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(({ textContent }) => textContent);
  await expect
    .poll(() => page.getByRole('article').evaluateAll(inOrder))
    .toEqual(texts.map((text) => expect.stringContaining(text)));
}
