import { applyChanges, getOpponent } from '../../src/go/board';
import { playMove } from '../../src/go/rules';
import type { Board, Color, Point } from '../../src/types/board';
import { createRandom, type Hand, type Random } from '../synthetic';
import type { PlayProfile } from './profiles';

export interface ScriptedMove {
  color: Color;
  /** Null for a pass. */
  point: Point | null;
}

export interface ScriptedGame {
  setup: Board;
  moves: readonly ScriptedMove[];
}

/** The conditions of a frame that change slowly or by accident. */
interface Environment {
  /** In cells. */
  boardShift: Point;
  /** In radians. */
  boardRotation: number;
  exposure: number;
  whiteBalance: [number, number, number];
}

export interface ScriptedFrame extends Environment {
  /** The stones that lie on the board, unlifted captures included. */
  board: Board;
  /** The number of moves played so far, passes included. */
  moveCount: number;
  hand: Hand | undefined;
  noiseSeed: number;
}

const OPENING_FRAME_COUNT = 2;
const CLOSING_FRAME_COUNT = 3;
const MAX_BUMP_CELLS = 0.7;
const MAX_BUMP_RADIANS = 0.025;
const DRIFT_PROBABILITY = 0.04;
const MAX_DRIFT_CELLS = 0.03;
const LIGHT_CHANGE_PROBABILITY = 0.02;
const HAND_SIDES = { B: 'bottom', W: 'top' } as const;

const INITIAL_ENVIRONMENT: Environment = {
  boardShift: { x: 0, y: 0 },
  boardRotation: 0,
  exposure: 1,
  whiteBalance: [1, 1, 1],
};

function pickWeightedIndex(random: Random, weights: readonly number[]): number {
  let remainder = random.getFloat(
    0,
    weights.reduce((sum, weight) => sum + weight),
  );
  const index = weights.findIndex(weight => (remainder -= weight) < 0);
  return Math.max(0, index);
}

function advanceEnvironment(
  environment: Environment,
  profile: PlayProfile,
  random: Random,
): Environment {
  const getOffset = (limit: number): number => random.getFloat(-limit, limit);
  const next = { ...environment };
  if (random.getBoolean(DRIFT_PROBABILITY)) {
    next.boardShift = {
      x: next.boardShift.x + getOffset(MAX_DRIFT_CELLS),
      y: next.boardShift.y + getOffset(MAX_DRIFT_CELLS),
    };
  }
  if (random.getBoolean(profile.bumpProbability)) {
    // Relative to the start, so that the board never leaves the picture.
    const limit = MAX_BUMP_CELLS / Math.SQRT2;
    next.boardShift = { x: getOffset(limit), y: getOffset(limit) };
    next.boardRotation = getOffset(MAX_BUMP_RADIANS);
  }
  if (random.getBoolean(LIGHT_CHANGE_PROBABILITY)) {
    next.exposure = 1 + getOffset(0.25);
    next.whiteBalance = [1 + getOffset(0.12), 1, 1 + getOffset(0.12)];
  }
  return next;
}

/** The hand of the player of `move`, within a cell of its point. */
function createHand(
  move: ScriptedMove | undefined,
  random: Random,
): Hand | undefined {
  if (!move?.point) {
    return undefined;
  }
  return {
    point: {
      x: move.point.x + random.getFloat(-1, 1),
      y: move.point.y + random.getFloat(-1, 1),
    },
    side: HAND_SIDES[move.color],
    seed: random.getInteger(0, 1e6),
  };
}

/** Lists the position after each number of moves, with the last move's captures. */
function listPositions({
  setup,
  moves,
}: ScriptedGame): { board: Board; captured: Point[] }[] {
  const positions = [{ board: setup, captured: [] as Point[] }];
  moves.forEach(({ color, point }, index) => {
    const { board } = positions[index];
    const result = point && playMove(board, color, point);
    if (result?.status === 'illegal') {
      throw new RangeError(`moves[${index}] is illegal: ${result.reason}`);
    }
    positions.push(result ?? { board, captured: [] });
  });
  return positions;
}

/** Turns a game into the frames that a camera over the board would take. */
export function createFrameScript({
  profile,
  seed,
  ...game
}: ScriptedGame & { profile: PlayProfile; seed: number }): ScriptedFrame[] {
  const { moves } = game;
  const random = createRandom(seed);
  const positions = listPositions(game);
  const frames: ScriptedFrame[] = [];
  let environment = INITIAL_ENVIRONMENT;
  let moveCount = 0;
  const addFrame = (board: Board, hand?: Hand): void => {
    const noiseSeed = frames.length;
    frames.push({ ...environment, board, moveCount, hand, noiseSeed });
    environment = advanceEnvironment(environment, profile, random);
  };

  for (let index = 0; index < OPENING_FRAME_COUNT; index++) {
    addFrame(game.setup);
  }
  let unliftedStones: Point[] = [];
  while (moveCount < moves.length) {
    const newMoveCount = pickWeightedIndex(random, profile.moveCountWeights);
    moveCount = Math.min(moves.length, moveCount + newMoveCount);
    const { board, captured } = positions[moveCount];
    const lastMove = moves[moveCount - 1];
    const remainingStones = newMoveCount > 0 ? captured : unliftedStones;
    unliftedStones = random.getBoolean(profile.slowCaptureProbability)
      ? remainingStones.slice(random.getInteger(0, remainingStones.length >> 1))
      : [];
    const hasHand = random.getBoolean(
      newMoveCount > 0
        ? profile.handAfterMoveProbability
        : profile.idleHandProbability,
    );
    // Without a new move, the hand is on its way to play the next one.
    const handMove = newMoveCount > 0 ? lastMove : moves[moveCount];
    const unliftedChanges = unliftedStones.map(point => ({
      point,
      state: getOpponent(lastMove.color),
    }));
    addFrame(
      applyChanges(board, unliftedChanges),
      hasHand ? createHand(handMove, random) : undefined,
    );
  }
  for (let index = 0; index < CLOSING_FRAME_COUNT; index++) {
    addFrame(positions[moveCount].board);
  }
  return frames;
}
