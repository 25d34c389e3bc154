import type { PointState } from '../../types/board';
import { computeSoftmax } from '../network/inference';

export interface PointReading {
  state: PointState;
  confidence: number;
}

/** This share of the probability that a point is hidden or off the board counts toward empty. */
const HIDDEN_EMPTY_SHARE = 0.5;

/** Interprets the logits of `POINT_CLASSES`. A hidden point reads as empty, with a low confidence. */
export function interpretLogits(logits: readonly number[]): PointReading {
  const [empty, black, white, occluded, offBoard] = computeSoftmax(logits);
  const emptyShare = empty + HIDDEN_EMPTY_SHARE * (occluded + offBoard);
  if (emptyShare >= Math.max(black, white)) {
    return { state: null, confidence: emptyShare };
  }
  return black > white
    ? { state: 'B', confidence: black }
    : { state: 'W', confidence: white };
}
