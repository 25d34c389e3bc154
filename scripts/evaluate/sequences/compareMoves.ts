import type { ScriptedMove } from '../../../dev/simulation/script';
import type { Color } from '../../../src/types/board';

export interface Stone {
  color: Color;
  x: number;
  y: number;
}

/** Leaves out the passes. */
export function listPlayedStones(moves: readonly ScriptedMove[]): Stone[] {
  return moves.flatMap(({ color, point }) =>
    point ? { color, ...point } : [],
  );
}

/** The length of the longest common subsequence. */
export function countMatchingStones(
  actual: readonly Stone[],
  expected: readonly Stone[],
): number {
  let lengths = new Array<number>(expected.length + 1).fill(0);
  for (const { color, x, y } of actual) {
    const nextLengths = [0];
    expected.forEach((other, index) => {
      const isMatch = other.color === color && other.x === x && other.y === y;
      nextLengths.push(
        isMatch
          ? lengths[index] + 1
          : Math.max(lengths[index + 1], nextLengths[index]),
      );
    });
    lengths = nextLengths;
  }
  return lengths[expected.length];
}
