import type { Board, Color, Point, PointState } from '../../src/types/board';
import { createRandom, type Random } from './random';

interface PositionOptions {
  seed: number;
  columnCount: number;
  /** Defaults to `columnCount`. */
  rowCount?: number;
  /** Fraction of the points that hold a stone: 0.05 is an opening, 0.7 a finished game. */
  density: number;
}

const NEW_GROUP_PROBABILITY = 0.08;
const CONTACT_PROBABILITY = 0.3;
const MAX_ATTEMPTS_PER_STONE = 40;

function getNearbyPoint(random: Random, { x, y }: Point): Point {
  const distance = random.getBoolean(0.85) ? 1 : 2;
  return {
    x: x + random.getInteger(-distance, distance),
    y: y + random.getInteger(-distance, distance),
  };
}

/** Grows groups of both colors in contact. Liberties are not checked. */
export function createRandomPosition({
  seed,
  columnCount,
  rowCount = columnCount,
  density,
}: PositionOptions): Board {
  const random = createRandom(seed);
  const rows = Array.from({ length: rowCount }, () =>
    new Array<PointState>(columnCount).fill(null),
  );
  const stones: Array<Point & { color: Color }> = [];
  const stoneCount = Math.round(density * columnCount * rowCount);
  const attemptCount = stoneCount * MAX_ATTEMPTS_PER_STONE;
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    if (stones.length === stoneCount) {
      break;
    }
    const color = stones.length % 2 === 0 ? 'B' : 'W';
    const isNewGroup =
      stones.length === 0 || random.getBoolean(NEW_GROUP_PROBABILITY);
    const parent = isNewGroup ? null : random.pickItem(stones);
    const { x, y } = parent
      ? getNearbyPoint(random, parent)
      : {
          x: random.getInteger(0, columnCount - 1),
          y: random.getInteger(0, rowCount - 1),
        };
    const isAccepted =
      !parent ||
      parent.color === color ||
      random.getBoolean(CONTACT_PROBABILITY);
    if (isAccepted && rows[y]?.[x] === null) {
      rows[y][x] = color;
      stones.push({ x, y, color });
    }
  }
  return rows;
}
