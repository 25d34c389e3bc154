import sharp from 'sharp';
import {
  createRandomPosition,
  renderBoardScene,
  renderNegativeScene,
} from '../../../dev/synthetic';
import { applyChanges, createEmptyBoard } from '../../../src/go/board';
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
const ROOM = { seed: 1, width: 360, height: 360, viewpoint: { fill: 0.65 } };
const BOARD = createRandomPosition({
  seed: 3,
  columnCount: SIZE,
  density: 0.3,
});

function render(options = {}) {
  return renderBoardScene({ ...ROOM, board: BOARD, ...options });
}

/** Tracks from a plain frame of `board` into `image`. */
function trackInto(image, board = BOARD) {
  const first = render({ board });
  const expectedStates = encodeBoard(board);
  const { tracker } = trackBoard({
    image: first.image,
    tracker: createTrackerState(first.grid),
    expectedStates,
  });
  return trackBoard({ image, tracker, expectedStates }).observation;
}

function getErrorInCells(actual, expected) {
  const getDistance = (first, second) =>
    Math.hypot(first.x - second.x, first.y - second.y);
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

test('reads a new stone', () => {
  const board = applyChanges(createEmptyBoard(SIZE), [
    { point: { x: 2, y: 6 }, state: 'W' },
  ]);
  const observation = trackInto(
    render({ board }).image,
    createEmptyBoard(SIZE),
  );

  expect(getLikeliestStates(observation.probabilities)).toEqual(
    encodeBoard(board),
  );
  expect(observation.hasMoved).toBe(false);
});

test('reads the same stones in another light', () => {
  const observation = trackInto(
    render({ exposure: 0.6, whiteBalance: [1.2, 1, 0.8] }).image,
  );

  expect(getLikeliestStates(observation.probabilities)).toEqual(
    encodeBoard(BOARD),
  );
});

test('hides the points under a hand and keeps the grid', () => {
  const { image, grid, occludedPoints } = render({
    hand: { point: { x: 4, y: 3 } },
  });
  const observation = trackInto(image);
  const states = getLikeliestStates(observation.probabilities);
  const hiddenPoints = occludedPoints.filter(
    ({ x, y }) => states[y * SIZE + x] === HIDDEN,
  );

  expect(hiddenPoints.length).toBeGreaterThan(occludedPoints.length / 2);
  expect(getErrorInCells(observation.grid, grid)).toBeLessThan(0.2);
});

test.each([
  ['a drift', { boardShift: { x: 0.15, y: -0.1 } }],
  [
    'a bump with a turn',
    { boardShift: { x: -0.7, y: 0.5 }, boardRotation: 0.06 },
  ],
  ['a shift by exactly one cell', { boardShift: { x: 1, y: 0 } }],
  [
    'a shift by one cell of an empty board',
    { boardShift: { x: 0, y: 1 }, board: createEmptyBoard(SIZE) },
  ],
  ['a large turn', { boardRotation: 0.5 }],
])('follows %s', (_, options) => {
  const { image, grid } = render(options);

  expect(
    getErrorInCells(trackInto(image, options.board).grid, grid),
  ).toBeLessThan(0.2);
});

test('reports a bump as motion', () => {
  expect(
    trackInto(render({ boardShift: { x: 0.5, y: 0 } }).image).hasMoved,
  ).toBe(true);
});

test.each([90, 180])(
  'keeps the orientation when the picture turns by %i degrees',
  async angle => {
    const { image } = render();
    const data = await sharp(image.data, { raw: { ...image, channels: 4 } })
      .rotate(angle)
      .raw()
      .toBuffer();
    const observation = trackInto({ ...image, data });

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

  expect(trackInto(image)).toEqual({ status: 'blackFrame' });
});

test('reports a picture without the board', () => {
  const image = renderNegativeScene({ ...ROOM, kind: 'table' });

  expect(trackInto(image)).toEqual({ status: 'boardLost' });
});
