import type { ScriptedGame } from '../../../dev/simulation/script';
import { encodeBoard, encodeState, toIndex } from '../../../src/live/cells';
import {
  encodeMove,
  type MoveContext,
} from '../../../src/live/search/moveFeatures';
import { placeStone, STATE_MASK } from '../../../src/live/search/position';
import type { Candidate } from '../../../src/live/search/transitions';
import { PASS } from '../../../src/live/search/types';
import type { Tensor } from '../../../src/vision/network/types';

/** A move in the order played, and the move at the same index in a wrong order. */
export type SamplePair = [played: Tensor, exchanged: Tensor];

/** The distances between two moves of one player that are exchanged. */
const EXCHANGE_DISTANCES = [2, 4];

/** Plays `moves[start]` up to `moves[end - 1]`; returns null at an illegal move. */
function listContexts(
  moves: readonly Candidate[],
  range: { start: number; end: number; cells: Uint8Array; size: number },
): MoveContext[] | null {
  const { start, end, size } = range;
  const contexts: MoveContext[] = [];
  let { cells } = range;
  for (let moveIndex = start; moveIndex < end; moveIndex++) {
    const move = moves[moveIndex];
    const placement =
      cells[move.index] & STATE_MASK ? null : placeStone(cells, move, size);
    if (placement === null) {
      return null;
    }
    const lastIndex = moves[moveIndex - 1]?.index ?? PASS;
    const ownLastIndex = moves[moveIndex - 2]?.index ?? PASS;
    contexts.push({ ...move, size, cells, placement, lastIndex, ownLastIndex });
    ({ cells } = placement);
  }
  return contexts;
}

/** Pairs the moves of `game`, up to its first pass, with their exchanged orders. */
export function listSamplePairs(game: ScriptedGame): SamplePair[] {
  const size = game.setup.length;
  const allMoves = game.moves.map(({ color, point }) => ({
    color: encodeState(color),
    index: point ? toIndex(point, size) : PASS,
  }));
  const passIndex = allMoves.findIndex(({ index }) => index === PASS);
  const moves = passIndex < 0 ? allMoves : allMoves.slice(0, passIndex);
  const cells = encodeBoard(game.setup);
  const played =
    listContexts(moves, { start: 0, end: moves.length, cells, size }) ?? [];

  return played.flatMap((context, start) =>
    EXCHANGE_DISTANCES.flatMap(distance => {
      // The move after the exchange has a different predecessor too.
      const end = start + distance + 2;
      if (end > moves.length) {
        return [];
      }
      const exchanged = [...moves];
      exchanged[start] = moves[start + distance];
      exchanged[start + distance] = moves[start];
      const range = { start, end, cells: context.cells, size };
      return (listContexts(exchanged, range) ?? []).map(
        (other, offset): SamplePair => [
          encodeMove(played[start + offset]),
          encodeMove(other),
        ],
      );
    }),
  );
}
