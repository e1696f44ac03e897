import type { Result } from '../api';
import { toDayNumber } from '../format';
import { sortOldestFirst } from '../results/chronology';
import { filterBySeries, type Series } from './series';

export const AVERAGE_WINDOW_SIZE = 5;
export const MIN_TREND_POINT_COUNT = 2;

export type TrendMetric = 'time' | 'ageGrade';

export interface TrendSelection {
  series: Series;
  metric?: TrendMetric;
  /** Null selects every event. */
  eventId?: string | null;
}

export interface TrendPoint {
  result: Result;
  dayNumber: number;
  /** Seconds or percent, by metric. */
  value: number;
  /** The mean of this run and up to four before it. Null for a walk or a jog. */
  average: number | null;
  /** The number of runs in `average`. */
  windowSize: number;
}

export interface RunPoint extends TrendPoint {
  average: number;
}

export function isRunPoint(point: TrendPoint): point is RunPoint {
  return point.average !== null;
}

export function selectResults(results: readonly Result[], { series, eventId }: TrendSelection): Result[] {
  const seriesResults = filterBySeries(results, series);
  return eventId ? seriesResults.filter((result) => result.eventId === eventId) : seriesResults;
}

/**
 * One point per selected result that has the metric, oldest first. It takes no range: averages come from the
 * whole history, so a date has the same average in every range.
 */
export function buildTrend(results: readonly Result[], selection: TrendSelection): TrendPoint[] {
  const points: TrendPoint[] = [];
  const runValues: number[] = [];
  let windowSum = 0;
  for (const result of sortOldestFirst(selectResults(results, selection))) {
    const value = selection.metric === 'ageGrade' ? result.ageGrade : result.timeSeconds;
    if (value === null) continue;

    const isRun = result.activityType === 'run';
    if (isRun) {
      runValues.push(value);
      windowSum += value;
      if (runValues.length > AVERAGE_WINDOW_SIZE) windowSum -= runValues.shift()!;
    }
    points.push({
      result,
      dayNumber: toDayNumber(result.runDate),
      value,
      average: isRun ? windowSum / runValues.length : null,
      windowSize: isRun ? runValues.length : 0,
    });
  }
  return points;
}

/** How much better `to` is than `from`: a lower time or a higher age grade is positive. */
export function computeImprovement(from: number, to: number, metric: TrendMetric): number {
  return metric === 'time' ? from - to : to - from;
}

/** The best run of `points`, which are oldest first. A tie keeps the earliest. */
export function findBestRun(points: readonly TrendPoint[], metric: TrendMetric): RunPoint | null {
  let best: RunPoint | null = null;
  for (const point of points) {
    if (isRunPoint(point) && (!best || computeImprovement(best.value, point.value, metric) > 0)) best = point;
  }
  return best;
}
