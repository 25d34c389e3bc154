import { getOpponent } from '../../go/board';
import {
  deleteMove,
  insertMove,
  relocateMove,
  swapMoves,
  type EditResult,
  type Game,
  type NewMove,
} from '../../go/moveEditing';
import type { Color, Point } from '../../types/board';
import type { GameRecord, Move } from '../../types/record';

export type MoveEdit =
  | { kind: 'relocate'; index: number; point: Point | null }
  | { kind: 'insert'; index: number; move: NewMove }
  | { kind: 'delete'; index: number }
  | { kind: 'swap'; index: number; otherIndex: number }
  | { kind: 'confirmOrder'; index: number };

/** The moves of a game and the selected one; `index` is 0 when there is none. */
export interface MoveDraft {
  moves: Move[];
  index: number;
}

export interface Conflict {
  edit: MoveEdit;
  reason: 'occupied' | 'suicide';
  /** The move that the edit makes unplayable, or null for the stone being placed. */
  blockedMove: Move | null;
}

function runEdit(game: Game, edit: MoveEdit): EditResult {
  switch (edit.kind) {
    case 'relocate':
      return relocateMove(game, edit.index, edit.point);
    case 'insert':
      return insertMove(game, edit.index, edit.move);
    case 'delete':
      return deleteMove(game, edit.index);
    case 'swap':
      return swapMoves(game, edit.index, edit.otherIndex);
    case 'confirmOrder':
      return relocateMove(game, edit.index, game.moves[edit.index].point);
  }
}

/** Maps an index of the edited list to the unedited one; null is the stone being placed. */
function getSourceIndex(edit: MoveEdit, editedIndex: number): number | null {
  const isEditedMove = editedIndex === edit.index;
  switch (edit.kind) {
    case 'insert':
      return isEditedMove ? null : editedIndex - 1;
    case 'delete':
      return editedIndex + 1;
    case 'swap':
      if (isEditedMove) {
        return edit.otherIndex;
      }
      return editedIndex === edit.otherIndex ? edit.index : editedIndex;
    default:
      return isEditedMove ? null : editedIndex;
  }
}

/** Applies `edit` and selects the move that it affected. */
export function editMove(
  game: Game,
  edit: MoveEdit,
): { draft: MoveDraft } | { conflict: Conflict } {
  const result = runEdit(game, edit);
  if (result.status === 'conflict') {
    const sourceIndex = getSourceIndex(edit, result.moveIndex);
    const blockedMove = sourceIndex === null ? null : game.moves[sourceIndex];
    return { conflict: { edit, reason: result.reason, blockedMove } };
  }
  const index = edit.kind === 'swap' ? edit.otherIndex : edit.index;
  return { draft: createMoveDraft(result.moves, index) };
}

export function createMoveDraft(moves: Move[], index: number): MoveDraft {
  return { moves, index: Math.max(0, Math.min(index, moves.length - 1)) };
}

/** The adjacent moves and the nearest move of the same color on each side, in game order. */
export function listSwapCandidates({ moves, index }: MoveDraft): Move[] {
  const isSameColor = (move: Move): boolean =>
    move.color === moves[index].color;
  const candidates = new Set([
    moves.slice(0, index).filter(isSameColor).at(-1),
    moves[index - 1],
    moves[index + 1],
    moves.slice(index + 1).find(isSameColor),
  ]);
  return [...candidates].filter(move => move !== undefined);
}

/** The first move that has the color of its predecessor. */
export function findRepeatedTurn(moves: Move[]): Move | undefined {
  return moves.find((move, index) => move.color === moves[index - 1]?.color);
}

/** The side whose turn it is after the first `moveCount` moves. */
export function getColorAfter(
  { moves, toMove }: Pick<GameRecord, 'moves' | 'toMove'>,
  moveCount: number,
): Color {
  return moveCount === 0 ? toMove : getOpponent(moves[moveCount - 1].color);
}
