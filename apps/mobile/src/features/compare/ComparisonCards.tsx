import {
  findMainCommonSeries,
  listCommonSeries,
  listSeries,
  MIN_TREND_POINT_COUNT,
  type Result,
  type Series,
  type TrendMetric,
  type TrendRange,
} from '@saturday-five/shared';
import { useMemo } from 'react';

import { Card, EmptyState } from '@/components';
import { RANGE_TEXT, SERIES_LABELS } from '@/features/progress/trend-text';
import { TrendFilters } from '@/features/progress/TrendFilters';
import { WiderRangeHint } from '@/features/progress/WiderRangeHint';

import { formatSubjectHas, mapPair, type ComparedAthlete, type Pair } from './compared-athletes';
import { ComparisonChartCard } from './ComparisonChartCard';
import { PairedStatistics } from './PairedStatistics';
import { SharedRunList } from './SharedRunList';
import { useComparison, type Comparison } from './use-comparison';

export interface ComparisonChoices {
  range?: TrendRange;
  series?: Series;
  metric?: TrendMetric;
}

interface ComparisonCardsProps {
  athletes: Pair<ComparedAthlete>;
  firstResults: readonly Result[];
  secondResults: readonly Result[];
  choices: ComparisonChoices;
  onChoicesChange: (changes: ComparisonChoices) => void;
}

interface ChartOrHintProps {
  athletes: Pair<ComparedAthlete>;
  comparison: Comparison;
  onRangeChange: (range: TrendRange) => void;
}

function ChartOrHint({ athletes, comparison, onRangeChange }: ChartOrHintProps) {
  const { range, chartableRange, allRuns, metric } = comparison;
  if (chartableRange === range) return <ComparisonChartCard athletes={athletes} comparison={comparison} />;
  if (chartableRange) {
    const message = `The chart needs at least 2 runs from each runner in ${RANGE_TEXT[range].phrase}.`;
    return <WiderRangeHint message={message} widerRange={chartableRange} onRangeChange={onRangeChange} />;
  }
  const shortSide = allRuns[0].length < MIN_TREND_POINT_COUNT ? 0 : 1;
  const subject = metric === 'ageGrade' ? 'runs with an age grade' : 'runs';
  const count = allRuns[shortSide].length === 0 ? 'none yet' : 'just one';
  return (
    <Card>
      <EmptyState
        icon="chart"
        title="No trend yet"
        message={`The chart needs at least 2 ${subject} from each runner. ${formatSubjectHas(athletes[shortSide])} ${count}.`}
      />
    </Card>
  );
}

function NothingInCommon({
  athletes,
  histories,
}: {
  athletes: Pair<ComparedAthlete>;
  histories: Pair<readonly Result[]>;
}) {
  const athleteWithoutResults = athletes.find((_, side) => histories[side]!.length === 0);
  if (athleteWithoutResults) {
    const message = `${formatSubjectHas(athleteWithoutResults)} no results to compare. Pick someone else above.`;
    return <EmptyState icon="footprints" title="No runs yet" message={message} />;
  }
  const sentences = mapPair(histories, (results, side) => {
    const seriesLabel = SERIES_LABELS[listSeries(results)[0]!].toLowerCase();
    return `${formatSubjectHas(athletes[side])} only ${seriesLabel} results.`;
  });
  return (
    <EmptyState
      icon="ruler"
      title="Different distances"
      message={`${sentences.join(' ')} Pick someone else above.`}
    />
  );
}

export function ComparisonCards({
  athletes,
  firstResults,
  secondResults,
  choices,
  onChoicesChange,
}: ComparisonCardsProps) {
  const histories = useMemo(() => [firstResults, secondResults] as const, [firstResults, secondResults]);
  const commonSeries = listCommonSeries(...histories);
  const series = commonSeries.find((value) => value === choices.series) ?? findMainCommonSeries(...histories);
  const comparison = useComparison(histories, series ?? '5k', choices.metric ?? 'time', choices.range);
  if (!series) return <NothingInCommon athletes={athletes} histories={histories} />;

  const onRangeChange = (range: TrendRange) => onChoicesChange({ range });
  return (
    <>
      <TrendFilters
        range={comparison.range}
        onRangeChange={onRangeChange}
        availableSeries={commonSeries}
        series={series}
        onSeriesChange={(value) => onChoicesChange({ series: value })}
        metric={comparison.metric}
        onMetricChange={(metric) => onChoicesChange({ metric })}
      />
      <ChartOrHint athletes={athletes} comparison={comparison} onRangeChange={onRangeChange} />
      <PairedStatistics athletes={athletes} comparison={comparison} />
      <SharedRunList athletes={athletes} histories={histories} series={series} />
    </>
  );
}
