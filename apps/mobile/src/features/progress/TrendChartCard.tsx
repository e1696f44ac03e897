import { formatRecentDate, type TrendPoint } from '@saturday-five/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Icon, PressableRow, Text } from '@/components';
import { openResult } from '@/features/results/result-routes';
import { ACTIVITY_LABELS, describeResult } from '@/features/results/result-text';
import { useToday } from '@/runtime';
import { spacing } from '@/theme';

import { findSelectedIndex } from './chart/chart-layout';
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
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text variant="label" numberOfLines={1} style={styles.fill}>
            {formatRecentDate(result.runDate, today)} · {result.eventShortName}
          </Text>
          <Icon name="forward" size={16} color="textSecondary" />
        </View>
        <View style={styles.line}>
          <Text variant="readout">{formatValue(value)}</Text>
          {point === model.best && <Chip label={model.bestLabels.short} icon="personalBest" />}
          {average === null ? (
            <Chip label={ACTIVITY_LABELS[result.activityType]} tone="neutral" icon="footprints" />
          ) : (
            <View style={styles.average}>
              <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                Avg
              </Text>
              <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {formatValue(average)}
              </Text>
            </View>
          )}
        </View>
      </View>
    </PressableRow>
  );
}

export function TrendChartCard({ model }: { model: TrendChartModel }) {
  const { points } = model;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedIndex = findSelectedIndex(points, ({ result }) => result.id === selectedId);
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
        cursorDots={[
          { dayNumber: point.dayNumber, value: point.value, color: point === model.best ? 'accent' : 'card' },
        ]}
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
  readout: { paddingVertical: 0 },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  average: { flex: 1, alignItems: 'flex-end' },
});
