import type { Page } from '@playwright/test';
import {
  openLiveSetup,
  playMoves,
  pressStart,
  recordMove,
  startRecording,
} from '../support/live';
import {
  pressButton,
  selectOption,
  setControls,
  waitForText,
  type Controls,
} from '../support/preview';
import { captureState } from '../support/screenshots';

async function enterPlayers(page: Page) {
  await pressButton(page, /^Players/);
  await page.getByLabel('Black name').fill('Mina');
  await page.getByLabel('Black rank').fill('3k');
  await page.getByLabel('White name').fill('Tomas');
  await page.getByLabel('White rank').fill('2k');
}

async function startMiddleGame(page: Page) {
  await startRecording(page, { liveGame: 'inProgress' });
}

async function reachTwoStones(page: Page) {
  await startMiddleGame(page);
  await playMoves(page, 2);
  await waitForText(page, 'Two new stones appeared');
}

function captureSetup(name: string, controls: Controls, text: string | RegExp) {
  captureState(`live-setup-${name}`, async page => {
    await openLiveSetup(page, controls);
    await waitForText(page, text);
  });
}

function captureRecording(
  name: string,
  controls: Controls,
  text: string | RegExp,
  moveCount = 0,
) {
  captureState(`live-${name}`, async page => {
    await startMiddleGame(page);
    await setControls(page, controls);
    await playMoves(page, moveCount);
    await waitForText(page, text);
  });
}

captureState(
  'live-setup',
  async page => {
    await openLiveSetup(page);
    await enterPlayers(page);
    await pressButton(page, 'Save');
    await waitForText(page, 'Board found');
  },
  { isMainScreen: true },
);

captureState('live-setup-players', async page => {
  await openLiveSetup(page);
  await enterPlayers(page);
});

captureSetup('handicap', { liveGame: 'handicap' }, /^3 handicap stones/);
captureSetup('in-progress', { liveGame: 'inProgress' }, /^Recording starts/);
captureSetup('no-board', { liveView: 'noBoard' }, 'No board in view');
captureSetup('denied', { camera: 'denied' }, 'Open settings');
captureSetup('camera-error', { camera: 'cameraError' }, /^The camera is not/);

captureState('live-setup-other-size', async page => {
  await openLiveSetup(page, { liveGame: 'even9' });
  await waitForText(page, 'Board found');
  await selectOption(page, '19×19');
});

captureState('live-setup-corners', async page => {
  await openLiveSetup(page, { liveView: 'noBoard' });
  await waitForText(page, 'No board in view');
  await setControls(page, { liveView: 'game' });
  await pressButton(page, 'Place corners');
  await waitForText(page, 'Starting position');
});

captureState(
  'live-watching',
  async page => {
    await openLiveSetup(page, { liveGame: 'inProgress' });
    await enterPlayers(page);
    await pressButton(page, 'Save');
    await waitForText(page, 'Board found');
    await pressStart(page);
    await recordMove(page, 1);
  },
  { isMainScreen: true },
);

captureState('live-unclear', reachTwoStones, { isMainScreen: true });

captureRecording('hand', { liveView: 'hand' }, 'Hand over board');
captureRecording(
  'offered-pass',
  { liveView: 'sameColorTwice' },
  'Add the pass',
);
captureRecording('long-proposal', {}, 'Add 5 moves', 5);
captureRecording(
  'stone-missing',
  { liveView: 'missingStone' },
  'Unclear — check board',
);
captureRecording('rearranged', { liveView: 'clearedBoard' }, /rearranged$/);
captureRecording('board-lost', { liveView: 'noBoard' }, /out of view$/);
captureRecording('black-picture', { liveView: 'blackPicture' }, 'No picture');
captureRecording('camera-error', { camera: 'cameraError' }, 'No picture');
captureRecording('no-photos', { disk: 'fullForPhotos' }, 'Move 1', 1);
captureRecording('disk-full', { disk: 'full' }, 'Move 1', 1);

captureState('live-takeback', async page => {
  await startMiddleGame(page);
  await recordMove(page, 1);
  await playMoves(page, -1);
  await waitForText(page, 'Was a move taken back?');
});

captureState('live-paused', async page => {
  await startMiddleGame(page);
  await recordMove(page, 1);
  await pressButton(page, 'Pause');
});

captureState('live-correct', async page => {
  await reachTwoStones(page);
  await pressButton(page, 'Correct');
  await waitForText(page, 'Correct the board');
});

captureState('live-finish', async page => {
  await reachTwoStones(page);
  await pressButton(page, 'Finish');
});

captureState('live-leave', async page => {
  await startMiddleGame(page);
  await pressButton(page, 'Back');
});

captureState('live-resume-failed', async page => {
  await startMiddleGame(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Leave');
  await setControls(page, { reads: 'failAll' });
  await pressButton(page, /Resume$/);
  await page.getByRole('button', { name: 'Try again' }).waitFor();
});

captureState('library-resume', async page => {
  await startMiddleGame(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Leave');
});
