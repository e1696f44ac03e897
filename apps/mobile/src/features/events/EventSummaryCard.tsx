import {
  formatCount,
  formatDate,
  formatDuration,
  formatInteger,
  formatSpokenDuration,
  getEventLetter,
  type EventDetail,
  type EventStatus,
  type Result,
} from '@saturday-five/shared';
import { View } from 'react-native';

import { Card, Icon, Statistic, Text } from '@/components';
import { createThemedStyles, radius, spacing } from '@/theme';

interface EventSummaryCardProps {
  event: EventDetail;
  status: EventStatus;
  /** The user's results at this event, newest first. */
  results: readonly Result[];
}

function describeFirstVisit(letter: string | null, newLetter: string | null): string {
  if (newLetter) return `A run here adds ${newLetter} to your Alphabet.`;
  return letter ? `A new course for you. You already have its letter, ${letter}.` : 'A new course for you.';
}

/** The user's record at an event, or what a first visit would earn. */
export function EventSummaryCard({ event, status, results }: EventSummaryCardProps) {
  const styles = useStyles();
  const { visits, isUnvisited, newLetter } = status;
  const letter = getEventLetter(event.shortName);
  const firstResult = results.at(-1);

  if (visits && firstResult) {
    const firstDate = formatDate(firstResult.runDate, 'monthYear');
    const label = `Your best here, ${formatSpokenDuration(visits.bestSeconds)}, ${formatCount(visits.runCount, 'run')} since ${firstDate}`;
    return (
      <Card tone="hero" label={label}>
        <Text variant="label" color="onHeroSecondary">
          Your best here
        </Text>
        <Text variant="hero" color="onHero" maxFontSizeMultiplier={1} numberOfLines={1}>
          {formatDuration(visits.bestSeconds)}
        </Text>
        <View style={styles.statistics}>
          <Statistic isOnHero label="Runs" value={formatInteger(visits.runCount)} />
          <Statistic isOnHero label="First run" value={firstDate} />
          {letter && <Statistic isOnHero label="Letter" value={letter} />}
        </View>
      </Card>
    );
  }

  if (!isUnvisited || !event.isActive) return null;
  const title = newLetter ? 'Earns a new letter' : 'Not done yet';
  const message = describeFirstVisit(letter, newLetter);
  return (
    <Card tone={newLetter ? 'accent' : 'neutral'} label={`${title}. ${message}`} style={styles.firstVisit}>
      <View style={[styles.tile, newLetter !== null && styles.letterTile]}>
        {newLetter ? (
          <Text variant="readout" color="onAccent" maxFontSizeMultiplier={1}>
            {newLetter}
          </Text>
        ) : (
          <Icon name="flag" size={26} />
        )}
      </View>
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text variant="secondary">{message}</Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  text: { flex: 1, gap: spacing.xxs },
  statistics: {
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: spacing.md,
    paddingTop: 14,
    borderTopWidth: 1,
    borderTopColor: colors.heroBorder,
  },
  firstVisit: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  letterTile: { backgroundColor: colors.accent },
}));
