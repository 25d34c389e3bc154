import { useState } from 'react';
import { applyChanges, diffBoards } from '../../go/board';
import type { Board, Color, Point } from '../../types/board';

/** Larger changes, such as a jump through a game, appear at once. */
const MAX_PLACED_COUNT = 1;
const MAX_REMOVED_COUNT = 12;

export interface StoneTransition {
  point: Point;
  color: Color;
  kind: 'placed' | 'removed';
}

interface BoardTransitions {
  /** `board` without the stones that `transitions` draw. */
  settledBoard: Board;
  transitions: StoneTransition[];
}

function findTransitions(
  previousBoard: Board,
  board: Board,
): StoneTransition[] {
  if (previousBoard.length !== board.length) {
    return [];
  }
  const transitions = diffBoards(previousBoard, board).flatMap<StoneTransition>(
    ({ point, state }) => {
      const color = state ?? previousBoard[point.y][point.x];
      return color ? { point, color, kind: state ? 'placed' : 'removed' } : [];
    },
  );
  const placedCount = transitions.filter(
    ({ kind }) => kind === 'placed',
  ).length;
  const isSingleMove =
    placedCount <= MAX_PLACED_COUNT &&
    transitions.length - placedCount <= MAX_REMOVED_COUNT;
  return isSingleMove ? transitions : [];
}

/** Splits `board` into unchanged stones and those that the latest change animates. */
export function useStoneTransitions(board: Board): BoardTransitions {
  const [state, setState] = useState({
    board,
    settledBoard: board,
    transitions: [] as StoneTransition[],
  });
  if (state.board === board) {
    return state;
  }
  const transitions = findTransitions(state.board, board);
  const settledBoard = applyChanges(
    board,
    transitions.map(({ point }) => ({ point, state: null })),
  );
  const nextState = { board, settledBoard, transitions };
  setState(nextState);
  return nextState;
}
