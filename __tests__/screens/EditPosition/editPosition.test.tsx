import { screen } from '@testing-library/react-native';
import { buildRecord, getPositionFields } from '../../../dev/samples/records';
import { createEmptyBoard } from '../../../src/go/board';
import { createMove } from '../../../src/go/moveEditing';
import {
  createGrid,
  createScriptedServices,
  moveHandle,
  NINE_STONES,
  takePhoto,
} from '../../support/capture';
import {
  loadSavedRecord,
  openRecord,
  pressButton,
  pressInDialog,
  tapPoint,
} from '../../support/renderApp';
import { openScoring } from '../../support/scoring';

jest.useFakeTimers();

const SOLVED_PROBLEM = buildRecord({
  type: 'problem',
  boardSize: null,
  region: { cols: 4, rows: 3, corner: 'tl' },
  moves: [
    createMove({
      color: 'B',
      point: { x: 1, y: 0 },
      timestamp: '2027-01-10T10:00:00.000Z',
    }),
  ],
});

async function openEditor(record) {
  const services = await openRecord(record, {
    services: createScriptedServices(),
  });
  await pressButton('Edit position');
  await screen.findByLabelText('Rotate');
  return services;
}

test('updates the stones and keeps the game information', async () => {
  const services = await openEditor(
    buildRecord({ boardSize: 9, info: { comment: 'Ladder' } }),
  );

  await tapPoint('A9');
  await pressButton('Save');

  expect(await loadSavedRecord(services)).toMatchObject({
    setupBlack: [{ x: 0, y: 0 }],
    info: { comment: 'Ladder' },
  });
});

test('reads the stored photo again under a moved handle', async () => {
  const services = await takePhoto();
  await pressButton('Save');
  await pressButton('Edit position');

  await moveHandle();
  await services.readRequests[0].resolveReading(createEmptyBoard(9));
  await pressButton('Save');

  const record = await loadSavedRecord(services);
  expect(record.setupBlack).toEqual([]);
  expect(record.grid).toEqual(services.readRequests[0].grid);
});

test('edits a record whose photo file is missing', async () => {
  const services = await openEditor(
    buildRecord({
      ...getPositionFields(NINE_STONES),
      photoUri: 'photos/missing.jpg',
      grid: createGrid(NINE_STONES),
    }),
  );
  expect(screen.getByText(/The photo can’t be opened/)).toBeVisible();

  await pressButton(/Change$/);
  await pressButton('13×13');
  await pressButton('Done');
  await pressButton('Save');

  expect((await loadSavedRecord(services)).boardSize).toBe(13);
});

test('leaving after an edit asks first', async () => {
  const services = await openEditor(buildRecord({ boardSize: 9 }));
  await tapPoint('A9');

  await pressButton('Back');
  await pressInDialog('Discard');

  expect((await loadSavedRecord(services)).setupBlack).toEqual([]);
});

test('rotates the solution with the problem', async () => {
  const services = await openEditor(SOLVED_PROBLEM);

  await pressButton('Rotate');
  await pressButton('Save');

  expect((await loadSavedRecord(services)).moves).toMatchObject([
    { color: 'B', point: { x: 18, y: 1 } },
  ]);
});

test('asks before removing a solution that no longer fits', async () => {
  const services = await openEditor(SOLVED_PROBLEM);
  await tapPoint('B19');

  await pressButton('Save');
  expect(screen.getByText(/solution no longer fits/)).toBeVisible();
  await pressInDialog('Save anyway');

  expect((await loadSavedRecord(services)).moves).toEqual([]);
});

test('asks before removing a saved score', async () => {
  await openScoring();
  await screen.findByText('W+5.5');
  await pressButton('Save result');
  await pressButton('Edit position');
  await screen.findByLabelText('Rotate');
  await tapPoint('A9');

  await pressButton('Save');

  expect(screen.getByText(/saved score belongs to the old/)).toBeVisible();
});
