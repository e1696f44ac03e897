import { formatAgeGrade, formatDate, formatDuration, getYear, type Result } from '@saturday-five/shared';
import { memo } from 'react';
import { View } from 'react-native';

import { Chip, PressableRow, Text } from '@/components';
import { createThemedStyles, radius, spacing } from '@/theme';

import { openResult } from './result-routes';
import { ACTIVITY_LABELS, describeResult } from './result-text';

interface ResultRowProps {
  result: Result;
  /** For a list that is not grouped by year. */
  showsYear?: boolean;
  /** Replaces the default action, which opens Result Detail. */
  onPress?: (result: Result) => void;
}

export const ResultRow = memo(function ResultRow({
  result,
  showsYear,
  onPress = openResult,
}: ResultRowProps) {
  const styles = useStyles();
  const details = [
    showsYear && getYear(result.runDate),
    result.activityType !== 'run' && ACTIVITY_LABELS[result.activityType],
    `Position ${result.position}`,
    !showsYear && result.activityType === 'run' && formatAgeGrade(result.ageGrade),
  ];
  return (
    <PressableRow testID="result-row" aria-label={describeResult(result)} onPress={() => onPress(result)}>
      <View style={[styles.date, result.isPB && styles.bestDate]}>
        <Text
          variant="heading"
          color={result.isPB ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.15}
          style={styles.day}
        >
          {formatDate(result.runDate, 'day')}
        </Text>
        <Text variant="label" color={result.isPB ? 'onAccent' : 'textSecondary'} maxFontSizeMultiplier={1.15}>
          {formatDate(result.runDate, 'month')}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {result.eventShortName}
        </Text>
        <Text variant="secondary">{details.filter(Boolean).join(' · ')}</Text>
      </View>
      <View style={styles.time}>
        {result.isPB && <Chip label="PB" />}
        <Text variant="figure" maxFontSizeMultiplier={1.3}>
          {formatDuration(result.timeSeconds)}
        </Text>
      </View>
    </PressableRow>
  );
});

const useStyles = createThemedStyles((colors) => ({
  date: {
    minWidth: 44,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  bestDate: { backgroundColor: colors.accent },
  day: { lineHeight: 19 },
  text: { flex: 1, minWidth: '42%' },
  time: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
}));
