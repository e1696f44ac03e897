import {
  buildTrend,
  computeTrendStatistics,
  filterByRange,
  filterBySeries,
  findChartableRange,
  findMainSeries,
  listSeries,
  selectResults,
  type Result,
  type Series,
  type TrendMetric,
  type TrendRange,
} from '@saturday-five/shared';
import { useMemo, useState } from 'react';

import { useToday } from '@/runtime';

import { buildTrendChartModel } from './trend-chart-model';

interface ProgressChoices {
  range?: TrendRange;
  series?: Series;
  metric?: TrendMetric;
  eventId?: string | null;
}

/** Fills in what the user has not chosen, and drops a choice that a sync has left without results. */
function resolveSelection(results: readonly Result[], { series, metric = 'time', eventId }: ProgressChoices) {
  const availableSeries = listSeries(results);
  const selectedSeries = series && availableSeries.includes(series) ? series : findMainSeries(results);
  const seriesResults = filterBySeries(results, selectedSeries);
  const selection = {
    series: selectedSeries,
    metric,
    eventId: seriesResults.find((result) => result.eventId === eventId)?.eventId ?? null,
  };
  return {
    availableSeries,
    seriesResults,
    selection,
    selectedResults: selectResults(seriesResults, selection),
    points: buildTrend(seriesResults, selection),
  };
}

export type Progress = ReturnType<typeof useProgress>;

export function useProgress(results: readonly Result[]) {
  const today = useToday();
  const [choices, setChoices] = useState<ProgressChoices>({});
  const { range: chosenRange, series, metric, eventId } = choices;
  const history = useMemo(
    () => resolveSelection(results, { series, metric, eventId }),
    [results, series, metric, eventId],
  );

  const rangeView = useMemo(() => {
    const { points, selection } = history;
    const range = chosenRange ?? findChartableRange([points], '1year', today) ?? 'all';
    const chartableRange = findChartableRange([points], range, today);
    const rangePoints = filterByRange(points, range, today);
    const overallStatistics = computeTrendStatistics(points, selection.metric);
    const best = overallStatistics?.best ?? null;
    return {
      range,
      chartableRange,
      rangeResultCount: rangePoints.length,
      best,
      latestRun: overallStatistics?.latest ?? null,
      statistics: computeTrendStatistics(rangePoints, selection.metric),
      chartModel: chartableRange === range ? buildTrendChartModel(rangePoints, best, selection) : null,
    };
  }, [history, chosenRange, today]);

  return {
    ...history,
    ...rangeView,
    updateChoices: (changes: ProgressChoices) => setChoices({ ...choices, ...changes }),
  };
}
