import { parseBoard } from '../../../src/go/board';
import { findPassAliveIndexes } from '../../../src/go/deadStones/unconditionalLife';
import { BLACK, createCellGrid } from '../../../src/go/scoring/cellGrid';

function countOwnedByBlack(text) {
  return findPassAliveIndexes(createCellGrid(parseBoard(text)), BLACK).length;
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
