import sharp from 'sharp';
import {
  createRandomPosition,
  renderBoardScene,
  renderNegativeScene,
} from '../../../dev/synthetic';
import {
  applyChanges,
  createEmptyBoard,
  getDistance,
} from '../../../src/go/board';
import { encodeBoard } from '../../../src/live/cells';
import {
  getLikeliestStates,
  HIDDEN,
} from '../../../src/vision/tracking/pointStates';
import {
  createTrackerState,
  trackBoard,
} from '../../../src/vision/tracking/trackBoard';

const SIZE = 9;
const SCENE_OPTIONS = {
  seed: 1,
  width: 360,
  height: 360,
  viewpoint: { fill: 0.65 },
};
const BOARD = createRandomPosition({
  seed: 3,
  columnCount: SIZE,
  density: 0.3,
});

function renderFrame(options = {}) {
  return renderBoardScene({ ...SCENE_OPTIONS, board: BOARD, ...options });
}

/** Tracks from a plain frame of `board` into `image`. */
function trackSecondFrame(image, board = BOARD) {
  const first = renderFrame({ board });
  const expectedStates = encodeBoard(board);
  const { tracker } = trackBoard({
    image: first.image,
    tracker: createTrackerState(first.grid),
    expectedStates,
  });
  return trackBoard({ image, tracker, expectedStates }).observation;
}

function getErrorInCells(actual, expected) {
  const cellSize =
    getDistance(expected.corners[0], expected.corners[1]) / (SIZE - 1);
  return (
    Math.max(
      ...actual.corners.map((corner, index) =>
        getDistance(corner, expected.corners[index]),
      ),
    ) / cellSize
  );
}

describe('a new stone', () => {
  const emptyBoard = createEmptyBoard(SIZE);
  const board = applyChanges(emptyBoard, [
    { point: { x: 2, y: 6 }, state: 'W' },
  ]);
  const trackNewStone = () =>
    trackSecondFrame(renderFrame({ board }).image, emptyBoard);

  test('is read', () => {
    expect(getLikeliestStates(trackNewStone().probabilities)).toEqual(
      encodeBoard(board),
    );
  });

  test('is not reported as motion', () => {
    expect(trackNewStone().hasMoved).toBe(false);
  });
});

test('reads the same stones in another light', () => {
  const observation = trackSecondFrame(
    renderFrame({ exposure: 0.6, whiteBalance: [1.2, 1, 0.8] }).image,
  );

  expect(getLikeliestStates(observation.probabilities)).toEqual(
    encodeBoard(BOARD),
  );
});

test('hides the points under a hand', () => {
  const { image, occludedPoints } = renderFrame({
    hand: { point: { x: 4, y: 3 } },
  });
  const observation = trackSecondFrame(image);
  const states = getLikeliestStates(observation.probabilities);
  const hiddenPoints = occludedPoints.filter(
    ({ x, y }) => states[y * SIZE + x] === HIDDEN,
  );

  expect(hiddenPoints.length).toBeGreaterThan(occludedPoints.length / 2);
});

test.each([
  ['a drift', { boardShift: { x: 0.15, y: -0.1 } }],
  [
    'a shift with a rotation',
    { boardShift: { x: -0.7, y: 0.5 }, boardRotation: 0.06 },
  ],
  ['a shift by exactly one cell', { boardShift: { x: 1, y: 0 } }],
  [
    'a shift by one cell of an empty board',
    { boardShift: { x: 0, y: 1 }, board: createEmptyBoard(SIZE) },
  ],
  ['a board under a hand', { hand: { point: { x: 4, y: 3 } } }],
  ['a large rotation', { boardRotation: 0.5 }],
])('follows %s', (_, options) => {
  const { image, grid } = renderFrame(options);

  expect(
    getErrorInCells(trackSecondFrame(image, options.board).grid, grid),
  ).toBeLessThan(0.2);
});

test('reports a shift as motion', () => {
  expect(
    trackSecondFrame(renderFrame({ boardShift: { x: 0.5, y: 0 } }).image)
      .hasMoved,
  ).toBe(true);
});

test.each([90, 180])(
  'keeps the orientation when the image rotates by %i degrees',
  async angle => {
    const { image } = renderFrame();
    const data = await sharp(image.data, { raw: { ...image, channels: 4 } })
      .rotate(angle)
      .raw()
      .toBuffer();
    const observation = trackSecondFrame({ ...image, data });

    expect(getLikeliestStates(observation.probabilities)).toEqual(
      encodeBoard(BOARD),
    );
  },
);

test('reports a black frame', () => {
  const image = {
    width: 64,
    height: 48,
    data: new Uint8Array(64 * 48 * 4).fill(5),
  };

  expect(trackSecondFrame(image)).toEqual({ status: 'blackFrame' });
});

test('reports an image without the board', () => {
  const image = renderNegativeScene({ ...SCENE_OPTIONS, kind: 'table' });

  expect(trackSecondFrame(image)).toEqual({ status: 'boardLost' });
});
