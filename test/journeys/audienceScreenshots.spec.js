import { befriend, expect, samples, test } from './support/index.js';
import { goTo, sees } from './support/people.js';
import { button, card, goBack, openPost, openViewer, takeScreenshot } from './support/posts.js';

test('Screenshot alert', async ({ open, world }) => {
  const [firstPhone, jonas] = await Promise.all([
    world.phone('Maya Lindqvist'),
    open('Jonas Weber'),
  ]);
  await befriend(firstPhone, jonas);
  await firstPhone.publish(['Between us'], [jonas]);
  const maya = await open(firstPhone);
  await expect(card(maya, 'Between us')).toBeVisible();

  await openPost(jonas, 'Between us');
  await takeScreenshot(jonas);

  await expect(maya.page.getByRole('status')).toContainText('Jonas Weber took a screenshot');
  await expect(card(maya, 'Between us')).toContainText('Someone took a screenshot.');
  await maya.look('feed-screenshot');
  await openPost(maya, 'Between us');
  await sees(maya, 'Took a screenshot · now');
  await goBack(maya);
  await expect(card(maya, 'Between us')).not.toContainText('screenshot');
});

test('A screenshot reports just the posts that were at least half on screen', async ({
  open,
  world,
}) => {
  const [maya, jonas] = await Promise.all([world.phone('Maya Lindqvist'), open('Jonas Weber')]);
  await befriend(maya, jonas);
  const names = new Map();
  for (const name of ['fourth', 'third', 'second', 'first']) {
    const post = await maya.publish([samples.photo(), name], [jonas]);
    names.set(`/posts/${post.serverId}/screenshots`, name);
  }

  async function expectReported(...expected) {
    jonas.line.clearLog();
    await takeScreenshot(jonas);
    const reported = () =>
      jonas.line.calls(/^POST .*screenshots$/).map(({ path }) => names.get(path));
    await expect.poll(reported).not.toEqual([]);
    await expect.poll(() => jonas.query('SELECT * FROM outbox')).toEqual([]);
    expect(reported().sort()).toEqual(expected.sort());
  }

  await jonas.page.setViewportSize({ width: 390, height: 960 });
  await expect(card(jonas, 'first')).toBeInViewport({ ratio: 1 });
  await expect(card(jonas, 'third')).toBeInViewport();
  await expectReported('first', 'second');

  await openPost(jonas, 'second');
  const view = await openViewer(jonas);
  await expectReported('second');
  await button(view, 'Close').click();
  await goBack(jonas);

  await goTo(jonas, 'You', 'Shared with me');
  await expect(jonas.page.getByRole('button', { name: 'Post by Maya' })).toHaveCount(4);
  await jonas.look('grid-shared');
  await expectReported('first', 'second', 'third', 'fourth');
});
