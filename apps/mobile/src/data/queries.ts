import { isHistoryOutdated } from '@saturday-five/shared';
import { useQuery } from '@tanstack/react-query';

import { useRuntime, type Runtime } from '@/runtime';

function findCachedFollow({ queries, queryClient }: Runtime, athleteId: string) {
  const list = queryClient.getQueryData(queries.follows().queryKey);
  return list?.follows.find((follow) => follow.athleteId === athleteId);
}

/** A friend's details start from the follow list, so they are there offline without a request of their own. */
export function useAthlete(athleteId: string) {
  const runtime = useRuntime();
  const { queries, queryClient } = runtime;
  return useQuery({
    ...queries.athlete(athleteId),
    initialData: () => findCachedFollow(runtime, athleteId)?.athlete,
    initialDataUpdatedAt: () => queryClient.getQueryState(queries.follows().queryKey)?.dataUpdatedAt,
  });
}

/** A friend's history is stale at any age once the follow list shows a newer one. */
export function useResults(athleteId: string) {
  const runtime = useRuntime();
  const options = runtime.queries.results(athleteId);
  return useQuery({
    ...options,
    staleTime({ state }) {
      const follow = findCachedFollow(runtime, athleteId);
      return follow && state.data && isHistoryOutdated(state.data, follow)
        ? 0
        : (options.staleTime as number);
    },
  });
}

export function useMilestones() {
  return useQuery(useRuntime().queries.milestones());
}

/** The catalogue is large. A screen that can draw without it passes `isEnabled: false` until it is needed. */
export function useEvents({ isEnabled = true } = {}) {
  return useQuery({ ...useRuntime().queries.events(), enabled: isEnabled });
}

export function useEvent(eventId: string) {
  return useQuery(useRuntime().queries.event(eventId));
}

export function useCancellations() {
  return useQuery(useRuntime().queries.cancellations());
}

export function useFollows() {
  return useQuery(useRuntime().queries.follows());
}

export function useProfile() {
  return useQuery(useRuntime().queries.profile());
}

export function useAuthMethods() {
  return useQuery(useRuntime().queries.authMethods());
}
