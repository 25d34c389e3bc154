import { expect, test, type Locator, type Page } from '@playwright/test';
import {
  selectOption,
  getCenter,
  openPreview,
  pressButton,
} from '../support/preview';
import { doubleTextSize } from '../support/textSize';

const SMALL_VIEWPORT = { width: 320, height: 568 };

async function getBox(locator: Locator) {
  return (await locator.last().boundingBox())!;
}

async function openSampleGame(page: Page) {
  await openPreview(page, { library: 'sample' });
  await pressButton(page, /^Mina vs Tomas/);
}

test('the board size picker stays beside its title on a small phone', async ({
  page,
}) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await openPreview(page);
  await pressButton(page, 'Settings');

  const title = await getCenter(page.getByText('Board size'));
  const picker = await getCenter(
    page.getByRole('radiogroup', { name: 'Board size' }),
  );

  expect(picker.y).toBeCloseTo(title.y, 0);
});

test('a name and its rank stack at 200% text', async ({ page }) => {
  await openSampleGame(page);
  await pressButton(page, 'Edit Info');
  const rank = page.getByLabel('Black rank');
  const name = page.getByLabel('Black name');
  expect((await getBox(rank)).y).toBe((await getBox(name)).y);

  await doubleTextSize(page);

  await expect(async () => {
    const nameBox = await getBox(name);
    expect((await getBox(rank)).y).toBeGreaterThan(nameBox.y + nameBox.height);
    expect((await getBox(rank)).width).toBeGreaterThan(nameBox.width);
  }).toPass();
});

test('action bar labels stay inside their buttons at 200% text', async ({
  page,
}) => {
  await openSampleGame(page);
  await pressButton(page, 'Fix this move');
  await page.getByText('Fix a move').last().waitFor();

  await doubleTextSize(page);

  for (const name of ['Pass', 'Insert', 'Swap', 'Delete']) {
    const button = page.getByRole('button', { name, exact: true }).last();
    const label = await getBox(button.getByText(name));
    expect(label.width).toBeLessThanOrEqual((await getBox(button)).width);
    expect(label.height).toBeLessThan(label.width);
  }
});

test('Territory rules ask for prisoners without scrolling', async ({
  page,
}) => {
  await openPreview(page, { library: 'sample', unlock: 'scoring' });
  await pressButton(page, /^Ada vs Jun/);
  await pressButton(page, 'Score');

  await selectOption(page, 'Territory');

  await expect(page.getByText(/^A photo shows no prisoners/)).toBeInViewport({
    ratio: 1,
  });
});
