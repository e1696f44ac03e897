import {
  formatDate,
  getYear,
  listBestsByEvent,
  listBestsByYear,
  listPersonalBests,
  type Result,
  type TrendMetric,
  type TrendPoint,
} from '@saturday-five/shared';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList, PressableRow, Text } from '@/components';
import { openResult } from '@/features/results/result-routes';

import { formatRunCount, METRIC_TEXT } from './trend-text';

interface RecordRowProps {
  result: Result;
  title: string;
  subtitle: string;
  metric: TrendMetric;
  value: number;
  note: string;
  isNoteImprovement?: boolean;
}

function RecordRow({ result, title, subtitle, metric, value, note, isNoteImprovement }: RecordRowProps) {
  const { formatValue, formatSpokenValue } = METRIC_TEXT[metric];
  return (
    <PressableRow
      testID="record-row"
      aria-label={[title, subtitle, formatSpokenValue(value), note].join(', ')}
      onPress={() => openResult(result)}
    >
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      <View style={styles.figures}>
        <Text variant="figure" maxFontSizeMultiplier={1.3}>
          {formatValue(value)}
        </Text>
        <Text
          variant="secondary"
          color={isNoteImprovement ? 'successText' : undefined}
          maxFontSizeMultiplier={1.3}
        >
          {note}
        </Text>
      </View>
    </PressableRow>
  );
}

interface RecordListsProps {
  /** The selected results and their trend, over the whole history. */
  results: readonly Result[];
  points: readonly TrendPoint[];
  metric: TrendMetric;
  isOneEvent: boolean;
}

export const RecordLists = memo(function RecordLists({
  results,
  points,
  metric,
  isOneEvent,
}: RecordListsProps) {
  return (
    <>
      <PagedList
        title={isOneEvent ? 'Best times at this event' : 'PB history'}
        items={listPersonalBests(results).reverse()}
        renderRow={({ result, improvementSeconds }) => (
          <RecordRow
            key={result.id}
            result={result}
            title={formatDate(result.runDate, 'medium')}
            subtitle={result.eventShortName}
            metric="time"
            value={result.timeSeconds}
            note={improvementSeconds ? METRIC_TEXT.time.formatImprovement(improvementSeconds) : 'First run'}
            isNoteImprovement={improvementSeconds !== null}
          />
        )}
      />
      <PagedList
        title="Best of each year"
        items={listBestsByYear(points, metric)}
        renderRow={({ best: { result, value }, resultCount }) => (
          <RecordRow
            key={result.id}
            result={result}
            title={String(getYear(result.runDate))}
            subtitle={`${formatDate(result.runDate, 'dayMonth')} · ${result.eventShortName}`}
            metric={metric}
            value={value}
            note={formatRunCount(resultCount)}
          />
        )}
      />
      <PagedList
        title="Best at each event"
        items={isOneEvent ? [] : listBestsByEvent(points, metric)}
        renderRow={({ best: { result, value }, resultCount }) => (
          <RecordRow
            key={result.id}
            result={result}
            title={result.eventShortName}
            subtitle={formatDate(result.runDate, 'medium')}
            metric={metric}
            value={value}
            note={formatRunCount(resultCount)}
          />
        )}
      />
    </>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1 },
  figures: { alignItems: 'flex-end' },
});
