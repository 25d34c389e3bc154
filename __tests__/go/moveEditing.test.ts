import {
  createMove,
  deleteMove,
  insertMove,
  recomputeMoves,
  relocateMove,
  swapMoves,
} from '../../src/go/moveEditing';
import { EMPTY_BOARD, formatMoves, parsePoint } from './notation';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';

function createGame(text) {
  const moves = text.split(', ').map(entry =>
    createMove({
      color: entry[0],
      point: parsePoint(entry.slice(2)),
      timestamp: TIMESTAMP,
      isOrderGuessed: true,
    }),
  );
  const game = { setup: EMPTY_BOARD, moves };
  return { ...game, moves: recomputeMoves(game).moves };
}

const CAPTURE_GAME = createGame('B A2, W A1, B B1, W E5');

test('relocates a move and keeps the later ones', () => {
  const { moves } = relocateMove(CAPTURE_GAME, 1, parsePoint('C3'));

  expect(formatMoves(moves)).toBe('B A2, W C3, B B1, W E5');
  expect(moves[1].isOrderGuessed).toBe(false);
});

test('recomputes the captures of later moves', () => {
  expect(CAPTURE_GAME.moves[2].captured).toEqual([parsePoint('A1')]);
  expect(relocateMove(CAPTURE_GAME, 0, null).moves[2].captured).toEqual([]);
});

test('names the later move that an edit would make unplayable', () => {
  expect(relocateMove(CAPTURE_GAME, 0, parsePoint('E5'))).toEqual({
    status: 'conflict',
    moveIndex: 3,
    reason: 'occupied',
  });
});

test('inserts a move and renumbers the later ones', () => {
  const { moves } = insertMove(CAPTURE_GAME, 1, {
    color: 'W',
    point: parsePoint('G7'),
    timestamp: TIMESTAMP,
  });

  expect(formatMoves(moves)).toBe('B A2, W G7, W A1, B B1, W E5');
  expect(moves.map(move => move.index)).toEqual([0, 1, 2, 3, 4]);
});

test('deletes a move and transfers its corrections to the previous move', () => {
  const corrections = [{ point: parsePoint('J9'), state: 'B' }];
  const moves = CAPTURE_GAME.moves.map(move =>
    move.index === 3 ? { ...move, corrections } : move,
  );
  const result = deleteMove({ ...CAPTURE_GAME, moves }, 3);

  expect(formatMoves(result.moves)).toBe('B A2, W A1, B B1');
  expect(result.moves[2].corrections).toEqual(corrections);
});

test('swaps two moves and clears their guessed marks', () => {
  const { moves } = swapMoves(CAPTURE_GAME, 0, 2);

  expect(formatMoves(moves)).toBe('B B1, W A1, B A2, W E5');
  expect(moves.map(move => move.isOrderGuessed)).toEqual([
    false,
    true,
    false,
    true,
  ]);
});

test('refuses a swap that makes a move a suicide', () => {
  expect(swapMoves(CAPTURE_GAME, 1, 3)).toEqual({
    status: 'conflict',
    moveIndex: 3,
    reason: 'suicide',
  });
});

test.each([-1, 4, 0.5])('rejects the index %s', index => {
  expect(() => deleteMove(CAPTURE_GAME, index)).toThrow(RangeError);
});
