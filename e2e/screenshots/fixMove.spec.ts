import type { Page } from '@playwright/test';
import { playMoves, startRecording } from '../support/live';
import { openRecord, SAMPLE_GAME_TITLE } from '../support/navigation';
import { pressButton, tapPoints, waitForText } from '../support/preview';
import { captureState } from '../support/screenshots';

async function openSampleMove(page: Page) {
  await openRecord(page, SAMPLE_GAME_TITLE);
  await pressButton(page, 'Fix this move');
  await waitForText(page, 'Fix a move');
  await pressButton(page, 'Previous move');
  await pressButton(page, 'Previous move');
}

captureState(
  'fix-move',
  async page => {
    await startRecording(page, { liveGame: 'inProgress' });
    await playMoves(page, 4);
    await pressButton(page, 'Add 4 moves');
    await pressButton(page, 'Finish');
    await pressButton(page, 'Fix this move');
    await waitForText(page, 'Fix a move');
  },
  { isMainScreen: true },
);

captureState('fix-move-conflict', async page => {
  await openSampleMove(page);
  await tapPoints(page, ['L9']);
  await waitForText(page, 'Swap them');
});

captureState('fix-move-insert-choice', async page => {
  await openSampleMove(page);
  await pressButton(page, 'Insert');
});

captureState('fix-move-insert', async page => {
  await openSampleMove(page);
  await pressButton(page, 'Insert');
  await pressButton(page, /^After move/);
});

captureState('fix-move-swap', async page => {
  await openSampleMove(page);
  await pressButton(page, 'Swap');
});

captureState('fix-move-repeated-turn', async page => {
  await openSampleMove(page);
  await pressButton(page, 'Delete');
});
