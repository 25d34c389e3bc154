import { expect, test } from '@playwright/test';
import { dragBy, openPreview, pressButton } from '../support/preview';

test.beforeEach(({ page }) => openPreview(page, { library: 'sample' }));

test('a record that is swiped away and confirmed stays deleted after a reload', async ({
  page,
}) => {
  await dragBy(page.getByText('Mina vs Tomas'), -130, 0);
  await pressButton(page, 'Delete');
  await expect(page.getByText('Mina vs Tomas')).toHaveCount(0);

  await page.reload();

  await expect(page.getByText('Ada vs Jun')).toBeVisible();
  await expect(page.getByText('Mina vs Tomas')).toHaveCount(0);
});

test('cancelling after a swipe keeps the record in the Library', async ({
  page,
}) => {
  await dragBy(page.getByText('Mina vs Tomas'), -130, 0);

  await pressButton(page, 'Cancel');

  await expect(
    page.getByRole('button', { name: /^Mina vs Tomas/ }),
  ).toBeVisible();
});

test('a swipe under reduced motion does not open the record', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await dragBy(page.getByText('Mina vs Tomas'), -130, 0);

  await pressButton(page, 'Cancel');

  await expect(
    page.getByRole('button', { name: /^Mina vs Tomas/ }),
  ).toBeVisible();
});

test('a record opens on the tap after a cancelled swipe', async ({ page }) => {
  await dragBy(page.getByText('Mina vs Tomas'), -130, 0);
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Mina vs Tomas/);

  await expect(page.getByText('Move 87 of 87')).toBeVisible();
});
