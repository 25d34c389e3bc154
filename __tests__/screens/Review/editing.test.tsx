import { screen } from '@testing-library/react-native';
import { createEmptyBoard } from '../../../src/go/board';
import { ServiceError } from '../../../src/services/ServiceError';
import {
  createGrid,
  createRecognition,
  createScriptedServices,
  moveHandle,
  NINE_STONES,
  takePhoto,
} from '../../support/capture';
import { pressButton, tapPoint } from '../../support/renderApp';

jest.useFakeTimers();

const EMPTY_BOARD = createEmptyBoard(9);

function takeUncertainPhoto() {
  const uncertainPoints = [
    { x: 0, y: 0 },
    { x: 2, y: 2 },
  ];
  return takePhoto(
    createScriptedServices(createRecognition(NINE_STONES, { uncertainPoints })),
  );
}

describe('points', () => {
  test('a tap cycles empty, black, white and empty', async () => {
    await takePhoto();

    for (const expectedState of ['black', 'white', 'empty']) {
      await tapPoint('A1');
      expect(screen.getByLabelText(`A1, ${expectedState}`)).toBeVisible();
    }
  });

  test('Undo reverts the last edit only', async () => {
    await takePhoto();
    await tapPoint('A1');
    await tapPoint('A1');

    await pressButton('Undo');

    expect(screen.getByLabelText('A1, black')).toBeVisible();
  });

  test('Rotate turns the board clockwise', async () => {
    await takePhoto();

    await pressButton('Rotate');

    expect(screen.getByLabelText('G7, black')).toBeVisible();
    expect(screen.getByLabelText('C3, white')).toBeVisible();
  });

  test('uncertain points are flagged', async () => {
    await takeUncertainPhoto();

    expect(screen.getByText('2 points need a look')).toBeVisible();
    expect(screen.getByLabelText('C7, black, needs a look')).toBeVisible();
  });

  test('the sheet steps through the flagged points', async () => {
    await takeUncertainPhoto();

    await pressButton(/Check$/);
    expect(screen.getByText('What is on A9?')).toBeVisible();
    await pressButton('Empty');
    expect(screen.getByText('What is on C7?')).toBeVisible();
    await pressButton('Empty');

    expect(screen.getByLabelText('C7, empty')).toBeVisible();
    expect(screen.queryByText(/a look|What is on/)).toBeNull();
  });
});

describe('handles', () => {
  test('a moved handle reads the stones again', async () => {
    const { readRequests } = await takePhoto();

    await moveHandle();
    expect(screen.getByLabelText('Save')).toBeDisabled();
    await readRequests[0].resolveReading(EMPTY_BOARD);

    expect(screen.getByLabelText('C7, empty')).toBeVisible();
    expect(screen.getByLabelText('Save')).toBeEnabled();
  });

  test('a stale reading is ignored', async () => {
    const { readRequests } = await takePhoto();
    await moveHandle();
    await moveHandle();

    await readRequests[0].resolveReading(EMPTY_BOARD);

    expect(screen.getByLabelText('C7, black')).toBeVisible();
  });

  test('only the newest grid is read after a stale reading', async () => {
    const { readRequests } = await takePhoto();
    await moveHandle();
    await moveHandle();
    await moveHandle();

    await readRequests[0].resolveReading(EMPTY_BOARD);

    const initialX = createGrid(NINE_STONES).corners[0].x;
    const offsets = readRequests.map(
      ({ grid }) => grid.corners[0].x - initialX,
    );
    expect(offsets).toHaveLength(2);
    expect(offsets[1] / offsets[0]).toBeCloseTo(3);
  });

  test('a reading that finishes after Undo is ignored', async () => {
    const { readRequests } = await takePhoto();
    await moveHandle();

    await pressButton('Undo');
    await readRequests[0].resolveReading(EMPTY_BOARD);

    expect(screen.getByLabelText('C7, black')).toBeVisible();
  });

  test('a failed reading keeps the stones and enables Save', async () => {
    const { readRequests } = await takePhoto();
    await moveHandle();

    await readRequests[0].rejectReading(
      new ServiceError('timeout', 'injected failure'),
    );

    expect(screen.getByLabelText('C7, black')).toBeVisible();
    expect(screen.getByLabelText('Save')).toBeEnabled();
  });
});

describe('a detected size that differs from the chosen one', () => {
  test('is suggested', async () => {
    await takePhoto(createScriptedServices(), '19×19');

    expect(screen.getByText('This looks like a 9×9 board')).toBeVisible();
    await pressButton('Use 9×9');

    expect(screen.getByLabelText(/^Go board, 9×9, 5 black/)).toBeVisible();
  });

  test('can be declined, which reads the chosen size', async () => {
    const { readRequests } = await takePhoto(createScriptedServices(), '13×13');

    await pressButton('Keep 13×13');

    expect(readRequests).toMatchObject([
      { name: 'readBoard', grid: { columnCount: 13, rowCount: 13 } },
    ]);
  });
});

describe('a photo without a board', () => {
  const takeEmptyPhoto = () =>
    takePhoto(createScriptedServices({ status: 'boardNotFound' }));

  test('Retake returns to the camera and removes the photo', async () => {
    const { removedUris } = await takeEmptyPhoto();
    expect(screen.getByText('No board found')).toBeVisible();

    await pressButton('Retake');

    expect(screen.getByLabelText('Take photo')).toBeEnabled();
    expect(removedUris).toHaveLength(1);
  });

  test('the corners can be positioned by hand', async () => {
    const { readRequests } = await takeEmptyPhoto();

    await pressButton('Place the corners by hand');
    await moveHandle();
    await readRequests[0].resolveReading(NINE_STONES);
    await pressButton('Done');

    expect(screen.getByLabelText(/^Go board, 9×9, 5 black/)).toBeVisible();
  });
});
