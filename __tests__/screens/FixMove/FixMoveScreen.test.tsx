import { screen } from '@testing-library/react-native';
import { parseMoves } from '../../../dev/samples/games';
import { buildRecord } from '../../../dev/samples/records';
import { formatMoves } from '../../go/notation';
import {
  loadOnlyRecord,
  openRecord,
  pressButton,
  pressInDialog,
  tapPoint,
} from '../../support/renderApp';

jest.useFakeTimers();

/** White's second move captures A1. */
const MOVES = parseMoves(9, 'A1 B1 E5 A2 G7');

async function openMove(moveNumber, { moves = MOVES, capturesWhite = 1 } = {}) {
  const info = { capturesWhite };
  const services = await openRecord(
    buildRecord({ type: 'game', boardSize: 9, moves, info }),
  );
  await pressButton('Fix this move');
  await screen.findByText('Fix a move');
  for (let number = moves.length; number > moveNumber; number--) {
    await pressButton('Previous move');
  }
  return services;
}

async function saveRecord(services) {
  await pressButton('Save');
  await screen.findByText('Moves saved');
  return loadOnlyRecord(services);
}

async function saveAndFormatMoves(services) {
  return formatMoves((await saveRecord(services)).moves);
}

async function insertBeforeMove3() {
  const services = await openMove(3);
  await pressButton('Insert');
  await pressButton('Before move 3');
  await tapPoint('C7');
  return services;
}

test('relocates a move and keeps the later ones', async () => {
  const services = await openMove(3);
  await tapPoint('E6');
  expect(await saveAndFormatMoves(services)).toBe(
    'B A1, W B1, B E6, W A2, B G7',
  );
});

test('turns a move into a pass', async () => {
  const services = await openMove(3);
  await pressButton('Pass');
  expect(await saveAndFormatMoves(services)).toBe(
    'B A1, W B1, B pass, W A2, B G7',
  );
});

test('warns when an insertion makes one color play twice', async () => {
  await insertBeforeMove3();
  expect(
    screen.getByText('Black plays twice in a row, at moves 3 and 4.'),
  ).toBeVisible();
});

test('inserts a missing pair of moves with alternating colors', async () => {
  const services = await insertBeforeMove3();
  await pressButton('Insert');
  await pressButton('After move 3');
  await pressButton('Pass');
  expect(await saveAndFormatMoves(services)).toBe(
    'B A1, W B1, B C7, W pass, B E5, W A2, B G7',
  );
});

test('swaps with the previous move of the same color', async () => {
  const services = await openMove(5);
  await pressButton('Swap');
  await pressButton('Move 3, Black E5');
  expect(await saveAndFormatMoves(services)).toBe(
    'B A1, W B1, B G7, W A2, B E5',
  );
});

test('deleting a capture lowers the count and keeps a manual adjustment', async () => {
  const services = await openMove(4, { capturesWhite: 3 });
  await pressButton('Delete');
  expect((await saveRecord(services)).info.capturesWhite).toBe(2);
});

test('a game whose only move was deleted accepts a new one', async () => {
  const services = await openMove(1, {
    moves: MOVES.slice(0, 1),
    capturesWhite: 0,
  });
  await pressButton('Delete');
  await pressButton('Insert');
  await pressButton('White');
  await tapPoint('D4');
  const record = await saveRecord(services);
  expect([formatMoves(record.moves), record.toMove]).toEqual(['W D4', 'W']);
});

test('confirms a guessed order', async () => {
  const moves = MOVES.map(move => ({
    ...move,
    isOrderGuessed: move.index > 2,
  }));
  const services = await openMove(5, { moves });
  await pressButton(/It’s right$/);
  const record = await saveRecord(services);
  expect(record.moves.filter(move => move.isOrderGuessed)).toEqual([moves[3]]);
});

test('refuses an occupied point', async () => {
  await openMove(5);
  await tapPoint('E5');
  expect(screen.getByText(/^A stone is already there/)).toBeVisible();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('names a conflicting later move and offers to swap with it', async () => {
  const services = await openMove(3);
  await tapPoint('G7');
  await pressButton(
    /move 5, Black G7, would land on another stone.*Swap them$/,
  );
  expect(await saveAndFormatMoves(services)).toBe(
    'B A1, W B1, B G7, W A2, B E5',
  );
});

test('a conflict after a deletion names the move by its current number', async () => {
  await openMove(4, { moves: parseMoves(9, 'A1 B1 E5 A2 G7 A1') });
  await pressButton('Delete');
  expect(screen.getByText(/move 6, White A1, would land/)).toBeVisible();
});

test('Undo restores the move', async () => {
  await openMove(3);
  await pressButton('Delete');
  await pressButton('Undo');
  expect(screen.getByText('Black E5')).toBeVisible();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('a failed save keeps the edit', async () => {
  const services = await openMove(5);
  await pressButton('Delete');
  services.failWrites(() => true);
  await pressButton('Save');
  await screen.findByText(/^Your phone is full/);

  services.failWrites(null);
  expect((await saveRecord(services)).moves).toHaveLength(4);
});

test('leaving an edit asks first and stores nothing', async () => {
  const services = await openMove(5);
  await pressButton('Delete');
  await pressButton('Back');
  await pressInDialog('Discard');
  await screen.findByLabelText('Edit Info');
  expect((await loadOnlyRecord(services)).moves).toEqual(MOVES);
});
