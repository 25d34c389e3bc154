import { compareResult } from '../../scripts/evaluate/images/compareResult';
import { parseBoard } from '../../src/go/board';

const ENTRY = {
  id: 'test-1',
  file: '',
  mode: 'full',
  rows: ['XO.', '...', '...'],
};
const CORNER_ENTRY = {
  ...ENTRY,
  mode: 'corner',
  region: { cols: 3, rows: 3, corner: 'tl', alsoCorner: 'tr' },
};

function createResult(rows, { confidence = 1, corner = null } = {}) {
  const board = parseBoard(rows.join('\n'));
  const confidences = board.map(row => row.map(() => confidence));
  return {
    status: 'recognized',
    reading: { board, confidences },
    region: corner && { corner },
  };
}

test('a rotated full board is exact', () => {
  expect(
    compareResult(ENTRY, createResult(['..X', '..O', '...'])).isExact,
  ).toBe(true);
});

test('a mirrored full board is not exact', () => {
  expect(
    compareResult(ENTRY, createResult(['.OX', '...', '...'])).isExact,
  ).toBe(false);
});

test.each([
  [0.69, false],
  [0.7, true],
])(
  'a wrong point with a confidence of %f is unflagged: %s',
  (confidence, hasUnflaggedError) => {
    expect(
      compareResult(ENTRY, createResult(['XO.', '...', '..X'], { confidence })),
    ).toMatchObject({
      wrongPoints: [{ x: 2, y: 2 }],
      hasUnflaggedError,
    });
  },
);

test.each([
  ['tl', true],
  ['tr', true],
  ['bl', false],
])('a half board in corner %s is exact: %s', (corner, isExact) => {
  expect(
    compareResult(CORNER_ENTRY, createResult(ENTRY.rows, { corner })).isExact,
  ).toBe(isExact);
});

test.each([
  ['none', true],
  ['full', false],
])('finding no board in mode %s is exact: %s', (mode, isExact) => {
  expect(
    compareResult({ ...ENTRY, mode }, { status: 'boardNotFound' }).isExact,
  ).toBe(isExact);
});
