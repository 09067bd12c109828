import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
  desktop: { width: 1280, height: 800 },
};

/** The time for a resized layout to settle and a sheet to slide in. */
const SETTLE_DELAY_MS = 250;

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/**
 * Declares one state of one screen. `prepare` opens it and waits for its content. The state is
 * saved as screenshots/<name>.<viewport>.<scheme>.png and checked with axe.
 */
export function defineScene(name: string, prepare: (page: Page) => Promise<unknown>) {
  test(name, async ({ page }) => {
    await prepare(page);
    await page.evaluate(() => document.fonts.ready);
    for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({ path: `screenshots/${name}.${viewportName}.${colorScheme}.png` });
        if (viewportName === 'phone') {
          expect.soft(await findAccessibilityViolations(page), colorScheme).toEqual([]);
        }
      }
    }
  });
}
