import { screen } from '@testing-library/react-native';
import { buildRecord, getPositionFields } from '../../../dev/samples/records';
import { parseBoard } from '../../../src/go/board';
import {
  loadSavedRecord,
  openRecord,
  pressButton,
  tapPoint,
} from '../../support/renderApp';

jest.useFakeTimers();

/** White can take a ko at C19. */
const KO_PROBLEM = buildRecord({
  ...getPositionFields(
    parseBoard(`
      O X . X .
      . O X . .
      . . . . .
    `),
  ),
  type: 'problem',
  boardSize: null,
  region: { cols: 5, rows: 3, corner: 'tl' },
  toMove: 'W',
});

async function enterLine(coordinates) {
  const services = await openRecord(KO_PROBLEM);
  await pressButton('Solution');
  await screen.findByLabelText('Clear');
  for (const coordinate of coordinates) {
    await tapPoint(coordinate);
  }
  return services;
}

async function saveMoves(services) {
  await pressButton('Save');
  return (await loadSavedRecord(services)).moves;
}

test('stores alternating moves with their captures', async () => {
  expect(await saveMoves(await enterLine(['C19', 'E17']))).toMatchObject([
    { index: 0, color: 'W', point: { x: 2, y: 0 }, captured: [{ x: 1, y: 0 }] },
    { index: 1, color: 'B', point: { x: 4, y: 2 }, captured: [] },
  ]);
});

test.each([
  [['A19'], 'There is already a stone on A19.'],
  [['C19', 'B19'], 'Ko: B19 can’t be retaken at once.'],
])(
  'explains the illegal last move of %j',
  async (coordinates, expectedMessage) => {
    await enterLine(coordinates);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(
      screen.queryByLabelText(new RegExp(`^Move ${coordinates.length},`)),
    ).toBeNull();
  },
);

test('Undo restores a captured stone', async () => {
  await enterLine(['C19']);

  await pressButton('Undo');

  expect(screen.getByLabelText('B19, black')).toBeVisible();
});

test('Clear removes a saved solution', async () => {
  const services = await enterLine(['C19', 'E17']);
  await saveMoves(services);
  await pressButton('Solution');

  await pressButton('Clear');

  expect(await saveMoves(services)).toEqual([]);
});

test('a failed save keeps the line', async () => {
  const services = await enterLine(['C19']);
  services.failWrites(() => true);

  await pressButton('Save');

  expect(await screen.findByText(/Your phone is full/)).toBeVisible();
  expect(screen.getByLabelText('Move 1, White C19')).toBeVisible();
});

test('leaving an unsaved line asks first', async () => {
  await enterLine(['C19']);

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});
