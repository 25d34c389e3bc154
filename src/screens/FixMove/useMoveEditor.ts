import { useMemo, useState } from 'react';
import { isSamePoint } from '../../go/board';
import { getSetupBoard, replayMoves } from '../../go/replay';
import type { Board, Color, Point } from '../../types/board';
import type { GameRecord } from '../../types/record';
import {
  createMoveDraft,
  editMove,
  getColorAfter,
  type Conflict,
  type MoveDraft,
  type MoveEdit,
} from './editMove';

/** A move that awaits its point; it will have `index`. */
export interface Insertion {
  index: number;
  color: Color;
}

export interface MoveEditor {
  draft: MoveDraft;
  /** The position after the selected move, or the one that `insertion` is played on. */
  board: Board;
  insertion: Insertion | null;
  /** Why the latest edit was refused. */
  conflict: Conflict | null;
  hasChanges: boolean;
  selectMove(index: number): void;
  applyEdit(edit: MoveEdit): void;
  /** Plays the pending insertion, or else the selected move, on `point`; null is a pass. */
  placeMove(point: Point | null): void;
  /** Starts an insertion; `color` defaults to the side whose turn it is. */
  startInsertion(index: number, color?: Color): void;
  cancelInsertion(): void;
  undoEdit(): void;
}

interface EditorState
  extends Pick<MoveEditor, 'draft' | 'insertion' | 'conflict'> {
  history: MoveDraft[];
}

export function useMoveEditor(
  record: GameRecord,
  initialIndex: number,
): MoveEditor {
  const [state, setState] = useState<EditorState>(() => ({
    draft: createMoveDraft(record.moves, initialIndex),
    history: [],
    insertion: null,
    conflict: null,
  }));
  const { draft, history, insertion, conflict } = state;
  const { moves, index } = draft;
  const boards = useMemo(
    () => replayMoves(getSetupBoard(record), moves),
    [record, moves],
  );

  function updateState(changes: Partial<EditorState>): void {
    setState({ ...state, insertion: null, conflict: null, ...changes });
  }

  function applyEdit(edit: MoveEdit): void {
    const result = editMove({ setup: boards[0], moves }, edit);
    updateState(
      'conflict' in result
        ? { ...result, insertion }
        : { ...result, history: [...history, draft] },
    );
  }

  function placeMove(point: Point | null): void {
    const move = moves.at(index);
    if (insertion !== null) {
      const timestamp = move?.timestamp ?? record.createdAt;
      applyEdit({
        kind: 'insert',
        index: insertion.index,
        move: { color: insertion.color, point, timestamp },
      });
    } else if (
      move &&
      !(point && move.point && isSamePoint(point, move.point))
    ) {
      applyEdit({ kind: 'relocate', index, point });
    }
  }

  return {
    draft,
    board: boards[insertion?.index ?? Math.min(index + 1, moves.length)],
    insertion,
    conflict,
    hasChanges: history.length > 0,
    selectMove: nextIndex =>
      updateState({ draft: createMoveDraft(moves, nextIndex) }),
    applyEdit,
    placeMove,
    startInsertion: (
      insertionIndex,
      color = getColorAfter({ moves, toMove: record.toMove }, insertionIndex),
    ) => updateState({ insertion: { index: insertionIndex, color } }),
    cancelInsertion: () => updateState({}),
    undoEdit: () =>
      updateState({
        draft: history.at(-1) ?? draft,
        history: history.slice(0, -1),
      }),
  };
}
