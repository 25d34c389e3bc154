import { expect, test } from '@playwright/test';
import {
  openGameInfo,
  openRecord,
  openScoring,
  openSettings,
  SAMPLE_GAME_TITLE,
} from '../support/navigation';
import {
  getBox,
  getCenter,
  pressButton,
  selectOption,
} from '../support/preview';
import { doubleTextSize } from '../support/textSize';
import { VIEWPORTS } from '../support/viewports';

test('the board size picker stays beside its title on a small phone', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.small);
  await openSettings(page);

  const title = await getCenter(page.getByText('Board size'));
  const picker = await getCenter(
    page.getByRole('radiogroup', { name: 'Board size' }),
  );

  expect(picker.y).toBeCloseTo(title.y, 0);
});

test('a name and its rank stack at 200% text', async ({ page }) => {
  await openGameInfo(page);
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
  await openRecord(page, SAMPLE_GAME_TITLE);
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
  await openScoring(page);

  await selectOption(page, 'Territory');

  await expect(page.getByText(/^A photo shows no prisoners/)).toBeInViewport({
    ratio: 1,
  });
});

test('the focused field stays in view when a keyboard shrinks the screen', async ({
  page,
}) => {
  await openGameInfo(page);
  const eventField = page.getByRole('textbox', { name: 'Event' });
  await eventField.click();

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(eventField).toBeInViewport({ ratio: 1 });
});
