import type { EventList, LiveMessage } from '@saturday-five/shared';
import { matchQuery, type Query, type QueryFilters } from '@tanstack/react-query';

import type { Runtime } from '@/runtime';

function isMissingCatalogue({ state }: Query): boolean {
  return state.fetchStatus === 'idle' && !(state.data as EventList | undefined)?.events.length;
}

/** Without an athleteId, a message covers every athlete. */
function getChangedQueries({ topic, athleteId }: LiveMessage): QueryFilters[] {
  const idKey = athleteId ? [athleteId] : [];
  switch (topic) {
    case 'athlete':
      return [
        { queryKey: ['athlete', ...idKey] },
        { queryKey: ['results', ...idKey] },
        { queryKey: ['follows'] },
      ];
    case 'events':
      // Any course note causes this message, so a loaded catalogue, which is large, keeps its stale time.
      return [{ queryKey: ['event'] }, { queryKey: ['events'], predicate: isMissingCatalogue }];
    case 'notifications':
      return [];
    default:
      return [{ queryKey: [topic] }];
  }
}

/** Refetches each changed query that is in use, once, and marks the others as stale. Never rejects. */
export async function refreshQueries({ queryClient }: Runtime, messages: readonly LiveMessage[]) {
  const filters = messages.flatMap(getChangedQueries);
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => filters.some((filter) => matchQuery(filter, query)) });

  await Promise.all(
    queries.map(async ({ queryKey, state, promise }) => {
      // An invalidation would join a first load, whose data can predate the change.
      if (state.data === undefined) await promise?.catch(() => {});
      await queryClient.invalidateQueries({ queryKey, exact: true });
    }),
  );
}

/** Also covers a history that is only in storage, which would otherwise be restored as fresh. */
export function refreshAthlete(runtime: Runtime, athleteId: string): Promise<void> {
  const options = runtime.queries.results(athleteId);
  void runtime.queryClient.prefetchQuery({ ...options, staleTime: 'static' });
  return refreshQueries(runtime, [{ topic: 'athlete', athleteId }]);
}
