import { createEmptyBoard } from '../../../src/go/board';
import { isGoDiagram } from '../../../src/vision/diagram/verification';

/** A grid whose first two rows hold white stones with `confidence`. */
function createDiagram({ rowCount = 5, confidence = 0.4, bottomScore = 2 }) {
  const board = createEmptyBoard(9, rowCount).map((row, y) =>
    row.map(() => (y < 2 ? 'W' : null)),
  );
  return {
    grid: { columnCount: 9, rowCount },
    reading: {
      board,
      confidences: board.map(row => row.map(state => (state ? confidence : 1))),
    },
    edgeScores: { left: 2, right: 2, top: 2, bottom: bottomScore },
  };
}

test('rejects a closed 9×5 grid with many flagged points', () => {
  expect(isGoDiagram(createDiagram({}))).toBe(false);
});

test.each([
  ['a closed 9×5 grid without flagged points', { confidence: 1 }],
  ['an open 9×5 grid with many flagged points', { bottomScore: -2 }],
  ['a whole 9×9 board with many flagged points', { rowCount: 9 }],
])('accepts %s', (_, options) => {
  expect(isGoDiagram(createDiagram(options))).toBe(true);
});
