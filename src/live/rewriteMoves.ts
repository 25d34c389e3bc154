import { diffBoards, getDistance, includesPoint } from '../go/board';
import {
  deleteMove,
  getFinalBoard,
  relocateMove,
  type EditResult,
  type Game,
} from '../go/moveEditing';
import type { Board, Color, Point } from '../types/board';

/** Each edit replays the whole game, so a correction tries only this many. */
const MAX_EDIT_COUNT = 8;

export function countDifferences(game: Game, target: Board): number {
  return diffBoards(getFinalBoard(game), target).length;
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

function listMissingStones(game: Game, target: Board, color: Color): Point[] {
  return diffBoards(getFinalBoard(game), target)
    .filter(({ state }) => state === color)
    .map(({ point }) => point);
}

/** Returns `game` itself if the edit conflicts or leads away from `target`. */
function applyEdit(game: Game, result: EditResult, target: Board): Game {
  const edited =
    result.status === 'edited' ? { ...game, moves: result.moves } : game;
  return countDifferences(edited, target) <= countDifferences(game, target)
    ? edited
    : game;
}

/** Lists the moves whose stones stand on the final board but not on `target`, latest first. */
function listMisplacedIndices({ moves }: Game, target: Board): number[] {
  const capturedPoints: Point[] = [];
  const indices: number[] = [];
  for (let index = moves.length - 1; index >= 0; index--) {
    const { point, color, captured } = moves[index];
    if (
      point !== null &&
      target[point.y][point.x] !== color &&
      !includesPoint(capturedPoints, point)
    ) {
      indices.push(index);
    }
    capturedPoints.push(...captured);
  }
  return indices;
}

/** Relocates or withdraws the moves whose stones `target` lacks. */
export function rewriteMisplacedMoves(source: Game, target: Board): Game {
  return listMisplacedIndices(source, target)
    .slice(0, MAX_EDIT_COUNT)
    .reduce((game, index) => {
      const { point, color } = source.moves[index];
      if (point === null || game.moves[index]?.point !== point) {
        return game;
      }
      const [destination] = listMissingStones(game, target, color).sort(
        (first, second) =>
          getDistance(first, point) - getDistance(second, point),
      );
      const result = destination
        ? relocateMove(game, index, destination)
        : withdrawMove(game, index);
      return applyEdit(game, result, target);
    }, source);
}

/** Puts stones that only `target` has in place of the passes at `passIndices`. */
export function replacePasses(
  source: Game,
  target: Board,
  passIndices: readonly number[],
): Game {
  return passIndices.slice(-MAX_EDIT_COUNT).reduceRight((game, index) => {
    const [point] = listMissingStones(game, target, game.moves[index].color);
    return point
      ? applyEdit(game, relocateMove(game, index, point), target)
      : game;
  }, source);
}
