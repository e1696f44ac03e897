import { isConnectionError } from '@saturday-five/shared';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/react-query-persist-client';
import identity from 'lodash/identity';

import { getQuerySchema, QUERY_ROW_PREFIX } from './query-rows';
import type { QueryStorage } from './query-storage';

export const FAILED_QUERY_REFETCH_INTERVAL_MS = 30_000;

/** Each query is its own storage row, read when a screen first needs it. */
export function createQueryClient(queryStorage: QueryStorage): QueryClient {
  const persister = experimental_createQueryPersister<PersistedQuery>({
    storage: queryStorage,
    serialize: identity,
    deserialize: identity,
    prefix: QUERY_ROW_PREFIX,
    // The app is opened weekly, and old data is better than none when offline.
    maxAge: Infinity,
    filters: { predicate: ({ queryKey }) => getQuerySchema(queryKey) !== undefined },
  });

  const queryClient = new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once and the screen says so, instead of pausing behind a skeleton.
      queries: {
        persister: persister.persisterFn,
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        // No event announces that a failing server has recovered.
        refetchInterval: ({ state }) =>
          isConnectionError(state.error) && onlineManager.isOnline() && FAILED_QUERY_REFETCH_INTERVAL_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });

  // The persister stores fetched data only; this adds data written with setQueryData.
  queryClient.getQueryCache().subscribe((event) => {
    const isManualUpdate = event.type === 'updated' && event.action.type === 'success' && event.action.manual;
    if (isManualUpdate && getQuerySchema(event.query.queryKey)) void persister.persistQuery(event.query);
  });

  return queryClient;
}
