import { queryOptions } from '@tanstack/react-query';
import type { z } from 'zod';

import type { ApiClient } from './client';
import {
  zAthlete,
  zCancellationList,
  zEventDetail,
  zEventList,
  zFollowList,
  zMilestoneList,
  zProfile,
  zResultHistory,
} from './generated/zod.gen';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** The schema of each persisted query's data, by the first element of its key. */
export const PERSISTED_QUERY_SCHEMAS: Record<string, z.ZodType> = {
  athlete: zAthlete,
  results: zResultHistory,
  milestones: zMilestoneList,
  events: zEventList,
  event: zEventDetail,
  cancellations: zCancellationList,
  follows: zFollowList,
  profile: zProfile,
};

export type Queries = ReturnType<typeof createQueries>;

export function createQueries(api: ApiClient) {
  return {
    athlete: (athleteId: string) =>
      queryOptions({
        queryKey: ['athlete', athleteId],
        queryFn: () => api.getAthlete(athleteId),
        staleTime: HOUR_MS,
      }),
    results: (athleteId: string) =>
      queryOptions({
        queryKey: ['results', athleteId],
        queryFn: () => api.listResults(athleteId),
        staleTime: HOUR_MS,
      }),
    milestones: () =>
      queryOptions({ queryKey: ['milestones'], queryFn: api.listMilestones, staleTime: 24 * HOUR_MS }),
    events: () =>
      queryOptions({
        queryKey: ['events'],
        queryFn: api.listEvents,
        // An empty catalogue means that the server has not loaded one yet.
        staleTime: ({ state }) => (state.data?.events.length ? 24 * HOUR_MS : MINUTE_MS),
        gcTime: Infinity,
      }),
    event: (eventId: string) =>
      queryOptions({
        queryKey: ['event', eventId],
        queryFn: () => api.getEvent(eventId),
        // The server fetches courseNote after the first request for it.
        staleTime: ({ state }) => (state.data?.courseNote ? 24 * HOUR_MS : 0),
      }),
    cancellations: () =>
      queryOptions({
        queryKey: ['cancellations'],
        queryFn: api.listCancellations,
        staleTime: 10 * MINUTE_MS,
      }),
    follows: () => queryOptions({ queryKey: ['follows'], queryFn: api.listFollows, staleTime: HOUR_MS }),
    profile: () => queryOptions({ queryKey: ['profile'], queryFn: api.getProfile, staleTime: HOUR_MS }),
    authMethods: () =>
      queryOptions({ queryKey: ['auth-methods'], queryFn: api.getAuthMethods, staleTime: HOUR_MS }),
  };
}
