import type { Locator, Page } from '@playwright/test';
import {
  openPreview,
  pressButton,
  selectOption,
  type Controls,
} from './preview';

export async function openCamera(page: Page, controls: Controls = {}) {
  await openPreview(page, controls);
  await pressButton(page, 'New Capture');
}

/** Photographs the scene of `controls`, after choosing the size or mode `option`. */
export async function photographScene(
  page: Page,
  controls: Controls,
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
