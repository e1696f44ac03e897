import range from 'lodash/range';

import type { Result } from '../api';
import { getYear } from '../format';
import { compareResultsByDate } from '../results/chronology';
import { computeImprovement, findBestRun, type RunPoint, type TrendMetric, type TrendPoint } from './trend';

export interface YearCount {
  year: number;
  resultCount: number;
}

/** Every year from the first result to the last, with 0 for a year without one. Walks and jogs count. */
export function countResultsByYear(results: readonly Result[]): YearCount[] {
  const counts: Record<number, number> = {};
  for (const { runDate } of results) {
    const year = getYear(runDate);
    counts[year] = (counts[year] ?? 0) + 1;
  }
  const years = Object.keys(counts).map(Number);
  if (years.length === 0) return [];
  return range(Math.min(...years), Math.max(...years) + 1).map((year) => ({
    year,
    resultCount: counts[year] ?? 0,
  }));
}

export interface GroupBest {
  best: RunPoint;
  /** The size of the group, with its walks and jogs. */
  resultCount: number;
}

function listGroupBests(
  points: readonly TrendPoint[],
  metric: TrendMetric,
  getGroupKey: (point: TrendPoint) => string | number,
): GroupBest[] {
  // lodash's groupBy takes twice as long in an interpreter.
  const groups = new Map<string | number, TrendPoint[]>();
  for (const point of points) {
    const key = getGroupKey(point);
    const group = groups.get(key);
    if (group) group.push(point);
    else groups.set(key, [point]);
  }
  return [...groups.values()].flatMap((group) => {
    const best = findBestRun(group, metric);
    return best ? [{ best, resultCount: group.length }] : [];
  });
}

/** Latest year first. */
export function listBestsByYear(points: readonly TrendPoint[], metric: TrendMetric): GroupBest[] {
  return listGroupBests(points, metric, ({ result }) => getYear(result.runDate)).sort(
    (left, right) => right.best.dayNumber - left.best.dayNumber,
  );
}

/** Best first. */
export function listBestsByEvent(points: readonly TrendPoint[], metric: TrendMetric): GroupBest[] {
  return listGroupBests(points, metric, ({ result }) => result.eventId).sort(
    (left, right) =>
      computeImprovement(left.best.value, right.best.value, metric) ||
      compareResultsByDate(left.best.result, right.best.result),
  );
}
