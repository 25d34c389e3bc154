/** Rotates any `[y][x]` matrix by a quarter turn clockwise. */
export function rotateClockwise<T>(
  matrix: ReadonlyArray<ReadonlyArray<T>>,
): T[][] {
  return matrix[0].map((_, x) => matrix.map(row => row[x]).reverse());
}
