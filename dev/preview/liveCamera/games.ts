import { applyChanges, createEmptyBoard } from '../../../src/go/board';
import { replayMoves } from '../../../src/go/replay';
import type { Board, BoardSize } from '../../../src/types/board';
import type { Move } from '../../../src/types/record';
import { createSampleMoves, parseMoves } from '../../samples/games';

export interface LiveGame {
  moves: Move[];
  /** Index `n` is the board after `n` of `moves`. */
  boards: Board[];
}

const IN_PROGRESS_MOVE_COUNT = 60;
const HANDICAP_GAME_MOVE_COUNT = 40;
/** Free placement on points that the sample game does not use. */
const HANDICAP_COORDINATES = 'Q16 K10 D13';

function createSampleGame(boardSize: BoardSize, startIndex = 0): LiveGame {
  const moves = createSampleMoves(boardSize);
  return {
    moves: moves.slice(startIndex),
    boards: replayMoves(createEmptyBoard(boardSize), moves).slice(startIndex),
  };
}

function createHandicapGame(): LiveGame {
  const setup = applyChanges(
    createEmptyBoard(19),
    parseMoves(19, HANDICAP_COORDINATES).flatMap(({ point }) =>
      point ? { point, state: 'B' as const } : [],
    ),
  );
  const moves = createSampleMoves(19).slice(1, HANDICAP_GAME_MOVE_COUNT);
  return { moves, boards: replayMoves(setup, moves) };
}

const GAME_FACTORIES = {
  even19: () => createSampleGame(19),
  even9: () => createSampleGame(9),
  handicap: createHandicapGame,
  inProgress: () => createSampleGame(19, IN_PROGRESS_MOVE_COUNT),
};

export type LiveGameName = keyof typeof GAME_FACTORIES;
export const LIVE_GAME_NAMES = Object.keys(GAME_FACTORIES) as LiveGameName[];

const games: Partial<Record<LiveGameName, LiveGame>> = {};

export function getLiveGame(name: LiveGameName): LiveGame {
  return (games[name] ??= GAME_FACTORIES[name]());
}
