import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { waitForLayout } from './preview';
import { doubleTextSize } from './textSize';
import { VIEWPORTS } from './viewports';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

async function saveScreenshot(page: Page, name: string) {
  await waitForLayout(page);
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
    for (const sizeName of ['small', 'landscape', 'tablet'] as const) {
      await page.setViewportSize(VIEWPORTS[sizeName]);
      await saveScreenshot(page, `${name}-${sizeName}`);
    }
    await page.setViewportSize(VIEWPORTS.phone);
    await waitForLayout(page);
    await doubleTextSize(page);
    await saveScreenshot(page, `${name}-large-text`);
  });
}
