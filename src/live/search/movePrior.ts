import { PASS, type Hypothesis } from './types';
import type { Placement } from './position';

export function getMoveCost(
  hypothesis: Hypothesis,
  index: number,
  placement: Placement,
  size: number,
): number {
  const last = hypothesis.lastMove;
  if (last === null || last.index === PASS) {
    return 3;
  }
  const distance = Math.hypot(
    (index % size) - (last.index % size),
    Math.floor(index / size) - Math.floor(last.index / size),
  );
  return (
    1 +
    Math.min(3, 1.5 * Math.log(Math.max(1, distance))) +
    (placement.chain.liberties.length === 1 && placement.captured.length === 0
      ? 1.5
      : 0)
  );
}
