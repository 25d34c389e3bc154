import { parseBoard } from '../../src/go/board';
import { playSolution } from '../../src/go/solution';

function playLine(boardText, coordinates) {
  const points = coordinates.map(([x, y]) => ({ x, y }));
  return playSolution(
    { setup: parseBoard(boardText), toMove: 'B', points },
    '2027-01-10T10:00:00.000Z',
  );
}

test('rejects suicide', () => {
  const board = `
    . O .
    O . .
  `;

  expect(playLine(board, [[0, 0]])).toEqual({
    status: 'illegal',
    reason: 'suicide',
  });
});

test('allows a snapback, which is not a ko', () => {
  const board = `
    . . O X
    O O O X
    X X X X
    . . . .
  `;

  const { moves } = playLine(board, [
    [0, 0],
    [1, 0],
    [0, 0],
  ]);

  expect(moves.map(({ captured }) => captured.length)).toEqual([0, 1, 5]);
});
