import { onlineManager, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useShowToast } from '@/runtime';
import { useTheme } from '@/theme';

/** The pull-to-refresh control for `queries`. Offline, a pull shows a toast instead. */
export function useRefreshControl(queries: readonly UseQueryResult[]) {
  const { colors } = useTheme();
  const showToast = useShowToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    if (!onlineManager.isOnline()) {
      showToast('You’re offline. Showing what’s saved on this phone.');
      return;
    }
    setIsRefreshing(true);
    await Promise.all(queries.map((query) => query.refetch()));
    setIsRefreshing(false);
  }

  if (queries.length === 0) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.textSecondary}
      colors={[colors.text]}
      progressBackgroundColor={colors.card}
    />
  );
}
