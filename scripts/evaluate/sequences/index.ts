import { finishRecording, startRecording } from '../../../src/live';
import {
  startAnalysisProcess,
  type AnalysisProcess,
} from '../../support/analysisProcess';
import { recordFrames } from '../../support/recordFrames';
import {
  formatRatio,
  getMedian,
  getPercentile,
} from '../../support/statistics';
import type { Evaluator } from '../types';
import { countMatchingStones, listStones, type Stone } from './compareMoves';
import { listSequences, type Sequence } from './sequences';

interface Outcome {
  sequence: Sequence;
  stones: Stone[];
  matchCount: number;
  /** The length of the longer of the recorded and the true moves. */
  moveCount: number;
  /** Moves that were committed before Finish. */
  committedCount: number;
  guessedCount: number;
  frameTimes: { elapsedMs: number; cpuMs: number }[];
}

async function recordSequence(
  analysis: AnalysisProcess,
  sequence: Sequence,
): Promise<Outcome> {
  const frameTimes: Outcome['frameTimes'] = [];
  let state = startRecording(sequence.getStart());
  const frames = recordFrames(analysis, state, sequence.readFrames());
  for await (const { state: nextState, elapsedMs, cpuMs } of frames) {
    state = nextState;
    frameTimes.push({ elapsedMs, cpuMs });
  }
  const { moves } = finishRecording(state, { isProposalAccepted: true });
  const stones = listStones(moves);
  return {
    sequence,
    stones,
    matchCount: countMatchingStones(stones, sequence.expectedStones),
    moveCount: Math.max(stones.length, sequence.expectedStones.length),
    committedCount: state.moves.length,
    guessedCount: moves.filter(move => move.isOrderGuessed).length,
    frameTimes,
  };
}

function sumCounts(
  outcomes: readonly Outcome[],
  key: 'matchCount' | 'moveCount' | 'committedCount' | 'guessedCount',
): number {
  return outcomes.reduce((sum, outcome) => sum + outcome[key], 0);
}

function printSummary(label: string, outcomes: readonly Outcome[]): void {
  const times = outcomes.flatMap(outcome => outcome.frameTimes);
  const elapsedTimes = times.map(time => time.elapsedMs);
  const ratio = formatRatio(
    sumCounts(outcomes, 'matchCount'),
    sumCounts(outcomes, 'moveCount'),
  );
  console.log(
    [
      `${label}: ${ratio} moves right`,
      `${sumCounts(outcomes, 'committedCount')} committed before Finish`,
      `${sumCounts(outcomes, 'guessedCount')} marked as guessed`,
      `frame median ${getMedian(elapsedTimes).toFixed(0)} ms`,
      `p95 ${getPercentile(elapsedTimes, 0.95).toFixed(0)} ms`,
      `CPU median ${getMedian(times.map(time => time.cpuMs)).toFixed(0)} ms`,
    ].join(', '),
  );
}

function printReport(outcomes: readonly Outcome[]): void {
  console.log();
  const groups = new Set(outcomes.flatMap(({ sequence }) => sequence.groups));
  for (const group of [...groups].sort()) {
    printSummary(
      group,
      outcomes.filter(({ sequence }) => sequence.groups.includes(group)),
    );
  }
  console.log();
  printSummary('total', outcomes);
  const failures = outcomes.filter(
    ({ matchCount, moveCount }) => matchCount < moveCount,
  );
  const ids = failures.map(({ sequence }) => sequence.id);
  console.log(`with wrong moves: ${ids.join(', ') || 'none'}`);
}

export const evaluate: Evaluator = async options => {
  const sequences = listSequences(options.manifestPath).filter(({ id }) =>
    id.includes(options.idFilter),
  );
  if (sequences.length === 0) {
    throw new RangeError(`no entry's id contains "${options.idFilter}"`);
  }
  const analysis = startAnalysisProcess(options.isJitless);
  const outcomes: Outcome[] = [];
  try {
    for (const sequence of sequences) {
      outcomes.push(await recordSequence(analysis, sequence));
      printSummary(sequence.id, outcomes.slice(-1));
    }
  } finally {
    analysis.stop();
  }
  printReport(outcomes);
  return {
    results: outcomes.map(({ sequence, stones, frameTimes }) => ({
      id: sequence.id,
      moves: stones,
      medianFrameMs: getMedian(frameTimes.map(time => time.elapsedMs)),
    })),
    accuracy:
      sumCounts(outcomes, 'matchCount') / sumCounts(outcomes, 'moveCount'),
  };
};
