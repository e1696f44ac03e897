import type { UseQueryResult } from '@tanstack/react-query';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Screen, type ScreenProps } from './Screen';
import { useContentPadding } from './use-content-padding';
import { useRefreshControl } from './use-refresh-control';

interface ScrollScreenProps extends ScreenProps {
  /** Turns on pull-to-refresh for these queries. */
  refreshedQueries?: readonly UseQueryResult[];
}

/** A fixed header above a scrolling column of cards. */
export function ScrollScreen({ children, refreshedQueries = [], ...header }: ScrollScreenProps) {
  return (
    <Screen {...header}>
      <ScrollView
        // Otherwise the first tap in a SearchPicker rendered among the children only closes the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, useContentPadding()]}
        refreshControl={useRefreshControl(refreshedQueries)}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
