import fc from 'fast-check';
import { buildRecord } from '../../../dev/samples/records';
import { createRandomPosition } from '../../../dev/synthetic';
import {
  createEmptyBoard,
  listPoints,
  parseBoard,
} from '../../../src/go/board';
import {
  applyDraft,
  applyReading,
  changeCorner,
  createEmptyDraft,
  cyclePoint,
  getGridOrigin,
  moveGrid,
  resizeRegion,
  rotateDraft,
} from '../../../src/go/draft';
import { CORNERS } from '../../../src/types/board';
import { createGridProjection } from '../../../src/vision/gridProjection';
import { createReading } from '../../support/reading';

const CELL_SIZE = 0.04;
const PROBLEM = parseBoard(`
  . X .
  O . X
`);

function createProblemDraft(board = PROBLEM, corner = 'tl') {
  const cols = board[0].length;
  const rows = board.length;
  const corners = [
    [0, 0],
    [cols - 1, 0],
    [cols - 1, rows - 1],
    [0, rows - 1],
  ].map(([x, y]) => ({ x: x * CELL_SIZE, y: y * CELL_SIZE }));
  const grid = { corners, columnCount: cols, rowCount: rows };
  return applyReading(
    { ...createEmptyDraft(19, { cols, rows, corner }), grid },
    createReading(board),
  );
}

/** The photo location of each black stone, in cells. */
function listPhotoLocations(draft) {
  const project = createGridProjection(draft.grid);
  const origin = getGridOrigin(draft);
  return listPoints(draft.board, 'B')
    .map(({ x, y }) => project({ x: x - origin.x, y: y - origin.y }))
    .map(({ x, y }) =>
      [x, y].map(value => Math.round(value / CELL_SIZE)).join(),
    )
    .sort();
}

function shiftGrid(draft, cellCount) {
  const corners = draft.grid.corners.map(({ x, y }) => ({
    x: x + cellCount * CELL_SIZE,
    y,
  }));
  return moveGrid(draft, { ...draft.grid, corners });
}

const arbitraryDraft = fc
  .record({
    seed: fc.nat(),
    columnCount: fc.integer({ min: 2, max: 19 }),
    rowCount: fc.integer({ min: 2, max: 19 }),
    corner: fc.constantFrom(...CORNERS),
  })
  .map(({ corner, ...options }) =>
    createProblemDraft(
      createRandomPosition({ ...options, density: 0.4 }),
      corner,
    ),
  );

test.each([
  ['rotating', rotateDraft],
  ['changing the corner', draft => changeCorner(draft, 'br')],
  [
    'extending the region',
    draft => resizeRegion(draft, { cols: 19, rows: 19 }),
  ],
])('%s keeps every stone on its location in the photo', (_, edit) => {
  fc.assert(
    fc.property(arbitraryDraft, draft => {
      expect(listPhotoLocations(edit(draft))).toEqual(
        listPhotoLocations(draft),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a smaller region drops the stones on its open side without a new reading', () => {
  const draft = resizeRegion(createProblemDraft(), { cols: 2 });

  expect(listPoints(draft.board, 'B')).toEqual([{ x: 1, y: 0 }]);
  expect(draft.isReadingPending).toBe(false);
});

test('a manual grid keeps its corners when the line count changes', () => {
  const draft = shiftGrid(createProblemDraft(), 1);

  expect(resizeRegion(draft, { cols: 5 }).grid).toEqual({
    ...draft.grid,
    columnCount: 5,
  });
});

test.each([
  [0.69, 6],
  [0.7, 0],
])('a confidence of %d flags %d points', (confidence, expectedCount) => {
  const draft = applyReading(
    createProblemDraft(),
    createReading(PROBLEM, confidence),
  );

  expect(draft.flaggedPoints).toHaveLength(expectedCount);
});

test.each([
  [0.3, 'B'],
  [1, null],
])(
  'after the grid moves %d cells, an edited point holds %s',
  (cellCount, expectedState) => {
    const edited = cyclePoint(createProblemDraft(), { x: 0, y: 0 });

    const draft = applyReading(
      shiftGrid(edited, cellCount),
      createReading(createEmptyBoard(3, 2)),
    );

    expect(draft.board[0][0]).toBe(expectedState);
  },
);

describe('applyDraft', () => {
  const record = buildRecord({ type: 'problem', boardSize: null });
  const draft = { ...createProblemDraft(), solutionPoints: [{ x: 2, y: 0 }] };

  test('keeps a solution that fits', () => {
    expect(applyDraft(record, draft).moves).toHaveLength(1);
  });

  test('removes a solution outside the region', () => {
    expect(applyDraft(record, resizeRegion(draft, { cols: 2 })).moves).toEqual(
      [],
    );
  });

  test('removes the solution of the other side', () => {
    expect(applyDraft(record, { ...draft, toMove: 'W' }).moves).toEqual([]);
  });
});
