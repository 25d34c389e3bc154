import { parseBoard } from '../../../src/go/board';
import { PlayoutBoard } from '../../../src/go/deadStones/playout/PlayoutBoard';
import { SacrificeHistory } from '../../../src/go/deadStones/playout/SacrificeHistory';
import { BLACK_CELL, createCellGrid } from '../../../src/go/cellGrid';

const grid = createCellGrid(parseBoard('X . O'));
const stones = grid.indices.slice(0, 2);

function recordTwoSacrifices(finalPosition) {
  const history = new SacrificeHistory(grid);
  const finalGrid = createCellGrid(parseBoard(finalPosition));
  for (let count = 0; count < 2; count++) {
    history.requestSacrifice(stones, BLACK_CELL);
    history.recordOutcome(new PlayoutBoard(finalGrid, []));
  }
  return history;
}

test('refuses a sacrifice that failed twice', () => {
  expect(
    recordTwoSacrifices('. O O').requestSacrifice(stones, BLACK_CELL),
  ).toBe(false);
});

test('keeps allowing a sacrifice that won its points back', () => {
  expect(
    recordTwoSacrifices('. X X').requestSacrifice(stones, BLACK_CELL),
  ).toBe(true);
});
