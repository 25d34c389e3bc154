import {
  formatRatio,
  getMedian,
  getPercentile,
} from '../../support/statistics';
import type { Stone } from './compareMoves';
import type { Sequence } from './manifest';

export interface SequenceOutcome {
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

export function sumCounts(
  outcomes: readonly SequenceOutcome[],
  key: 'matchCount' | 'moveCount' | 'committedCount' | 'guessedCount',
): number {
  return outcomes.reduce((sum, outcome) => sum + outcome[key], 0);
}

export function printSummary(
  label: string,
  outcomes: readonly SequenceOutcome[],
): void {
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

export function printSequenceReport(
  outcomes: readonly SequenceOutcome[],
): void {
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
