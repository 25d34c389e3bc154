import fc from 'fast-check';
import {
  createGridProjection,
  isValidGrid,
} from '../../src/vision/gridProjection';
import {
  fitHomography,
  invertHomography,
  projectPoint,
} from '../../src/vision/homography';

const createGrid = points => ({
  corners: points.map(([x, y]) => ({ x, y })),
  columnCount: 19,
  rowCount: 19,
});
const TRAPEZOID = [
  [0.3, 0.2],
  [0.7, 0.2],
  [0.9, 0.8],
  [0.1, 0.8],
];
const PERSPECTIVE = [30, 4, 100, -2, 25, 80, 0.004, 0.01, 1];

function expectClosePoints(actual, expected) {
  expect(actual.x).toBeCloseTo(expected.x, 6);
  expect(actual.y).toBeCloseTo(expected.y, 6);
}

test('a grid projection maps the outermost points to the corners', () => {
  const projectToImage = createGridProjection(createGrid(TRAPEZOID));
  expectClosePoints(projectToImage({ x: 0, y: 0 }), { x: 0.3, y: 0.2 });
  expectClosePoints(projectToImage({ x: 18, y: 18 }), { x: 0.9, y: 0.8 });
});

test('a grid projection maps the center to where the diagonals cross', () => {
  expectClosePoints(
    createGridProjection(createGrid(TRAPEZOID))({ x: 9, y: 9 }),
    {
      x: 0.5,
      y: 0.4,
    },
  );
});

test('the inverse homography restores any point', () => {
  const coordinate = fc.integer({ min: 0, max: 18 });
  fc.assert(
    fc.property(coordinate, coordinate, (x, y) => {
      expectClosePoints(
        projectPoint(
          invertHomography(PERSPECTIVE),
          projectPoint(PERSPECTIVE, { x, y }),
        ),
        { x, y },
      );
    }),
    { seed: 1 },
  );
});

test('a fit ignores a correspondence with a weight of 0', () => {
  const matches = [
    [0, 0],
    [8, 0],
    [8, 8],
    [0, 8],
  ].map(([x, y]) => ({
    source: { x, y },
    target: projectPoint(PERSPECTIVE, { x, y }),
  }));
  const outlier = { source: { x: 4, y: 4 }, target: { x: 0, y: 0 }, weight: 0 };
  expectClosePoints(
    projectPoint(fitHomography([...matches, outlier]), outlier.source),
    projectPoint(PERSPECTIVE, outlier.source),
  );
});

test('a fit to collinear points is null', () => {
  const matches = [0, 1, 2, 3].map(x => ({
    source: { x, y: 0 },
    target: { x, y: x },
  }));
  expect(fitHomography(matches)).toBeNull();
});

test.each([
  ['convex', TRAPEZOID, true],
  ['counterclockwise', [...TRAPEZOID].reverse(), true],
  [
    'crossed',
    [
      [0, 0],
      [1, 1],
      [1, 0],
      [0, 1],
    ],
    false,
  ],
  [
    'concave',
    [
      [0, 0],
      [1, 0],
      [0.2, 0.2],
      [0, 1],
    ],
    false,
  ],
  [
    'collapsed',
    [
      [0.5, 0.5],
      [0.5, 0.5],
      [0.5, 0.5],
      [0.5, 0.5],
    ],
    false,
  ],
  [
    'undefined',
    [
      [NaN, 0],
      [1, 0],
      [1, 1],
      [0, 1],
    ],
    false,
  ],
])('isValidGrid judges %s corners', (_, points, isValid) => {
  expect(isValidGrid(createGrid(points))).toBe(isValid);
});
