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
  for (let index = 1; index < sorted.length; index++) {
    const previous = sorted[index - 1]!;
    const current = sorted[index]!;
    if (previous.runDate < current.runDate) continue;
    if (compareResultsByDate(previous, current) > 0) return sorted.sort(compareResultsByDate);
  }
  return sorted;
}
