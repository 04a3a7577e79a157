import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect } from '@playwright/test';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const HEIGHTS = { 320: 568, 390: 844, 820: 1180 };
const GRAVE = ['serious', 'critical'];

/** Waits out fades and slides, in which text has no true contrast. A player never goes still. */
const untilStill = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect.getComputedTiming().endTime < 1000);
    await Promise.allSettled(ending.map(({ finished }) => finished));

    let observer;
    await new Promise((resolve) => {
      let quiet = setTimeout(resolve, 150);
      setTimeout(resolve, 1200);
      observer = new MutationObserver(() => {
        clearTimeout(quiet);
        quiet = setTimeout(resolve, 150);
      });
      observer.observe(document, { subtree: true, childList: true, attributes: true });
    });
    observer.disconnect();
  });

async function accessFaults(page) {
  // Loading axe costs more than running it, so a page gets it once.
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(AXE);
  const violations = await page.evaluate(
    async () => (await globalThis.axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => GRAVE.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function savePictures(page, name) {
  const { SCREENSHOT_DIR, SCREENSHOT_WIDTHS = '390,320' } = process.env;
  const usual = page.viewportSize();
  for (const width of SCREENSHOT_WIDTHS.split(',').map(Number)) {
    await page.setViewportSize({ width, height: HEIGHTS[width] ?? usual.height });
    await untilStill(page);
    await page.screenshot({ path: join(SCREENSHOT_DIR, `${name}-${width}.png`) });
  }
  await page.setViewportSize(usual);
  await untilStill(page);
}

/** Checks the screen with axe. The journey goes on after a fault, and fails at its end. */
export async function look(page, name) {
  await untilStill(page);
  expect.soft(await accessFaults(page), `accessibility of "${name}"`).toEqual([]);
  if (process.env.SCREENSHOT_DIR) await savePictures(page, name);
}
