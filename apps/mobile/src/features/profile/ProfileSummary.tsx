import {
  formatAthleteName,
  formatDuration,
  formatInteger,
  formatSpokenDuration,
  MISSING_VALUE,
  type Athlete,
  type Result,
} from '@saturday-five/shared';
import { View } from 'react-native';

import { Card, Statistic, Text } from '@/components';
import { Avatar } from '@/features/friends/Avatar';
import { useAthleteName } from '@/features/friends/use-athlete-name';
import { createThemedStyles, spacing } from '@/theme';

interface ProfileSummaryProps {
  athlete: Athlete;
  results: readonly Result[];
}

export function ProfileSummary({ athlete, results }: ProfileSummaryProps) {
  const styles = useStyles();
  const displayName = useAthleteName(athlete.id);
  const isJunior = results[0]?.isJunior ?? false;
  const best = results.find((result) => result.isPB && result.isJunior === isJunior);
  const bestLabel = isJunior ? '2k PB' : '5k PB';
  const homeEventName = results.find(({ eventId }) => eventId === athlete.homeEventId)?.eventShortName;
  const detail = [homeEventName && `Usually at ${homeEventName}`, athlete.clubName]
    .filter(Boolean)
    .join(' · ');
  const label = [
    formatAthleteName(athlete),
    detail,
    `runs: ${results.length}`,
    best && `${bestLabel}: ${formatSpokenDuration(best.timeSeconds)}`,
    `volunteered: ${athlete.volunteerCount}`,
  ];

  return (
    <Card label={label.filter(Boolean).join(', ')}>
      <View style={styles.identity}>
        <Avatar name={displayName} size={56} />
        <View style={styles.text}>
          <Text variant="heading">{formatAthleteName(athlete)}</Text>
          {detail ? <Text variant="secondary">{detail}</Text> : null}
        </View>
      </View>
      <View style={styles.statistics}>
        <Statistic label="Runs" value={formatInteger(results.length)} />
        <Statistic label={bestLabel} value={best ? formatDuration(best.timeSeconds) : MISSING_VALUE} />
        <Statistic label="Volunteered" value={formatInteger(athlete.volunteerCount)} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  statistics: {
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
