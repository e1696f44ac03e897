import {
  formatAgeGrade,
  formatDuration,
  formatRecentDate,
  formatTimeDifference,
  listPersonalBests,
  MISSING_VALUE,
  type Result,
} from '@saturday-five/shared';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Card, Chip, Statistic, Text } from '@/components';
import { useLinkedAthleteId, useToday } from '@/runtime';
import { createThemedStyles, spacing } from '@/theme';

import { ACTIVITY_LABELS, describeResult } from './result-text';

interface ResultHeroCardProps {
  result: Result;
  /** The athlete's whole history, for the comparison with the PB. */
  results: readonly Result[];
  /** Presents the result as the athlete's most recent one. */
  isLatest?: boolean;
  onPress?: () => void;
}

function describeBestComparison(
  result: Result,
  results: readonly Result[],
  possessive: string,
): string | undefined {
  if (result.activityType !== 'run') return undefined;
  const entries = listPersonalBests(results).filter((entry) => entry.result.isJunior === result.isJunior);
  const ownEntry = entries.find((entry) => entry.result.id === result.id);
  if (ownEntry?.improvementSeconds)
    return `${formatTimeDifference(ownEntry.improvementSeconds)} faster than ${possessive} old PB`;

  const gapSeconds = result.timeSeconds - (entries.at(-1)?.result.timeSeconds ?? result.timeSeconds);
  if (gapSeconds > 0) return `${formatTimeDifference(gapSeconds)} off ${possessive} PB`;
  return ownEntry ? undefined : `Equals ${possessive} PB`;
}

export function ResultHeroCard({ result, results, isLatest, onPress }: ResultHeroCardProps) {
  const styles = useStyles();
  const date = formatRecentDate(result.runDate, useToday());
  const possessive = useLinkedAthleteId() === result.athleteId ? 'your' : 'their';
  const comparison = useMemo(
    () => describeBestComparison(result, results, possessive),
    [result, results, possessive],
  );
  const label = [isLatest && 'Last result', describeResult(result), comparison].filter(Boolean).join(', ');

  return (
    <Card tone="hero" label={label} onPress={onPress}>
      <View style={styles.header}>
        <Text variant="label" color="onHeroSecondary" style={styles.date}>
          {isLatest ? `Last result · ${date.replaceAll(' ', '\u00A0')}` : date}
        </Text>
        {result.isJunior && <Chip tone="neutral" label="Junior 2k" />}
        {result.activityType !== 'run' && (
          <Chip tone="neutral" label={ACTIVITY_LABELS[result.activityType]} />
        )}
        {result.isPB && <Chip icon="personalBest" label={isLatest ? 'New PB' : 'PB'} />}
      </View>
      <Text variant="hero" color="onHero" maxFontSizeMultiplier={1} numberOfLines={1}>
        {formatDuration(result.timeSeconds)}
      </Text>
      <View style={styles.event}>
        <Text variant="heading" color="onHero" style={styles.eventName}>
          {result.eventShortName}
        </Text>
        {comparison && (
          <Text variant="secondaryStrong" color={result.isPB ? 'accent' : 'onHeroSecondary'}>
            {comparison}
          </Text>
        )}
      </View>
      <View style={styles.statistics}>
        <View style={styles.unshrinkable}>
          <Statistic isOnHero label="Position" value={String(result.position)} />
        </View>
        <Statistic isOnHero label="Gender pos." value={String(result.genderPosition ?? MISSING_VALUE)} />
        <View style={styles.unshrinkable}>
          <Statistic isOnHero label="Age grade" value={formatAgeGrade(result.ageGrade)} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 22,
    marginBottom: spacing.xs,
  },
  date: { flex: 1 },
  event: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  // With large text, only the two-word label in the middle may wrap.
  unshrinkable: { flexGrow: 1 },
  eventName: { flexShrink: 1 },
  statistics: {
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: spacing.lg,
    paddingTop: 14,
    borderTopWidth: 1,
    borderTopColor: colors.heroBorder,
  },
}));
