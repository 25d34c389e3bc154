import { isSamePoint } from '../go/board';
import type { Point } from '../types/board';
import type { Move } from '../types/record';
import type { LiveState } from './types';

/** True when a move first appeared in the latest frame. */
export function isPhotoNeeded(state: LiveState): boolean {
  return state.newMovePoints.length > 0;
}

function assignPhoto(moves: Move[], points: Point[], photoUri: string): Move[] {
  const updatedMoves = [...moves];
  for (const point of points) {
    const move = moves
      .filter(other => other.point && isSamePoint(other.point, point))
      .at(-1);
    if (move?.photoUri === null) {
      updatedMoves[moves.indexOf(move)] = { ...move, photoUri };
    }
  }
  return updatedMoves;
}

/** Gives the moves that first appeared in the latest frame that frame's photo. */
export function attachPhoto(state: LiveState, photoUri: string): LiveState {
  const { proposal, newMovePoints } = state;
  const next = { ...state, newMovePoints: [] };
  if (proposal === null) {
    return {
      ...next,
      moves: assignPhoto(state.moves, newMovePoints, photoUri),
    };
  }
  const moves = assignPhoto(proposal.moves, newMovePoints, photoUri);
  return { ...next, proposal: { ...proposal, moves } };
}

/** Lists the photos that committed or proposed moves refer to. */
export function listPhotoUris({ moves, proposal }: LiveState): string[] {
  const uris = [...moves, ...(proposal?.moves ?? [])].flatMap(
    ({ photoUri }) => photoUri ?? [],
  );
  return [...new Set(uris)];
}
