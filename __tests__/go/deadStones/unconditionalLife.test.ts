import { parseBoard } from '../../../src/go/board';
import { findPassAliveIndices } from '../../../src/go/deadStones/unconditionalLife';
import { BLACK_CELL, createCellGrid } from '../../../src/go/cellGrid';

function countOwnedByBlack(text) {
  return findPassAliveIndices(createCellGrid(parseBoard(text)), BLACK_CELL)
    .length;
}

test('a chain with two eyes owns its stones and eyes', () => {
  const ownedCount = countOwnedByBlack(`
    . X . X . .
    X X X X . .
    . . . . . .
  `);

  expect(ownedCount).toBe(8);
});

test('a false eye gives no unconditional life', () => {
  const ownedCount = countOwnedByBlack(`
    . X . X . .
    X X X O . .
    . . . . . .
  `);

  expect(ownedCount).toBe(0);
});
