import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { doubleTextSize } from './textSize';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SETTLE_DELAY_MS = 250;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const EXTRA_VIEWPORTS = {
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};

async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

async function checkAccessibility(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    // Phones scroll by touch and screen reader, without keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect.soft(descriptions).toEqual([]);
}

/**
 * Saves the state that `reachState` leads to in light and dark, and checks both
 * with axe unless SKIP_AXE is set. A main screen is also saved in other sizes
 * and with 200% text.
 */
export function captureState(
  name: string,
  reachState: (page: Page) => Promise<void>,
  { isMainScreen = false } = {},
) {
  test(name, async ({ page }) => {
    await reachState(page);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}-${colorScheme}`);
      if (!process.env.SKIP_AXE) {
        await checkAccessibility(page);
      }
    }
    if (!isMainScreen) {
      return;
    }

    await page.emulateMedia({ colorScheme: 'light' });
    for (const [sizeName, viewport] of Object.entries(EXTRA_VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, `${name}-${sizeName}`);
    }
    await page.setViewportSize(PHONE_VIEWPORT);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await doubleTextSize(page);
    await saveScreenshot(page, `${name}-large-text`);
  });
}
