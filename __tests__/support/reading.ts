export function createReading(board, confidence = 1) {
  return { board, confidences: board.map(row => row.map(() => confidence)) };
}
