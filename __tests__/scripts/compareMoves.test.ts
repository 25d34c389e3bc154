import {
  countMatchingStones,
  listPlayedStones,
} from '../../scripts/evaluate/sequences/compareMoves';

const createStones = columns => columns.map(x => ({ color: 'B', x, y: 0 }));

test.each([
  ['equal lists', [1, 2, 3, 4], 4],
  ['a missing move', [1, 3, 4], 3],
  ['two exchanged moves', [3, 2, 1, 4], 2],
])('counts the common subsequence of %s', (_, columns, expectedCount) => {
  expect(
    countMatchingStones(createStones(columns), createStones([1, 2, 3, 4])),
  ).toBe(expectedCount);
});

test('leaves out passes', () => {
  expect(
    listPlayedStones([
      { color: 'W', point: null },
      { color: 'B', point: { x: 1, y: 0 } },
    ]),
  ).toEqual(createStones([1]));
});
