import type { Page } from '@playwright/test';
import { playMoves, startRecording, waitForText } from '../support/live';
import { getCenter, getPoint, openPreview, pressButton } from '../support/preview';
import { captureState } from '../support/screenshots';

async function openSampleMove(page: Page) {
  await openPreview(page, { library: 'sample' });
  await pressButton(page, /^Mina vs Tomas/);
  await pressButton(page, 'Fix this move');
  await waitForText(page, 'Fix a move');
  await pressButton(page, 'Previous move');
  await pressButton(page, 'Previous move');
}

captureState('fix-move', async page => {
  await startRecording(page, { liveGame: 'inProgress' });
  await playMoves(page, 4);
  await pressButton(page, 'Add 4 moves');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Fix this move');
  await waitForText(page, 'Fix a move');
}, { isMainScreen: true });

captureState('fix-move-conflict', async page => {
  await openSampleMove(page);
  const { x, y } = await getCenter(getPoint(page, 'L9'));
  await page.mouse.click(x, y);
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
