import { rotateClockwise } from '../../dev/rotateClockwise';
import {
  createRandomPosition,
  NEGATIVE_KINDS,
  renderBoardScene,
  renderNegativeScene,
} from '../../dev/synthetic';
import {
  createEmptyBoard,
  formatBoard,
  getDistance,
  parseBoard,
} from '../../src/go/board';
import { recognizeBoard } from '../../src/vision/recognizeBoard';
import { CONFIDENCE_THRESHOLD } from '../../src/vision/types';

const IMAGE_SIZE = { width: 640, height: 480 };
/** Training uses lower seeds. */
const SEED = 50_001;
const NOT_FOUND = { status: 'boardNotFound' };

const BOARD = parseBoard(`
  X X O . . . . . .
  . X O . . . O . .
  . X O . . . . . .
  . . . . X . . . .
  . . . . . . . . O
  . . . . . . X . .
  . . O . . . . . .
  . . . . . X . . .
  . . . . . . . . .
`);

const renderScene = (board, options = {}) =>
  renderBoardScene({ ...IMAGE_SIZE, board, seed: SEED, ...options });

function expectBoard(image, board) {
  const result = recognizeBoard(image);
  expect(result.status).toBe('recognized');
  expect(formatBoard(result.reading.board)).toBe(formatBoard(board));
}

test.each([
  [9, 0.3],
  [13, 0.5],
  [19, 0.1],
  [19, 0.75],
])(
  'reads a board of size %i with a stone density of %f',
  (columnCount, density) => {
    const board = createRandomPosition({ seed: SEED, columnCount, density });
    expectBoard(renderScene(board).image, board);
  },
);

test('reads an empty board', () => {
  expectBoard(renderScene(createEmptyBoard(19)).image, createEmptyBoard(19));
});

test('reads a board from a steep angle', () => {
  expectBoard(
    renderScene(BOARD, { viewpoint: { tilt: 0.85, azimuth: 0.3 } }).image,
    BOARD,
  );
});

test('reads a dark photo with a color cast', () => {
  expectBoard(
    renderScene(BOARD, { exposure: 0.35, whiteBalance: [1.2, 1, 0.7] }).image,
    BOARD,
  );
});

test('returns the board as the photo shows it', () => {
  const { image } = renderScene(BOARD, { viewpoint: { azimuth: Math.PI } });
  expectBoard(image, rotateClockwise(rotateClockwise(BOARD)));
});

test('returns the corners clockwise from the top left', () => {
  const { image, grid } = renderScene(BOARD);
  recognizeBoard(image).grid.corners.forEach((corner, index) => {
    expect(getDistance(corner, grid.corners[index])).toBeLessThan(0.015);
  });
});

test('flags no point of a clear photo', () => {
  const { confidences } = recognizeBoard(renderScene(BOARD).image).reading;
  expect(Math.min(...confidences.flat())).toBeGreaterThan(CONFIDENCE_THRESHOLD);
});

test('flags the points under a hand', () => {
  const board = createRandomPosition({
    seed: SEED,
    columnCount: 19,
    density: 0.3,
  });
  const { image, occludedPoints } = renderScene(board, {
    hand: { point: { x: 9, y: 13 } },
  });
  const { confidences } = recognizeBoard(image).reading;
  const flaggedPoints = occludedPoints.filter(
    ({ x, y }) => confidences[y][x] < CONFIDENCE_THRESHOLD,
  );
  expect(flaggedPoints.length / occludedPoints.length).toBeGreaterThan(0.7);
});

test.each(NEGATIVE_KINDS)('finds no board in a scene of kind %s', kind => {
  expect(
    recognizeBoard(renderNegativeScene({ ...IMAGE_SIZE, kind, seed: SEED })),
  ).toEqual(NOT_FOUND);
});

test.each([
  [1, 1],
  [3, 1024],
])('finds no board in an image of %i×%i pixels', (width, height) => {
  const data = new Uint8Array(width * height * 4).fill(200);
  expect(recognizeBoard({ width, height, data })).toEqual(NOT_FOUND);
});

test('finds no board in a panorama', () => {
  const image = renderNegativeScene({
    width: 1024,
    height: 120,
    kind: 'table',
    seed: SEED,
  });
  expect(recognizeBoard(image)).toEqual(NOT_FOUND);
});

test('does not pass off a 15×15 board as another size', () => {
  const board = createRandomPosition({
    seed: SEED,
    columnCount: 15,
    density: 0.2,
  });
  expect(recognizeBoard(renderScene(board).image)).toEqual(NOT_FOUND);
});
