import { expect, test } from '@playwright/test';
import {
  openLiveSetup,
  playMoves,
  recordMove,
  startRecording,
} from '../support/live';
import {
  getCenter,
  getPoint,
  pressButton,
  tapPoints,
  waitForLayout,
  waitForText,
} from '../support/preview';

const DOUBLE_TAP_INTERVAL_MS = 120;

test('a game that the camera plays by itself is recorded without a tap', async ({
  page,
}) => {
  await startRecording(page, { liveGame: 'even9', livePace: 'steady' });
  await waitForText(page, 'Hand over board');
  await waitForText(page, 'Move 3');

  await expect(getPoint(page, 'F5')).toHaveAccessibleName(/black/);
  await expect(getPoint(page, 'D5')).toHaveAccessibleName(/white/);
  await expect(getPoint(page, 'E7')).toHaveAccessibleName(/black/);
});

test('a reload loses neither a move nor a proposal', async ({ page }) => {
  await startRecording(page, { liveGame: 'even9' });
  await recordMove(page, 1);
  await playMoves(page, 2);
  await waitForText(page, 'Two new stones appeared');

  await page.reload();
  await pressButton(page, /Resume$/);
  await pressButton(page, 'Yes, add both');
  await recordMove(page, 4);

  await expect(getPoint(page, 'E3')).toHaveAccessibleName(/white.*last move/);
});

test('handicap stones are read wherever they stand and White plays first', async ({
  page,
}) => {
  await openLiveSetup(page, { liveGame: 'handicap' });
  await waitForText(page, /^3 handicap stones/);
  await pressButton(page, 'Start');
  await recordMove(page, 1);

  await expect(getPoint(page, 'D13')).toHaveAccessibleName(/black/);
  await expect(getPoint(page, 'C4')).toHaveAccessibleName(/white.*last move/);
});

test('a move of the finished game is relocated with a tap', async ({
  page,
}) => {
  await startRecording(page, { liveGame: 'even9' });
  await recordMove(page, 1);
  await pressButton(page, 'Finish');
  await pressButton(page, 'Fix this move');
  await waitForText(page, 'Black F5');

  await tapPoints(page, ['C3']);
  await waitForText(page, 'Black C3');
  await pressButton(page, 'Save');

  await waitForText(page, 'Moves saved');
  await expect(getPoint(page, 'C3')).toHaveAccessibleName(/black/);
});

test('a double tap on Finish leaves the sheet about the proposal open', async ({
  page,
}) => {
  // Without its fade, a closed sheet is gone at once.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  await startRecording(page, { liveGame: 'even9' });
  await playMoves(page, 2);
  await waitForText(page, 'Two new stones appeared');
  const { x, y } = await getCenter(
    page.getByRole('button', { name: 'Finish' }),
  );
  const acceptButton = page.getByRole('button', { name: 'Accept and finish' });

  // A paused clock keeps the interval exact on a slow machine.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.mouse.click(x, y);
  await acceptButton.waitFor();
  await page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);
  await page.mouse.click(x, y);
  await page.clock.resume();
  await waitForLayout(page);

  await expect(acceptButton).toBeVisible();
});
