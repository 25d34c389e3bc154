import type { Page } from '@playwright/test';
import { getHandle, openCamera, photographScene } from '../support/capture';
import {
  openRecord,
  SAMPLE_GAME_TITLE,
  SAMPLE_POSITION_TITLE,
} from '../support/navigation';
import {
  dragBy,
  pressButton,
  setControls,
  startDrag,
  tapPoints,
} from '../support/preview';
import { captureState } from '../support/screenshots';

const reviewBoard = (page: Page) =>
  photographScene(page, { scene: 'board19' }, '19×19');
const reviewProblem = (page: Page) =>
  photographScene(page, { scene: 'problem' }, 'Corner');
const reviewEmptyTable = (page: Page) =>
  photographScene(page, { scene: 'noBoard' }, '19×19');

/** A misplaced corner makes the reading uncertain. */
async function flagPoints(page: Page) {
  await reviewBoard(page);
  await dragBy(getHandle(page, 'Top-left'), 14, 12);
  await page.getByText(/needs? a look/).waitFor();
}

async function enterCapturedStone(page: Page) {
  await openCamera(page);
  await pressButton(page, 'Enter a position by hand');
  await tapPoints(page, ['A19', 'A19', 'B19', 'A18']);
}

async function openSolution(page: Page) {
  await openRecord(page, /Problem · /);
  await pressButton(page, 'Solution');
}

captureState('review', reviewBoard, { isMainScreen: true });

captureState('review-problem', reviewProblem, { isMainScreen: true });

captureState('review-flagged', flagPoints, { isMainScreen: true });

captureState(
  'review-point-sheet',
  async page => {
    await flagPoints(page);
    await pressButton(page, /a look, Check$/);
  },
  { isMainScreen: true },
);

captureState('review-magnifier', async page => {
  await reviewBoard(page);
  await startDrag(getHandle(page, 'Bottom-left'), 2, -2);
});

captureState(
  'review-enlarged-photo',
  async page => {
    await reviewBoard(page);
    await pressButton(page, 'Enlarge the photo');
  },
  { isMainScreen: true },
);

captureState('review-region-sheet', async page => {
  await reviewProblem(page);
  await pressButton(page, 'Rotate');
  await pressButton(page, /Change$/);
});

captureState('review-size-suggestion', page =>
  photographScene(page, { scene: 'board13' }, '19×19'),
);

captureState('review-no-board', reviewEmptyTable);

captureState('review-manual-corners', async page => {
  await reviewEmptyTable(page);
  await pressButton(page, 'Place the corners by hand');
});

captureState('review-by-hand', enterCapturedStone);

captureState('review-no-liberties', async page => {
  await enterCapturedStone(page);
  await pressButton(page, 'Save');
});

captureState('review-save-failed', async page => {
  await reviewProblem(page);
  await setControls(page, { disk: 'full' });
  await pressButton(page, 'Save');
  await page.getByRole('alert').waitFor();
});

captureState('review-edit-position', async page => {
  await openRecord(page, SAMPLE_POSITION_TITLE);
  await pressButton(page, 'Edit position');
  await getHandle(page, 'Top-left').waitFor();
});

captureState('solution-empty', openSolution);

captureState(
  'solution',
  async page => {
    await openSolution(page);
    await tapPoints(page, ['C18', 'C19', 'E19']);
  },
  { isMainScreen: true },
);

captureState('solution-illegal-move', async page => {
  await openSolution(page);
  await tapPoints(page, ['A18']);
});

captureState(
  'review-starting-stones',
  async page => {
    await openRecord(page, SAMPLE_GAME_TITLE);
    await pressButton(page, 'First move');
    await pressButton(page, 'Edit the starting stones');
    await page.getByRole('heading', { name: 'Starting stones' }).waitFor();
    await tapPoints(page, ['K10', 'Q16']);
  },
  { isMainScreen: true },
);
