import { finishRecording, startRecording } from '../../../src/live';
import {
  startAnalysisProcess,
  type AnalysisProcess,
} from '../../support/analysisProcess';
import { recordFrames } from '../../support/recordFrames';
import { getMedian } from '../../support/statistics';
import { selectEntries } from '../selectEntries';
import type { Evaluator } from '../types';
import { countMatchingStones, listPlayedStones } from './compareMoves';
import { listSequences, type Sequence } from './manifest';
import {
  printSequenceReport,
  printSummary,
  sumCounts,
  type SequenceOutcome,
} from './report';

async function recordSequence(
  analysis: AnalysisProcess,
  sequence: Sequence,
): Promise<SequenceOutcome> {
  const frameTimes: SequenceOutcome['frameTimes'] = [];
  let state = startRecording(sequence.getStart());
  const frames = recordFrames(analysis, state, sequence.readFrames());
  for await (const { state: nextState, elapsedMs, cpuMs } of frames) {
    state = nextState;
    frameTimes.push({ elapsedMs, cpuMs });
  }
  const { moves } = finishRecording(state, { isProposalAccepted: true });
  const stones = listPlayedStones(moves);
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

export const evaluateManifest: Evaluator = async options => {
  const sequences = selectEntries(
    listSequences(options.manifestPath),
    options.idFilter,
  );
  const analysis = startAnalysisProcess(options.isJitless);
  const outcomes: SequenceOutcome[] = [];
  try {
    for (const sequence of sequences) {
      outcomes.push(await recordSequence(analysis, sequence));
      printSummary(sequence.id, outcomes.slice(-1));
    }
  } finally {
    analysis.stopProcess();
  }
  printSequenceReport(outcomes);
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
