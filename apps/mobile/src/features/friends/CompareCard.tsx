import { computeRecentTrend, findSharedRuns, formatCount } from '@saturday-five/shared';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components';
import { useResults } from '@/data';
import { Sparkline } from '@/features/progress/Sparkline';
import { useLinkedAthleteId } from '@/runtime';
import { spacing } from '@/theme';

import { openCompare } from './friend-routes';
import { useAthleteName } from './use-athlete-name';

/** Opens Compare for the user and `athleteId`. */
export function CompareCard({ athleteId }: { athleteId: string }) {
  const ownAthleteId = useLinkedAthleteId();
  const ownResults = useResults(ownAthleteId).data?.results;
  const results = useResults(athleteId).data?.results;
  const sharedRunCount = useMemo(
    () => findSharedRuns(ownResults ?? [], results ?? []).length,
    [ownResults, results],
  );
  const trend = useMemo(() => computeRecentTrend(results ?? []), [results]);

  const title = `You and ${useAthleteName(athleteId)}`;
  const detail =
    sharedRunCount > 0 ? `${formatCount(sharedRunCount, 'run')} together` : 'Your times, side by side';
  return (
    <Card
      label={`Compare: ${title}, ${detail}`}
      onPress={() => openCompare(ownAthleteId, athleteId)}
      style={styles.card}
    >
      <View style={styles.text}>
        <Text variant="label">Compare</Text>
        <Text variant="heading">{title}</Text>
        <Text variant="secondary">{detail}</Text>
      </View>
      <Sparkline values={trend?.averages ?? []} />
      <Icon name="forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
});
