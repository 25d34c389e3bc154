import { buildRecord, getPositionFields } from '../../dev/samples/records';
import { parseBoard } from '../../src/go/board';
import { pressButton, renderApp } from './renderApp';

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

export async function openScoring(record = buildFinishedRecord()) {
  const services = await renderApp({ records: [record], unlock: 'scoring' });
  await pressButton(/^Untitled/);
  await pressButton('Score');
  return services;
}
