import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseBoard } from '../../../src/go/board';
import { getSetupBoard } from '../../../src/go/replay';
import {
  createGrid,
  createRecognition,
  createScriptedServices,
  NINE_STONES,
  openCapture,
  takePhoto,
} from '../../support/capture';
import { deferNextWrite } from '../../support/deferWrite';
import {
  loadSavedRecord,
  loadStoredRecords,
  pressButton,
  pressInDialog,
  tapPoint,
} from '../../support/renderApp';

jest.useFakeTimers();

async function saveAndLoadRecords(services) {
  await pressButton('Save');
  await screen.findByLabelText('Export');
  return loadStoredRecords(services);
}

describe('a full board', () => {
  test('stores the stones, the side to move, the grid and the photo', async () => {
    const services = await takePhoto();
    await pressButton('White');

    const [record] = await saveAndLoadRecords(services);

    expect(getSetupBoard(record)).toEqual(NINE_STONES);
    expect(record).toMatchObject({
      type: 'position',
      toMove: 'W',
      grid: createGrid(NINE_STONES),
    });
    expect([...services.fileSystem.files.keys()]).toEqual([record.photoUri]);
  });

  test('removes the temporary photo after the save', async () => {
    const services = await takePhoto();
    expect(services.removedUris).toEqual([]);

    await saveAndLoadRecords(services);

    expect(services.removedUris).toEqual([
      ...services.fileSystem.files.values(),
    ]);
  });

  test('Back from the saved record leads to the Library', async () => {
    await saveAndLoadRecords(await takePhoto());

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Kifulight' })).toBeVisible();
  });

  test('a double tap stores one record', async () => {
    const services = await takePhoto();
    const saveButton = screen.getByLabelText('Save');

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByLabelText('Export');
    expect(await loadStoredRecords(services)).toHaveLength(1);
  });

  test.each(['copyToDocuments', 'setMany'])(
    'a failure of %s keeps the draft for another attempt',
    async failingOperation => {
      const services = await takePhoto();
      await tapPoint('A1');
      services.failWrites(operation => operation === failingOperation);

      await pressButton('Save');
      await screen.findByText(/Your phone is full/);
      services.failWrites(null);
      const records = await saveAndLoadRecords(services);

      expect(records).toHaveLength(1);
      expect(records[0].setupBlack).toContainEqual({ x: 0, y: 8 });
    },
  );

  test('a successful retry hides the error of the failed save', async () => {
    const services = await takePhoto();
    services.failWrites(operation => operation === 'setMany');
    await pressButton('Save');
    await screen.findByText(/Your phone is full/);
    services.failWrites(null);

    await saveAndLoadRecords(services);

    expect(screen.queryByText(/Your phone is full/)).toBeNull();
  });

  test('a group without liberties warns and still saves', async () => {
    const services = await takePhoto();
    for (const coordinate of ['A1', 'A1', 'A2', 'B1']) {
      await tapPoint(coordinate);
    }
    expect(screen.getByText('A group has no liberties')).toBeVisible();

    await pressButton('Save');
    await pressInDialog('Save anyway');

    const record = await loadSavedRecord(services);
    expect(record.setupWhite).toContainEqual({ x: 0, y: 8 });
  });

  test('leaving an unsaved photo asks first', async () => {
    const services = await takePhoto();

    await pressButton('Back');
    expect(services.removedUris).toEqual([]);
    await pressInDialog('Discard');

    expect(screen.getByLabelText('Take photo')).toBeVisible();
    expect(services.removedUris).toHaveLength(1);
  });

  test('a save that ends after the user has left does not navigate', async () => {
    const services = await takePhoto();
    const finishWrite = deferNextWrite(services);
    await pressButton('Save');
    await pressButton('Back');
    await pressInDialog('Discard');

    await finishWrite();

    expect(await loadStoredRecords(services)).toHaveLength(1);
    expect(screen.getByLabelText('Take photo')).toBeVisible();
  });

  test('a position entered by hand has no photo', async () => {
    const services = await openCapture();
    await pressButton('9×9');
    await pressButton('Enter a position by hand');
    await tapPoint('E5');

    expect(await saveAndLoadRecords(services)).toMatchObject([
      { photoUri: null, grid: null, setupBlack: [{ x: 4, y: 4 }] },
    ]);
  });
});

describe('a problem', () => {
  const problem = parseBoard(`
    . . .
    . X O
  `);
  const takeProblemPhoto = () =>
    takePhoto(
      createScriptedServices(createRecognition(problem, { corner: 'br' })),
      'Corner',
    );

  test('stores 19×19 coordinates inside its region', async () => {
    expect(await saveAndLoadRecords(await takeProblemPhoto())).toMatchObject([
      {
        boardSize: null,
        region: { cols: 3, rows: 2, corner: 'br' },
        setupBlack: [{ x: 17, y: 18 }],
      },
    ]);
  });

  test('stores a changed corner', async () => {
    const services = await takeProblemPhoto();

    await pressButton(/Change$/);
    await pressButton('Top left');
    await pressButton('Done');

    expect(await saveAndLoadRecords(services)).toMatchObject([
      { region: { corner: 'tl' }, setupBlack: [{ x: 1, y: 1 }] },
    ]);
  });

  test('reads an added column from the photo', async () => {
    const { readRequests } = await takeProblemPhoto();

    await pressButton(/Change$/);
    await pressButton('Increase Columns');

    expect(readRequests).toMatchObject([
      { name: 'readDiagram', grid: { columnCount: 4, rowCount: 2 } },
    ]);
  });

  test('Save and next remembers the mode and the side to move', async () => {
    const services = await takeProblemPhoto();
    await pressButton('White to play');

    await pressButton('Save and next');
    await pressButton('Take photo');
    await screen.findByText('Check the problem');

    expect(await saveAndLoadRecords(services)).toMatchObject([
      { toMove: 'W' },
      { toMove: 'W' },
    ]);
  });
});
