import { fillWall } from '../../Backend/test/support/founders.js';
import { createSandboxBilling } from '../../dev/sandboxStore/billing.js';
import { sandboxStores } from '../../dev/sandboxStore/stores.js';
import { chatRow, openChat } from './support/chat.js';
import { befriend, expect, test } from './support/index.js';
import { goTo, sees, words } from './support/people.js';
import { answer, button, card, goBack } from './support/posts.js';

const SUBSCRIBE = 'Subscribe for $0.99 a week';

const badge = (scope) => scope.getByRole('img', { name: 'Founder' });
const wallRow = ({ page }, name) => page.getByRole('group', { name, exact: true });

async function openFromYou(phone, name) {
  await goTo(phone, 'You');
  await button(phone.page, name).click();
}

async function subscribe(phone, choice) {
  await button(phone.page, SUBSCRIBE).click();
  await answer(phone, 'Sandbox store', choice);
}

const scrollUntil = ({ page }, target) =>
  expect(async () => {
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 4000);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

test.use({ serverOptions: { stores: sandboxStores } });

test.beforeEach(({ world }) =>
  world.database.query('DELETE FROM accounts; UPDATE founder_count SET given = 0'),
);

test('Founder purchase', async ({ open, world }) => {
  const amara = await world.phone('Amara Okafor');
  await amara.account.founders.subscribe(createSandboxBilling(amara.devices));
  const mayasOther = await world.phone('Maya Lindqvist');
  const [maya, jonas] = await Promise.all([open(mayasOther), open('Jonas Weber')]);
  await befriend(mayasOther, jonas);
  await mayasOther.publish(['First quiet morning'], [jonas]);
  await mayasOther.account.chats.send(jonas.id, 'Same ridge next weekend?');
  await expect(card(jonas, 'First quiet morning')).toBeVisible();
  await openChat(jonas, maya);
  await expect(badge(jonas.page)).toHaveCount(0);

  await goTo(maya, 'You');
  await maya.look('founder-ways-in');
  await button(maya.page, 'Founder offer').click();
  await sees(maya, 'See the Wall: 1 of 100,000');
  await maya.look('founder-offer');
  await subscribe(maya, 'Pay $0.99');
  await sees(maya, 'You are Founder #2');
  await expect(button(maya.page, SUBSCRIBE)).toHaveCount(0);
  await maya.look('founder-already');

  await expect(badge(jonas.page)).toBeVisible();
  await goBack(jonas);
  await expect(badge(chatRow(jonas, maya))).toBeVisible();
  await goTo(jonas, 'Feed');
  await expect(badge(card(jonas, 'First quiet morning'))).toBeVisible();

  await button(maya.page, 'See the Wall: 2 of 100,000').click();
  await expect(wallRow(maya, '#2, Maya Lindqvist, you')).toBeVisible();
  await wallRow(maya, '#1, Amara Okafor').click();
  await expect(maya.page.getByRole('button', { name: /Amara/ })).toHaveCount(0);
  await maya.look('founders-wall');
  await goBack(maya);
  await goBack(maya);
  await sees(maya, 'Founder #2');
  await expect(badge(maya.page)).toBeVisible();
  await maya.look('founder-profile');
  await goTo(maya, 'Feed');
  await expect(badge(card(maya, 'First quiet morning'))).toBeVisible();
});

test('The offer says how each purchase ended', async ({ open }) => {
  const maya = await open('Maya Lindqvist');
  await openFromYou(maya, 'Founders Wall');
  await sees(maya, 'No founders yet');
  await maya.look('founders-wall-empty');
  await goBack(maya);
  await button(maya.page, 'Founder offer').click();

  await button(maya.page, 'Restore purchase').click();
  await sees(maya, 'no founder subscription to restore');
  await subscribe(maya, 'Cancel');
  await sees(maya, 'Cancelled. Nothing was charged.');
  await maya.look('founder-cancelled');
  await subscribe(maya, 'Decline the card');
  await sees(maya, 'could not complete the purchase');
  await maya.look('founder-failed');
  await subscribe(maya, 'Wait for approval');
  await sees(maya, 'waiting for the payment to be approved');
  await maya.look('founder-pending');
  expect((await maya.api.ok.get('/users/me')).isFounder).toBe(false);

  await button(maya.page, SUBSCRIBE).click();
  await sees(maya, 'No money is taken.');
  await maya.look('sandbox-store');
  await maya.setOnline(false);
  await answer(maya, 'Sandbox store', 'Pay, then lapse');
  await sees(maya, 'Your receipt is safe on this phone');
  await expect(button(maya.page, SUBSCRIBE)).toHaveCount(0);
  await maya.look('founder-unsent');
  await maya.restart();
  await openFromYou(maya, 'Founder offer');
  await sees(maya, 'No connection');
  await sees(maya, 'Your receipt is safe on this phone');
  await maya.look('founder-offline');

  await maya.setOnline(true);
  await sees(maya, 'You are Founder #1');
  await sees(maya, 'Your subscription has ended');
  await maya.look('founder-lapsed');
  await subscribe(maya, 'Pay $0.99');
  await sees(maya, 'Your subscription is active');
  await sees(maya, 'You are Founder #1');
});

test('The last number closes the window, and the Wall pages to it', async ({ open, world }) => {
  await fillWall(world.database, 250, 248);
  const [maya, jonas] = await Promise.all([open('Maya Lindqvist'), open('Jonas Weber')]);
  await openFromYou(maya, 'Founders Wall');
  await expect(wallRow(maya, '#1')).toHaveText('#1');
  await maya.look('founders-wall-long');
  maya.line.failNext(/^GET \/founders/, 503);
  await scrollUntil(maya, button(maya.page, 'Try again'));
  await maya.look('founders-wall-failed');
  await button(maya.page, 'Try again').click();
  await scrollUntil(maya, wallRow(maya, '#250, Backer 250'));
  expect(await maya.page.getByRole('group').count()).toBeLessThan(60);
  await goBack(maya);

  await fillWall(world.database, 99_999, 10);
  await openFromYou(jonas, 'Founder offer');
  await sees(jonas, '99,999 of 100,000');
  await button(maya.page, 'Founder offer').click();
  await subscribe(maya, 'Pay $0.99');
  await sees(maya, 'You are Founder #100,000');

  await button(jonas.page, SUBSCRIBE).click();
  await sees(jonas, 'Founder window closed');
  await expect(words(jonas, /Sandbox store|Subscribe/)).toHaveCount(0);
  await jonas.look('founder-closed');

  await button(maya.page, 'Restore purchase').click();
  await sees(maya, 'Your purchase is restored.');
  await button(maya.page, 'See the Wall: 100,000 of 100,000').click();
  await button(maya.page, 'Go to my number').click();
  await expect(wallRow(maya, '#100,000, Maya Lindqvist, you')).toBeInViewport();
  await maya.look('founders-wall-last');
});

test('A build with no Billing sells nothing', async ({ open }) => {
  const prepare = (page) => page.addInitScript(() => (globalThis.ALCOVE_NO_BILLING = true));
  const maya = await open('Maya Lindqvist', { prepare });
  await openFromYou(maya, 'Founder offer');
  await sees(maya, 'cannot take subscriptions');
  await expect(maya.page.getByRole('button', { name: /Subscribe|Restore/ })).toHaveCount(0);
  await maya.look('founder-no-billing');
});
