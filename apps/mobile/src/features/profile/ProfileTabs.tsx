import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '@/components';
import { useServices } from '@/runtime';
import { createThemedStyles, MIN_TOUCH_SIZE, motion, spacing } from '@/theme';

const PROFILE_TABS = ['Overview', 'Results', 'Progress', 'Achievements'] as const;

export type ProfileTab = (typeof PROFILE_TABS)[number];

interface ProfileTabsProps {
  value: ProfileTab;
  onChange: (tab: ProfileTab) => void;
}

/** Underlined, so that they read as a level above the segmented controls of their content. */
export function ProfileTabs({ value, onChange }: ProfileTabsProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <View style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
        <View role="tablist" aria-label="Profile sections" style={styles.tabs}>
          {PROFILE_TABS.map((tab) => (
            <Pressable
              key={tab}
              role="tab"
              aria-label={tab}
              aria-selected={tab === value}
              onPress={() => {
                haptics.signalSelection();
                onChange(tab);
              }}
              style={({ pressed }) => [
                styles.tab,
                tab === value && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <Text
                variant="bodyStrong"
                color={tab === value ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
              >
                {tab}
              </Text>
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  tabs: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.background,
  },
  selected: { borderBottomColor: colors.text },
  pressed: { opacity: motion.pressOpacity },
}));
