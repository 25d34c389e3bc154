import { listPoints } from '../../go/board';
import { detectHandicap } from '../../go/gameEditing';
import {
  MIN_HANDICAP_STONE_COUNT,
  type Board,
  type BoardSize,
  type ByColor,
  type Color,
} from '../../types/board';

/** What the player chose; an omitted field follows the board. */
export interface GameChoices {
  boardSize?: BoardSize;
  handicap?: number;
  firstColor?: Color;
}

export interface GamePlan extends Required<GameChoices> {
  stoneCounts: ByColor<number>;
  opening: 'empty' | 'handicap' | 'inProgress';
  /** Why recording cannot start yet. */
  blocker: 'noBoard' | 'sizeMismatch' | 'handicapMismatch' | null;
}

function getOpening(
  { B, W }: ByColor<number>,
  detectedHandicap: number,
): GamePlan['opening'] {
  if (B + W === 0) {
    return 'empty';
  }
  return detectedHandicap > 0 ? 'handicap' : 'inProgress';
}

/** Combines the player's choices with `board`, the position that the camera sees. */
export function planGame(
  choices: GameChoices,
  board: Board | null,
  defaultSize: BoardSize,
): GamePlan {
  const stoneCounts = {
    B: listPoints(board ?? [], 'B').length,
    W: listPoints(board ?? [], 'W').length,
  };
  const detectedHandicap = detectHandicap(board ?? []);
  const opening = getOpening(stoneCounts, detectedHandicap);
  const boardSize =
    choices.boardSize ??
    (board?.length as BoardSize | undefined) ??
    defaultSize;
  const handicap = choices.handicap ?? detectedHandicap;
  const hasHandicapStones = handicap >= MIN_HANDICAP_STONE_COUNT;
  // In a game in progress, the surplus of black stones shows who moved last.
  const isWhiteNext =
    stoneCounts.W === 0
      ? hasHandicapStones || stoneCounts.B > 0
      : stoneCounts.B - stoneCounts.W >= Math.max(1, handicap);

  function findBlocker(): GamePlan['blocker'] {
    if (board === null) {
      return 'noBoard';
    }
    if (board.length !== boardSize) {
      return 'sizeMismatch';
    }
    return hasHandicapStones &&
      stoneCounts.W === 0 &&
      stoneCounts.B !== handicap
      ? 'handicapMismatch'
      : null;
  }

  return {
    boardSize,
    handicap,
    firstColor: choices.firstColor ?? (isWhiteNext ? 'W' : 'B'),
    stoneCounts,
    opening,
    blocker: findBlocker(),
  };
}
