import {
  AVERAGE_WINDOW_SIZE,
  formatDate,
  formatInteger,
  MISSING_VALUE,
  type AverageChange,
  type RunPoint,
  type TrendMetric,
  type TrendRange,
  type TrendSelection,
  type TrendStatistics,
} from '@saturday-five/shared';
import { StyleSheet, View } from 'react-native';

import { Card, IconDisc, Statistic, Text } from '@/components';
import { useSettings } from '@/runtime';
import { createThemedStyles, spacing } from '@/theme';

import { formatPace, formatRunCount, getBestLabels, METRIC_TEXT, RANGE_TEXT } from './trend-text';

interface TrendTilesProps {
  selection: Required<TrendSelection>;
  range: TrendRange;
  best: RunPoint | null;
  latestRun: RunPoint | null;
  resultCount: number;
}

export function TrendTiles({ selection, range, best, latestRun, resultCount }: TrendTilesProps) {
  const { formatValue, formatSpokenValue } = METRIC_TEXT[selection.metric];
  const bestLabels = getBestLabels(selection);
  const averageLabel = `Average of ${latestRun?.windowSize ?? AVERAGE_WINDOW_SIZE}`;
  const describeValue = (value?: number) => (value === undefined ? 'none yet' : formatSpokenValue(value));
  return (
    <View style={layoutStyles.tiles}>
      <Card label={`${bestLabels.long}, ${describeValue(best?.value)}`} style={layoutStyles.tile}>
        <Statistic label={bestLabels.short} value={best ? formatValue(best.value) : MISSING_VALUE} />
      </Card>
      <Card label={`${averageLabel}, ${describeValue(latestRun?.average)}`} style={layoutStyles.tile}>
        <Statistic label={averageLabel} value={latestRun ? formatValue(latestRun.average) : MISSING_VALUE} />
      </Card>
      <Card label={`${RANGE_TEXT[range].title}, ${formatRunCount(resultCount)}`} style={layoutStyles.tile}>
        <Statistic label="Runs" value={formatInteger(resultCount)} />
      </Card>
    </View>
  );
}

function describeChange({ improvement, sinceDate }: AverageChange, metric: TrendMetric): string {
  const comparison =
    improvement === 0 ? 'the same as' : `${METRIC_TEXT[metric].formatImprovement(improvement)} than`;
  return `The rolling average is ${comparison} on ${formatDate(sinceDate, 'medium')}.`;
}

interface RangeStatisticsCardProps {
  selection: Required<TrendSelection>;
  range: TrendRange;
  statistics: TrendStatistics;
}

export function RangeStatisticsCard({ selection, range, statistics }: RangeStatisticsCardProps) {
  const styles = useStyles();
  const { distanceUnit } = useSettings();
  const { metric, series } = selection;
  const { best, mean, meanTimeSeconds, change } = statistics;
  const { formatValue, formatSpokenValue } = METRIC_TEXT[metric];
  const pace = formatPace(meanTimeSeconds, series, distanceUnit);
  const changeText = change ? describeChange(change, metric) : '';
  const hasImproved = !!change && change.improvement > 0;
  const label =
    `${RANGE_TEXT[range].title}: best ${formatSpokenValue(best.value)}, average ${formatSpokenValue(mean)}, ` +
    `pace ${pace} per ${distanceUnit === 'km' ? 'kilometre' : 'mile'}. ${changeText}`;

  return (
    <Card label={label.trim()} style={styles.card}>
      <Text variant="heading">{RANGE_TEXT[range].title}</Text>
      <View style={styles.statistics}>
        <Statistic label="Best" value={formatValue(best.value)} />
        <Statistic label="Average" value={formatValue(mean)} />
        <Statistic label={`Pace /${distanceUnit}`} value={pace} />
      </View>
      {change && (
        <View style={styles.change}>
          <IconDisc icon={hasImproved ? 'sparkles' : 'chart'} tone={hasImproved ? 'success' : 'neutral'} />
          <Text style={styles.changeText}>{changeText}</Text>
        </View>
      )}
    </Card>
  );
}

const layoutStyles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, padding: spacing.md },
});

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  change: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  changeText: { flex: 1 },
}));
