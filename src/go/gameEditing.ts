import { MIN_HANDICAP_STONE_COUNT, type Board } from '../types/board';
import { MAX_HANDICAP } from '../types/gameInfo';
import type { GameRecord, Move } from '../types/record';
import { listPoints } from './board';
import { recomputeMoves } from './moveEditing';
import { countCaptures, getSetupBoard } from './replay';

export type SetupResult =
  | { status: 'edited'; record: GameRecord }
  | { status: 'conflict'; blockedMove: Move };

/** Replaces the moves. Capture counts change by the difference, which keeps a manual adjustment. */
export function replaceMoves(record: GameRecord, moves: Move[]): GameRecord {
  const { info } = record;
  const before = countCaptures(record.moves);
  const after = countCaptures(moves);
  return {
    ...record,
    moves,
    toMove: moves[0]?.color ?? record.toMove,
    info: {
      ...info,
      capturesBlack: Math.max(0, info.capturesBlack + after.B - before.B),
      capturesWhite: Math.max(0, info.capturesWhite + after.W - before.W),
    },
  };
}

/** The handicap of a game that starts on `board`; 0 unless it holds handicap stones alone. */
export function detectHandicap(board: Board): number {
  const blackCount = listPoints(board, 'B').length;
  const isHandicap =
    listPoints(board, 'W').length === 0 &&
    blackCount >= MIN_HANDICAP_STONE_COUNT &&
    blackCount <= MAX_HANDICAP;
  return isHandicap ? blackCount : 0;
}

/**
 * Replays the game from `setup`, or names the first move that becomes illegal.
 * When White moves first, a handicap that matched the old stones follows the new ones.
 */
export function replaceSetup(record: GameRecord, setup: Board): SetupResult {
  const result = recomputeMoves({ setup, moves: record.moves });
  if (result.status === 'conflict') {
    return { status: 'conflict', blockedMove: record.moves[result.moveIndex] };
  }
  const edited = replaceMoves(record, result.moves);
  const { info } = edited;
  const followsStones =
    record.toMove === 'W' &&
    info.handicap === detectHandicap(getSetupBoard(record));
  return {
    status: 'edited',
    record: {
      ...edited,
      setupBlack: listPoints(setup, 'B'),
      setupWhite: listPoints(setup, 'W'),
      info: followsStones ? { ...info, handicap: detectHandicap(setup) } : info,
    },
  };
}
