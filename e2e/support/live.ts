import type { Page } from '@playwright/test';
import {
  openPreview,
  pressButton,
  waitForText,
  type Controls,
} from './preview';

/** The players wait for `playMoves` unless `controls` set another pace. */
export async function openLiveSetup(page: Page, controls: Controls = {}) {
  await openPreview(page, {
    unlock: 'recording',
    livePace: 'manual',
    ...controls,
  });
  await pressButton(page, 'Live Record');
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

/** Plays `moveCount` moves between two frames; a negative count takes moves back. */
export async function playMoves(page: Page, moveCount: number) {
  await page.evaluate(value => window.playLiveMoves?.(value), moveCount);
}

/** Plays one move and waits until it is recorded as `moveNumber`. */
export async function recordMove(page: Page, moveNumber: number) {
  await playMoves(page, 1);
  await waitForText(page, `Move ${moveNumber}`);
}
