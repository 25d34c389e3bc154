import {
  createGridProjection,
  isValidGrid,
} from '../../src/vision/gridProjection';
import { expectClosePoints } from '../support/points';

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

test('a grid projection maps the outermost points to the corners', () => {
  const projectToImage = createGridProjection(createGrid(TRAPEZOID));
  expectClosePoints(projectToImage({ x: 0, y: 0 }), { x: 0.3, y: 0.2 });
  expectClosePoints(projectToImage({ x: 18, y: 18 }), { x: 0.9, y: 0.8 });
});

test('a grid projection maps the center to where the diagonals cross', () => {
  expectClosePoints(
    createGridProjection(createGrid(TRAPEZOID))({ x: 9, y: 9 }),
    { x: 0.5, y: 0.4 },
  );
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
    'NaN',
    [
      [NaN, 0],
      [1, 0],
      [1, 1],
      [0, 1],
    ],
    false,
  ],
])('isValidGrid classifies %s corners', (_, points, isValid) => {
  expect(isValidGrid(createGrid(points))).toBe(isValid);
});
