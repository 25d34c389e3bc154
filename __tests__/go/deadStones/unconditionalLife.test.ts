import { parseBoard } from '../../../src/go/board';
import { findPassAliveIndices } from '../../../src/go/deadStones/unconditionalLife';
import { BLACK_CELL, createCellGrid } from '../../../src/go/cellGrid';

function countPassAlivePoints(text) {
  return findPassAliveIndices(createCellGrid(parseBoard(text)), BLACK_CELL)
    .length;
}

test('a chain with two eyes owns its stones and eyes', () => {
  const passAliveCount = countPassAlivePoints(`
    . X . X . .
    X X X X . .
    . . . . . .
  `);

  expect(passAliveCount).toBe(8);
});

test('a false eye gives no unconditional life', () => {
  const passAliveCount = countPassAlivePoints(`
    . X . X . .
    X X X O . .
    . . . . . .
  `);

  expect(passAliveCount).toBe(0);
});
