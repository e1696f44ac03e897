import { getCancellationFreshness, listUpcomingCancellations } from '@saturday-five/shared';
import { useMemo } from 'react';

import { useCancellations } from '@/data';
import { useNow } from '@/runtime';

/** Midnight falls on a quarter hour in every time zone, so the list cannot change in between. */
const QUARTER_HOUR_MS = 15 * 60_000;

/** This week's cancellations by the phone's clock, so that a cached list also expires offline. */
export function useUpcomingCancellations() {
  const cancellations = useCancellations().data?.cancellations;
  const now = useNow(QUARTER_HOUR_MS);
  return useMemo(() => listUpcomingCancellations(cancellations ?? [], now), [cancellations, now]);
}

export function useCancellationFreshness() {
  return getCancellationFreshness(useCancellations().data?.fetchedAt ?? null, useNow());
}
