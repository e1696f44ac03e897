import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/runtime';

export function useAthlete(athleteId: string) {
  return useQuery(useRuntime().queries.athlete(athleteId));
}

export function useResults(athleteId: string) {
  return useQuery(useRuntime().queries.results(athleteId));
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
