import { suggestComparison, type Follow } from '@saturday-five/shared';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { useAthlete, useResults } from '@/data';
import { useLinkedAthleteId } from '@/runtime';
import { spacing } from '@/theme';

import { CompareCard } from './CompareCard';

export function FriendListFooter({ follows }: { follows: readonly Follow[] }) {
  const athleteId = useLinkedAthleteId();
  const homeEventId = useAthlete(athleteId).data?.homeEventId ?? null;
  const ownLatestResult = useResults(athleteId).data?.results[0];
  if (follows.length === 0) return null;

  const suggestion =
    ownLatestResult && suggestComparison(follows, { isJunior: ownLatestResult.isJunior, homeEventId });
  return (
    <View style={styles.footer}>
      {suggestion && <CompareCard athleteId={suggestion.athleteId} />}
      <Text variant="secondary" isCentered aria-hidden>
        Swipe left on a friend to remove them.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg },
});
