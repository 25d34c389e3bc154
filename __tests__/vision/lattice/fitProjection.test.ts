import { getDistance } from '../../../src/go/board';
import { fitProjection } from '../../../src/vision/lattice/fitProjection';

const CELL_SIZE = 30;
const SIZE = { columnCount: 19, rowCount: 19 };

const listMatches = projectToPixels =>
  Array.from({ length: 361 }, (_, index) => {
    const source = { x: index % 19, y: Math.floor(index / 19) };
    return { source, target: projectToPixels(source) };
  });
const projectFlat = ({ x, y }) => ({ x: CELL_SIZE * x, y: CELL_SIZE * y });
const getCellDistance = (first, second) =>
  getDistance(first, second) / CELL_SIZE;

test('the fit follows a bent board', () => {
  const projectBent = ({ x, y }) =>
    projectFlat({ x, y: y + 0.6 * ((x - 9) / 9) ** 2 });
  const projectToPixels = fitProjection(listMatches(projectBent), SIZE);
  expect(
    getCellDistance(
      projectToPixels({ x: 9, y: 9 }),
      projectBent({ x: 9, y: 9 }),
    ),
  ).toBeLessThan(0.05);
});

test('the fit ignores one stone that is far off its point', () => {
  const matches = listMatches(projectFlat);
  matches[0].target = projectFlat({ x: 0.4, y: 0.4 });
  const projectToPixels = fitProjection(matches, SIZE);
  expect(
    getCellDistance(projectToPixels({ x: 0, y: 0 }), { x: 0, y: 0 }),
  ).toBeLessThan(0.03);
});

test('three matches give no fit', () => {
  expect(fitProjection(listMatches(projectFlat).slice(0, 3), SIZE)).toBeNull();
});
