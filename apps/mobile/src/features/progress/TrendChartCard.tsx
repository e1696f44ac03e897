import { formatRecentDate, type TrendPoint } from '@saturday-five/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Icon, PressableRow, Text } from '@/components';
import { openResult } from '@/features/results/result-routes';
import { ACTIVITY_LABELS, describeResult } from '@/features/results/result-text';
import { useToday } from '@/runtime';
import { spacing } from '@/theme';

import { ChartLegend } from './chart/ChartLegend';
import { InteractiveChart } from './chart/InteractiveChart';
import type { TrendChartModel } from './trend-chart-model';
import { TrendSeries } from './TrendSeries';
import { METRIC_TEXT } from './trend-text';

interface ReadoutProps {
  point: TrendPoint;
  model: TrendChartModel;
  description: string;
}

/** Its height is the same for every point, so the chart does not move under the finger. */
function Readout({ point, model, description }: ReadoutProps) {
  const { result, value, average } = point;
  const { formatValue } = METRIC_TEXT[model.metric];
  const today = useToday();
  return (
    <PressableRow
      testID="chart-readout"
      aria-label={`Open result: ${description}`}
      onPress={() => openResult(result)}
      style={styles.readout}
    >
      <View style={styles.readoutText}>
        <Text variant="label" numberOfLines={1}>
          {formatRecentDate(result.runDate, today)} · {result.eventShortName}
        </Text>
        <View style={styles.figures}>
          <Text variant="readout">{formatValue(value)}</Text>
          {point === model.best && <Chip label={model.bestLabels.short} icon="personalBest" />}
          {average === null ? (
            <Chip label={ACTIVITY_LABELS[result.activityType]} tone="neutral" icon="footprints" />
          ) : (
            <Text variant="secondary" numberOfLines={1} style={styles.average}>
              Avg {formatValue(average)}
            </Text>
          )}
        </View>
      </View>
      <Icon name="forward" size={18} color="textSecondary" />
    </PressableRow>
  );
}

export function TrendChartCard({ model }: { model: TrendChartModel }) {
  const { points } = model;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // The latest result stands in when the selected one is not in the range.
  const matchIndex = points.findIndex(({ result }) => result.id === selectedId);
  const selectedIndex = matchIndex === -1 ? points.length - 1 : matchIndex;
  const point = points[selectedIndex]!;
  const { formatSpokenValue } = METRIC_TEXT[model.metric];
  const description =
    describeResult(point.result) +
    (point.average === null ? '' : `, average ${formatSpokenValue(point.average)}`);

  return (
    <Card style={styles.card}>
      <Readout point={point} model={model} description={description} />
      <InteractiveChart
        axes={model.axes}
        dayNumbers={model.dayNumbers}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelectedId(points[index]!.result.id)}
        cursorDots={[{ value: point.value, color: point === model.best ? 'accent' : 'card' }]}
        summary={model.summary}
        selectionDescription={description}
        renderSeries={(layout) => <TrendSeries layout={layout} model={model} />}
      />
      <ChartLegend entries={model.legend} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  readout: { paddingVertical: 0, gap: spacing.xs },
  readoutText: { flex: 1 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  average: { flexShrink: 1 },
});
