import { buildRecord, getPositionFields } from '../../dev/samples/records';
import { parseBoard } from '../../src/go/board';
import { reconcileScore } from '../../src/go/reconcileScore';
import { countScore } from '../../src/go/scoring';

// Black has 45 points of area and White 36.
const board = parseBoard('. . . . X O . . .\n'.repeat(9));
const { score } = countScore({
  board,
  deadStones: [],
  rules: 'area',
  komi: 7.5,
  captures: { B: 0, W: 0 },
});
const record = buildRecord({
  ...getPositionFields(board),
  score,
  info: { result: 'B+1.5' },
});

function editInfo(changes) {
  return reconcileScore(record, {
    ...record,
    info: { ...record.info, ...changes },
  });
}

test('a changed name keeps the score', () => {
  expect(editInfo({ blackName: 'Ada' }).score).toBe(score);
});

test('a changed komi recounts the score and the result', () => {
  expect(editInfo({ komi: 9.5 })).toMatchObject({
    score: { winner: 'W', margin: 0.5 },
    info: { result: 'W+0.5' },
  });
});

test('changed rules and captures recount the score', () => {
  expect(editInfo({ rules: 'territory', capturesBlack: 4 }).info.result).toBe(
    'B+5.5',
  );
});

test('a result that the user typed survives a recount', () => {
  expect(editInfo({ komi: 0.5, result: 'W+T' }).info.result).toBe('W+T');
});

test('a handicap without stones removes the handicap compensation', () => {
  const original = {
    ...record,
    score: { ...score, handicapCompensation: 4 },
    info: { ...record.info, handicap: 4 },
  };

  const edited = reconcileScore(original, {
    ...original,
    info: { ...original.info, handicap: 1 },
  });

  expect(edited.score.handicapCompensation).toBe(0);
});

test('a changed position removes the score and its result', () => {
  const edited = reconcileScore(record, { ...record, setupWhite: [] });

  expect(edited).toMatchObject({ score: null, info: { result: '' } });
});
