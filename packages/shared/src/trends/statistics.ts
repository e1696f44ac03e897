import meanBy from 'lodash/meanBy';
import round from 'lodash/round';

import type { CalendarDate, Result } from '../api';
import { sortOldestFirst } from '../results/chronology';
import { filterBySeries, findMainSeries, type Series } from './series';
import {
  AVERAGE_WINDOW_SIZE,
  buildTrend,
  computeImprovement,
  findBestRun,
  isRunPoint,
  type RunPoint,
  type TrendMetric,
  type TrendPoint,
} from './trend';

const DISPLAYED_DECIMALS: Record<TrendMetric, number> = { time: 0, ageGrade: 1 };
const RECENT_AVERAGE_COUNT = 16;

export interface AverageChange {
  sinceDate: CalendarDate;
  /** Positive when the rolling average got better. */
  improvement: number;
}

export interface TrendStatistics {
  best: RunPoint;
  latest: RunPoint;
  mean: number;
  meanTimeSeconds: number;
  /** Null with one run. */
  change: AverageChange | null;
}

/** Rounds both averages first, so that the change equals the difference of the two displayed figures. */
function computeAverageChange(from: RunPoint, to: RunPoint, metric: TrendMetric): AverageChange {
  const decimals = DISPLAYED_DECIMALS[metric];
  const improvement = computeImprovement(round(from.average, decimals), round(to.average, decimals), metric);
  return { sinceDate: from.result.runDate, improvement: round(improvement, decimals) };
}

/** Statistics of the runs among `points`. Null when there are only walks and jogs. */
export function computeTrendStatistics(
  points: readonly TrendPoint[],
  metric: TrendMetric,
): TrendStatistics | null {
  const runs = points.filter(isRunPoint);
  const best = findBestRun(runs, metric);
  const latest = runs.at(-1);
  if (!best || !latest) return null;

  // A full window is the preferred baseline: the first average of a history is a single run.
  const earlierRuns = runs.slice(0, -1);
  const baseline = earlierRuns.find(({ windowSize }) => windowSize === AVERAGE_WINDOW_SIZE) ?? earlierRuns[0];
  return {
    best,
    latest,
    mean: meanBy(runs, ({ value }) => value),
    meanTimeSeconds: meanBy(runs, ({ result }) => result.timeSeconds),
    change: baseline ? computeAverageChange(baseline, latest, metric) : null,
  };
}

export interface RecentTrend {
  series: Series;
  latest: RunPoint;
  /** Against the average five runs earlier, which shares no run with the latest. Null until the sixth run. */
  change: AverageChange | null;
  /** The last rolling averages, oldest first. */
  averages: number[];
}

/** The current rolling average time of `series`. Null when it has no run. */
export function computeRecentTrend(
  results: readonly Result[],
  series = findMainSeries(results),
): RecentTrend | null {
  const recentRuns = sortOldestFirst(filterBySeries(results, series))
    .filter(({ activityType }) => activityType === 'run')
    .slice(-(RECENT_AVERAGE_COUNT + AVERAGE_WINDOW_SIZE));
  const runs = buildTrend(recentRuns, { series }).filter(isRunPoint);
  const latest = runs.at(-1);
  if (!latest) return null;
  const baseline = runs.at(-1 - AVERAGE_WINDOW_SIZE);
  return {
    series,
    latest,
    change: baseline ? computeAverageChange(baseline, latest, 'time') : null,
    averages: runs.slice(-RECENT_AVERAGE_COUNT).map(({ average }) => average),
  };
}
