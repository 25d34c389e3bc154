import { includesPoint } from '../../../src/go/board';
import { formatPoint } from '../../../src/go/coordinates';
import { formatScoreResult } from '../../../src/go/scoring';
import { RULES, type Point } from '../../../src/types/board';
import { formatRatio, getMedian } from '../../support/statistics';
import {
  getLabeledDeadStones,
  scoreEntry,
  type ScoringEntry,
} from './manifest';

/** An estimator's output for one entry. */
export interface Estimate {
  entry: ScoringEntry;
  deadStones: Point[];
  elapsedMs: number;
}

function subtractPoints(
  points: readonly Point[],
  removedPoints: readonly Point[],
): Point[] {
  return points.filter(point => !includesPoint(removedPoints, point));
}

function findErrors({ entry, deadStones }: Estimate): Record<string, Point[]> {
  const labeledStones = getLabeledDeadStones(entry);
  return {
    missed: subtractPoints(labeledStones, deadStones),
    extra: subtractPoints(deadStones, labeledStones),
  };
}

export function isExact(estimate: Estimate): boolean {
  return Object.values(findErrors(estimate)).flat().length === 0;
}

/** Whether the winner matches that of the labeled dead stones under both rules. */
function hasCorrectWinner({ entry, deadStones }: Estimate): boolean {
  return RULES.every(
    rules =>
      scoreEntry(entry, deadStones, rules).winner ===
      scoreEntry(entry, getLabeledDeadStones(entry), rules).winner,
  );
}

function isCountedAsExpected(entry: ScoringEntry): boolean {
  return RULES.every(rules => {
    const score = scoreEntry(entry, getLabeledDeadStones(entry), rules);
    const expectedResult = entry.expected?.[rules];
    return !expectedResult || expectedResult === formatScoreResult(score);
  });
}

function formatSummary(label: string, estimates: readonly Estimate[]): string {
  const formatMatches = (predicate: (estimate: Estimate) => boolean): string =>
    formatRatio(estimates.filter(predicate).length, estimates.length).padEnd(
      17,
    );
  const times = estimates.map(estimate => estimate.elapsedMs);
  return [
    label.padEnd(34),
    `exact ${formatMatches(isExact)}`,
    `winner ${formatMatches(hasCorrectWinner)}`,
    `median ${getMedian(times).toFixed(1)} ms,`,
    `max ${Math.max(...times).toFixed(0)} ms`,
  ].join(' ');
}

function printBreakdown(
  title: string,
  estimates: readonly Estimate[],
  getLabels: (entry: ScoringEntry) => string[],
): void {
  console.log(`\nBy ${title}`);
  const labels = new Set(estimates.flatMap(({ entry }) => getLabels(entry)));
  for (const label of labels) {
    const matches = estimates.filter(({ entry }) =>
      getLabels(entry).includes(label),
    );
    console.log(formatSummary(label, matches));
  }
}

function printFailure(estimate: Estimate): void {
  const { id, rows } = estimate.entry;
  const descriptions = Object.entries(findErrors(estimate))
    .filter(([, points]) => points.length > 0)
    .map(([kind, points]) =>
      [kind, ...points.map(point => formatPoint(point, rows.length))].join(' '),
    );
  console.log(`${id}: ${descriptions.join('; ')}`);
}

/** Prints whether the labeled dead stones give each entry's expected result. */
export function printCountCheck(entries: readonly ScoringEntry[]): void {
  const checkedEntries = entries.filter(entry => entry.expected);
  if (checkedEntries.length === 0) {
    return;
  }
  const miscountedEntries = checkedEntries.filter(
    entry => !isCountedAsExpected(entry),
  );
  const ratio = formatRatio(
    checkedEntries.length - miscountedEntries.length,
    checkedEntries.length,
  );
  console.log(`Count as expected with the labeled dead stones: ${ratio}`);
  miscountedEntries.forEach(entry => console.log(`${entry.id}: wrong count`));
}

export function printScoringReport(estimates: readonly Estimate[]): void {
  console.log(formatSummary('Total', estimates));
  printBreakdown('size', estimates, ({ rows }) => [
    `${rows.length}x${rows.length}`,
  ]);
  printBreakdown('source', estimates, entry => [entry.source.repo]);
  printBreakdown('tag', estimates, entry => entry.tags);
  console.log('\nFailures');
  estimates.filter(estimate => !isExact(estimate)).forEach(printFailure);
}
