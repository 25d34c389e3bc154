import type { Point } from '../../types/board';

export function getPointKey({ x, y }: Point): string {
  return `${x},${y}`;
}

export function toPointKeySet(points: readonly Point[] = []): Set<string> {
  return new Set(points.map(getPointKey));
}
