import { parseBoard } from '../../../src/go/board';
import { planGame } from '../../../src/screens/LiveSetup/planGame';

/** A 9×9 board with `stones` in its first row. */
function createBoard(stones) {
  return parseBoard(stones.padEnd(9, '.') + '\n.........'.repeat(8));
}

test.each([
  [
    'an empty board',
    '',
    {},
    { handicap: 0, firstColor: 'B', opening: 'empty' },
  ],
  [
    'black stones alone',
    'XXX',
    {},
    { handicap: 3, firstColor: 'W', opening: 'handicap' },
  ],
  [
    'one black stone',
    'X',
    {},
    { handicap: 0, firstColor: 'W', opening: 'inProgress' },
  ],
  [
    'equal stone counts',
    'XOXO',
    {},
    { handicap: 0, firstColor: 'B', opening: 'inProgress' },
  ],
  ['a surplus black stone', 'XOX', {}, { firstColor: 'W' }],
  [
    'a handicap game after White’s move',
    'XXXO',
    { handicap: 3 },
    { firstColor: 'B' },
  ],
  ['a handicap of one', '', { handicap: 1 }, { firstColor: 'B' }],
  ['a chosen side', 'XXX', { firstColor: 'B' }, { firstColor: 'B' }],
])('plans %s', (_, stones, choices, expected) => {
  expect(planGame(choices, createBoard(stones), 19)).toMatchObject({
    ...expected,
    boardSize: 9,
    blocker: null,
  });
});

test.each([
  ['noBoard', null, {}],
  ['sizeMismatch', createBoard(''), { boardSize: 13 }],
  ['handicapMismatch', createBoard('XX'), { handicap: 4 }],
])('blocks the start with %s', (blocker, board, choices) => {
  expect(planGame(choices, board, 19).blocker).toBe(blocker);
});
