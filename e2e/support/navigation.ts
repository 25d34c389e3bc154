import type { Page } from '@playwright/test';
import { openPreview, pressButton, type Controls } from './preview';

/** An 87-move game on 19×19. */
export const SAMPLE_GAME_TITLE = /^Mina vs Tomas/;
/** A finished 9×9 position with a dead stone on D6. */
export const SAMPLE_POSITION_TITLE = /^Ada vs Jun/;

/** Opens a record of the sample library, unless `controls` name another library. */
export async function openRecord(
  page: Page,
  title: RegExp,
  controls: Controls = {},
) {
  await openPreview(page, { library: 'sample', ...controls });
  await pressButton(page, title);
  await page
    .getByRole('heading', { name: 'Kifulight' })
    .waitFor({ state: 'hidden' });
}

export async function openGameInfo(page: Page, title = SAMPLE_GAME_TITLE) {
  await openRecord(page, title);
  await pressButton(page, 'Edit Info');
  await page.getByRole('textbox', { name: 'Black name' }).waitFor();
}

export async function openScoring(page: Page, title = SAMPLE_POSITION_TITLE) {
  await openRecord(page, title, { unlock: 'scoring' });
  await pressButton(page, 'Score');
  await page.getByText('How?').waitFor();
}

export async function openSettings(page: Page, controls: Controls = {}) {
  await openPreview(page, controls);
  await pressButton(page, 'Settings');
}

export async function openLibraryExport(page: Page, controls: Controls = {}) {
  await openPreview(page, { library: 'sample', ...controls });
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Export');
  await page.getByText('Copy SGF').waitFor();
}
