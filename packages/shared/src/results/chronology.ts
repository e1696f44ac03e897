import type { Result } from '../api';

type DatedResult = Pick<Result, 'runDate' | 'id'>;

/** A total order: oldest first, then by id for two results on one date. */
export function compareResultsByDate(left: DatedResult, right: DatedResult): number {
  if (left.runDate !== right.runDate) return left.runDate < right.runDate ? -1 : 1;
  if (left.id === right.id) return 0;
  return left.id < right.id ? -1 : 1;
}

export function sortOldestFirst<T extends DatedResult>(results: readonly T[]): T[] {
  const sorted = [...results].reverse();
  // Hermes' sort is not adaptive, and the API's newest-first order needs only the reversal.
  const isSorted = sorted.every(
    (result, index) => index === 0 || compareResultsByDate(sorted[index - 1]!, result) <= 0,
  );
  return isSorted ? sorted : sorted.sort(compareResultsByDate);
}
