import { expect, test, type Page } from '@playwright/test';
import { photographScene } from '../support/capture';
import {
  getBoard,
  getBox,
  pressButton,
  waitForLayout,
} from '../support/preview';
import { VIEWPORTS } from '../support/viewports';

test.use({ viewport: VIEWPORTS.tablet });

async function expectPhotoBesideBoard(page: Page) {
  const photo = page.getByRole('group', { name: 'Photo with the grid' });
  await waitForLayout(page);
  await expect(photo).toBeInViewport({ ratio: 1 });
  await expect(getBoard(page)).toBeInViewport({ ratio: 1 });

  const photoBox = await getBox(photo);
  const boardBox = await getBox(getBoard(page));
  expect(photoBox.x + photoBox.width).toBeLessThanOrEqual(boardBox.x);
  expect(boardBox.y).toBeLessThan(photoBox.y + photoBox.height);
  expect(photoBox.y).toBeLessThan(boardBox.y + boardBox.height);
}

test('the photo is beside a full board', async ({ page }) => {
  await photographScene(page, { scene: 'finished9' }, '9×9');

  await expectPhotoBesideBoard(page);
});

test('the photo is beside a tall problem region', async ({ page }) => {
  await photographScene(page, { scene: 'problem' }, 'Corner');
  await pressButton(page, /Change$/);
  for (let columnCount = 7; columnCount > 4; columnCount--) {
    await pressButton(page, 'Decrease Columns');
  }
  for (let rowCount = 6; rowCount < 15; rowCount++) {
    await pressButton(page, 'Increase Rows');
  }
  await pressButton(page, 'Done');
  await expect(getBoard(page)).toHaveAccessibleName(/4×15/);

  await expectPhotoBesideBoard(page);
});
