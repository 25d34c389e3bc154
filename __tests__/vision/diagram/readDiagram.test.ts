import fc from 'fast-check';
import {
  createRandomPosition,
  renderDiagramScene,
} from '../../../dev/synthetic';
import { formatBoard } from '../../../src/go/board';
import { readDiagram } from '../../../src/vision/diagram/readDiagram';

const board = createRandomPosition({
  seed: 3,
  columnCount: 12,
  rowCount: 8,
  density: 0.4,
});
const OPTIONS = {
  board,
  corner: 'bl',
  seed: 1,
  width: 560,
  height: 420,
} as const;
const { image, grid, projectToPixels } = renderDiagramScene(OPTIONS);

function locatePoint(x, y) {
  const pixel = projectToPixels({ x, y });
  return { x: pixel.x / image.width, y: pixel.y / image.height };
}

test('reads the stones under corners that are a quarter of a cell off', () => {
  const corners = [
    locatePoint(0.25, 0),
    locatePoint(11, -0.25),
    locatePoint(10.8, 7.15),
    locatePoint(-0.15, 6.8),
  ];
  const reading = readDiagram({ image, grid: { ...grid, corners } });
  expect(formatBoard(reading.board)).toBe(formatBoard(board));
});

test('reads a smaller region than the diagram shows', () => {
  const corners = [
    locatePoint(0, 3),
    locatePoint(4, 3),
    locatePoint(4, 7),
    locatePoint(0, 7),
  ];
  const reading = readDiagram({
    image,
    grid: { corners, columnCount: 5, rowCount: 5 },
  });
  expect(reading.board).toEqual(board.slice(3).map(row => row.slice(0, 5)));
});

test.each([-0.25, 0.25])(
  'follows a page of curvature %d between its corners',
  curvature => {
    const scene = renderDiagramScene({ ...OPTIONS, curvature });
    expect(formatBoard(readDiagram(scene).board)).toBe(formatBoard(board));
  },
);

test('gives a confidence of 0 to points outside the image', () => {
  const corners = grid.corners.map(({ x, y }) => ({ x: x + 2, y }));
  const { confidences } = readDiagram({ image, grid: { ...grid, corners } });
  expect(Math.max(...confidences.flat())).toBe(0);
});

test('returns a reading of the requested size for any corners', () => {
  const coordinate = fc.oneof(fc.double({ min: -2, max: 3 }), fc.constant(0.5));
  const corner = fc.record({ x: coordinate, y: coordinate });
  const lineCount = fc.integer({ min: 2, max: 5 });
  const grids = fc.record({
    corners: fc.tuple(corner, corner, corner, corner),
    columnCount: lineCount,
    rowCount: lineCount,
  });
  fc.assert(
    fc.property(grids, anyGrid => {
      const confidences = readDiagram({
        image,
        grid: anyGrid,
      }).confidences.flat();
      expect(confidences).toHaveLength(anyGrid.columnCount * anyGrid.rowCount);
      expect(confidences.every(value => value >= 0 && value <= 1)).toBe(true);
    }),
    { seed: 1, numRuns: 60 },
  );
});
