import {
  createRandomPosition,
  renderBoardScene,
  renderDiagramScene,
} from '../../../dev/synthetic';
import {
  applyChanges,
  createEmptyBoard,
  listPoints,
} from '../../../src/go/board';
import { createPixelProjection } from '../../../src/vision/gridProjection';

const board = createRandomPosition({ seed: 1, columnCount: 9, density: 0.4 });
const OPTIONS = { board, seed: 5, width: 240, height: 240 };

function readBlue({ image, grid }, point) {
  const { x, y } = createPixelProjection(grid, image)(point);
  return image.data[(Math.floor(y) * image.width + Math.floor(x)) * 4 + 2];
}

function isSameImage(first, second) {
  return Buffer.from(first.image.data).equals(Buffer.from(second.image.data));
}

describe.each([
  ['board', options => renderBoardScene({ ...OPTIONS, ...options })],
  [
    'diagram',
    options => renderDiagramScene({ ...OPTIONS, corner: 'tl', ...options }),
  ],
])('a %s scene', (_, renderScene) => {
  test('depends only on its options', () => {
    const first = renderScene({ difficulty: 'varied' });
    const other = renderScene({ difficulty: 'varied', seed: 6 });
    expect(isSameImage(first, other)).toBe(false);
    expect(isSameImage(first, renderScene({ difficulty: 'varied' }))).toBe(
      true,
    );
  });

  test('shows each stone where its grid says', () => {
    const scene = renderScene({});
    const readStones = color =>
      listPoints(board, color).map(point => readBlue(scene, point));
    expect(Math.max(...readStones('B'))).toBeLessThan(110);
    expect(Math.min(...readStones('W'))).toBeGreaterThan(170);
  });
});

test('a new stone changes only the pixels near it', () => {
  const [point] = listPoints(board, null);
  const before = renderBoardScene(OPTIONS);
  const after = renderBoardScene({
    ...OPTIONS,
    board: applyChanges(board, [{ point, state: 'B' }]),
  });
  const changedCount = after.image.data.filter(
    (value, index) => value !== before.image.data[index],
  ).length;
  expect(changedCount).toBeGreaterThan(0);
  expect(changedCount).toBeLessThan(after.image.data.length / 50);
});

test('the grid follows a board that is shifted and turned', () => {
  const scene = renderBoardScene({
    ...OPTIONS,
    boardShift: { x: 0.6, y: 0 },
    boardRotation: 0.05,
  });
  expect(scene.grid).not.toEqual(renderBoardScene(OPTIONS).grid);
  expect(
    Math.max(...listPoints(board, 'B').map(point => readBlue(scene, point))),
  ).toBeLessThan(110);
});

test('a hand hides the points between its fingertips and its side of the board', () => {
  const { occludedPoints } = renderBoardScene({
    ...OPTIONS,
    board: createEmptyBoard(19),
    hand: { point: { x: 9, y: 9 }, side: 'bottom' },
  });
  expect(occludedPoints.some(({ y }) => y === 18)).toBe(true);
  expect(occludedPoints.every(({ y }) => y >= 7)).toBe(true);
});

test('a random position has the requested density and balanced colors', () => {
  const position = createRandomPosition({
    seed: 2,
    columnCount: 10,
    density: 0.6,
  });
  expect(listPoints(position, 'B')).toHaveLength(30);
  expect(listPoints(position, 'W')).toHaveLength(30);
});
