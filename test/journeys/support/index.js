import { test as base, expect } from '@playwright/test';
import { startWorld } from '../../support/world.js';
import { openBrowserPhone } from './browserPhone.js';

export { expect };
export { samplePath, samples } from '../../../dev/samples/index.js';
export { befriend } from '../../support/world.js';

export const test = base.extend({
  /**
   * Options of `startWorld`. A journey that has them from `test.use` gets a server of its own.
   * As a worker's option, each different value would start a new worker and browser.
   */
  serverOptions: [null, { option: true }],

  sharedWorld: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, use) => {
      const world = await startWorld();
      await use(world);
      await world.close();
    },
    { scope: 'worker' },
  ],

  async world({ sharedWorld, serverOptions }, use) {
    const world = serverOptions ? await startWorld(serverOptions) : sharedWorld;
    await use(world);
    await (serverOptions ? world.close() : world.closePhones());
  },

  /** `open(who)`: a name for a new member, an existing member, or nothing to stay signed out. */
  async open({ browser, world }, use) {
    const phones = [];
    await use(async (who, options) => {
      const phone = await openBrowserPhone(browser, world, options);
      phones.push(phone);
      return who ? phone.signIn(typeof who === 'string' ? await world.member(who) : who) : phone;
    });
    const faults = phones.flatMap((phone) => phone.faults());
    await Promise.all(phones.map((phone) => phone.close()));
    expect(faults, 'console errors and requests to other hosts').toEqual([]);
  },
});
