import { toggleDeadGroup } from '../../../src/go/scoring';
import { parseMarkedBoard } from '../parseMarkedBoard';

const { board, deadStones } = parseMarkedBoard(`
  X X . o
  . . X o
`);

test('marks a whole chain dead and keeps the other marks', () => {
  expect(toggleDeadGroup(board, deadStones, { x: 0, y: 0 })).toEqual([
    ...deadStones,
    { x: 0, y: 0 },
    { x: 1, y: 0 },
  ]);
});

test('marks a dead chain alive', () => {
  expect(toggleDeadGroup(board, deadStones, { x: 3, y: 1 })).toEqual([]);
});

test('changes nothing at an empty point', () => {
  expect(toggleDeadGroup(board, deadStones, { x: 2, y: 0 })).toEqual(
    deadStones,
  );
});
