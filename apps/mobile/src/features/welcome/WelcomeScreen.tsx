import { router } from 'expo-router';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, FocusedStatusBar, KEYBOARD_CLEARANCE, Text } from '@/components';
import { useSession } from '@/runtime';
import { createThemedStyles, radius, spacing } from '@/theme';

import { AppMark } from './AppMark';
import { INDEPENDENCE_NOTICE } from './independence-notice';
import { LinkForm } from './LinkForm';
import { TrackLanes } from './TrackLanes';

export function WelcomeScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSessionExpired = useSession()?.token === null;
  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="dark" />
      <TrackLanes />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        <View style={styles.hero}>
          <AppMark size={76} />
          <Text role="heading" variant="readout" color="onAccent" style={styles.name}>
            Saturday Five
          </Text>
          <Text variant="heading" color="onAccent">
            Every result, every milestone, and a barcode you can’t forget.
          </Text>
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
          {/* During a deletion the token can be rejected first; the number must not stay in the field. */}
          <LinkForm key={isSessionExpired ? 'expired' : 'new'} />
          <View>
            <Button
              variant="plain"
              label="I have a sign-in code"
              onPress={() => router.push('/sign-in-code')}
            />
            <Text variant="secondary" isCentered>
              {INDEPENDENCE_NOTICE}
            </Text>
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.accent },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xl,
  },
  name: { marginTop: spacing.md },
  panel: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
