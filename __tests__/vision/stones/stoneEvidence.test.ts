import { createRandomPosition, renderBoardScene } from '../../../dev/synthetic';
import { listPoints } from '../../../src/go/board';
import { COLORS } from '../../../src/types/board';
import { createPixelProjection } from '../../../src/vision/gridProjection';
import { ImagePyramid } from '../../../src/vision/imagePyramid';
import { addColorEvidence } from '../../../src/vision/stones/colorEvidence';
import { correctWindow } from '../../../src/vision/stones/correctWindow';
import {
  interpretLogits,
  POINT_STATES,
} from '../../../src/vision/stones/pointReading';
import { refineUncertainPoints } from '../../../src/vision/stones/refineUncertainPoints';
import { CONFIDENCE_THRESHOLD } from '../../../src/vision/types';

const SEED = 50_003;
const SIZE = 9;
const board = createRandomPosition({
  seed: SEED,
  columnCount: SIZE,
  density: 0.5,
});
const { image, grid } = renderBoardScene({
  board,
  seed: SEED,
  width: 480,
  height: 480,
});
const view = {
  pyramid: new ImagePyramid(image),
  projectToPixels: createPixelProjection(grid, image),
};

/** Every point is certain and right, except the first with `state`, which is undecided. */
function createEvidence(state) {
  const points = POINT_STATES.flatMap((pointState, classIndex) =>
    listPoints(board, pointState).map(point => ({
      point,
      logits: [0, 1, 2, 3, 4].map(index => (index === classIndex ? 20 : 0)),
      weight: 0.5,
    })),
  );
  const undecided = points.find(
    ({ point }) => board[point.y][point.x] === state,
  );
  undecided.logits = [0, 0, 0, -20, -20];
  return { points, undecided };
}

test.each(POINT_STATES)('the refiner decides a point with state %s', state => {
  const { points, undecided } = createEvidence(state);
  refineUncertainPoints(view, points);
  expect(interpretLogits(undecided.logits).state).toBe(state);
});

test.each(POINT_STATES)(
  'the colors of other points decide a point with state %s',
  state => {
    const { points, undecided } = createEvidence(state);
    addColorEvidence(view, points);
    expect(interpretLogits(undecided.logits).state).toBe(state);
  },
);

describe('color conflicts', () => {
  /** The first `count` points with `actualState` read as `readState`, confidently enough to be references. */
  function findConflicts({ actualState, readState, count = 1 }) {
    const { points } = createEvidence(null);
    const selected = points
      .filter(({ point }) => board[point.y][point.x] === actualState)
      .slice(0, count);
    for (const evidence of selected) {
      evidence.logits = [
        ...POINT_STATES.map(state => (state === readState ? 7 : 0)),
        -20,
        -20,
      ];
    }
    return {
      conflictingPoints: addColorEvidence(view, points),
      selectedPoints: selected.map(({ point }) => point),
    };
  }

  test.each([
    ['an empty point read as white', { actualState: null, readState: 'W' }],
    [
      'six white stones read as black',
      { actualState: 'W', readState: 'B', count: 6 },
    ],
  ])('reports %s', (_, misreading) => {
    const { conflictingPoints, selectedPoints } = findConflicts(misreading);
    expect(conflictingPoints).toEqual(selectedPoints);
  });

  test.each(COLORS)(
    'does not report a %s stone that is read correctly',
    color => {
      expect(
        findConflicts({ actualState: color, readState: color })
          .conflictingPoints,
      ).toEqual([]);
    },
  );
});

test('a hidden point reads as empty and is flagged', () => {
  const { state, confidence } = interpretLogits([0, 1, 2, 9, 0]);
  expect(state).toBeNull();
  expect(confidence).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test.each([
  [0, 0],
  [1, 0],
  [0, -1],
])(
  'a window that is off by (%i, %i) cells ends on the board',
  (shiftX, shiftY) => {
    const projectToPixels = ({ x, y }) =>
      view.projectToPixels({ x: x + shiftX, y: y + shiftY });
    expect(
      correctWindow({ ...view, projectToPixels }, SIZE)({ x: 4, y: 4 }),
    ).toEqual(view.projectToPixels({ x: 4, y: 4 }));
  },
);
