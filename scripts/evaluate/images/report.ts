import type { ImageEntry } from '../../support/imageManifest';
import {
  formatRatio,
  getMedian,
  getPercentile,
} from '../../support/statistics';
import type { Comparison } from './compareResult';

export interface Outcome extends Comparison {
  entry: ImageEntry;
  elapsedMs: number;
  cpuMs: number;
}

function formatOutcomes(
  outcomes: Outcome[],
  key: 'isExact' | 'hasUnflaggedError',
): string {
  return formatRatio(
    outcomes.filter(outcome => outcome[key]).length,
    outcomes.length,
  );
}

function formatTimes(times: number[]): string {
  const median = getMedian(times).toFixed(0);
  const percentile = getPercentile(times, 0.95).toFixed(0);
  return `median ${median} ms, 95th percentile ${percentile} ms`;
}

function printBreakdown(
  title: string,
  outcomes: Outcome[],
  getGroups: (entry: ImageEntry) => string[],
): void {
  const names = [
    ...new Set(outcomes.flatMap(({ entry }) => getGroups(entry))),
  ].sort();
  console.log(`\n${title}`);
  for (const name of names) {
    const members = outcomes.filter(({ entry }) =>
      getGroups(entry).includes(name),
    );
    console.log(`  ${name.padEnd(20)} ${formatOutcomes(members, 'isExact')}`);
  }
}

/** An id is its source followed by a hyphen and a suffix. */
function getSource({ id }: ImageEntry): string {
  return id.replace(/-[^-]*$/, '');
}

export function printImageReport(outcomes: Outcome[]): void {
  const boards = outcomes.filter(({ entry }) => entry.mode !== 'none');
  const negatives = outcomes.filter(({ entry }) => entry.mode === 'none');
  const flaggedCounts = boards.map(outcome => outcome.flaggedPoints.length);
  console.log(`Exactly right: ${formatOutcomes(boards, 'isExact')}`);
  console.log(
    `With an unflagged error: ${formatOutcomes(boards, 'hasUnflaggedError')}`,
  );
  console.log(
    `Flagged points, 90th percentile: ${getPercentile(flaggedCounts, 0.9)}`,
  );
  if (negatives.length > 0) {
    console.log(
      `Without a board, rejected: ${formatOutcomes(negatives, 'isExact')}`,
    );
  }
  console.log(
    `Elapsed time: ${formatTimes(outcomes.map(outcome => outcome.elapsedMs))}`,
  );
  console.log(
    `Processor time: ${formatTimes(outcomes.map(outcome => outcome.cpuMs))}`,
  );
  printBreakdown('By source', boards, entry => [getSource(entry)]);
  printBreakdown('By tag', boards, entry => entry.tags ?? []);
  console.log('\nFailures');
  for (const { entry, failure } of outcomes.filter(
    outcome => !outcome.isExact,
  )) {
    console.log(`  ${entry.id}: ${failure}`);
  }
}
