import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components';
import { createThemedStyles, MIN_TOUCH_SIZE, motion, radius, spacing } from '@/theme';

import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.xs) }]}
    >
      {TABS.map(({ routeName, label, icon }, index) => {
        const isSelected = state.index === index;
        function selectTab() {
          navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(routeName);
        }
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={selectTab}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            {/* Android drops the radius of a view that gains a background later, so the pill is remounted. */}
            <View key={String(isSelected)} style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={icon} color={isSelected ? 'onAccent' : 'textSecondary'} />
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.1}
              numberOfLines={1}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 6,
  },
  pill: { width: 46, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  selectedPill: { backgroundColor: colors.accent },
  pressed: { opacity: motion.pressOpacity },
}));
