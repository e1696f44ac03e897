import {
  buildAverageAxis,
  buildDateAxis,
  formatDate,
  formatRecentDate,
  fromDayNumber,
  isRunPoint,
  MISSING_VALUE,
  pairAverages,
} from '@saturday-five/shared';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components';
import { findSelectedIndex, type ChartLayout } from '@/features/progress/chart/chart-layout';
import { MARKER_STYLES } from '@/features/progress/chart/chart-styles';
import { AverageLine, ChartCanvas } from '@/features/progress/chart/ChartCanvas';
import { Swatch } from '@/features/progress/chart/ChartLegend';
import { Markers } from '@/features/progress/chart/ChartMarks';
import { InteractiveChart } from '@/features/progress/chart/InteractiveChart';
import { METRIC_TEXT, RANGE_TEXT, SERIES_LABELS } from '@/features/progress/trend-text';
import { useToday } from '@/runtime';
import { spacing } from '@/theme';

import { mapPair, type ComparedAthlete, type Pair } from './compared-athletes';
import { ATHLETE_LINE_STYLES } from './line-styles';
import type { Comparison } from './use-comparison';

const CURSOR_COLORS = ['card', 'accent'] as const;

function buildChartModel({ sides, allRuns, metric }: Comparison) {
  const trends = mapPair(sides, ({ rangePoints }) => rangePoints);
  const runs = mapPair(trends, (points) => points.filter(isRunPoint));
  const firstDay = Math.min(...runs.map(([firstRun]) => firstRun!.dayNumber));
  // Paired over the whole history, so that an average from before the range carries into it.
  const averagePairs = pairAverages(...allRuns).filter(({ dayNumber }) => dayNumber >= firstDay);
  const dayNumbers = averagePairs.map(({ dayNumber }) => dayNumber);
  const dateAxis = buildDateAxis(firstDay, dayNumbers.at(-1)!);
  return {
    metric,
    runs,
    averagePairs,
    dayNumbers,
    axes: { dateAxis, valueAxis: buildAverageAxis(trends, metric) },
  };
}

interface ComparisonSeriesProps {
  layout: ChartLayout;
  model: ReturnType<typeof buildChartModel>;
}

const ComparisonSeries = memo(function ComparisonSeries({ layout, model }: ComparisonSeriesProps) {
  const { min, max } = layout.valueAxis;
  const listPinnedPoints = (isPinned: (average: number) => boolean) =>
    model.runs
      .flat()
      .filter(({ average }) => isPinned(average))
      .map(({ dayNumber, average }) => ({ x: layout.toX(dayNumber), y: layout.toY(average) }));
  return (
    <ChartCanvas layout={layout} formatTick={METRIC_TEXT[model.metric].formatTick}>
      {mapPair(model.runs, (runs, side) => (
        <AverageLine key={side} layout={layout} runs={runs} lineStyle={ATHLETE_LINE_STYLES[side]} />
      ))}
      <Markers points={listPinnedPoints((average) => average > max)} markStyle={MARKER_STYLES.above} />
      <Markers points={listPinnedPoints((average) => average < min)} markStyle={MARKER_STYLES.below} />
    </ChartCanvas>
  );
});

interface ComparisonChartCardProps {
  athletes: Pair<ComparedAthlete>;
  /** Each side has at least two runs in the range. */
  comparison: Comparison;
}

export function ComparisonChartCard({ athletes, comparison }: ComparisonChartCardProps) {
  const today = useToday();
  const model = useMemo(() => buildChartModel(comparison), [comparison]);
  const [selectedDay, setSelectedDay] = useState<number | null>(null);
  const selectedIndex = findSelectedIndex(model.dayNumbers, (dayNumber) => dayNumber === selectedDay);
  const { dayNumber, left, right } = model.averagePairs[selectedIndex]!;
  const selectedRuns = [left, right] as const;
  const date = fromDayNumber(dayNumber);

  const { name: metricName, formatValue, formatSpokenValue } = METRIC_TEXT[model.metric];
  const spokenAverages = mapPair(
    selectedRuns,
    (run, side) => `${athletes[side].name} ${run ? formatSpokenValue(run.average) : 'no run yet'}`,
  );
  const spokenLines = mapPair(model.runs, (runs, side) => {
    const [from, to] = [runs[0]!, runs.at(-1)!].map(({ average }) => formatSpokenValue(average));
    return `${athletes[side].name} went from ${from} to ${to}.`;
  });
  const summary = `Chart of average ${SERIES_LABELS[comparison.series]} ${metricName} over ${RANGE_TEXT[comparison.range].phrase}. ${spokenLines.join(' ')}`;

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.readout}>
        <Text variant="label" numberOfLines={1}>
          Rolling average · {formatRecentDate(date, today)}
        </Text>
        <View style={styles.sides}>
          {mapPair(selectedRuns, (run, side) => (
            <View key={side} style={styles.side}>
              <Text variant="title" numberOfLines={1}>
                {run ? formatValue(run.average) : MISSING_VALUE}
              </Text>
              <View style={styles.key}>
                <Swatch markStyle={ATHLETE_LINE_STYLES[side]} />
                <Text variant="secondary" numberOfLines={1} style={styles.side}>
                  {athletes[side].name}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </View>
      <InteractiveChart
        axes={model.axes}
        dayNumbers={model.dayNumbers}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelectedDay(model.dayNumbers[index]!)}
        cursorDots={mapPair(selectedRuns, (run, side) =>
          run && run.dayNumber >= model.axes.dateAxis.min
            ? [{ dayNumber: run.dayNumber, value: run.average, color: CURSOR_COLORS[side] }]
            : [],
        ).flat()}
        summary={summary}
        selectionDescription={`${formatDate(date, 'long')}: ${spokenAverages.join(', ')}`}
        renderSeries={(layout) => <ComparisonSeries layout={layout} model={model} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.sm },
  readout: { gap: spacing.xxs },
  sides: { flexDirection: 'row', gap: spacing.md },
  side: { flex: 1 },
  key: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
