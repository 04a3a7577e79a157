import { expect } from '@playwright/test';
import { openLine } from '../../support/line.js';
import { look } from './look.js';
import { watchForFaults } from './watch.js';

/** Several phones may be making their databases at once, beside other suites. */
const FIRST_START_MS = 45_000;
const CLIPBOARD = ['clipboard-read', 'clipboard-write'];

// Chromium's own offline mode would also stop the app from loading, which airplane mode does not.
function installInPage(apiUrl) {
  globalThis.ALCOVE_API_URL = apiUrl;
  Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage.online !== 'false' });
}

// A journey clicks faster than a hand can, and the app ignores the second half of a double tap.
// So each click is dated a second after the one before, unless it is part of a `dblclick`.
function spaceClicksInPage() {
  let ahead = 0;
  const date = (click) => {
    if (click.detail < 2) ahead += 1000;
    Object.defineProperty(click, 'timeStamp', { value: click.timeStamp + ahead });
  };
  window.addEventListener('click', date, true);
}

function switchInPage(isOnline) {
  sessionStorage.online = isOnline;
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}

function listInPage(top) {
  const { files } = globalThis.alcoveDevices;
  async function walk(path) {
    if (path && (await files.size(path)) !== null) return [path];
    const paths = (await files.list(path)).map((name) => (path ? `${path}/${name}` : name));
    return (await Promise.all(paths.sort().map(walk))).flat();
  }
  return walk(top);
}

async function readInPage(path) {
  const { files } = globalThis.alcoveDevices;
  return files.read(path, 0, await files.size(path));
}

/** The whole app, signed out, in a browser context and on a line of its own. */
export async function openBrowserPhone(browser, world, options = {}) {
  const { permissions = ['camera', 'microphone'], prepare, link, ...contextOptions } = options;
  const appUrl = process.env.JOURNEY_APP_URL;
  const line = await openLine(world.url);
  const context = await browser.newContext({
    permissions: [...CLIPBOARD, ...permissions],
    ...contextOptions,
  });
  const faults = watchForFaults(context, { appUrl, apiUrl: line.url });
  const allowed = [];
  await context.addInitScript(installInPage, line.url);
  await context.addInitScript(spaceClicksInPage);
  const page = await context.newPage();
  await prepare?.(page);

  const phone = {
    page,
    context,
    line,
    look: (name) => look(page, name),

    /** Goes through the sign-in screens. Someone with no profile yet is left at its form. */
    async signIn({ id, email, username, displayName, user, api } = phone) {
      await page.getByRole('textbox', { name: 'Email' }).fill(email);
      await page.getByRole('button', { name: 'Send me a code' }).click();
      const codeField = page.getByRole('textbox', { name: 'Code' });
      await codeField.waitFor();
      await codeField.fill(world.mailbox.codeFor(email));
      await expect(
        user
          ? page.getByRole('tab', { name: 'Feed' })
          : page.getByRole('textbox', { name: 'Username' }),
      ).toBeVisible({ timeout: FIRST_START_MS });
      return Object.assign(phone, { id, email, username, displayName, user, api });
    },

    /** Kills the app and opens it again, from `link` if one is given. */
    async restart({ link: from } = {}) {
      await page.goto('about:blank');
      await page.goto(from ? `${appUrl}/?link=${encodeURIComponent(from)}` : appUrl);
    },

    /** Airplane mode. It lasts across a restart. */
    async setOnline(isOnline) {
      line.setConnected(isOnline);
      await page.evaluate(switchInPage, isOnline);
    },

    query: (sql, params = []) =>
      page.evaluate((call) => globalThis.alcoveDevices.database.query(...call), [sql, params]),

    /** The path of every file that the app keeps, or of those under `folder`. */
    files: (folder = '') => page.evaluate(listInPage, folder),
    readFile: async (path) => Buffer.from(await page.evaluate(readInPage, path)),

    async token() {
      const stored = await page.evaluate(() => globalThis.alcoveDevices.secrets.get('session'));
      return JSON.parse(stored)?.token ?? null;
    },

    /** For a journey that causes a console error on purpose. */
    allowError: (pattern) => void allowed.push(pattern),
    faults: () => faults.filter((fault) => !allowed.some((pattern) => pattern.test(fault))),

    async close() {
      await context.close();
      await line.close();
    },
  };

  await phone.restart({ link });
  return phone;
}
