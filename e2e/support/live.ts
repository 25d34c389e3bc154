import type { Page } from '@playwright/test';
import type { ControlValues } from '../../dev/preview/controls';
import { openPreview, pressButton } from './preview';

type Controls = Partial<ControlValues>;

/** The players wait for `playMoves` unless `controls` set another pace. */
export async function openLiveSetup(page: Page, controls: Controls = {}) {
  await openPreview(page, {
    unlock: 'recording',
    livePace: 'manual',
    ...controls,
  });
  await pressButton(page, 'Live Record');
}

export async function waitForText(page: Page, text: string | RegExp) {
  await page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .last()
    .waitFor();
}

/** Starts at the shortest photo interval. */
export async function pressStart(page: Page) {
  await pressButton(page, 'Decrease Photo every');
  await pressButton(page, 'Decrease Photo every');
  await pressButton(page, 'Start');
  await waitForText(page, 'Live Recording');
}

export async function startRecording(page: Page, controls: Controls = {}) {
  await openLiveSetup(page, controls);
  await waitForText(page, 'Board found');
  await pressStart(page);
}

/** Plays `count` moves between two frames; a negative count takes moves back. */
export async function playMoves(page: Page, count: number) {
  await page.evaluate(value => window.playLiveMoves?.(value), count);
}

/** Plays one move and waits until it is recorded as `moveNumber`. */
export async function recordMove(page: Page, moveNumber: number) {
  await playMoves(page, 1);
  await waitForText(page, `Move ${moveNumber}`);
}
