import {
  buildTrend,
  computeTrendStatistics,
  filterByRange,
  findBestRun,
  findChartableRange,
  isRunPoint,
  type Result,
  type Series,
  type TrendMetric,
  type TrendRange,
} from '@saturday-five/shared';
import { useMemo } from 'react';

import { useToday } from '@/runtime';

import { mapPair, type Pair } from './compared-athletes';

export type Comparison = ReturnType<typeof useComparison>;

export function useComparison(
  histories: Pair<readonly Result[]>,
  series: Series,
  metric: TrendMetric,
  chosenRange?: TrendRange,
) {
  const today = useToday();
  return useMemo(() => {
    const trends = mapPair(histories, (results) => buildTrend(results, { series, metric }));
    const allRuns = mapPair(trends, (points) => points.filter(isRunPoint));
    const range = chosenRange ?? findChartableRange(allRuns, '1year', today) ?? 'all';
    const sides = mapPair(trends, (points) => {
      const rangePoints = filterByRange(points, range, today);
      return {
        rangePoints,
        statistics: computeTrendStatistics(rangePoints, metric),
        best: findBestRun(points, metric),
      };
    });
    return {
      series,
      metric,
      range,
      chartableRange: findChartableRange(allRuns, range, today),
      allRuns,
      sides,
    };
  }, [histories, series, metric, chosenRange, today]);
}
