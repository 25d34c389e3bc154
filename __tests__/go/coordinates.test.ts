import {
  formatPoint,
  getRegionOrigin,
  listStarPoints,
} from '../../src/go/coordinates';

test('column labels skip I', () => {
  expect(formatPoint({ x: 8, y: 18 }, 19)).toBe('J1');
});

test.each([
  [9, 5],
  [13, 5],
  [19, 9],
])('a board of size %i has %i star points', (boardSize, expectedCount) => {
  expect(listStarPoints(boardSize)).toHaveLength(expectedCount);
});

test.each([
  ['tl', { x: 0, y: 0 }],
  ['tr', { x: 12, y: 0 }],
  ['bl', { x: 0, y: 13 }],
  ['br', { x: 12, y: 13 }],
])('a 7×6 region at %s starts at %j', (corner, expected) => {
  expect(getRegionOrigin({ cols: 7, rows: 6, corner })).toEqual(expected);
});
