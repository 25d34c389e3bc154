import { expect, test, type Page } from '@playwright/test';
import { openSettings } from '../support/navigation';
import { pressButton } from '../support/preview';

/** Several repeat intervals. */
const IDLE_DELAY_MS = 600;

async function holdButton(page: Page, name: string) {
  await page.getByRole('button', { name }).hover();
  await page.mouse.down();
}

test.beforeEach(async ({ page }) => {
  await openSettings(page);
});

test('a held stepper button repeats until it is released', async ({ page }) => {
  const komi = page.getByText(/^[1-9]\d(\.5)?$/).last();
  await holdButton(page, 'Increase Komi');
  await expect(komi).toHaveText(/^1[0-8]/);

  await page.mouse.up();
  const releasedValue = await komi.innerText();
  await page.waitForTimeout(IDLE_DELAY_MS);

  await expect(komi).toHaveText(releasedValue);
});

test('a stepper that was held to its limit steps back once', async ({
  page,
}) => {
  await holdButton(page, 'Increase Photo every');
  await page.getByText('10 s').waitFor();
  await page.waitForTimeout(IDLE_DELAY_MS);
  await page.mouse.up();

  await pressButton(page, 'Decrease Photo every');
  await page.waitForTimeout(IDLE_DELAY_MS);

  await expect(page.getByText('9 s')).toBeVisible();
});
