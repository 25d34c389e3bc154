/** The nearest-rank percentile of `values`; `fraction` is from 0 to 1. */
export function getPercentile(
  values: readonly number[],
  fraction: number,
): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const rank = Math.max(1, Math.ceil(fraction * sortedValues.length));
  return sortedValues[rank - 1] ?? Number.NaN;
}

export function getMedian(values: readonly number[]): number {
  return getPercentile(values, 0.5);
}

/** Formats a count such as `45/50 (90.0%)`. */
export function formatRatio(count: number, totalCount: number): string {
  const percentage = totalCount === 0 ? 0 : (100 * count) / totalCount;
  return `${count}/${totalCount} (${percentage.toFixed(1)}%)`;
}
