import fc from 'fast-check';
import {
  applyChanges,
  diffBoards,
  formatBoard,
  parseBoard,
} from '../../src/go/board';
import { boardArbitrary } from './boardArbitrary';

test('parseBoard rejects an unknown symbol', () => {
  expect(() => parseBoard('X ? O')).toThrow('received ?');
});

test('parseBoard reverses formatBoard', () => {
  fc.assert(
    fc.property(boardArbitrary, board => {
      expect(parseBoard(formatBoard(board))).toEqual(board);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('applying the difference of two boards turns the first into the second', () => {
  fc.assert(
    fc.property(boardArbitrary, boardArbitrary, (source, target) => {
      expect(applyChanges(source, diffBoards(source, target))).toEqual(target);
    }),
    { seed: 2, numRuns: 30 },
  );
});

test('applyChanges leaves its input unchanged', () => {
  const board = parseBoard('. .');

  applyChanges(board, [{ point: { x: 0, y: 0 }, state: 'B' }]);

  expect(formatBoard(board)).toBe('..');
});
