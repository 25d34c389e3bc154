import fc from 'fast-check';
import { createRandomPosition, renderBoardScene } from '../../dev/synthetic';
import { formatBoard } from '../../src/go/board';
import {
  createGridProjection,
  listCornerPoints,
} from '../../src/vision/gridProjection';
import { readBoard } from '../../src/vision/readBoard';

const SEED = 50_002;
const board = createRandomPosition({
  seed: SEED,
  columnCount: 9,
  density: 0.5,
});
const { image, grid } = renderBoardScene({
  board,
  seed: SEED,
  width: 480,
  height: 480,
});

function moveCorners(offsets) {
  const projectToImage = createGridProjection(grid);
  const corners = listCornerPoints(grid).map(({ x, y }, index) =>
    projectToImage({ x: x + offsets[index].x, y: y + offsets[index].y }),
  );
  return { ...grid, corners };
}

const createCornerArbitrary = arbitrary =>
  fc.array(arbitrary, { minLength: 4, maxLength: 4 });
const createPointArbitrary = (min, max) => {
  const coordinate = fc.double({ min, max, noNaN: true });
  return fc.record({ x: coordinate, y: coordinate });
};

test('reads the stones when each handle is up to a third of a cell off', () => {
  fc.assert(
    fc.property(
      createCornerArbitrary(createPointArbitrary(-1 / 3, 1 / 3)),
      offsets => {
        expect(
          formatBoard(readBoard({ image, grid: moveCorners(offsets) }).board),
        ).toBe(formatBoard(board));
      },
    ),
    { seed: 1, numRuns: 10 },
  );
});

test('reads the board in the order of its corners', () => {
  const corners = [...grid.corners].reverse();
  expect(
    formatBoard(readBoard({ image, grid: { ...grid, corners } }).board),
  ).toBe(formatBoard([...board].reverse()));
});

test.each([
  ['crossed', [0, 2, 1, 3].map(index => grid.corners[index])],
  ['collapsed', grid.corners.map(() => grid.corners[0])],
  ['outside the image', grid.corners.map(({ x, y }) => ({ x: x + 2, y }))],
])('corners that are %s give a confidence of 0', (_, corners) => {
  const { confidences } = readBoard({ image, grid: { ...grid, corners } });
  expect(confidences.flat()).toEqual(new Array(81).fill(0));
});

test('any corners give 81 confidences from 0 to 1', () => {
  fc.assert(
    fc.property(createCornerArbitrary(createPointArbitrary(-1, 2)), corners => {
      const { confidences } = readBoard({ image, grid: { ...grid, corners } });
      expect(
        confidences.flat().filter(value => value >= 0 && value <= 1),
      ).toHaveLength(81);
    }),
    { seed: 1, numRuns: 40 },
  );
});
