import fc from 'fast-check';
import { createEmptyBoard } from '../../../src/go/board';
import { estimateDeadStones } from '../../../src/go/deadStones';
import { listChainStones } from '../../../src/go/rules';
import { boardArbitrary } from '../boardArbitrary';
import { parseMarkedBoard } from '../parseMarkedBoard';

/** Expects exactly the lower-case stones to be found dead. */
function expectMarkedStonesDead(text) {
  const { board, deadStones } = parseMarkedBoard(text);
  expect(estimateDeadStones(board)).toEqual(deadStones);
}

/** Sets rows in the top-left corner of a 13×13 board, inside White's area. */
function embedInWhiteArea(text) {
  const rows = text.trim().replace(/ /g, '').split('\n');
  const topRows = Array.from({ length: 8 }, (_, y) => rows[y] ?? '');
  return [...topRows, 'O'.repeat(13), 'X'.repeat(13), '', '', '']
    .map(row => row.padEnd(13, '.'))
    .join('\n');
}

const SHAPES = {
  'two eyes live': `
    . X . X O
    X X X X O
    O O O O O`,
  'a straight four lives': `
    . . . . X O
    X X X X X O
    O O O O O O`,
  'a false eye does not give life': `
    . x x . x . O
    x x x x O O O
    O O O O O . .`,
  'a square four dies': `
    . . x O
    . . x O
    x x x O
    O O O O`,
  'a bulky five with its vital point taken dies': `
    . O . x O
    . . x x O
    x x x O O
    O O O O .`,
  'a rabbity six with its vital point taken dies': `
    O O O O O O O
    O x x x x O O
    O x . . x x O
    O x . O . x O
    O x x . x x O
    O O x x x O O
    . O O O O O .`,
  'a bent four in the corner dies': `
    O O O . x O
    . x x x x O
    x x O O O O
    O O O . . .`,
  'the L group dies': `
    . . . . O
    . . x O .
    x x x O .
    O O O O .`,
  'a seki without eyes lives': `
    . O O O . X O
    X X X X X X O
    O O O O O O O`,
  'a seki with one eye each lives': `
    . X . O . O X . X . X O
    X X X O O O X X X X X O
    O O O X X X X O O O O O
    . . O O O O O O . . . .`,
  'the side with fewer liberties loses a capturing race': `
    . X . O x . O
    X X . O x . O
    . X . O x O O
    X X . O x O .
    O X . O x O .
    O X X X O O .
    O O O O O . .`,
};

test.each(Object.entries(SHAPES))('%s', (_, shape) => {
  expectMarkedStonesDead(embedInWhiteArea(shape));
});

test('finds scattered dead stones of both colors', () => {
  expectMarkedStonesDead(`
    . . . . X O . . .
    . o . . X O . x .
    . . . . X O . x .
    . . . . X O . . .
    . . X X X O O . .
    . . . . X O . . .
    . o o X X O . . .
    . . . . X O . x .
    . . . . X O . . .
  `);
});

test('keeps a stone in atari on a border alive', () => {
  expectMarkedStonesDead(`
    . . . X . X O . .
    . . . X X O O . .
    . . . . X O . . .
    . . . . X O . . .
    . . . . X O . . .
  `);
});

test('marks nothing in an opening', () => {
  expectMarkedStonesDead(`
    . . . . . . . . .
    . . . . . . . . .
    . . O . . . X . .
    . . . . . . . . .
    . . . . . . . . .
    . . . . . . . . .
    . . O . . . X . .
    . . . . . . . . .
    . . . . . . . . .
  `);
});

test('marks nothing on an empty board', () => {
  expect(estimateDeadStones(createEmptyBoard(19))).toEqual([]);
});

test('marks nothing on a full board', () => {
  expectMarkedStonesDead('X X O\nX O O\nX X O');
});

test('marks nothing on a board of one color', () => {
  expectMarkedStonesDead('X . .\n. X .\n. . .');
});

test('marks a captured group left on the board, but not its captor', () => {
  expectMarkedStonesDead(`
    X o o X . . .
    o o X X . . .
    X X X . . . .
    . . . . . . .
  `);
});

test('is deterministic', () => {
  fc.assert(
    fc.property(boardArbitrary, board => {
      expect(estimateDeadStones(board)).toEqual(estimateDeadStones(board));
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('marks only whole chains in any position', () => {
  fc.assert(
    fc.property(boardArbitrary, board => {
      const deadStones = estimateDeadStones(board);

      for (const stone of deadStones) {
        expect(board[stone.y][stone.x]).not.toBeNull();
        expect(deadStones).toEqual(
          expect.arrayContaining(listChainStones(board, stone)),
        );
      }
    }),
    { seed: 2, numRuns: 15 },
  );
});
