import { formatTimestamp, getCancellationFreshness } from '@saturday-five/shared';

import { useCancellations } from '@/data';
import { useNow } from '@/runtime';

/** One line on how far the absence of a cancellation can be trusted. */
export function useCheckSummary(): { text: string; isWarning: boolean } {
  const { data, isPending } = useCancellations();
  const now = useNow();
  if (isPending) return { text: 'Checking cancellations…', isWarning: false };
  if (!data?.fetchedAt) return { text: 'Couldn’t check cancellations', isWarning: true };
  return getCancellationFreshness(data.fetchedAt, now) === 'outdated'
    ? { text: 'Cancellations may be out of date', isWarning: true }
    : { text: `Cancellations checked ${formatTimestamp(data.fetchedAt, now)}`, isWarning: false };
}
