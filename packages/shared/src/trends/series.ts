import type { Result } from '../api';
import { convertDistance, type DistanceUnit } from '../format';
import { sortOldestFirst } from '../results/chronology';

export type Series = '5k' | 'junior';

const DISTANCES_KM: Record<Series, number> = { '5k': 5, junior: 2 };
const RECENT_RESULT_COUNT = 10;

export function filterBySeries(results: readonly Result[], series: Series): Result[] {
  const isJunior = series === 'junior';
  return results.filter((result) => result.isJunior === isJunior);
}

/** The series that have a result, 5k first. */
export function listSeries(results: readonly Result[]): Series[] {
  return (['5k', 'junior'] as const).filter((series) => filterBySeries(results, series).length > 0);
}

/** The series of most recent results, so that one outing at the other distance does not switch it. 5k on a tie. */
export function findMainSeries(results: readonly Result[]): Series {
  const recentResults = sortOldestFirst(results).slice(-RECENT_RESULT_COUNT);
  return filterBySeries(recentResults, 'junior').length > recentResults.length / 2 ? 'junior' : '5k';
}

/** Seconds per `unit`. */
export function computePace(timeSeconds: number, series: Series, unit: DistanceUnit): number {
  return timeSeconds / convertDistance(DISTANCES_KM[series], unit);
}
