import { befriend, expect, samples, test } from './support/index.js';
import {
  atItem,
  button,
  card,
  expectPicture,
  openPost,
  openViewer,
  viewer,
} from './support/posts.js';

/** Real touches. Each finger is `[fromX, fromY, toX, toY]`. */
async function touch({ context, page }, ...fingers) {
  const STEPS = 12;
  const session = await context.newCDPSession(page);
  function reach(step) {
    const touchPoints = fingers.map(([x, y, toX, toY], id) => ({
      id,
      x: x + ((toX - x) * step) / STEPS,
      y: y + ((toY - y) * step) / STEPS,
    }));
    const type = step ? 'touchMove' : 'touchStart';
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  // A finger that waited for a busy page before moving would make a long press.
  await Promise.all([reach(0), reach(1)]);
  for (let step = 2; step <= STEPS; step += 1) await reach(step);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

const SWIPE_LEFT = [340, 420, 60, 420];
const SWIPE_RIGHT = [60, 420, 340, 420];
const PULL_DOWN = [195, 250, 195, 700];

async function receive(open, world, items, options) {
  const [maya, jonas] = await Promise.all([
    open('Maya Lindqvist', options),
    world.phone('Jonas Weber'),
  ]);
  await befriend(maya, jonas);
  const post = await jonas.publish(items, [maya]);
  await openPost(maya, 'Jonas Weber');
  return { maya, jonas, post };
}

test('The viewer follows swipes, pinches, double taps and a pull down', async ({ open, world }) => {
  const items = [samples.photo(), 'Above the reservoir', samples.video()];
  const { maya } = await receive(open, world, items, { hasTouch: true });
  const view = await openViewer(maya);
  const photo = view.getByRole('img', { name: 'Photo', exact: true });
  const measure = (side) => expect.poll(async () => Math.round((await photo.boundingBox())[side]));
  await expectPicture(photo, 1600);
  await maya.look('viewer');

  await test.step('swiping and the arrows turn the page', async () => {
    await touch(maya, SWIPE_LEFT);
    await atItem(view, 2);
    await expect(view.getByText('Above the reservoir')).toBeInViewport({ ratio: 1 });
    await touch(maya, SWIPE_LEFT);
    await atItem(view, 3);
    await expect(button(view, 'Next item')).toBeDisabled();
    await button(view, 'Previous item').click();
    await atItem(view, 2);
    await touch(maya, SWIPE_RIGHT);
    await measure('x').toBe(0);
  });

  await test.step('a double tap zooms, and a drag then stops at the edge of the photo', async () => {
    await maya.page.mouse.dblclick(195, 420);
    await measure('width').toBe(975);
    await touch(maya, SWIPE_LEFT);
    await touch(maya, SWIPE_LEFT);
    await measure('x').toBe(390 - 975);
    await touch(maya, PULL_DOWN);
    await atItem(view, 1);
    await maya.page.mouse.dblclick(195, 420);
    await measure('width').toBe(390);
  });

  await test.step('a pinch zooms in, and out no further than the whole photo', async () => {
    await touch(maya, [160, 420, 40, 420], [230, 420, 350, 420]);
    await measure('width').toBeGreaterThan(780);
    await touch(maya, [20, 420, 185, 420], [370, 420, 205, 420]);
    await measure('width').toBe(390);
    await measure('x').toBe(0);
  });

  await touch(maya, PULL_DOWN);
  await expect(view).toBeHidden();
  await expect(button(maya.page, 'Profile of Jonas Weber')).toBeVisible();
});

test('A post deleted while it is open in the viewer leaves nothing behind', async ({
  open,
  world,
}) => {
  const { maya, jonas, post } = await receive(open, world, [samples.photo(), 'Just for tonight']);
  const view = await openViewer(maya);
  await expectPicture(view.getByRole('img', { name: 'Photo', exact: true }), 1600);
  expect(await maya.files()).toHaveLength(2);

  await jonas.account.sharing.remove(post.id);

  await expect(maya.page.getByText('This post is no longer here')).toBeVisible();
  await expect(viewer(maya)).toBeHidden();
  await expect(maya.page.locator('img')).toHaveCount(0);
  await maya.look('post-gone');
  expect(await maya.query('SELECT * FROM posts')).toEqual([]);
  await expect.poll(() => maya.files()).toEqual([]);
  const { notifications } = await maya.api.ok.get('/notifications');
  expect(notifications.filter(({ postId }) => postId === post.serverId)).toEqual([]);

  await button(maya.page, 'Done').click();
  await expect(maya.page.getByText('Nothing yet — capture something.')).toBeVisible();
  await expect(card(maya, 'Jonas Weber')).toBeHidden();
});
