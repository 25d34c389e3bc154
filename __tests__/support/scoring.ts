import { buildRecord, getPositionFields } from '../../dev/samples/records';
import { parseBoard } from '../../src/go/board';
import { countScore } from '../../src/go/scoring';
import { openRecord, pressButton } from './renderApp';

/** Black's area is 41 and White's 40. */
export const FINISHED_BOARD = parseBoard(`
  . . . . X O . . .
  . . . . X O . . .
  . . . . X O . . .
  . . . . X O . . .
  . . . X X O . . .
  . . . X O O . . .
  . . . X O . . . .
  . . . X O . . . .
  . . . X O . . . .
`);

export function buildFinishedRecord(board = FINISHED_BOARD, info = {}) {
  return buildRecord({
    ...getPositionFields(board),
    info: { komi: 6.5, rules: 'area', ...info },
  });
}

/** The area score of `board` with komi 7.5 and no dead stones. */
export function countAreaScore(board) {
  return countScore({
    board,
    deadStones: [],
    rules: 'area',
    komi: 7.5,
    captures: { B: 0, W: 0 },
    excludesSekiEyes: false,
    handicapCompensation: 0,
  }).score;
}

export async function openScoring(record = buildFinishedRecord()) {
  const services = await openRecord(record, { unlock: 'scoring' });
  await pressButton('Score');
  return services;
}
