import { createMove } from '../../go/moveEditing';
import type { Move } from '../../types/record';
import { HIDDEN } from '../../vision/tracking/pointStates';
import { decodeColor, toPoint } from '../cells';
import { CONFIDENT_WEIGHT } from '../reading';
import {
  PASS,
  type Hypothesis,
  type KeyFrame,
  type MoveNode,
  type SearchWindow,
} from './types';

export function listMoveNodes({ lastMove }: Hypothesis): MoveNode[] {
  const nodes: MoveNode[] = [];
  for (let node = lastMove; node !== null; node = node.previous) {
    nodes.unshift(node);
  }
  return nodes;
}

/** The first frame that shows the stone of `node`, if it was seen at all. */
function findFirstFrame(
  { index, color, frameIndex }: MoveNode,
  frames: readonly KeyFrame[],
): KeyFrame | undefined {
  const frame = frames
    .slice(frameIndex)
    .find(
      ({ reading: { states, weights } }) =>
        states[index] === color || weights[index] >= CONFIDENT_WEIGHT,
    );
  return frame?.reading.states[index] === color ? frame : undefined;
}

/** True when a frame from `timestamp` on shows the point of `node` still without it. */
function isAbsentSince(
  { index, color, frameIndex }: MoveNode,
  timestamp: string,
  frames: readonly KeyFrame[],
): boolean {
  return frames
    .slice(0, frameIndex)
    .some(
      ({ reading: { states }, lastTimestamp }) =>
        lastTimestamp >= timestamp &&
        states[index] !== color &&
        states[index] !== HIDDEN,
    );
}

/** Lists the moves of `hypothesis`, from `window.startIndex` on. */
export function listMoves(
  hypothesis: Hypothesis,
  { frames, size, startIndex }: SearchWindow,
): Move[] {
  const moves: Move[] = [];
  listMoveNodes(hypothesis).forEach((node, offset) => {
    if (node.settledMove !== null) {
      moves.push(node.settledMove);
      return;
    }
    const isPass = node.index === PASS;
    const firstFrame = isPass ? undefined : findFirstFrame(node, frames);
    // Colors alternate, so only a player's own successive moves can be exchanged.
    const ownPrevious: Move | undefined = moves[offset - 2];
    const isExchangeable =
      !isPass &&
      Boolean(ownPrevious?.point) &&
      ownPrevious.timestamp >= frames[0].firstTimestamp &&
      !isAbsentSince(node, ownPrevious.timestamp, frames);
    if (isExchangeable) {
      moves[offset - 2] = { ...ownPrevious, isOrderGuessed: true };
    }
    moves.push(
      createMove({
        index: startIndex + offset,
        color: decodeColor(node.color),
        point: isPass ? null : toPoint(node.index, size),
        captured: node.captured.map(index => toPoint(index, size)),
        timestamp: (firstFrame ?? frames[node.frameIndex]).firstTimestamp,
        isOrderGuessed: isExchangeable || (!isPass && !firstFrame),
      }),
    );
  });
  return moves;
}
