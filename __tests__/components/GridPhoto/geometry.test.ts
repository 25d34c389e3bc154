import fc from 'fast-check';
import {
  chooseViewport,
  moveCorner,
} from '../../../src/components/GridPhoto/geometry';
import {
  createCenteredGrid,
  createEmptyDraft,
  rotateDraft,
} from '../../../src/go/draft';
import { isValidGrid } from '../../../src/vision/gridProjection';
import { projectPoint } from '../../../src/vision/homography';

const imageSize = { width: 768, height: 1024 };
const viewSize = { width: 358, height: 220 };
const initialGrid = createCenteredGrid(imageSize, {
  columnCount: 9,
  rowCount: 9,
});
const focus = { grid: initialGrid, padding: { x: 56, y: 22 } };

function locateHandles(grid) {
  const { matrix } = chooseViewport({ grid, imageSize, viewSize }, focus);
  return grid.corners.map(corner => projectPoint(matrix, corner));
}

test('the photo rotates with the board, so the first handle stays at the top left', () => {
  const { grid } = rotateDraft({
    ...createEmptyDraft(9, null),
    grid: initialGrid,
  });

  const [handle] = locateHandles(grid);

  const [expectedHandle] = locateHandles(initialGrid);
  expect(handle.x).toBeCloseTo(expectedHandle.x);
  expect(handle.y).toBeCloseTo(expectedHandle.y);
});

test('every handle stays inside the view after any drags', () => {
  const distance = fc.integer({ min: -500, max: 500 });
  const arbitraryMove = fc.record({
    cornerIndex: fc.nat(3),
    offset: fc.record({ x: distance, y: distance }),
  });

  function applyMove(grid, move) {
    const view = { grid, imageSize, viewSize };
    const movedGrid = moveCorner(view, chooseViewport(view, focus), move);
    return isValidGrid(movedGrid) ? movedGrid : grid;
  }

  fc.assert(
    fc.property(fc.array(arbitraryMove), moves =>
      locateHandles(moves.reduce(applyMove, initialGrid)).every(
        ({ x, y }) =>
          x > 0 && x < viewSize.width && y > 0 && y < viewSize.height,
      ),
    ),
    { seed: 1 },
  );
});
