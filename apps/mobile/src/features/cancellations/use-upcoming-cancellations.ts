import { getCancellationFreshness, listUpcomingCancellations } from '@saturday-five/shared';
import { useMemo } from 'react';

import { useCancellations } from '@/data';
import { useNow } from '@/runtime';

/** This week's cancellations by the phone's clock, so that a cached list also expires offline. */
export function useUpcomingCancellations() {
  const query = useCancellations();
  const now = useNow();
  const { data } = query;
  const cancellations = useMemo(() => listUpcomingCancellations(data?.cancellations ?? [], now), [data, now]);
  const fetchedAt = data?.fetchedAt ?? null;
  return { query, cancellations, fetchedAt, freshness: getCancellationFreshness(fetchedAt, now) };
}
