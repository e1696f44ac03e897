import { indexCancellationsByEvent, summarizeVisits, type EventContext } from '@saturday-five/shared';
import { useMemo } from 'react';

import { useAthlete, useResults } from '@/data';
import { useUpcomingCancellations } from '@/features/cancellations/use-upcoming-cancellations';
import { useLinkedAthleteId } from '@/runtime';

export function useEventContext(): EventContext {
  const athleteId = useLinkedAthleteId();
  const homeEventId = useAthlete(athleteId).data?.homeEventId ?? null;
  const results = useResults(athleteId).data?.results;
  const cancellations = useUpcomingCancellations();
  const history = useMemo(() => (results ? summarizeVisits(results) : null), [results]);
  return useMemo(
    () => ({ homeEventId, history, cancellationsByEventId: indexCancellationsByEvent(cancellations) }),
    [cancellations, history, homeEventId],
  );
}
