import { readChannels, runModel } from '../../vision/network/inference';
import moveOrderModel from '../../vision/weights/moveOrder.json';
import { encodeMove, type MoveContext } from './moveFeatures';
import { PASS } from './types';

/** Above the weight of one doubtful reading, so that it alone adds no move. */
const AVERAGE_MOVE_COST = 4;
/** Keeps every move cheaper than contradicting one certain reading. */
const MAX_DEVIATION = 3;

/** The cost of a move, lower when it is a natural reply to the moves before it. */
export function getMoveCost(context: MoveContext): number {
  // The network is not trained on replies to a pass.
  if (context.lastIndex === PASS) {
    return AVERAGE_MOVE_COST;
  }
  const output = runModel(moveOrderModel, encodeMove(context));
  const [logOdds] = readChannels(output, 0, 1);
  return (
    AVERAGE_MOVE_COST -
    Math.max(-MAX_DEVIATION, Math.min(MAX_DEVIATION, logOdds))
  );
}
