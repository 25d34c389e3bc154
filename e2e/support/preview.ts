import type { Locator, Page } from '@playwright/test';
import type { ControlValues } from '../../dev/preview/controls';

export type Controls = Partial<ControlValues>;

const LAYOUT_DELAY_MS = 250;

export async function openPreview(page: Page, controls: Controls = {}) {
  await page.goto(`/?${new URLSearchParams({ ...controls, frame: 'off' })}`);
  await page.getByRole('heading', { name: 'Kifulight' }).waitFor();
}

export async function setControls(page: Page, changes: Controls) {
  await page.evaluate(values => window.setPreviewControls?.(values), changes);
}

/** Clicks a button, inside the dialog or sheet when one is open. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function waitForText(page: Page, text: string | RegExp) {
  await page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .last()
    .waitFor();
}

/** Lets the app measure and render again after a change of viewport, theme or text size. */
export async function waitForLayout(page: Page) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

export function getBoard(page: Page): Locator {
  return page.getByRole('group', { name: /^Go board/ });
}

/** The board point with this coordinate, such as `D4`. */
export function getPoint(page: Page, coordinate: string): Locator {
  return page
    .getByLabel(new RegExp(`^${coordinate}, `))
    .filter({ visible: true });
}

export async function getBox(locator: Locator) {
  await locator.waitFor();
  return (await locator.boundingBox())!;
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

export async function tapPoints(page: Page, coordinates: string[]) {
  for (const coordinate of coordinates) {
    const { x, y } = await getCenter(getPoint(page, coordinate));
    await page.mouse.click(x, y);
  }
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
