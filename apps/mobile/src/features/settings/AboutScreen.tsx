import Constants from 'expo-constants';
import { View } from 'react-native';

import { ListGroup, ListRow, ScrollScreen, SectionLabel, Text } from '@/components';
import { AppMark } from '@/features/welcome/AppMark';
import { INDEPENDENCE_NOTICE } from '@/features/welcome/independence-notice';
import { createThemedStyles, radius, spacing } from '@/theme';

export function AboutScreen() {
  const styles = useStyles();
  return (
    <ScrollScreen hasBackButton title="About">
      <View style={styles.card}>
        <View style={styles.identity}>
          <AppMark size={52} />
          <View>
            <Text variant="statistic" color="onAccent">
              Saturday Five
            </Text>
            <Text variant="secondary" color="onAccent">
              Version {Constants.expoConfig?.version}
            </Text>
          </View>
        </View>
        <Text color="onAccent">{INDEPENDENCE_NOTICE}</Text>
      </View>

      <SectionLabel>What is stored</SectionLabel>
      <ListGroup>
        <ListRow
          icon="user"
          title="In your account"
          subtitle="Your number, follows, home event, walk and jog marks, notifications, imported pages and recovery email. Delete my data removes them all."
        />
        <ListRow
          icon="globe"
          title="From the results website"
          subtitle="The public results of linked and followed athletes, with first name and last initial."
        />
        <ListRow
          icon="phone"
          title="Only on this phone"
          subtitle="Your emergency contact, display settings and a copy of your results for offline use."
        />
        <ListRow
          icon="shield"
          title="Never sent to us"
          subtitle="Your location and camera images. Crash reports hold no names or numbers."
        />
      </ListGroup>
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
