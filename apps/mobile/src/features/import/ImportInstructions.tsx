import { StyleSheet, View } from 'react-native';

import { Card, IconDisc, ListGroup, ListRow, SectionLabel, Text } from '@/components';
import { spacing } from '@/theme';

interface ImportInstructionsProps {
  athleteId: string;
  /** "your", or a possessive such as "Isla’s". */
  possessive: string;
}

export function ImportInstructions({ athleteId, possessive }: ImportInstructionsProps) {
  return (
    <>
      <Card tone="hero" style={styles.hero}>
        <View style={styles.heroHeader}>
          <View style={styles.heroTitles}>
            <Text variant="label" color="onHeroSecondary">
              Athlete {athleteId}
            </Text>
            <Text variant="statistic" color="onHero">
              Bring in all {possessive} runs
            </Text>
          </View>
          <IconDisc icon="download" tone="accent" size={44} />
        </View>
        <Text color="onHeroSecondary">
          The results website sometimes turns our server away, but you can still open it yourself.
        </Text>
      </Card>
      <SectionLabel>How it works</SectionLabel>
      <ListGroup>
        <ListRow
          icon="globe"
          title={`Open ${possessive} results page`}
          subtitle="It opens here in the app. A copy saved as HTML or MHTML works too."
        />
        <ListRow
          icon="download"
          title="Tap Import"
          subtitle="We send that one page to our server. No cookies or passwords."
        />
        <ListRow
          icon="shield"
          title="Only you see the results"
          subtitle="They stay in your account. Delete my data removes them."
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm },
  heroHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heroTitles: { flex: 1, gap: spacing.xs },
});
