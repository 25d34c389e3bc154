import { diffBoards, isSamePoint } from '../go/board';
import {
  createMove,
  deleteMove,
  relocateMove,
  type EditResult,
  type Game,
} from '../go/moveEditing';
import { applyMove } from '../go/replay';
import type { Board, Color, Point } from '../types/board';
import type { Grid } from '../types/image';
import type { Move } from '../types/record';
import { createTrackerState } from '../vision/tracking/trackBoard';
import { commitEdit } from './actions';
import { listLikelyMoves } from './proposal';
import { createCertainReading, listDifferences } from './reading';
import { findBestHypothesis } from './search/beamSearch';
import { createStartHypothesis, listMoves } from './search/moveList';
import { createSearchWindow } from './search/window';
import { assertGridMatchesBoard, getNextColor } from './state';
import type { LiveState } from './types';

export interface Correction {
  board: Board;
  grid: Grid;
  /** Set when the player chose the side to move. */
  nextColor?: Color;
}

/** Each edit replays the whole game, so a correction tries only this many. */
const MAX_EDIT_COUNT = 8;
/** Enough weight to outweigh the cost of any legal move or pass. */
const TARGET_REPEAT_COUNT = 4;

function getFinalBoard({ setup, moves }: Game): Board {
  return moves.reduce(applyMove, setup);
}

function countDifferences(game: Game, target: Board): number {
  return diffBoards(getFinalBoard(game), target).length;
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Removes the stone of the move at `index` and keeps the colors alternating. */
function withdrawMove(game: Game, index: number): EditResult {
  const { moves } = game;
  const passIndex = [index + 1, index - 1].find(
    other => moves[other]?.point === null,
  );
  if (passIndex === undefined) {
    return index === moves.length - 1
      ? deleteMove(game, index)
      : relocateMove(game, index, null);
  }
  const result = deleteMove(game, index);
  return result.status === 'edited'
    ? deleteMove({ ...game, moves: result.moves }, Math.min(index, passIndex))
    : result;
}

/** Relocates or withdraws the moves whose stones `target` lacks, latest first. */
function rewriteMoves(source: Game, target: Board): Game {
  let game = source;
  let editCount = 0;
  for (let index = game.moves.length - 1; index >= 0; index--) {
    const { point, color } = game.moves[index] ?? {};
    if (!point || target[point.y][point.x] === color) {
      continue;
    }
    const isLatestAtPoint = !game.moves.some(
      (move, other) =>
        other >= index &&
        move.captured.some(stone => isSamePoint(stone, point)),
    );
    if (!isLatestAtPoint || editCount++ >= MAX_EDIT_COUNT) {
      continue;
    }
    const changes = diffBoards(getFinalBoard(game), target);
    const destination = changes
      .filter(change => change.state === color)
      .map(change => change.point)
      .sort((a, b) => getDistance(a, point) - getDistance(b, point))[0];
    const result = destination
      ? relocateMove(game, index, destination)
      : withdrawMove(game, index);
    if (
      result.status === 'edited' &&
      countDifferences({ ...game, moves: result.moves }, target) <=
        changes.length
    ) {
      game = { ...game, moves: result.moves };
    }
  }
  return game;
}

/** Appends the legal moves that bring `game` closest to `target`. */
function appendMoves(
  game: Game,
  target: Board,
  { firstColor, timestamp }: { firstColor: Color; timestamp: string },
): Game {
  const moves = [...game.moves];
  const window = createSearchWindow({
    board: getFinalBoard(game),
    moves,
    nextColor: getNextColor({ moves, firstColor }),
    ignoredReadings: [],
  });
  window.frames.push({
    reading: createCertainReading(target),
    firstTimestamp: timestamp,
    lastTimestamp: timestamp,
    repeatCount: TARGET_REPEAT_COUNT,
    missingCount: 0,
  });
  const start = createStartHypothesis(window);
  const best = findBestHypothesis(start, window.frames, window.size);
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
  game = rewriteMoves(game, board);
  game = appendMoves(game, board, { firstColor: state.firstColor, timestamp });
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
    ? listDifferences(board, state.lastReading)
    : [];
  return commitEdit(
    {
      ...state,
      setup: game.setup,
      firstColor,
      grid,
      tracker: createTrackerState(grid),
      isLastFrameClear: false,
    },
    { moves, board, ignoredReadings },
  );
}
