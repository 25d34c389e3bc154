import {
  createEmptyBoard,
  getOpponent,
  includesPoint,
  listPoints,
} from '../../src/go/board';
import { playMove } from '../../src/go/rules';
import type { Color, Point } from '../../src/types/board';
import { createRandom } from '../synthetic';
import type { ScriptedGame, ScriptedMove } from './script';

const MAX_ATTEMPT_COUNT = 50;

/** Plays legal moves at random; a player who finds none passes. */
export function createRandomGame(options: {
  size: number;
  moveCount: number;
  seed: number;
}): ScriptedGame {
  const random = createRandom(options.seed);
  const setup = createEmptyBoard(options.size);
  const moves: ScriptedMove[] = [];
  let board = setup;
  let lastCaptures: Point[] = [];
  const playRandomMove = (color: Color): Point | null => {
    // Avoiding the points just captured rules out an immediate ko recapture.
    const points = listPoints(board, null).filter(
      point => !includesPoint(lastCaptures, point),
    );
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      const point = random.pickItem(points);
      const result = point && playMove(board, color, point);
      if (result?.status === 'played') {
        ({ board, captured: lastCaptures } = result);
        return point;
      }
    }
    return null;
  };
  for (
    let color: Color = 'B';
    moves.length < options.moveCount;
    color = getOpponent(color)
  ) {
    moves.push({ color, point: playRandomMove(color) });
  }
  return { setup, moves };
}
