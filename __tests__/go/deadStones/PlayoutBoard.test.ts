import fc from 'fast-check';
import { createEmptyBoard, parseBoard } from '../../../src/go/board';
import {
  NO_POINT,
  PlayoutBoard,
} from '../../../src/go/deadStones/playout/PlayoutBoard';
import { playMove } from '../../../src/go/rules';
import {
  BLACK_CELL,
  WHITE_CELL,
  createCellGrid,
  getCellIndex,
} from '../../../src/go/cellGrid';

const KO_GRID = createCellGrid(
  parseBoard(`
    . X O .
    X O . O
    . X O .
  `),
);
const koStone = getCellIndex(KO_GRID, { x: 1, y: 1 });
const koLiberty = getCellIndex(KO_GRID, { x: 2, y: 1 });

test('agrees with the rules of play on any move sequence', () => {
  const coordinate = fc.nat(3);
  const move = fc.record({
    x: coordinate,
    y: coordinate,
    color: fc.constantFrom('B', 'W'),
  });
  fc.assert(
    fc.property(fc.array(move, { minLength: 60, maxLength: 60 }), moves => {
      let board = createEmptyBoard(4);
      const grid = createCellGrid(board);
      const playoutBoard = new PlayoutBoard(grid, []);
      for (const { color, ...point } of moves) {
        const result = playMove(board, color, point);
        if (result.status === 'played') {
          board = result.board;
          playoutBoard.playStone(
            getCellIndex(grid, point),
            color === 'B' ? BLACK_CELL : WHITE_CELL,
          );
        }
      }

      expect(playoutBoard.cells).toEqual(createCellGrid(board).cells);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('finds the last liberty of a chain in atari', () => {
  const board = new PlayoutBoard(KO_GRID, []);

  expect(board.getAtariPoint(board.roots[koStone])).toBe(koLiberty);
});

test('a safe chain is never in atari', () => {
  const board = new PlayoutBoard(KO_GRID, [koStone]);

  expect(board.getAtariPoint(board.roots[koStone])).toBe(NO_POINT);
});

test('a ko capture marks the point that cannot be retaken', () => {
  const board = new PlayoutBoard(KO_GRID, []);

  board.playStone(koLiberty, BLACK_CELL);

  expect(board.koPoint).toBe(koStone);
});

test('resetPosition restores the initial position', () => {
  const board = new PlayoutBoard(KO_GRID, []);

  board.playStone(koLiberty, BLACK_CELL);
  board.resetPosition();

  expect(board.cells).toEqual(KO_GRID.cells);
});
