import type { Locator, Page } from '@playwright/test';
import type { ControlValues } from '../../dev/preview/controls';
import { selectOption, openPreview, pressButton } from './preview';

export async function openCamera(
  page: Page,
  controls: Partial<ControlValues> = {},
) {
  await openPreview(page, controls);
  await pressButton(page, 'New Capture');
}

/** Photographs the scene of `controls`, after choosing the size or mode `option`. */
export async function photographScene(
  page: Page,
  controls: Partial<ControlValues>,
  option: string,
) {
  await openCamera(page, controls);
  await selectOption(page, option);
  await pressButton(page, 'Take photo');
  await page.getByRole('heading', { name: /^Check the/ }).waitFor();
}

export function getHandle(page: Page, corner: string): Locator {
  return page.getByRole('button', { name: `${corner} corner handle` });
}

export async function importFile(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import');
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
