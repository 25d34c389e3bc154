import { diffBoards } from '../go/board';
import { createMove, getFinalBoard, type Game } from '../go/moveEditing';
import type { Board, Color } from '../types/board';
import type { Grid } from '../types/image';
import type { Move } from '../types/record';
import { createTrackerState } from '../vision/tracking/trackBoard';
import { commitEdit } from './actions';
import { listLikelyMoves } from './proposal';
import { createCertainReading, listDifferences, MIN_WEIGHT } from './reading';
import {
  countDifferences,
  replacePasses,
  rewriteMisplacedMoves,
} from './rewriteMoves';
import { findBestHypothesis } from './search/beamSearch';
import { createKeyFrame } from './search/keyFrames';
import { listMoves } from './search/moveList';
import { assertGridMatchesBoard, getNextColor, startSearch } from './state';
import type { LiveState } from './types';

export interface Correction {
  board: Board;
  grid: Grid;
  /** Set when the player chose the side to move. */
  nextColor?: Color;
}

/** The search may take a stone for a misreading; a second round adds that one too. */
const APPEND_ROUND_COUNT = 2;
/** Enough weight to outweigh the cost of any legal move or pass. */
const TARGET_REPEAT_COUNT = 4;

/** Appends the legal moves that bring `game` closest to `target`. */
function appendMoves(
  game: Game,
  target: Board,
  { firstColor, timestamp }: { firstColor: Color; timestamp: string },
): Game {
  const moves = [...game.moves];
  const board = getFinalBoard(game);
  const window = startSearch({ board, moves, ignoredReadings: [] }, firstColor);
  window.frames.push({
    ...createKeyFrame(createCertainReading(target), timestamp),
    repeatCount: TARGET_REPEAT_COUNT,
  });
  const best = findBestHypothesis(window);
  moves.splice(window.startIndex, moves.length, ...listMoves(best, window));
  return { ...game, moves };
}

/** Records what still differs from `target` as corrections, or as the setup. */
function addCorrections(game: Game, target: Board): Game {
  const lastMove = game.moves.at(-1);
  if (lastMove === undefined) {
    return { setup: target, moves: [] };
  }
  const uncorrected = [
    ...game.moves.slice(0, -1),
    { ...lastMove, corrections: [] },
  ];
  const board = getFinalBoard({ ...game, moves: uncorrected });
  const corrections = diffBoards(board, target);
  return {
    ...game,
    moves: [...game.moves.slice(0, -1), { ...lastMove, corrections }],
  };
}

function listUncommittedPassIndices(
  { moves }: Game,
  committedMoves: readonly Move[],
): number[] {
  return moves
    .filter(
      ({ point, index }) =>
        point === null && committedMoves[index]?.point !== null,
    )
    .map(({ index }) => index);
}

/** Continues from a board that the player fixed, rewriting moves where it can. */
export function correctBoard(
  state: LiveState,
  { board, grid, nextColor }: Correction,
): LiveState {
  assertGridMatchesBoard(grid, state.board);
  assertGridMatchesBoard(grid, board);
  const { setup, lastTimestamp: timestamp } = state;
  const committed = { setup, moves: state.moves };
  const proposed = { setup, moves: listLikelyMoves(state) };
  let game: Game =
    countDifferences(committed, board) === 0 ? committed : proposed;
  game = rewriteMisplacedMoves(game, board);
  game = replacePasses(
    game,
    board,
    listUncommittedPassIndices(game, state.moves),
  );
  for (let round = 0; round < APPEND_ROUND_COUNT; round++) {
    game = appendMoves(game, board, {
      firstColor: state.firstColor,
      timestamp,
    });
  }
  game = addCorrections(game, board);

  const moves: Move[] = [...game.moves];
  const firstColor =
    moves.length === 0 ? nextColor ?? state.firstColor : state.firstColor;
  const color = getNextColor({ moves, firstColor });
  if (nextColor !== undefined && nextColor !== color) {
    const index = moves.length;
    moves.push(createMove({ index, color, point: null, timestamp }));
  }
  const ignoredReadings = state.lastReading
    ? listDifferences(board, state.lastReading, MIN_WEIGHT)
    : [];
  return commitEdit(
    {
      ...state,
      setup: game.setup,
      firstColor,
      grid,
      tracker: createTrackerState(grid),
      isLastFrameUnobstructed: false,
    },
    { moves, board, ignoredReadings },
  );
}
