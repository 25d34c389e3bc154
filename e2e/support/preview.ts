import type { Locator, Page } from '@playwright/test';
import type { ControlValues } from '../../dev/preview/controls';

export async function openPreview(
  page: Page,
  controls: Partial<ControlValues> = {},
) {
  await page.goto(`/?${new URLSearchParams({ ...controls, frame: 'off' })}`);
  await page.getByRole('heading', { name: 'Kifulight' }).waitFor();
}

export async function setControls(page: Page, changes: Partial<ControlValues>) {
  await page.evaluate(values => window.setPreviewControls?.(values), changes);
}

/** Clicks a button, inside the dialog or sheet when one is open. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** The board point with this coordinate, such as `D4`. */
export function getPoint(page: Page, coordinate: string): Locator {
  return page
    .getByLabel(new RegExp(`^${coordinate}, `))
    .filter({ visible: true });
}

export async function getCenter(locator: Locator) {
  await locator.waitFor();
  const box = await locator.boundingBox();
  return { x: box!.x + box!.width / 2, y: box!.y + box!.height / 2 };
}

/** Presses the mouse on `locator` and moves it; the caller releases it. */
export async function startDrag(
  locator: Locator,
  offsetX: number,
  offsetY: number,
) {
  const { mouse } = locator.page();
  const { x, y } = await getCenter(locator);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + offsetX, y + offsetY, { steps: 10 });
}

export async function dragBy(
  locator: Locator,
  offsetX: number,
  offsetY: number,
) {
  await startDrag(locator, offsetX, offsetY);
  await locator.page().mouse.up();
}
