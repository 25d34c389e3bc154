import { getDistance } from '../../go/board';
import { ACTIVATION_SCALE, type Tensor } from '../../vision/network/types';
import { getOpponentCode, toPoint } from '../cells';
import {
  MAX_TRACED_LIBERTY_COUNT,
  listNeighbors,
  STATE_MASK,
  traceChain,
  type Placement,
} from './position';
import { PASS } from './types';

/** A move with the position before it and the two moves that led there. */
export interface MoveContext {
  size: number;
  cells: Uint8Array;
  index: number;
  color: number;
  placement: Placement;
  /** The opponent's last move, or `PASS`. */
  lastIndex: number;
  /** The player's own last move, or `PASS`. */
  ownLastIndex: number;
}

export const FEATURE_COUNT = 176;

const MOVE_RADIUS = 2;
const LAST_MOVE_RADIUS = 1;
/** The last move's exact offset is encoded up to this many lines away. */
const MAX_EXACT_OFFSET = 3;
const DISTANCE_LIMITS = [1, 1.5, 2, 2.5, 3.2, 4.5, 6.5, 9];
const OFF_BOARD = -1;
const LINE_COUNT = 5;
const SIDES = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];

/** A rotation or reflection, as the board steps for one step along each axis. */
type Symmetry = [xx: number, xy: number, yx: number, yy: number];

interface Neighborhood {
  origin: number;
  size: number;
  symmetry: Symmetry;
}

/** Writes one-hot groups one after another. */
class FeatureWriter {
  readonly data = new Int16Array(FEATURE_COUNT);
  private offset = 0;

  /** A `value` outside 0 to `count - 1` leaves the group at zero. */
  addGroup(value: number, count: number): void {
    if (value >= 0 && value < count) {
      this.data[this.offset + value] = ACTIVATION_SCALE;
    }
    this.offset += count;
  }
}

/** Orients the board so that the offset (`dx`, `dy`) has x ≥ y ≥ 0. */
function getSymmetry(dx: number, dy: number): Symmetry {
  const signX = dx < 0 ? -1 : 1;
  const signY = dy < 0 ? -1 : 1;
  return Math.abs(dx) >= Math.abs(dy)
    ? [signX, 0, 0, signY]
    : [0, signY, signX, 0];
}

/** Returns `OFF_BOARD` outside the board. */
function getOffsetIndex(
  { origin, size, symmetry }: Neighborhood,
  dx: number,
  dy: number,
): number {
  const x = (origin % size) + dx * symmetry[0] + dy * symmetry[2];
  const y = Math.floor(origin / size) + dx * symmetry[1] + dy * symmetry[3];
  return x < 0 || y < 0 || x >= size || y >= size ? OFF_BOARD : y * size + x;
}

/** Encodes each point as the player's stone, the opponent's or off the board. */
function addPattern(
  writer: FeatureWriter,
  { cells, color }: MoveContext,
  neighborhood: Neighborhood,
  radius: number,
): void {
  const patternStates = [color, getOpponentCode(color), OFF_BOARD];
  for (let dy = -radius; dy <= radius; dy++) {
    for (let dx = -radius; dx <= radius; dx++) {
      const index = getOffsetIndex(neighborhood, dx, dy);
      const state = index === OFF_BOARD ? OFF_BOARD : cells[index] & STATE_MASK;
      writer.addGroup(patternStates.indexOf(state), patternStates.length);
    }
  }
}

/** Returns `MAX_TRACED_LIBERTY_COUNT` or more unless a stone of `color` is at `index`. */
function countLiberties(
  { cells, size }: MoveContext,
  index: number,
  color: number,
): number {
  return index >= 0 && (cells[index] & STATE_MASK) === color
    ? traceChain(cells, index, size).liberties.length
    : MAX_TRACED_LIBERTY_COUNT;
}

function getDistanceClass(first: number, second: number, size: number): number {
  if (first === PASS || second === PASS) {
    return -1;
  }
  const distance = getDistance(toPoint(first, size), toPoint(second, size));
  return DISTANCE_LIMITS.filter(limit => distance > limit).length;
}

/** Describes a move by its surroundings and its relation to the last two moves. */
export function encodeMove(context: MoveContext): Tensor {
  const { size, index, color, placement, lastIndex, ownLastIndex } = context;
  const opponent = getOpponentCode(color);
  const anchor = lastIndex === PASS ? index : lastIndex;
  const { x, y } = toPoint(index, size);
  const anchorPoint = toPoint(anchor, size);
  const [dx, dy] = [anchorPoint.x - x, anchorPoint.y - y];
  const neighborhood = { origin: index, size, symmetry: getSymmetry(dx, dy) };
  const writer = new FeatureWriter();
  const addLiberties = (count: number): void =>
    writer.addGroup(count - 1, MAX_TRACED_LIBERTY_COUNT - 1);

  addPattern(writer, context, neighborhood, MOVE_RADIUS);
  addPattern(
    writer,
    context,
    { ...neighborhood, origin: anchor },
    LAST_MOVE_RADIUS,
  );
  for (const [sideX, sideY] of SIDES) {
    const neighbor = getOffsetIndex(neighborhood, sideX, sideY);
    addLiberties(countLiberties(context, neighbor, color));
    addLiberties(countLiberties(context, neighbor, opponent));
  }
  addLiberties(placement.chain.liberties.length);
  addLiberties(countLiberties(context, anchor, opponent));
  const adjacentLibertyCounts = listNeighbors(anchor, size).map(neighbor =>
    countLiberties(context, neighbor, color),
  );
  addLiberties(Math.min(...adjacentLibertyCounts));
  writer.addGroup(Math.min(2, placement.captured.length) - 1, 2);
  writer.addGroup(Math.min(x, y, size - 1 - x, size - 1 - y), LINE_COUNT);

  const major = Math.max(Math.abs(dx), Math.abs(dy));
  const minor = Math.min(Math.abs(dx), Math.abs(dy));
  const offsetCount = MAX_EXACT_OFFSET + 1;
  writer.addGroup(major * offsetCount + minor, offsetCount ** 2);
  for (const [first, second] of [
    [index, lastIndex],
    [index, ownLastIndex],
    [lastIndex, ownLastIndex],
  ]) {
    writer.addGroup(
      getDistanceClass(first, second, size),
      DISTANCE_LIMITS.length + 1,
    );
  }
  const { data } = writer;
  return { width: 1, height: 1, channelCount: FEATURE_COUNT, data };
}
