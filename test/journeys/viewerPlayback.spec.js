import { addText, openCapture, savePost } from './support/capture.js';
import { befriend, expect, samples, test } from './support/index.js';
import { setInFront } from './support/lifecycle.js';
import {
  button,
  card,
  expectPicture,
  expectPlaying,
  goBack,
  openPost,
  turnTo,
  watchPlayers,
} from './support/posts.js';

const hoursAgo = (hours) => ({ createdAt: Date.now() - hours * 60 * 60 * 1000 });

/** Moves on only once the list has drawn down to the screen's foot, so that no card is passed unseen. */
function stepDown(cards, by) {
  let list = cards[0];
  while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
  const foot = list.getBoundingClientRect().bottom;
  if (cards.some((each) => each.getBoundingClientRect().bottom > foot)) list.scrollTop += by;
}

/** Scrolls the feed, `by` points at a time, until `target` shows. */
async function scrollTo({ page }, target, by) {
  await expect(async () => {
    if (await target.count()) await target.evaluate((it) => it.scrollIntoView({ block: 'center' }));
    else await page.getByRole('article').evaluateAll(stepDown, by);
    await expect(target).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await target.evaluate((it) => it.scrollIntoView({ block: 'center' }));
}

function measureInList(element) {
  let list = element;
  while (list.scrollTop === 0) list = list.parentElement;
  return { y: Math.round(element.getBoundingClientRect().y), listHeight: list.scrollHeight };
}

/** A clip that ran to its end would be silent too, so each is made to loop once it has started. */
async function play(phone, control, kind) {
  await control.click();
  await expectPlaying(phone, kind);
  await phone.page.evaluate(() =>
    globalThis.startedPlayers.forEach((player) => (player.loop = true)),
  );
}

test('One thing plays at a time, and only while it is in view', async ({ open, world }) => {
  const [maya, jonas] = await Promise.all([
    open('Maya Lindqvist', { prepare: watchPlayers }),
    world.phone('Jonas Weber'),
  ]);
  const { page } = maya;
  await befriend(maya, jonas);
  await jonas.publish(['The oldest'], [maya], hoursAgo(6));
  await jonas.publish([samples.photo('lake')], [maya], hoursAgo(5));
  await jonas.publish([samples.photo('camp')], [maya], hoursAgo(4));
  await jonas.publish(['A tune', samples.voice()], [maya], hoursAgo(2));
  await jonas.publish(
    ['The sea', samples.video(), samples.photo(), samples.voice()],
    [maya],
    hoursAgo(1),
  );
  const playClip = (text) => play(maya, button(card(maya, text), 'Play voice clip'), 'audio');

  await test.step('a second clip, scrolling away and another tab each stop a clip', async () => {
    await playClip('A tune');
    await playClip('The sea');
    await expect(button(card(maya, 'A tune'), 'Play voice clip')).toBeVisible();
    await expectPlaying(maya, 'audio');
    await maya.look('feed-playing');
    await scrollTo(maya, card(maya, 'The oldest'), 600);
    await expectPlaying(maya);
    await scrollTo(maya, card(maya, 'The sea'), -3000);
    await playClip('The sea');
    await page.getByRole('tab', { name: 'Friends' }).click();
    await expectPlaying(maya);
    await page.getByRole('tab', { name: 'Feed' }).click();
  });

  await test.step('a video can be scrubbed without turning the page', async () => {
    await openPost(maya, 'The sea');
    await turnTo(page, 2);
    const slider = page.getByRole('slider', { name: 'Video position' });
    await slider.hover({ position: { x: 4, y: 20 } });
    const { x, y, width } = await slider.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 3, y + 20, { steps: 5 });
    await page.mouse.up();
    await expect(slider).toHaveAttribute('aria-valuenow', '2');
    await play(maya, button(page, 'Play video'), 'video');
    const startedAt = () =>
      page.locator('video').evaluate(({ played }) => played.length && played.start(0));
    await expect.poll(startedAt).toBeCloseTo(2, 0);
  });

  await test.step('leaving the app, the page or the screen stops it too', async () => {
    await setInFront(maya, false);
    await expectPlaying(maya);
    await setInFront(maya, true);
    await play(maya, button(page, 'Play video'), 'video');
    await play(maya, button(page, 'Play voice clip'), 'audio');
    await play(maya, button(page, 'Play video'), 'video');
    await turnTo(page, 3);
    await expectPlaying(maya);
    await play(maya, button(page, 'Play voice clip'), 'audio');
    await goBack(maya);
    await expectPlaying(maya);
  });
});

test('A long feed pages to its end, and a reused card never shows its old picture', async ({
  open,
  world,
}) => {
  const [member, jonas] = await Promise.all([
    world.member('Maya Lindqvist'),
    world.phone('Jonas Weber'),
  ]);
  await befriend(member, jonas);
  const publish = (items, hours) => jonas.publish(items, [member], hoursAgo(hours));
  const slow = await publish(
    [{ ...samples.photo('dunes'), placeholder: undefined }, 'The slow one'],
    50,
  );
  for (let hours = 40; hours > 0; hours -= 1) {
    await publish(
      hours > 28 ? [samples.photo('lake'), `Hour ${hours}.`] : [`Hour ${hours}.`],
      hours,
    );
  }
  const maya = await open(member);
  const preview = maya.line.holdNextReply(new RegExp(slow.items[0].previewKey));
  const pictureOf = (text) => card(maya, text).getByRole('img', { name: 'Preview of the photo' });

  await test.step('a new post comes into view for a reader at the top', async () => {
    await expect(card(maya, 'Hour 1.')).toBeInViewport();
    await publish(['Just now'], 0);
    await expect(card(maya, 'Just now')).toBeInViewport({ ratio: 1 });
  });

  await scrollTo(maya, card(maya, 'Hour 30.'), 600);
  await expectPicture(pictureOf('Hour 30.'), 640);
  await turnTo(card(maya, 'Hour 30.'), 2);
  await scrollTo(maya, card(maya, 'The slow one').getByRole('img', { name: 'Item 1 of 2' }), 400);
  await preview.reached;
  await expect(card(maya, 'The slow one').locator('img')).toHaveCount(0);
  await expect(maya.page.getByRole('img', { name: 'Item 2 of 2' })).toHaveCount(0);
  preview.release();
  await expectPicture(pictureOf('The slow one'), 640);
  expect(
    maya.line.calls(new RegExp(slow.items[0].mediaKey)),
    'a card fetches no full photo',
  ).toEqual([]);

  await test.step('a new post does not move a reader further down', async () => {
    const last = card(maya, 'The slow one');
    const before = await last.evaluate(measureInList);
    await publish(['Later still'], 0);
    await expect(async () => {
      const after = await last.evaluate(measureInList);
      expect(after.listHeight).toBeGreaterThan(before.listHeight);
      expect(after.y).toBe(before.y);
    }).toPass({ timeout: 15_000 });
  });

  await test.step('opening a post keeps the place, and capturing one returns to the top', async () => {
    await turnTo(card(maya, 'The slow one'), 2);
    await button(maya.page, 'Text: The slow one').click();
    await expect(button(maya.page, 'View full screen. Text: The slow one')).toBeInViewport({
      ratio: 1,
    });
    await goBack(maya);
    await expect(button(maya.page, 'Text: The slow one')).toBeInViewport({ ratio: 1 });
    await openCapture(maya);
    await addText(maya, 'My own');
    await savePost(maya);
    await expect(card(maya, 'My own')).toBeInViewport({ ratio: 1 });
  });
});
