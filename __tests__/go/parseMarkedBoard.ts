import { listPoints, parseBoard } from '../../src/go/board';

/** Parses a board in which the lower-case stones, `x` and `o`, are dead. */
export function parseMarkedBoard(text: string) {
  const marks = parseBoard(text.replace(/[XO]/g, '.').replace(/[xo]/g, 'X'));
  return {
    board: parseBoard(text.toUpperCase()),
    deadStones: listPoints(marks, 'B'),
  };
}
