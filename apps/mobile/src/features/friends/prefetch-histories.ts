import { computeHistoryFingerprint, isProviderError, hasErrorCode, type Follow } from '@saturday-five/shared';

import type { Runtime } from '@/runtime';

/** The pause before each request, which leaves the network and the JavaScript thread to the screens. */
export const PREFETCH_INTERVAL_MS = 2000;

async function prefetchHistory(
  { api, queries, queryClient }: Runtime,
  athleteId: string,
  signal: AbortSignal,
) {
  // A request through the query would first read the stored history that it replaces.
  const history = await api.listResults(athleteId);
  if (signal.aborted) return;

  const { queryKey } = queries.results(athleteId);
  const isInMemory = queryClient.getQueryState(queryKey) !== undefined;
  queryClient.setQueryData(queryKey, history);
  // Setting the data has stored it. A history that no screen uses need not stay in memory too.
  if (!isInMemory) queryClient.removeQueries({ queryKey });
}

/**
 * Makes the stored histories match `follows`: removes those of former friends, and fetches the missing
 * and changed ones one at a time. Rejects at the first failure that would also affect the rest.
 */
export async function prefetchHistories(runtime: Runtime, follows: readonly Follow[], signal: AbortSignal) {
  const { queryStorage } = runtime;
  await queryStorage.removeUnfollowedAthletes(follows.map(({ athleteId }) => athleteId));
  const storedFingerprints = await queryStorage.readFingerprints();
  const changedFollows = follows.filter(
    (follow) =>
      follow.athlete.lastSyncedAt !== null &&
      storedFingerprints.get(follow.athleteId) !== computeHistoryFingerprint(follow),
  );

  for (const { athleteId } of changedFollows) {
    await new Promise((resolve) => setTimeout(resolve, PREFETCH_INTERVAL_MS));
    if (signal.aborted) return;
    try {
      await prefetchHistory(runtime, athleteId, signal);
    } catch (error) {
      if (!isProviderError(error) && !hasErrorCode(error, 'athlete_not_found')) throw error;
    }
  }
}
