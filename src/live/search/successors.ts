import {
  BLACK,
  EMPTY,
  listSurroundingIndices,
  WHITE,
} from '../../vision/tracking/pointStates';
import { getOpponentCode } from '../cells';
import { listNeighbors, STATE_MASK, traceChain } from './position';
import {
  isUpcoming,
  nudgeStone,
  playCandidate,
  readStoneTwice,
  takeBackMove,
  type Candidate,
} from './transitions';
import type { FrameEvidence, Hypothesis } from './types';

/** Where a frame and the frames after it disagree with some hypothesis. */
export interface Discrepancies {
  newStones: Candidate[];
  vanishedIndices: number[];
}

export function findDiscrepancies(
  beam: readonly Hypothesis[],
  evidence: FrameEvidence,
): Discrepancies {
  const { upcomingStates } = evidence;
  const newStones: Candidate[] = [];
  const vanishedIndices: number[] = [];
  for (let index = 0; index < upcomingStates.length; index++) {
    let unexplainedStates = 0;
    for (let rank = 0; rank < beam.length; rank++) {
      const state = beam[rank].cells[index] & STATE_MASK;
      unexplainedStates |= upcomingStates[index] & ~(1 << state);
    }
    if (unexplainedStates & (1 << EMPTY)) {
      vanishedIndices.push(index);
    }
    for (let color = BLACK; color <= WHITE; color++) {
      if (unexplainedStates & (1 << color)) {
        newStones.push({ index, color });
      }
    }
  }
  return { newStones, vanishedIndices };
}

function isInAtariAfterMove(
  source: Uint8Array,
  { index, color }: Candidate,
  size: number,
): boolean {
  const cells = source.slice();
  cells[index] = color;
  return traceChain(cells, index, size).liberties.length === 1;
}

/**
 * Lists the points where the player to move may have played a stone that was
 * captured before any frame showed it.
 */
function listUnseenMoveIndices(
  { cells, turn, lastMove }: Hypothesis,
  { newStones, vanishedIndices }: Discrepancies,
  evidence: FrameEvidence,
): number[] {
  const { size } = evidence;
  const opponent = getOpponentCode(turn);
  const recaptures = (lastMove?.captured ?? []).filter(index =>
    isUpcoming(evidence, index, turn),
  );
  const captures = vanishedIndices
    .filter(index => cells[index] === opponent)
    .map(index => traceChain(cells, index, size).liberties)
    .filter(liberties => liberties.length === 1)
    .flat();
  const selfAtaris = vanishedIndices
    .filter(index => cells[index] === turn)
    .map(index => traceChain(cells, index, size).liberties)
    .filter(liberties => liberties.length === 2)
    .flat();
  const throwIns = newStones
    .filter(({ index, color }) => color === opponent && cells[index] === EMPTY)
    .flatMap(({ index }) =>
      listNeighbors(index, size).filter(
        neighbor =>
          cells[neighbor] === EMPTY &&
          listNeighbors(neighbor, size).every(
            other => other === index || (cells[other] & STATE_MASK) !== EMPTY,
          ),
      ),
    )
    .filter(index => isInAtariAfterMove(cells, { index, color: turn }, size));
  return [...recaptures, ...captures, ...selfAtaris, ...throwIns];
}

/** Lists the hypotheses that one more move, takeback or nudge leads to. */
export function listSuccessors(
  hypothesis: Hypothesis,
  discrepancies: Discrepancies,
  evidence: FrameEvidence,
): Hypothesis[] {
  const { newStones, vanishedIndices } = discrepancies;
  const successors = [takeBackMove(hypothesis, evidence)];
  for (const stone of newStones) {
    successors.push(
      playCandidate(hypothesis, stone, evidence),
      readStoneTwice(hypothesis, stone, evidence),
    );
    if (vanishedIndices.length === 0) {
      continue;
    }
    for (const origin of listSurroundingIndices(stone.index, evidence.size)) {
      if (vanishedIndices.includes(origin)) {
        successors.push(nudgeStone(hypothesis, stone, origin, evidence));
      }
    }
  }
  const unseenIndices = listUnseenMoveIndices(
    hypothesis,
    discrepancies,
    evidence,
  );
  for (const index of new Set(unseenIndices)) {
    const candidate = { index, color: hypothesis.turn };
    successors.push(playCandidate(hypothesis, candidate, evidence));
  }
  return successors.filter(successor => successor !== null);
}
