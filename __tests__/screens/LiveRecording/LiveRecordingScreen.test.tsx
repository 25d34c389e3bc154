import { screen } from '@testing-library/react-native';
import { applyChanges } from '../../../src/go/board';
import { formatMoves } from '../../go/notation';
import {
  openCorrection,
  showFrame,
  startLiveRecording,
} from '../../support/live';
import { playBoard } from '../../support/liveServices';
import {
  loadOnlyRecord,
  pressButton,
  pressInDialog,
  tapPoint,
} from '../../support/renderApp';
import { advanceTime } from '../../support/timers';

jest.useFakeTimers();

/** Starts a recording and shows the position after each of `moveLists` until it is confirmed. */
async function recordPositions(...moveLists) {
  const services = await startLiveRecording();
  for (const moveList of moveLists) {
    await showFrame(services, playBoard(moveList));
  }
  return services;
}

async function getStoredMoves(services) {
  await advanceTime(500);
  return formatMoves((await loadOnlyRecord(services)).moves);
}

describe('proposals', () => {
  test('two quick moves are added with one tap', async () => {
    const services = await recordPositions('E5 C3');
    expect(screen.getByText('Was it Black E5, then White C3?')).toBeVisible();
    await pressButton('Yes, add both');
    expect(await getStoredMoves(services)).toBe('B E5, W C3');
    expect(screen.getByText('Watching')).toBeVisible();
  });

  test('a long proposal names its first and last move', async () => {
    await recordPositions('E5 C3', 'E5 C3 G7', 'E5 C3 G7 C7', 'E5 C3 G7 C7 G3');
    expect(screen.getByText(/^From Black E5 to Black G3/)).toBeVisible();
    expect(screen.getByLabelText('Add 5 moves')).toBeVisible();
  });

  test('the wrong color offers a pass', async () => {
    const services = await recordPositions('E5');
    await showFrame(
      services,
      applyChanges(playBoard('E5'), [{ point: { x: 2, y: 2 }, state: 'B' }]),
    );
    expect(screen.getByText('Did White pass before Black C7?')).toBeVisible();
    await pressButton('Add the pass');
    expect(await getStoredMoves(services)).toBe('B E5, W pass, B C7');
  });

  test('a takeback removes the move', async () => {
    const services = await recordPositions('E5', 'E5 C3', 'E5');
    await pressButton('Yes, take back');
    expect(await getStoredMoves(services)).toBe('B E5');
  });
});

describe('controls', () => {
  test('an undone move stays undone while its stone is on the board', async () => {
    const services = await recordPositions('E5', 'E5 C3');
    await pressButton('Undo last move');
    await advanceTime();
    expect(await getStoredMoves(services)).toBe('B E5');
  });

  test('a move played during a pause is recorded after it', async () => {
    const services = await recordPositions();
    await pressButton('Pause');
    await showFrame(services, playBoard('E5'));
    expect(screen.getByText('Move 0')).toBeVisible();

    await pressButton('Resume');
    expect(await screen.findByText('Move 1')).toBeVisible();
  });

  test('Correct relocates a misread move', async () => {
    const services = await recordPositions('E5', 'E5 C3');
    await openCorrection();
    for (const coordinate of ['C3', 'C4', 'C4']) {
      await tapPoint(coordinate);
    }
    await pressButton('Continue');
    expect(await getStoredMoves(services)).toBe('B E5, W C4');
  });

  test('Correct flags the point of an undone stone and leaves it empty', async () => {
    await recordPositions('E5', 'E5 C3');
    await pressButton('Undo last move');
    await advanceTime();

    await openCorrection();

    expect(screen.getByLabelText('C3, empty, needs a look')).toBeVisible();
  });

  test('leaving an edited correction asks first and changes nothing', async () => {
    const services = await recordPositions('E5');
    await openCorrection();
    await tapPoint('C3');
    await pressButton('Back');
    await pressInDialog('Discard');
    await screen.findByText('Watching');
    expect(await getStoredMoves(services)).toBe('B E5');
  });

  test('Correct removes its temporary photo', async () => {
    const services = await recordPositions();
    const encodeJpeg = jest.spyOn(services.imageCodec, 'encodeJpeg');
    const removeFile = jest.spyOn(services.fileSystem, 'removeTemporaryFile');
    await openCorrection();
    await pressButton('Continue');
    expect(removeFile).toHaveBeenCalledWith(
      await encodeJpeg.mock.results[0].value,
    );
  });
});

describe('finishing', () => {
  test('releases the camera and the wake lock', async () => {
    const services = await recordPositions('E5');
    expect(services.keepAwake.isActive()).toBe(true);
    await pressButton('Finish');
    await screen.findByLabelText('Edit Info');
    expect(services.camera.store.getState().activeViewCount).toBe(0);
    expect(services.keepAwake.isActive()).toBe(false);
  });

  test('opens the record above a Library without Resume', async () => {
    await recordPositions('E5');
    await pressButton('Finish');
    await screen.findByLabelText('Edit Info');

    await pressButton('Back');
    expect(await screen.findByLabelText('New Capture')).toBeVisible();
    expect(screen.queryByLabelText(/Resume$/)).toBeNull();
  });

  test.each([
    ['Accept and finish', 'B E5, W C3, B G7'],
    ['Discard and finish at move 1', 'B E5'],
  ])('asks about a proposal: %s', async (answer, expectedMoves) => {
    const services = await recordPositions('E5', 'E5 C3 G7');
    await pressButton('Finish');
    await pressButton(answer);
    await screen.findByLabelText('Edit Info');
    expect(await getStoredMoves(services)).toBe(expectedMoves);
  });
});
