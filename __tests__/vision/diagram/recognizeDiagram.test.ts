import {
  createRandomPosition,
  NEGATIVE_KINDS,
  renderBoardScene,
  renderDiagramScene,
  renderNegativeScene,
} from '../../../dev/synthetic';
import {
  applyChanges,
  createEmptyBoard,
  formatBoard,
  parseBoard,
} from '../../../src/go/board';
import { CORNERS } from '../../../src/types/board';
import { recognizeDiagram } from '../../../src/vision/diagram/recognizeDiagram';
import { CONFIDENCE_THRESHOLD } from '../../../src/vision/types';

const PROBLEM = parseBoard(`
  . O . X . . .
  O O X X . X .
  . O O X . . .
  X X O X . . .
  . X X . . . .
  . . . . . . O
`);

function renderProblem(options = {}) {
  return renderDiagramScene({
    board: PROBLEM,
    corner: 'tl',
    seed: 1,
    width: 420,
    height: 380,
    ...options,
  });
}

function summarizeResult(result) {
  return result.status === 'recognized'
    ? { region: result.region, rows: formatBoard(result.reading.board) }
    : result;
}

function createSummary(board, corner = 'tl') {
  return {
    region: { cols: board[0].length, rows: board.length, corner },
    rows: formatBoard(board),
  };
}

test.each(CORNERS)('reads the region and stones of a %s corner', corner => {
  const { image } = renderProblem({ corner });
  expect(summarizeResult(recognizeDiagram(image))).toEqual(
    createSummary(PROBLEM, corner),
  );
});

test('locates the outermost intersections', () => {
  const { image, grid } = renderProblem();
  const result = recognizeDiagram(image);
  result.grid.corners.forEach(({ x, y }, index) => {
    expect(x).toBeCloseTo(grid.corners[index].x, 1.7);
    expect(y).toBeCloseTo(grid.corners[index].y, 1.7);
  });
});

test('flags no point of a clean diagram', () => {
  const { confidences } = recognizeDiagram(renderProblem().image).reading;
  expect(Math.min(...confidences.flat())).toBeGreaterThan(CONFIDENCE_THRESHOLD);
});

test.each([
  [2, 2],
  [2, 9],
  [12, 3],
  [19, 7],
  [8, 19],
  [19, 19],
])('reads a region of %i columns and %i rows', (columnCount, rowCount) => {
  const board = createRandomPosition({
    seed: 2,
    columnCount,
    rowCount,
    density: 0.3,
  });
  const { image } = renderProblem({
    board,
    width: (columnCount + 3) * 32,
    height: (rowCount + 3) * 32,
  });
  expect(summarizeResult(recognizeDiagram(image))).toEqual(
    createSummary(board),
  );
});

test('reads a corner without stones', () => {
  const board = createEmptyBoard(6, 5);
  const { image } = renderProblem({ board, corner: 'br' });
  expect(summarizeResult(recognizeDiagram(image))).toEqual(
    createSummary(board, 'br'),
  );
});

test.each([
  ['numbered stones', { style: { numberedRatio: 1 } }],
  ['marked stones', { style: { markedRatio: 1 } }],
  ['letters on empty points', { style: { labeledRatio: 0.2 } }],
  ['pencilled answers', { style: { pencilledRatio: 0.2 } }],
  ['coordinates', { style: { hasCoordinates: true } }],
  ['edges as thin as the other lines', { style: { edgeLineWidth: 0.035 } }],
  ['open sides that end without stubs', { style: { stubLength: 0 } }],
  ['a page that curves to the left', { curvature: -0.25 }],
  ['a page that curves to the right', { curvature: 0.25 }],
  ['the look of a Go app', { difficulty: 'varied', medium: 'screenshot' }],
])('reads a diagram with %s', (_, options) => {
  const { image } = renderProblem(options);
  expect(summarizeResult(recognizeDiagram(image))).toEqual(
    createSummary(PROBLEM),
  );
});

test.each([1, 2, 3])(
  'takes the central diagram of a page with several (seed %i)',
  seed => {
    const { image } = renderProblem({
      seed,
      width: 900,
      difficulty: 'varied',
      medium: 'ebook',
      style: { hasNeighbors: true },
    });
    expect(summarizeResult(recognizeDiagram(image))).toEqual(
      createSummary(PROBLEM),
    );
  },
);

function renderBoardCorner(azimuth) {
  const board = applyChanges(
    createEmptyBoard(19),
    PROBLEM.flatMap((row, y) =>
      row.map((state, x) => ({ point: { x, y }, state })),
    ),
  );
  const { image } = renderBoardScene({
    board,
    seed: 1,
    width: 480,
    height: 440,
    subject: { left: -2, top: -2, right: 6.55, bottom: 5.85 },
    viewpoint: { tilt: 0, azimuth, distance: 5, fill: 1 },
  });
  return { image, board };
}

test('reads the corner of a physical board that the frame cuts off', () => {
  const { image } = renderBoardCorner(0);
  expect(summarizeResult(recognizeDiagram(image))).toEqual(
    createSummary(PROBLEM),
  );
});

test.each([0.2, -0.65])(
  'keeps only wholly visible lines of a board turned by %d radians',
  azimuth => {
    const { image, board } = renderBoardCorner(azimuth);
    const result = recognizeDiagram(image);
    const { cols, rows } = result.region;
    const visibleBoard = board.slice(0, rows).map(row => row.slice(0, cols));
    expect(summarizeResult(result)).toEqual(createSummary(visibleBoard));
    expect(Math.min(cols, rows)).toBeGreaterThanOrEqual(6);
    expect(Math.min(...result.reading.confidences.flat())).toBeGreaterThan(0);
  },
);

test('finds no board in an empty boxed grid that is not a board size', () => {
  const { image } = renderProblem({
    board: createEmptyBoard(10),
    isWholeBoard: true,
  });
  expect(recognizeDiagram(image)).toEqual({ status: 'boardNotFound' });
});

test.each(NEGATIVE_KINDS)('finds no board in a %s image', kind => {
  const image = renderNegativeScene({ kind, seed: 1, width: 480, height: 360 });
  expect(recognizeDiagram(image)).toEqual({ status: 'boardNotFound' });
});

test.each([
  [1, 1],
  [1024, 1],
  [1024, 60],
])('finds no board in noise of %i×%i pixels', (width, height) => {
  const image = renderNegativeScene({ kind: 'noise', seed: 1, width, height });
  expect(recognizeDiagram(image)).toEqual({ status: 'boardNotFound' });
});
