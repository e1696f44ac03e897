import { StyleSheet, View } from 'react-native';

import { Card, IconDisc, Text } from '@/components';
import { spacing } from '@/theme';

export function LinkedAthleteCard({ athleteId, name }: { athleteId: string; name: string }) {
  const isNameKnown = name !== athleteId;
  return (
    <Card
      tone="hero"
      label={`Linked athlete ${athleteId}${isNameKnown ? `, ${name}` : ''}`}
      style={styles.card}
    >
      <IconDisc icon="barcode" tone="accent" size={52} />
      <View style={styles.text}>
        <Text variant="label" color="onHeroSecondary">
          Linked athlete
        </Text>
        <Text variant="statistic" color="onHero">
          {athleteId}
        </Text>
        {isNameKnown && <Text color="onHeroSecondary">{name}</Text>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
