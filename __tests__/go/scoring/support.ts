import fc from 'fast-check';
import { listPoints, parseBoard } from '../../../src/go/board';

/** Parses a board in which the lower-case stones, `x` and `o`, are dead. */
export function parseMarkedBoard(text: string) {
  const marks = parseBoard(text.replace(/[XO]/g, '.').replace(/[xo]/g, 'X'));
  return {
    board: parseBoard(text.toUpperCase()),
    deadStones: listPoints(marks, 'B'),
  };
}

const arbitraryRow = fc.array(fc.constantFrom('B', 'W', null), {
  minLength: 9,
  maxLength: 9,
});

/** Any 9×9 arrangement of stones, legal or not. */
export const arbitraryBoard = fc.array(arbitraryRow, {
  minLength: 9,
  maxLength: 9,
});
