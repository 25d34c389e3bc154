import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 1280, height: 800 } });

test('the control panel plays the moves of a manual live game', async ({
  page,
}) => {
  await page.goto('/?unlock=recording&liveGame=even9');
  const app = page.frameLocator('iframe');
  await app.getByRole('heading', { name: 'Kifulight' }).waitFor();
  await page.getByLabel('Live players').selectOption('manual');
  await app.getByRole('button', { name: 'Live Record' }).click();
  await app.getByRole('button', { name: 'Start' }).click();
  await app.getByText('Move 0').waitFor();

  await page.getByRole('button', { name: 'Play a move' }).click();

  await expect(app.getByText('Move 1')).toBeVisible();
});
