import { PERSISTED_QUERY_SCHEMAS } from '@saturday-five/shared';
import { QueryClient, type Query } from '@tanstack/react-query';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/services';

function getSchema({ queryKey }: Pick<Query, 'queryKey'>) {
  return PERSISTED_QUERY_SCHEMAS[String(queryKey[0])];
}

/** Throws on a damaged row, which makes the persister discard it and fetch instead. */
function deserializeQuery(json: string): PersistedQuery {
  const query: PersistedQuery = JSON.parse(json);
  return { ...query, state: { ...query.state, data: getSchema(query)?.parse(query.state.data) } };
}

/** Each query is its own storage row, read when a screen first needs it. */
export function createQueryClient(accountStorage: KeyValueStorage): QueryClient {
  const persister = experimental_createQueryPersister({
    storage: accountStorage,
    prefix: 'query.v1',
    // The app is opened weekly, and old data is better than none when offline.
    maxAge: Infinity,
    filters: { predicate: (query) => getSchema(query) !== undefined },
    deserialize: deserializeQuery,
  });

  const queryClient = new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once and the screen says so, instead of pausing behind a skeleton.
      queries: {
        persister: persister.persisterFn,
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
      },
      mutations: { networkMode: 'always' },
    },
  });

  // The persister stores fetched data only; this adds data written with setQueryData.
  queryClient.getQueryCache().subscribe((event) => {
    const isManualUpdate = event.type === 'updated' && event.action.type === 'success' && event.action.manual;
    if (isManualUpdate && getSchema(event.query)) void persister.persistQuery(event.query);
  });

  return queryClient;
}
