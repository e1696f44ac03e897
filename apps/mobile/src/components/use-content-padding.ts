import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

/** The padding of a screen's scrolling content. Inside the tabs, the tab bar already clears the home bar. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl + (isInsideTabs ? 0 : insets.bottom),
  };
}
