import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';
import { renderBoardScene } from '../../dev/synthetic';
import { applyChanges, createEmptyBoard } from '../../src/go/board';
import {
  getHandle,
  importFile,
  openCamera,
  photographScene,
} from '../support/capture';
import {
  dragBy,
  getBoard,
  getCenter,
  getPoint,
  pressButton,
  selectOption,
  startDrag,
} from '../support/preview';

const ROTATED_EXIF_ORIENTATION = 6;

/** A JPEG of black C7 and white G6, stored on its side with an EXIF orientation. */
function createPhoto() {
  const board = applyChanges(createEmptyBoard(9), [
    { point: { x: 2, y: 2 }, state: 'B' },
    { point: { x: 6, y: 3 }, state: 'W' },
  ]);
  const { data, width, height } = renderBoardScene({
    board,
    seed: 1,
    width: 600,
    height: 800,
  }).image;
  return sharp(data, { raw: { width, height, channels: 4 } })
    .rotate(-90)
    .withMetadata({ orientation: ROTATED_EXIF_ORIENTATION })
    .jpeg()
    .toBuffer();
}

async function waitForReading(page: Page) {
  await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled();
}

test('an imported photo survives a reload and is copied as SGF', async ({
  page,
}) => {
  await openCamera(page);
  await selectOption(page, '9×9');
  await importFile(page, await createPhoto());
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Export' }).waitFor();

  await page.reload();
  await pressButton(page, /^Untitled/);
  await pressButton(page, 'Export');
  await pressButton(page, /^Copy SGF/);

  await page.getByText('SGF copied').waitFor();
  const sgf = await page.evaluate(() => navigator.clipboard.readText());
  expect(sgf).toMatch(/SZ\[9\].*AB\[cc\]\s*AW\[gd\]/s);
});

test('a truncated photo gets a message', async ({ page }) => {
  await openCamera(page);

  await importFile(page, (await createPhoto()).subarray(0, 200));

  await expect(page.getByRole('alert')).toContainText('can’t be opened');
});

test.describe('in Review', () => {
  test.beforeEach(({ page }) =>
    photographScene(page, { scene: 'finished9' }, '9×9'),
  );

  test('a magnifier shows while a handle is dragged', async ({ page }) => {
    await startDrag(getHandle(page, 'Top-left'), 10, 10);
    await expect(page.getByTestId('magnifier')).toBeVisible();

    await page.mouse.up();
    await expect(page.getByTestId('magnifier')).toBeHidden();
  });

  test('the stones follow a handle off the corner and back', async ({
    page,
  }) => {
    await waitForReading(page);
    const expectedSummary = await getBoard(page).getAttribute('aria-label');

    await dragBy(getHandle(page, 'Top-left'), 50, 50);
    await expect(page.getByLabel(expectedSummary)).toBeHidden();

    await dragBy(getHandle(page, 'Top-left'), -50, -50);
    await expect(page.getByLabel(expectedSummary)).toBeVisible();
  });

  test('a handle dropped on another returns to its corner', async ({
    page,
  }) => {
    const handle = getHandle(page, 'Top-left');
    await waitForReading(page);
    const source = await getCenter(handle);
    const target = await getCenter(getHandle(page, 'Bottom-right'));

    await dragBy(handle, target.x - source.x, target.y - source.y);

    await expect(page.getByRole('alert')).toContainText('can’t cross');
    expect(await getCenter(handle)).toEqual(source);
  });

  test('a tap edits the point under the pointer', async ({ page }) => {
    const point = getPoint(page, 'E5');
    const initialLabel = await point.getAttribute('aria-label');

    await point.click();

    await expect(point).not.toHaveAccessibleName(initialLabel);
  });
});
